/** Plays the Boss Fight by touch. */
import { expect, type Page } from '@playwright/test';
import { completeConversation, playStory } from '../../dev/playStory';
import { getBoss, getCity, getDistrict } from '../../src/data/story';
import { WINNING_COUNT } from '../../src/game/boss/fight';
import { getGateTarget } from '../../src/game/story/nextStep';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { enterDistrict, isConversationFinished } from '../../src/store/story';
import { playConversation } from './dialogue';
import { answerCorrectly, answerWrongly, type ShownQuestion } from './questions';
import { openAppWithSave, readSave } from './save';
import { enterCity, followQuestPanel } from './story';
import { tapAfterGuard, waitForGuardRelease } from './taps';

/** Opens the app on a save that is played up to the castle gate, and goes through the gate. */
export async function enterCastle(
  page: Page,
  cityId: string,
  changeSave?: (save: SaveStore) => void,
): Promise<void> {
  await openAppWithSave(page, save => {
    playStory(save, { until: { gateCityId: cityId } });
    enterDistrict(save, getDistrict(getGateTarget(getCity(cityId)).districtId));
    changeSave?.(save);
  });
  await enterCity(page, cityId);
  await followQuestPanel(page, cityId);
}

/** Like `enterCastle`, past the challenge conversation and on the first question. */
export async function openDuel(
  page: Page,
  cityId: string,
  changeSave?: (save: SaveStore) => void,
): Promise<void> {
  await enterCastle(page, cityId, save => {
    completeConversation(save, getBoss(getCity(cityId).bossId).challengeConversationId);
    changeSave?.(save);
  });
  await page.getByTestId('start-duel').tap();
}

/** Answers one question for each of `results`, correctly where it is true, and moves on. */
export async function answerDuelQuestions(
  page: Page,
  results: readonly boolean[],
): Promise<ShownQuestion[]> {
  const questions: ShownQuestion[] = [];
  const continueButton = page.getByRole('button', { name: 'Continue' });
  for (const isCorrect of results) {
    // By the time the guard is gone, a listening question that has no sound has been replaced.
    await expect(page.getByRole('timer')).toBeVisible();
    await waitForGuardRelease(page);
    questions.push(await (isCorrect ? answerCorrectly(page) : answerWrongly(page)));
    await tapAfterGuard(continueButton);
    await expect(continueButton).toBeHidden();
  }
  return questions;
}

/**
 * Starts just after a tap on the open gate of a city that is not cleared. Ends on the World Map,
 * or on Fumi's letter after the last city.
 */
export async function winBossFight(page: Page, cityId: string): Promise<void> {
  const boss = getBoss(getCity(cityId).bossId);
  if (!isConversationFinished(await readSave(page), boss.challengeConversationId)) {
    await playConversation(page, boss.challengeConversationId);
  }
  await page.getByTestId('start-duel').tap();
  await answerDuelQuestions(page, Array(WINNING_COUNT).fill(true));
  await page.getByTestId('leave-victory').tap();
  await playConversation(page, boss.victoryConversationId);
  await page.getByTestId('leave-victory').tap();
}
