/** Builders for tokens. */
import type { Token } from '../../src/data/types';
import { createToken } from '../../src/game/dialogue/spelling';
import { alignFurigana, toRomaji } from '../../src/game/language';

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
