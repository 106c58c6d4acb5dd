import {
  assertPronunciation,
  findMisreadToken,
  listExpectedMoras,
} from '../../scripts/voice/phonemes';
import { getRecordedTrace, parseTokens } from './fixtures';

function findMisreadSpelling(authoredText: string) {
  const tokens = parseTokens(authoredText);
  const index = findMisreadToken(
    tokens,
    getRecordedTrace(tokens.map(token => token.spelling).join('')),
  );
  return index === null ? null : tokens[index].spelling;
}

test('devoiced vowels match their voiced spelling', () => {
  expect(findMisreadSpelling('母:はは は:わ 花:はな が 好き:すき です 。')).toBeNull();
});

test('ou and ei match the long vowels that are spoken', () => {
  expect(
    findMisreadSpelling('先生:せんせい は:わ 東京:とうきょう へ:え 行く:いく と 言う:いう'),
  ).toBeNull();
});

test('ー, っ and loanword syllables match', () => {
  expect(findMisreadSpelling('コーヒー と カフェラテ を 一杯:いっぱい')).toBeNull();
});

test('a particle spoken as wa does not match an authored ha', () => {
  expect(findMisreadSpelling('母:はは は:は 花:はな が 好き:すき です 。')).toBe('は');
});

test('a long vowel does not match a short one', () => {
  expect(findMisreadSpelling('コーヒー:コヒー と カフェラテ を 一杯:いっぱい')).toBe('コーヒー');
});

test('extra moras at the end are attributed to the last spoken token', () => {
  expect(findMisreadSpelling('母:はは は:わ 花:はな が 好き:すき です:で 。')).toBe('です');
});

test('a small vowel that only prolongs is a mora of its own', () => {
  expect(listExpectedMoras(parseTokens('ねぇ フェ'))).toEqual(['ne', 'e', 'fe']);
});

test('a mismatch reports the expected and the spoken moras', () => {
  expect(() => assertPronunciation(parseTokens('日本:にほん'), getRecordedTrace('日本'))).toThrow(
    '"日本" is not spoken as "にほん"\n  expected: ni ho N\n  spoken:   ni cl po N',
  );
});
