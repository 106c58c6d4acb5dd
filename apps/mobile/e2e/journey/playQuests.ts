/** Does what the quest panel asks, through the screens alone. */
import { expect, type Page } from '@playwright/test';
import { getCity, getSign } from '../../src/data/story';
import { getNextStep, type NextStep } from '../../src/game/story/nextStep';
import { getCityFacts } from '../../src/store/story';
import { playConversation } from '../support/dialogue';
import { readSave } from '../support/save';
import { followQuestPanel, paintOpenSign } from '../support/story';

export async function readNextStep(page: Page, cityId: string): Promise<NextStep> {
  return getNextStep(getCity(cityId), getCityFacts(await readSave(page), cityId), false);
}

/** Starts and ends in the city. */
export async function playQuestStep(page: Page, cityId: string): Promise<void> {
  const nextStep = await followQuestPanel(page, cityId);
  if (nextStep.kind !== 'quest') {
    throw new Error(`playQuestStep: expected step kind "quest", got "${nextStep.kind}"`);
  }
  const { status, step, target } = nextStep;
  if (target.kind === 'person') {
    await playConversation(page, step.targetId);
  } else if (target.kind === 'sign') {
    await paintOpenSign(page, getSign(target.id).glyphs);
  } else {
    await expect(page.getByTestId('object-tooltip')).toBeVisible();
  }
  if (step === status.quest.steps.at(-1)) {
    await page.getByTestId('dismiss-quest').tap();
  }
}
