import type { Page } from '@playwright/test';
import { getCity } from '../../src/data/story';
import { readCityProgress } from '../../src/store/story';
import { winBossFight } from '../support/boss';
import { playConversation } from '../support/dialogue';
import { createTraveller } from '../support/onboarding';
import { readSave } from '../support/save';
import { enterCity, followQuestPanel } from '../support/story';
import { skipShortTimeouts } from '../support/taps';
import { expect, test } from '../support/test';
import { playQuestStep, readNextStep } from './playQuests';

async function arriveInCity(page: Page, cityId: string): Promise<void> {
  await enterCity(page, cityId);
  await playConversation(page, String(getCity(cityId).arrivalConversationId));
}

// Reduced motion skips the camera's pans. Reanimated reports the setting in a development build.
test.use({
  contextOptions: { reducedMotion: 'reduce' },
  expectedProblem: /Reduced motion setting is enabled/,
});

test('Tokyo is played on Hard from Welcome to the seal, and the road leads to Odawara', async ({
  page,
}) => {
  test.setTimeout(900_000);
  await skipShortTimeouts(page);
  await page.goto('/');
  await createTraveller(page, 'Hard');
  await arriveInCity(page, 'tokyo');
  while ((await readNextStep(page, 'tokyo')).kind === 'quest') {
    await playQuestStep(page, 'tokyo');
  }
  await followQuestPanel(page, 'tokyo');
  await winBossFight(page, 'tokyo');
  expect(readCityProgress(await readSave(page), 'tokyo')).toMatchObject({
    state: 'cleared',
    sealEarned: true,
    bossAttempts: 1,
    percentDone: 100,
  });

  await arriveInCity(page, 'odawara');
  await expect(page.getByTestId('quest-panel')).toBeVisible();
  expect((await readNextStep(page, 'odawara')).kind).toBe('quest');
});
