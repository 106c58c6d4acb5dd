/** Dresses the template body in an outfit. */
import type { Look } from '../../../../data/types/look';
import type { Appearance } from '../appearance';
import { CASUAL_OUTFITS } from './casual';
import type { Outfit, OutfitDrawer } from './garments';
import { TRADITIONAL_OUTFITS } from './traditional';
import { WORK_OUTFITS } from './work';

const OUTFIT_DRAWERS: Record<Look['outfit'], OutfitDrawer> = {
  ...CASUAL_OUTFITS,
  ...WORK_OUTFITS,
  ...TRADITIONAL_OUTFITS,
};

export function drawOutfit(appearance: Appearance, name: Look['outfit']): Outfit {
  return OUTFIT_DRAWERS[name](appearance);
}
