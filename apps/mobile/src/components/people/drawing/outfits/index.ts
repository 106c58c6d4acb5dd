/** Dresses a figure. */
import type { Look } from '../../../../data/types/look';
import type { Appearance } from '../appearance';
import { drawBodice, drawNeck, getCasualLegwear, type Outfit } from './garments';

export function drawOutfit(appearance: Appearance, name: Look['outfit']): Outfit {
  const { cloth, skin, accent } = appearance;
  return {
    torso: [...drawBodice(cloth, 148), ...drawNeck(skin, 'round')],
    sleeve: { cut: name === 't-shirt' ? 'short' : 'long', tone: cloth },
    legwear: getCasualLegwear(appearance),
    footwear: { kind: 'sneakers', tone: accent },
  };
}
