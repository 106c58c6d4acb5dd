/** A word of a sentence after lookup, before it is spelled for one point of the story. */
import type { Token } from '../../../src/data/types';
import type { WrittenForm } from '../../../src/game/language';

export interface ResolvedToken extends WrittenForm, Omit<Token, 'segments' | 'romaji'> {
  /** The words that a number is made of: 三 and 百 in 三百円. */
  numeralIds: string[];
  isParticle: boolean;
  isSpokenFromKana: boolean;
}

export function createToken(
  { spelling, reading }: WrittenForm,
  overrides: Partial<ResolvedToken> = {},
): ResolvedToken {
  return {
    kind: 'word',
    spelling,
    reading,
    itemId: null,
    forms: [],
    grammarIds: [],
    gloss: null,
    startsPhrase: true,
    numeralIds: [],
    isParticle: false,
    isSpokenFromKana: false,
    ...overrides,
  };
}
