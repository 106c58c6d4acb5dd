/** An arm that hangs at the side. */
import type { SkinTone } from '../palette';
import { fillPath, strokePath } from '../shapes';
import { hasDrape, type Arm, type Sleeve } from './sleeves';

const SHOULDER = '12,83! 24,84.5 28.5,94';

const SLEEVE_OUTLINES: Record<Sleeve['cut'], [base: string, shadow: string]> = {
  short: [`${SHOULDER} 33,113! 20,117! 14,100!`, '19,97! 23.4,116! 19,117.3! 15,100!'],
  long: [
    `${SHOULDER} 33.4,120 35,144! 25,145.4! 21.6,124 14,102!`,
    '19.4,98! 24.6,122 27.4,145! 25,145.4! 21.6,124 14,102!',
  ],
  loose: [
    `${SHOULDER} 34,114 39,132! 22,137! 14,102!`,
    '19.4,98! 23.6,118 26.4,135.7! 19,137.8! 14,102!',
  ],
  kimono: [
    `${SHOULDER} 35,116 39,141! 40,160 37,173 18,172! 14,102!`,
    '19.4,98! 24,124 25.6,172.2! 18,172! 14,102!',
  ],
  haori: [
    '12,81! 28,83 32,92 39,116 43,141! 45,166 42,183 18,181! 14,102!',
    '22,98! 27,124 31,181.4! 18,181! 14,102!',
  ],
};

const SLEEVE_OPENING = '30,140! 37,145 36,160 31,170! 25,160 24,146';
const OPEN_HAND =
  '27,146.2! 30,144.6 33.5,145.4! 35.8,152 34.6,159.4 30,160.6 27.8,157 27.4,153.6! 25.8,156.4 23.8,155 24.8,150';
const FIST = '27,146.2! 30,144.6 33.6,145.4! 37,150 36.6,157 29,158 25.4,153';

export function drawStraightArm(skin: SkinTone, sleeve: Sleeve, isGripping: boolean): Arm {
  const { cut, tone, cuffColor, stripeColor } = sleeve;
  const [base, shadow] = SLEEVE_OUTLINES[cut];
  const back = [
    fillPath(skin.base, '21,108! 30,108! 32.6,124 33.4,148! 27,148! 23.4,128'),
    fillPath(tone.base, base),
    fillPath(tone.shadow, shadow),
    ...(stripeColor ? [strokePath(stripeColor, 1.7, '14,85! 23,87 26.4,96 31,120 32.4,141!')] : []),
    ...(cuffColor ? [fillPath(cuffColor, '24.8,142.4! 34.8,141! 34.8,145.4! 25.4,146.6!')] : []),
    ...(hasDrape(sleeve) ? [fillPath(tone.shadow, SLEEVE_OPENING)] : []),
  ];
  const hand = isGripping
    ? [
        fillPath(skin.base, FIST),
        fillPath(skin.shadow, '32,151.2! 36.4,150.4! 36.6,151.3!'),
        fillPath(skin.shadow, '32,154.2! 36.6,153.4! 36.4,154.3!'),
      ]
    : [
        fillPath(skin.base, OPEN_HAND),
        fillPath(skin.shadow, '30.4,155! 31,160! 30.1,159.6!'),
        fillPath(skin.shadow, '32.8,154.6! 33.2,159.6! 32.3,159.9!'),
      ];
  return { back, forearm: [], hand };
}
