import { needsWordCoaching } from '../../src/game/dialogue/coaching';
import { getDisplayedSpelling } from '../../src/game/dialogue/spelling';
import {
  getLessonMode,
  hasEnglishByDefault,
  hasFuriganaByDefault,
  needsRomaji,
} from '../../src/game/difficulty';
import { createProgressTable, createWord } from '../support/items';

test.each([
  ['easy', true, true, 'full'],
  ['normal', true, false, 'test-optional'],
  ['hard', false, false, 'test-first'],
] as const)('%s: furigana %s, English %s, lessons %s', (difficulty, ...expected) => {
  expect([
    hasFuriganaByDefault(difficulty),
    hasEnglishByDefault(difficulty),
    getLessonMode(difficulty),
  ]).toEqual(expected);
});

describe('needsRomaji', () => {
  const kanaIds = ['kana:あ', 'kana:お'];

  test.each(['easy', 'normal', 'hard'] as const)(
    '%s keeps romaji while one kana is untaught',
    difficulty => {
      expect(needsRomaji('あか', difficulty, createProgressTable(kanaIds, 5))).toBe(true);
    },
  );

  test.each([
    ['easy', 1, true],
    ['easy', 2, false],
    ['normal', 0, false],
    ['hard', 0, false],
  ] as const)('%s with every kana in box %i gives %s', (difficulty, box, expected) => {
    expect(needsRomaji('あお', difficulty, createProgressTable(kanaIds, box))).toBe(expected);
  });

  test('a small kana must be collected too', () => {
    expect(needsRomaji('しゃ', 'hard', createProgressTable(['kana:し', 'kana:や']))).toBe(true);
  });

  test('hiragana does not stand for katakana', () => {
    expect(needsRomaji('アオ', 'hard', createProgressTable(kanaIds))).toBe(true);
  });
});

test.each([
  ['日本', 'にほん', '', 'にほん'],
  ['日本', 'にほん', '日', 'にほん'],
  ['日本', 'にほん', '日本', '日本'],
  ['消しゴム', 'けしゴム', '', 'けしゴム'],
  ['時々', 'ときどき', '時', '時々'],
  ['パン', 'パン', '', 'パン'],
])('%s (%s) with the kanji "%s" collected is shown as %s', (jp, reading, kanji, expected) => {
  const items = createProgressTable(Array.from(kanji, glyph => `kanji:${glyph}`));
  expect(getDisplayedSpelling(createWord(jp, reading, ''), items)).toBe(expected);
});

test.each([
  [['kana:あ', 'kana:い', 'word:青', 'word:赤'], true],
  [['word:青', 'word:赤', 'word:駅'], false],
])('word coaching with %j collected is %s', (itemIds, expected) => {
  expect(needsWordCoaching(createProgressTable(itemIds))).toBe(expected);
});
