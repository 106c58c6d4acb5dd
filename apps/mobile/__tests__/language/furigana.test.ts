import fc from 'fast-check';
import { readKanjiReadings } from '../../scripts/strokes/kanjidic';
import { alignFurigana } from '../../src/game/language';

function formatFurigana(spelling: string, reading: string) {
  return alignFurigana(spelling, reading, readKanjiReadings)
    .map(segment => (segment.reading ? `[${segment.text}|${segment.reading}]` : segment.text))
    .join('');
}

test.each([
  ['飼い犬', 'かいいぬ', '[飼|か]い[犬|いぬ]'],
  ['食べ物', 'たべもの', '[食|た]べ[物|もの]'],
  ['お茶', 'おちゃ', 'お[茶|ちゃ]'],
  ['五つ', 'いつつ', '[五|いつ]つ'],
  ['消しゴム', 'けしごむ', '[消|け]しゴム'],
  ['コーヒー', 'コーヒー', 'コーヒー'],
])('%s has furigana over its kanji only', (spelling, reading, expected) => {
  expect(formatFurigana(spelling, reading)).toBe(expected);
});

test.each([
  ['今日', 'きょう'],
  ['大人', 'おとな'],
  ['神戸', 'こうべ'],
  ['明日', 'あした'],
  ['時計', 'とけい'],
  ['二十歳', 'はたち'],
])('%s has one reading over the whole word', (spelling, reading) => {
  expect(formatFurigana(spelling, reading)).toBe(`[${spelling}|${reading}]`);
});

test.each([
  ['電車', 'でんしゃ', '[電|でん][車|しゃ]'],
  ['手紙', 'てがみ', '[手|て][紙|がみ]'],
  ['学校', 'がっこう', '[学|がっ][校|こう]'],
  ['切符', 'きっぷ', '[切|きっ][符|ぷ]'],
  ['受付', 'うけつけ', '[受|うけ][付|つけ]'],
  ['時々', 'ときどき', '[時|とき][々|どき]'],
])('the compound %s is split per kanji', (spelling, reading, expected) => {
  expect(formatFurigana(spelling, reading)).toBe(expected);
});

test('an indivisible word stays whole inside a compound', () => {
  expect(formatFurigana('日本人', 'にほんじん')).toBe('[日本|にほん][人|じん]');
});

test('a compound stays whole without kanji readings', () => {
  expect(alignFurigana('電車', 'でんしゃ')).toEqual([{ text: '電車', reading: 'でんしゃ' }]);
});

test('rejects a reading that lacks the kana of the spelling', () => {
  expect(() => alignFurigana('食べる', 'のむ')).toThrow('does not fit the spelling');
});

test('segments always join back into the spelling and the reading', () => {
  const part = fc.constantFrom(
    ['犬', 'いぬ'],
    ['飼', 'か'],
    ['今日', 'きょう'],
    ['い', 'い'],
    ['(', '('],
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 6 }), parts => {
      const spelling = parts.map(([text]) => text).join('');
      const reading = parts.map(([, kana]) => kana).join('');
      const segments = alignFurigana(spelling, reading, readKanjiReadings);
      expect(segments.map(segment => segment.text).join('')).toBe(spelling);
      expect(segments.map(segment => segment.reading ?? segment.text).join('')).toBe(reading);
    }),
    { seed: 1 },
  );
});
