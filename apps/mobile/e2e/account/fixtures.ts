/** The browser tests' `test`, with the real server and a second device, and their shared steps. */
import { mergeTests, type Page } from '@playwright/test';
import { collectItems } from '../../src/store/collection';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { tapButton } from '../support/controls';
import { openProfile } from '../support/profile';
import { openAppWithSave } from '../support/save';
import { test as appTest, expect, monitorContext } from '../support/test';
import { registerPlayer, serverTest, type TestServer } from './server';

/** Chromium logs each refused or offline request as an error. */
const FAILED_REQUEST = /^Failed to load resource: .*(status of 40[01349]|INTERNET_DISCONNECTED)/;

export const test = mergeTests(appTest, serverTest).extend<{ secondPage: Page }>({
  expectedProblem: FAILED_REQUEST,
  async secondPage({ browser }, runTest) {
    const context = await browser.newContext();
    const problems = await monitorContext(context);
    await runTest(await context.newPage());
    await context.close();
    expect(problems.filter(problem => !FAILED_REQUEST.test(problem))).toEqual([]);
  },
});

export function learnItems(save: SaveStore, itemIds: string[]) {
  for (const itemId of collectItems(save, itemIds)) {
    save.putRecord('items', itemId, { ...save.getRecord('items', itemId), box: 2 });
  }
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function submitSignIn(page: Page, login: { email: string; password: string }) {
  await fillField(page, 'Email', login.email);
  await fillField(page, 'Password', login.password);
  await tapButton(page, 'Sign in');
}

export async function openSignIn(page: Page) {
  await openProfile(page);
  await tapButton(page, /^Sign in/);
}

export async function waitForSync(page: Page) {
  await expect(page.getByText(/^Last sync: /)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sync now' })).toBeEnabled();
}

/** Leaves `page` on the Profile tab, signed in to a new account and synced. */
export async function openSignedIn(
  page: Page,
  server: TestServer,
  populateSave?: (save: SaveStore) => void,
) {
  const player = await registerPlayer(server.backend);
  await openAppWithSave(page, populateSave, server.appUrl);
  await openSignIn(page);
  await submitSignIn(page, player.login);
  await waitForSync(page);
  return player;
}

export async function signInFromWelcome(page: Page, server: TestServer, login) {
  await page.goto(server.appUrl);
  await tapButton(page, 'I already have an account');
  await submitSignIn(page, login);
}
