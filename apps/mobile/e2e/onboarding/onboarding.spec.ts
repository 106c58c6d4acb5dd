import { getProfile } from '../../src/store/profile';
import { readSave } from '../support/save';
import { expect, test } from '../support/test';

test('the language and difficulty picked on Welcome reach the profile', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Difficulty').tap();
  await page.getByText('Hard', { exact: true }).tap();
  await page.getByLabel('Language').tap();
  await page.getByText('Français').tap();
  await page.getByRole('button', { name: 'Commencer le voyage' }).tap();
  await page.getByLabel('Nom').fill('さくら');
  await page.getByRole('button', { name: 'Enregistrer et partir' }).tap();

  await expect(page.getByRole('tab', { name: 'Carte' })).toBeVisible();
  expect(getProfile(await readSave(page))).toMatchObject({
    displayName: 'さくら',
    difficulty: 'hard',
    furigana: false,
    locale: 'fr',
  });
});
