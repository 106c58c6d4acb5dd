import { MemoryStorage } from '../../dev/standIns/MemoryStorage';
import { signIn, signOut } from '../../src/store/account/actions';
import { collectItems } from '../../src/store/collection';
import { exportSave } from '../../src/store/wholeSave';
import {
  createOutdatedDevice,
  createSyncedDevice,
  interceptResponse,
  listCloudItemIds,
  LOGIN,
  loseNextResponse,
  restoreOnNewDevice,
  TestDevice,
} from './TestDevice';

test('a sync leaves the save clean, with its time', async () => {
  const { device } = await createSyncedDevice();
  expect(device.save.getMeta()).toMatchObject({
    dirty: false,
    lastSyncedAt: new Date(device.save.getNow()).toISOString(),
  });
});

test('a new install restores a save of 200 items and uploads nothing over them', async () => {
  const { backend, device } = await createSyncedDevice();
  collectItems(
    device.save,
    Array.from({ length: 199 }, (_, index) => `word:${index}`),
  );
  await device.runSync();
  const putSpy = jest.spyOn(backend, 'putSave');

  const newDevice = await restoreOnNewDevice(backend);
  await newDevice.runSync();

  expect(newDevice.listItemIds()).toHaveLength(200);
  expect(exportSave(newDevice.save)).toEqual(exportSave(device.save));
  expect(putSpy).not.toHaveBeenCalled();
});

test('a clean device takes a newer cloud save, and writes only the changed records', async () => {
  const { device } = await createOutdatedDevice();
  const setSpy = jest.spyOn(device.services.storage, 'set');
  expect(await device.runSync()).toBe('downloaded');
  const writtenKeys = setSpy.mock.calls.map(([key]) => key);
  expect(writtenKeys.filter(key => key.startsWith('record/'))).toEqual(['record/items/kana:い']);
});

test('a write during an upload leaves the save dirty', async () => {
  const { backend, device } = await createSyncedDevice();
  device.collectItem('kana:い');
  interceptResponse(backend, 'putSave', () => device.collectItem('kana:う'));
  await device.runSync();
  expect(device.save.getMeta().dirty).toBe(true);
});

test('a write during a download raises a conflict instead of being replaced', async () => {
  const { backend, device } = await createOutdatedDevice();
  interceptResponse(backend, 'getSave', () => device.collectItem('kana:う'));
  expect(await device.runSync()).toBe('conflict');
});

test('signing out during a download keeps the local save', async () => {
  const { backend, device } = await createOutdatedDevice();
  interceptResponse(backend, 'getSave', () => signOut(device));
  await device.runSync();
  expect(device.listItemIds()).toEqual(['kana:あ']);
});

test('a cloud save waits until the player is idle', async () => {
  const { device } = await createOutdatedDevice();
  device.sync.setPlayerIdle(false);
  await device.runSync();
  expect(device.listItemIds()).toEqual(['kana:あ']);

  device.sync.setPlayerIdle(true);
  await device.sync.runExclusively(async () => {});
  expect(device.listItemIds()).toEqual(['kana:あ', 'kana:い']);
});

test('simultaneous requests upload once', async () => {
  const { backend, device } = await createSyncedDevice();
  device.collectItem('kana:い');
  const putSpy = jest.spyOn(backend, 'putSave');
  await Promise.all([device.runSync(), device.runSync(), device.runSync()]);
  expect(putSpy).toHaveBeenCalledTimes(1);
});

test('a cloud save that was deleted elsewhere is uploaded again', async () => {
  const { backend, device } = await createSyncedDevice();
  await backend.deleteSave(device.sessions.getSession().token);
  await device.runSync();
  expect(await listCloudItemIds(backend)).toEqual(['kana:あ']);
});

describe('after an upload whose response was lost', () => {
  async function loseUploadResponse() {
    const { backend, device } = await createSyncedDevice();
    device.collectItem('kana:い');
    loseNextResponse(backend, 'putSave');
    await device.runSync();
    return { backend, device };
  }

  test('later progress uploads without a conflict, across a restart', async () => {
    const { backend, device } = await loseUploadResponse();
    device.collectItem('kana:う');
    await device.restartApp();
    expect(await device.runSync()).toBe('synced');
    expect(await listCloudItemIds(backend)).toEqual(['kana:あ', 'kana:い', 'kana:う']);
  });

  test('a phone backup from that moment does not overwrite later uploads', async () => {
    const { backend, device } = await loseUploadResponse();
    const restored = new TestDevice(backend, new MemoryStorage(device.services.storage.values));
    device.collectItem('kana:う');
    await device.runSync();

    await signIn(restored, LOGIN);
    expect(await restored.runSync()).toBe('conflict');
  });
});

describe.each([
  { failure: 'timeout', expectedOutcome: 'offline', expectedReportCount: 0 },
  { failure: 401, expectedOutcome: undefined, expectedReportCount: 0 },
  { failure: 409, expectedOutcome: 'failed', expectedReportCount: 1 },
  { failure: 500, expectedOutcome: 'failed', expectedReportCount: 1 },
])('when the server fails with $failure', ({ failure, expectedOutcome, expectedReportCount }) => {
  async function failSync() {
    const { backend, device } = await createSyncedDevice();
    device.collectItem('kana:い');
    backend.failure = failure;
    await device.runSync();
    return device;
  }

  test('progress stays on the device, dirty', async () => {
    const device = await failSync();
    expect(device.getOutcome()?.kind).toBe(expectedOutcome);
    expect(device.listItemIds()).toEqual(['kana:あ', 'kana:い']);
    expect(device.save.getMeta().dirty).toBe(true);
  });

  test(`the crash reporter gets ${expectedReportCount} reports`, async () => {
    const { services } = await failSync();
    expect(services.crashReporter.reportError).toHaveBeenCalledTimes(expectedReportCount);
  });

  test('only a 401 signs the player out', async () => {
    const device = await failSync();
    await device.restartApp();
    expect(device.sessions.getSession() === null).toBe(failure === 401);
  });
});
