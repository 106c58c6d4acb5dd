/** What a shop hangs outside: crests, curtains, awnings, name boards and banners. */
import type { SceneRect } from '../../../src/data/sceneTypes';
import type { Markup } from '../types';
import { COLORS, shadeColor, SHADOW } from './color';
import { drawLettering } from './lettering';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  placeAt,
  repeatBetween,
  repeatTimes,
  type Placement,
} from './svg';

/** A five-petalled family crest. */
export function drawCrest(x: number, y: number, radius: number, color: string): Markup {
  return repeatTimes(5, index =>
    placeAt(
      { x, y, rotation: index * 72 },
      drawCircle(0, -radius * 0.62, radius * 0.34, color),
      drawCircle(0, 0, radius * 0.18, color),
    ),
  );
}

export interface ClothStyle {
  color: string;
  /** Without text, the cloth carries a crest. */
  text?: string;
  textColor?: string;
}

/** A split shop curtain, with one character a panel. */
export function drawNoren(
  { x, y, width, height }: SceneRect,
  { color, text, textColor = COLORS.white }: ClothStyle,
): Markup {
  return [
    drawRect(x, y, width, 12, color),
    repeatBetween(x, x + width, width / (text?.length ?? 3), (panelX, index, size) => [
      drawRect(panelX - size / 2 + 0.8, y, size - 1.6, height, color, 1.5),
      drawRect(panelX + size / 2 - 4.8, y + 10, 4, height - 10, SHADOW),
      text
        ? drawLettering(text[index], {
            x: panelX - 1,
            y: y + height * 0.55,
            size: Math.min(size * 0.74, height * 0.62),
            color: textColor,
          })
        : index === 1 &&
          drawCrest(panelX - 1, y + height * 0.56, Math.min(size, height) * 0.36, textColor),
    ]),
    drawRect(x - 6, y - 1, width + 12, 3.5, COLORS.paleWood, 2),
  ];
}

export function drawAwning(
  { x, y, width, height }: SceneRect,
  color: string,
  stripeColor: string = COLORS.white,
): Markup {
  return [
    drawRect(x + 6, y + height, width - 12, 14, SHADOW),
    repeatBetween(x, x + width, 20, (stripeX, index, size) => {
      const fill = index % 2 ? stripeColor : color;
      const topX = stripeX + (x + width / 2 - stripeX) * 0.07;
      return [
        drawPath(
          `M${topX - size / 2} ${y}h${size}L${stripeX + size / 2} ${y + height - 8}h${-size}z`,
          fill,
        ),
        drawRect(stripeX - size / 2, y + height - 8.5, size, 9, shadeColor(fill, 0.12)),
        drawEllipse(stripeX, y + height, size / 2, 6, shadeColor(fill, 0.12)),
      ];
    }),
  ];
}

/** A name board centred on its placement, sized to `text`. */
export function drawPlaque(
  text: string,
  options: Placement & {
    size: number;
    color?: string;
    textColor?: string;
    frameColor?: string;
    isVertical?: boolean;
  },
): Markup {
  const {
    size,
    color = COLORS.paper,
    textColor = COLORS.ink,
    frameColor = COLORS.darkWood,
    isVertical = false,
  } = options;
  const extents = [size * (text.length + 0.6), size * 1.4];
  const [width, height] = isVertical ? extents.toReversed() : extents;
  return placeAt(
    options,
    drawRect(-width / 2 - 3, -height / 2 - 3, width + 6, height + 6, frameColor, 3),
    drawRect(-width / 2, -height / 2, width, height, color, 1),
    drawLettering(text, { x: 0, y: 0, size, color: textColor, isVertical }),
  );
}

/** Nobori: an upright banner, 190 high. */
export function drawBanner({
  color,
  text,
  textColor = COLORS.white,
  ...placement
}: Placement & ClothStyle): Markup {
  return placeAt(
    placement,
    drawRect(-1.5, -190, 3, 190, COLORS.wood),
    drawRect(-10, -8, 20, 8, COLORS.stone, 3),
    drawRect(0, -185, 40, 2.5, COLORS.wood),
    drawPath('M4 -181h35q-2 60 2 124q-18 3 -36 0z', color),
    repeatBetween(-180, -58, 24, y => drawRect(-2, y, 7, 4, COLORS.white)),
    text
      ? drawLettering(text, {
          x: 22,
          y: -120,
          size: Math.min(26, 112 / text.length),
          color: textColor,
          isVertical: true,
        })
      : drawCrest(22, -152, 12, textColor),
  );
}
