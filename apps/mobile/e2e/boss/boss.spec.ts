import type { Page } from '@playwright/test';
import { playStory } from '../../dev/playStory';
import { getBoss } from '../../src/data/story';
import { updateProfile } from '../../src/store/profile';
import { readCityProgress, recordBossWin } from '../../src/store/story';
import { answerDuelQuestions, enterCastle, openDuel, winBossFight } from '../support/boss';
import { tapButton } from '../support/controls';
import { readQuestion } from '../support/questions';
import { openAppWithSave, readSave } from '../support/save';
import { expect, test } from '../support/test';

const BOSS = getBoss('tokyo.boss');

async function readProgress(page: Page, cityId = 'tokyo') {
  return readCityProgress(await readSave(page), cityId);
}

test('acceptance 5: seven right answers and two lost lives on Normal win the seal', async ({
  page,
}) => {
  await openDuel(page, 'tokyo', save => updateProfile(save, { difficulty: 'normal' }));
  await answerDuelQuestions(page, [true, false, true, true, false, true, true, true]);
  await expect(page.getByLabel('1 life left')).toBeVisible();
  await answerDuelQuestions(page, [true]);

  await expect(page.getByRole('heading', { name: `${BOSS.name}’s respect` })).toBeVisible();
  expect(await readProgress(page)).toMatchObject({
    state: 'cleared',
    sealEarned: true,
    bossAttempts: 1,
  });
  expect(await readProgress(page, 'odawara')).toMatchObject({ state: 'open' });
});

test('acceptance 6: three wrong answers lose the fight and count one attempt', async ({ page }) => {
  await openDuel(page, 'tokyo');
  await answerDuelQuestions(page, [false, true, false, false]);

  await expect(page.getByRole('heading', { name: 'Not this time' })).toBeVisible();
  await expect(page.getByTestId('solution')).toHaveCount(3);
  expect(await readProgress(page)).toMatchObject({
    state: 'open',
    sealEarned: false,
    bossAttempts: 1,
  });
  expect(await readProgress(page, 'odawara')).toMatchObject({ state: 'locked' });
});

test('a loss leads to practice of the missed items, and then to a retry', async ({ page }) => {
  await openDuel(page, 'tokyo');
  const missedQuestions = await answerDuelQuestions(page, [false, false, false]);
  await tapButton(page, 'Practise');
  expect(missedQuestions.map(({ item }) => item.id)).toContain((await readQuestion(page)).item.id);

  await tapButton(page, 'Close');
  await tapButton(page, 'Try again');
  await expect(page.getByLabel('3 lives left')).toBeVisible();
  expect(await readProgress(page)).toMatchObject({ bossAttempts: 2 });
});

test('a first win leads from the challenge through the story to the next city', async ({
  page,
}) => {
  test.slow();
  await enterCastle(page, 'tokyo');
  await winBossFight(page, 'tokyo');
  await expect(page.getByRole('button', { name: 'Enter Odawara' })).toBeVisible();
});

test('a story that was cut off by a closed app is told before the next city', async ({ page }) => {
  await openAppWithSave(page, save => {
    playStory(save, { until: { gateCityId: 'tokyo' } });
    recordBossWin(save, 'tokyo');
  });
  await expect(page.getByTestId('finale-banner')).toContainText(BOSS.name);
  await tapButton(page, 'Enter Odawara');
  await tapButton(page, 'Hear the story');
  await expect(page.getByTestId(`dialogue-${BOSS.victoryConversationId}`)).toBeVisible();
});

test('leaving asks first, and counts one attempt', async ({ page }) => {
  await openDuel(page, 'tokyo');
  await tapButton(page, 'Close');
  await tapButton(page, 'Keep going');
  await tapButton(page, 'Close');
  await tapButton(page, 'Leave');
  await expect(page.getByTestId('city')).toBeVisible();
  expect(await readProgress(page)).toMatchObject({ state: 'open', bossAttempts: 1 });
});

test('closing the app during a duel counts one attempt', async ({ page }) => {
  await openDuel(page, 'tokyo');
  await answerDuelQuestions(page, [true]);
  await page.reload();
  await expect(page.getByTestId('world-map')).toBeVisible();
  expect(await readProgress(page)).toMatchObject({ state: 'open', bossAttempts: 1 });
});
