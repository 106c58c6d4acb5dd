/** What people stand on. A ground runs from its `y` to the bottom of the scene. */
import { GROUND_Y, SCENE_HEIGHT } from '../geometry';
import type { Markup } from '../types';
import { COLORS, SHADOW, shadeColor, tintColor } from './color';
import {
  clipToShape,
  createRandomFrom,
  drawEllipse,
  drawGradient,
  drawPath,
  drawRect,
  drawStroke,
  placeAcross,
  repeatBetween,
  repeatTimes,
  scatterItems,
  type Span,
} from './svg';

type TextureDrawer = (width: number, depth: number, color: string) => Markup;

/** Courses grow towards the viewer, and joints lean, which reads as perspective at any pan. */
const drawPavingTexture: TextureDrawer = (width, depth, color) => {
  const random = createRandomFrom(width, depth);
  return repeatTimes(9, row => {
    const top = row * 11 + row * row * 1.7;
    const height = 11 + (2 * row + 1) * 1.7;
    const slabWidth = 58 + row * 12;
    return repeatBetween(-slabWidth * (1 + random()), width + slabWidth, slabWidth, (x, _, size) =>
      drawPath(
        `M${x} ${top}h${size - 2}l${-height * 0.5} ${height - 1.4}h${2 - size}z`,
        tintColor(color, 0.14 + random() * 0.2),
      ),
    );
  });
};

const drawGravelTexture: TextureDrawer = (width, depth, color) => {
  const rect = { x: 0, y: 6, width, height: depth };
  return [
    scatterItems(rect, Math.round(width / 50), (x, y, random) =>
      drawRect(x, y, 60 + random() * 130, 4 + y / 22, tintColor(color, 0.2), 6),
    ),
    scatterItems(rect, Math.round(width / 6), (x, y, random) =>
      drawEllipse(
        x,
        y,
        2 + y / 80,
        1 + y / 160,
        random() < 0.5 ? shadeColor(color, 0.1) : tintColor(color, 0.4),
      ),
    ),
  ];
};

const drawGrassTexture: TextureDrawer = (width, depth, color) =>
  scatterItems({ x: 0, y: 8, width, height: depth }, Math.round(width / 5), (x, y, random) =>
    drawStroke(
      `M${x - 3} ${y - 4}l2 4m2 0l1 -6m2 6l3 -4`,
      random() < 0.6 ? shadeColor(color, 0.12) : tintColor(color, 0.3),
      1.3,
    ),
  );

const drawSnowTexture: TextureDrawer = (width, depth) =>
  scatterItems({ x: 0, y: 10, width, height: depth }, Math.round(width / 30), (x, y, random) =>
    drawEllipse(x, y, 20 + random() * 60, 2 + y / 50, '#9DB2DA30'),
  );

const drawRoadTexture: TextureDrawer = (width, depth, color) => [
  drawPavingTexture(width, depth, color),
  drawRect(0, depth - 122, width, 122, '#747885'),
  drawRect(0, depth - 128, width, 7, tintColor(color, 0.5)),
  drawRect(0, depth - 121, width, 7, shadeColor(color)),
  repeatBetween(0, width, 150, x => drawRect(x - 40, depth - 56, 80, 6, COLORS.plaster)),
];

const SURFACES = {
  paving: { color: '#CFC5B8', drawTexture: drawPavingTexture },
  road: { color: '#C4BDB6', drawTexture: drawRoadTexture },
  gravel: { color: '#E2D0B2', drawTexture: drawGravelTexture },
  grass: { color: COLORS.grass, drawTexture: drawGrassTexture },
  snow: { color: '#F3F6FB', drawTexture: drawSnowTexture },
};

export function drawGround(
  options: Span & { surface: keyof typeof SURFACES; color?: string },
): Markup {
  const surface = SURFACES[options.surface];
  const { y = GROUND_Y, color = surface.color } = options;
  const depth = SCENE_HEIGHT - y;
  return placeAcross(options, width => {
    const base = drawRect(0, 0, width, depth, color);
    return [
      base,
      clipToShape(base, surface.drawTexture(width, depth, color)),
      drawGradient({ x: 0, y: depth - 130, width, height: 130 }, ['#2A204A00', '#2A204A28']),
    ];
  });
}

/** The contact shadow under a free-standing part. */
export function drawGroundShadow(x: number, y: number, width: number): Markup {
  return drawEllipse(x, y, width / 2, Math.min(2 + width / 26, 8), SHADOW);
}

/** Steps that rise away from the viewer, 9 units each. One step is a kerb. */
export function drawSteps({
  stepCount,
  color = COLORS.stone,
  ...span
}: Span & { stepCount: number; color?: string }): Markup {
  return placeAcross(span, width =>
    repeatTimes(stepCount, step => [
      drawRect(step * 4, -9 * (step + 1), width - step * 8, 9, color),
      drawRect(step * 4, -9 * (step + 1), width - step * 8, 3.5, tintColor(color, 0.5)),
    ]),
  );
}
