import { playStory } from '../../dev/playStory';
import { listCities } from '../../src/data/story';
import * as messages from '../../src/i18n/messages';
import { getProfile } from '../../src/store/profile';
import { exportSave } from '../../src/store/wholeSave';
import { tapButton } from '../support/controls';
import { openProfile } from '../support/profile';
import { openAppWithSave, readSave } from '../support/save';
import { enterCity } from '../support/story';
import { tapTab } from '../support/taps';
import { expect } from '../support/test';
import { setVisibility } from '../support/visibility';
import {
  fillField,
  learnItems,
  openSignedIn,
  openSignIn,
  signInFromWelcome,
  submitSignIn,
  test,
  waitForSync,
} from './fixtures';

const readSnapshot = async page => exportSave(await readSave(page));

/** react-native-web derives AppState from the document's visibility. */
async function leaveAndReturnToApp(page) {
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
}

test('acceptance 10: a new install matches the first device after sign-in', async ({
  page,
  secondPage,
  server,
}) => {
  const { login } = await openSignedIn(page, server, save => {
    learnItems(save, ['kana:あ', 'kana:い']);
    playStory(save, { until: { cityId: listCities()[1].id } });
  });

  await signInFromWelcome(secondPage, server, login);

  await expect(secondPage.getByRole('tab', { name: 'Map' })).toBeVisible();
  const restored = await readSnapshot(secondPage);
  expect(restored.tables.cities[listCities()[0].id].state).toBe('cleared');
  expect(restored).toEqual(await readSnapshot(page));
});

test('acceptance 11: with both devices dirty, "Use cloud" replaces local data', async ({
  page,
  secondPage,
  server,
}) => {
  const { login } = await openSignedIn(page, server);
  await signInFromWelcome(secondPage, server, login);
  await openProfile(secondPage);
  await waitForSync(secondPage);
  await page.getByRole('switch', { name: 'Furigana' }).tap();
  await secondPage.getByRole('switch', { name: 'Writing questions' }).tap();
  await tapButton(page, 'Sync now');
  await expect.poll(async () => (await readSave(page)).getMeta().dirty).toBe(false);

  await tapButton(secondPage, 'Sync now');
  await tapButton(secondPage, 'Use cloud');

  await expect(secondPage.getByRole('switch', { name: 'Furigana' })).not.toBeChecked();
  await expect(secondPage.getByRole('switch', { name: 'Writing questions' })).toBeChecked();
  expect(await readSnapshot(secondPage)).toEqual(await readSnapshot(page));
});

test('the conflict sheet compares items learned, and "Keep this device" reaches the other device', async ({
  page,
  secondPage,
  server,
}) => {
  const { login } = await openSignedIn(page, server, save => learnItems(save, ['kana:あ']));
  await openAppWithSave(
    secondPage,
    save => learnItems(save, ['kana:い', 'kana:う']),
    server.appUrl,
  );
  await openSignIn(secondPage);
  await submitSignIn(secondPage, login);

  await expect(secondPage.getByRole('group', { name: 'This device' })).toContainText(
    /2\s*items learned/,
  );
  await expect(secondPage.getByRole('group', { name: 'Cloud' })).toContainText(/1\s*item learned/);
  await tapButton(secondPage, 'Keep this device');
  await waitForSync(secondPage);

  await page.reload();
  await expect.poll(() => readSnapshot(page)).toEqual(await readSnapshot(secondPage));
});

test('a conflict waits until the player has left the conversation and the city', async ({
  page,
  server,
}) => {
  const { token } = await openSignedIn(page, server);
  const { data, version } = await server.backend.getSave(token);
  const meta = { version, deviceId: 'other-device', lastSyncedAt: null, dirty: true };
  await server.backend.putSave(token, { data, meta });
  await page.getByRole('switch', { name: 'Furigana' }).tap();
  const [city] = listCities();
  await tapTab(page, 'Map');
  await enterCity(page, city.id);
  await expect(page.getByTestId(`dialogue-${city.arrivalConversationId}`)).toBeAttached();

  const download = page.waitForResponse(
    response => response.url().endsWith('/save') && response.ok(),
  );
  await leaveAndReturnToApp(page);
  await download;

  await tapButton(page, messages.dialogue.en.leave);
  await tapButton(page, messages.city.en.leave);
  await expect(page.getByRole('button', { name: 'Use cloud' })).toBeVisible();
});

test.describe('a damaged save', () => {
  test.use({ expectedProblem: /^Crash report \(save\)|status of 404/ });

  test('is restored from the cloud', async ({ page, server }) => {
    await openSignedIn(page, server);
    await page.evaluate("localStorage.setItem('save\\\\record/profile/current', '{')");
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
    expect(getProfile(await readSave(page)).displayName).toBe('Robin');
  });
});

test('reset with the cloud option stops while offline, and then deletes both saves', async ({
  page,
  context,
  server,
}) => {
  const { token } = await openSignedIn(page, server);
  await tapButton(page, 'Reset progress');
  await page.getByRole('checkbox').tap();
  await fillField(page, 'Type RESET to confirm', 'RESET');
  await context.setOffline(true);
  await tapButton(page, 'Erase my progress');
  await expect(page.getByText(/nothing was reset/)).toBeVisible();

  await context.setOffline(false);
  await tapButton(page, 'Erase my progress');
  await expect(page.getByRole('button', { name: 'Begin the journey' })).toBeVisible();
  expect(await server.backend.getSave(token)).toBeNull();
});
