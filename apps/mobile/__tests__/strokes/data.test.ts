/** The generated stroke models and KANJIDIC facts. */
import { getGlyph, hasGlyph, listGlyphCharacters } from '../../src/data/glyphs';
import { findKanjiReference, listKanjiReferences } from '../../src/data/kanjiReference';

test('177 kana, 々 and the 2,136 jōyō kanji have stroke models', () => {
  expect(listGlyphCharacters()).toHaveLength(177 + 1 + 2136);
});

test.each(['A', '', 'constructor'])('%j has no stroke model', character => {
  expect(hasGlyph(character)).toBe(false);
  expect(() => getGlyph(character)).toThrow('no stroke data');
});

test.each([
  ['り', 2],
  ['き', 4],
  ['さ', 3],
])('%s has %i handwritten strokes and a note on its printed form', (character, strokeCount) => {
  const { strokes, printedFormNote } = getGlyph(character);
  expect(strokes).toHaveLength(strokeCount);
  expect(printedFormNote).toContain(character);
});

test.each([
  ['水', ['hook', 'sweep', 'sweep', 'sweep']],
  ['氷', ['hook', 'stop', 'sweep', 'sweep', 'sweep']],
  ['げ', ['hook', 'stop', 'sweep', 'stop', 'stop']],
  ['ッ', ['stop', 'stop', 'sweep']],
])('the strokes of %s end in %j', (character, endings) => {
  expect(getGlyph(character).strokes.map(stroke => stroke.ending)).toEqual(endings);
});

test('a component that is written in two parts is listed once', () => {
  expect(getGlyph('国').components).toEqual([
    { element: '囗', strokeIndices: [0, 1, 7] },
    { element: '玉', strokeIndices: [2, 3, 4, 5, 6] },
  ]);
});

test('a kanji has its readings, meanings, grade and level', () => {
  expect(findKanjiReference('食')).toMatchObject({
    onReadings: expect.arrayContaining(['ショク']),
    kunReadings: expect.arrayContaining(['た.べる']),
    meanings: ['eat', 'food'],
    grade: 2,
    jlptLevel: 'N5',
  });
});

test('no kanji lacks a meaning or a reading', () => {
  const incomplete = listKanjiReferences().filter(
    ({ meanings, onReadings, kunReadings }) =>
      meanings.length === 0 || onReadings.length + kunReadings.length === 0,
  );
  expect(incomplete).toEqual([]);
});
