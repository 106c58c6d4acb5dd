import fc from 'fast-check';
import { readNumber } from '../../src/game/language';

test.each([
  [11, '十一', 'じゅういち'],
  [100, '百', 'ひゃく'],
  [604, '六百四', 'ろっぴゃくよん'],
  [3800, '三千八百', 'さんぜんはっぴゃく'],
  [18_300, '一万八千三百', 'いちまんはっせんさんびゃく'],
  [10_000_000, '一千万', 'いっせんまん'],
])('%d is written %s and read %s', (value, spelling, reading) => {
  expect(readNumber(value)).toEqual({ spelling, reading });
});

test.each([
  ['円', 'いちえん にえん さんえん よえん ごえん ろくえん ななえん はちえん きゅうえん じゅうえん'],
  ['時', 'いちじ にじ さんじ よじ ごじ ろくじ しちじ はちじ くじ じゅうじ'],
  [
    '分',
    'いっぷん にふん さんぷん よんぷん ごふん ろっぷん ななふん はっぷん きゅうふん じゅっぷん',
  ],
  ['人', 'ひとり ふたり さんにん よにん ごにん'],
  ['つ', 'ひとつ ふたつ みっつ よっつ いつつ むっつ ななつ やっつ ここのつ'],
  [
    '本',
    'いっぽん にほん さんぼん よんほん ごほん ろっぽん ななほん はっぽん きゅうほん じゅっぽん',
  ],
  ['個', 'いっこ にこ さんこ よんこ ごこ ろっこ ななこ はっこ きゅうこ じゅっこ'],
  ['匹', 'いっぴき にひき さんびき よんひき ごひき ろっぴき'],
  ['杯', 'いっぱい にはい さんばい よんはい ごはい ろっぱい'],
  ['歳', 'いっさい にさい さんさい よんさい ごさい ろくさい ななさい はっさい'],
  ['日', 'ついたち ふつか みっか よっか いつか むいか なのか ようか ここのか とおか'],
  ['月', 'いちがつ にがつ さんがつ しがつ ごがつ ろくがつ しちがつ はちがつ くがつ'],
  ['年', 'いちねん にねん さんねん よねん'],
  ['回', 'いっかい にかい さんかい よんかい ごかい ろっかい'],
  ['階', 'いっかい にかい さんがい よんかい ごかい ろっかい'],
] as const)('counts from 1 with %s', (counter, readings) => {
  const expected = readings.split(' ');
  expect(expected.map((_, index) => readNumber(index + 1, counter).reading)).toEqual(expected);
});

test.each([
  [12, '人', 'じゅうににん'],
  [20, '歳', 'はたち'],
  [30, '歳', 'さんじゅっさい'],
  [19, '日', 'じゅうくにち'],
  [20, '日', 'はつか'],
  [24, '日', 'にじゅうよっか'],
  [300, '本', 'さんびゃっぽん'],
  [1000, '本', 'せんぼん'],
] as const)('%d%s is read %s', (value, counter, expected) => {
  expect(readNumber(value, counter).reading).toBe(expected);
});

test.each([
  [10, 'つ'],
  [13, '月'],
  [-1, '円'],
  [1.5, '円'],
  [1e8, '円'],
] as const)('rejects %d%s', (value, counter) => {
  expect(() => readNumber(value, counter)).toThrow(RangeError);
});

test('every supported value has a reading in hiragana', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 99_999_999 }), value => {
      expect(readNumber(value, '本').reading).toMatch(/^[ぁ-ん]+$/);
    }),
    { seed: 1 },
  );
});
