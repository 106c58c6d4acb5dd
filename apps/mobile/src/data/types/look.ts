/** The parts that a person is drawn from. Authors name them; the people kit draws them. */

export const BODY_TYPES = [
  'girl',
  'boy',
  'young-woman',
  'young-man',
  'woman',
  'man',
  'older-woman',
  'older-man',
] as const;

export const EXPRESSIONS = ['neutral', 'happy', 'surprised', 'worried', 'sad', 'stern'] as const;

export const HAIR_STYLES = [
  'short',
  'side-part',
  'spiky',
  'buzz',
  'wavy',
  'curly',
  'bowl',
  'receding',
  'bald',
  'bob',
  'long',
  'ponytail',
  'pigtails',
  'braid',
  'bun',
  'topknot',
] as const;

export const HAIR_COLORS = [
  'black',
  'brown',
  'chestnut',
  'blond',
  'grey',
  'white',
  'pink',
] as const;

export const SKIN_TONES = ['fair', 'light', 'tan', 'brown', 'dark'] as const;

export const FACES = ['round', 'gentle', 'bright', 'sharp', 'sleepy', 'freckled'] as const;

export const OUTFITS = [
  't-shirt',
  'shirt',
  'sweater',
  'hoodie',
  'cardigan',
  'dress',
  'coat',
  'suit',
  'tracksuit',
  'apron',
  'chef',
  'overalls',
  'staff-uniform',
  'school-uniform',
  'lab-coat',
  'scrubs',
  'kimono',
  'yukata',
  'happi',
  'samue',
  'hakama',
  'shrine-robe',
  'monk-robe',
  'master-robe',
] as const;

export const OUTFIT_COLORS = [
  'red',
  'orange',
  'yellow',
  'green',
  'teal',
  'blue',
  'navy',
  'purple',
  'pink',
  'brown',
  'grey',
  'black',
  'white',
] as const;

export const ACCESSORIES = [
  'glasses',
  'round-glasses',
  'sunglasses',
  'moustache',
  'beard',
  'cap',
  'uniform-cap',
  'straw-hat',
  'beanie',
  'helmet',
  'headband',
  'headscarf',
  'hairpin',
  'headphones',
  'scarf',
  'bow-tie',
  'towel',
  'backpack',
  'shoulder-bag',
  'camera',
  'cane',
  'umbrella',
  'fan',
  'book',
  'broom',
  'brush',
] as const;

export type BodyType = (typeof BODY_TYPES)[number];
export type Expression = (typeof EXPRESSIONS)[number];

export interface Look {
  body: BodyType;
  skin: (typeof SKIN_TONES)[number];
  face: (typeof FACES)[number];
  hair: (typeof HAIR_STYLES)[number];
  hairColor: (typeof HAIR_COLORS)[number];
  outfit: (typeof OUTFITS)[number];
  outfitColor: (typeof OUTFIT_COLORS)[number];
  accessories: (typeof ACCESSORIES)[number][];
  /** Replaces `body` with a young adult of no particular gender. The player's avatar sets it. */
  isAndrogynous?: boolean;
}
