/** Tō-ji's pagoda, south gate, bell tower and heron. */
import {
  applyHaze,
  clipToShape,
  COLORS,
  drawArch,
  drawBalustrade,
  drawBrackets,
  drawCircle,
  drawCrest,
  drawCurvedRoof,
  drawEllipse,
  drawLattice,
  drawPaperLantern,
  drawPath,
  drawPlanks,
  drawRect,
  drawSteps,
  drawStoneWall,
  drawStroke,
  drawTempleHall,
  HIGHLIGHT,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  tintColor,
  type Markup,
  type Placement,
} from '../../../kit';

const TIMBER = '#5E4438';
const BRONZE = '#5C8C7E';
const ROOF = { roofColor: '#566070', eaveColor: '#86644C' };

function drawPagodaTier(tierIndex: number): Markup {
  const width = 104 - tierIndex * 7;
  const left = -width / 2;
  const peak = tierIndex === 4 ? { topWidth: 16, height: 32 } : { topWidth: width - 4, height: 17 };
  return placeAt(
    { x: 0, y: -tierIndex * 57 },
    drawRect(left, -42, width, 46, TIMBER),
    repeatBetween(left, -left, width / 3, x =>
      drawPlanks({ x: x - 10, y: -24, width: 20, height: 26 }, '#3E2E2C'),
    ),
    repeatTimes(3, level =>
      repeatBetween(left - level * 9, level * 9 - left, 13, x =>
        drawRect(x - 5, -24 - level * 5, 10, 5, tintColor(TIMBER, 0.14 - level * 0.06)),
      ),
    ),
    drawRect(-left - 16, -40, 16, 44, SHADOW),
    drawBalustrade({ left: left - 12, right: 12 - left, y: 1, height: 12, color: '#94725A' }),
    drawCurvedRoof({ x: 0, y: -41, width: width + 112, ...peak, ...ROOF }),
  );
}

/** Unpainted and barely tapered: 220 wide and 395 high. */
export function drawTojiPagoda(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-2, -392, 4, 96, BRONZE),
    repeatTimes(9, ring =>
      drawRect(ring * 0.4 - 9, -320 - ring * 6, 18 - ring * 0.8, 3.4, BRONZE, 2),
    ),
    drawPath('M0 -390q13 14 0 20q-13 -6 0 -20z', BRONZE),
    drawCircle(0, -393, 3.4, COLORS.gold),
    drawArch(-11, -313, 22, 18, BRONZE),
    repeatTimes(5, index => drawPagodaTier(4 - index)),
  );
}

/** Nandaimon, 400 wide and 320 high. */
export function drawSouthGate(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-156, -200, 312, 184, COLORS.interior),
    drawRect(-44, -156, 88, 140, '#DDE8D6'),
    clipToShape(
      drawRect(-44, -156, 88, 140, TIMBER),
      applyHaze(
        '#DDE8D6',
        0.3,
        drawTempleHall({ x: 0, y: -40, width: 300, scale: 0.28, timberColor: TIMBER }),
      ),
    ),
    mirrorHorizontally(
      drawLattice({ x: 60, y: -156, width: 86, height: 84 }, TIMBER),
      drawPlanks({ x: 60, y: -72, width: 86, height: 56 }, '#7A5842'),
      [44, 144].map(x => [
        drawRect(x, -190, 17, 174, '#86644C'),
        drawRect(x + 12, -190, 5, 174, SHADOW),
      ]),
    ),
    drawRect(-168, -168, 336, 12, '#86644C'),
    drawBrackets({ x: -160, y: -202, width: 320, height: 34 }, TIMBER),
    drawCurvedRoof({
      x: 0,
      y: -212,
      width: 410,
      topWidth: 336,
      height: 96,
      gableFraction: 0.2,
      ...ROOF,
    }),
    [-102, 102].map(x =>
      drawPaperLantern({ x, y: -160, color: COLORS.paper, text: '東寺', scale: 1.15 }),
    ),
    drawSteps({ left: -180, right: 180, y: 0, stepCount: 2 }),
  );
}

/** 250 wide and 360 high. The bell hangs 250 above the base. */
export function drawBellTower(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-72, -256, 144, 160, COLORS.plaster),
    drawRect(-72, -256, 144, 30, SHADOW),
    mirrorHorizontally(drawPath('M62 -270h14l14 176h-15z', TIMBER)),
    drawStoneWall({ left: -116, right: 116, y: 0, height: 96, stoneSize: 24 }),
    drawRect(-100, -104, 200, 10, TIMBER),
    drawBrackets({ x: -84, y: -274, width: 168, height: 26 }, TIMBER),
    drawCurvedRoof({
      x: 0,
      y: -282,
      width: 256,
      topWidth: 130,
      height: 68,
      gableFraction: 0.4,
      ...ROOF,
    }),
  );
}

/** Hangs from its placement: 88 wide and 124 long. */
export function drawTempleBell(placement: Placement): Markup {
  const body = drawPath('M-44 124q6 -12 6 -66q0 -42 38 -42t38 42q0 54 6 66z', BRONZE);
  return placeAt(
    placement,
    drawStroke('M-8 18q-2 -17 8 -17t8 17', shadeColor(BRONZE), 5),
    body,
    clipToShape(
      body,
      drawStroke(
        'M-44 36h88M-44 72h88M-44 96h88M-44 114h88M-5 36v78M5 36v78',
        shadeColor(BRONZE, 0.3),
        2.4,
      ),
      drawRect(22, 0, 30, 130, SHADOW),
    ),
    mirrorHorizontally(
      [45, 54, 63].map(y => [13, 21, 29].map(x => drawCircle(x, y, 2.5, tintColor(BRONZE, 0.45)))),
    ),
    drawCircle(0, 96, 10, shadeColor(BRONZE)),
    drawCrest(0, 96, 8, COLORS.gold),
  );
}

export function drawHeron(placement: Placement): Markup {
  return placeAt(
    placement,
    drawEllipse(0, 0, 20, 3, HIGHLIGHT),
    drawStroke('M-3 0v-28M4 0l-2 -28', COLORS.darkWood, 1.8),
    drawStroke('M9 -42q13 -6 4 -17t5 -13', COLORS.white, 6),
    drawPath('M-24 -22q8 -28 34 -26q10 22 -34 26z', '#C9D1DE'),
    drawPath('M20 -75l17 4l-17 2z', COLORS.gold),
    drawStroke('M18 -74l-15 1M6 -42q-6 12 -22 16', COLORS.steel, 1.8),
  );
}
