import { MAX_EARLIER_VERSION_COUNT } from '../../../server/src/contract/saves';
import { HEADER_KEY } from '../../src/store/save/layout';
import {
  createOutdatedDevice,
  createSyncedDevice,
  listCloudItemIds,
  overwriteCloudData,
  readCloudSave,
  restoreOnNewDevice,
  type TestDevice,
} from './TestDevice';

/** The restore loses `device`'s version 2, and `otherDevice` then uploads `uploadCount` times. */
async function restoreServer(uploadCount: number) {
  const { backend, device } = await createSyncedDevice();
  const otherDevice = await restoreOnNewDevice(backend);
  const restoreSaves = backend.backUpSaves();
  device.collectItem('kana:い');
  await device.runSync();
  restoreSaves();
  for (let index = 0; index < uploadCount; index++) {
    otherDevice.collectItem(`word:${index}`);
    await otherDevice.runSync();
  }
  return { backend, device };
}

describe.each([
  { relation: 'lower than', uploadCount: 0 },
  { relation: 'equal to', uploadCount: 1 },
  { relation: 'higher than', uploadCount: 2 },
])('after a server restore, with a cloud version $relation the device’s', ({ uploadCount }) => {
  test('a clean device asks', async () => {
    const { device } = await restoreServer(uploadCount);
    expect(await device.runSync()).toBe('conflict');
  });

  test('a dirty device asks', async () => {
    const { device } = await restoreServer(uploadCount);
    device.collectItem('kana:う');
    expect(await device.runSync()).toBe('conflict');
  });

  test('keeping the device’s save uploads it', async () => {
    const { backend, device } = await restoreServer(uploadCount);
    await device.runSync();
    await device.keepSide('device');
    expect(await listCloudItemIds(backend)).toEqual(['kana:あ', 'kana:い']);
  });

  test('keeping the cloud save ends the question', async () => {
    const { device } = await restoreServer(uploadCount);
    await device.runSync();
    await device.keepSide('cloud');
    expect(await device.runSync()).toBe('synced');
  });
});

test('a device that is further behind than the listed versions asks', async () => {
  const { backend, device } = await createSyncedDevice();
  const { data } = await readCloudSave(backend);
  for (let index = 0; index <= MAX_EARLIER_VERSION_COUNT; index++) {
    await overwriteCloudData(backend, data);
  }
  expect(await device.runSync()).toBe('conflict');
});

describe('a save whose header has no version id', () => {
  async function removeVersionId(device: TestDevice) {
    const { storage } = device.services;
    const header = JSON.parse(storage.getString(HEADER_KEY));
    delete header.meta.versionId;
    storage.set(HEADER_KEY, JSON.stringify(header));
    await device.restartApp();
  }

  test('learns it from the next sync', async () => {
    const { backend, device } = await createSyncedDevice();
    await removeVersionId(device);
    await device.runSync();
    expect(device.save.getMeta().versionId).toBe((await readCloudSave(backend)).versionId);
  });

  test('downloads a later version', async () => {
    const { device } = await createOutdatedDevice();
    await removeVersionId(device);
    expect(await device.runSync()).toBe('downloaded');
  });

  test('uploads its changes', async () => {
    const { backend, device } = await createSyncedDevice();
    await removeVersionId(device);
    device.collectItem('kana:い');
    await device.runSync();
    expect(await listCloudItemIds(backend)).toEqual(['kana:あ', 'kana:い']);
  });
});
