/** An arm with its sleeve and hand, on the right of the template body. */
import type { SkinTone, Tone } from './palette';
import { fillPath, strokePath, type Shape } from './shapes';

/** `open` and `low` arms hang, with an open hand or a fist; a `chest` arm is bent at the elbow. */
export type Grip = 'open' | 'low' | 'chest';

export interface Sleeve {
  cut: 'short' | 'long' | 'loose' | 'kimono' | 'haori';
  tone: Tone;
  cuffColor?: string;
  stripeColor?: string;
}

export interface Arm {
  /** Drawn behind the torso. */
  upper: Shape[];
  /** Drawn over the torso, under a held item. */
  forearm: Shape[];
  /** Drawn over a held item. */
  fist: Shape[];
}

const SHOULDER = '12,83! 24,84.5 28.5,94';

const HANGING_SLEEVES: Record<Sleeve['cut'], [base: string, shadow: string]> = {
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
    `${SHOULDER} 35,116 41,141! 41,160 37,173 18,172! 14,102!`,
    '19.4,98! 24,124 25.6,172.2! 18,172! 14,102!',
  ],
  haori: [
    '12,81! 29,82.6 34,92 42,116 48,141! 49,166 44,183 18,181! 14,102!',
    '22,98! 27,124 31,181.4! 18,181! 14,102!',
  ],
};

const BENT_FOREARMS: Record<Sleeve['cut'], string | undefined> = {
  short: undefined,
  long: '19,114.6! 27,116 32,115! 35,127 28,131 16.4,124.6!',
  loose: '22,114! 32,112! 37,128 31,135 19,131!',
  kimono: '19,113.6! 32,111! 37,124 37,148 33,158 20,157 17,146!',
  haori: '19,113.6! 34,108! 42,124 43,156 38,170 21,168 17,150!',
};

function drawHangingArm(skin: SkinTone, { cut, tone, cuffColor, stripeColor }: Sleeve): Shape[] {
  const [base, shadow] = HANGING_SLEEVES[cut];
  return [
    fillPath(skin.base, '21,108! 30,108! 32.6,124 33.4,148! 27,148! 23.4,128'),
    fillPath(tone.base, base),
    fillPath(tone.shadow, shadow),
    ...(stripeColor ? [strokePath(stripeColor, 1.7, '14,85! 23,87 26.4,96 31,120 32.4,141!')] : []),
    ...(cuffColor ? [fillPath(cuffColor, '24.8,142.4! 34.8,141! 34.8,145.4! 25.4,146.6!')] : []),
    ...(cut === 'kimono' ? [fillPath(tone.shadow, '24,144! 41,141! 38,149 25,150!')] : []),
  ];
}

function drawBentArm(skin: SkinTone, { cut, tone }: Sleeve): Arm {
  const forearmSleeve = BENT_FOREARMS[cut];
  const [shortSleeve, sleeveShadow] = HANGING_SLEEVES.short;
  return {
    upper: [
      fillPath(skin.base, '21,108! 30.4,108! 32,122! 23,122!'),
      fillPath(tone.base, forearmSleeve ? `${SHOULDER} 33.4,120! 20,122! 14,100!` : shortSleeve),
      fillPath(tone.shadow, sleeveShadow),
    ],
    forearm: [
      fillPath(skin.base, '15,115! 24,119! 31.6,118! 33,127 27,129.4 13,121.6!'),
      ...(forearmSleeve ? [fillPath(tone.shadow, forearmSleeve)] : []),
    ],
    fist: [
      fillPath(skin.base, '17.6,116! 15,112 11,110.4 7,113 6.4,120 11,123.4 16,122.6!'),
      strokePath(skin.shadow, 0.8, '7.4,115.6! 11,116.2!'),
      strokePath(skin.shadow, 0.8, '7.6,118.8! 10.8,119.4!'),
    ],
  };
}

export function drawArm(skin: SkinTone, sleeve: Sleeve, grip: Grip): Arm {
  if (grip === 'chest') {
    return drawBentArm(skin, sleeve);
  }
  const upper = drawHangingArm(skin, sleeve);
  if (grip === 'low') {
    const fist = [
      fillPath(skin.base, '27,146.2! 33.6,145.4! 37,150 36.6,157 29,158 25.4,153'),
      strokePath(skin.shadow, 0.8, '32.4,151.2! 36,150.8!'),
      strokePath(skin.shadow, 0.8, '32.4,154.2! 35.6,153.9!'),
    ];
    return { upper, forearm: [], fist };
  }
  const openHand = fillPath(
    skin.base,
    '27,146.2! 33.5,145.4! 35.8,152 34.6,159.4 30,160.6 27.8,157 27.4,153.6! 25.8,156.4 23.8,155 24.8,150',
  );
  return { upper: [...upper, openHand], forearm: [], fist: [] };
}
