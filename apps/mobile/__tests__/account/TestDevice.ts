import { openStrictSave } from '../../dev/openStrictSave';
import { populateSave } from '../../dev/sampleSaves/newPlayer';
import { ManualClock } from '../../dev/standIns/ManualClock';
import { MemoryBackend } from '../../dev/standIns/MemoryBackend';
import { MemoryStorage } from '../../dev/standIns/MemoryStorage';
import type { Backend } from '../../src/api/backend';
import { BackendError } from '../../src/api/errors';
import { signIn } from '../../src/store/account/actions';
import { SessionStore } from '../../src/store/account/SessionStore';
import { collectItems } from '../../src/store/collection';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { SyncController } from '../../src/store/sync/SyncController';
import type { SyncQuestion } from '../../src/store/sync/types';

export const LOGIN = { email: 'robin@example.com', password: 'first password' };
export const OTHER_LOGIN = { email: 'sam@example.com', password: 'second password' };

/** The app's stores without its screens. */
export class TestDevice {
  readonly secureStorage = new MemoryStorage();
  readonly services;
  save: SaveStore;
  sessions: SessionStore;
  sync: SyncController;

  constructor(backend: Backend, storage = new MemoryStorage()) {
    this.services = {
      backend,
      storage,
      clock: new ManualClock(),
      openSecureStorage: jest.fn(async () => this.secureStorage),
      crashReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    };
    this.openStores();
  }

  async restartApp() {
    this.openStores();
    await this.sessions.loadSession();
  }

  collectItem(itemId: string) {
    collectItems(this.save, [itemId]);
  }

  listItemIds() {
    return [...this.save.getKeys('items')].sort();
  }

  getOutcome() {
    return this.sync.state.getState().outcome;
  }

  async runSync() {
    await this.sync.requestSync();
    return this.getOutcome()?.kind;
  }

  keepSide(side: 'device' | 'cloud') {
    return this.sync.answerQuestion(this.getOutcome() as SyncQuestion, side);
  }

  protected openSave(): SaveStore {
    return openStrictSave(this.services.storage, this.services.clock);
  }

  private openStores() {
    this.save = this.openSave();
    this.sessions = new SessionStore(this.services);
    this.sync = new SyncController(this.save, this.sessions, this.services);
  }
}

export function createBackend() {
  const backend = new MemoryBackend();
  backend.addAccount({ ...LOGIN, displayName: 'Robin' });
  backend.addAccount({ ...OTHER_LOGIN, displayName: 'Sam' });
  return backend;
}

export async function readCloudSave(backend: Backend, login = LOGIN) {
  return backend.getSave((await backend.logIn(login)).token);
}

export async function listCloudItemIds(backend: Backend, login = LOGIN) {
  return Object.keys((await readCloudSave(backend, login)).data.tables.items).sort();
}

/** Stores `data` as another installation of the app would. */
export async function overwriteCloudData(backend: Backend, data: Record<string, unknown>) {
  const { token } = await backend.logIn(LOGIN);
  const { version } = await backend.getSave(token);
  const meta = { version, deviceId: 'other', lastSyncedAt: null, dirty: true };
  await backend.putSave(token, { data, meta });
}

export async function restoreOnNewDevice(backend: Backend) {
  const device = new TestDevice(backend);
  await signIn(device, LOGIN);
  await device.runSync();
  return device;
}

/** A signed-in device whose save, with the one item `kana:あ`, is in the cloud. */
export async function createSyncedDevice(backend = createBackend()) {
  const device = new TestDevice(backend);
  populateSave(device.save);
  device.collectItem('kana:あ');
  await signIn(device, LOGIN);
  await device.runSync();
  return { backend, device };
}

/** The cloud has gained `kana:い`, which `device` has not seen. */
export async function createOutdatedDevice() {
  const { backend, device } = await createSyncedDevice();
  const otherDevice = await restoreOnNewDevice(backend);
  otherDevice.collectItem('kana:い');
  await otherDevice.runSync();
  return { backend, device, otherDevice };
}

/** Runs `action` once, after the next call of `method` has taken effect and before it returns. */
export function interceptResponse(backend: Backend, method: keyof Backend, action: () => unknown) {
  const sendRequest = backend[method].bind(backend);
  jest.spyOn(backend, method).mockImplementationOnce(async (...parameters) => {
    const response = await sendRequest(...parameters);
    await action();
    return response;
  });
}

export function loseNextResponse(backend: Backend, method: keyof Backend) {
  interceptResponse(backend, method, () => Promise.reject(new BackendError(method, null)));
}
