import { checkWord, type AuthoredWord } from '../../scripts/content/readings/checkWord';
import { parseEdict } from '../../scripts/content/readings/edict';

const lookUp = parseEdict(`帰る [かえる] /(v5r,vi) to go home/(P)/
勉強 [べんきょう] /(n,vs) study/
机 [つくえ] /(n) desk/
綺麗 [きれい] /(adj-na) (uk) pretty/
林檎 [りんご] /(n) (uk) apple/
東京 [とうきょう] /(n) Tokyo/
東京 [とうけい] /(ok) (n) Tokyo/
Ｔシャツ [ティーシャツ] /(n) T-shirt/
パン /(n) bread/`);

function checkEntry(
  spelling: string,
  reading: string,
  partOfSpeech: AuthoredWord['partOfSpeech'],
  { isUnlisted = false } = {},
) {
  return checkWord({ spelling, reading, partOfSpeech, isUnlisted }, lookUp);
}

test.each([
  ['帰る', 'かえる', 'godan-verb'],
  ['勉強する', 'べんきょうする', 'suru-verb'],
  ['勉強', 'べんきょう', 'noun'],
  ['きれい', 'きれい', 'na-adjective'],
  ['リンゴ', 'リンゴ', 'noun'],
  ['Tシャツ', 'ティーシャツ', 'noun'],
  ['パン', 'パン', null],
] as const)('accepts %s (%s) as %s', (spelling, reading, partOfSpeech) => {
  expect(checkEntry(spelling, reading, partOfSpeech)).toBeNull();
});

test.each([
  ['帰る', 'かえる', 'ichidan-verb', 'EDICT lists it as godan-verb'],
  ['帰る', 'かえる', 'noun', 'EDICT lists it as godan-verb'],
  ['きれい', 'きれい', 'i-adjective', 'EDICT lists it as na-adjective'],
  ['机', 'つくい', 'noun', 'another reading in EDICT: つくえ'],
  ['東京', 'とうけい', 'noun', 'another reading in EDICT: とうきょう.'],
  ['机する', 'つくえする', 'suru-verb', 'is not in EDICT'],
  ['雷門', 'かみなりもん', 'noun', 'is not in EDICT'],
] as const)('rejects %s (%s) as %s', (spelling, reading, partOfSpeech, expected) => {
  expect(checkEntry(spelling, reading, partOfSpeech)).toContain(expected);
});

test('accepts an absent word that is flagged unlisted', () => {
  expect(checkEntry('雷門', 'かみなりもん', 'noun', { isUnlisted: true })).toBeNull();
});

test('rejects the unlisted flag on a word that EDICT has', () => {
  expect(checkEntry('机', 'つくえ', 'noun', { isUnlisted: true })).toContain(
    'Remove its "unlisted" flag',
  );
});
