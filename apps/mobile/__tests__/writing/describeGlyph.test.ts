import { listGlyphCharacters } from '../../src/data/glyphs';
import { createI18n } from '../../src/i18n';
import { describeGlyph } from '../../src/components/writing/describeGlyph';

const t = createI18n('en').getFixedT('en', 'writing');

test('every character has a prompt in Latin letters that does not show it', () => {
  const faultyGlyphs = listGlyphCharacters().filter(glyph => {
    const { title, detail } = describeGlyph(t, glyph);
    return !/\w/.test(title) || `${title}${detail}`.includes(glyph);
  });
  expect(faultyGlyphs).toEqual([]);
});

test('no two kana share a prompt', () => {
  const kana = listGlyphCharacters().filter(glyph => /[ぁ-ー]/.test(glyph));
  const prompts = kana.map(glyph => JSON.stringify(describeGlyph(t, glyph)));
  expect(new Set(prompts).size).toBe(kana.length);
});

test.each([
  ['ッ', 'small tsu', 'Katakana'],
  ['ぢ', 'ji (di)', 'Hiragana'],
  ['ー', 'long vowel mark', 'Katakana'],
])('%s is asked for as "%s"', (glyph, title, detail) => {
  expect(describeGlyph(t, glyph)).toEqual({ title, detail });
});
