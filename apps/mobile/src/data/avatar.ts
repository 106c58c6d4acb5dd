/** The player's avatar. Saves store indexes into these lists, so the lists are append-only. */
import { OUTFIT_COLORS, type Look } from './types/look';

export interface Avatar {
  hair: number;
  face: number;
  outfit: number;
  color: Look['outfitColor'];
  skin: number;
  hairColor: number;
}

export const AVATAR_HAIR_STYLES: readonly Look['hair'][] = [
  'short',
  'bob',
  'side-part',
  'ponytail',
  'spiky',
  'long',
  'wavy',
  'bun',
  'curly',
  'braid',
  'bowl',
  'pigtails',
  'buzz',
  'topknot',
  'bald',
];

export const AVATAR_FACES: readonly Look['face'][] = [
  'round',
  'gentle',
  'bright',
  'sharp',
  'sleepy',
  'freckled',
];

export const AVATAR_OUTFITS: readonly Look['outfit'][] = [
  'hoodie',
  't-shirt',
  'shirt',
  'sweater',
  'cardigan',
  'coat',
  'dress',
  'overalls',
  'tracksuit',
  'yukata',
  'samue',
  'hakama',
];

export const AVATAR_SKIN_TONES: readonly Look['skin'][] = ['fair', 'light', 'tan', 'brown', 'dark'];

export const AVATAR_HAIR_COLORS: readonly Look['hairColor'][] = [
  'black',
  'brown',
  'chestnut',
  'blond',
  'grey',
  'white',
  'pink',
];

export const AVATAR_COLORS: readonly Avatar['color'][] = OUTFIT_COLORS;

export const DEFAULT_AVATAR: Avatar = {
  hair: 0,
  face: 0,
  outfit: 0,
  color: 'green',
  skin: 1,
  hairColor: 1,
};

/** A save synced from a newer release can hold an `index` past the end of `options`. */
function getOption<T>(options: readonly T[], index: number): T {
  return options[index] ?? options[0];
}

export function getAvatarLook(avatar: Avatar): Look {
  return {
    body: 'young-man',
    isAndrogynous: true,
    skin: getOption(AVATAR_SKIN_TONES, avatar.skin),
    face: getOption(AVATAR_FACES, avatar.face),
    hair: getOption(AVATAR_HAIR_STYLES, avatar.hair),
    hairColor: getOption(AVATAR_HAIR_COLORS, avatar.hairColor),
    outfit: getOption(AVATAR_OUTFITS, avatar.outfit),
    outfitColor: avatar.color,
    accessories: ['backpack'],
  };
}
