import fc from 'fast-check';
import { classifyKana } from '../../scripts/kana/classifyKana';
import { parseKana, readKana } from '../../scripts/kana/readKana';

const VALID_SOURCE = `あ:
  mnemonic: An acrobat loops round a pole.
  example:
    jp: あめ
    en: rain
    picture: cloud-with-rain
`;

describe('readKana', () => {
  const entries = readKana();

  test.each([
    ['hiragana', 'basic', 46],
    ['hiragana', 'voiced', 20],
    ['hiragana', 'semi-voiced', 5],
    ['hiragana', 'small', 9],
    ['katakana', 'basic', 46],
    ['katakana', 'voiced', 21],
    ['katakana', 'semi-voiced', 5],
    ['katakana', 'small', 9],
    ['katakana', 'long-vowel', 1],
  ])('has every %s of the variant %s', (script, variant, expectedCount) => {
    const matches = entries.filter(entry => entry.script === script && entry.variant === variant);
    expect(matches).toHaveLength(expectedCount);
  });

  test('gives each kana a different example word', () => {
    expect(new Set(entries.map(entry => entry.exampleWord.jp)).size).toBe(entries.length);
  });
});

describe('classifyKana', () => {
  test.each([
    ['し', 'shi'],
    ['ぢ', 'ji'],
    ['ヴ', 'vu'],
    ['ッ', 'small tsu'],
    ['ー', 'long vowel'],
  ])('gives %s the romaji "%s"', (glyph, expectedRomaji) => {
    expect(classifyKana(glyph).romaji).toBe(expectedRomaji);
  });
});

describe('parseKana', () => {
  test('derives the optional fields of an example word', () => {
    expect(parseKana(VALID_SOURCE)[0].exampleWord).toMatchObject({ speech: 'あめ', romaji: 'ame' });
  });

  test.each([
    ['an unknown picture', 'cloud-with-rain', 'raincloud', /kana\.yaml:6: .*"raincloud"/],
    ['a word without its kana', 'あめ', 'ゆき', /kana\.yaml:4: .*does not contain あ/],
    ['a word with kanji', 'あめ', 'あ雨', /kana\.yaml:4: .*Expected kana only/],
    ['a missing field', '    en: rain\n', '', /kana\.yaml:3: あ\.example\.en/],
    ['a key that is not a kana', 'あ:', 'a:', /kana\.yaml:1: .*Expected one kana/],
  ])('reports the line and cause of %s', (_description, original, replacement, expectedError) => {
    expect(() => parseKana(VALID_SOURCE.replace(original, replacement))).toThrow(expectedError);
  });

  test('reports the line of a duplicate kana', () => {
    expect(() => parseKana(VALID_SOURCE.repeat(2))).toThrow(/kana\.yaml:7: .*unique/);
  });

  test('reports a file and line wherever the source is truncated', () => {
    const lengths = fc.integer({ min: 0, max: VALID_SOURCE.indexOf('cloud') });
    fc.assert(
      fc.property(lengths, length => {
        expect(() => parseKana(VALID_SOURCE.slice(0, length))).toThrow(/kana\.yaml:\d+: /);
      }),
      { seed: 1 },
    );
  });
});
