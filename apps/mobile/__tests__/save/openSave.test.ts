import fc from 'fast-check';
import { MemoryStorage } from '../../dev/standIns/MemoryStorage';
import { BACKUP_KEY, getRecordBackupKey } from '../../src/store/save/backup';
import { migrateTables, NewerFormatError, SAVE_FORMAT } from '../../src/store/save/migrations';
import { discardDamagedSave } from '../../src/store/save/openSave';
import { parseSnapshot } from '../../src/store/save/snapshot';
import { exportSave } from '../../src/store/wholeSave';
import { createPlayedSave, openObservedSave } from './saveFixtures';

const PROFILE_KEY = 'record/profile/current';

test('empty storage opens as a new save, and stays empty', () => {
  const storage = new MemoryStorage();
  expect(openObservedSave(storage).status).toBe('ready');
  expect(storage.getAllKeys()).toEqual([]);
});

test('a save of a newer format is left as it is', () => {
  const { storage } = createPlayedSave();
  storage.set('header', JSON.stringify({ format: SAVE_FORMAT + 1 }));
  const expectedValues = new Map(storage.values);
  expect(openObservedSave(storage).status).toBe('newer-format');
  expect(storage.values).toEqual(expectedValues);
});

test('a snapshot of a newer format is not treated as damage', () => {
  expect(() => parseSnapshot({ format: SAVE_FORMAT + 1 })).toThrow(NewerFormatError);
});

test('migrations run in order from the stored format', () => {
  const createMigration = (name: string) => tables => ({
    log: { steps: [...tables.log.steps, name] },
  });
  const migrations = ['1 to 2', '2 to 3', '3 to 4'].map(createMigration);
  expect(migrateTables({ log: { steps: [] } }, 2, migrations).log.steps).toEqual([
    '2 to 3',
    '3 to 4',
  ]);
});

test('the error of a damaged profile does not contain the name', () => {
  const { storage } = createPlayedSave();
  storage.set(PROFILE_KEY, '{"displayName": Robin}');
  expect(String(openObservedSave(storage).error)).toBe(
    `Error: Storage key "${PROFILE_KEY}" does not hold valid JSON`,
  );
});

test('discarding a damaged save keeps its stored text as the backup', () => {
  const { storage, clock } = createPlayedSave();
  storage.set(PROFILE_KEY, '{"trunc');
  const expectedBackup = Object.fromEntries(storage.values);
  discardDamagedSave({ storage, clock });
  expect(JSON.parse(storage.getString(BACKUP_KEY))).toEqual(expectedBackup);
});

test('a damaged review log is set aside, and the rest of the save opens', () => {
  const { storage } = createPlayedSave();
  const logKey = storage.getAllKeys().find(key => key.includes('reviewLogs'));
  storage.set(logKey, '[{');
  const { save } = openObservedSave(storage);
  save.getTable('reviewLogs');
  save.retryPendingWrites();

  expect(storage.getString(getRecordBackupKey(logKey))).toBe('[{');
  expect(openObservedSave(storage).save.getTable('items').size).toBe(3);
});

test('each of a thousand corruptions is reported, and none throws', () => {
  const { values } = createPlayedSave().storage;
  const corruption = fc.oneof(
    fc.constant(() => undefined),
    fc.nat().map(length => (text: string) => text.slice(0, length % text.length)),
    fc
      .nat()
      .map(
        index => (text: string) =>
          `${text.slice(0, index % text.length)}\0${text.slice(index % text.length)}`,
      ),
    fc
      .json()
      .filter(json => json !== '[]')
      .map(json => () => json),
  );
  fc.assert(
    fc.property(fc.constantFrom(...values.keys()), corruption, (key, corruptText) => {
      const storage = new MemoryStorage(values);
      const text = corruptText(values.get(key));
      if (text === undefined) {
        storage.remove(key);
      } else {
        storage.set(key, text);
      }
      const { status, save, onProblem } = openObservedSave(storage);
      if (status === 'ready') {
        exportSave(save);
      }
      expect(status === 'damaged' || onProblem.mock.calls.length === 1).toBe(true);
    }),
    { seed: 2, numRuns: 1000 },
  );
});
