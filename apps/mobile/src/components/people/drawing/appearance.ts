/** Resolves the names in a look to the proportions and colours that every part is drawn with. */
import type { Look } from '../../../data/types/look';
import { getBuild, type Build } from './builds';
import {
  HAIR_PALETTE,
  MATCHING_COLORS,
  OUTFIT_PALETTE,
  SKIN_PALETTE,
  type FabricTone,
  type HairTone,
  type SkinTone,
} from './palette';

export interface Appearance {
  build: Build;
  skin: SkinTone;
  hair: HairTone;
  browColor: string;
  cloth: FabricTone;
  accent: FabricTone;
  bottom: FabricTone;
  /** The outfit's colour, or its accent when the outfit is white: for parts that lie on white. */
  trim: FabricTone;
  /** White, or the accent when the outfit is white: for parts that lie on the outfit's colour. */
  lining: FabricTone;
}

export function getAppearance(look: Look): Appearance {
  const matching = MATCHING_COLORS[look.outfitColor];
  const cloth = OUTFIT_PALETTE[look.outfitColor];
  const accent = OUTFIT_PALETTE[matching.accent];
  const isWhite = look.outfitColor === 'white';
  const hasDarkSkin = look.skin === 'brown' || look.skin === 'dark';
  return {
    build: getBuild(look),
    skin: SKIN_PALETTE[look.skin],
    hair: HAIR_PALETTE[look.hairColor],
    browColor: HAIR_PALETTE[hasDarkSkin ? 'black' : look.hairColor].brow,
    cloth,
    accent,
    bottom: OUTFIT_PALETTE[matching.bottom],
    trim: isWhite ? accent : cloth,
    lining: isWhite ? accent : OUTFIT_PALETTE.white,
  };
}
