import fc from 'fast-check';
import { listGlyphCharacters } from '../../src/data/glyphs';
import { searchGlyphs } from '../../src/game/search/glyphSearch';
import { createSearchEntry, searchEntries } from '../../src/game/search/search';

const ENTRIES = [
  ['消しゴム', 'けしゴム', 'eraser'],
  ['パンダ', 'パンダ', 'panda'],
  ['パン', 'パン', 'bread'],
  ['天気', 'てんき', 'weather'],
  ['食べる', 'たべる', 'to eat'],
  ['金曜日', 'きんようび', 'Friday'],
  ['スーパー', 'スーパー', 'supermarket'],
  ['月', 'つき', 'moon (in the sky)'],
  ['喫茶店', 'きっさてん', 'café'],
].map(([spelling, reading, meaning]) =>
  createSearchEntry(spelling, { spellings: [spelling], readings: [reading], meanings: [meaning] }),
);

describe('searchEntries', () => {
  test.each([
    ['keshigomu', '消しゴム'],
    ['keshig', '消しゴム'],
    ['ごむ', '消しゴム'],
    ['ﾊﾟﾝ', 'パン'],
    ['ぱん', 'パン'],
    ['pan', 'パン'],
    ['To Eat', '食べる'],
    ['　ＴＡＢＥＲＵ ', '食べる'],
    ['食', '食べる'],
    ["kin'youbi", '金曜日'],
    ['kinnyoubi', '金曜日'],
    ['su-pa-', 'スーパー'],
    ['sūpā', 'スーパー'],
    ['tuki', '月'],
    ['sky', '月'],
    ['cafe', '喫茶店'],
  ])('"%s" finds %s first', (input, expectedSpelling) => {
    expect(searchEntries(ENTRIES, input)[0]).toBe(expectedSpelling);
  });

  test('a meaning does not match in the middle of a word', () => {
    expect(searchEntries(ENTRIES, 'eat')).toEqual(['食べる']);
  });

  test.each(['(', '\\', '%', '.*', "'", '?', '', '  '])('"%s" matches nothing', input => {
    expect(searchEntries(ENTRIES, input)).toEqual([]);
  });

  test('outer spaces change no result', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), input => {
        expect(searchEntries(ENTRIES, ` ${input}　`)).toEqual(searchEntries(ENTRIES, input));
      }),
      { seed: 1 },
    );
  });
});

describe('searchGlyphs', () => {
  test.each(['水', 'みず', 'ミズ', 'ﾐｽﾞ', 'mizu', 'Water'])('"%s" finds 水 first', input => {
    expect(searchGlyphs(input)[0]).toBe('水');
  });

  test('a sound finds both of its kana before any kanji', () => {
    expect(searchGlyphs('si').slice(0, 2)).toEqual(['し', 'シ']);
  });

  test('an on reading is found in hiragana', () => {
    expect(searchGlyphs('すい')).toContain('水');
  });

  test('a kun reading is found with its okurigana', () => {
    expect(searchGlyphs('taberu')).toEqual(['食']);
  });

  test('a word finds each of its kanji once', () => {
    expect(searchGlyphs('日曜日です')).toEqual(['日', '曜']);
  });

  test('every character finds itself', () => {
    const missingGlyphs = listGlyphCharacters().filter(
      glyph => !searchGlyphs(glyph).includes(glyph),
    );
    expect(missingGlyphs).toEqual([]);
  });
});
