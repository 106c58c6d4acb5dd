/** The tram and shop goods outside Suizenji Garden, and the district's tappable objects. */
import {
  clipToShape,
  COLORS,
  drawCircle,
  drawEllipse,
  drawGlassWindow,
  drawGroundShadow,
  drawPath,
  drawPlaque,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  shadeColor,
  SHADOW,
  tintColor,
  type Markup,
  type Placement,
} from '../../../kit';

/** A city tram under its wire, 330 long and 290 high. */
export function drawTram(placement: Placement): Markup {
  const green = '#3D8466';
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 340),
    drawStroke('M-200 -272H230', COLORS.steel, 1.6),
    drawStroke('M40 -196l-34 -36l34 -38l34 38zM22 -271h36', COLORS.steel, 3),
    drawRect(-200, -2, 390, 4, COLORS.steel),
    [-110, -66, 66, 110].map(x => [
      drawCircle(x, -17, 17, COLORS.ink),
      drawCircle(x, -17, 6, COLORS.stone),
    ]),
    drawRect(-156, -198, 312, 40, '#8C9396', 20),
    drawRect(-165, -180, 330, 154, '#F5E9C6', 14),
    drawRect(-165, -84, 330, 60, green, 5),
    drawRect(-165, -72, 330, 5, '#F5E9C6'),
    repeatBetween(-156, 56, 44, x =>
      drawGlassWindow({ x: x - 18, y: -152, width: 36, height: 58 }, green),
    ),
    drawRect(62, -156, 52, 128, shadeColor(green)),
    [66, 90].map(x => drawRect(x, -150, 20, 70, COLORS.glass, 3)),
    drawGlassWindow({ x: 122, y: -152, width: 38, height: 58 }, green),
    drawPlaque('水前寺', { x: 10, y: -48, size: 15 }),
    drawCircle(158, -54, 8, COLORS.lamplight),
    drawRect(130, -28, 44, 8, COLORS.steel, 3),
  );
}

/** Ikinari dango in a bamboo steamer. */
export function drawIkinariDango(): Markup {
  return [
    drawEllipse(0, -19, 8, 7, '#A9C48A'),
    drawEllipse(-7, -12, 8, 7, COLORS.white),
    drawEllipse(7, -12, 8, 7, '#B98BB8'),
    drawRect(-16, -10, 32, 10, COLORS.paleWood, 2),
    drawRect(-16, -6, 32, 2, COLORS.wood),
  ];
}

/** A wrapped box with a ribbon, 66 wide and 58 high. */
export function drawGiftBox({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawRect(-32, -42, 64, 42, color, 2),
    drawRect(20, -42, 12, 42, SHADOW),
    drawRect(-34, -46, 68, 11, tintColor(color), 2),
    drawRect(-5, -46, 10, 46, COLORS.red),
    mirrorHorizontally(drawStroke('M0 -47Q22 -68 20 -52Q16 -46 0 -47', COLORS.red, 4)),
  );
}

/** A perforated postage stamp, 34 wide and 42 high. */
export function drawPostageStamp(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-15, -38, 35, 42, SHADOW),
    drawRect(-16, -40, 32, 40, COLORS.white),
    repeatBetween(-40, 0, 6, y => mirrorHorizontally(drawCircle(16, y, 2, COLORS.white))),
    repeatBetween(-16, 16, 6, x => [-40, 0].map(y => drawCircle(x, y, 2, COLORS.white))),
    drawRect(-12, -36, 24, 32, '#B9524E'),
    drawPath('M-12 -8L-3 -23h6L12 -8z', COLORS.paper),
    drawCircle(6, -30, 3, COLORS.gold),
  );
}

/** A red and white carp in mid-leap, 96 long. */
export function drawLeapingCarp(placement: Placement): Markup {
  const body = drawPath(
    'M-34 -16Q-10 -56 28 -50Q44 -47 47 -37Q36 -22 10 -24Q-14 -24 -34 -16z',
    COLORS.white,
  );
  return placeAt(
    placement,
    drawEllipse(-10, -3, 42, 6, '#FFFFFF70'),
    drawPath(
      'M-30 -21Q-44 -26 -52 -16L-39 -13L-38 0Q-27 -8 -28 -19zM-14 -40Q-6 -60 14 -51zM22 -26Q18 -12 6 -13L12 -26z',
      '#F7C4A0',
    ),
    body,
    clipToShape(
      body,
      drawEllipse(28, -50, 11, 9, COLORS.vermilion),
      drawEllipse(2, -42, 13, 13, COLORS.vermilion),
      drawEllipse(-22, -28, 7, 9, COLORS.orange),
      drawCircle(-9, -29, 3.5, COLORS.ink),
    ),
    drawCircle(36, -39, 2.2, COLORS.ink),
    drawStroke('M44 -35q1 7 -4 9', COLORS.orange, 1.3),
  );
}
