import type { Page } from '@playwright/test';
import { FIRST_LINE, GRAMMAR_LINE } from '../../__tests__/dialogue/storyLines';
import { completeConversation } from '../../dev/playStory';
import { getItem } from '../../src/data/items';
import { findLookAlikeTip } from '../../src/data/lookAlikes';
import { getBoss, getCity } from '../../src/data/story';
import type { GrammarItem } from '../../src/data/types';
import { getTokenText } from '../../src/game/dialogue/spelling';
import { readCityProgress } from '../../src/store/story';
import { openLesson } from '../lesson/openLesson';
import { enterCastle, openDuel } from '../support/boss';
import { getButton } from '../support/controls';
import { getStep, openLine } from '../support/dialogue';
import { locateLessonStep } from '../support/lesson';
import { readSave } from '../support/save';
import { doubleTap } from '../support/taps';
import { expect, test } from '../support/test';
import { openWritingHub, tapGlyph } from '../support/writingHub';

function locateFirstWord(page: Page) {
  return getButton(page, getTokenText(FIRST_LINE.value));
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on "Begin the journey" does not submit the avatar form', async ({ page }) => {
  await page.goto('/');
  await doubleTap(getButton(page, 'Begin the journey'));
  await expect(getButton(page, 'Save and set off')).toBeVisible();
  await expect(page.getByText('Enter a name.')).toBeHidden();
});

test('a double tap on an option of a dropdown presses nothing behind it', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Difficulty').tap();
  await doubleTap(page.getByText('Normal', { exact: true }));
  await expect(getButton(page, 'Begin the journey')).toBeVisible();
});

test('a double tap on "Save and set off" stays on the World Map', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Begin the journey').tap();
  await page.getByLabel('Name').fill('Robin');
  await doubleTap(getButton(page, 'Save and set off'));
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a double tap on a back button goes back one screen', async ({ page }) => {
  await openLine(page, FIRST_LINE);
  await doubleTap(getButton(page, 'Leave the conversation'));
  await expect(page.getByTestId('city')).toBeVisible();
});

test('a double tap that opens a sheet leaves it open', async ({ page }) => {
  await openLine(page, FIRST_LINE);
  await doubleTap(locateFirstWord(page));
  await expect(getButton(page, 'Collect')).toBeVisible();
});

test('a double tap that closes a sheet presses nothing behind it', async ({ page }) => {
  await openDuel(page, 'tokyo');
  await getButton(page, 'Close').tap();
  await doubleTap(getButton(page, 'Leave'));
  await expect(page.getByTestId('city')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('double taps go through a Grammar Card one part at a time, and back to its line', async ({
  page,
}) => {
  const { steps } = getItem(GRAMMAR_LINE.value) as GrammarItem;
  await openLine(page, GRAMMAR_LINE);
  for (let partIndex = 0; partIndex <= steps.length; partIndex++) {
    await expect(page.getByText('New grammar')).toBeVisible();
    await doubleTap(page.getByRole('button').last());
  }
  await expect(getStep(page, GRAMMAR_LINE.lineIndex, 'line')).toBeVisible();
});

test('double taps go through a lesson one step at a time', async ({ page }) => {
  await openLesson(page, 'tokyo.a-row', 'easy');
  await doubleTap(page.getByTestId('lesson-next'));
  await expect(locateLessonStep(page, 'introduction', 'kana:あ')).toBeVisible();
  await doubleTap(page.getByTestId('lesson-next'));
  await expect(locateLessonStep(page, 'trace', 'kana:あ')).toBeVisible();
});

test('a double tap on Skip skips one character of a practice set', async ({ page }) => {
  await openWritingHub(page);
  await page.getByRole('button', { name: /^Start/ }).tap();
  await doubleTap(page.getByRole('button', { name: /^Skip/ }));
  await expect(page.getByText('2/5')).toBeVisible();
});

test('a double tap on a look-alike opens one screen', async ({ page }) => {
  await openWritingHub(page);
  await tapGlyph(page, 'あ');
  await doubleTap(page.getByRole('button', { name: findLookAlikeTip('お', 'あ') }));
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Search characters')).toBeVisible();
});

test('a double tap on the start of a duel counts one attempt and no answer', async ({ page }) => {
  const { challengeConversationId } = getBoss(getCity('tokyo').bossId);
  await enterCastle(page, 'tokyo', save => completeConversation(save, challengeConversationId));
  await doubleTap(page.getByTestId('start-duel'));
  const save = await readSave(page);
  expect(readCityProgress(save, 'tokyo').bossAttempts).toBe(1);
  expect(save.getKeys('dailyTotals').size).toBe(0);
});
