/** Broad-leaved trees and shrubs, by species and season. */
import type { Markup } from '../types';
import { COLORS, shadeColor, tintColor } from './color';
import { drawGroundShadow } from './ground';
import {
  createRandomFrom,
  drawCircle,
  drawEllipse,
  drawPath,
  drawStroke,
  placeAcross,
  placeAt,
  repeatBetween,
  repeatTimes,
  scatterItems,
  type Placement,
  type Span,
} from './svg';

/** Shadow, base, light and fleck tones. */
const FOLIAGE_TONES = {
  blossom: ['#E890AA', '#F6B3C4', '#FDD3DC', '#FFF3F3'],
  spring: ['#5E9A5C', '#83B865', '#A9D07A', '#D0E69A'],
  summer: ['#35704F', '#4E8F58', '#72AC62', '#9CC875'],
  red: ['#A5302F', '#CF4832', '#E9733C', '#F7A552'],
  gold: ['#CF9226', '#EBB634', '#F7D455', '#FDEB96'],
  snow: ['#A9BAD2', '#DCE5F1', '#F6F9FD', '#FFFFFF'],
} as const;

export type Foliage = keyof typeof FOLIAGE_TONES;

interface Species {
  trunk: string;
  branches: string;
  barkColor: string;
  /** Leaf clusters as x, y and radius, behind and in front of the branches. */
  back: number[][];
  front: number[][];
}

const SPECIES = {
  cherry: {
    trunk:
      'M-20 0Q-8 -50 -14 -112Q-40 -160 -98 -192l4 -7Q-36 -176 -6 -140Q0 -190 -12 -250h9Q16 -196 12 -136Q50 -180 104 -200l3 7Q48 -160 16 -104Q10 -44 24 0z',
    branches:
      'M-60 -174Q-64 -214 -84 -244M-94 -195Q-120 -196 -146 -186M62 -176Q66 -216 84 -246M104 -196Q128 -198 150 -188M0 -210Q24 -240 30 -276M-6 -240Q-28 -262 -36 -290',
    barkColor: '#5F4247',
    back: [
      [-120, -204, 52],
      [122, -206, 52],
      [-56, -236, 64],
      [56, -238, 64],
      [0, -282, 62],
    ],
    front: [
      [-40, -306, 48],
      [44, -302, 50],
      [-106, -262, 48],
      [110, -260, 48],
      [-156, -204, 36],
      [160, -208, 36],
      [-8, -262, 32],
    ],
  },
  maple: {
    trunk:
      'M-12 0Q0 -60 -16 -110Q-34 -140 -62 -160l4 -5Q-22 -146 -4 -118Q14 -160 12 -210h7Q26 -150 8 -92Q6 -40 14 0z',
    branches: 'M14 -140Q50 -150 84 -166M-38 -144Q-40 -180 -52 -206M16 -180Q44 -196 56 -220',
    barkColor: '#5A4038',
    back: [
      [-72, -168, 48],
      [76, -172, 50],
      [0, -212, 64],
    ],
    front: [
      [0, -256, 44],
      [-62, -220, 44],
      [66, -222, 44],
      [-112, -166, 32],
      [116, -170, 32],
    ],
  },
  ginkgo: {
    trunk: 'M-13 0Q-6 -120 -3 -300h6Q6 -120 13 0z',
    branches: 'M0 -120L-46 -172M0 -140L48 -196M0 -200L-34 -246M0 -224L28 -270',
    barkColor: '#6E5747',
    back: [
      [-36, -166, 46],
      [38, -172, 46],
      [0, -220, 66],
      [0, -284, 50],
    ],
    front: [
      [0, -346, 26],
      [-4, -316, 38],
      [28, -272, 34],
      [-34, -256, 36],
      [48, -212, 34],
      [-54, -192, 32],
    ],
  },
  zelkova: {
    trunk:
      'M-13 0Q-6 -60 -9 -110L-52 -190l6 -3L-3 -134V-220h7L6 -134L48 -194l6 4L9 -108Q6 -60 14 0z',
    branches: 'M-30 -156L-76 -176M30 -160L78 -180',
    barkColor: '#6B5446',
    back: [
      [-58, -186, 50],
      [60, -188, 50],
      [0, -226, 72],
    ],
    front: [
      [0, -276, 48],
      [-58, -242, 46],
      [60, -240, 46],
      [-92, -192, 30],
      [94, -194, 30],
      [4, -224, 32],
    ],
  },
} satisfies Record<string, Species>;

function drawScallopedEllipse(
  x: number,
  y: number,
  radius: number,
  color: string,
  seed: number,
): Markup {
  const random = createRandomFrom(x, y, seed);
  const lobeCount = Math.round(9 + radius / 4.5);
  return [
    drawEllipse(x, y, radius * 0.92, radius * 0.64, color),
    repeatTimes(lobeCount, index => {
      const angle = ((index + random() * 0.6) / lobeCount) * 2 * Math.PI;
      return drawCircle(
        x + Math.cos(angle) * radius * 0.86,
        y + Math.sin(angle) * radius * 0.58,
        (3 + radius * 0.15) * (0.7 + random() * 0.6),
        color,
      );
    }),
  ];
}

/** One lit cluster of leaves or blossom. */
export function drawLeafCluster(x: number, y: number, radius: number, foliage: Foliage): Markup {
  const [, base, light, fleck] = FOLIAGE_TONES[foliage];
  const fleckRect = {
    x: x - radius,
    y: y - radius * 0.66,
    width: radius * 2,
    height: radius * 1.3,
  };
  return [
    drawScallopedEllipse(x, y, radius, base, 0),
    drawScallopedEllipse(x - radius * 0.16, y - radius * 0.2, radius * 0.68, light, 1),
    scatterItems(fleckRect, Math.round(radius / 3), (fleckX, fleckY, random) =>
      drawCircle(fleckX, fleckY, 1.6 + random() * 1.8, fleckY > y ? light : fleck),
    ),
  ];
}

/** A cherry is about 390 wide and 345 high, and the others are narrower. Without `foliage` it is bare. */
export function drawTree(
  options: Placement & { species: keyof typeof SPECIES; foliage?: Foliage },
): Markup {
  const { trunk, branches, barkColor, back, front } = SPECIES[options.species];
  const { foliage } = options;
  return placeAt(
    options,
    drawGroundShadow(6, 0, 170),
    foliage
      ? back.map(([x, y, radius]) =>
          drawScallopedEllipse(x, y, radius, FOLIAGE_TONES[foliage][0], options.x),
        )
      : [],
    drawPath(trunk, barkColor),
    drawPath('M4 0Q2 -50 5 -100Q7 -44 13 0z', shadeColor(barkColor, 0.3)),
    drawStroke('M-7 -30h7M-5 -52h6M-6 -78h6', tintColor(barkColor, 0.2), 1.6),
    drawStroke(branches, barkColor, 4),
    foliage ? front.map(([x, y, radius]) => drawLeafCluster(x, y, radius, foliage)) : [],
  );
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
  return placeAt(
    placement,
    drawScallopedEllipse(2, -19, 34, FOLIAGE_TONES[foliage][0], placement.x),
    drawLeafCluster(-2, -26, 28, foliage),
    flowerColor
      ? scatterItems({ x: -28, y: -42, width: 56, height: 32 }, 11, (x, y) => [
          drawCircle(x, y, 3.8, flowerColor),
          drawCircle(x, y, 1.2, COLORS.white),
        ])
      : [],
  );
}

export function drawHedge({ foliage, flowerColor, ...span }: Span & ShrubOptions): Markup {
  return placeAcross(span, width =>
    repeatBetween(0, width, 44, (x, index) =>
      drawShrub({
        x,
        y: 0,
        scale: index % 2 ? 0.74 : 0.86,
        flip: index % 3 === 0,
        foliage,
        flowerColor,
      }),
    ),
  );
}
