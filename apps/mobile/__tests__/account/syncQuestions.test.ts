import { populateSave } from '../../dev/sampleSaves/newPlayer';
import { signIn, signOut } from '../../src/store/account/actions';
import { BACKUP_KEY } from '../../src/store/save/backup';
import { SAVE_FORMAT } from '../../src/store/save/migrations';
import { queueBestScore, recordScore } from '../../src/store/scores';
import {
  createOutdatedDevice,
  createSyncedDevice,
  listCloudItemIds,
  LOGIN,
  OTHER_LOGIN,
  overwriteCloudData,
  readCloudSave,
  TestDevice,
} from './TestDevice';

describe('a conflict', () => {
  async function createConflict() {
    const fixture = await createOutdatedDevice();
    fixture.device.collectItem('kana:う');
    await fixture.device.runSync();
    return fixture;
  }

  test('changes neither save until the player chooses', async () => {
    const { backend, device } = await createConflict();
    device.sync.dismissQuestion();
    expect(await device.runSync()).toBe('conflict');
    expect(device.listItemIds()).toEqual(['kana:あ', 'kana:う']);
    expect(await listCloudItemIds(backend)).toEqual(['kana:あ', 'kana:い']);
  });

  describe.each([
    { side: 'device', keptItemId: 'kana:う', lostItemId: 'kana:い' },
    { side: 'cloud', keptItemId: 'kana:い', lostItemId: 'kana:う' },
  ])('resolved for the $side', ({ side, keptItemId, lostItemId }) => {
    test('leaves that save on both sides', async () => {
      const { backend, device } = await createConflict();
      await device.keepSide(side);
      expect(device.listItemIds()).toEqual(['kana:あ', keptItemId]);
      expect(await listCloudItemIds(backend)).toEqual(['kana:あ', keptItemId]);
    });

    test('keeps the other save as the backup', async () => {
      const { device } = await createConflict();
      await device.keepSide(side);
      expect(device.services.storage.getString(BACKUP_KEY)).toContain(lostItemId);
    });

    test('stays open if the backup cannot be written', async () => {
      const { device } = await createConflict();
      jest.spyOn(device.services.storage, 'set').mockImplementationOnce(() => {
        throw new Error('no space left');
      });
      await device.keepSide(side);
      expect(await device.runSync()).toBe('conflict');
    });
  });

  test('is raised again if the cloud changes while the player decides', async () => {
    const { device, otherDevice } = await createConflict();
    otherDevice.collectItem('kana:え');
    await otherDevice.runSync();
    await device.keepSide('device');
    expect(device.getOutcome().kind).toBe('conflict');
  });

  test('is raised when a device that played signed out signs in to a cloud save', async () => {
    const device = new TestDevice((await createSyncedDevice()).backend);
    populateSave(device.save);
    await signIn(device, LOGIN);
    expect(await device.runSync()).toBe('conflict');
  });
});

describe('an unreadable cloud save', () => {
  const DAMAGED_DATA = { format: SAVE_FORMAT, tables: { items: { 'kana:あ': { box: 99 } } } };

  test.each([
    ['cloud-newer-format', { format: SAVE_FORMAT + 1 }],
    ['cloud-damaged', DAMAGED_DATA],
    ['cloud-damaged', { format: SAVE_FORMAT, tables: {} }],
    ['cloud-damaged', {}],
  ])('is neither adopted nor overwritten: %s, %j', async (expectedOutcome, data) => {
    const { backend, device } = await createSyncedDevice();
    await overwriteCloudData(backend, data);
    expect(await device.runSync()).toBe(expectedOutcome);
    device.collectItem('kana:い');
    expect(await device.runSync()).toBe(expectedOutcome);

    expect(device.listItemIds()).toEqual(['kana:あ', 'kana:い']);
    expect((await readCloudSave(backend)).data).toEqual(data);
  });

  test('is replaced once the player agrees', async () => {
    const { backend, device } = await createSyncedDevice();
    await overwriteCloudData(backend, DAMAGED_DATA);
    await device.runSync();
    await device.keepSide('device');
    expect(await listCloudItemIds(backend)).toEqual(['kana:あ']);
  });
});

describe('signing in as someone else', () => {
  async function switchAccount() {
    const { backend, device } = await createSyncedDevice();
    recordScore(device.save, 'kana', 120);
    queueBestScore(device.save, 'kana');
    await signOut(device);
    await signIn(device, OTHER_LOGIN);
    await device.runSync();
    return { backend, device };
  }

  test('asks before sending the save or its queued score', async () => {
    const { backend, device } = await switchAccount();
    expect(device.getOutcome().kind).toBe('other-owner');
    expect(await readCloudSave(backend, OTHER_LOGIN)).toBeNull();
    expect(backend.scores).toEqual([]);
  });

  test('sends both once the player agrees', async () => {
    const { backend, device } = await switchAccount();
    await device.keepSide('device');
    expect(await listCloudItemIds(backend, OTHER_LOGIN)).toEqual(['kana:あ']);
    expect(backend.scores).toMatchObject([{ score: 120, account: OTHER_LOGIN }]);
  });

  test('moves both to the backup if the player declines', async () => {
    const { backend, device } = await switchAccount();
    await device.keepSide('cloud');
    expect(device.listItemIds()).toEqual([]);
    expect(backend.scores).toEqual([]);
    expect(device.services.storage.getString(BACKUP_KEY)).toContain('kana:あ');
  });

  test('leaves both for their owner to send later', async () => {
    const { backend, device } = await switchAccount();
    await signOut(device);
    await signIn(device, LOGIN);
    expect(await device.runSync()).toBe('synced');
    expect(backend.scores).toMatchObject([{ score: 120, account: LOGIN }]);
  });
});
