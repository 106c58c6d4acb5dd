/** A tour of the account screens, against the preview's stand-in backend. */
import type { Page } from '@playwright/test';
import { recordScore } from '../../../src/store/scores';
import { fillField } from '../../account/fixtures';
import { getButton, tapButton } from '../../support/controls';
import { playKanaRush } from '../../support/games';
import { openAppWithSave } from '../../support/save';
import { tapTab } from '../../support/taps';
import { locateText, type Tour } from './tour';

const LOGIN = { email: 'sam@example.com', password: 'a long password' };

/** Uploads the account's cloud save again, with `changes` applied to its data. */
function uploadFromOtherDevice(page: Page, changes = {}): Promise<void> {
  return page.evaluate(
    async ({ login, dataChanges }) => {
      const { token } = await standInBackend.logIn(login);
      const { data, version } = await standInBackend.getSave(token);
      const meta = { version, deviceId: 'other-device', lastSyncedAt: null, dirty: true };
      await standInBackend.putSave(token, { data: { ...data, ...dataChanges }, meta });
    },
    { login: LOGIN, dataChanges: changes },
  );
}

/** Starts on the sign-in form. The account has no cloud save. */
async function signInToPreviewAccount(page: Page): Promise<void> {
  await fillField(page, 'Email', 'robin@example.com');
  await fillField(page, 'Password', 'brush-road');
  await tapButton(page, 'Sign in');
}

export const ACCOUNT_TOURS: Record<string, Tour> = {
  'restore on a new device': async (page, inspectScreen) => {
    await page.goto('/');
    await tapButton(page, 'I already have an account');
    await signInToPreviewAccount(page);
    await inspectScreen('account without a save', getButton(page, 'Start a new journey'));
    await page.evaluate('void (standInBackend.getSave = () => new Promise(() => {}))');
    await tapButton(page, 'Sync now');
    await inspectScreen('restore in progress', locateText(page, 'Looking for your cloud save'));
  },

  account: async (page, inspectScreen) => {
    await openAppWithSave(page, save => recordScore(save, 'kana', 640));
    await tapTab(page, 'Profile');
    await tapButton(page, /^Sign in/);
    await fillField(page, 'Email', LOGIN.email);
    await fillField(page, 'Password', 'wrong password');
    await tapButton(page, 'Sign in');
    await inspectScreen('refused sign-in', locateText(page, 'Wrong email or password.'));
    await tapButton(page, 'Forgot your password?');
    await inspectScreen('forgotten password', getButton(page, 'Send the code'));
    await tapButton(page, 'Send the code');
    await inspectScreen('password reset', getButton(page, 'Get a new code'));
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');

    await tapButton(page, 'Create an account');
    await tapButton(page, 'Create account');
    await inspectScreen('invalid registration', page.getByRole('alert'));
    await fillField(page, 'Email', LOGIN.email);
    await fillField(page, 'Choose a password', LOGIN.password);
    await tapButton(page, 'Create account');
    await inspectScreen('signed-in profile', locateText(page, /^Last sync: /));
    await uploadFromOtherDevice(page);
    await page.getByRole('switch', { name: 'Furigana' }).tap();
    await tapButton(page, 'Sync now');
    await inspectScreen('save conflict', getButton(page, 'Use cloud'));
    await tapButton(page, 'Keep this device');
    await getButton(page, 'Sync now').tap({ trial: true });
    await uploadFromOtherDevice(page, { tables: {} });
    await tapButton(page, 'Sync now');
    await inspectScreen('damaged cloud save', getButton(page, 'Replace the cloud save'));
    await tapButton(page, 'Not now');
    await tapButton(page, /^Sign out/);
    await tapButton(page, /^Sign in/);
    await signInToPreviewAccount(page);
    await inspectScreen('other owner', getButton(page, 'Use with this account'));
    await tapButton(page, 'Use with this account');
    await tapButton(page, 'Reset progress');
    await inspectScreen('signed-in reset', page.getByRole('checkbox'));
    await tapButton(page, 'Back');
    await tapButton(page, 'Delete account');
    await inspectScreen('account deletion', getButton(page, 'Delete my account'));
    await tapButton(page, 'Back');

    await playKanaRush(page);
    await tapButton(page, 'Post Score');
    await inspectScreen('posted score', locateText(page, 'is posted'));
    await tapButton(page, 'Leaderboard');
    await inspectScreen('leaderboard', locateText(page, 'Your best rank'));
    await page.evaluate('standInBackend.failure = 500');
    await tapTab(page, 'Kanji Match');
    await inspectScreen('unreachable leaderboard', locateText(page, 'needs a connection'));
  },
};
