/** What an arm consists of. Arms are drawn on the right of the template body. */
import type { Tone } from '../palette';
import type { Shape } from '../shapes';

export const SHOULDER_X = 21;
export const SHOULDER_Y = 93;

export interface Sleeve {
  cut: 'short' | 'long' | 'loose' | 'kimono' | 'haori';
  tone: Tone;
  cuffColor?: string;
  stripeColor?: string;
}

export interface Arm {
  /** Drawn behind the torso. */
  back: Shape[];
  /** Drawn over the torso, under a held item. */
  forearm: Shape[];
  /** Drawn over a held item. */
  hand: Shape[];
}

export function hasDrape({ cut }: Sleeve): boolean {
  return cut === 'kimono' || cut === 'haori';
}
