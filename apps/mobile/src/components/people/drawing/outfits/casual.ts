/** Everyday clothes. */
import type { Appearance } from '../appearance';
import { CHARCOAL, GOLD, LEATHER } from '../palette';
import {
  drawPair,
  fillEllipse,
  fillPath,
  fillRect,
  fillSymmetric,
  strokePath,
  type Shape,
} from '../shapes';
import {
  drawBodice,
  drawButtons,
  drawJacketFront,
  drawNeck,
  drawPockets,
  drawShirtCollar,
  drawSkirt,
  getCasualLegwear,
  type OutfitDrawer,
} from './garments';

/** Children wear stripes, young people Mount Fuji, and everyone else a plain pocket. */
function drawShirtPrint({ build, cloth, accent, lining }: Appearance): Shape[] {
  switch (build.age) {
    case 'child':
      return [102, 114, 126].map(y => fillRect(lining.base, -19.7, y, 39.4, 5));
    case 'young':
      return [
        fillEllipse(accent.base, 5.6, 102.6, 3.8),
        fillPath(lining.base, '-12,116! -6,111 -3.4,103.6! 1.4,103.6! 4,111 10,116!'),
      ];
    default:
      return [fillPath(cloth.shadow, '5,100! 13.6,100! 13.6,108! 9.3,110! 5,108!')];
  }
}

export const CASUAL_OUTFITS = {
  't-shirt': appearance => {
    const { cloth, accent, skin } = appearance;
    return {
      torso: [
        ...drawBodice(cloth, 147),
        fillSymmetric(cloth.shadow, '7,79.6! 10,81.4! 8,91'),
        ...drawShirtPrint(appearance),
        ...drawNeck(skin, 'round'),
      ],
      sleeve: { cut: 'short', tone: cloth },
      legwear: getCasualLegwear(appearance),
      footwear: { kind: 'sneakers', tone: accent },
    };
  },
  shirt: appearance => {
    const { cloth, lining, bottom, skin } = appearance;
    return {
      torso: [
        fillSymmetric(bottom.base, '19,134! 19.6,150!'),
        ...drawBodice(cloth, 134, 19.2),
        fillSymmetric(LEATHER.shadow, '19.2,133! 19.3,137.4!'),
        fillRect(GOLD.base, -2.6, 133, 5.2, 4.4),
        fillRect(cloth.shadow, -2, 88, 4, 45),
        fillPath(cloth.shadow, '-15,101! -7,101! -7,109! -11,110.6! -15,109!'),
        ...drawNeck(skin, 'round'),
        ...drawShirtCollar(lining.base),
        ...drawButtons(lining.base, 0, [97, 107, 117, 127]),
      ],
      sleeve: { cut: 'long', tone: cloth, cuffColor: lining.base },
      legwear: getCasualLegwear(appearance),
      footwear: { kind: 'shoes', tone: LEATHER },
    };
  },
  sweater: ({ cloth, lining, bottom, skin }) => ({
    torso: [
      fillSymmetric(cloth.shadow, '20,140! 20,150! 10,152'),
      ...drawBodice(cloth, 144, 21.4),
      strokePath(
        lining.base,
        1.7,
        '-18,107! -13.5,102! -9,107! -4.5,102! 0,107! 4.5,102! 9,107! 13.5,102! 18,107!',
      ),
      ...drawPair(
        fillEllipse(lining.base, 4.5, 111, 1.3),
        fillEllipse(lining.base, 13.5, 111, 1.3),
      ),
      ...drawNeck(skin, 'round'),
      fillSymmetric(cloth.shadow, '0,80! 5,80 8.4,77! 10,85! 6,89.4'),
    ],
    sleeve: { cut: 'long', tone: cloth, cuffColor: cloth.shadow },
    legwear: { cut: 'trousers', tone: bottom },
    footwear: { kind: 'shoes', tone: LEATHER },
  }),
  hoodie: appearance => {
    const { cloth, lining, accent, skin } = appearance;
    return {
      torso: [
        fillSymmetric(cloth.shadow, '20,142! 20.2,153! 10,155'),
        ...drawBodice(cloth, 147, 22),
        fillSymmetric(cloth.shadow, '8.6,125! 10,133 14,135! 13,142!'),
        fillSymmetric(cloth.shadow, '12,72 19,80 15,91 0,96!'),
        ...drawNeck(skin, 'round'),
        ...drawPair(strokePath(lining.base, 1.3, '4.4,94! 5.4,101 4.8,109!')),
      ],
      sleeve: { cut: 'long', tone: cloth, cuffColor: cloth.shadow },
      legwear: getCasualLegwear(appearance),
      footwear: { kind: 'sneakers', tone: accent },
    };
  },
  cardigan: ({ build, cloth, lining, bottom, skin }) => {
    const hasSkirt = build.gender === 'female';
    return {
      torso: [
        ...(hasSkirt ? drawSkirt(bottom, 202, 26) : []),
        ...drawBodice(cloth, 151, 22),
        fillSymmetric(cloth.shadow, '7,80! 11,82! 9,100 2.4,117! 2.4,153!'),
        fillSymmetric(lining.base, '7.8,80.4! 6.6,98 0,114!'),
        ...drawPockets(cloth.shadow, 134),
        ...drawNeck(skin, 'round'),
        ...drawButtons(lining.base, 0, [121, 132, 143]),
      ],
      sleeve: { cut: 'long', tone: cloth, cuffColor: cloth.shadow },
      legwear: { cut: hasSkirt ? 'robe' : 'trousers', tone: bottom },
      footwear: { kind: 'shoes', tone: LEATHER },
    };
  },
  dress: ({ cloth, lining, skin }) => ({
    torso: [
      ...drawSkirt(cloth, 190, 32),
      ...drawBodice(cloth, 128, 19),
      ...drawNeck(skin, 'round'),
      ...drawPair(fillPath(lining.base, '7,79.6! 13,82 12,93 2,94 0,87.6! 5,85')),
      fillSymmetric(lining.base, '19.3,125! 19.5,130!'),
      ...drawButtons(lining.base, 0, [101, 109, 117]),
    ],
    sleeve: { cut: 'short', tone: cloth },
    legwear: { cut: 'bare', tone: cloth },
    footwear: { kind: 'shoes', tone: LEATHER },
  }),
  coat: ({ cloth, accent, bottom, skin }) => ({
    torso: [
      ...drawBodice(cloth, 186, 26),
      fillPath(cloth.shadow, '1,130! 4,188! 0,188!'),
      fillSymmetric(cloth.shadow, '20.2,127! 20.6,132.6!'),
      ...drawPair(fillPath(cloth.shadow, '11,143! 13,142! 17,154! 15,155!')),
      ...drawJacketFront(skin, cloth, accent),
      fillRect(GOLD.base, -2.6, 127, 5.2, 5.6),
      ...drawPair(...drawButtons(GOLD.base, 6.4, [120, 140, 151])),
    ],
    sleeve: { cut: 'long', tone: cloth, cuffColor: cloth.shadow },
    legwear: { cut: 'trousers', tone: bottom },
    footwear: { kind: 'boots', tone: LEATHER },
  }),
  tracksuit: ({ cloth, lining, skin }) => ({
    torso: [
      fillSymmetric(cloth.shadow, '20.2,140! 20.2,149! 10,151'),
      ...drawBodice(cloth, 143, 21.4),
      fillSymmetric(lining.base, '0,107! 20,100! 19.9,105! 0,112!'),
      ...drawNeck(skin, 'round'),
      ...drawPair(fillPath(cloth.shadow, '6.4,76.6! 10,77.6! 11,86! 0,92! 0,87!')),
      fillRect(lining.base, -0.7, 89, 1.4, 62),
    ],
    sleeve: { cut: 'long', tone: cloth, cuffColor: cloth.shadow, stripeColor: lining.base },
    legwear: { cut: 'trousers', tone: cloth, stripeColor: lining.base },
    footwear: { kind: 'sneakers', tone: CHARCOAL },
  }),
} satisfies Record<string, OutfitDrawer>;
