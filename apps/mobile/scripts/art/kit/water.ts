/** Rivers, ponds and moats, with their bridges, boats and banks. */
import type { SceneRect } from '../../../src/data/sceneTypes';
import type { Markup } from '../types';
import { COLORS, SHADOW, shadeColor, tintColor } from './color';
import { drawShoji } from './facades';
import { drawPaperLantern } from './lanterns';
import {
  applyOpacity,
  clipToShape,
  drawEllipse,
  drawGradient,
  drawPath,
  drawRect,
  drawStroke,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  scatterItems,
  serializeMarkup,
  type Placement,
  type Span,
} from './svg';

interface WaterOptions {
  color?: string;
  /** The colour at the far edge, usually close to the sky's. */
  farColor?: string;
  /** Mirrored about `waterlineY`, which defaults to the far edge. */
  reflection?: Markup;
  waterlineY?: number;
}

export function drawWater(rect: SceneRect, options: WaterOptions = {}): Markup {
  const {
    color = COLORS.water,
    farColor = tintColor(color, 0.5),
    reflection = [],
    waterlineY = rect.y,
  } = options;
  const ripples = repeatBetween(rect.y, rect.y + rect.height, 7, y =>
    drawRect(rect.x, y - 3.5, rect.width, 5.4, color),
  );
  return [
    drawGradient(rect, [farColor, color]),
    clipToShape(
      ripples,
      applyOpacity(
        0.3,
        `<g transform="translate(0 ${waterlineY * 1.6}) scale(1 -0.6)">${serializeMarkup(reflection)}</g>`,
      ),
    ),
    scatterItems(
      { ...rect, width: rect.width - 56, height: rect.height - 2 },
      Math.round((rect.width * rect.height) / 1900),
      (x, y, random) => drawRect(x, y, 14 + random() * 42, 1.8, '#FFFFFF58', 1),
    ),
  ];
}

/** A wooden bridge in side view, whose deck rises by `rise` in the middle. */
export function drawArchedBridge({
  rise = 50,
  color = COLORS.vermilion,
  ...span
}: Span & { rise?: number; color?: string }): Markup {
  return placeAcross(span, width => {
    const getDeckY = (x: number): number => -14 - (4 * rise * x * (width - x)) / width ** 2;
    const drawCurve = (offset: number, stroke: string, thickness: number): Markup =>
      drawStroke(`M0 ${-14 - offset}q${width / 2} ${-rise * 2} ${width} 0`, stroke, thickness);
    const gapCount = Math.round(width / 56);
    return [
      repeatBetween(0, width, 90, x => [
        [-12, 6].map(offset =>
          drawRect(x + offset, getDeckY(x), 7, 14 - getDeckY(x), shadeColor(color, 0.4)),
        ),
        drawRect(x - 17, getDeckY(x) / 2, 35, 5, shadeColor(color, 0.4)),
      ]),
      drawCurve(-6, shadeColor(color, 0.35), 11),
      drawCurve(1, color, 9),
      drawCurve(19, color, 3.5),
      drawCurve(34, color, 5),
      repeatTimes(gapCount + 1, index => {
        const x = (index * width) / gapCount;
        return placeAt(
          { x, y: getDeckY(x) },
          drawRect(-4, -42, 8, 44, color),
          drawPath('M0 -56q9 9 3 14h-6q-6 -5 3 -14z', COLORS.gold),
        );
      }),
    ];
  });
}

/** A wooden boat 250 long, facing right. `hasCabin` makes it a roofed pleasure boat. */
export function drawBoat({
  color = COLORS.wood,
  hasCabin = false,
  ...placement
}: Placement & { color?: string; hasCabin?: boolean }): Markup {
  return placeAt(
    placement,
    drawEllipse(-4, 2, 116, 5, SHADOW),
    hasCabin && [
      drawShoji({ x: -94, y: -58, width: 160, height: 40 }, COLORS.darkWood, COLORS.lamplight),
      drawPath('M-106 -56l14 -15H64l14 15z', '#3F7771'),
      drawRect(-94, -74, 160, 4, '#2F5A58', 2),
      repeatBetween(-102, 74, 22, x => drawPaperLantern({ x, y: -57, scale: 0.3 })),
    ],
    drawPath('M-118 -24H60Q104 -24 132 -40Q116 -8 92 0H-110z', color),
    drawPath('M-113 -8H106L92 0H-110z', SHADOW),
    drawStroke('M-118 -24H60Q104 -24 132 -40', COLORS.red, 4),
    drawStroke('M-128 1h44M60 1h52', '#FFFFFFB0', 2.4),
  );
}

/** About 70 wide and 40 high. */
export function drawRock({
  color = '#9C9A98',
  ...placement
}: Placement & { color?: string }): Markup {
  return placeAt(
    placement,
    drawPath('M-36 0l6 -24l20 -16l26 4l16 16l4 20z', color),
    drawPath('M16 -36l16 16l4 20H6l6 -20z', shadeColor(color)),
    drawPath('M-30 -24l20 -16l26 4l-4 14z', tintColor(color)),
  );
}

export function drawReeds({
  color = COLORS.leaf,
  ...placement
}: Placement & { color?: string }): Markup {
  return placeAt(
    placement,
    [-22, -13, -5, 3, 12, 21].map((x, index) =>
      drawPath(
        `M${x / 2 - 2} 0Q${x / 2} -26 ${x} ${-38 - ((index * 7) % 4) * 7}Q${x / 2 + 4} -24 ${x / 2 + 2} 0z`,
        index % 2 ? color : shadeColor(color),
      ),
    ),
  );
}

export function drawLilyPads(rect: SceneRect, count: number): Markup {
  return scatterItems(rect, count, (x, y, random) =>
    placeAt(
      { x, y, scale: 0.7 + random() * 0.6, flip: random() < 0.5 },
      drawPath('M0 0l11 2.6a14 4.6 0 1 1 3 -3z', tintColor('#5C9E66', random() * 0.35)),
    ),
  );
}
