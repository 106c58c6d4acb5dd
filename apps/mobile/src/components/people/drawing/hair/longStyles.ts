/** Hair styles that are long, loose or tied up. */
import { GOLD, RED, type Tone } from '../palette';
import { drawPair, fillEllipse, fillPath, fillSymmetric, type Shape } from '../shapes';
import type { HairDrawer } from './layers';

function drawSweptFringe({ base, shadow }: Tone): Shape[] {
  return [
    fillPath(
      base,
      '-19.6,13! -23,6 -27.6,-13 -13,-30.6 13,-30.6 27.6,-13 23,6 19.6,13! 20,-2 15,-9 9.6,-16.6! 4,-8.6 -10,-6.4 -18.6,-4.6! -20.4,3',
    ),
    fillPath(shadow, '9.6,-16.6! 10,-23 7,-28! 12.6,-23'),
    fillPath(shadow, '5,-21! -3,-12.6 -17,-11! -5,-15'),
  ];
}

function drawCenterParting({ base, shadow }: Tone): Shape[] {
  return [
    fillSymmetric(base, '0,-28.6! 13,-30 27.4,-15 25,1 20.4,7! 19.6,-4 7,-9 0,-18!'),
    ...drawPair(fillPath(shadow, '3,-23! 11,-14 22,-9! 13,-17.6')),
  ];
}

const BRAID_SEGMENTS = [
  [20, 19],
  [18.4, 26],
  [19, 33],
  [17.6, 40],
  [18, 46],
];

export const LONG_STYLES = {
  bob: ({ base, shadow }) => ({
    back: [fillSymmetric(shadow, '23,-8! 26,22 16,25.4 0,25!')],
    front: [
      fillSymmetric(
        base,
        '0,-31! 13,-31 26.6,-16 30,12 26,24 16,25! 20.4,16 19.6,1 17,-7! 9,-8 0,-8!',
      ),
      fillPath(shadow, '17,-7! 16.6,-15 13,-22! 21,-14 24.6,8 21,20! 21.6,6'),
      fillPath(shadow, '-17,-7! -17,-14 -14,-20! -19.6,-14 -19,-1!'),
      fillPath(shadow, '-6.6,-7.9! -6.6,-14 -4.6,-19! -4.4,-8!'),
    ],
  }),
  long: ({ base, shadow }) => ({
    back: [fillSymmetric(shadow, '24,-8! 28,20 26,40 20,44!')],
    front: [
      fillPath(
        base,
        '-19,48! -28,43 -29,28 -27.4,8 -27,-15 -12.6,-31 12.6,-31 27,-15 27.4,8 29,28 28,43 19,48! 17,38 20.6,22 20.4,4 18,-5! 4,-7 -6,-17.6! -10,-9 -19,-5 -20.6,6 -20.6,22 -17,38',
      ),
      ...drawPair(fillPath(shadow, '23,6! 25,26 22,43! 22,28')),
      fillPath(shadow, '-6,-17.6! -7,-23 -4.6,-28! -4.6,-22'),
      fillPath(shadow, '0,-22! 8,-13.6 20,-10.6! 10,-16'),
    ],
  }),
  ponytail: tone => ({
    back: [
      fillPath(
        tone.shadow,
        '-13,-25! -20,-37 -34,-33 -39,-15 -34,6 -37,20 -31,32! -30,24 -22,16 -22,-10',
      ),
      fillPath(tone.base, '-17,-27! -23,-35 -34,-31 -37,-15 -32,4 -33,18! -28,6 -31,-14 -27,-26'),
      fillEllipse(RED.base, -18, -24.4, 4.6),
    ],
    front: drawSweptFringe(tone),
  }),
  pigtails: ({ base, shadow }) => ({
    back: drawPair(
      fillPath(base, '21,-17! 31,-23 40,-12 40,8 33,23! 33,15 27,8 27,-6'),
      fillPath(shadow, '27,-14! 33,-8 33,6 33,23! 33,15 27,8 27,-6'),
      fillEllipse(RED.base, 24.4, -15, 3.8, 4.4),
    ),
    front: [
      fillSymmetric(
        base,
        '0,-29! 14,-30.6 27,-14 23.4,4 19.8,11! 19.6,-2 15.6,-11! 14.4,-7! 8,-7.6! 6.6,-12! 5,-7.6! 0,-7.4!',
      ),
      fillSymmetric(shadow, '0,-28.4! 1.4,-23 0,-17!'),
    ],
  }),
  braid: tone => ({
    back: [fillPath(tone.shadow, '23,-8! 27,12 22,22! 4,24!')],
    front: [
      ...drawSweptFringe(tone),
      fillPath(tone.base, '18,49! 23,56 18,64! 13,56'),
      ...BRAID_SEGMENTS.map(([x, y], index) => fillEllipse(tone.base, x, y, 5.4 - index * 0.35, 5)),
      ...BRAID_SEGMENTS.slice(0, -1).map(([x, y]) =>
        fillPath(
          tone.shadow,
          `${x - 4.4},${y + 1}! ${x},${y + 6.4} ${x + 4},${y + 2}! ${x},${y + 3.6}`,
        ),
      ),
      fillEllipse(RED.base, 18, 51, 3.4, 1.9),
    ],
  }),
  bun: tone => ({
    back: [
      fillEllipse(tone.shadow, 0, -32, 11, 9.6),
      fillEllipse(tone.base, -1, -33.6, 9, 7.6),
      fillEllipse(GOLD.shadow, 0, -28, 9, 3.2),
    ],
    front: drawCenterParting(tone),
  }),
  topknot: ({ base, shadow }) => ({
    back: [
      fillSymmetric(base, '0,-41! 5,-41 8.6,-35 4,-29.6! 4,-25!'),
      fillSymmetric(RED.base, '4.8,-30.6! 4.8,-26!'),
    ],
    front: [
      fillSymmetric(
        base,
        '0,-28! 14,-28 25.4,-15 23.4,1! 20.4,8! 19.4,-4 16,-9 15,-17 6,-17 0,-14.4!',
      ),
      ...drawPair(
        fillPath(shadow, '3,-26.6! 14,-23 20,-11! 17,-25'),
        fillPath(shadow, '1,-26! 5,-23 6,-18! 3,-22'),
      ),
    ],
  }),
} satisfies Record<string, HairDrawer>;
