import { toPronunciation, toRomaji } from '../../src/game/language';

test.each([
  ['とうきょう', 'toukyou'],
  ['スーパー', 'suupaa'],
  ['らーめん', 'raamen'],
  ['きんようび', "kin'youbi"],
  ['おんな', 'onna'],
  ['まっちゃ', 'matcha'],
  ['つづく', 'tsuzuku'],
  ['パーティー', 'paatii'],
  ['カフェ', 'kafe'],
  ['スパゲッティ', 'supagetti'],
])('the romaji of %s is %s', (kana, expected) => {
  expect(toRomaji(kana)).toBe(expected);
});

test.each([
  ['は', 'わ'],
  ['へ', 'え'],
  ['を', 'お'],
  ['には', 'にわ'],
  ['ではありません', 'でわありません'],
])('the particle %s is pronounced %s', (reading, expected) => {
  expect(toPronunciation(reading, true)).toBe(expected);
});

test.each([
  ['はは', 'はは'],
  ['へや', 'へや'],
  ['こんにちは', 'こんにちわ'],
  ['きをつけて', 'きおつけて'],
])('the word %s is pronounced %s', (reading, expected) => {
  expect(toPronunciation(reading, false)).toBe(expected);
});
