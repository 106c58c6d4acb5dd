import { collectItems } from '../../src/store/collection';
import { getProfile } from '../../src/store/profile';
import { openProfile } from '../support/profile';
import { openAppWithSave, readSave } from '../support/save';
import { expect, test } from '../support/test';

test('acceptance 12: a refused permission leaves the reminder off and shows the note', async ({
  page,
}) => {
  await openAppWithSave(page, undefined, '/?notifications=denied');
  await openProfile(page);
  await page.getByRole('switch', { name: 'Daily reminder' }).tap();

  await expect(page.getByText(/allow them in your phone’s settings/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
});

test('each setting reaches the save', async ({ page }) => {
  await openAppWithSave(page);
  await openProfile(page);
  await page.getByRole('switch', { name: 'Furigana' }).tap();
  await page.getByRole('switch', { name: 'Writing questions' }).tap();
  await page.getByRole('switch', { name: 'Daily reminder' }).tap();
  await page.getByRole('button', { name: 'Reminder time' }).tap();
  await page.getByLabel('HH:MM').fill('7:30');
  await page.getByRole('button', { name: 'Done' }).tap();
  await page.getByRole('radio', { name: '50' }).tap();
  await page.getByLabel('Difficulty').tap();
  await page.getByText('Normal', { exact: true }).tap();
  await page.getByLabel('Language').tap();
  await page.getByText('Español').tap();

  await expect(page.getByRole('tab', { name: 'Perfil' })).toBeVisible();
  expect(getProfile(await readSave(page))).toMatchObject({
    furigana: false,
    isWritingReviewEnabled: false,
    reminderTime: '07:30',
    voiceVolume: 0.5,
    difficulty: 'normal',
    locale: 'es',
  });
});

test('the avatar editor changes the name', async ({ page }) => {
  await openAppWithSave(page);
  await openProfile(page);
  await page.getByRole('button', { name: 'Edit avatar and name' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(' José ');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('button', { name: 'Edit avatar and name' })).toBeVisible();
  expect(getProfile(await readSave(page)).displayName).toBe('José');
});

test('reset needs the typed keyword, and returns to Welcome', async ({ page }) => {
  await openAppWithSave(page, save => collectItems(save, ['kana:あ']));
  await openProfile(page);
  await page.getByRole('button', { name: 'Reset progress' }).tap();
  await expect(page.getByRole('button', { name: 'Erase my progress' })).toBeDisabled();
  await page.getByLabel('Type RESET to confirm').fill(' ｒｅｓｅｔ ');
  await page.getByRole('button', { name: 'Erase my progress' }).tap();

  await expect(page.getByRole('button', { name: 'Begin the journey' })).toBeVisible();
  expect((await readSave(page)).getKeys('items').size).toBe(0);
});

test('Credits say that the voices are synthesized', async ({ page }) => {
  await openAppWithSave(page);
  await openProfile(page);
  await page.getByRole('button', { name: 'Credits' }).tap();
  await expect(page.getByText(/voices are synthesized/)).toBeVisible();
});

test('without a server address, Profile says that accounts are unavailable', async ({ page }) => {
  await openAppWithSave(page, undefined, '/?api=none');
  await openProfile(page);
  await expect(page.getByText('Accounts are unavailable')).toBeVisible();
});
