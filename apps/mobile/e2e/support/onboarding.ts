/** Plays from Welcome to the World Map. */
import type { Page } from '@playwright/test';

export async function createTraveller(
  page: Page,
  difficulty: 'Easy' | 'Normal' | 'Hard',
): Promise<void> {
  await page.getByLabel('Difficulty').tap();
  await page.getByRole('dialog').getByText(difficulty, { exact: true }).tap();
  await page.getByRole('button', { name: 'Begin the journey' }).tap();
  await page.getByLabel('Name').fill('Robin');
  await page.getByRole('button', { name: 'Save and set off' }).tap();
}
