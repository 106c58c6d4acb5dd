/** The shared palette, and the tones derived from a base colour. Colours are `#RRGGBB`. */

export const COLORS = {
  ink: '#2B2A35',
  white: '#FDF9F0',
  paper: '#F8EED6',
  plaster: '#F3E9D6',
  ochre: '#E3BE84',
  paleWood: '#D6A96E',
  wood: '#A06C45',
  darkWood: '#5C3F33',
  interior: '#43302F',
  lamplight: '#FFDC94',
  tile: '#586478',
  copper: '#6FAA98',
  stone: '#B9B4AA',
  concrete: '#D9D4CB',
  steel: '#46525E',
  glass: '#8DB9CF',
  brick: '#BC5540',
  vermilion: '#D9472F',
  red: '#C4372F',
  orange: '#EA8A3E',
  gold: '#EDB845',
  leaf: '#6AA35B',
  pine: '#3D7656',
  grass: '#9CC06B',
  teal: '#2F8583',
  water: '#63AEBB',
  blue: '#3F7DB8',
  indigo: '#2F4673',
  purple: '#775691',
  pink: '#F2A2B4',
} as const;

/** Translucent fills that darken or lighten whatever lies under them. */
export const SHADOW = '#2A204A30';
export const HIGHLIGHT = '#FFFFFF38';

/** The red, green and blue channels, from 0 to 255. */
export function parseColor(color: string): number[] {
  if (!/^#[0-9a-f]{6}$/i.test(color)) {
    throw new RangeError(`parseColor: color "${color}" is not in #RRGGBB form`);
  }
  return [...Buffer.from(color.slice(1), 'hex')];
}

/** `amount` 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, amount: number): string {
  const ends = parseColor(to);
  const channels = parseColor(from).map((start, index) =>
    Math.round(start + (ends[index] - start) * amount),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Shadows lean to violet, which keeps them from looking grey. */
export function shadeColor(color: string, amount = 0.2): string {
  return mixColors(color, '#2A2040', amount);
}

export function tintColor(color: string, amount = 0.22): string {
  return mixColors(color, '#FFF8E4', amount);
}
