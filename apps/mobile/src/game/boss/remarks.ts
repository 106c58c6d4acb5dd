/** What the Master says about an answer. */
import { getLine } from '../../data/story';
import type { Boss, DialogueLine } from '../../data/types';
import { isCorrectResponse } from '../questions/grading';
import { getCurrentQuestion, getCurrentResponse, getScore, type Fight } from './fight';

/**
 * Cycles through the remarks, so that none comes twice in a row. `attemptCount` shifts the cycle
 * from one fight to the next. Returns undefined while the current question is open.
 */
export function findRemark(
  { remarkLineIds }: Boss,
  fight: Fight,
  attemptCount: number,
): DialogueLine | undefined {
  const response = getCurrentResponse(fight);
  if (!response) {
    return undefined;
  }
  const { correctCount, lifeCount } = getScore(fight);
  return isCorrectResponse(getCurrentQuestion(fight), response)
    ? getCyclicLine(remarkLineIds.correct, attemptCount + correctCount)
    : getCyclicLine(remarkLineIds.wrong, attemptCount + lifeCount);
}

export function getDefeatRemark({ remarkLineIds }: Boss, attemptCount: number): DialogueLine {
  return getCyclicLine(remarkLineIds.defeat, attemptCount);
}

function getCyclicLine(lineIds: readonly string[], index: number): DialogueLine {
  return getLine(lineIds[index % lineIds.length]);
}
