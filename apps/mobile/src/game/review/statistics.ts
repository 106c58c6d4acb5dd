/** Figures about the collection and the history of answers. */
import moment from 'moment';
import { hasItem } from '../../data/items';
import { addDays, formatLocalDate, formatTimestamp } from '../../lib/time';
import {
  BOX_INTERVALS_MS,
  getRecentAccuracy,
  isWeak,
  type ItemProgress,
  type ProgressTable,
} from './schedule';

const FORECAST_DAY_COUNT = 7;

export interface DailyTotal {
  correct: number;
  wrong: number;
}

export interface DailyAccuracy {
  date: string;
  answerCount: number;
  /** From 0 to 1; null on a day without answers. */
  accuracy: number | null;
}

/** Leaves out the ids that the content no longer has. */
export function listCollected(items: ProgressTable): ItemProgress[] {
  return [...items.values()].filter(progress => progress.collected && hasItem(progress.itemId));
}

/** Compares timestamps as text, which is several times faster than parsing each one. */
export function listDue(collection: readonly ItemProgress[], now: number): ItemProgress[] {
  const timestamp = formatTimestamp(now);
  return collection.filter(({ dueAt }) => dueAt !== null && dueAt <= timestamp);
}

export function countDue(collection: readonly ItemProgress[], now: number): number {
  return listDue(collection, now).length;
}

/** The earliest due time, as a timestamp. */
export function findNextDueAt(collection: readonly ItemProgress[]): string | undefined {
  return collection.flatMap(progress => progress.dueAt ?? []).sort()[0];
}

/** Indexed by box. */
export function countByBox(collection: readonly ItemProgress[]): number[] {
  return BOX_INTERVALS_MS.map((_, box) => collection.filter(item => item.box === box).length);
}

/** Today and the next six local dates. Today includes everything that is overdue. */
export function getForecast(
  collection: readonly ItemProgress[],
  now: number,
): { date: string; dueCount: number }[] {
  const today = formatLocalDate(now);
  const dates = Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => addDays(today, index));
  const dayEnds = dates.map(date => formatTimestamp(moment(date).endOf('day').valueOf()));
  const dayIndexes = collection.map(({ dueAt }) =>
    dayEnds.findIndex(dayEnd => dueAt !== null && dueAt <= dayEnd),
  );
  return dates.map((date, index) => ({
    date,
    dueCount: dayIndexes.filter(dayIndex => dayIndex === index).length,
  }));
}

/** The weak items, lowest recent accuracy first. */
export function listWeakest(collection: readonly ItemProgress[]): ItemProgress[] {
  return collection
    .filter(isWeak)
    .sort(
      (first, second) =>
        getRecentAccuracy(first) - getRecentAccuracy(second) || second.wrong - first.wrong,
    );
}

/** Consecutive local dates with answers. Today's are not needed until today is over. */
export function getStreak(answerDates: ReadonlySet<string>, now: number): number {
  const today = formatLocalDate(now);
  // After travelling west, the last stored date can be tomorrow's.
  const lastDate = [addDays(today, 1), today, addDays(today, -1)].find(date =>
    answerDates.has(date),
  );
  if (lastDate === undefined) {
    return 0;
  }
  const dates = [...answerDates].filter(date => date <= lastDate).sort();
  // A binary search, because a streak of years has too many days to compute each one's date.
  let [minDayCount, maxDayCount] = [1, dates.length];
  while (minDayCount < maxDayCount) {
    const dayCount = Math.ceil((minDayCount + maxDayCount) / 2);
    if (dates.at(-dayCount) === addDays(lastDate, 1 - dayCount)) {
      minDayCount = dayCount;
    } else {
      maxDayCount = dayCount - 1;
    }
  }
  return minDayCount;
}

/** The last `dayCount` local dates, oldest first and today last. */
export function listDailyAccuracy(
  findTotal: (date: string) => DailyTotal | undefined,
  now: number,
  dayCount: number,
): DailyAccuracy[] {
  const today = formatLocalDate(now);
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(today, index + 1 - dayCount);
    const { correct, wrong } = findTotal(date) ?? { correct: 0, wrong: 0 };
    const answerCount = correct + wrong;
    return { date, answerCount, accuracy: answerCount === 0 ? null : correct / answerCount };
  });
}
