import type { Page } from '@playwright/test';
import { FIRST_LINE } from '../../__tests__/dialogue/storyLines';
import { playStory } from '../../dev/playStory';
import { getCity, getQuest } from '../../src/data/story';
import { ROUND_DURATION_SEC } from '../../src/game/minigames/scoring';
import { updateProfile } from '../../src/store/profile';
import { playQuestStep } from '../journey/playQuests';
import { openLesson } from '../lesson/openLesson';
import { getButton } from '../support/controls';
import { advanceDialogue, getStep, openLine } from '../support/dialogue';
import { advanceAppClock, finishRound, startRound } from '../support/games';
import { locateLessonStep, playLessonStep } from '../support/lesson';
import { openAppWithSave, readSave } from '../support/save';
import { enterCity } from '../support/story';
import { skipShortTimeouts } from '../support/taps';
import { expect, test } from '../support/test';
import { writeStrokes } from '../support/writing';

const LESSON_ID = 'tokyo.a-row';

/** Returns a function that makes the storage accept writes again. */
async function refuseStorageWrites(page: Page): Promise<() => Promise<void>> {
  const restoreHandle = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new Error('No space left on device');
    };
    return () => {
      Storage.prototype.setItem = setItem;
    };
  });
  return () => restoreHandle.evaluate(restoreWrites => restoreWrites());
}

test('a reload after each step of a quest resumes at the next step', async ({ page }) => {
  test.slow();
  const quest = getQuest(getCity('tokyo').questIds[0]);
  await skipShortTimeouts(page);
  await openAppWithSave(page, save => {
    updateProfile(save, { difficulty: 'hard' });
    playStory(save, { until: { questId: quest.id, stepIndex: 0 } });
  });
  for (const step of quest.steps) {
    await enterCity(page, 'tokyo');
    await expect(page.getByTestId('quest-panel')).toContainText(step.instruction);
    await playQuestStep(page, 'tokyo');
    await page.reload();
  }
  expect((await readSave(page)).getRecord('quests', quest.id)?.state).toBe('done');
});

test('a lesson that is closed in the middle of a character resumes at it', async ({ page }) => {
  await openLesson(page, LESSON_ID, 'easy');
  await playLessonStep(page, LESSON_ID);
  await playLessonStep(page, LESSON_ID);
  await writeStrokes(page, 'あ', [0]);
  await getButton(page, 'Close').tap();
  await page.getByTestId('start-lesson').tap();
  await expect(locateLessonStep(page, 'trace', 'kana:あ')).toBeVisible();
});

test('a clock that is set back during a round adds no time', async ({ page }) => {
  await openAppWithSave(page);
  await startRound(page, 'Kana Rush');
  await advanceAppClock(page, -3600);
  await expect
    .poll(async () => parseInt(await page.getByRole('timer').innerText(), 10))
    .toBeLessThan(ROUND_DURATION_SEC - 2);
  await finishRound(page);
});

test.describe('a failed storage write', () => {
  test.use({ expectedProblem: /Storage refused a write/ });

  test('is shown, and the next action stores what was refused', async ({ page }) => {
    await openLine(page, FIRST_LINE);
    await expect(getStep(page, 0, 'line')).toBeVisible();
    const restoreWrites = await refuseStorageWrites(page);
    await advanceDialogue(page);
    await expect(page.getByText(/Your progress could not be saved/)).toBeVisible();
    await restoreWrites();
    await advanceDialogue(page);
    await expect(getStep(page, 2, 'line')).toBeVisible();
    await page.reload();
    await enterCity(page, 'tokyo');
    await expect(getStep(page, 2, 'line')).toBeVisible();
  });
});
