import type { Token } from '../../src/data/types';
import { createToken } from '../../src/game/dialogue/spelling';
import { countLetterWords, isSentenceReadable, isTokenReadable } from '../../src/game/story/letter';
import { createProgressTable } from '../support/items';

function buildToken(text: string, fields: Partial<Token>): Token {
  return { ...createToken([{ text, reading: null }], ''), ...fields };
}

const noun = buildToken('ふで', { itemId: 'word:筆' });
const copula = buildToken('です', { itemId: 'grammar:desu' });
const sentence = { tokens: [noun, copula, buildToken('。', { kind: 'punctuation' })] };

test('a sentence is readable only when all of its words are collected', () => {
  expect(isSentenceReadable(sentence, createProgressTable(['word:筆']))).toBe(false);
  expect(isSentenceReadable(sentence, createProgressTable(['word:筆', 'grammar:desu']))).toBe(true);
});

test('a conjugated word also needs its grammar point', () => {
  const verb = buildToken('よみます', { itemId: 'word:読む', grammarIds: ['grammar:masu'] });
  expect(isTokenReadable(verb, createProgressTable(['word:読む']))).toBe(false);
});

test('a name needs its kana', () => {
  const name = buildToken('ふみ', { kind: 'name' });
  expect(isTokenReadable(name, createProgressTable(['kana:ふ']))).toBe(false);
  expect(isTokenReadable(name, createProgressTable(['kana:ふ', 'kana:み']))).toBe(true);
});

test('punctuation is not counted as a word', () => {
  expect(countLetterWords([sentence], createProgressTable(['word:筆']))).toEqual({
    readableCount: 1,
    totalCount: 2,
  });
});
