/** The mapping from a saved avatar to a look. */
import {
  AVATAR_FACES,
  AVATAR_HAIR_COLORS,
  AVATAR_HAIR_STYLES,
  AVATAR_OUTFITS,
  AVATAR_SKIN_TONES,
  DEFAULT_AVATAR,
  getAvatarLook,
} from '../../src/data/avatar';

test('each index selects its option', () => {
  const look = getAvatarLook({ hair: 1, face: 2, outfit: 3, color: 'red', skin: 4, hairColor: 5 });
  expect(look).toMatchObject({
    hair: 'bob',
    face: 'bright',
    outfit: 'sweater',
    outfitColor: 'red',
    skin: 'dark',
    hairColor: 'white',
  });
});

test('an index past the end of a list selects the first option', () => {
  expect(getAvatarLook({ ...DEFAULT_AVATAR, hair: 999 }).hair).toBe(AVATAR_HAIR_STYLES[0]);
});

test('the avatar has an androgynous body', () => {
  expect(getAvatarLook(DEFAULT_AVATAR).isAndrogynous).toBe(true);
});

test.each([
  [
    'hair',
    AVATAR_HAIR_STYLES,
    'short bob side-part ponytail spiky long wavy bun curly braid bowl pigtails buzz topknot bald',
  ],
  ['face', AVATAR_FACES, 'round gentle bright sharp sleepy freckled'],
  [
    'outfit',
    AVATAR_OUTFITS,
    'hoodie t-shirt shirt sweater cardigan coat dress overalls tracksuit yukata samue hakama',
  ],
  ['skin', AVATAR_SKIN_TONES, 'fair light tan brown dark'],
  ['hairColor', AVATAR_HAIR_COLORS, 'black brown chestnut blond grey white pink'],
])('saved %s indexes keep their meaning', (_field, options, releasedOptions) => {
  const expectedPrefix = releasedOptions.split(' ');
  expect(options.slice(0, expectedPrefix.length)).toEqual(expectedPrefix);
});
