import { putInBox } from '../../dev/putInBox';
import { listItems } from '../../src/data/items';
import { countLearned, getOverallAccuracy } from '../../src/game/progress/summary';
import { createTestSave } from '../support/testSave';

const IDLE_DAY = { date: '2027-01-01', answerCount: 0, accuracy: null };

test.each([
  [1, 0],
  [2, 1],
])('an item in box %i counts as %i learned', (box, expected) => {
  const { save } = createTestSave();
  putInBox(save, 'kana:あ', box);
  expect(countLearned(listItems(), save.getTable('items'))).toBe(expected);
});

test('overall accuracy weighs each day by its answers', () => {
  const days = [
    IDLE_DAY,
    { date: '2027-01-02', answerCount: 9, accuracy: 1 },
    { date: '2027-01-03', answerCount: 1, accuracy: 0 },
  ];
  expect(getOverallAccuracy(days)).toBe(0.9);
});

test('there is no overall accuracy without answers', () => {
  expect(getOverallAccuracy([IDLE_DAY])).toBeNull();
});
