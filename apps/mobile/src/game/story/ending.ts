/** What the ending draws from the story: the seals, their message and the road back. */
import {
  getBoss,
  getConversation,
  getDistrict,
  getEnding,
  getLine,
  getSign,
  listCities,
} from '../../data/story';
import type { Boss, DialogueLine, Sign } from '../../data/types';

export const NINTH_SEAL_GLYPH = '道';

/** In route order. */
export function listBosses(): Boss[] {
  return listCities().map(city => getBoss(city.bossId));
}

function getSpokenKana({ tokens }: DialogueLine): string {
  return tokens.map(token => (token.kind === 'punctuation' ? '' : token.reading)).join('');
}

/** The ceremony's last line that consists of the seals' readings. An earlier one spells them out. */
export function getSealMessage(): DialogueLine {
  const reading = listBosses()
    .map(boss => boss.seal.reading)
    .join('');
  const { id, lineIds } = getConversation(getEnding().ceremonyConversationId);
  const message = lineIds
    .map(getLine)
    .filter(line => getSpokenKana(line) === reading)
    .at(-1);
  if (!message) {
    throw new RangeError(`Conversation "${id}" has no line with the reading "${reading}"`);
  }
  return message;
}

/** From the last district of the last city to the first district of the first. */
export function listSignsInReverse(): Sign[] {
  return listCities()
    .flatMap(city => city.districtIds)
    .flatMap(districtId => getDistrict(districtId).signId ?? [])
    .map(getSign)
    .reverse();
}
