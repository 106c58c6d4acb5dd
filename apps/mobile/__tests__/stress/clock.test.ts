import { createSeededRandom } from '../../scripts/seededRandom';
import { countDue, getStreak, listCollected } from '../../src/game/review/statistics';
import { DAY_MS, HOUR_MS } from '../../src/lib/time';
import { recordReviewAnswer } from '../../src/store/answers';
import { startSession, submitResponse } from '../../src/store/reviewSession';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { ANSWER, createPlayedSave } from '../save/saveFixtures';
import { runScreenRules } from './runScreenRules';

function listLogEntries(save: SaveStore) {
  return [...save.getTable('reviewLogs').values()].flat();
}

describe.each([
  ['an hour', HOUR_MS],
  ['a year', 365 * DAY_MS],
])('with the clock set back by %s', (_name, offsetMs) => {
  test('the rules of the main screens run', () => {
    const { save, clock } = createPlayedSave();
    clock.advanceTime(-offsetMs);
    expect(() => runScreenRules(save, createSeededRandom(1))).not.toThrow();
  });

  test('a reviewed item does not move up a second time', () => {
    const { save, clock } = createPlayedSave();
    clock.advanceTime(-offsetMs);
    expect(recordReviewAnswer(save, ANSWER).progress.box).toBe(1);
  });

  test('an answer keeps the earlier log entries', () => {
    const { save, clock, reopenSave } = createPlayedSave();
    clock.advanceTime(-offsetMs);
    recordReviewAnswer(save, ANSWER);
    expect(listLogEntries(reopenSave())).toHaveLength(2);
  });

  test('an open question is logged with a duration of zero', () => {
    const { save, clock } = createPlayedSave();
    const session = startSession(save, { mode: 'review' }, createSeededRandom(1));
    clock.advanceTime(-offsetMs);
    submitResponse(save, session, { format: 'none' });
    expect(listLogEntries(save).find(entry => !entry.correct)?.ms).toBe(0);
  });

  test('correcting the clock restores the due items and the streak', () => {
    const { save, clock } = createPlayedSave();
    clock.advanceTime(-offsetMs);
    recordReviewAnswer(save, ANSWER);
    clock.advanceTime(offsetMs);
    expect(countDue(listCollected(save.getTable('items')), save.getNow())).toBe(2);
    expect(getStreak(save.getKeys('dailyTotals'), save.getNow())).toBeGreaterThan(0);
  });
});
