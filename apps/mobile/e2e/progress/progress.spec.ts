import type { Page } from '@playwright/test';
import { putInBox } from '../../dev/putInBox';
import { addDays, formatLocalDate } from '../../src/lib/time';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { openProfile } from '../support/profile';
import { openAppWithSave } from '../support/save';
import { expect, test } from '../support/test';

function populateHistory(save: SaveStore) {
  const today = formatLocalDate(save.getNow());
  putInBox(save, 'kana:あ', 2);
  putInBox(save, 'kana:い', 5);
  putInBox(save, 'word:食べる', 3);
  putInBox(save, 'kanji:日', 1, { correct: 1, wrong: 3, lastResults: [true, false, false, false] });
  save.putRecord('dailyTotals', addDays(today, -5), { correct: 0, wrong: 2 });
  save.putRecord('dailyTotals', addDays(today, -1), { correct: 2, wrong: 2 });
  save.putRecord('dailyTotals', today, { correct: 4, wrong: 0 });
}

async function openProgress(page: Page, populateSave?: (save: SaveStore) => void) {
  await openAppWithSave(page, populateSave);
  await openProfile(page);
  await page.getByRole('button', { name: /^Progress/ }).tap();
}

test('with nothing collected, Progress leads to the map', async ({ page }) => {
  await openProgress(page);
  await page.getByRole('button', { name: 'Go to the map' }).tap();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Map');
});

test('learned items are counted by type and by JLPT level', async ({ page }) => {
  await openProgress(page, populateHistory);
  await expect(page.getByTestId('learned-row')).toHaveText([
    /^Kana\s*2 of/,
    /^Kanji\s*0 of/,
    /^Words\s*1 of/,
    /^Grammar\s*0 of/,
    /^N5\s*3 of/,
    /^N4\s*0 of/,
  ]);
});

test('the streak counts consecutive days', async ({ page }) => {
  await openProgress(page, populateHistory);
  await expect(page.getByLabel('Day streak: 2')).toBeVisible();
});

test('the chart has a bar for a day at 0 %, and none for a day without answers', async ({
  page,
}) => {
  await openProgress(page, populateHistory);
  const chart = page.getByRole('img', { name: /: 0%.*: 50%.*: 100%$/ });
  await expect(chart.getByTestId('chart-bar')).toHaveCount(3);
});

test('a weak item is listed and opens its entry', async ({ page }) => {
  await openProgress(page, populateHistory);
  await page.getByRole('button', { name: /日.*25%/ }).tap();
  await expect(page.getByTestId('review-state')).toContainText('Needs practice');
});
