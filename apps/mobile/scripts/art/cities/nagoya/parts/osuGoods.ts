/** The second-hand goods of Ōsu. */
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGroundShadow,
  drawPath,
  drawRect,
  drawStroke,
  mirrorHorizontally,
  placeAt,
  repeatBetween,
  shadeColor,
  type Markup,
  type Placement,
} from '../../../kit';

/** A red shirt on a hanger, which hangs from its placement: 100 wide and 104 long. */
export function drawHangingShirt(placement: Placement): Markup {
  const color = '#E8483A';
  return placeAt(
    placement,
    drawStroke('M-5 5q5 -9 9 0q0 4 -4 6v8', COLORS.concrete, 2.4),
    drawPath('M-12 18L-34 26L-50 54l16 9l7 -11v52h54V52l7 11l16 -9L34 26L12 18z', color),
    drawRect(-3, 28, 6, 76, shadeColor(color, 0.14)),
    drawRect(9, 46, 13, 14, shadeColor(color, 0.14), 2),
    mirrorHorizontally(drawPath('M0 30L11 15l7 6l-7 17z', COLORS.white)),
    repeatBetween(36, 100, 15, y => drawCircle(0, y, 2, COLORS.white)),
  );
}

/** A straw hat, 96 wide. */
export function drawSunHat(placement: Placement): Markup {
  return placeAt(
    placement,
    drawEllipse(0, -12, 48, 14, '#D9AE5C'),
    drawEllipse(-1, -15, 47, 13, '#F5D68A'),
    drawPath('M-24 -18C-28 -60 28 -60 24 -18q-24 10 -48 0z', '#F9E2A4'),
    drawPath('M-24 -29q24 9 48 0v11q-24 10 -48 0zM20 -22l20 12l-10 5z', COLORS.blue),
    drawStroke('M-16 -39q16 5 32 0', '#D9AE5C', 1.2),
  );
}

/** A pair of canvas shoes, 96 wide. */
export function drawShoes(placement: Placement): Markup {
  const drawShoe = (x: number, y: number, color: string): Markup =>
    placeAt(
      { x, y },
      drawPath('M-36 -6V-36q12 10 24 -4Q4 -24 26 -20q12 3 12 14z', color),
      drawPath('M20 -21q18 2 18 15H16z', COLORS.white),
      drawRect(-38, -8, 78, 8, COLORS.white, 3),
      drawStroke('M-7 -33l-5 6M1 -28l-5 6M9 -24l-4 6', COLORS.white, 2.4),
      drawStroke('M-36 -4H38', COLORS.red, 1.2),
    );
  return placeAt(placement, drawShoe(10, -16, '#D9982A'), drawShoe(-8, 0, '#F7BE38'));
}

/** A rangefinder camera, 80 wide. */
export function drawOldCamera(placement: Placement): Markup {
  return placeAt(
    placement,
    [-32, 20].map(x => drawRect(x, -57, 13, 8, COLORS.stone, 2)),
    drawRect(-40, -52, 80, 52, '#E4E8EC', 7),
    drawRect(-40, -36, 80, 30, '#8A5236'),
    drawRect(20, -48, 14, 9, COLORS.blue, 2),
    drawCircle(-2, -24, 21, '#F4F6F8'),
    drawCircle(-2, -24, 17, COLORS.ink),
    drawCircle(-2, -24, 11, '#4C7CB0'),
    drawCircle(-6, -28, 3.4, COLORS.white),
  );
}

/** A three-legged stand, 92 high. */
export function drawTripod(placement: Placement): Markup {
  return placeAt(
    placement,
    drawGroundShadow(0, 0, 70),
    drawStroke('M0 -92V0M-26 0L0 -72L26 0M-10 -90h20', COLORS.paleWood, 5),
  );
}
