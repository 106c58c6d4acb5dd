import fc from 'fast-check';
import { getItem, listItems } from '../../src/data/items';
import { buildQuestion } from '../../src/game/questions/buildQuestion';
import { isCorrectResponse } from '../../src/game/questions/grading';
import type { QuestionType } from '../../src/game/questions/questionTypes';
import { compareTexts, findClosestReading } from '../../src/game/questions/textDifference';
import { convertTypedText, findTypedReading } from '../../src/game/questions/typedAnswers';
import { createContext, KANA_IDS } from './fixtures';

test.each([
  ["kin'youbi", 'きんようび'],
  ['kin’youbi', 'きんようび'],
  ['kinnyoubi', 'きんようび'],
  ['onna', 'おんな'],
  ['onnna', 'おんな'],
  ['tenninn', 'てんいん'],
  ['konnyaku', 'こんにゃく'],
  ['shimbun', 'しんぶん'],
  ['suupaa', 'スーパー'],
  ['su-pa-', 'スーパー'],
  ['sūpā', 'スーパー'],
  ['kōhī', 'コーヒー'],
  ['tōkyō', 'とうきょう'],
  ['paatii', 'パーティー'],
  ['si', 'し'],
  ['shi', 'し'],
  ['tu', 'つ'],
  ['tsu', 'つ'],
  ['hu', 'ふ'],
  ['fu', 'ふ'],
  ['matcha', 'まっちゃ'],
  ['mittu', 'みっつ'],
  ['NEKO', 'ねこ'],
  ['ｎｅｋｏ', 'ねこ'],
  [' neko\u3000', 'ねこ'],
  ['o', 'を'],
  ['wo', 'を'],
  ['ji', 'ぢ'],
  ['di', 'ぢ'],
  ['nn', 'ん'],
  ['konnichiwa', 'こんにちは'],
  ['konnichiha', 'こんにちは'],
  ['ぱん', 'パン'],
  ['ﾊﾟﾝ', 'パン'],
  ['ぱｎ', 'パン'],
])('"%s" is right for %s', (text, reading) => {
  expect(findTypedReading(text, [reading])).toBe(reading);
});

test.each([
  ['supa', 'スーパー'],
  ['びよういん', 'びょういん'],
  ['きて', 'きって'],
  ['kinyoubi', 'きんようび'],
  ['ona', 'おんな'],
  ['wo', 'お'],
  ['di', 'じ'],
  ['', 'あ'],
])('"%s" is wrong for %s', (text, reading) => {
  expect(findTypedReading(text, [reading])).toBeUndefined();
});

test('every word and sounded kana accepts the romaji that the app shows for it', () => {
  const rejectedIds = listItems()
    .filter(item => item.kind === 'word' || (item.kind === 'kana' && item.audio !== null))
    .filter(item => findTypedReading(item.romaji, [item.reading]) === undefined)
    .map(item => item.id);
  expect(rejectedIds).toEqual([]);
});

test.each<[string, string, QuestionType]>([
  ['nichi', 'kanji:日', 'kanji-typing'],
  ['jitsu', 'kanji:日', 'kanji-typing'],
  ['hi', 'kanji:日', 'kanji-typing'],
  ['か', 'kanji:日', 'kanji-typing'],
  ['nani', 'word:何', 'word-typing'],
])('the listed reading "%s" is right for %s', (text, itemId, type) => {
  const question = buildQuestion(getItem(itemId), [type], createContext(KANA_IDS));
  expect(question && isCorrectResponse(question, { format: 'typing', text })).toBe(true);
});

test.each([
  ['tab', 'hiragana', 'たb'],
  ['tabe', 'hiragana', 'たべ'],
  ['onna', 'hiragana', 'おんな'],
  ['suupaa', 'katakana', 'スーパー'],
  ['paatii', 'katakana', 'パーティー'],
  ['takus', 'katakana', 'タクs'],
  ['KA', 'romaji', 'ka'],
] as const)('"%s" is shown in %s as %s', (text, script, expected) => {
  expect(convertTypedText(text, script)).toBe(expected);
});

test.each([
  ['びよういん', 'びょういん', ['よ'], ['ょ']],
  ['きて', 'きって', [], ['っ']],
])('the difference between %s and %s is marked', (actual, expected, actualMarks, expectedMarks) => {
  const { actualParts, expectedParts } = compareTexts(actual, expected);
  const marks = [actualParts, expectedParts].map(parts =>
    parts.filter(part => part.isDifferent).map(part => part.text),
  );
  expect(marks).toEqual([actualMarks, expectedMarks]);
});

test('a miss is compared with the accepted reading that it came closest to', () => {
  expect(findClosestReading('うも', ['かい', 'うみ'])).toBe('うみ');
});

test('the compared parts of any typed text spell that text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      const converted = convertTypedText(text, 'katakana');
      const { actualParts } = compareTexts(converted, 'スーパー');
      expect(actualParts.map(part => part.text).join('')).toBe(converted);
    }),
    { seed: 5 },
  );
});
