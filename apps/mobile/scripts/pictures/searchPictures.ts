/** Prints the picture names that contain each argument: `tsx searchPictures.ts rice tea`. */
import { listPictureNames } from './pictureLibrary';

const SKIN_TONE_SUFFIX = /-(light|medium|dark)$/;

const allNames = new Set(listPictureNames());
const baseNames = [...allNames].filter(name => !isSkinToneVariant(name));

function isSkinToneVariant(name: string): boolean {
  return SKIN_TONE_SUFFIX.test(name) && allNames.has(name.replace(SKIN_TONE_SUFFIX, '-dark'));
}

for (const query of process.argv.slice(2)) {
  const matches = baseNames.filter(name => name.includes(query.toLowerCase()));
  console.log(`${query}: ${matches.join(', ') || 'no match'}`);
}
