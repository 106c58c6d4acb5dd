import fc from 'fast-check';
import {
  countAnswer,
  createCollectedProgress,
  isDue,
  isLearned,
  isWeak,
  moveBox,
} from '../../src/game/review/schedule';
import { DAY_MS, formatTimestamp, HOUR_MS, MINUTE_MS } from '../../src/lib/time';

const NOW = Date.UTC(2027, 0, 11, 12);
const COLLECTED = createCollectedProgress('word:駅', NOW);

test('a collected item is in box 0 and due at once', () => {
  expect([COLLECTED.box, isDue(COLLECTED, NOW)]).toEqual([0, true]);
});

test('an item is not due a millisecond early', () => {
  expect(isDue(COLLECTED, NOW - 1)).toBe(false);
});

test.each([
  [0, 1, 4 * HOUR_MS],
  [1, 2, DAY_MS],
  [2, 3, 3 * DAY_MS],
  [3, 4, 7 * DAY_MS],
  [4, 5, 21 * DAY_MS],
  [5, 5, 21 * DAY_MS],
])('a right answer moves box %i to box %i', (box, expectedBox, intervalMs) => {
  expect(moveBox({ ...COLLECTED, box }, true, NOW)).toMatchObject({
    box: expectedBox,
    dueAt: formatTimestamp(NOW + intervalMs),
  });
});

test.each([0, 1, 2, 3, 4, 5])('a wrong answer moves box %i to box 1, due in 10 minutes', box => {
  expect(moveBox({ ...COLLECTED, box }, false, NOW)).toMatchObject({
    box: 1,
    dueAt: formatTimestamp(NOW + 10 * MINUTE_MS),
  });
});

test('an item is learned from box 2', () => {
  expect([1, 2].map(box => isLearned({ ...COLLECTED, box }))).toEqual([false, true]);
});

test.each([
  ['three misses', [false, false, false], false],
  ['two of four', [true, true, false, false], true],
  ['exactly 60 %', [true, true, true, false, false], false],
])('weakness after %s', (_, lastResults, expected) => {
  expect(isWeak({ ...COLLECTED, lastResults })).toBe(expected);
});

test('the counts cover every answer, and lastResults the last ten', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 30, size: 'max' }), results => {
      const correct = results.filter(Boolean).length;
      expect(results.reduce(countAnswer, COLLECTED)).toMatchObject({
        correct,
        wrong: results.length - correct,
        lastResults: results.slice(-10),
      });
    }),
    { seed: 5 },
  );
});
