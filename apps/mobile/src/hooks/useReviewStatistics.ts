/** The player's collection and history of answers, for screens that report on them. */
import moment from 'moment';
import { useMemo } from 'react';
import type { ItemProgress } from '../game/review/schedule';
import { getStreak, listCollected } from '../game/review/statistics';
import { useNow } from './useNow';
import { useSave, useSaveSelector, useTable } from './useSave';

export function useCollection(): ItemProgress[] {
  const items = useTable('items');
  return useMemo(() => listCollected(items), [items]);
}

export function useStreak(): number {
  const answerDates = useSave().getKeys('dailyTotals');
  // The key set keeps its identity, so its size is what signals a new date.
  const dateCount = useSaveSelector(() => answerDates.size);
  const dayStart = moment(useNow()).startOf('day').valueOf();
  return useMemo(
    () => (dateCount === 0 ? 0 : getStreak(answerDates, dayStart)),
    [answerDates, dateCount, dayStart],
  );
}
