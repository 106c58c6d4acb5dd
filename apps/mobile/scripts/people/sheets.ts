/** Lists the people shown on each contact sheet. */
import type { Facing } from '../../src/components/people/drawing/figure';
import { POSES, type Pose } from '../../src/components/people/drawing/legs';
import { AVATAR_OUTFITS, DEFAULT_AVATAR, getAvatarLook } from '../../src/data/avatar';
import {
  ACCESSORIES,
  BODY_TYPES,
  EXPRESSIONS,
  FACES,
  HAIR_COLORS,
  HAIR_STYLES,
  OUTFIT_COLORS,
  OUTFITS,
  SKIN_TONES,
  type Expression,
  type Look,
} from '../../src/data/types/look';

interface Cell {
  label: string;
  look: Look;
  expression?: Expression;
  facing?: Facing;
  pose?: Pose;
}

export interface Sheet {
  kind: 'figure' | 'portrait';
  cellHeight: number;
  columnCount: number;
  cells: Cell[];
}

const CROWD_SIZE = 60;
const HEADWEAR = [
  'cap',
  'uniform-cap',
  'straw-hat',
  'beanie',
  'helmet',
  'headscarf',
  'headband',
  'headphones',
] as const;

function getCyclic<T>(values: readonly T[], index: number): T {
  return values[index % values.length];
}

/** Varies every part with `index`, except the parts in `overrides`. */
function createLook(index: number, overrides: Partial<Look> = {}): Look {
  const body = overrides.body ?? getCyclic(BODY_TYPES, index);
  const isFemale = body === 'girl' || body.endsWith('woman');
  const firstLongStyle = HAIR_STYLES.indexOf('bob');
  return {
    body,
    skin: getCyclic(SKIN_TONES, index),
    face: getCyclic(FACES, index + Math.floor(index / 6)),
    hair: getCyclic(
      isFemale ? HAIR_STYLES.slice(firstLongStyle) : HAIR_STYLES.slice(0, firstLongStyle),
      index,
    ),
    hairColor: getCyclic(
      body.startsWith('older') ? ['grey', 'white'] : HAIR_COLORS.slice(0, 4),
      Math.floor(index / 3),
    ),
    outfit: getCyclic(OUTFITS, index * 7 + Math.floor(index / 8)),
    outfitColor: getCyclic(OUTFIT_COLORS, index * 5),
    accessories: [],
    ...overrides,
  };
}

const crowd = Array.from({ length: CROWD_SIZE }, (_, index): Cell => {
  const look = createLook(index, { accessories: [getCyclic(ACCESSORIES, index * 3)] });
  return { label: `${index + 1}`, look };
});

export const SHEETS: Record<string, Sheet> = {
  bodies: {
    kind: 'figure',
    cellHeight: 460,
    columnCount: 8,
    cells: (['t-shirt', 'kimono'] as const).flatMap(outfit =>
      BODY_TYPES.map((body, index) => ({ label: body, look: createLook(index, { body, outfit }) })),
    ),
  },
  faces: {
    kind: 'portrait',
    cellHeight: 200,
    columnCount: 6,
    cells: FACES.flatMap((face, index) =>
      EXPRESSIONS.map(expression => ({
        label: `${face} ${expression}`,
        look: createLook(index + 2, { face }),
        expression,
      })),
    ),
  },
  hair: {
    kind: 'portrait',
    cellHeight: 220,
    columnCount: 8,
    cells: (['young-man', 'woman'] as const).flatMap((body, row) =>
      HAIR_STYLES.map((hair, index) => ({
        label: hair,
        look: createLook(index + row, {
          body,
          hair,
          outfit: 'shirt',
          hairColor: getCyclic(HAIR_COLORS, index + row * 3),
        }),
      })),
    ),
  },
  hats: {
    kind: 'portrait',
    cellHeight: 120,
    columnCount: HAIR_STYLES.length,
    cells: HEADWEAR.flatMap(hat =>
      HAIR_STYLES.map((hair, index) => ({
        label: hair,
        look: createLook(index, { hair, outfit: 'shirt', accessories: [hat] }),
      })),
    ),
  },
  outfits: {
    kind: 'figure',
    cellHeight: 330,
    columnCount: 12,
    cells: OUTFITS.flatMap((outfit, index) =>
      (['young-woman', 'man'] as const).map((body, offset) => ({
        label: outfit,
        look: createLook(index * 2 + offset, { body, outfit }),
      })),
    ),
  },
  accessories: {
    kind: 'figure',
    cellHeight: 400,
    columnCount: 9,
    cells: ACCESSORIES.map((accessory, index) => ({
      label: accessory,
      look: createLook(index + 3, { accessories: [accessory] }),
    })),
  },
  walking: {
    kind: 'figure',
    cellHeight: 300,
    columnCount: 12,
    cells: AVATAR_OUTFITS.flatMap((_, index) =>
      POSES.map(pose => ({
        label: pose,
        pose,
        facing: getCyclic<Facing>(['right', 'left'], index),
        look: getAvatarLook({
          ...DEFAULT_AVATAR,
          outfit: index,
          hair: index,
          color: getCyclic(OUTFIT_COLORS, index + 3),
        }),
      })),
    ),
  },
  'crowd-figures': { kind: 'figure', cellHeight: 150, columnCount: 15, cells: crowd },
  'crowd-portraits': { kind: 'portrait', cellHeight: 140, columnCount: 12, cells: crowd },
};
