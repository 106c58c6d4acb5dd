import fc from 'fast-check';
import { populateSave as populateNewPlayer } from '../../dev/sampleSaves/newPlayer';
import { formatLocalDate } from '../../src/lib/time';
import { signIn } from '../../src/store/account/actions';
import { recordAnswer } from '../../src/store/answers';
import { getStorageKey } from '../../src/store/save/layout';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { TABLE_NAMES, TABLES, type TableName } from '../../src/store/tables';
import { recordWritingAttempt } from '../../src/store/writing';
import { ANSWER, openObservedSave } from '../save/saveFixtures';
import { createAttempt, pickStrokes } from '../writing/fixtures';
import {
  createSyncedDevice,
  listCloudItemIds,
  LOGIN,
  loseNextResponse,
  readCloudSave,
  TestDevice,
} from './TestDevice';

type SaveAction = (save: SaveStore) => unknown;

const DATE = '2026-01-01';
const TOTAL = { correct: 18, wrong: 2 };

/** Reports a damaged record, as the app does, instead of throwing. */
class NonStrictDevice extends TestDevice {
  protected openSave() {
    return openObservedSave(this.services.storage).save;
  }

  damageLazyRecords() {
    for (const table of TABLE_NAMES.filter(name => TABLES[name].isLazy)) {
      for (const key of this.save.getKeys(table)) {
        this.services.storage.set(getStorageKey({ table, key }), '{"trunc');
      }
    }
    return this.restartApp();
  }
}

function putTotal(save: SaveStore) {
  save.putRecord('dailyTotals', DATE, TOTAL);
}

/** A signed-in device whose lazy records from `writeRecords` are damaged and not read yet. */
async function createDamagedDevice(writeRecords: SaveAction = putTotal, { isInCloud = true } = {}) {
  const { backend, device: intactDevice } = await createSyncedDevice();
  writeRecords(intactDevice.save);
  if (isInCloud) {
    await intactDevice.runSync();
  }
  const device = new NonStrictDevice(backend, intactDevice.services.storage);
  await signIn(device, LOGIN);
  await device.damageLazyRecords();
  return { backend, device };
}

/** Returns the save after `writeEarlier`, an upload, the damage, `writeLater` and a sync. */
async function restoreAfterWrites(writeEarlier: SaveAction, writeLater: SaveAction) {
  const { device } = await createDamagedDevice(writeEarlier);
  writeLater(device.save);
  await device.runSync();
  return device.save;
}

async function mergeRecords(table: TableName, earlier, later) {
  const restoredSave = await restoreAfterWrites(
    save => save.putRecord(table, 'key', earlier),
    save => save.putRecord(table, 'key', later),
  );
  return restoredSave.getRecord(table, 'key');
}

test('an upload adds new progress and keeps the cloud copy of a damaged record', async () => {
  const { backend, device } = await createDamagedDevice();
  device.collectItem('kana:い');
  await device.runSync();
  expect((await readCloudSave(backend)).data.tables.dailyTotals[DATE]).toEqual(TOTAL);
  expect(await listCloudItemIds(backend)).toEqual(['kana:あ', 'kana:い']);
});

test('a record that was set aside before a restart is restored to a clean save', async () => {
  const { device } = await createDamagedDevice();
  device.save.getTable('dailyTotals');
  device.save.retryPendingWrites();
  await device.restartApp();
  await device.runSync();
  expect(device.save.getRecord('dailyTotals', DATE)).toEqual(TOTAL);
});

test('a record that was set aside by a failed transaction is restored', async () => {
  const { device } = await createDamagedDevice();
  const putInvalidTotal = () => {
    putTotal(device.save);
    device.save.putRecord('dailyTotals', DATE, { correct: -1, wrong: 0 });
  };
  expect(() => device.save.runTransaction(putInvalidTotal)).toThrow('Invalid record');
  await device.runSync();
  expect(device.save.getRecord('dailyTotals', DATE)).toEqual(TOTAL);
});

test('a restored record keeps its later changes', async () => {
  const { device } = await createDamagedDevice();
  device.collectItem('kana:い');
  await device.runSync();
  device.save.putRecord('dailyTotals', DATE, { ...TOTAL, correct: 19 });
  await device.runSync();
  expect(device.save.getRecord('dailyTotals', DATE).correct).toBe(19);
});

test('the restore waits until the player is idle', async () => {
  const { device } = await createDamagedDevice();
  device.collectItem('kana:い');
  device.sync.setPlayerIdle(false);
  expect(await device.runSync()).toBe('deferred');
});

test('a damaged record that the cloud lacks does not block the upload', async () => {
  const { device } = await createDamagedDevice(putTotal, { isInCloud: false });
  await device.runSync();
  expect(device.save.getMeta()).toMatchObject({ dirty: false, damagedRecords: [] });
});

test('nothing is restored from the cloud save of another profile', async () => {
  const save = await restoreAfterWrites(putTotal, populateNewPlayer);
  expect(save.getRecord('dailyTotals', DATE)).toBeUndefined();
});

describe('writes between the damage and the restore', () => {
  const attempts = [
    createAttempt('あ', 'trace'),
    createAttempt('あ', 'memory'),
    createAttempt('あ', 'memory', pickStrokes('あ', [1, 0, 2])),
    createAttempt('あ', 'outline', pickStrokes('あ', [0, 1, 0, 2])),
  ];
  const misses = ['kana:い', 'kana:う', 'kana:え'].map(pickedItemId => ({
    ...ANSWER,
    correct: false,
    evidence: { skill: 'reading' as const, pickedItemId, offeredItemIds: [] },
  }));
  const writeArbitrary = fc
    .array(
      fc.constantFrom<SaveAction>(
        ...attempts.map(attempt => save => recordWritingAttempt(save, attempt)),
        ...[ANSWER, ...misses].map(answer => save => recordAnswer(save, answer)),
      ),
      { minLength: 1 },
    )
    .map(actions => save => actions.forEach(action => action(save)));

  test.each(['dailyTotals', 'glyphInk', 'glyphProgress', 'mistakes'] as const)(
    'leave %s equal to that of an undamaged save',
    table =>
      fc.assert(
        fc.asyncProperty(writeArbitrary, writeArbitrary, async (writeEarlier, writeLater) => {
          const { save: intactSave } = (await createSyncedDevice()).device;
          writeEarlier(intactSave);
          writeLater(intactSave);
          const save = await restoreAfterWrites(writeEarlier, writeLater);
          expect(save.getTable(table)).toEqual(intactSave.getTable(table));
        }),
        { seed: 1, numRuns: 25 },
      ),
  );

  test('follow the earlier answers in the log', async () => {
    const restoredSave = await restoreAfterWrites(
      save => recordAnswer(save, { ...ANSWER, ms: 1 }),
      save => recordAnswer(save, { ...ANSWER, ms: 2 }),
    );
    const log = restoredSave.getRecord('reviewLogs', formatLocalDate(restoredSave.getNow()));
    expect(log.map(entry => entry.ms)).toEqual([1, 2]);
  });

  test('add to the completed steps of a lesson', async () => {
    const earlier = {
      testItemIds: ['a', 'b'],
      missedItemIds: ['a'],
      completedStepKeys: ['x', 'y'],
    };
    const later = { testItemIds: null, missedItemIds: [], completedStepKeys: ['y', 'z'] };
    expect(await mergeRecords('lessonProgress', earlier, later)).toEqual({
      ...earlier,
      completedStepKeys: ['x', 'y', 'z'],
    });
  });

  test.each([
    [7, 2],
    [2, 7],
  ])('keep the greater of conversation positions %i and %i', async (earlierIndex, laterIndex) => {
    const [earlier, later] = [{ lineIndex: earlierIndex }, { lineIndex: laterIndex }];
    expect(await mergeRecords('conversationPositions', earlier, later)).toEqual({ lineIndex: 7 });
  });

  test('keep the ink of a repainted sign', async () => {
    const [earlier, later] = [attempts[0], attempts[2]].map(({ glyph, ink }) => [{ glyph, ink }]);
    expect(await mergeRecords('signInk', earlier, later)).toEqual(later);
  });
});

describe('no write is counted twice', () => {
  test('when the response to the merged upload is lost', async () => {
    const { backend, device } = await createDamagedDevice();
    device.save.putRecord('dailyTotals', DATE, { correct: 1, wrong: 0 });
    loseNextResponse(backend, 'putSave');
    await device.runSync();
    await device.restartApp();
    await device.runSync();
    expect(device.save.getRecord('dailyTotals', DATE)).toEqual({ correct: 19, wrong: 2 });
  });

  test('when the response to an upload to an empty cloud is lost', async () => {
    const { backend, device } = await createDamagedDevice();
    await backend.deleteSave(device.sessions.getSession().token);
    putTotal(device.save);
    loseNextResponse(backend, 'putSave');
    await device.runSync();
    await device.runSync();
    expect(device.save.getRecord('dailyTotals', DATE)).toEqual(TOTAL);
  });

  test('when a record is damaged again before its restore', async () => {
    const { device } = await createDamagedDevice();
    putTotal(device.save);
    await device.damageLazyRecords();
    await device.runSync();
    expect(device.save.getRecord('dailyTotals', DATE)).toEqual(TOTAL);
  });
});
