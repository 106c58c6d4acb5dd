/** The taxi rank, town map, luggage and inn outside Odawara Station. */
import {
  clipToShape,
  COLORS,
  drawBalustrade,
  drawCircle,
  drawCurvedRoof,
  drawGroundShadow,
  drawLettering,
  drawMachiya,
  drawPaperLantern,
  drawPath,
  drawPlaque,
  drawRect,
  drawShoji,
  drawStroke,
  drawTiledRoof,
  drawTrainCar,
  HIGHLIGHT,
  mirrorHorizontally,
  placeAcross,
  placeAt,
  repeatBetween,
  shadeColor,
  SHADOW,
  type Markup,
  type Placement,
  type Span,
} from '../../../kit';

/** 236 long and 124 high, with its roof lamp. */
export function drawTaxi(placement: Placement): Markup {
  const color = '#F2BF3C';
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 236),
    drawRect(-24, -124, 32, 20, COLORS.white, 8),
    drawRect(-24, -112, 32, 6, COLORS.red),
    drawPath(
      'M-114 -18V-56q0 -8 10 -9l24 -2l18 -34q3 -6 12 -6H30q8 0 12 6l22 34l42 5q9 2 9 12V-18z',
      color,
    ),
    drawPath('M-68 -68l15 -31H-14v31zM-8 -68v-31H33l20 31z', '#54748F'),
    drawPath('M8 -99h12l-14 31h-12zM-38 -99h10l-14 31h-10z', HIGHLIGHT),
    drawRect(-114, -32, 229, 14, shadeColor(color, 0.16)),
    repeatBetween(-104, 100, 6, (x, index) =>
      drawRect(x - 3, -64 + (index % 2) * 4, 6, 4, COLORS.indigo),
    ),
    drawLettering('タクシー', { x: -2, y: -42, size: 19, weight: 0.06 }),
    drawRect(105, -54, 10, 11, COLORS.white, 3),
    drawRect(-115, -55, 7, 14, COLORS.red, 2),
    mirrorHorizontally(
      drawRect(96, -28, 22, 9, COLORS.concrete, 3),
      drawCircle(70, -21, 22, COLORS.ink),
      drawCircle(70, -21, 12, COLORS.concrete),
      drawCircle(70, -21, 4, COLORS.steel),
    ),
  );
}

/** A glass canopy, 215 high. */
export function drawTaxiShelter(span: Span): Markup {
  return placeAcross(span, width => [
    [14, width - 22].map(x => drawRect(x, -190, 8, 190, COLORS.steel)),
    drawTiledRoof({ left: 0, right: width, y: -190, height: 18, roofColor: COLORS.copper }),
    drawPlaque('のりば', {
      x: width / 2,
      y: -162,
      size: 19,
      color: COLORS.indigo,
      textColor: COLORS.white,
      frameColor: COLORS.white,
    }),
  ]);
}

/** A roofed street map, 150 wide and 205 high. */
export function drawTownMap(placement: Placement): Markup {
  const sheet = drawRect(-58, -170, 116, 104, COLORS.paper);
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 140),
    mirrorHorizontally(drawRect(56, -184, 9, 184, COLORS.darkWood)),
    drawRect(-62, -180, 124, 120, COLORS.darkWood),
    sheet,
    clipToShape(
      sheet,
      drawPath('M-60 -172h50q-6 30 -28 38t-22 30z', COLORS.grass),
      drawPath('M-20 -64Q30 -76 60 -116V-64z', '#6FB4DC'),
      drawStroke('M30 -172q-8 34 18 68', '#6FB4DC', 5),
      drawStroke('M-60 -82Q0 -90 60 -142M-34 -130l26 52M-2 -172l24 80', COLORS.ochre, 4),
      drawStroke('M-60 -104L50 -170', COLORS.steel, 2),
      drawRect(-44, -104, 20, 14, COLORS.leaf, 3),
      drawPath('M2 -116l-8 -15a9 9 0 1 1 16 0z', COLORS.red),
      drawCircle(2, -135, 3.4, COLORS.white),
      drawPath('M47 -158l5 16l-5 -4l-5 4z', COLORS.ink),
    ),
    drawTiledRoof({ left: -75, right: 75, y: -186, height: 14 }),
  );
}

/** 58 wide and 104 high. */
export function drawSuitcase(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 70),
    drawStroke('M-11 -76v-26h22v26', COLORS.steel, 4),
    mirrorHorizontally(drawCircle(18, -5, 5, COLORS.ink)),
    drawRect(-29, -80, 58, 73, COLORS.vermilion, 9),
    [-18, -2, 14].map(x => drawRect(x, -73, 4, 59, SHADOW, 2)),
    drawRect(-29, -40, 58, 8, COLORS.indigo),
    drawRect(-6, -42, 12, 12, COLORS.gold, 2),
    drawPath('M13 -80l11 3l6 20l-13 4l-6 -20z', COLORS.white),
  );
}

/** The red Hakone train on a stone viaduct. */
export function drawMountainRailway(span: Span): Markup {
  return placeAcross(span, width => [
    [-72, 72].map(offset =>
      drawTrainCar({
        x: width * 0.66 + offset,
        y: -204,
        scale: 0.75,
        flip: offset < 0,
        color: COLORS.plaster,
        bodyColor: COLORS.vermilion,
      }),
    ),
    repeatBetween(0, width, 110, (x, _, size) =>
      drawPath(
        `M${x - size / 2} 0V-200h${size + 1}V0H${x + 42}V-136a42 42 0 0 0 -84 0V0z`,
        '#B5836E',
      ),
    ),
    drawRect(0, -196, width, 6, SHADOW),
    drawRect(0, -205, width, 10, COLORS.concrete),
  ]);
}

/** A three-storey inn, 470 high. The middle floor is blank for its signboard. */
export function drawInn(span: Span): Markup {
  return placeAcross(span, width => [
    drawRect(36, -424, width - 72, 90, COLORS.darkWood),
    drawShoji({ x: 46, y: -414, width: width - 92, height: 60 }, COLORS.darkWood, COLORS.lamplight),
    drawBalustrade({ left: 28, right: width - 28, y: -362, color: COLORS.wood, height: 22 }),
    drawCurvedRoof({
      x: width / 2,
      y: -424,
      width: width - 6,
      topWidth: width * 0.6,
      height: 42,
      gableFraction: 0.3,
    }),
    drawMachiya({
      left: 0,
      right: width,
      y: 0,
      upperFloor: 'blank',
      isLit: true,
      doorSide: 'right',
      noren: { color: COLORS.purple, text: 'やど' },
    }),
    [36, width - 36].map(x =>
      drawPaperLantern({
        x,
        y: -298,
        scale: 1.2,
        shape: 'cylinder',
        color: COLORS.paper,
        text: '旅館',
        isLit: true,
      }),
    ),
  ]);
}
