import fc from 'fast-check';
import { createCollectedProgress, type ItemProgress } from '../../src/game/review/schedule';
import {
  countByBox,
  findNextDueAt,
  getForecast,
  getStreak,
  listCollected,
  listDailyAccuracy,
  listWeakest,
} from '../../src/game/review/statistics';
import { formatDueTime, formatTimeUntil } from '../../src/lib/dueTime';
import {
  addDays,
  DAY_MS,
  formatLocalDate,
  formatTimestamp,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/lib/time';

/** Noon on Monday 2027-01-11 in the local time zone. */
const NOW = new Date(2027, 0, 11, 12).getTime();

function createProgress(changes: Partial<ItemProgress>): ItemProgress {
  return { ...createCollectedProgress('kana:あ', NOW), ...changes };
}

function createDueItems(offsetsMs: number[]): ItemProgress[] {
  return offsetsMs.map(offsetMs => createProgress({ dueAt: formatTimestamp(NOW + offsetMs) }));
}

test.each([
  ['no answers', [], 0],
  ['three days up to today', ['09', '10', '11'], 3],
  ['two days up to yesterday', ['09', '10'], 2],
  ['a missed yesterday', ['08', '09'], 0],
  ['a gap', ['07', '08', '10', '11'], 2],
  ['a last date that is still tomorrow here', ['10', '11', '12'], 3],
])('the streak after %s', (_, days, expected) => {
  expect(getStreak(new Set(days.map(day => `2027-01-${day}`)), NOW)).toBe(expected);
});

test('the forecast counts by local date, with overdue items under today', () => {
  const items = createDueItems([-9 * DAY_MS, 11 * HOUR_MS, 13 * HOUR_MS, 6 * DAY_MS, 7 * DAY_MS]);
  expect(getForecast(items, NOW).map(day => day.dueCount)).toEqual([2, 1, 0, 0, 0, 0, 1]);
});

test('the next due time is the earliest one', () => {
  const items = createDueItems([DAY_MS, HOUR_MS, 2 * DAY_MS]);
  expect(findNextDueAt(items)).toBe(formatTimestamp(NOW + HOUR_MS));
});

test('every box has a count', () => {
  expect(countByBox([0, 5, 5].map(box => createProgress({ box })))).toEqual([1, 0, 0, 0, 0, 2]);
});

test('an id that the content no longer has is not in the collection', () => {
  const progress = createProgress({ itemId: 'word:removed' });
  expect(listCollected(new Map([[progress.itemId, progress]]))).toEqual([]);
});

test('the weakest items are the weak ones, least accurate first', () => {
  const items = [2, 4, 1].map(correctCount =>
    createProgress({ lastResults: [0, 1, 2, 3].map(index => index < correctCount) }),
  );
  expect(listWeakest(items)).toEqual([items[2], items[0]]);
});

test('a day without answers has no accuracy', () => {
  const totals = new Map([['2027-01-10', { correct: 3, wrong: 1 }]]);
  expect(listDailyAccuracy(date => totals.get(date), NOW, 2)).toEqual([
    { date: '2027-01-10', answerCount: 4, accuracy: 0.75 },
    { date: '2027-01-11', answerCount: 0, accuracy: null },
  ]);
});

test.each([
  [10 * MINUTE_MS, 'in 10 minutes'],
  [4 * HOUR_MS, 'in 4 hours'],
  [3 * DAY_MS - 50, 'in 3 days'],
  [21 * DAY_MS, 'in 21 days'],
])('%i ms ahead reads "%s"', (offsetMs, expected) => {
  expect(formatTimeUntil(formatTimestamp(NOW + offsetMs), NOW)).toBe(expected);
});

test.each([
  [4 * HOUR_MS, '4:00 PM'],
  [DAY_MS, '12:00 PM, Tue 12 Jan'],
])('a due time %i ms ahead reads "%s"', (offsetMs, expected) => {
  expect(formatDueTime(formatTimestamp(NOW + offsetMs), NOW)).toBe(expected);
});

test('the streak ends at the latest gap, whatever dates precede it', () => {
  const today = formatLocalDate(NOW);
  fc.assert(
    fc.property(fc.nat(800), fc.array(fc.nat(50)), (streakDayCount, earlierOffsets) => {
      const offsets = [
        ...Array.from({ length: streakDayCount }, (_, offset) => offset),
        ...earlierOffsets.map(offset => Math.max(streakDayCount, 1) + 1 + offset),
      ];
      const dates = new Set(offsets.map(offset => addDays(today, -offset)));
      expect(getStreak(dates, NOW)).toBe(streakDayCount);
    }),
    { seed: 1 },
  );
});
