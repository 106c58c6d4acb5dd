/** Things held in the hand on the right of the template body: at (31, 152), or (12, 117) when raised. */
import type { Look } from '../../../../data/types/look';
import type { Gesture } from '../arms';
import { CHARCOAL, GOLD, INK, LEATHER, OUTFIT_PALETTE, RED, STRAW, WHITE } from '../palette';
import {
  fillEllipse,
  fillPath,
  fillRect,
  fillSymmetric,
  rotateShapes,
  strokePath,
  translateShapes,
  type Shape,
} from '../shapes';
import { selectAccessories, type AccessoryDrawer, type AccessoryTable } from './selection';

interface HeldItem {
  gesture: Gesture;
  draw: AccessoryDrawer;
}

/** Moves upright `shapes`, drawn around the origin, into the hand at the chest. */
function moveToChest(shapes: Shape[], degrees: number): Shape[] {
  return translateShapes(rotateShapes(shapes, degrees, 0, 0), 11.6, 116);
}

function drawFan(): Shape[] {
  const folds = [-48, -24, 0, 24, 48];
  const drawFolds = (shape: Shape): Shape[] =>
    folds.flatMap(degrees => rotateShapes([shape], degrees, 0, 0));
  return [
    ...drawFolds(fillSymmetric(LEATHER.shadow, '1.2,-13! 0.6,0!')),
    ...drawFolds(fillSymmetric(GOLD.tint, '0,-28.6! 5.9,-27! 2.5,-11!')),
    ...drawFolds(fillPath(STRAW.base, '0,-28.6! 5.9,-27! 2.5,-11! 0,-11!')),
    fillEllipse(RED.base, 0, -20, 4.8),
  ];
}

const HELD_ITEMS: AccessoryTable<HeldItem> = {
  brush: {
    gesture: 'chest',
    draw: () =>
      moveToChest(
        [
          fillSymmetric(STRAW.shadow, '1.9,-20! 1.7,17!'),
          fillSymmetric(WHITE.base, '0,-42! 5.4,-29 3,-22!'),
          fillSymmetric(INK, '0,-43! 2.6,-37 3.9,-30.6! 1.6,-32! 0,-29.6!'),
          fillSymmetric(RED.shadow, '3.2,-23! 2.6,-18!'),
        ],
        30,
      ),
  },
  fan: { gesture: 'chest', draw: () => moveToChest(drawFan(), 22) },
  book: {
    gesture: 'chest',
    draw: ({ cloth, accent }) => {
      const cover = cloth === RED || accent === RED ? OUTFIT_PALETTE.teal : RED;
      return moveToChest(
        [
          fillRect(WHITE.base, -15, -20.4, 18.6, 4),
          fillRect(cover.base, -16, -18.4, 21, 26),
          fillRect(cover.shadow, -17, -20.4, 3.6, 28),
          fillRect(WHITE.base, -10, -14, 11, 5),
        ],
        -8,
      );
    },
  },
  broom: {
    gesture: 'gripping',
    draw: () =>
      translateShapes(
        rotateShapes(
          [
            fillSymmetric(STRAW.shadow, '1.6,-58! 1.6,48!'),
            fillSymmetric(STRAW.base, '3,42! 8,56 12.6,82! 8,80! 6,83! 2,80.6! 0,83.6!'),
            ...[-1, 0, 1].map(side =>
              fillPath(STRAW.shadow, `${side * 2},54! ${side * 7 + 1},80! ${side * 7 - 1},80!`),
            ),
            fillSymmetric(RED.shadow, '5,47! 6,50.6!'),
          ],
          -5,
          0,
          0,
        ),
        31.4,
        152,
      ),
  },
  umbrella: {
    gesture: 'gripping',
    draw: ({ accent }) => [
      strokePath(CHARCOAL.base, 1.7, '32,156! 32,235!'),
      strokePath(LEATHER.base, 2.8, '32,162! 32,145! 32,139 41,139 41,146!'),
      ...translateShapes(
        [
          fillSymmetric(accent.base, '0,170! 3.4,166! 4.6,170! 8.4,167! 4.4,190! 1,228!'),
          fillPath(accent.shadow, '0,170! 3.4,166! 4.6,170! 0.6,226!'),
          fillSymmetric(WHITE.base, '4.8,188! 4.4,191!'),
        ],
        32,
        0,
      ),
    ],
  },
  cane: {
    gesture: 'gripping',
    draw: () => [
      strokePath(LEATHER.shadow, 2.8, '24,157! 24,151 38,150 38.6,160! 39.6,234.6!'),
      fillRect(GOLD.base, 37, 163, 3.4, 2.6),
    ],
  },
};

/** Returns one item for each hand at most. */
export function listHeldItems(look: Look): HeldItem[] {
  return selectAccessories(HELD_ITEMS, look).slice(0, 2);
}
