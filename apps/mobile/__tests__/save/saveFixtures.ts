import { ManualClock } from '../../dev/standIns/ManualClock';
import type { KeyValueStorage } from '../../src/services/storage';
import { recordReviewAnswer } from '../../src/store/answers';
import { collectItems } from '../../src/store/collection';
import { openSave } from '../../src/store/save/openSave';
import { createTestSave } from '../support/testSave';

export const ANSWER = { itemId: 'kana:あ', questionType: 'kana-sound', correct: true, ms: 900 };

export function createPlayedSave() {
  const testSave = createTestSave();
  collectItems(testSave.save, ['kana:あ', 'kana:い', 'kana:う']);
  recordReviewAnswer(testSave.save, ANSWER);
  return testSave;
}

export function openObservedSave(storage: KeyValueStorage) {
  const onProblem = jest.fn();
  return { onProblem, ...openSave({ storage, clock: new ManualClock(), onProblem }) };
}
