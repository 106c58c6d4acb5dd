import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { signIn } from '../../src/store/account/actions';
import { updateProfile } from '../../src/store/profile';
import { BACKUP_KEY } from '../../src/store/save/backup';
import { SAVE_FORMAT } from '../../src/store/save/migrations';
import { leaveAndReturnToApp } from '../support/appState';
import { openDropdown } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { createTestSave } from '../support/testSave';
import {
  createBackend,
  createOutdatedDevice,
  createSyncedDevice,
  listCloudItemIds,
  LOGIN,
  OTHER_LOGIN,
  overwriteCloudData,
} from './TestDevice';

const CONFLICT_TITLE = 'Which progress do you want to keep?';

configure({ asyncUtilTimeout: 20_000 });

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

function typeText(label: string, text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function openProfile(services) {
  renderApp(services);
  fireEvent.press(await screen.findByText('Profile'));
}

async function openSignIn(backend = createBackend()) {
  await openProfile({ storage: createTestSave().storage, backend });
  await pressButton(/^Sign in/);
}

async function submitSignIn() {
  await typeText('Email', LOGIN.email);
  await typeText('Password', LOGIN.password);
  await pressButton('Sign in');
}

describe('the account forms', () => {
  test('show each invalid field’s problem', async () => {
    await openSignIn();
    await pressButton('Create an account');
    await pressButton('Create account');
    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    expect(screen.getByText('Use 8 to 128 characters.')).toBeOnTheScreen();
  });

  test('keep what was typed when the server times out', async () => {
    const backend = createBackend();
    backend.failure = 'timeout';
    await openSignIn(backend);
    await submitSignIn();
    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(LOGIN.email);
  });

  test('say when the server cannot send reset mail', async () => {
    await openSignIn();
    await typeText('Email', LOGIN.email);
    await pressButton('Forgot your password?');
    await pressButton('Send the code');
    expect(await screen.findByText(/Password reset is unavailable/)).toBeOnTheScreen();
  });

  test('refuse a wrong reset code', async () => {
    const backend = createBackend();
    jest.spyOn(backend, 'requestPasswordReset').mockResolvedValue();
    await openSignIn(backend);
    await typeText('Email', LOGIN.email);
    await pressButton('Forgot your password?');
    await pressButton('Send the code');
    await typeText('Code', '１２３４ ５６７８');
    await typeText('Choose a password', 'another password');
    await pressButton('Set password and sign in');
    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  test('refuse to delete an account with a wrong password', async () => {
    await openProfile((await createSyncedDevice()).device.services);
    await pressButton('Delete account');
    await typeText('Password', 'wrong');
    await pressButton('Delete my account');
    expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  });
});

describe('restoring from Welcome', () => {
  test('is unavailable without a server address', async () => {
    renderApp({ backend: null });
    await pressButton('I already have an account');
    expect(await screen.findByText('Accounts are unavailable')).toBeOnTheScreen();
  });

  test('asks for an update when the cloud save has a newer format', async () => {
    const { backend } = await createSyncedDevice();
    await overwriteCloudData(backend, { format: SAVE_FORMAT + 1 });
    renderApp({ backend });
    await pressButton('I already have an account');
    await submitSignIn();
    expect(await screen.findByText(/Update Fudemichi to sync/)).toBeOnTheScreen();
  });
});

describe('sync', () => {
  /** Runs `action` on Profile, and then lets a sync find that both saves have changed. */
  async function receiveConflictAfter(action: () => unknown) {
    const { backend, device } = await createOutdatedDevice();
    updateProfile(device.save, { reminderTime: '08:15' });
    backend.failure = 'timeout';
    await openProfile(device.services);
    await screen.findByText(/^No connection/);
    const syncButton = screen.getByRole('button', { name: 'Sync now' });
    await action();
    backend.failure = null;
    const getSpy = jest.spyOn(backend, 'getSave');
    await leaveAndReturnToApp();
    await waitFor(() => expect(getSpy).toHaveBeenCalledTimes(2));
    await waitFor(() => expect(syncButton).not.toBeBusy());
  }

  test('retries on returning to the foreground', async () => {
    const { backend, device } = await createSyncedDevice();
    device.collectItem('kana:い');
    backend.failure = 'timeout';
    await openProfile(device.services);
    await screen.findByText(/^No connection/);
    backend.failure = null;
    await leaveAndReturnToApp();
    await waitFor(async () => expect(await listCloudItemIds(backend)).toContain('kana:い'));
  });

  test('holds a conflict back until the open activity ends', async () => {
    await receiveConflictAfter(() => pressButton('Edit avatar and name'));
    expect(screen.queryByText(CONFLICT_TITLE)).toBeNull();

    await pressButton('Back');
    expect(await screen.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['dropdown', () => openDropdown(/^Difficulty/)],
    ['sheet', () => pressButton(/^Reminder time/)],
  ])('holds a conflict back until the open %s closes', async (_, openModal) => {
    await receiveConflictAfter(openModal);
    expect(screen.queryByText(CONFLICT_TITLE, { includeHiddenElements: true })).toBeNull();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.getByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });

  test('asks before using another account’s progress', async () => {
    const { device } = await createSyncedDevice();
    await signIn(device, OTHER_LOGIN);
    renderApp(device.services);
    expect(await screen.findByText('This progress belongs to another account')).toBeOnTheScreen();
  });

  test('asks before replacing a damaged cloud save', async () => {
    const { backend, device } = await createSyncedDevice();
    await overwriteCloudData(backend, {});
    renderApp(device.services);
    await pressButton('Replace the cloud save');
    await waitFor(async () => expect(await listCloudItemIds(backend)).toEqual(['kana:あ']));
  });
});

describe('a damaged save with an unreachable cloud', () => {
  async function openDamagedSave() {
    const { backend, device } = await createSyncedDevice();
    device.services.storage.set('header', '{"damaged');
    backend.failure = 'timeout';
    renderApp(device.services);
    await screen.findByText('Retry');
    backend.failure = null;
    return device.services;
  }

  test('is restored by Retry, and kept as the backup', async () => {
    const { storage } = await openDamagedSave();
    await pressButton('Retry');
    expect(await screen.findByText('Map')).toBeOnTheScreen();
    expect(JSON.parse(storage.getString(BACKUP_KEY)).header).toBe('{"damaged');
  });

  test('does not erase the cloud save when the player starts again', async () => {
    const { backend } = await openDamagedSave();
    await pressButton('Start again');
    expect(await screen.findByText('Map')).toBeOnTheScreen();
    expect(await listCloudItemIds(backend)).toEqual(['kana:あ']);
  });
});
