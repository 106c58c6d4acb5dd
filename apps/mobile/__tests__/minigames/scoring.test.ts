import fc from 'fast-check';
import { EMPTY_TALLY, getPoints, scoreAnswer } from '../../src/game/minigames/scoring';

const scoreAnswers = (results: boolean[]) => results.reduce(scoreAnswer, EMPTY_TALLY);

test.each([
  [1, 12],
  [2, 14],
  [10, 30],
  [11, 30],
])('answer %i of a streak scores %i', (streak, expected) => {
  expect(getPoints(streak)).toBe(expected);
});

test('ten right answers in a row score 210', () => {
  expect(scoreAnswers(new Array(10).fill(true)).score).toBe(210);
});

test('a wrong answer resets the streak and costs no points', () => {
  expect(scoreAnswers([true, true, false, true])).toEqual({
    score: 38,
    streak: 1,
    longestStreak: 2,
    correctCount: 3,
    wrongCount: 1,
  });
});

test('the score stops at 9999', () => {
  expect(scoreAnswers(new Array(400).fill(true)).score).toBe(9999);
});

test('each right answer is worth 12 to 30 points', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 200 }), results => {
      const { score, correctCount } = scoreAnswers(results);
      return score >= 12 * correctCount && score <= 30 * correctCount;
    }),
    { seed: 1 },
  );
});
