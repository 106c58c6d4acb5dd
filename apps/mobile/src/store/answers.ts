/** Stores an answer: the item's progress and mistakes, the day's log and the day's total. */
import { v4 as createUuid } from 'uuid';
import { findItem } from '../data/items';
import type { Answer } from '../game/questions/grading';
import { updateMistakes, type ItemMistakes } from '../game/review/mistakes';
import { getBoxLimit } from '../game/review/reviewQuestion';
import { countAnswer, isDue, moveBox, type ItemProgress } from '../game/review/schedule';
import { addDays, formatLocalDate, formatTimestamp } from '../lib/time';
import { getProfile } from './profile';
import type { SaveStore } from './save/SaveStore';
import type { TableName, TableRecord } from './tables';

const LOG_RETENTION_DAYS = 90;

/** What an answer changed, and what `undoAnswer` needs to take it back. */
export interface AnswerReceipt {
  progress: ItemProgress;
  previousProgress: ItemProgress;
  previousMistakes: ItemMistakes | undefined;
  logDate: string;
  logId: string;
}

/** An undefined `record` deletes the key. */
function replaceRecord<Name extends TableName>(
  save: SaveStore,
  table: Name,
  key: string,
  record: TableRecord<Name> | undefined,
): void {
  if (record !== undefined) {
    save.putRecord(table, key, record);
  } else if (save.getKeys(table).has(key)) {
    save.deleteRecord(table, key);
  }
}

function deleteExpiredLogs(save: SaveStore, today: string): void {
  const lastExpiredDate = addDays(today, -LOG_RETENTION_DAYS);
  [...save.getKeys('reviewLogs')]
    .filter(date => date <= lastExpiredDate)
    .forEach(date => save.deleteRecord('reviewLogs', date));
}

function changeDailyTotal(save: SaveStore, date: string, isCorrect: boolean, delta: number): void {
  const previous = save.getRecord('dailyTotals', date) ?? { correct: 0, wrong: 0 };
  const counter = isCorrect ? 'correct' : 'wrong';
  const total = { ...previous, [counter]: previous[counter] + delta };
  replaceRecord(save, 'dailyTotals', date, total.correct + total.wrong > 0 ? total : undefined);
}

function appendLog(save: SaveStore, answer: Answer): Pick<AnswerReceipt, 'logDate' | 'logId'> {
  const { itemId, questionType, correct } = answer;
  const now = save.getNow();
  const logDate = formatLocalDate(now);
  const log = save.getRecord('reviewLogs', logDate) ?? [];
  if (log.length === 0) {
    deleteExpiredLogs(save, logDate);
  }
  // A clock that was set backwards gives a negative duration.
  const ms = Math.max(0, Math.round(answer.ms));
  const entry = { id: createUuid(), itemId, at: formatTimestamp(now), questionType, correct, ms };
  save.putRecord('reviewLogs', logDate, [...log, entry]);
  changeDailyTotal(save, logDate, correct, 1);
  return { logDate, logId: entry.id };
}

/** Counts towards accuracy and weakness, and moves no box. The item must be collected. */
export function recordAnswer(save: SaveStore, answer: Answer): AnswerReceipt {
  const { itemId, correct, evidence } = answer;
  const previousProgress = save.getRecord('items', itemId);
  if (!previousProgress) {
    throw new Error(`recordAnswer: item "${itemId}" is not collected`);
  }
  const previousMistakes = save.getRecord('mistakes', itemId);
  const progress = countAnswer(previousProgress, correct);
  return save.runTransaction(() => {
    save.putRecord('items', itemId, progress);
    if (evidence) {
      replaceRecord(save, 'mistakes', itemId, updateMistakes(previousMistakes, correct, evidence));
    }
    return { progress, previousProgress, previousMistakes, ...appendLog(save, answer) };
  });
}

/** Like `recordAnswer`, and moves the box if the item is due. */
export function recordReviewAnswer(save: SaveStore, answer: Answer): AnswerReceipt {
  const { itemId, questionType, correct } = answer;
  return save.runTransaction(() => {
    const receipt = recordAnswer(save, answer);
    if (!isDue(receipt.progress, save.getNow())) {
      return receipt;
    }
    const { isWritingReviewEnabled } = getProfile(save);
    const boxLimit = getBoxLimit(findItem(itemId)?.kind, questionType, isWritingReviewEnabled);
    const progress = moveBox(receipt.progress, correct, save.getNow(), boxLimit);
    save.putRecord('items', itemId, progress);
    return { ...receipt, progress };
  });
}

/** Removes every trace of an answer. Does nothing unless it is the last one of its day. */
export function undoAnswer(save: SaveStore, receipt: AnswerReceipt): void {
  const { previousProgress, previousMistakes, logDate, logId } = receipt;
  const log = [...(save.getRecord('reviewLogs', logDate) ?? [])];
  const entry = log.pop();
  if (entry?.id !== logId) {
    return;
  }
  save.runTransaction(() => {
    save.putRecord('items', entry.itemId, previousProgress);
    replaceRecord(save, 'mistakes', entry.itemId, previousMistakes);
    replaceRecord(save, 'reviewLogs', logDate, log.length > 0 ? log : undefined);
    changeDailyTotal(save, logDate, entry.correct, -1);
  });
}
