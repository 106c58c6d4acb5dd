/** Glasses and facial hair, relative to the centre of the head. */
import type { Look } from '../../../../data/types/look';
import type { Appearance } from '../appearance';
import { INK, OUTFIT_PALETTE } from '../palette';
import { drawPair, fillPath, fillSymmetric, strokePath, type Shape } from '../shapes';
import { selectAccessories, type AccessoryTable } from './selection';

function drawFrames(color: string, rim: string): Shape[] {
  return drawPair(
    ...[rim, '0,3! 1.4,3 2.6,3.8!', '15.8,3! 19.6,2!'].map(outline =>
      strokePath(color, 1.3, outline),
    ),
  );
}

const GLASSES: AccessoryTable<Shape[]> = {
  sunglasses: [
    ...drawFrames(INK, '2.6,0.4! 16,0.4!'),
    ...drawPair(fillPath(INK, '2,0! 16.6,0! 16,10.6 3,10.6')),
    ...[-11, 7.6].map(x =>
      fillPath(OUTFIT_PALETTE.grey.shadow, `${x + 2},2! ${x + 4.4},2! ${x + 1},8! ${x - 1.4},8!`),
    ),
  ],
  glasses: drawFrames(
    INK,
    '9,-0.2! 16,-0.2 16,3! 16,9.6 12,9.6! 6.6,9.6! 2.6,9.6 2.6,3! 2.6,-0.2 9,-0.2!',
  ),
  'round-glasses': drawFrames(
    INK,
    '15.8,4.8! 15.8,7.5 11.9,11.4 6.5,11.4 2.6,7.5 2.6,2.1 6.5,-1.8 11.9,-1.8 15.8,2.1 15.8,4.8!',
  ),
};

/** Draws one pair at most. */
export function drawGlasses(look: Look): Shape[] {
  return selectAccessories(GLASSES, look)[0] ?? [];
}

export function drawMoustache({ hair }: Appearance, look: Look): Shape[] {
  return look.accessories.includes('moustache')
    ? drawPair(fillPath(hair.shadow, '0,12.2! 3.6,10.8 7.4,12.4 9.8,15.4! 4,16 0,14.2!'))
    : [];
}

/** An elder's beard is long and pointed. The outline leaves the mouth uncovered. */
export function drawBeard({ build, hair }: Appearance, look: Look): Shape[] {
  if (!look.accessories.includes('beard')) {
    return [];
  }
  const isLong = build.age === 'elder';
  const chin = isLong ? '0,45! 8,39 13,28' : '0,29! 12,29';
  return [
    fillSymmetric(hair.base, `${chin} 21.6,20 21.6,5! 19.6,5! 18,14 11,15 8,22 0,22!`),
    fillSymmetric(hair.shadow, isLong ? '0,26! 2.4,31 0,41!' : '0,22! 3,22! 0,26!'),
  ];
}
