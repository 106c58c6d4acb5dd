/** Broad-leaved trees by species. Each crown varies with the tree's position. */
import type { RandomSource } from '../../../src/lib/random';
import type { Markup } from '../types';
import { shadeColor, tintColor } from './color';
import {
  drawLeafMass,
  drawScallopedEllipse,
  FOLIAGE_TONES,
  type Foliage,
  type LeafCluster,
} from './foliage';
import { drawGroundShadow } from './ground';
import { createRandomFrom, drawPath, drawStroke, placeAt, type Placement } from './svg';

interface Species {
  trunk: string;
  branches: string;
  barkColor: string;
  crownTop: number;
  /** The half width of each row of leaves, from the top down. */
  rowHalfWidths: number[];
}

const ROW_SPACING = 30;
const CLUSTER_SPACING = 44;
const BACK_ROW_COUNT = 2;

const SPECIES = {
  cherry: {
    trunk:
      'M-18 0Q-5 -50 -12 -112Q-40 -164 -98 -193l2 -4Q-36 -174 -4 -132Q2 -190 -10 -250h5Q13 -196 9 -130Q48 -180 104 -199l1 4Q46 -166 13 -104Q8 -44 21 0z',
    branches:
      'M-60 -174Q-64 -214 -84 -244M-94 -195Q-120 -200 -150 -190M62 -176Q66 -216 84 -246M104 -197Q128 -202 154 -192M2 -200Q24 -240 30 -276M-6 -240Q-28 -262 -36 -290M-68 -214Q-96 -222 -120 -240M70 -214Q100 -222 122 -240M-1 -186Q-26 -204 -36 -232',
    barkColor: '#66464A',
    crownTop: -318,
    rowHalfWidths: [58, 118, 156, 180, 184],
  },
  maple: {
    trunk:
      'M-12 0Q0 -60 -16 -110Q-34 -140 -62 -160l3 -4Q-22 -146 -4 -118Q14 -160 13 -210h5Q26 -150 8 -92Q6 -40 14 0z',
    branches:
      'M14 -140Q50 -150 84 -166M-38 -144Q-40 -180 -52 -206M16 -180Q44 -196 56 -220M-60 -161Q-84 -168 -104 -162',
    barkColor: '#5A4038',
    crownTop: -262,
    rowHalfWidths: [44, 92, 124, 138],
  },
  ginkgo: {
    trunk: 'M-13 0Q-6 -120 -3 -300h6Q6 -120 13 0z',
    branches: 'M0 -120L-46 -172M0 -140L48 -196M0 -200L-34 -246M0 -224L28 -270',
    barkColor: '#6E5747',
    crownTop: -344,
    rowHalfWidths: [12, 34, 46, 60, 72, 82, 76],
  },
  zelkova: {
    trunk:
      'M-13 0Q-6 -60 -9 -110L-52 -190l5 -3L-3 -134V-220h6L6 -134L48 -194l5 3L9 -108Q6 -60 14 0z',
    branches: 'M-30 -156L-76 -176M30 -160L78 -180M-50 -190L-58 -220M50 -192L56 -222',
    barkColor: '#6B5446',
    crownTop: -296,
    rowHalfWidths: [44, 86, 108, 116, 100],
  },
} satisfies Record<string, Species>;

function createClusterRow(y: number, halfWidth: number, random: RandomSource): LeafCluster[] {
  const count = Math.max(1, Math.round((halfWidth * 2) / CLUSTER_SPACING));
  return Array.from({ length: count }, (_, index) => ({
    x: ((2 * index + 1) / count - 1) * halfWidth + random() * 20 - 10,
    y: y + random() * 26 - 13,
    radius: 23 + random() * 15,
  }));
}

function drawCrown(species: Species, foliage: Foliage, wood: Markup, random: RandomSource): Markup {
  const rows = species.rowHalfWidths.map((halfWidth, index) =>
    createClusterRow(species.crownTop + index * ROW_SPACING, halfWidth, random),
  );
  // The lowest rows lie behind the branches, and are mostly in shadow near the trunk.
  const backRows = rows
    .slice(-BACK_ROW_COUNT)
    .map(row => row.filter(({ x }) => random() < Math.abs(x) / 110));
  const frontRows = rows.slice(0, -BACK_ROW_COUNT);
  const drawRows = (litRows: LeafCluster[][]): Markup =>
    litRows.toReversed().map(row => drawLeafMass(row, foliage));
  return [
    rows
      .flat()
      .map(({ x, y, radius }) =>
        drawScallopedEllipse(
          { x: x + 2, y: y + 10, radius: radius * 1.06 },
          FOLIAGE_TONES[foliage].shadow,
        ),
      ),
    drawRows(backRows),
    wood,
    drawRows(frontRows),
  ];
}

/** A cherry is about 400 wide and 350 high; the others are narrower. Without `foliage` it is bare. */
export function drawTree(
  options: Placement & { species: keyof typeof SPECIES; foliage?: Foliage },
): Markup {
  const species = SPECIES[options.species];
  const { trunk, branches, barkColor } = species;
  const wood = [
    drawPath(trunk, barkColor),
    drawPath('M4 0Q2 -50 5 -100Q7 -44 13 0z', shadeColor(barkColor, 0.3)),
    drawStroke('M-7 -30h7M-5 -52h6M-6 -78h6', tintColor(barkColor, 0.2), 1.6),
    drawStroke(branches, barkColor, 3.2),
  ];
  return placeAt(
    options,
    drawGroundShadow(6, 0, 130),
    options.foliage ? drawCrown(species, options.foliage, wood, createRandomFrom(options.x)) : wood,
  );
}
