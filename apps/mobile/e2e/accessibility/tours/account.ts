/** A tour of the account screens, against the preview's stand-in backend. */
import type { Page } from '@playwright/test';
import { recordScore } from '../../../src/store/scores';
import { fillField } from '../../account/fixtures';
import { getButton, tapButton } from '../../support/controls';
import { playKanaRush } from '../../support/games';
import { openAppWithSave } from '../../support/save';
import { locateText, tapTab, type Tour } from './tour';

const LOGIN = { email: 'sam@example.com', password: 'a long password' };

function uploadFromOtherDevice(page: Page): Promise<void> {
  return page.evaluate(async login => {
    const { token } = await standInBackend.logIn(login);
    const { data, version } = await standInBackend.getSave(token);
    const meta = { version, deviceId: 'other-device', lastSyncedAt: null, dirty: true };
    await standInBackend.putSave(token, { data, meta });
  }, LOGIN);
}

export const ACCOUNT_TOURS: Record<string, Tour> = {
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
