/** The scoring that both minigames share. */
import { MAX_SCORE } from '../../../../server/src/contract/leaderboard';

export const ROUND_DURATION_SEC = 60;
export const BASE_POINTS = 10;
const BONUS_PER_STREAK = 2;
export const MAX_BONUS = 20;

export interface Tally {
  score: number;
  streak: number;
  longestStreak: number;
  correctCount: number;
  wrongCount: number;
}

export const EMPTY_TALLY: Tally = {
  score: 0,
  streak: 0,
  longestStreak: 0,
  correctCount: 0,
  wrongCount: 0,
};

/** `streak` includes the answer that is being scored. */
export function getPoints(streak: number): number {
  return BASE_POINTS + Math.min(BONUS_PER_STREAK * streak, MAX_BONUS);
}

export function scoreAnswer(tally: Tally, isCorrect: boolean): Tally {
  if (!isCorrect) {
    return { ...tally, streak: 0, wrongCount: tally.wrongCount + 1 };
  }
  const streak = tally.streak + 1;
  return {
    ...tally,
    score: Math.min(tally.score + getPoints(streak), MAX_SCORE),
    streak,
    longestStreak: Math.max(tally.longestStreak, streak),
    correctCount: tally.correctCount + 1,
  };
}
