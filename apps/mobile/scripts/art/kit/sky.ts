/** Skies by time of day, and what hangs in them. */
import type { SceneRect } from '../../../src/data/sceneTypes';
import type { Markup } from '../types';
import { COLORS, mixColors } from './color';
import {
  applyOpacity,
  clipToShape,
  createRandomFrom,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawStroke,
  placeAt,
  repeatBetween,
  repeatTimes,
  scatterItems,
  type Placement,
  type Span,
} from './svg';

export const SKIES = {
  dawn: { topColor: '#8FA9D6', middleColor: '#E3C6D6', horizonColor: '#FFE4BF' },
  morning: { topColor: '#74B8E8', middleColor: '#ABD8F0', horizonColor: '#F1F4E8' },
  noon: { topColor: '#4FA3E0', middleColor: '#8FCBEE', horizonColor: '#DDF1F4' },
  midsummer: { topColor: '#2F88D6', middleColor: '#66B8EC', horizonColor: '#C4EBF2' },
  afternoon: { topColor: '#8DBDF0', middleColor: '#FCE0C6', horizonColor: '#FFCF85' },
  sunset: { topColor: '#B9739A', middleColor: '#F39B78', horizonColor: '#FFD98E' },
  dusk: { topColor: '#7C7EC2', middleColor: '#E6A6C2', horizonColor: '#FFD6AC' },
  night: { topColor: '#171F48', middleColor: '#2F3870', horizonColor: '#6A5892' },
  overcast: { topColor: '#9AACC4', middleColor: '#C3CEDC', horizonColor: '#EEEEEE' },
} as const;

/** A cumulus about 190 wide, with a flat base. */
export function drawCloud({
  color = '#FFFFFF',
  ...placement
}: Placement & { color?: string }): Markup {
  const puffs = [
    [-72, -4, 20],
    [-42, -14, 27],
    [-4, -28, 36],
    [36, -16, 27],
    [68, -4, 22],
  ];
  const drawPuffs = (offset: number, fill: string): Markup =>
    puffs.map(([x, y, radius]) => drawCircle(x - offset / 2, y - offset, radius, fill));
  return placeAt(
    placement,
    clipToShape(
      drawRect(-100, -70, 200, 70, color),
      drawPuffs(0, mixColors(color, '#B9A8DC', 0.25)),
      clipToShape(drawPuffs(0, color), drawPuffs(20, color)),
    ),
  );
}

/** A long, thin cloud about 240 wide, for mist and low sun. */
export function drawCloudBand({
  color = '#FFFFFF',
  ...placement
}: Placement & { color?: string }): Markup {
  return placeAt(
    placement,
    applyOpacity(
      0.7,
      drawRect(-120, -12, 200, 12, color, 6),
      drawRect(-50, -23, 170, 12, color, 6),
      drawRect(-20, -32, 80, 10, color, 5),
    ),
  );
}

/** Clouds of varied size at about height `y`. */
export function drawClouds(options: Span & { color?: string; shape?: 'cumulus' | 'band' }): Markup {
  const { left, right, y = 180, color, shape = 'cumulus' } = options;
  const random = createRandomFrom(left, right, y);
  const drawShape = shape === 'band' ? drawCloudBand : drawCloud;
  return repeatBetween(left, right, 250, (x, index) =>
    drawShape({
      x: x + random() * 80 - 40,
      y: y + (index % 2 ? 40 : -40) + random() * 30,
      scale: 0.55 + random() * 0.5,
      flip: random() < 0.5,
      color,
    }),
  );
}

/** Also a full moon, with a paler `color`. */
export function drawSun({
  color = '#FFF3CF',
  ...placement
}: Placement & { color?: string }): Markup {
  return placeAt(placement, drawGlow(0, 0, 170, color), drawCircle(0, 0, 36, color));
}

export function drawStars(rect: SceneRect): Markup {
  return scatterItems(rect, Math.round(rect.width / 14), (x, y, random) =>
    drawCircle(x, y, 0.6 + random(), '#FFF6DCC0'),
  );
}

export function drawFirework({ color, ...placement }: Placement & { color: string }): Markup {
  return placeAt(
    placement,
    drawGlow(0, 0, 80, color),
    repeatTimes(24, index =>
      placeAt(
        { x: 0, y: 0, rotation: index * 15, scale: index % 2 ? 0.72 : 1 },
        drawStroke('M0 20V56', color, 2),
        drawCircle(0, 64, 2.6, COLORS.white),
      ),
    ),
  );
}

export function drawBirdFlock({
  color = '#55607C',
  ...placement
}: Placement & { color?: string }): Markup {
  return placeAt(
    placement,
    [
      [0, 0],
      [26, -12],
      [44, 8],
      [72, -4],
    ].map(([x, y]) => drawPath(`M${x} ${y}q5 -5 9 0q4 -6 10 -2q-6 0 -10 6q-4 -5 -9 -4z`, color)),
  );
}
