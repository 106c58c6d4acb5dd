/** The six-box review schedule. */
import { DAY_MS, formatTimestamp, HOUR_MS, MINUTE_MS } from '../../lib/time';

export const MAX_BOX = 5;
export const RECENT_RESULT_COUNT = 10;
export const BOX_INTERVALS_MS = [0, 4 * HOUR_MS, DAY_MS, 3 * DAY_MS, 7 * DAY_MS, 21 * DAY_MS];
const BOX_AFTER_MISS = 1;
const INTERVAL_AFTER_MISS_MS = 10 * MINUTE_MS;
const MIN_LEARNED_BOX = 2;
const MIN_WEAK_ANSWER_COUNT = 4;
const WEAK_ACCURACY_LIMIT = 0.6;

export interface ItemProgress {
  itemId: string;
  collected: boolean;
  collectedAt: string | null;
  box: number;
  dueAt: string | null;
  correct: number;
  wrong: number;
  /** Oldest first. */
  lastResults: boolean[];
}

/** Keyed by item id. */
export type ProgressTable = ReadonlyMap<string, ItemProgress>;

export function createCollectedProgress(itemId: string, now: number): ItemProgress {
  const timestamp = formatTimestamp(now);
  return {
    itemId,
    collected: true,
    collectedAt: timestamp,
    box: 0,
    dueAt: timestamp,
    correct: 0,
    wrong: 0,
    lastResults: [],
  };
}

/** Counts an answer towards accuracy and weakness, and leaves the box alone. */
export function countAnswer(progress: ItemProgress, isCorrect: boolean): ItemProgress {
  return {
    ...progress,
    correct: progress.correct + (isCorrect ? 1 : 0),
    wrong: progress.wrong + (isCorrect ? 0 : 1),
    lastResults: [...progress.lastResults, isCorrect].slice(-RECENT_RESULT_COUNT),
  };
}

/** A right answer raises the box no higher than `boxLimit`, and never lowers it. */
export function moveBox(
  progress: ItemProgress,
  isCorrect: boolean,
  now: number,
  boxLimit: number = MAX_BOX,
): ItemProgress {
  if (!isCorrect) {
    return {
      ...progress,
      box: BOX_AFTER_MISS,
      dueAt: formatTimestamp(now + INTERVAL_AFTER_MISS_MS),
    };
  }
  const box = progress.box < boxLimit ? progress.box + 1 : progress.box;
  return { ...progress, box, dueAt: formatTimestamp(now + BOX_INTERVALS_MS[box]) };
}

export function isDue(progress: ItemProgress, now: number): boolean {
  return progress.dueAt !== null && Date.parse(progress.dueAt) <= now;
}

export function isLearned(progress: ItemProgress): boolean {
  return progress.box >= MIN_LEARNED_BOX;
}

/** The share of `lastResults` that was right; 1 before the first answer. */
export function getRecentAccuracy({ lastResults }: ItemProgress): number {
  return lastResults.length === 0 ? 1 : lastResults.filter(Boolean).length / lastResults.length;
}

export function isWeak(progress: ItemProgress): boolean {
  return (
    progress.lastResults.length >= MIN_WEAK_ANSWER_COUNT &&
    getRecentAccuracy(progress) < WEAK_ACCURACY_LIMIT
  );
}
