import fc from 'fast-check';
import { putInBox } from '../../dev/putInBox';
import type { Answer } from '../../src/game/questions/grading';
import { DAY_MS, formatTimestamp, HOUR_MS } from '../../src/lib/time';
import { recordAnswer, recordReviewAnswer, undoAnswer } from '../../src/store/answers';
import { collectItems } from '../../src/store/collection';
import { updateProfile } from '../../src/store/profile';
import { exportSave } from '../../src/store/wholeSave';
import { createTestSave } from '../support/testSave';

const ITEM_ID = 'kana:ぬ';
const OTHER_ID = 'kana:め';

function createKanaAnswer(
  correct: boolean,
  questionType = 'kana-sound',
  wrongId = OTHER_ID,
): Answer {
  const pickedItemId = correct ? ITEM_ID : wrongId;
  return {
    itemId: ITEM_ID,
    questionType,
    correct,
    ms: 900,
    evidence: { skill: 'reading', pickedItemId, offeredItemIds: [ITEM_ID, wrongId] },
  };
}

function createSaveWithBox(box: number) {
  const fixture = createTestSave();
  putInBox(fixture.save, ITEM_ID, box);
  return fixture;
}

test('collecting an item again keeps its progress', () => {
  const { save } = createSaveWithBox(3);
  collectItems(save, [ITEM_ID]);
  expect(save.getRecord('items', ITEM_ID)?.box).toBe(3);
});

test('an answer outside Review counts and moves no box', () => {
  const { save } = createSaveWithBox(3);
  expect(recordAnswer(save, createKanaAnswer(false)).progress).toMatchObject({ box: 3, wrong: 1 });
});

test('a Review answer to an item that is not due moves no box', () => {
  const { save } = createTestSave();
  putInBox(save, ITEM_ID, 3, { dueAt: formatTimestamp(save.getNow() + HOUR_MS) });
  expect(recordReviewAnswer(save, createKanaAnswer(true)).progress.box).toBe(3);
});

test.each([
  [4, 'kana-writing', true, 5],
  [4, 'kana-typing', true, 4],
  [4, 'kana-typing', false, 5],
  [5, 'kana-typing', true, 5],
])(
  'a kana in box %i, right by %s with writing enabled %s, ends in box %i',
  (box, type, isWritingReviewEnabled, expectedBox) => {
    const { save } = createSaveWithBox(box);
    updateProfile(save, { isWritingReviewEnabled });
    expect(recordReviewAnswer(save, createKanaAnswer(true, type)).progress.box).toBe(expectedBox);
  },
);

test('the log keeps 90 days, and the totals keep every day', () => {
  const { save, clock } = createSaveWithBox(0);
  for (let day = 0; day < 100; day++) {
    recordAnswer(save, createKanaAnswer(true));
    clock.advanceTime(DAY_MS);
  }
  expect([save.getKeys('reviewLogs').size, save.getKeys('dailyTotals').size]).toEqual([90, 100]);
});

test('an answer does not rewrite the log of an earlier day', () => {
  const { save, clock, storage } = createSaveWithBox(0);
  const { logId } = recordAnswer(save, createKanaAnswer(true));
  clock.advanceTime(DAY_MS);
  const setSpy = jest.spyOn(storage, 'set');
  recordAnswer(save, createKanaAnswer(true));
  expect(JSON.stringify(setSpy.mock.calls)).not.toContain(logId);
});

test('a miss records its skill and the item that was picked', () => {
  const { save } = createSaveWithBox(0);
  recordAnswer(save, createKanaAnswer(false));
  expect(save.getRecord('mistakes', ITEM_ID)).toEqual({
    skillWeights: { reading: 2 },
    confusionWeights: { [OTHER_ID]: 2 },
  });
});

test('two right answers cancel a miss', () => {
  const { save } = createSaveWithBox(0);
  [false, true, true].forEach(correct => recordAnswer(save, createKanaAnswer(correct)));
  expect(save.getRecord('mistakes', ITEM_ID)).toBeUndefined();
});

test('only the last three confusions of an item are kept', () => {
  const { save } = createSaveWithBox(0);
  const wrongIds = ['kana:あ', 'kana:い', 'kana:う', 'kana:え'];
  wrongIds.forEach(wrongId => recordAnswer(save, createKanaAnswer(false, 'kana-sound', wrongId)));
  const weights = save.getRecord('mistakes', ITEM_ID)?.confusionWeights ?? {};
  expect(Object.keys(weights)).toEqual(wrongIds.slice(1));
});

test('an undone miss leaves the stored save as it was, after any history', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.boolean(), fc.nat(48)), { maxLength: 14 }), history => {
      const { save, clock, reopenSave } = createSaveWithBox(2);
      for (const [correct, hourCount] of history) {
        recordReviewAnswer(save, createKanaAnswer(correct));
        clock.advanceTime(hourCount * HOUR_MS);
      }
      const before = exportSave(save);
      undoAnswer(save, recordReviewAnswer(save, createKanaAnswer(false)));
      expect(exportSave(reopenSave())).toEqual(before);
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('an answer that is undone after midnight leaves its own day', () => {
  const { save, clock } = createSaveWithBox(2);
  const receipt = recordReviewAnswer(save, createKanaAnswer(false));
  clock.advanceTime(DAY_MS);
  undoAnswer(save, receipt);
  expect(save.getKeys('dailyTotals').size).toBe(0);
});

test('undoing twice removes one answer', () => {
  const { save } = createSaveWithBox(2);
  recordAnswer(save, createKanaAnswer(true));
  const receipt = recordAnswer(save, createKanaAnswer(false));
  undoAnswer(save, receipt);
  undoAnswer(save, receipt);
  expect(save.getRecord('dailyTotals', receipt.logDate)).toEqual({ correct: 1, wrong: 0 });
});
