/** What the food stalls by Nagoya Castle serve. */
import {
  COLORS,
  drawArch,
  drawCircle,
  drawEllipse,
  drawLettering,
  drawPath,
  drawPlaque,
  drawRect,
  drawStroke,
  placeAt,
  type Markup,
  type Placement,
} from '../../../kit';
import { drawWoodenTub } from '../../odawara/parts/seafood';

/** Kishimen: flat noodles in broth, 92 wide. */
export function drawNoodleBowl(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-18, -6, 36, 6, '#8E2A26', 2),
    drawPath('M-46 -42h92Q42 -4 12 -4h-24Q-42 -4 -46 -42z', COLORS.vermilion),
    drawEllipse(0, -42, 46, 19, COLORS.paper),
    drawEllipse(0, -42, 42, 16, '#9A5A26'),
    [-50, -42, -34].map(y => drawStroke(`M-29 ${y}q9 -6 18 0t18 0t14 0`, '#FFF6DC', 5.6)),
    drawArch(16, -56, 20, 16, '#F0809C'),
    drawArch(19, -53, 14, 13, COLORS.white),
    [
      [-6, -48],
      [2, -43],
      [-10, -40],
      [26, -35],
    ].map(([x, y]) => drawCircle(x, y, 3.2, COLORS.leaf)),
  );
}

/** A barrel heaped with red miso, 96 wide and 130 high. */
export function drawMisoBarrel(placement: Placement): Markup {
  return placeAt(
    placement,
    drawStroke('M14 -100l18 -28', COLORS.ochre, 8),
    drawPath('M-44 -86Q-30 -116 0 -118Q30 -114 44 -86z', '#77361F'),
    drawStroke('M-24 -98q10 -10 22 -10M2 -96q10 -4 18 0', '#9C5230', 3),
    drawWoodenTub({ x: 0, y: 0, height: 88 }),
    drawPlaque('みそ', { x: -2, y: -44, size: 21, isVertical: true, frameColor: COLORS.paper }),
  );
}

/** A lacquered pair on a rest, 92 wide. */
export function drawChopsticks(placement: Placement): Markup {
  return placeAt(
    placement,
    drawRect(-38, -12, 34, 12, '#9CC8E4', 6),
    [
      [-8, -22],
      [-15, -31],
    ].map(([y, rotation]) =>
      placeAt(
        { x: -42, y, rotation },
        drawPath('M0 -1.4L94 -4v8L0 1.4z', '#F3D9A4'),
        drawPath('M56 -3L94 -4v8L56 3z', COLORS.vermilion),
        drawRect(56, -3, 4, 6, COLORS.gold),
      ),
    ),
  );
}

/** Fumi's plate, with her katakana practice round the rim: 66 across. */
export function drawPaintedPlate(placement: Placement): Markup {
  return placeAt(
    placement,
    drawCircle(0, -33, 33, COLORS.blue),
    drawCircle(0, -33, 31, COLORS.white),
    drawCircle(0, -33, 17, '#DCE4EC'),
    drawCircle(1, -32, 15, '#F4F6F6'),
    [...'シツシツソンシツソン'].map((character, index) =>
      placeAt(
        { x: 0, y: -33, rotation: index * 36 },
        drawLettering(character, { x: 0, y: -24, size: 12, color: COLORS.indigo, weight: 0.05 }),
      ),
    ),
  );
}
