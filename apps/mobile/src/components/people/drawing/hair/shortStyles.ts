/** Hair styles that end above the jaw. */
import { drawPair, fillEllipse, fillPath, fillSymmetric, strokePath, type Shape } from '../shapes';
import type { HairDrawer } from './layers';

function drawNape(color: string): Shape[] {
  return [fillSymmetric(color, '23,-8! 23,12 15,21!')];
}

function drawCurls(color: string, curls: number[][]): Shape[] {
  return drawPair(...curls.map(([x, y, radius]) => fillEllipse(color, x, y, radius)));
}

export const SHORT_STYLES = {
  short: ({ base, shadow }) => ({
    back: drawNape(shadow),
    front: [
      fillPath(
        base,
        '-20.4,7! -24,0! -27,-16 -17,-28.6 -3,-29.4! -2,-33! 3,-29.6! 8,-32! 8.6,-28.8! 20,-27 26.6,-14 24,0! 20.4,7! 19,-3 15.6,-11! 14,-8 10.6,-6.8! 11,-10 9.6,-13.4! 5,-8 -1.4,-7! 1,-10 1,-13! -5,-8 -12,-7.4! -10.4,-9.6 -10,-12.4! -15,-9 -18,-7! -19.6,-1',
      ),
      fillPath(shadow, '9.6,-13.4! 10,-19 6,-24! 12,-20.6 11.6,-15'),
      fillPath(shadow, '1,-13! 3,-18 1,-23! 5.4,-18'),
      fillPath(shadow, '-10,-12.4! -9,-18 -5,-22! -7,-17'),
    ],
  }),
  'side-part': ({ base, shadow }) => ({
    back: drawNape(shadow),
    front: [
      fillPath(
        base,
        '-20.4,7! -23.6,0! -27,-15 -21,-28 -4,-33 8,-30.6 12,-26.4! 21,-26 26,-13 23.6,0! 20.4,7! 19.4,-2 18,-11 12,-17! 4,-10 -10,-9 -17.6,-9.6! -19.6,-2',
      ),
      fillPath(shadow, '12,-17! 13.4,-22 12,-26.4! 21,-26 26,-13 23.6,0! 20.4,7! 19.4,-2 18,-11'),
      fillPath(shadow, '8,-22! -3,-15 -19,-15.6! -4,-18'),
    ],
  }),
  spiky: ({ base, shadow }) => ({
    back: drawNape(shadow),
    front: [
      fillPath(
        base,
        '-20.4,7! -24,0! -29,-7! -25,-9! -31,-19! -23,-20! -25,-31! -15,-27.6! -12,-38! -5,-30.6! 2,-40! 6.6,-30.6! 16,-36! 17,-26.6! 27,-28! 24,-18.6! 31,-15! 25,-9! 28,-4! 24,0! 20.4,7! 18,-10! 14,-7.6! 11,-14! 5,-8! 2,-14.6! -4,-7! -7,-14! -13,-8! -14.6,-12.6! -18.6,-7!',
      ),
      fillPath(shadow, '2,-14.6! 3,-27! 5.4,-20!'),
      fillPath(shadow, '11,-14! 15,-24! 15,-17.6!'),
      fillPath(shadow, '-7,-14! -11.6,-25! -6.4,-20!'),
    ],
  }),
  buzz: ({ base, shadow }) => ({
    back: [],
    front: [
      fillSymmetric(
        base,
        '0,-26.6! 13,-26.6 23.8,-15 22.4,1! 20.4,5! 19.4,-5 16.4,-8! 16.6,-15 10,-15.6 0,-15!',
      ),
      ...drawPair(fillPath(shadow, '22.2,-11! 23,-5 22.4,1! 20.4,5! 19.4,-5 16.4,-8!')),
    ],
  }),
  wavy: ({ base, shadow }) => ({
    back: [
      fillSymmetric(shadow, '24,-10! 31,2 26,10 30,16! 26,18 23,17! 24,21 26,23! 18,25 10,20!'),
    ],
    front: [
      fillPath(
        base,
        '-20,7! -27,5 -30,-1! -26,-3 -29,-14 -23,-20 -20,-29 -9,-32 -4,-29! 4,-34 17,-30 21,-23 29,-16 26,-5 31,-1! 27,5 20,7! 21,0 18,-7 9,-6.6 5,-13 -1,-13 -4.6,-19! -7,-12 -14,-11.6 -16,-5 -21,-2',
      ),
      fillPath(shadow, '-1,-25! 9,-25 12,-16 22,-12! 10,-13.6 7,-22'),
      fillPath(shadow, '-8,-25! -16,-23 -17,-15 -23,-9! -19.6,-16 -18.6,-24.6'),
    ],
  }),
  curly: ({ base, shadow }) => ({
    back: drawCurls(shadow, [
      [24, -12, 8],
      [26, -1, 7],
      [23.6, 10, 6.4],
    ]),
    front: [
      fillSymmetric(base, '0,-29! 17,-28 26,-14 21,3! 18,-10 0,-12!'),
      ...drawCurls(base, [
        [5.6, -27, 8],
        [16, -23.4, 7.6],
        [22.4, -14, 6.4],
        [22, -4, 4.4],
        [14.4, -13, 5.4],
        [5, -14, 5.8],
      ]),
      ...drawPair(
        strokePath(shadow, 1.3, '3,-24! 7,-27.6 10,-23!'),
        strokePath(shadow, 1.3, '15,-18.6! 20,-19.6 20,-14!'),
      ),
    ],
  }),
  bowl: ({ base, shadow }) => ({
    back: drawNape(shadow),
    front: [
      fillSymmetric(base, '0,-30! 17,-30 27.4,-15 25.6,3.6! 19.6,3.6! 18.4,-6! 9,-7.6 0,-7.6!'),
      fillPath(shadow, '8,-7.4! 8.4,-15 6,-22! 11,-15 10.6,-7.1!'),
      fillPath(shadow, '-12,-7! -12,-14 -9,-20! -10,-13 -9.8,-7.2!'),
      fillPath(shadow, '19.6,3.6! 18.4,-6! 18,-15 15,-22! 23,-13 22.6,3.6!'),
    ],
  }),
  receding: ({ base, shadow }) => ({
    back: drawNape(shadow),
    front: drawPair(
      fillPath(base, '13.6,-21.6! 22,-20 26.6,-9 24.4,1.6! 20.4,7! 19.4,-1 16.4,-7 18,-14'),
      fillPath(shadow, '20,-12! 24,-7 23,0! 21.6,-6'),
    ),
  }),
  bald: () => ({ back: [], front: [] }),
} satisfies Record<string, HairDrawer>;
