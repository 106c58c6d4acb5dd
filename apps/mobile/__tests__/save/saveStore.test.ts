import fc from 'fast-check';
import { openStrictSave } from '../../dev/openStrictSave';
import { MemoryStorage } from '../../dev/standIns/MemoryStorage';
import { recordReviewAnswer } from '../../src/store/answers';
import { collectItems } from '../../src/store/collection';
import { updateProfile } from '../../src/store/profile';
import { parseSnapshot } from '../../src/store/save/snapshot';
import { clearSave, exportSave, replaceSave } from '../../src/store/wholeSave';
import { createTestSave } from '../support/testSave';
import { ANSWER, createPlayedSave, openObservedSave } from './saveFixtures';

/** Refuses each write after the first `remainingWriteCount`, like a full disk or a killed app. */
class FailingStorage extends MemoryStorage {
  remainingWriteCount = Infinity;

  set(key: string, value: string) {
    if (this.remainingWriteCount-- <= 0) {
      throw new Error('no space left');
    }
    super.set(key, value);
  }
}

test('an action is in storage as soon as it returns', () => {
  const { save, reopenSave } = createPlayedSave();
  expect(exportSave(reopenSave())).toEqual(exportSave(save));
});

test('an action sets dirty', () => {
  const { save, reopenSave } = createTestSave();
  save.updateMeta({ dirty: false });
  collectItems(save, ['kana:あ']);
  expect(reopenSave().getMeta().dirty).toBe(true);
});

test('collecting an item again writes nothing', () => {
  const { save, storage } = createPlayedSave();
  const setSpy = jest.spyOn(storage, 'set');
  expect(collectItems(save, [ANSWER.itemId])).toEqual([]);
  expect(setSpy).not.toHaveBeenCalled();
});

test('an action writes only the records that it changed', () => {
  const { save, storage } = createPlayedSave();
  const setSpy = jest.spyOn(storage, 'set');
  collectItems(save, ['kana:ん']);
  expect(setSpy.mock.calls.map(([key]) => key)).toEqual([
    'journal',
    'record/items/kana:ん',
    'header',
  ]);
});

test('opening a save reads no review log', () => {
  const { storage, reopenSave } = createPlayedSave();
  const getSpy = jest.spyOn(storage, 'getString');
  reopenSave();
  expect(getSpy.mock.calls.filter(([key]) => key.includes('reviewLogs'))).toEqual([]);
});

test('a transaction that throws changes nothing', () => {
  const { save } = createPlayedSave();
  const expected = { snapshot: exportSave(save), meta: save.getMeta() };
  expect(() =>
    save.runTransaction(() => {
      collectItems(save, ['kana:ん']);
      updateProfile(save, { voiceVolume: 7 });
    }),
  ).toThrow('Invalid record in table "profile": voiceVolume');
  expect({ snapshot: exportSave(save), meta: save.getMeta() }).toEqual(expected);
});

test('deleting a lazy record does not read it', () => {
  const { storage, reopenSave } = createPlayedSave();
  const save = reopenSave();
  const [logDate] = save.getKeys('reviewLogs');
  const getSpy = jest.spyOn(storage, 'getString');
  save.deleteRecord('reviewLogs', logDate);
  expect(getSpy).not.toHaveBeenCalled();
});

test('a transaction that throws keeps an unread record that it deleted', () => {
  const { save: playedSave, reopenSave } = createPlayedSave();
  const save = reopenSave();
  expect(() =>
    save.runTransaction(() => {
      clearSave(save);
      throw new Error('aborted');
    }),
  ).toThrow('aborted');
  expect(exportSave(save)).toEqual(exportSave(playedSave));
});

test('closing the app after any write of an answer keeps all of the answer or none of it', () => {
  fc.assert(
    fc.property(fc.nat(8), writeCount => {
      const played = createPlayedSave();
      const storage = new FailingStorage(played.storage.values);
      const { save } = openObservedSave(storage);
      const before = exportSave(save);
      storage.remainingWriteCount = writeCount;
      recordReviewAnswer(save, { ...ANSWER, itemId: 'kana:い' });

      const reopened = openStrictSave(new MemoryStorage(storage.values), played.clock);
      expect(exportSave(reopened)).toEqual(writeCount === 0 ? before : exportSave(save));
    }),
    { seed: 1, numRuns: 40 },
  );
});

describe('when storage refuses a write', () => {
  function collectOnFullDisk() {
    const storage = new FailingStorage(createTestSave().storage.values);
    const { save, onProblem } = openObservedSave(storage);
    storage.remainingWriteCount = 0;
    collectItems(save, ['kana:あ']);
    storage.remainingWriteCount = Infinity;
    return { save, storage, onProblem };
  }

  test('the problem is reported', () => {
    expect(collectOnFullDisk().onProblem).toHaveBeenCalledWith('write-failed', expect.any(Error));
  });

  test('the next action stores the refused records too', () => {
    const { save, storage } = collectOnFullDisk();
    collectItems(save, ['kana:い']);
    expect([...openObservedSave(storage).save.getKeys('items')]).toEqual(['kana:あ', 'kana:い']);
  });

  test('a retry stores the refused records', () => {
    const { save, storage } = collectOnFullDisk();
    save.retryPendingWrites();
    expect([...openObservedSave(storage).save.getKeys('items')]).toEqual(['kana:あ']);
  });
});

test('a snapshot restores the whole save on another device', () => {
  const snapshot = exportSave(createPlayedSave().save);
  const other = createTestSave();
  collectItems(other.save, ['kana:ん']);
  replaceSave(other.save, parseSnapshot(JSON.parse(JSON.stringify(snapshot))));
  expect(exportSave(other.reopenSave())).toEqual(snapshot);
});

test('clearing a save leaves only its header', () => {
  const { save, storage } = createPlayedSave();
  clearSave(save);
  expect(storage.getAllKeys()).toEqual(['header']);
});
