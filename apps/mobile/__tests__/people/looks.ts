/** Looks shared by the people tests. */
import fc from 'fast-check';
import {
  ACCESSORIES,
  BODY_TYPES,
  FACES,
  HAIR_COLORS,
  HAIR_STYLES,
  OUTFIT_COLORS,
  OUTFITS,
  SKIN_TONES,
  type Look,
} from '../../src/data/types/look';

export const BASE_LOOK: Look = {
  body: 'woman',
  skin: 'light',
  face: 'round',
  hair: 'short',
  hairColor: 'black',
  outfit: 'shirt',
  outfitColor: 'teal',
  accessories: [],
};

export function createLookArbitrary(maxAccessoryCount: number): fc.Arbitrary<Look> {
  return fc.record({
    body: fc.constantFrom(...BODY_TYPES),
    skin: fc.constantFrom(...SKIN_TONES),
    face: fc.constantFrom(...FACES),
    hair: fc.constantFrom(...HAIR_STYLES),
    hairColor: fc.constantFrom(...HAIR_COLORS),
    outfit: fc.constantFrom(...OUTFITS),
    outfitColor: fc.constantFrom(...OUTFIT_COLORS),
    accessories: fc.subarray([...ACCESSORIES], { maxLength: maxAccessoryCount }),
  });
}
