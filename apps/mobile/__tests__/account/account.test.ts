import { deleteAccount, signIn, signOut } from '../../src/store/account/actions';
import { hasProfile } from '../../src/store/profile';
import { isResetKeyword, resetProgress } from '../../src/store/reset';
import {
  createSyncedDevice,
  listCloudItemIds,
  LOGIN,
  OTHER_LOGIN,
  readCloudSave,
} from './TestDevice';

describe('the session', () => {
  test('keeps its token out of the save', async () => {
    const { device } = await createSyncedDevice();
    const storedText = [...device.services.storage.values.values()].join();
    expect(storedText).not.toContain(device.sessions.getSession().token);
  });

  test('names the user to the crash reporter until sign-out', async () => {
    const { device } = await createSyncedDevice();
    const { userId } = device.sessions.getSession();
    await signOut(device);
    expect(device.services.crashReporter.setUserId.mock.calls).toEqual([[userId], [null]]);
  });

  test('is revoked on the server at sign-out', async () => {
    const { backend, device } = await createSyncedDevice();
    const { token } = device.sessions.getSession();
    await signOut(device);
    await expect(backend.getSave(token)).rejects.toMatchObject({ status: 401 });
  });

  test('ends at sign-out while offline too', async () => {
    const { backend, device } = await createSyncedDevice();
    backend.failure = 'timeout';
    await signOut(device);
    await device.restartApp();
    expect(device.sessions.getSession()).toBeNull();
  });

  test('returns once a locked keychain unlocks', async () => {
    const { device } = await createSyncedDevice();
    device.services.openSecureStorage.mockRejectedValueOnce(new Error('keychain locked'));
    await device.restartApp();
    expect(device.sessions.getSession()).toBeNull();
    await device.sessions.loadSession();
    expect(device.sessions.getSession().email).toBe(LOGIN.email);
  });

  test('counts as signed out when its stored text is damaged', async () => {
    const { device } = await createSyncedDevice();
    device.secureStorage.set('session', '{"tok');
    await device.restartApp();
    expect(device.sessions.getSession()).toBeNull();
  });
});

describe('reset', () => {
  test.each(['RESET', 'reset', ' Reset ', 'ＲＥＳＥＴ\u3000', 'r e s e t'])(
    'accepts "%s"',
    text => {
      expect(isResetKeyword(text)).toBe(true);
    },
  );

  test.each(['', 'RESE', 'RESETS'])('rejects "%s"', text => {
    expect(isResetKeyword(text)).toBe(false);
  });

  test('without the cloud option clears the device and signs it out', async () => {
    const { device } = await createSyncedDevice();
    await resetProgress(device, { shouldDeleteCloudSave: false });
    await device.restartApp();
    expect(hasProfile(device.save)).toBe(false);
    expect(device.sessions.getSession()).toBeNull();
  });

  test('without the cloud option lets a later sign-in restore the progress', async () => {
    const { device } = await createSyncedDevice();
    await resetProgress(device, { shouldDeleteCloudSave: false });
    await signIn(device, LOGIN);
    await device.runSync();
    expect(device.listItemIds()).toEqual(['kana:あ']);
  });

  test('with the cloud option deletes both saves, even during an upload', async () => {
    const { backend, device } = await createSyncedDevice();
    device.collectItem('kana:い');
    await Promise.all([device.runSync(), resetProgress(device, { shouldDeleteCloudSave: true })]);
    expect(device.listItemIds()).toEqual([]);
    expect(await readCloudSave(backend)).toBeNull();
  });

  test('stops if the cloud save cannot be deleted', async () => {
    const { backend, device } = await createSyncedDevice();
    backend.failure = 500;
    await expect(resetProgress(device, { shouldDeleteCloudSave: true })).rejects.toThrow('500');
    expect(device.listItemIds()).toEqual(['kana:あ']);
  });
});

test('after an account is deleted, its local progress can join another account', async () => {
  const { backend, device } = await createSyncedDevice();
  await deleteAccount(device, LOGIN.password);
  await signIn(device, OTHER_LOGIN);
  await device.runSync();
  expect(await listCloudItemIds(backend, OTHER_LOGIN)).toEqual(['kana:あ']);
});

test('a wrong password for account deletion leaves the player signed in', async () => {
  const { device } = await createSyncedDevice();
  await expect(deleteAccount(device, 'wrong')).rejects.toMatchObject({ status: 403 });
  expect(await device.runSync()).toBe('synced');
});
