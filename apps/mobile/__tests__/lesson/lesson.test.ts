import fc from 'fast-check';
import { createSeededRandom } from '../../scripts/seededRandom';
import { findGlyphItem } from '../../src/data/items';
import { getLesson } from '../../src/data/story';
import type { Difficulty, KanaItem, Lesson } from '../../src/data/types';
import { listLaterKanaLessons } from '../../src/game/lesson/laterLessons';
import { findBaseKana } from '../../src/game/lesson/material';
import {
  getStepKey,
  listLessonItemIds,
  MAX_QUESTION_COUNT,
  type LessonStep,
} from '../../src/game/lesson/steps';
import {
  completeLessonStep,
  readLessonPosition,
  recordTestAnswer,
  startLessonTest,
} from '../../src/store/lesson';
import { updateProfile } from '../../src/store/profile';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { isLessonFinished } from '../../src/store/story';
import { createTestSave } from '../support/testSave';

const S_ROW = getLesson('tokyo.sa-row');
const VOICING = getLesson('tokyo.voicing-mark');

function createSave(difficulty: Difficulty) {
  const { save } = createTestSave();
  updateProfile(save, { difficulty });
  return save;
}

function playStep(save: SaveStore, lesson: Lesson, step: LessonStep, missedItemIds: string[]) {
  if (step.kind === 'question') {
    const { itemId } = step;
    const correct = !missedItemIds.includes(itemId);
    recordTestAnswer(save, lesson, { itemId, questionType: 'kana-sound', correct, ms: 900 });
  }
  completeLessonStep(save, lesson, step);
}

/** Returns the keys of the steps that were shown. */
function playLesson(save: SaveStore, lesson: Lesson, missedItemIds: string[] = []) {
  const stepKeys: string[] = [];
  while (!isLessonFinished(save, lesson.id)) {
    const { step } = readLessonPosition(save, lesson);
    stepKeys.push(getStepKey(step));
    playStep(save, lesson, step, missedItemIds);
  }
  return stepKeys;
}

function playTest(lesson: Lesson, missedItemIds: string[] = [], difficulty: Difficulty = 'normal') {
  const save = createSave(difficulty);
  startLessonTest(save, lesson, createSeededRandom(1));
  return { save, stepKeys: playLesson(save, lesson, missedItemIds) };
}

test('a full lesson explains, teaches each character, shows the derived kana and reads words', () => {
  expect(playLesson(createSave('easy'), VOICING)).toEqual([
    'explanation',
    ...VOICING.itemIds.flatMap(itemId => [`introduction|${itemId}`, `trace|${itemId}`]),
    'derived',
    'reading',
    'summary',
  ]);
});

test.each([
  ['easy', 'explanation'],
  ['normal', 'explanation'],
  ['hard', 'offer'],
] as const)('on %s the first step is the %s', (difficulty, expectedKind) => {
  expect(readLessonPosition(createSave(difficulty), S_ROW).step.kind).toBe(expectedKind);
});

test('a studied lesson collects all of its items in box 0', () => {
  const save = createSave('easy');
  playLesson(save, S_ROW);
  const boxes = listLessonItemIds(S_ROW).map(itemId => save.getRecord('items', itemId)?.box);
  expect(new Set(boxes)).toEqual(new Set([0]));
});

test('a finished lesson keeps no progress record', () => {
  expect(playTest(S_ROW).save.getKeys('lessonProgress').size).toBe(0);
});

test('the test of a lesson with ten items is limited to MAX_QUESTION_COUNT questions', () => {
  const questionKeys = playTest(S_ROW).stepKeys.filter(key => key.startsWith('question'));
  expect(questionKeys).toHaveLength(MAX_QUESTION_COUNT);
});

test('testing out also collects the items that were not asked', () => {
  expect(playTest(S_ROW).save.getKeys('items')).toEqual(new Set(listLessonItemIds(S_ROW)));
});

test('only the missed items are taught after a test', () => {
  const { stepKeys } = playTest(S_ROW, ['kana:す', 'kana:ざ']);
  expect(stepKeys.slice(MAX_QUESTION_COUNT)).toEqual([
    'missed',
    'introduction|kana:す',
    'trace|kana:す',
    'derived',
    'summary',
  ]);
});

test('a lesson without items is skipped by its test', () => {
  expect(playTest(getLesson('tokyo.long-vowels')).stepKeys).toEqual(['summary']);
});

describe('the later kana lessons of a city', () => {
  const laterLessons = listLaterKanaLessons(S_ROW);
  const listFinished = (save: SaveStore) =>
    laterLessons.filter(({ id }) => isLessonFinished(save, id));

  test('are finished by a test without a mistake on Hard', () => {
    expect(listFinished(playTest(S_ROW, [], 'hard').save)).toEqual(laterLessons);
  });

  test('add one question each on Hard', () => {
    const questionKeys = playTest(S_ROW, [], 'hard').stepKeys.filter(key =>
      key.startsWith('question'),
    );
    expect(questionKeys).toHaveLength(MAX_QUESTION_COUNT + laterLessons.length);
  });

  test('are not asked about after a mistake on the lesson itself', () => {
    expect(playTest(S_ROW, ['kana:す'], 'hard').stepKeys[MAX_QUESTION_COUNT]).toBe('missed');
  });

  test.each(['tokyo.ta-row', 'tokyo.small-ya'])(
    'stay unfinished after a mistake on %s',
    lessonId => {
      const { save } = playTest(S_ROW, listLessonItemIds(getLesson(lessonId)), 'hard');
      expect(listFinished(save)).toEqual([]);
    },
  );

  test.each(['tokyo.ka-row', 'tokyo.long-vowels', 'tokyo.first-kanji'])('exclude %s', lessonId => {
    expect(laterLessons).not.toContain(getLesson(lessonId));
  });
});

test('each right answer is one review, with every step repeated after a restart', () => {
  fc.assert(
    fc.property(fc.subarray(S_ROW.itemIds), fc.nat(), (missedItemIds, seed) => {
      const { reopenSave } = createTestSave();
      while (!isLessonFinished(reopenSave(), S_ROW.id)) {
        startLessonTest(reopenSave(), S_ROW, createSeededRandom(seed));
        const { step } = readLessonPosition(reopenSave(), S_ROW);
        playStep(reopenSave(), S_ROW, step, missedItemIds);
        playStep(reopenSave(), S_ROW, step, []);
      }
      for (const itemId of S_ROW.itemIds) {
        const count = missedItemIds.includes(itemId) ? 0 : 1;
        expect(reopenSave().getRecord('items', itemId)).toMatchObject({
          box: count,
          correct: count,
          wrong: 0,
        });
      }
    }),
    { seed: 1, numRuns: 15 },
  );
});

test.each([
  ['ざ', 'さ'],
  ['ポ', 'ホ'],
  ['ヴ', 'ウ'],
  ['っ', 'つ'],
  ['ョ', 'ヨ'],
  ['ー', undefined],
  ['あ', undefined],
])('the base kana of %s is %s', (glyph, expectedBase) => {
  expect(findBaseKana(findGlyphItem(glyph) as KanaItem)?.jp).toBe(expectedBase);
});
