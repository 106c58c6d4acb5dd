/** Accessories that are worn on the template body. */
import type { Look } from '../../../../data/types/look';
import type { Appearance } from '../appearance';
import { CHARCOAL, GOLD, LEATHER, OUTFIT_PALETTE, WHITE } from '../palette';
import {
  drawPair,
  fillEllipse,
  fillPath,
  fillRect,
  fillSymmetric,
  strokePath,
  type Shape,
} from '../shapes';
import { selectAccessories, type AccessoryDrawer, type AccessoryTable } from './selection';

/** Listed from the innermost to the outermost. */
const WORN_ACCESSORIES: AccessoryTable<AccessoryDrawer> = {
  'bow-tie': ({ accent }) => [
    ...drawPair(fillPath(accent.base, '0,88.6! 8,84! 9,88.6 8,93.4!')),
    fillEllipse(accent.shadow, 0, 88.6, 2.2),
  ],
  backpack: () =>
    drawPair(
      fillPath(LEATHER.base, '13,82.2! 18.4,84! 17,100 20.4,118! 18,120! 12,102'),
      fillPath(GOLD.base, '13.6,104! 18.2,103.2! 18.6,106! 14.2,106.8!'),
    ),
  'shoulder-bag': () => [
    fillPath(LEATHER.shadow, '12.6,82.2! 16.6,84! 4,114 -13,140! -17,139! 1,112'),
    fillPath(LEATHER.base, '-25,137! -3,137! -2,157 -8,157! -20,157! -26,157'),
    fillPath(LEATHER.shadow, '-25.4,136.6! -2.6,136.6! -3,148 -14,148! -25,148'),
    fillEllipse(GOLD.base, -14, 147.6, 1.9),
  ],
  camera: () => [
    ...drawPair(strokePath(LEATHER.shadow, 1.7, '8.6,81.6! 10.6,96 8.6,111!')),
    fillSymmetric(OUTFIT_PALETTE.grey.tint, '3.6,106! 5,109! 11,109! 11,114!'),
    fillSymmetric(CHARCOAL.shadow, '11,113! 11,123.6 8,123.6!'),
    fillEllipse(OUTFIT_PALETTE.grey.tint, 0, 116.6, 5.4),
    fillEllipse(OUTFIT_PALETTE.navy.base, 0, 116.6, 3.7),
  ],
  towel: () => [
    ...drawPair(fillPath(WHITE.shadow, '6,76.6! 14,79 15.4,92 14.6,113! 5.6,113! 7,92')),
    ...drawPair(fillPath(WHITE.base, '7.6,77.4! 13.4,80 14.4,92 13.6,111.6! 7.4,111.6! 8.6,92')),
    ...drawPair(
      fillRect(OUTFIT_PALETTE.blue.base, 6, 103, 8.9, 1.8),
      fillRect(OUTFIT_PALETTE.blue.base, 5.9, 107, 8.9, 1.8),
    ),
  ],
  scarf: ({ accent }) => [
    fillPath(accent.shadow, '3,86! 13,85! 15.6,120! 5.6,121!'),
    fillPath(accent.tint, '5,112! 15,111! 15.2,114! 5.2,115!'),
    fillSymmetric(accent.base, '0,78! 7,77 11,73.6! 16,79 14,90 6,93'),
    fillPath(accent.shadow, '-12,81! 0,88 13,81! 2,91.6'),
  ],
};

export function drawWornAccessories(appearance: Appearance, look: Look): Shape[] {
  return selectAccessories(WORN_ACCESSORIES, look).flatMap(draw => draw(appearance));
}

/** The bag of a backpack, which shows behind the back of a figure that faces right. */
export function drawBackpackBag({ accent }: Appearance, look: Look): Shape[] {
  if (!look.accessories.includes('backpack')) {
    return [];
  }
  return [
    fillPath(accent.shadow, '-30,108! -42,108 -43,133 -30,133!'),
    fillPath(accent.base, '10,78! -20,76 -35,80 -38,110 -38,138 -20,139! 10,139!'),
    fillPath(accent.shadow, '10,78! -20,75 -35.6,79 -37.6,99! -20,103! 10,100!'),
  ];
}
