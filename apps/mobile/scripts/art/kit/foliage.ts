/** Masses of leaves by season, and the shrubs and hedges made of them. */
import type { Markup } from '../types';
import { COLORS } from './color';
import {
  createRandomFrom,
  drawCircle,
  drawEllipse,
  drawPath,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  scatterItems,
  type Placement,
  type Span,
} from './svg';

export const FOLIAGE_TONES = {
  blossom: { shadow: '#EA98B2', base: '#F8BCCC', light: '#FEDCE3', fleck: '#FFF6F5' },
  spring: { shadow: '#5E9A5C', base: '#83B865', light: '#A9D07A', fleck: '#D0E69A' },
  summer: { shadow: '#35704F', base: '#4E8F58', light: '#72AC62', fleck: '#9CC875' },
  red: { shadow: '#A5302F', base: '#CF4832', light: '#E9733C', fleck: '#F7A552' },
  gold: { shadow: '#CF9226', base: '#EBB634', light: '#F7D455', fleck: '#FDEB96' },
  snow: { shadow: '#5C7F78', base: '#D5E0EE', light: '#F6F9FD', fleck: '#FFFFFF' },
} as const;

const FLOWER_PATH =
  'M0 -2A1.9 1.9 0 1 1 1.9 -0.6A1.9 1.9 0 1 1 1.2 1.6A1.9 1.9 0 1 1 -1.2 1.6A1.9 1.9 0 1 1 -1.9 -0.6A1.9 1.9 0 1 1 0 -2z';
const LEAF_PATH = 'M-4 0q4 -4 8 0q-4 4 -8 0z';

export type Foliage = keyof typeof FOLIAGE_TONES;

export interface LeafCluster {
  x: number;
  y: number;
  radius: number;
}

export function drawScallopedEllipse({ x, y, radius }: LeafCluster, color: string): Markup {
  const random = createRandomFrom(x, y);
  const lobeCount = Math.round(8 + radius / 3.5);
  return [
    drawEllipse(x, y, radius * 0.92, radius * 0.6, color),
    repeatTimes(lobeCount, index => {
      const angle = ((index + random() * 0.7) / lobeCount) * 2 * Math.PI;
      const lobeRadius = (3 + radius * 0.12) * (0.6 + random() * 0.8);
      return drawCircle(
        x + Math.cos(angle) * radius * 0.88,
        y + Math.sin(angle) * radius * 0.55,
        lobeRadius,
        color,
      );
    }),
  ];
}

/** Paints one tone at a time, so that `clusters` merge into a single lit mass. */
export function drawLeafMass(clusters: readonly LeafCluster[], foliage: Foliage): Markup {
  const { base, light, fleck } = FOLIAGE_TONES[foliage];
  return [
    clusters.map(cluster => drawScallopedEllipse(cluster, base)),
    clusters.map(({ x, y, radius }) =>
      drawScallopedEllipse(
        { x: x - radius * 0.18, y: y - radius * 0.26, radius: radius * 0.7 },
        light,
      ),
    ),
    clusters.map(({ x, y, radius }) =>
      scatterItems(
        { x: x - radius, y: y - radius * 0.6, width: radius * 2, height: radius * 1.4 },
        Math.round(radius / 7),
        (fleckX, fleckY, random) =>
          placeAt(
            { x: fleckX, y: fleckY, scale: 0.7 + random() * 0.5, rotation: random() * 72 },
            drawPath(foliage === 'blossom' ? FLOWER_PATH : LEAF_PATH, fleckY > y ? light : fleck),
          ),
      ),
    ),
  ];
}

interface ShrubOptions {
  foliage?: Foliage;
  /** Azalea, hydrangea or camellia flowers. */
  flowerColor?: string;
}

/** About 75 wide and 50 high. */
export function drawShrub({
  foliage = 'summer',
  flowerColor,
  ...placement
}: Placement & ShrubOptions): Markup {
  const random = createRandomFrom(placement.x);
  return placeAt(
    placement,
    drawScallopedEllipse({ x: 2, y: -19, radius: 34 }, FOLIAGE_TONES[foliage].shadow),
    drawLeafMass([{ x: -4 * random(), y: -26, radius: 28 }], foliage),
    flowerColor
      ? scatterItems({ x: -27 + random(), y: -40, width: 54, height: 30 }, 8, (x, y) => [
          drawCircle(x, y, 3.4, flowerColor),
          drawCircle(x, y, 1.1, COLORS.lamplight),
        ])
      : [],
  );
}

export function drawHedge({ foliage, flowerColor, ...span }: Span & ShrubOptions): Markup {
  return placeAcross(span, width =>
    repeatBetween(0, width, 44, (x, index) =>
      drawShrub({ x, y: 0, scale: index % 2 ? 0.74 : 0.86, foliage, flowerColor }),
    ),
  );
}
