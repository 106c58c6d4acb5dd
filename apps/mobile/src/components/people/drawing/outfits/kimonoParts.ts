/**
 * The pieces of traditional dress. The wearer's left panel lies over the right one, so the collar
 * reads as a "y" from the front. These shapes must never be mirrored.
 */
import type { Appearance } from '../appearance';
import { WHITE, type SkinTone, type Tone } from '../palette';
import { drawPair, fillEllipse, fillPath, fillRect, fillSymmetric, type Shape } from '../shapes';
import { drawNeck } from './garments';

/** `underColor` is the collar of an under-kimono; the outer band ends at the waist. */
export function drawCrossedCollar(
  skin: SkinTone,
  color: string,
  underColor: string = color,
): Shape[] {
  return [
    ...drawNeck(skin, 'pointed'),
    ...drawPair(fillPath(underColor, '6,77.6! 9,79! 7,90 0,98! 0,90.6! 5,85')),
    fillPath(color, '-8,78.6! -12,81.6! -9,92 -2.6,98.6! 0.2,94.2! -6,88'),
    fillPath(color, '8,78.6! 12,81.6! 8,95 -11.6,121! -16.6,120! 4,91'),
  ];
}

export function drawLongRobe(tone: Tone): Shape[] {
  const side = '20,102! 20.4,128 22,152 19,223!';
  return [
    fillSymmetric(tone.base, `7,80! 13,83 20,85.6! ${side} 10,225`),
    fillPath(tone.shadow, `${side} 14,224! 17,152 15.4,124`),
    fillPath(tone.shadow, '-13,134! -9,224.6! -13,224.2!'),
  ];
}

/** A woman's obi is wide and high, with a cord; a man's is narrow and sits on the hips. */
export function drawObi({ build, accent, cloth }: Appearance): Shape[] {
  if (build.gender !== 'female') {
    return [
      fillPath(cloth.shadow, '-16.6,120! -11.6,121! -18,132! -20.4,129!'),
      fillSymmetric(accent.base, '21,130! 21.6,140! 10,142'),
      fillSymmetric(accent.shadow, '21.3,134.6! 21.4,136.6!'),
    ];
  }
  return [
    fillSymmetric(cloth.shadow, '21.1,139! 21.3,141!'),
    fillSymmetric(accent.shadow, '20,109! 20.6,113!'),
    fillSymmetric(accent.base, '21,112! 22,128! 21.6,132!'),
    fillSymmetric(WHITE.base, '21.6,121! 21.8,123!'),
    fillEllipse(WHITE.base, 0, 122, 3, 2.4),
  ];
}

/** The top of a hakama from `waistY` down to the legs, with its ties. */
export function drawHakamaWaist(tone: Tone, waistY: number, tieColor: string): Shape[] {
  return [
    fillSymmetric(tone.base, `20,${waistY}! 20.4,140! 21.6,152! 0,176!`),
    ...drawPair(fillPath(tone.shadow, `20,${waistY + 4}! 20.6,144! 15,${waistY + 4}!`)),
    fillSymmetric(tone.shadow, `20.2,${waistY}! 20.3,${waistY + 5}!`),
    ...drawPair(fillPath(tieColor, `0,${waistY + 3}! 8,${waistY}! 8,${waistY + 7}!`)),
    fillRect(tieColor, -1.8, waistY, 3.6, 15),
  ];
}
