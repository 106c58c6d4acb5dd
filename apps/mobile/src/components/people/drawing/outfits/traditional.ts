/** Traditional Japanese dress. */
import { CHARCOAL, GOLD, OUTFIT_PALETTE, RED, STRAW, WHITE } from '../palette';
import {
  drawBlossom,
  drawPair,
  fillEllipse,
  fillPath,
  fillRect,
  fillSymmetric,
  strokePath,
} from '../shapes';
import { drawBodice, drawNeck, type OutfitDrawer } from './garments';
import { drawCrossedCollar, drawHakamaWaist, drawLongRobe, drawObi } from './kimonoParts';

const KIMONO_BLOSSOMS = [
  [-14, 98, 3.6],
  [8, 172, 4],
  [-2, 188, 5.4],
  [10, 201, 5.6],
  [-3, 212, 4.4],
];
const YUKATA_MOTIFS = [
  [-14, 100],
  [12, 103],
  [-4, 151],
  [11, 158],
  [-16, 166],
  [0, 173],
  [12, 184],
  [-4, 194],
  [-16, 200],
  [9, 207],
  [-3, 216],
];
const HAPPI_CHECKS = [
  [9, 147],
  [17.4, 147],
  [13.2, 151.2],
  [9, 155.4],
  [17.4, 155.4],
];

export const TRADITIONAL_OUTFITS = {
  kimono: appearance => {
    const { build, cloth, accent, skin } = appearance;
    const blossoms = build.gender === 'female' ? KIMONO_BLOSSOMS : [];
    return {
      torso: [
        ...drawLongRobe(cloth),
        ...drawCrossedCollar(skin, cloth.shadow, WHITE.base),
        ...blossoms.flatMap(([x, y, radius]) => drawBlossom(cloth.tint, x, y, radius)),
        ...drawObi(appearance),
      ],
      sleeve: { cut: 'kimono', tone: cloth },
      legwear: { cut: 'robe', tone: cloth },
      footwear: { kind: 'zori', tone: accent },
    };
  },
  yukata: appearance => {
    const { cloth, skin } = appearance;
    return {
      torso: [
        ...drawLongRobe(cloth),
        ...YUKATA_MOTIFS.flatMap(([x, y]) =>
          [-1.8, 0.8].flatMap(offset => [
            fillRect(cloth.tint, x + offset, y - 3.4, 1, 6.8),
            fillRect(cloth.tint, x - 3.4, y + offset, 6.8, 1),
          ]),
        ),
        ...drawCrossedCollar(skin, cloth.shadow),
        ...drawObi(appearance),
      ],
      sleeve: { cut: 'kimono', tone: cloth },
      legwear: { cut: 'robe', tone: cloth },
      footwear: { kind: 'geta', tone: RED },
    };
  },
  happi: ({ cloth, lining, skin }) => {
    const bandColor =
      cloth === CHARCOAL || cloth === OUTFIT_PALETTE.navy ? RED.base : CHARCOAL.base;
    return {
      torso: [
        ...drawBodice(cloth, 161, 23),
        fillSymmetric(WHITE.base, '7,81! 3,134!'),
        ...drawNeck(skin, 'round'),
        ...drawPair(fillPath(bandColor, '6.6,78.6! 12.4,82! 7.4,130! 7,163! 0,163! 1.4,130!')),
        ...drawPair(
          ...HAPPI_CHECKS.map(([x, y]) => fillRect(lining.base, x, y, 4.2, 4.2)),
          fillRect(WHITE.base, 6.2, 98, 2.6, 3),
          fillRect(WHITE.base, 5.6, 104, 2.6, 3),
          fillRect(WHITE.base, 5, 110, 2.6, 3),
        ),
        fillSymmetric(STRAW.base, '20.6,130! 21,136!'),
        fillPath(STRAW.shadow, '-12,129! -6,129! -7,137! -5,145! -9,145! -11,137!'),
      ],
      sleeve: { cut: 'loose', tone: cloth },
      legwear: { cut: 'shorts', tone: WHITE },
      footwear: { kind: 'zori', tone: CHARCOAL },
    };
  },
  samue: ({ cloth, skin }) => ({
    torso: [
      fillSymmetric(cloth.shadow, '20,150! 20.6,161! 10,163'),
      ...drawBodice(cloth, 157, 23),
      ...drawCrossedCollar(skin, cloth.shadow, WHITE.base),
      fillPath(cloth.shadow, '-16,120! -13,120! -14,158! -15.6,158!'),
      fillRect(cloth.shadow, 4, 138, 9, 10),
      strokePath(
        cloth.tint,
        1.3,
        '-17,131! -14,122! -8,118 -8,124 -14,122! -19,118 -19,124 -14,122! -11,132!',
      ),
    ],
    sleeve: { cut: 'loose', tone: cloth },
    legwear: { cut: 'cropped', tone: cloth },
    footwear: { kind: 'zori', tone: STRAW },
  }),
  hakama: ({ build, cloth, bottom, accent, skin }) => ({
    torso: [
      ...drawBodice(cloth, 134, 19.6),
      ...drawCrossedCollar(skin, cloth.shadow, WHITE.base),
      ...drawHakamaWaist(bottom, build.gender === 'female' ? 114 : 120, accent.base),
    ],
    sleeve: { cut: 'kimono', tone: cloth },
    legwear: { cut: 'hakama', tone: bottom },
    footwear: { kind: 'zori', tone: STRAW },
  }),
  // A shrine maiden's hakama is always scarlet; a priest's colour shows his rank.
  'shrine-robe': ({ build, trim, skin }) => {
    const isMaiden = build.gender === 'female';
    const hakama = isMaiden ? RED : trim;
    return {
      torso: [
        ...drawBodice(WHITE, 134, 19.6),
        ...drawCrossedCollar(skin, WHITE.shadow, isMaiden ? RED.base : WHITE.base),
        ...drawHakamaWaist(hakama, isMaiden ? 114 : 120, hakama.shadow),
      ],
      sleeve: { cut: 'kimono', tone: WHITE },
      legwear: { cut: 'hakama', tone: hakama },
      footwear: { kind: 'zori', tone: trim },
    };
  },
  // The kesa hangs from the left shoulder and passes under the right arm.
  'monk-robe': ({ cloth, skin }) => {
    const kesa = cloth === GOLD || cloth === OUTFIT_PALETTE.orange ? OUTFIT_PALETTE.brown : GOLD;
    return {
      torso: [
        ...drawLongRobe(WHITE),
        ...drawBodice(cloth, 212, 26),
        ...drawCrossedCollar(skin, cloth.shadow, WHITE.base),
        fillPath(
          kesa.shadow,
          '12,81.6! 21,85! 21,128 23,150 25,190! 0,197 -24.4,186! -22.4,150 -20.6,122! 4,114',
        ),
        ...[
          '-17,127! -7,123! -7,150! -18,150!',
          '-18.2,153! -7,153! -7,188! -20.4,184!',
          '-4,121.6! 6,113! 6,136! -4,136!',
          '-4,139! 6,139! 6,166! -4,166!',
          '-4,169! 6,169! 6,189.4! -4,188.6!',
          '9,109! 14,92! 18,92! 19,150! 9,150!',
          '9,153! 19.2,153! 21.4,187.4! 9,189.4!',
        ].map(patch => fillPath(kesa.base, patch)),
        fillEllipse(WHITE.base, 13.6, 104, 3.8),
        fillEllipse(kesa.shadow, 13.6, 104, 2),
      ],
      sleeve: { cut: 'kimono', tone: cloth },
      legwear: { cut: 'robe', tone: cloth },
      footwear: { kind: 'zori', tone: STRAW },
    };
  },
  // A crested haori, worn open over a kimono and hakama and joined by a tasselled cord.
  'master-robe': ({ cloth, lining, skin }) => {
    const under = cloth === CHARCOAL ? OUTFIT_PALETTE.grey : CHARCOAL;
    const hakama = cloth === OUTFIT_PALETTE.grey ? CHARCOAL : OUTFIT_PALETTE.grey;
    return {
      torso: [
        ...drawBodice(under, 134, 19.6),
        ...drawCrossedCollar(skin, under.shadow, WHITE.base),
        ...drawHakamaWaist(hakama, 130, hakama.shadow),
        ...drawPair(
          fillPath(cloth.base, '10,79! 26,82 30,92! 23,106! 24,140 30,190! 12,193! 11,120'),
          fillPath(cloth.shadow, '23,104! 24,140 30,190! 12,193! 12,186! 25,184! 21,140'),
          fillPath(GOLD.base, '8.6,77.6! 12.6,79.6! 13.6,120 15.4,192.4! 11.4,193! 9.8,120'),
          ...drawBlossom(lining.base, 19.6, 97, 3.8),
          strokePath(WHITE.base, 1.7, '10.6,108! 6,113 0,113!'),
        ),
        fillSymmetric(WHITE.base, '0,108! 4,109 3,114! 4.6,121! 0,122!'),
      ],
      sleeve: { cut: 'haori', tone: cloth },
      legwear: { cut: 'hakama', tone: hakama },
      footwear: { kind: 'zori', tone: CHARCOAL },
    };
  },
} satisfies Record<string, OutfitDrawer>;
