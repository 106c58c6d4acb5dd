/** The colours that people are painted in. The avatar pickers show the `base` tones as swatches. */
import type { Look } from '../../../data/types/look';

export interface Tone {
  base: string;
  shadow: string;
}

export interface SkinTone extends Tone {
  blush: string;
  /** The lips and other lines on the skin. */
  line: string;
}

export interface HairTone extends Tone {
  brow: string;
}

export interface FabricTone extends Tone {
  /** The colour of patterns on the fabric. */
  tint: string;
}

export const SKIN_PALETTE: Record<Look['skin'], SkinTone> = {
  fair: { base: '#FCE0CB', shadow: '#EFBFA4', blush: '#F9C0B0', line: '#A5503F' },
  light: { base: '#F6CFA9', shadow: '#E4AC84', blush: '#F4B096', line: '#9A4736' },
  tan: { base: '#E2AB7B', shadow: '#C98B5D', blush: '#E0926F', line: '#833828' },
  brown: { base: '#C48A5E', shadow: '#A76D46', blush: '#C87858', line: '#5E251B' },
  dark: { base: '#9A6543', shadow: '#7D4C30', blush: '#A55B43', line: '#3D1712' },
};

export const HAIR_PALETTE: Record<Look['hairColor'], HairTone> = {
  black: { base: '#38333F', shadow: '#25212B', brow: '#25212B' },
  brown: { base: '#5C3C2C', shadow: '#42291E', brow: '#3D261C' },
  chestnut: { base: '#9A4E2B', shadow: '#74361E', brow: '#63301A' },
  blond: { base: '#E9BD62', shadow: '#CB9843', brow: '#A2722E' },
  grey: { base: '#A3A3A9', shadow: '#83838C', brow: '#6C6B74' },
  white: { base: '#ECE9E5', shadow: '#C8C4C4', brow: '#999393' },
  pink: { base: '#EE91AE', shadow: '#D06E90', brow: '#AD5373' },
};

export const OUTFIT_PALETTE: Record<Look['outfitColor'], FabricTone> = {
  red: { base: '#D24B3E', shadow: '#AB3631', tint: '#F9DAD1' },
  orange: { base: '#E98842', shadow: '#C86A2F', tint: '#FCE4CB' },
  yellow: { base: '#F1C04C', shadow: '#D49E36', tint: '#FCF0CB' },
  green: { base: '#56965F', shadow: '#3F774D', tint: '#D9EBD0' },
  teal: { base: '#349693', shadow: '#247577', tint: '#CDEAE4' },
  blue: { base: '#5289C6', shadow: '#3D6BA6', tint: '#D5E6F6' },
  navy: { base: '#364875', shadow: '#263459', tint: '#D0D9EC' },
  purple: { base: '#8463A6', shadow: '#674A88', tint: '#E5DAF0' },
  pink: { base: '#EE9FB0', shadow: '#D57C94', tint: '#FDE7EA' },
  brown: { base: '#936646', shadow: '#734C34', tint: '#EEDFCB' },
  grey: { base: '#8E949C', shadow: '#6F757F', tint: '#E1E4E8' },
  black: { base: '#3E3E49', shadow: '#292932', tint: '#DBD9DA' },
  white: { base: '#F6F2E9', shadow: '#D8D3CB', tint: '#B4CBDF' },
};

type OutfitColor = Look['outfitColor'];

/** Mid tones, so that both white hair and black hair stand out in a portrait. */
export const BACKDROP_COLORS: Record<OutfitColor, string> = {
  red: '#A9CFCB',
  orange: '#A8CBD9',
  yellow: '#A9CBA6',
  green: '#B7D4AC',
  teal: '#A3D2C8',
  blue: '#AECBE8',
  navy: '#B2BEDD',
  purple: '#C9B8E0',
  pink: '#C3B4DC',
  brown: '#BFC99E',
  grey: '#B0C6D4',
  black: '#D6AFAB',
  white: '#9DBBD8',
};

/** What is worn with each outfit colour: `accent` for sashes and hats, `bottom` for trousers. */
export const MATCHING_COLORS: Record<OutfitColor, { accent: OutfitColor; bottom: OutfitColor }> = {
  red: { accent: 'yellow', bottom: 'navy' },
  orange: { accent: 'teal', bottom: 'navy' },
  yellow: { accent: 'green', bottom: 'blue' },
  green: { accent: 'orange', bottom: 'navy' },
  teal: { accent: 'yellow', bottom: 'black' },
  blue: { accent: 'yellow', bottom: 'brown' },
  navy: { accent: 'red', bottom: 'grey' },
  purple: { accent: 'yellow', bottom: 'black' },
  pink: { accent: 'purple', bottom: 'navy' },
  brown: { accent: 'green', bottom: 'black' },
  grey: { accent: 'navy', bottom: 'black' },
  black: { accent: 'red', bottom: 'grey' },
  white: { accent: 'blue', bottom: 'navy' },
};

export const WHITE = OUTFIT_PALETTE.white;
export const CHARCOAL = OUTFIT_PALETTE.black;
export const LEATHER = OUTFIT_PALETTE.brown;
export const GOLD = OUTFIT_PALETTE.yellow;
export const RED = OUTFIT_PALETTE.red;
export const STRAW: Tone = { base: '#E6C687', shadow: '#C6A05F' };
export const INK = CHARCOAL.shadow;
