/** What an outfit consists of, and the pieces that several outfits share. */
import type { Appearance } from '../appearance';
import type { Sleeve } from '../arms/sleeves';
import type { Footwear, Legwear } from '../legs';
import type { SkinTone, Tone } from '../palette';
import { drawPair, fillEllipse, fillPath, fillSymmetric, type Shape } from '../shapes';

export interface Outfit {
  /** Everything from the neck to the hem, drawn over the legs and the upper arms. */
  torso: Shape[];
  sleeve: Sleeve;
  legwear: Legwear;
  footwear: Footwear;
}

const NECKLINES = {
  round: '5.8,68! 5.8,78 7.6,81.4! 6,88.4',
  pointed: '5.8,68! 5.8,78 7,81! 0,93!',
};

export function drawNeck(skin: SkinTone, neckline: keyof typeof NECKLINES): Shape[] {
  return [
    fillSymmetric(skin.base, NECKLINES[neckline]),
    fillSymmetric(skin.shadow, '5.8,68! 6.2,79! 4,84'),
  ];
}

/** A top from the shoulders down to `hemY`, where it is `hemX` wide on each side. */
export function drawBodice(tone: Tone, hemY: number, hemX: number = 20.8): Shape[] {
  const waist = hemY > 140 ? '19.4,128 ' : '';
  const hip = hemY > 160 ? '21.6,150 ' : '';
  const side = `20,102! ${waist}${hip}${hemX},${hemY}!`;
  return [
    fillSymmetric(tone.base, `7,80! 13,83 20,85.6! ${side} 10,${hemY + 2}`),
    fillPath(tone.shadow, `${side} ${hemX - 6},${hemY + 1}! 15.4,124`),
  ];
}

export function drawSkirt(tone: Tone, hemY: number, hemX: number): Shape[] {
  return [
    fillSymmetric(tone.base, `19,128! 21.4,148 ${hemX},${hemY}! 12,${hemY + 4}`),
    ...drawPair(
      fillPath(tone.shadow, `13,142! ${hemX - 5},${hemY + 1.2}! ${hemX - 9},${hemY + 2.2}!`),
      fillPath(tone.shadow, `4,146! 8.4,${hemY + 3.5}! 4.8,${hemY + 3.8}!`),
    ),
  ];
}

export function drawShirtCollar(color: string): Shape[] {
  return drawPair(fillPath(color, '6.2,77.6! 11.4,82! 8,93! 0,88! 5,83'));
}

export function drawButtons(color: string, x: number, levels: number[]): Shape[] {
  return levels.map(y => fillEllipse(color, x, y, 1.3));
}

/** The shirt, collar and lapels in the opening of a jacket. */
export function drawJacketFront(skin: SkinTone, jacket: Tone, shirt: Tone): Shape[] {
  return [
    fillSymmetric(shirt.base, '8,80! 8,96 0,120!'),
    ...drawNeck(skin, 'round'),
    ...drawShirtCollar(shirt.shadow),
    ...drawPair(fillPath(jacket.shadow, '8,79.6! 14.6,91! 11.4,94! 14,97! 0,123! 0,118! 7.6,97')),
  ];
}

export function drawTie(color: string): Shape {
  return fillSymmetric(color, '0,87.6! 2.8,89.6! 1.5,93! 3.2,108! 0,117!');
}

export function drawPockets(color: string, topY: number): Shape[] {
  return drawPair(
    fillPath(
      color,
      `7.6,${topY}! 16.4,${topY}! 16.8,${topY + 10} 12,${topY + 10}! 7.4,${topY + 10}`,
    ),
  );
}

/** Children wear shorts where adults wear trousers. */
export function getCasualLegwear({ build, bottom }: Appearance): Legwear {
  return { cut: build.age === 'child' ? 'shorts' : 'trousers', tone: bottom };
}

export type OutfitDrawer = (appearance: Appearance) => Outfit;
