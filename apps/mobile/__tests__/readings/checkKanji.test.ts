import { checkKanji } from '../../scripts/content/readings/checkKanji';
import { readKanjiReferences } from '../../scripts/strokes/kanjidic';

function checkReadings(glyph: string, onReadings: string[], kunReadings: string[]) {
  return checkKanji(glyph, { onReadings, kunReadings }, readKanjiReferences().get(glyph));
}

test('accepts a subset of the listed readings, without affix hyphens', () => {
  expect(checkReadings('日', ['ニチ'], ['ひ', 'か'])).toEqual([]);
});

test('rejects a kun reading that is given as an on reading', () => {
  expect(checkReadings('山', ['ヤマ'], [])).toEqual([
    expect.stringContaining('no on reading ヤマ'),
  ]);
});

test('rejects a misplaced okurigana dot', () => {
  expect(checkReadings('食', [], ['たべ.る'])).toEqual([expect.stringContaining('た.べる')]);
});

test('rejects a kanji outside the jōyō list', () => {
  expect(checkReadings('鯛', [], ['たい'])).toEqual(['鯛 is not a jōyō kanji.']);
});
