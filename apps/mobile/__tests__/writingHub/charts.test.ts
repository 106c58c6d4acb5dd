import { layOutGridRows, listGlyphs } from '../../src/components/glyph/gridRows';
import { isMissingFromFont } from '../../src/data/fontCoverage';
import { getGlyph, listGlyphCharacters } from '../../src/data/glyphs';
import { findKanjiReference } from '../../src/data/kanjiReference';
import { toRomaji } from '../../src/game/language';
import {
  getGlyphScript,
  KANA_COLUMN_COUNT,
  KANJI_GROUPS,
  listGroupKanji,
  listKanaSections,
} from '../../src/game/writing/charts';
import { ORDER_RULES } from '../../src/game/writing/orderRules';

const KANA_SECTIONS = [...listKanaSections('hiragana'), ...listKanaSections('katakana')];

test('the kana charts hold exactly the characters that are not kanji', () => {
  const expectedGlyphs = listGlyphCharacters().filter(glyph => !findKanjiReference(glyph));
  const glyphs = KANA_SECTIONS.flatMap(({ cells }) => listGlyphs(cells));
  expect(new Set(glyphs)).toEqual(new Set(expectedGlyphs));
});

test('every basic and voiced kana but ん is in the column of its vowel', () => {
  const misplacedGlyphs = KANA_SECTIONS.filter(({ name }) => name === 'basic' || name === 'voiced')
    .flatMap(({ cells }) => cells)
    .filter(
      (glyph, index) => glyph && !toRomaji(glyph).endsWith('aiueo'[index % KANA_COLUMN_COUNT]),
    );
  expect(misplacedGlyphs).toEqual(['ん', 'ン']);
});

test.each([
  ['JLPT levels', 'string'],
  ['school grades', 'number'],
])('the %s hold 2,136 kanji', (_, groupType) => {
  const groups = KANJI_GROUPS.filter(group => typeof group === groupType);
  expect(groups.flatMap(listGroupKanji)).toHaveLength(2136);
});

test.each([
  ['ゖ', 'hiragana'],
  ['ヺ', 'katakana'],
  ['ー', 'katakana'],
  ['々', 'kanji'],
  ['𠮟', 'kanji'],
])('the script of %s is %s', (glyph, expectedScript) => {
  expect(getGlyphScript(glyph)).toBe(expectedScript);
});

test('only 牙 is missing from the bundled font', () => {
  expect(listGlyphCharacters().filter(isMissingFromFont)).toEqual(['牙']);
});

test.each(ORDER_RULES.filter(({ name }) => name.endsWith('Last')))(
  'the examples of $name highlight their last stroke',
  ({ examples }) => {
    for (const { glyph, strokeIndices } of examples) {
      expect(strokeIndices.at(-1)).toBe(getGlyph(glyph).strokes.length - 1);
    }
  },
);

test('grid rows are padded to the column count and placed under their heading', () => {
  const metrics = { columnCount: 2, headingHeight: 10, cellHeight: 50 };
  expect(layOutGridRows([{ title: 'Numbers', cells: ['一', '二', '三'] }], metrics)).toMatchObject([
    { cells: null, offset: 0 },
    { cells: ['一', '二'], offset: 10 },
    { cells: ['三', null], offset: 60 },
  ]);
});
