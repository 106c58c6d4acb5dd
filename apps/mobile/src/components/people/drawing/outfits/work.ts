/** Uniforms and working clothes. */
import type { Appearance } from '../appearance';
import { CHARCOAL, GOLD, LEATHER, OUTFIT_PALETTE, RED, WHITE } from '../palette';
import { drawPair, fillEllipse, fillPath, fillRect, fillSymmetric, strokePath } from '../shapes';
import {
  drawBodice,
  drawButtons,
  drawJacketFront,
  drawNeck,
  drawPockets,
  drawSkirt,
  drawTie,
  type Outfit,
  type OutfitDrawer,
} from './garments';

function drawSailorUniform({ trim, skin }: Appearance): Outfit {
  const scarfColor = trim === RED ? GOLD.base : RED.base;
  return {
    torso: [
      ...drawSkirt(trim, 184, 29),
      ...drawBodice(WHITE, 135, 20.6),
      fillSymmetric(trim.base, '7,79.4! 20,85! 17,97 0,108!'),
      ...drawPair(strokePath(WHITE.base, 0.8, '17.4,85.6! 14.6,95.4 2,103.6!')),
      ...drawNeck(skin, 'pointed'),
      ...drawPair(fillPath(scarfColor, '0,105! 7,112 6,121! 1,115')),
      fillEllipse(scarfColor, 0, 106, 2.8),
    ],
    sleeve: { cut: 'long', tone: WHITE, cuffColor: trim.base },
    legwear: { cut: 'socks', tone: CHARCOAL },
    footwear: { kind: 'shoes', tone: LEATHER },
  };
}

function drawGakuran({ cloth, skin }: Appearance): Outfit {
  return {
    torso: [
      ...drawBodice(cloth, 153, 21.4),
      ...drawNeck(skin, 'round'),
      fillSymmetric(WHITE.base, '0,81! 5,80.6 7.6,76.6! 8,82! 0,85!'),
      fillSymmetric(cloth.shadow, '0,83! 5,82 8.6,77.6! 9.6,85! 5,89.4'),
      ...drawPair(fillRect(cloth.shadow, 8, 137, 9, 2.4)),
      fillRect(cloth.shadow, 7, 103, 9, 2),
      ...drawButtons(GOLD.base, 0, [94, 105, 116, 127, 138]),
      fillEllipse(GOLD.base, 5, 85, 1),
    ],
    sleeve: { cut: 'long', tone: cloth },
    legwear: { cut: 'trousers', tone: cloth },
    footwear: { kind: 'shoes', tone: LEATHER },
  };
}

export const WORK_OUTFITS = {
  suit: ({ build, cloth, accent, skin }) => {
    const hasSkirt = build.gender === 'female';
    return {
      torso: [
        ...(hasSkirt ? [fillSymmetric(cloth.shadow, '20.6,148! 22,166 19.6,192! 10,193')] : []),
        ...drawBodice(cloth, 153, 21.6),
        fillSymmetric(cloth.shadow, '0,138! 2,150 6,155!'),
        ...drawPair(fillRect(cloth.shadow, 8.6, 136, 9, 2.4)),
        ...drawJacketFront(skin, cloth, WHITE),
        ...(hasSkirt ? [] : [drawTie(accent.base)]),
        ...drawButtons(cloth.shadow, 0, [127, 134]),
      ],
      sleeve: { cut: 'long', tone: cloth, cuffColor: WHITE.base },
      legwear: { cut: hasSkirt ? 'robe' : 'trousers', tone: cloth },
      footwear: { kind: 'shoes', tone: CHARCOAL },
    };
  },
  apron: ({ cloth, lining, bottom, skin }) => ({
    torso: [
      ...drawBodice(lining, 146),
      fillSymmetric(cloth.base, '11.6,97! 12.6,120 20,126! 21.8,150 23,190! 10,192'),
      fillPath(cloth.shadow, '16,128! 20.2,128! 21.8,150 23,190! 17.6,190.8!'),
      ...drawPair(fillPath(cloth.shadow, '8,80.6! 11,82! 11.6,98! 8.6,98!')),
      fillSymmetric(cloth.shadow, '20.2,125! 20.4,129!'),
      fillSymmetric(cloth.shadow, '10,146! 10,161 0,161!'),
      ...drawPair(strokePath(cloth.shadow, 1.7, '0,127! 3,132 4,139!')),
      ...drawNeck(skin, 'round'),
    ],
    sleeve: { cut: 'short', tone: lining },
    legwear: { cut: 'trousers', tone: bottom },
    footwear: { kind: 'shoes', tone: LEATHER },
  }),
  chef: ({ trim, skin }) => ({
    torso: [
      ...drawBodice(WHITE, 146),
      fillPath(WHITE.shadow, '-10.6,92! -9.4,92! -9.4,132! -10.6,132!'),
      fillSymmetric(trim.base, '20.2,131! 22,150 22.6,198! 10,200'),
      fillSymmetric(trim.shadow, '20.2,130! 20.6,134.6!'),
      fillPath(trim.shadow, '16,134! 20.5,134! 22,150 22.6,198! 17,198.8!'),
      ...drawPair(strokePath(trim.shadow, 1.7, '0,133! 3,138 4,147!')),
      ...drawNeck(skin, 'round'),
      fillSymmetric(trim.base, '0,83.6! 5,83 7.6,78.6! 10,83! 7,89 2,90! 6,98! 1,96 0,91!'),
      ...drawPair(...drawButtons(CHARCOAL.base, 6, [104, 113, 122])),
    ],
    sleeve: { cut: 'long', tone: WHITE, cuffColor: WHITE.shadow },
    legwear: { cut: 'trousers', tone: CHARCOAL },
    footwear: { kind: 'shoes', tone: CHARCOAL },
  }),
  overalls: ({ cloth, lining, skin }) => ({
    torso: [
      ...drawBodice(lining, 134, 19.4),
      fillSymmetric(cloth.base, '12,101! 12.6,124 19.8,127! 20.2,154!'),
      ...drawPair(
        fillPath(cloth.shadow, '9.6,81.2! 14.4,83.4! 12,104! 7.6,104!'),
        fillPath(cloth.shadow, '13,132! 19.9,132! 20,143! 14,141'),
      ),
      fillSymmetric(cloth.shadow, '6.4,110! 6.4,119! 0,122!'),
      ...drawPair(fillEllipse(GOLD.base, 9.8, 104, 1.9)),
      ...drawNeck(skin, 'round'),
    ],
    sleeve: { cut: 'short', tone: lining },
    legwear: { cut: 'trousers', tone: cloth },
    footwear: { kind: 'boots', tone: CHARCOAL },
  }),
  'staff-uniform': ({ cloth, accent, skin }) => ({
    torso: [
      ...drawBodice(cloth, 153, 21.6),
      fillSymmetric(cloth.shadow, '21.4,152! 21.4,154.4! 10,156.6'),
      ...drawJacketFront(skin, cloth, WHITE),
      drawTie(accent.base),
      ...drawPair(
        fillPath(GOLD.base, '13,81.8! 23,85.4! 22,88.6! 12.4,84.8!'),
        ...drawButtons(GOLD.base, 5.4, [124, 133, 142]),
      ),
      fillRect(WHITE.base, 9.6, 107, 8, 4),
    ],
    sleeve: { cut: 'long', tone: cloth, cuffColor: GOLD.base },
    legwear: { cut: 'trousers', tone: cloth },
    footwear: { kind: 'shoes', tone: CHARCOAL },
  }),
  'school-uniform': appearance =>
    appearance.build.gender === 'female' ? drawSailorUniform(appearance) : drawGakuran(appearance),
  'lab-coat': ({ trim, bottom, skin }) => ({
    torso: [
      ...drawBodice(WHITE, 188, 25),
      fillSymmetric(bottom.base, '5,134! 7.4,190!'),
      fillSymmetric(bottom.shadow, '0,158! 3,190!'),
      fillSymmetric(trim.base, '7,82! 5,135!'),
      ...drawPair(fillPath(WHITE.shadow, '7.4,79.6! 15,91! 12,94! 14.6,97! 5.4,120!')),
      ...drawPair(fillPath(WHITE.shadow, '10,150! 19,150! 19.6,161! 10.4,161!')),
      ...drawNeck(skin, 'round'),
      strokePath(CHARCOAL.base, 1.3, '-8,81! -13,92 -11,110!'),
      strokePath(CHARCOAL.base, 1.3, '8,81! 13,92 11.6,104!'),
      strokePath(CHARCOAL.base, 1.3, '9,114! 7.6,104 15.6,104 14,114!'),
      fillEllipse(OUTFIT_PALETTE.grey.base, -11, 112, 2.8),
    ],
    sleeve: { cut: 'long', tone: WHITE },
    legwear: { cut: 'trousers', tone: bottom },
    footwear: { kind: 'shoes', tone: CHARCOAL },
  }),
  scrubs: ({ cloth, lining, skin }) => ({
    torso: [
      fillSymmetric(cloth.shadow, '20,148! 20,154! 10,156.6'),
      ...drawBodice(cloth, 151, 22),
      fillSymmetric(cloth.shadow, '7,80! 10.4,81.6! 0,99!'),
      ...drawPockets(cloth.shadow, 133),
      fillRect(lining.base, 6.6, 103, 7.4, 9),
      fillRect(cloth.shadow, 8.4, 105, 3.8, 3.4),
      ...drawNeck(skin, 'pointed'),
    ],
    sleeve: { cut: 'short', tone: cloth },
    legwear: { cut: 'trousers', tone: cloth },
    footwear: { kind: 'shoes', tone: WHITE },
  }),
} satisfies Record<string, OutfitDrawer>;
