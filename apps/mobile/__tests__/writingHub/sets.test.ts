import fc from 'fast-check';
import { createSeededRandom } from '../../scripts/seededRandom';
import { createCollectedProgress } from '../../src/game/review/schedule';
import type { GlyphProgress } from '../../src/game/writing/progress';
import { getSampleText } from '../../src/game/writing/sampleWords';
import {
  drawWordSet,
  getWordLevel,
  listCollectedWords,
  listExampleWords,
  listWeakestGlyphs,
  WORD_SET_SIZE,
} from '../../src/game/writing/sets';
import { createProgressTable } from '../support/items';

const FLAWLESS_PROGRESS: GlyphProgress = {
  level: 'memory',
  stars: 3,
  attemptCount: 4,
  cleanCount: 4,
  strokeMissCounts: [],
  practicedAt: '2026-01-01T00:00:00.000Z',
};

test('the weakest set starts with the worst character and omits a flawless one', () => {
  const glyphProgress = new Map<string, GlyphProgress>([
    ['あ', FLAWLESS_PROGRESS],
    ['い', { ...FLAWLESS_PROGRESS, stars: 2 }],
    ['う', { ...FLAWLESS_PROGRESS, strokeMissCounts: [0, 3] }],
  ]);
  expect(listWeakestGlyphs(glyphProgress, new Map())).toEqual(['う', 'い']);
});

test('the weakest set includes a character that is weak in Review', () => {
  const progress = {
    ...createCollectedProgress('kana:ぬ', 0),
    wrong: 4,
    lastResults: [false, false, false, false],
  };
  expect(listWeakestGlyphs(new Map(), new Map([['kana:ぬ', progress]]))).toEqual(['ぬ']);
});

test.each([
  [['word:日本'], 'にほん'],
  [['word:日本', 'kanji:日', 'kanji:本'], '日本'],
])('with %j collected, the word to write is %s', (itemIds, expectedText) => {
  expect(listCollectedWords(createProgressTable(itemIds)).map(getSampleText)).toEqual([
    expectedText,
  ]);
});

test('a word set holds WORD_SET_SIZE different words', () => {
  const words = listExampleWords('hiragana').slice(0, 10);
  fc.assert(
    fc.property(fc.nat(), seed => {
      const texts = drawWordSet([...words, ...words], createSeededRandom(seed)).map(getSampleText);
      expect(new Set(texts).size).toBe(WORD_SET_SIZE);
    }),
    { seed: 1 },
  );
});

test.each([
  [['memory', 'memory'], 'memory'],
  [['memory', 'outline'], 'outline'],
  [['memory', undefined], 'trace'],
] as const)('a word with characters at %j opens at %s', (glyphLevels, expectedLevel) => {
  expect(getWordLevel(glyphLevels)).toBe(expectedLevel);
});
