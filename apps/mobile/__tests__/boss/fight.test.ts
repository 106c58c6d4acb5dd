import fc from 'fast-check';
import { completeConversation, playStory } from '../../dev/playStory';
import { createSeededRandom } from '../../scripts/seededRandom';
import { getBoss } from '../../src/data/story';
import {
  addResponse,
  advanceFight,
  getCurrentQuestion,
  getScore,
  replaceCurrentQuestion,
  type Fight,
} from '../../src/game/boss/fight';
import { findRemark } from '../../src/game/boss/remarks';
import { findUnheardStoryCity, startFight, submitResponse } from '../../src/store/boss';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { readCityProgress } from '../../src/store/story';
import { createResponse } from '../support/responses';
import { createTestSave } from '../support/testSave';

const BOSS = getBoss('tokyo.boss');
const WINNING_RESULTS: boolean[] = Array(7).fill(true);

function startAtGate() {
  const { save, reopenSave } = createTestSave();
  playStory(save, { until: { gateCityId: BOSS.cityId } });
  return { save, reopenSave, fight: startFight(save, BOSS, createSeededRandom(1)) };
}

function answerQuestion(save: SaveStore, fight: Fight, isCorrect: boolean) {
  return submitResponse(save, BOSS, fight, createResponse(getCurrentQuestion(fight), isCorrect), 1);
}

function playResults(save: SaveStore, fight: Fight, results: boolean[]) {
  return results.reduce(
    (current, isCorrect) => advanceFight(answerQuestion(save, current, isCorrect)),
    fight,
  );
}

function checkFights(assertion: (fight: Fight, results: boolean[], save: SaveStore) => void) {
  const result = fc.constantFrom(true, true, true, false);
  const property = fc.property(fc.array(result, { minLength: 10, maxLength: 10 }), results => {
    const { save, fight } = startAtGate();
    assertion(playResults(save, fight, results), results, save);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
}

describe('any sequence of ten answers', () => {
  test('wins exactly when seven of its first nine are correct', () => {
    checkFights((fight, results) => {
      const isWin = results.slice(0, 9).filter(Boolean).length >= 7;
      expect(getScore(fight).outcome).toBe(isWin ? 'won' : 'lost');
    });
  });

  test('is settled by the ninth answer', () => {
    checkFights(fight => expect(fight.responses.length).toBeLessThanOrEqual(9));
  });

  test('counts one attempt', () => {
    checkFights((_fight, _results, save) =>
      expect(readCityProgress(save, BOSS.cityId).bossAttempts).toBe(1),
    );
  });

  test('earns the seal only by winning', () => {
    checkFights((fight, _results, save) =>
      expect(readCityProgress(save, BOSS.cityId).sealEarned).toBe(
        getScore(fight).outcome === 'won',
      ),
    );
  });
});

test('a fight that is never finished counts one attempt', () => {
  expect(readCityProgress(startAtGate().reopenSave(), BOSS.cityId).bossAttempts).toBe(1);
});

test('a timeout costs a life', () => {
  expect(getScore(addResponse(startAtGate().fight, { format: 'none' })).lifeCount).toBe(2);
});

test('an open question cannot be skipped', () => {
  const { fight } = startAtGate();
  expect(advanceFight(fight)).toBe(fight);
});

test('an answered question cannot be replaced', () => {
  const fight = addResponse(startAtGate().fight, { format: 'none' });
  expect(replaceCurrentQuestion(fight, fight.questions[1])).toBe(fight);
});

test.each([true, false])('an answer (correct: %s) counts once and moves no box', isCorrect => {
  const { save, fight } = startAtGate();
  const itemId = getCurrentQuestion(fight).item.id;
  const previous = save.getRecord('items', itemId);
  answerQuestion(save, answerQuestion(save, fight, isCorrect), isCorrect);
  expect(save.getRecord('items', itemId)).toMatchObject({
    box: previous?.box,
    dueAt: previous?.dueAt,
    lastResults: [isCorrect],
  });
});

test('an item that was never collected is collected with its answer', () => {
  const { save, fight } = startAtGate();
  const itemId = getCurrentQuestion(fight).item.id;
  save.deleteRecord('items', itemId);
  answerQuestion(save, fight, false);
  expect(save.getRecord('items', itemId)).toMatchObject({ collected: true, box: 0, wrong: 1 });
});

test('the story stays unheard from the win until its conversation is finished', () => {
  const { save, fight, reopenSave } = startAtGate();
  playResults(save, fight, WINNING_RESULTS);
  expect(findUnheardStoryCity(reopenSave())?.id).toBe(BOSS.cityId);
  completeConversation(save, BOSS.victoryConversationId);
  expect(findUnheardStoryCity(save)).toBeUndefined();
});

test.each(['correct', 'wrong'] as const)('a %s answer gets a remark of its own kind', kind => {
  const { save, fight } = startAtGate();
  const remark = findRemark(BOSS, answerQuestion(save, fight, kind === 'correct'), 1);
  expect(BOSS.remarkLineIds[kind]).toContain(remark?.id);
});
