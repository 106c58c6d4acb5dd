/** Planting along the bottom edge, which frames the quest panel and stays below everyone's feet. */
import { pickRandom } from '../../../src/lib/random';
import { SCENE_HEIGHT } from '../geometry';
import type { Markup } from '../types';
import { COLORS } from './color';
import { drawShrub, type Foliage } from './foliage';
import { drawGround, drawSteps } from './ground';
import { createRandomFrom, drawCircle, repeatBetween, scatterItems, type Span } from './svg';

const KERB_Y = 728;

export function drawForegroundBed(
  options: Span & { flowerColors: readonly string[]; foliage?: Foliage; grassColor?: string },
): Markup {
  const { left, right, flowerColors, foliage, grassColor } = options;
  const random = createRandomFrom(left, right);
  const bed = { x: left, y: KERB_Y + 6, width: right - left, height: SCENE_HEIGHT - KERB_Y };
  return [
    drawGround({
      left,
      right,
      y: KERB_Y,
      surface: foliage === 'snow' ? 'snow' : 'grass',
      color: grassColor,
    }),
    drawSteps({ left, right, y: KERB_Y, stepCount: 1 }),
    flowerColors.length > 0 &&
      scatterItems(bed, Math.round(bed.width / 50), (x, y) => [
        drawCircle(x, y, 3.6, pickRandom(flowerColors, random)),
        drawCircle(x, y, 1.3, COLORS.gold),
      ]),
    repeatBetween(left, right, 84, (x, index) =>
      drawShrub({
        x: x + random() * 70 - 35,
        y: SCENE_HEIGHT + 12,
        scale: 0.8 + random() * 0.7,
        foliage,
        flowerColor: flowerColors[index % flowerColors.length],
      }),
    ),
  ];
}
