/** Moves around the World Map and a city by touch. */
import type { Locator, Page } from '@playwright/test';
import { playStory, type StopPoint } from '../../dev/playStory';
import { getCity, getDistrict } from '../../src/data/story';
import { getCurrentCity } from '../../src/game/story/cities';
import { getNextStep, type NextStep, type SceneTarget } from '../../src/game/story/nextStep';
import { getCityFacts, readCityProgress } from '../../src/store/story';
import { waitForBackgroundRendering } from './rendering';
import { openAppWithSave, readSave } from './save';
import { writeWord } from './writing';

type TargetAddress = Pick<SceneTarget, 'kind' | 'id'>;

/** Focus pans the camera to the element, and the tap waits until it is at rest. */
export async function revealAndTap(locator: Locator): Promise<void> {
  // A pan that is pending or under way would move the element out of view again.
  await waitForBackgroundRendering(locator.page());
  await (await locator.elementHandle()).waitForElementState('stable');
  await locator.blur();
  await locator.focus();
  await locator.tap();
}

/** Starts on the World Map. On a first visit, the arrival conversation is then open. */
export function enterCity(page: Page, cityId: string): Promise<void> {
  return revealAndTap(page.getByTestId(`city-node-${cityId}`));
}

/** Opens the app on a save that is played up to `until`, and enters its current city. */
export async function openCityAt(page: Page, until: StopPoint): Promise<void> {
  await openAppWithSave(page, save => playStory(save, { until }));
  await enterCity(page, getCurrentCity((await readSave(page)).getTable('cities')).id);
}

/** The gate's id is the city's `bossId`. */
export function locateTarget(page: Page, { kind, id }: TargetAddress): Locator {
  return page.getByTestId(`${kind}-${id}`);
}

/** The person, object, sign or gate must be in the district on screen. */
export function tapTarget(page: Page, target: TargetAddress): Promise<void> {
  return revealAndTap(locateTarget(page, target));
}

export async function travelToDistrict(page: Page, districtId: string): Promise<void> {
  await page.getByRole('button', { name: 'Change district' }).tap();
  await page.getByRole('dialog').getByText(getDistrict(districtId).name, { exact: true }).tap();
}

/** Starts on the Sign screen, and ends back in the city. */
export async function paintOpenSign(page: Page, glyphs: readonly string[]): Promise<void> {
  await page.getByRole('button', { name: 'Repaint the sign' }).tap();
  await writeWord(page, glyphs.join(''));
  await page.getByRole('button', { name: 'Back to the street' }).tap();
}

/** From now on, closes each "Quest finished" sheet that would block a tap. */
export function dismissFinishedQuests(page: Page): Promise<void> {
  return page.addLocatorHandler(page.getByTestId('dismiss-quest'), button => button.tap());
}

/** Taps the quest panel's button, then whatever it points at. Returns the step that this began. */
export async function followQuestPanel(page: Page, cityId: string): Promise<NextStep> {
  await page.getByTestId('quest-guide').tap();
  const save = await readSave(page);
  const isCleared = readCityProgress(save, cityId).state === 'cleared';
  const nextStep = getNextStep(getCity(cityId), getCityFacts(save, cityId), isCleared);
  if ('target' in nextStep) {
    await locateTarget(page, nextStep.target).tap();
  }
  return nextStep;
}
