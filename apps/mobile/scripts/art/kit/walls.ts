/** Stone ramparts and plastered walls. */
import type { Markup } from '../types';
import { COLORS, mixColors, shadeColor, SHADOW, tintColor } from './color';
import { drawTiledRoof, type RoofStyle } from './roofs';
import {
  clipToShape,
  createRandomFrom,
  drawGradient,
  drawPath,
  drawRect,
  placeAcross,
  repeatBetween,
  type Span,
} from './svg';

interface StoneWallOptions extends Span {
  height: number;
  color?: string;
  /** How far each end leans in at the top, as a fraction of `height`. */
  slope?: number;
  stoneSize?: number;
}

export function drawStoneWall(options: StoneWallOptions): Markup {
  const { height, color = '#AEAEA6', slope = 0.3, stoneSize = 24 } = options;
  const random = createRandomFrom(options.left, height);
  const lean = height * slope;
  const drawStone = (x: number, y: number, halfWidth: number, halfHeight: number): Markup => {
    const [a, b, c, d] = [random(), random(), random(), random()].map(
      value => 1 + value * halfHeight * 0.42,
    );
    const [left, right, top, bottom] = [
      x - halfWidth,
      x + halfWidth,
      y - halfHeight,
      y + halfHeight,
    ];
    return drawPath(
      `M${left} ${top + a}l${a} ${-a}H${right - b}l${b} ${b}V${bottom - c}l${-c} ${c}H${left + d}l${-d} ${-d}z`,
      mixColors(shadeColor(color, 0.16), tintColor(color, 0.26), random()),
    );
  };
  return placeAcross(options, width => {
    const face = drawPath(
      `M0 0Q${lean * 0.85} ${-height * 0.45} ${lean} ${-height}H${width - lean}Q${width - lean * 0.85} ${-height * 0.45} ${width} 0z`,
      shadeColor(color, 0.34),
    );
    const courses = repeatBetween(-height, 0, stoneSize, (y, _, courseHeight) =>
      repeatBetween(
        -random() * stoneSize * 3,
        width + stoneSize,
        stoneSize * 3.2,
        (x, __, pairWidth) => {
          const split = (0.34 + random() * 0.32) * pairWidth;
          return [
            drawStone(x - (pairWidth - split) / 2, y, split / 2 - 0.8, courseHeight / 2 - 0.8),
            drawStone(x + split / 2, y, (pairWidth - split) / 2 - 0.8, courseHeight / 2 - 0.8),
          ];
        },
      ),
    );
    return [
      face,
      clipToShape(
        face,
        courses,
        drawGradient({ x: 0, y: -height, width, height }, ['#2A304000', '#2A304040']),
        drawPath(
          `M${width - lean - 18} ${-height}Q${width - lean - 16} ${-height * 0.45} ${width - 34} 0H${width}V${-height}z`,
          SHADOW,
        ),
      ),
    ];
  });
}

/** A white wall with a tiled coping. `hasLoopholes` suits a castle; without them it suits a temple or a residence. */
export function drawPlasterWall(
  options: Span & RoofStyle & { height: number; wallColor?: string; hasLoopholes?: boolean },
): Markup {
  const { height, wallColor = COLORS.white, hasLoopholes = false } = options;
  return placeAcross(options, width => [
    drawRect(0, -height, width, height, wallColor),
    drawRect(0, -height * 0.12, width, height * 0.12, shadeColor(wallColor, 0.16)),
    hasLoopholes &&
      repeatBetween(0, width, 48, (x, index) =>
        index % 2
          ? drawRect(x - 3, -height * 0.48, 6, 10, COLORS.steel)
          : drawPath(`M${x} ${-height * 0.48}l5 9h-10z`, COLORS.steel),
      ),
    drawTiledRoof({
      eaveColor: shadeColor(wallColor),
      ...options,
      left: -8,
      right: width + 8,
      y: -height,
      height: 11,
      inset: 3,
    }),
  ]);
}
