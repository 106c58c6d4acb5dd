/** Stores an answer: the item's progress, the day's log and the day's total. */
import { v4 as createUuid } from 'uuid';
import { countAnswer, isDue, moveBox, type ItemProgress } from '../game/review/schedule';
import { addDays, formatLocalDate, formatTimestamp } from '../lib/time';
import type { SaveStore } from './save/SaveStore';

const LOG_RETENTION_DAYS = 90;

export interface Answer {
  itemId: string;
  questionType: string;
  correct: boolean;
  ms: number;
}

function deleteExpiredLogs(save: SaveStore, today: string): void {
  const lastExpiredDate = addDays(today, -LOG_RETENTION_DAYS);
  [...save.getKeys('reviewLogs')]
    .filter(date => date <= lastExpiredDate)
    .forEach(date => save.deleteRecord('reviewLogs', date));
}

function appendLog(save: SaveStore, answer: Answer): void {
  const now = save.getNow();
  const today = formatLocalDate(now);
  const log = save.getRecord('reviewLogs', today) ?? [];
  const total = save.getRecord('dailyTotals', today) ?? { correct: 0, wrong: 0 };
  const counter = answer.correct ? 'correct' : 'wrong';
  if (log.length === 0) {
    deleteExpiredLogs(save, today);
  }
  // A clock that was set backwards gives a negative duration.
  const ms = Math.max(0, Math.round(answer.ms));
  save.putRecord('reviewLogs', today, [
    ...log,
    { ...answer, ms, id: createUuid(), at: formatTimestamp(now) },
  ]);
  save.putRecord('dailyTotals', today, { ...total, [counter]: total[counter] + 1 });
}

/** Counts towards accuracy and weakness, and moves no box. The item must be collected. */
export function recordAnswer(save: SaveStore, answer: Answer): ItemProgress {
  const progress = save.getRecord('items', answer.itemId);
  if (!progress) {
    throw new Error(`recordAnswer: item "${answer.itemId}" is not collected`);
  }
  const counted = countAnswer(progress, answer.correct);
  save.runTransaction(() => {
    save.putRecord('items', answer.itemId, counted);
    appendLog(save, answer);
  });
  return counted;
}

/** Like `recordAnswer`, and moves the box if the item is due. */
export function recordReviewAnswer(save: SaveStore, answer: Answer): ItemProgress {
  return save.runTransaction(() => {
    const counted = recordAnswer(save, answer);
    if (!isDue(counted, save.getNow())) {
      return counted;
    }
    const moved = moveBox(counted, answer.correct, save.getNow());
    save.putRecord('items', answer.itemId, moved);
    return moved;
  });
}
