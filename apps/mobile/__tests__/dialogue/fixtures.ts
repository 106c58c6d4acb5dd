/** Small builders for tokens, words and progress. */
import type { Token, WordItem } from '../../src/data/types';
import { createToken } from '../../src/game/dialogue/spelling';
import { alignFurigana, toRomaji } from '../../src/game/language';
import { createCollectedProgress } from '../../src/game/review/schedule';

export function buildToken(
  spelling: string,
  reading = spelling,
  fields: Partial<Token> = {},
): Token {
  return { ...createToken(alignFurigana(spelling, reading), toRomaji(reading)), ...fields };
}

export function buildPunctuation(text: string): Token {
  return {
    ...createToken([{ text, reading: null }], ''),
    kind: 'punctuation',
    startsPhrase: false,
  };
}

export function buildWord(jp: string, reading: string): WordItem {
  return {
    id: `word:${jp}`,
    kind: 'word',
    jp,
    reading,
    romaji: toRomaji(reading),
    segments: alignFurigana(jp, reading),
    partOfSpeech: 'noun',
    meanings: [],
    tags: [],
    jlptLevel: 'N5',
    illustration: null,
    exampleIds: [],
    lookAlikeIds: [],
    conjugation: null,
    cityId: 'tokyo',
    audio: null,
  };
}

export function buildItemTable(itemIds: string[], box = 0) {
  return new Map(itemIds.map(itemId => [itemId, { ...createCollectedProgress(itemId, 0), box }]));
}
