/** Hats and hair ornaments, relative to the centre of the head. */
import type { Look } from '../../../../data/types/look';
import type { Appearance } from '../appearance';
import { CHARCOAL, GOLD, OUTFIT_PALETTE, RED, STRAW, WHITE } from '../palette';
import {
  drawBlossom,
  drawPair,
  fillEllipse,
  fillPath,
  fillRect,
  fillSymmetric,
  strokePath,
  translateShapes,
  type Shape,
} from '../shapes';
import { selectAccessories, type AccessoryDrawer, type AccessoryTable } from './selection';

const HATS: AccessoryTable<AccessoryDrawer> = {
  helmet: () => [
    fillSymmetric(GOLD.base, '12,-36 26.6,-24 26.6,-10!'),
    fillSymmetric(GOLD.shadow, '0,-14! 16,-14 27,-12! 31,-8 28,-5.4! 15,-9.6 0,-9.6!'),
    fillRect(OUTFIT_PALETTE.green.shadow, -1.7, -28.6, 3.4, 10.4),
    fillRect(OUTFIT_PALETTE.green.shadow, -5.2, -25.1, 10.4, 3.4),
  ],
  'uniform-cap': ({ trim }) => [
    fillSymmetric(trim.base, '0,-37! 16,-36 32,-29 29,-23 24.6,-18!'),
    fillSymmetric(trim.shadow, '0,-21! 14,-21 25,-19! 25.4,-6! 14,-12 0,-12!'),
    fillSymmetric(CHARCOAL.shadow, '0,-14! 14,-14 24,-10! 15,-6.4 0,-6.4!'),
    fillSymmetric(GOLD.base, '0,-15.8! 14,-15.8 24.6,-12.4! 24.6,-10.4! 14,-13.8 0,-13.8!'),
    ...drawBlossom(GOLD.base, 0, -26.6, 4.4),
  ],
  'straw-hat': ({ trim }) => [
    fillSymmetric(STRAW.shadow, '0,-18! 28,-17 42,-7 38,-2 24,-5! 13,-9 0,-9!'),
    fillSymmetric(STRAW.base, '13,-36 22,-30 23.6,-19! 34,-15 41,-6! 22,-11.6 0,-11.6!'),
    fillSymmetric(trim.base, '0,-23.6! 13,-23.6 22.8,-23! 23.9,-18! 13,-18.4 0,-18.4!'),
  ],
  cap: ({ accent }) => [
    fillSymmetric(accent.base, '12.6,-33.6 26,-22 25.6,-6! 14,-12 0,-12!'),
    fillEllipse(accent.shadow, 0, -33, 2.8, 1.8),
    fillPath(accent.shadow, '-21,-8! -10,-17 16,-17.6 30,-12 36,-6! 26,-5 10,-10 -8,-10'),
    fillEllipse(WHITE.base, 2.6, -23, 3.8),
  ],
  beanie: ({ accent }) => [
    fillEllipse(accent.shadow, 0, -37.6, 5.6),
    fillSymmetric(accent.base, '14,-35 25,-25 25.6,-12!'),
    fillSymmetric(accent.shadow, '0,-19! 15,-19 26.4,-15! 27.6,-9 26,-4! 15,-9.4 0,-9.4!'),
    ...drawPair(
      fillPath(accent.shadow, '3,-32! 6.4,-19! 4.6,-19!'),
      fillPath(accent.shadow, '10,-30.6! 15,-26 17,-18! 15,-18! 14,-25'),
    ),
  ],
  headscarf: ({ accent }) => [
    fillPath(accent.shadow, '-23,-7! -31,-14 -37,-9! -32,-4 -27,-5! -33,0 -32,8! -25,4'),
    fillSymmetric(accent.base, '13,-32 27,-19 25.4,-2! 16,-12 0,-12!'),
    ...drawPair(
      ...[
        [0, -26],
        [6, -18],
        [12, -25],
        [17, -16.6],
        [22.4, -11],
      ].map(([x, y]) => fillEllipse(WHITE.base, x, y, 1.3)),
    ),
  ],
};

/** The twists of a headband follow the parabola y = x² / HEADBAND_CURVE_DIVISOR. */
const HEADBAND_CURVE_DIVISOR = 200;

const HAIR_ORNAMENTS: AccessoryTable<AccessoryDrawer> = {
  headband: () => [
    fillPath(WHITE.base, '-22,-11! -25,-22 -33,-23! -33,-14 -27,-10! -34,-8 -35,-1! -26,-2'),
    fillSymmetric(WHITE.base, '0,-17! 13,-17 22,-14! 25,-11 23.6,-7.4! 14,-10.4 0,-10.4!'),
    ...[-21, -14, -7, 0, 7, 14].flatMap(x =>
      translateShapes(
        [
          fillPath(
            OUTFIT_PALETTE.blue.shadow,
            '0,-10.4! 1,-15 4.6,-17! 6.8,-17! 3.4,-15 2.2,-10.4!',
          ),
        ],
        x,
        (x + 3.4) ** 2 / HEADBAND_CURVE_DIVISOR,
      ),
    ),
  ],
  hairpin: () => [
    strokePath(GOLD.base, 1.3, '17,-9! 32,-18!'),
    ...[-3, 1, 5].map(y => fillEllipse(OUTFIT_PALETTE.pink.base, 26, y, 1.5, 1.9)),
    ...drawBlossom(RED.base, 21, -10.6, 6.6),
    fillEllipse(GOLD.base, 21, -10.6, 1.9),
  ],
  headphones: ({ accent }) => [
    fillSymmetric(
      accent.shadow,
      '0,-29.4! 12,-29.4 26,-15 26,2! 22,2! 21.6,-13 9.6,-24.6 0,-24.6!',
    ),
    ...drawPair(
      fillEllipse(accent.base, 25.6, 5.6, 5, 7.6),
      fillEllipse(CHARCOAL.shadow, 22, 5.6, 2.8, 8.6),
    ),
  ],
};

function drawChefHat(): Shape[] {
  return [
    ...drawPair(fillEllipse(WHITE.base, 17.6, -31, 11.4, 9.6)),
    fillEllipse(WHITE.base, 0, -34, 14, 10),
    fillSymmetric(WHITE.base, '23.6,-28! 25,-6! 14,-11.6 0,-11.6!'),
    fillSymmetric(WHITE.shadow, '0,-23.4! 14,-23.4 24,-22! 24.2,-19! 14,-21.4 0,-21.4!'),
    ...drawPair(fillPath(WHITE.shadow, '8,-23! 9,-31 12,-37! 11,-30 10.6,-23!')),
  ];
}

/** Draws one hat at most. A chef wears a toque unless something else is on the head. */
export function drawHat(appearance: Appearance, look: Look): Shape[] {
  const [drawSelectedHat] = selectAccessories(HATS, look);
  if (drawSelectedHat) {
    return drawSelectedHat(appearance);
  }
  return look.outfit === 'chef' && !look.accessories.includes('headband') ? drawChefHat() : [];
}

export function drawHairOrnaments(appearance: Appearance, look: Look): Shape[] {
  return selectAccessories(HAIR_ORNAMENTS, look).flatMap(draw => draw(appearance));
}
