import fc from 'fast-check';
import { playStory } from '../../dev/playStory';
import { createSeededRandom } from '../../scripts/seededRandom';
import { getBoss, listCities } from '../../src/data/story';
import { buildReadingReplacement, drawQuestions } from '../../src/game/boss/drawQuestions';
import { TIMED_QUESTION_TYPES } from '../../src/game/questions/buildQuestion';
import type { QuestionType } from '../../src/game/questions/questionTypes';
import { recordAnswer } from '../../src/store/answers';
import { readQuestionContext } from '../../src/store/questionContext';
import { createTestSave } from '../support/testSave';

function checkSeeds(assertion: (seed: number) => void) {
  fc.assert(fc.property(fc.nat(), assertion), { seed: 1, numRuns: 12 });
}

function findKind(type: QuestionType) {
  return Object.entries<QuestionType[]>(TIMED_QUESTION_TYPES).find(([, types]) =>
    types.includes(type),
  )?.[0];
}

describe.each(listCities())('the boss of $name', city => {
  const boss = getBoss(city.bossId);
  const { save } = createTestSave();
  playStory(save, { until: { gateCityId: city.id } });
  const weakItemIds = boss.itemPool.filter(id => id.startsWith('word:')).slice(0, 2);
  for (const itemId of weakItemIds) {
    [true, false, false, false].forEach(correct =>
      recordAnswer(save, { itemId, questionType: 'word-meaning', correct, ms: 1 }),
    );
  }
  const createContext = (seed: number) => readQuestionContext(save, createSeededRandom(seed));
  const drawWithSeed = (seed: number) => drawQuestions(boss, createContext(seed));

  test('asks ten different items of its pool', () => {
    checkSeeds(seed => {
      const itemIds = drawWithSeed(seed).map(({ item }) => item.id);
      expect(new Set(itemIds).size).toBe(10);
      expect(boss.itemPool).toEqual(expect.arrayContaining(itemIds));
    });
  });

  test('asks all four kinds in the first seven questions', () => {
    checkSeeds(seed => {
      const kinds = drawWithSeed(seed)
        .slice(0, 7)
        .map(({ type }) => findKind(type));
      expect(new Set(kinds)).toEqual(new Set(['reading', 'meaning', 'listening', 'stroke']));
    });
  });

  test('asks the weak items in the first seven questions', () => {
    checkSeeds(seed => {
      const itemIds = drawWithSeed(seed)
        .slice(0, 7)
        .map(({ item }) => item.id);
      expect(itemIds).toEqual(expect.arrayContaining(weakItemIds));
    });
  });

  test('can replace each listening question with a silent one on the same item', () => {
    checkSeeds(seed => {
      for (const question of drawWithSeed(seed).filter(({ prompt }) => prompt.clip)) {
        const replacement = buildReadingReplacement(question, createContext(seed));
        expect(replacement.item).toBe(question.item);
        expect(replacement.prompt.clip).toBeUndefined();
      }
    });
  });
});

test('a pool that is too small is rejected', () => {
  const boss = { ...getBoss('tokyo.boss'), itemPool: ['kana:あ'] };
  const context = readQuestionContext(createTestSave().save, createSeededRandom(1));
  expect(() => drawQuestions(boss, context)).toThrow('itemPool of "tokyo.boss" has too few');
});
