import { signIn } from '../../src/store/account/actions';
import { openObservedSave } from '../save/saveFixtures';
import {
  createSyncedDevice,
  listCloudItemIds,
  LOGIN,
  readCloudSave,
  TestDevice,
} from './TestDevice';

const DATE = '2026-01-01';
const TOTAL = { correct: 18, wrong: 2 };

/** Reports a damaged record, as the app does, instead of throwing. */
class NonStrictDevice extends TestDevice {
  protected openSave() {
    return openObservedSave(this.services.storage).save;
  }
}

/** A signed-in device whose stored total of `DATE` is damaged and has not been read yet. */
async function createDamagedDevice({ isTotalInCloud = true } = {}) {
  const { backend, device: intactDevice } = await createSyncedDevice();
  intactDevice.save.putRecord('dailyTotals', DATE, TOTAL);
  if (isTotalInCloud) {
    await intactDevice.runSync();
  }
  const { storage } = intactDevice.services;
  storage.set(`record/dailyTotals/${DATE}`, '{"corr');
  const device = new NonStrictDevice(backend, storage);
  await signIn(device, LOGIN);
  return { backend, device };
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
  const { device } = await createDamagedDevice({ isTotalInCloud: false });
  await device.runSync();
  expect(device.save.getMeta()).toMatchObject({ dirty: false, damagedRecords: [] });
});
