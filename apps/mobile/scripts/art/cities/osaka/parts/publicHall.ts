/** Nakanoshima's Central Public Hall and Naniwa Bridge. */
import {
  COLORS,
  drawArch,
  drawBalustrade,
  drawCircle,
  drawLettering,
  drawPath,
  drawRect,
  drawSteps,
  drawStreetLamp,
  drawStroke,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

const GRANITE = '#F0E2CE';
const WINDOW = '#FFD38A';

function drawBandedBrick(left: number, width: number, height: number): Markup {
  return [
    drawRect(left, -height, width, height, COLORS.brick),
    repeatBetween(-height, -50, 30, y => drawRect(left, y, width, 5, GRANITE)),
    drawRect(left, -50, width, 50, shadeColor(GRANITE, 0.12)),
    drawRect(left - 4, -height - 8, width + 8, 12, GRANITE),
    repeatBetween(left, left + width, 46, x =>
      [-206, -126].map(y => [
        drawArch(x - 13, y - 4, 26, 58, GRANITE),
        drawArch(x - 9, y, 18, 50, WINDOW),
        drawStroke(`M${x} ${y}v50m-9 -32h18`, COLORS.wood, 1.4),
      ]),
    ),
  ];
}

function drawHallTower(): Markup {
  return [
    drawBandedBrick(116, 58, 282),
    drawRect(166, -278, 8, 278, SHADOW),
    drawCircle(145, -248, 13, GRANITE),
    drawCircle(145, -248, 8, COLORS.steel),
    drawArch(120, -350, 50, 44, COLORS.copper),
    drawStroke(
      'M145 -350q-16 10 -13 40M145 -350q16 10 13 40M145 -370v60',
      shadeColor(COLORS.copper),
      2.2,
    ),
    drawRect(119, -312, 52, 24, GRANITE),
    [126, 141, 156].map(x => drawArch(x, -307, 8, 15, COLORS.steel)),
  ];
}

/** The east front with its great arch, 520 wide and 410 high. */
export function drawPublicHall(placement: Placement): Markup {
  return placeAt(
    placement,
    drawPath('M-258 -236l24 -34h468l24 34z', shadeColor(COLORS.copper, 0.15)),
    mirrorHorizontally(
      drawBandedBrick(170, 88, 232),
      drawPath('M2 -370l3 -22h9l8 22z', COLORS.pine),
      drawCircle(9, -397, 5, COLORS.pine),
    ),
    drawArch(-128, -374, 256, 200, COLORS.copper),
    drawArch(-119, -364, 238, 364, GRANITE),
    drawArch(-108, -352, 216, 300, COLORS.brick),
    repeatTimes(11, index =>
      placeAt({ x: 0, y: -244, rotation: index * 18 - 90 }, drawRect(-4, -110, 8, 22, GRANITE)),
    ),
    drawArch(-91, -335, 182, 290, GRANITE),
    drawArch(-82, -326, 164, 206, WINDOW),
    repeatTimes(7, index =>
      placeAt(
        { x: 0, y: -244, rotation: index * 22.5 - 67.5 },
        drawRect(-1.2, -82, 2.4, 52, COLORS.wood),
      ),
    ),
    drawStroke(
      'M-30 -244a30 30 0 0 1 60 0M-58 -244a58 58 0 0 1 116 0M-82 -196h164M-82 -160h164M0 -230v110M-52 -230v110M52 -230v110',
      COLORS.wood,
      2.4,
    ),
    drawRect(-116, -244, 232, 15, GRANITE),
    [-78, -26, 26, 78].map(x => [
      drawRect(x - 8, -230, 16, 116, COLORS.white),
      drawRect(x + 3, -230, 5, 116, SHADOW),
      drawRect(x - 12, -230, 24, 8, COLORS.concrete, 3),
    ]),
    drawRect(-116, -120, 232, 120, shadeColor(GRANITE, 0.08)),
    repeatBetween(-100, 0, 16, y => drawRect(-116, y, 232, 1.4, SHADOW)),
    [-76, -20, 36].map(x => [
      drawArch(x, -92, 40, 76, COLORS.darkWood),
      drawArch(x + 6, -86, 28, 34, WINDOW),
    ]),
    drawPath('M-104 -100l10 -14H94l10 14z', COLORS.copper),
    mirrorHorizontally(drawHallTower()),
    drawSteps({ left: -126, right: 126, y: 6, stepCount: 3 }),
  );
}

/** A seated stone lion on a named pier, 250 high. */
export function drawBridgeLion(placement: Placement): Markup {
  const mane = shadeColor(GRANITE, 0.3);
  return placeAt(
    placement,
    drawRect(-34, -142, 68, 142, shadeColor(GRANITE, 0.12)),
    drawRect(22, -142, 12, 142, SHADOW),
    [-152, -14].map(y => drawRect(-42, y, 84, 14, GRANITE, 2)),
    drawLettering('難波橋', { x: -4, y: -80, size: 28, isVertical: true, color: COLORS.steel }),
    placeAt(
      { x: 0, y: -152 },
      drawStroke('M-30 -6q-20 -6 -12 -34', mane, 5),
      drawPath('M-34 0q-6 -34 18 -48l12 -20h30v60q10 0 10 8z', GRANITE),
      drawPath('M12 0v-34Q0 -22 2 0z', mane),
      repeatTimes(10, index =>
        drawCircle(10 + Math.cos(index * 0.63) * 18, Math.sin(index * 0.63) * 21 - 68, 11, mane),
      ),
      drawCircle(15, -72, 17, GRANITE),
      drawRect(16, -75, 24, 17, GRANITE, 6),
      drawStroke('M20 -78h4M37 -73h1M28 -63h10', COLORS.steel, 3),
    ),
  );
}

/** Naniwa Bridge: shallow steel arches between stone piers, 150 high with its lamps. */
export function drawNaniwaBridge(span: Span): Markup {
  return placeAcross(span, width => [
    repeatBetween(0, width, 180, (x, _index, size) =>
      placeAt(
        { x: x - size / 2, y: 0 },
        drawPath(`M0 0v-58h${size}V0Q${size / 2} -84 0 0z`, '#42606A'),
        drawStroke(`M0 -3Q${size / 2} -87 ${size} -3`, '#8FAAA8', 4),
        drawStreetLamp({ x: 0, y: -76, scale: 0.32, isLit: true }),
        drawRect(-15, -80, 30, 84, COLORS.stone),
        drawRect(7, -80, 8, 84, SHADOW),
      ),
    ),
    drawBalustrade({ left: 0, right: width, y: -56, height: 16, color: GRANITE }),
  ]);
}
