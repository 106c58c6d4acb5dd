/** The totals of the Progress screen. */
import type { Item } from '../../data/types';
import { getSum } from '../../lib/math';
import { isLearned, type ProgressTable } from '../review/schedule';
import type { DailyAccuracy } from '../review/statistics';

export const TREND_DAY_COUNT = 30;

export function countLearned(items: readonly Item[], progress: ProgressTable): number {
  return items.flatMap(item => progress.get(item.id) ?? []).filter(isLearned).length;
}

/** The share of all the answers of `days` that was right, or null if there are none. */
export function getOverallAccuracy(days: readonly DailyAccuracy[]): number | null {
  const answerCount = getSum(days.map(day => day.answerCount));
  const correctCount = getSum(days.map(day => day.answerCount * (day.accuracy ?? 0)));
  return answerCount === 0 ? null : correctCount / answerCount;
}
