import type { Page } from '@playwright/test';
import { findStoryLine, FIRST_LINE } from '../../__tests__/dialogue/storyLines';
import { getTokenText } from '../../src/game/dialogue/spelling';
import { isConversationFinished } from '../../src/store/story';
import { exportSave } from '../../src/store/wholeSave';
import { openReviewTab } from '../review/reviewPage';
import { getButton } from '../support/controls';
import { playConversation } from '../support/dialogue';
import { createTraveller } from '../support/onboarding';
import { answerCorrectly } from '../support/questions';
import { readSave } from '../support/save';
import { enterCity } from '../support/story';
import { tapAfterGuard, tapTab } from '../support/taps';
import { expect } from '../support/test';
import { test } from './devServer';
import { playQuestStep } from './playQuests';

const COLD_LOAD_TIMEOUT_MS = 240_000;
const FIRST_CHOICE_LINE = findStoryLine(line => line.choices);

async function collectFirstWord(page: Page): Promise<void> {
  await getButton(page, getTokenText(FIRST_LINE.value)).tap();
  await getButton(page, 'Collect').tap();
  await expect(page.getByText('Collected', { exact: true })).toBeVisible();
  await getButton(page, 'Close').tap();
}

async function reviewItems(page: Page, itemCount: number): Promise<void> {
  await openReviewTab(page);
  await expect(page.getByText(`${itemCount} items due`)).toBeVisible();
  await getButton(page, 'Start review').tap();
  for (let index = 0; index < itemCount; index++) {
    await answerCorrectly(page);
    await tapAfterGuard(getButton(page, 'Continue'));
  }
  await expect(page.getByText('100%')).toBeVisible();
  await getButton(page, 'Done').tap();
}

test('the first ten minutes are played on `npm run dev`, and survive a reload', async ({
  page,
}) => {
  test.setTimeout(600_000);
  let loadCount = 0;
  const servedUrls: string[] = [];
  page.on('load', () => loadCount++);
  page.on('response', response => response.ok() && servedUrls.push(response.url()));

  await test.step('create a traveller', async () => {
    await page.goto('/');
    await expect(page.getByLabel('Difficulty')).toBeVisible({ timeout: COLD_LOAD_TIMEOUT_MS });
    await createTraveller(page, 'Easy');
  });

  await test.step('collect a word, receive the brush and trace あいうえお', async () => {
    await enterCity(page, 'tokyo');
    await collectFirstWord(page);
    await playConversation(page, FIRST_LINE.conversationId);
    expect([...(await readSave(page)).getKeys('glyphInk')].sort()).toEqual([...'あいうえお']);
  });

  await test.step('answer a choice in a voiced conversation', async () => {
    while (!isConversationFinished(await readSave(page), FIRST_CHOICE_LINE.conversationId)) {
      await playQuestStep(page, 'tokyo');
    }
    const clipPath = FIRST_CHOICE_LINE.line.audio.replace('apps/mobile', '');
    expect(servedUrls.some(url => url.endsWith(clipPath))).toBe(true);
  });

  const questPanelText = String(await page.getByTestId('quest-panel').textContent());

  await test.step('review what was collected', async () => {
    await getButton(page, 'Back to the map').tap();
    await reviewItems(page, (await readSave(page)).getKeys('items').size);
  });

  expect(loadCount, 'Vite must not reload the page during play').toBe(1);

  await test.step('reload', async () => {
    const expectedSave = exportSave(await readSave(page));
    await page.reload();
    await expect(page.getByTestId('world-map')).toBeVisible({ timeout: COLD_LOAD_TIMEOUT_MS });
    await tapTab(page, 'Dictionary');
    await expect(page.getByTestId(`entry-${FIRST_LINE.value.itemId}`)).toContainText('Box 1');
    await tapTab(page, 'Map');
    await enterCity(page, 'tokyo');
    await expect(page.getByTestId('quest-panel')).toHaveText(questPanelText);
    expect(exportSave(await readSave(page))).toEqual(expectedSave);
  });
});
