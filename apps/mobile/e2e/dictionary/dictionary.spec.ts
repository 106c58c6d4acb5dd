import type { Page } from '@playwright/test';
import { basename } from 'node:path';
import { putInBox } from '../../dev/putInBox';
import { getExample, getItem, listItems } from '../../src/data/items';
import { insertWordJoiners } from '../../src/lib/japaneseRuns';
import { DAY_MS, formatTimestamp } from '../../src/lib/time';
import { openAppWithSave } from '../support/save';
import { tapTab } from '../support/taps';
import { expect, test } from '../support/test';

const VERB = getItem('word:食べる');
const ALL_ITEM_IDS = listItems().map(item => item.id);

async function openDictionary(page: Page, itemIds: string[]) {
  await openAppWithSave(page, save => {
    const dueAt = formatTimestamp(save.getNow() + 3 * DAY_MS);
    itemIds.forEach(itemId => putInBox(save, itemId, 3, { dueAt }));
  });
  await tapTab(page, 'Dictionary');
}

function locateRows(page: Page) {
  return page.getByTestId(/^entry-/);
}

async function openEntry(page: Page, itemId: string) {
  await openDictionary(page, [itemId]);
  await locateRows(page).tap();
}

test('an empty Dictionary leads to the map', async ({ page }) => {
  await openDictionary(page, []);
  await expect(page.getByText('Your dictionary is empty')).toBeVisible();
  await page.getByRole('button', { name: 'Go to the map' }).tap();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a long list renders only some of its rows', async ({ page }) => {
  await openDictionary(page, ALL_ITEM_IDS);
  await expect(page.getByText(`${ALL_ITEM_IDS.length} entries`)).toBeVisible();
  expect(await locateRows(page).count()).toBeLessThan(100);
});

test('a conjugated form in romaji finds its verb first', async ({ page }) => {
  await openDictionary(page, ALL_ITEM_IDS);
  await page.getByRole('searchbox').pressSequentially('tabemashita');
  await expect(locateRows(page).first()).toContainText(VERB.jp);
});

test('a word that is not collected is not found', async ({ page }) => {
  await openDictionary(page, ['kana:あ']);
  await page.getByRole('searchbox').fill(VERB.romaji);
  await expect(page.getByText('No match')).toBeVisible();
});

test('a tag narrows the list', async ({ page }) => {
  await openDictionary(page, ['kana:あ', 'kana:ア', VERB.id]);
  await page.getByRole('radio', { name: 'Katakana' }).tap();
  await expect(locateRows(page)).toHaveText([/ア/]);
});

test('a search with no match under a tag offers all entries', async ({ page }) => {
  await openDictionary(page, ['kana:あ', VERB.id]);
  await page.getByRole('radio', { name: 'Hiragana' }).tap();
  await page.getByRole('searchbox').fill(VERB.meanings[0]);
  await page.getByRole('button', { name: 'Search all entries' }).tap();
  await expect(locateRows(page)).toContainText(VERB.romaji);
});

test('an entry shows its reading, meaning, tags and review state', async ({ page }) => {
  await openEntry(page, VERB.id);
  for (const expected of [
    insertWordJoiners(VERB.jp),
    VERB.reading,
    VERB.meanings[0],
    'JLPT N5',
    'Food',
  ]) {
    await expect(page.getByTestId('headword')).toContainText(expected);
  }
  await expect(page.getByTestId('review-state')).toContainText(/Box 3.*Comes back in 3 days/);
});

test('an example is voiced', async ({ page }) => {
  await openEntry(page, VERB.id);
  const { audio, en } = getExample(VERB.exampleIds[VERB.exampleIds.length - 1]);
  await expect(page.getByText(en)).toBeVisible();
  const responsePromise = page.waitForResponse(response =>
    response.url().includes(basename(audio, '.mp3')),
  );
  await page.getByRole('button', { name: 'Play sound' }).last().tap();
  expect((await responsePromise).ok()).toBe(true);
});

test('a grammar entry reopens its card', async ({ page }) => {
  await openEntry(page, 'grammar:desu');
  await page.getByRole('button', { name: 'Open the grammar card' }).tap();
  await expect(page.getByRole('heading', { name: 'Grammar card' })).toBeVisible();
});

test('a character leads to practice', async ({ page }) => {
  await openEntry(page, 'kanji:日');
  await page.getByRole('button', { name: 'Practise' }).tap();
  await expect(page.getByRole('tab', { name: 'Trace' })).toBeVisible();
});
