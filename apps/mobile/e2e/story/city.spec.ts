import type { Page } from '@playwright/test';
import { FIRST_CITY, getFirstStep } from '../../dev/storyFixtures';
import { getItem } from '../../src/data/items';
import { getConversation, getDistrict, getQuest, getSign } from '../../src/data/story';
import { getGateTarget } from '../../src/game/story/nextStep';
import { isCollected } from '../../src/store/collection';
import { playConversation } from '../support/dialogue';
import { readSave } from '../support/save';
import {
  dismissFinishedQuests,
  enterCity,
  followQuestPanel,
  locateTarget,
  openCityAt,
  paintOpenSign,
  revealAndTap,
  tapTarget,
  travelToDistrict,
} from '../support/story';
import { tapTab, waitForGuardRelease } from '../support/taps';
import { expect, test } from '../support/test';

const talk = getFirstStep('person');
const collect = getFirstStep('object');
const write = getFirstStep('sign');
const secret = getFirstStep('object', true);

/** How far each layer of the scene has moved to the left, from back to front. */
function readLayerOffsets(page: Page) {
  return page
    .getByTestId('city')
    .getByTestId('camera-layer')
    .evaluateAll(layers => layers.map(layer => -layer.getBoundingClientRect().x));
}

test('the first visit plays the arrival', async ({ page }) => {
  await openCityAt(page, { cityId: FIRST_CITY.id });
  await expect(page.getByTestId(`dialogue-${FIRST_CITY.arrivalConversationId}`)).toBeVisible();
});

test('the quest panel resumes an arrival that was left', async ({ page }) => {
  await openCityAt(page, { cityId: FIRST_CITY.id });
  await page.getByLabel('Leave the conversation').tap();
  await followQuestPanel(page, FIRST_CITY.id);
  await expect(page.getByTestId(`dialogue-${FIRST_CITY.arrivalConversationId}`)).toBeVisible();
});

test('the quest panel points at the person who starts the next conversation', async ({ page }) => {
  await openCityAt(page, talk.until);
  await page.getByTestId('quest-guide').tap();
  await expect(page.getByTestId('marker-guide')).toBeInViewport({ ratio: 1 });
  await locateTarget(page, talk.target).tap();
  await expect(page.getByTestId(`dialogue-${talk.step.targetId}`)).toBeVisible();
});

test('tapping an object shows its word and collects it', async ({ page }) => {
  const word = getItem(collect.step.targetId);
  await openCityAt(page, talk.until);
  await tapTarget(page, collect.target);
  await expect(page.getByTestId('object-tooltip')).toContainText(word.meanings[0]);
  await expect(page.getByTestId('object-tooltip')).toBeInViewport({ ratio: 0.99 });
  expect(isCollected(await readSave(page), word.id)).toBe(true);
});

test('the avatar walks to what is tapped', async ({ page }) => {
  const [lastObject] = getDistrict(talk.target.districtId).objects.slice(-1);
  await openCityAt(page, talk.until);
  await tapTarget(page, { kind: 'object', id: lastObject.id });
  await expect(page.getByTestId('avatar')).toBeInViewport({ ratio: 0.9 });
});

test('a drag pans the street further than the distance behind it', async ({ page }) => {
  await openCityAt(page, talk.until);
  await expect(page.getByTestId('avatar')).toBeVisible();
  await waitForGuardRelease(page);
  const [farBefore, streetBefore] = await readLayerOffsets(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 340, y: 200 }],
  });
  for (let x = 320; x >= 40; x -= 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y: 200 }],
    });
  }
  await expect
    .poll(async () => (await readLayerOffsets(page))[1])
    .toBeGreaterThan(streetBefore + 200);
  const [far, street] = await readLayerOffsets(page);
  expect(far - farBefore).toBeGreaterThan(0);
  expect(far - farBefore).toBeLessThan(street - streetBefore);
});

test('a repainted sign keeps the strokes of the player after a restart', async ({ page }) => {
  await openCityAt(page, write.until);
  await followQuestPanel(page, FIRST_CITY.id);
  await paintOpenSign(page, getSign(write.target.id).glyphs);
  await page.reload();
  await enterCity(page, FIRST_CITY.id);
  await expect(page.getByTestId('sign-ink')).toBeVisible();
  await expect(page.getByTestId('quest-panel')).not.toContainText(write.step.instruction);
});

test('the player returns to the district that they walked to', async ({ page }) => {
  const { name } = getDistrict(FIRST_CITY.districtIds[1]);
  await openCityAt(page, { gateCityId: FIRST_CITY.id });
  await revealAndTap(page.getByRole('button', { name: `Walk to ${name}` }));
  await page.getByLabel('Back to the map').tap();
  await enterCity(page, FIRST_CITY.id);
  await expect(page.getByRole('button', { name: 'Change district' })).toHaveText(name);
});

test('a secret whose clue is heard can be found, and has no sparkle', async ({ page }) => {
  await openCityAt(page, secret.until);
  await travelToDistrict(page, secret.target.districtId);
  await expect(locateTarget(page, secret.target)).toBeVisible();
  await expect(locateTarget(page, secret.target).getByTestId('sparkle')).toHaveCount(0);
  await tapTarget(page, secret.target);
  await expect(page.getByTestId('object-tooltip')).toContainText(
    getItem(secret.step.targetId).meanings[0],
  );
});

test('a finished quest is announced with its culture note', async ({ page }) => {
  const { id: questId, steps, cultureNote } = talk.quest;
  await openCityAt(page, { questId, stepIndex: steps.length - 1 });
  await followQuestPanel(page, FIRST_CITY.id);
  await playConversation(page, steps[steps.length - 1].targetId);
  await expect(page.getByRole('dialog')).toContainText(String(cultureNote?.text));

  await dismissFinishedQuests(page);
  await page.getByTestId('quest-guide').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the closed gate lists the quest that is still to do', async ({ page }) => {
  const [lastQuest] = FIRST_CITY.questIds
    .map(getQuest)
    .filter(quest => !quest.hidden)
    .slice(-1);
  const gate = getGateTarget(FIRST_CITY);
  await openCityAt(page, { questId: lastQuest.id, stepIndex: lastQuest.steps.length - 1 });
  await travelToDistrict(page, gate.districtId);
  await tapTarget(page, gate);
  await expect(page.getByRole('dialog')).toContainText('one more quest');
  await expect(page.getByRole('dialog')).toContainText(lastQuest.title);
});

test('the journal replays a finished conversation', async ({ page }) => {
  await openCityAt(page, collect.until);
  await page.getByRole('button', { name: 'Journal' }).tap();
  await tapTab(page, 'Quests');
  await page.getByRole('button', { name: talk.quest.title }).tap();
  await page.getByRole('button', { name: getConversation(talk.step.targetId).title }).tap();
  await expect(page.getByTestId(`dialogue-${talk.step.targetId}`)).toBeVisible();
});
