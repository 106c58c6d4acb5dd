/** The wooden clinic, the chemist's and the district's tappable objects. */
import {
  clipToShape,
  COLORS,
  drawArch,
  drawAwning,
  drawCircle,
  drawEllipse,
  drawGlassWindow,
  drawLattice,
  drawLettering,
  drawMachiya,
  drawPath,
  drawPlaque,
  drawRect,
  drawShoji,
  drawSteps,
  drawStroke,
  drawTiledRoof,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  shadeColor,
  type Markup,
  type Placement,
} from '../../../kit';

const CLAPBOARD = '#D5E8E0';
const CLINIC_ROOF = '#A85A4A';

/** 700 wide and 400 high. Its reception hatch is 230 left of `x`. */
export function drawClinic(placement: Placement): Markup {
  const walls = drawPath('M-340 0V-220H-130V-316L0 -396L130 -316V-220H340V0z', CLAPBOARD);
  return placeAt(
    placement,
    walls,
    clipToShape(
      walls,
      repeatBetween(-400, 0, 14, y => drawRect(-340, y, 680, 2, shadeColor(CLAPBOARD, 0.1))),
    ),
    mirrorHorizontally(
      drawTiledRoof({
        left: 122,
        right: 356,
        y: -216,
        height: 58,
        roofColor: CLINIC_ROOF,
        eaveColor: COLORS.white,
      }),
      drawRect(122, -316, 10, 316, COLORS.white),
      drawRect(332, -208, 10, 208, COLORS.white),
      drawShoji({ x: 36, y: -306, width: 58, height: 70 }, COLORS.white, COLORS.glass),
    ),
    drawStroke('M-144 -302L0 -390L144 -302', COLORS.white, 12),
    drawStroke('M-150 -308L0 -400L150 -308', CLINIC_ROOF, 13),
    drawCircle(0, -342, 21, COLORS.white),
    drawPath('M-4 -356h8v10h10v8H4v10h-8v-10h-10v-8h10z', COLORS.pine),
    drawRect(-344, -22, 688, 22, COLORS.stone),
    drawRect(-58, -156, 116, 156, COLORS.white),
    [-51, 3].map(x => drawGlassWindow({ x, y: -148, width: 48, height: 132 }, COLORS.teal)),
    drawAwning({ x: -80, y: -182, width: 160, height: 28 }, COLORS.teal),
    drawPlaque('尾上医院', {
      x: 0,
      y: -208,
      size: 25,
      color: COLORS.white,
      frameColor: COLORS.teal,
    }),
    drawSteps({ left: -76, right: 76, y: 8, stepCount: 2 }),
    [156, 244].map(x =>
      drawShoji({ x, y: -170, width: 68, height: 96 }, COLORS.white, COLORS.glass),
    ),
    drawRect(-296, -156, 132, 96, COLORS.white),
    drawRect(-289, -149, 118, 86, '#5F8F8E'),
    drawRect(-304, -66, 148, 9, COLORS.paleWood, 2),
    drawPlaque('受付', {
      x: -230,
      y: -174,
      size: 20,
      color: COLORS.white,
      frameColor: COLORS.teal,
    }),
  );
}

/** An old chemist's whose open front shows a wall of drawers, 340 wide. */
export function drawChemistShop(placement: Placement): Markup {
  return placeAt(
    placement,
    drawMachiya({
      left: -170,
      right: 170,
      y: 0,
      upperFloor: 'blank',
      woodColor: COLORS.darkWood,
      wallColor: COLORS.white,
      doorSide: 'right',
      noren: { color: '#A5552F', text: '小寺' },
    }),
    mirrorHorizontally(drawLattice({ x: 78, y: -280, width: 64, height: 56 }, COLORS.darkWood)),
    drawRect(-160, -152, 216, 146, COLORS.interior),
    repeatBetween(-150, -8, 20, y =>
      repeatBetween(-158, 54, 26, x => [
        drawRect(x - 12, y - 9, 24, 18, COLORS.wood),
        drawRect(x - 6, y - 7, 12, 6, COLORS.ochre),
        drawCircle(x, y + 4, 2, COLORS.ink),
      ]),
    ),
  );
}

/** A paper medicine bag and a capsule, 66 wide and 66 high. */
export function drawMedicineBag(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-28, -66, 52, 66, '#FFFFFF', 2),
    drawRect(-28, -66, 52, 10, '#D9E4EA'),
    drawLettering('くすり', { x: -2, y: -42, size: 15, color: COLORS.blue, weight: 0.06 }),
    drawStroke('M-20 -27H16M-20 -18H4', COLORS.glass, 2),
    drawStroke('M10 -7L22 -12', COLORS.gold, 12),
    drawStroke('M23 -12.5L32 -16', COLORS.red, 12),
  );
}

/** A brass counter bell, 56 wide. */
export function drawReceptionBell(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M0 -34V-44M-6 -44H6', COLORS.paper, 4),
    drawArch(-25, -36, 50, 28, COLORS.gold),
    drawStroke('M-17 -16Q-16 -27 -6 -30', '#FFF3C4', 3.5),
    drawRect(-29, -8, 58, 8, COLORS.ink, 3),
  );
}

/** A glass clinical thermometer, 76 long. */
export function drawThermometer(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-10, -77, 20, 74, COLORS.blue, 10),
    drawRect(-8, -75, 16, 70, '#FFFFFF', 8),
    drawStroke('M-1 -10V-58', COLORS.red, 4),
    drawCircle(0, -9, 9, COLORS.red),
    repeatBetween(-70, -22, 8, y => drawRect(3, y, 5, 1.4, COLORS.ink)),
  );
}

/** A suzumushi with its wings raised to sing, on a leaf 66 long. */
export function drawBellCricket(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-34 -4Q0 -22 34 -4Q0 10 -34 -4z', '#B9D278'),
    drawEllipse(-8, -30, 10, 14, '#8A6E52'),
    drawEllipse(0, -31, 8, 13, '#6A5240'),
    drawEllipse(-3, -16, 16, 6.5, COLORS.ink),
    drawCircle(15, -18, 5.5, COLORS.ink),
    drawCircle(17, -19, 1.4, COLORS.white),
    drawStroke('M-6 -14L-22 -26L-27 -5M3 -12L0 -4M10 -13L16 -4', COLORS.ink, 2),
    drawStroke('M17 -22Q20 -44 32 -48M19 -21Q28 -34 36 -33', COLORS.steel, 1.3),
  );
}
