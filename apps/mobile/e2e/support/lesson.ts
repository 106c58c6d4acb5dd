/** Plays the open Lesson screen. */
import { expect, type Locator, type Page } from '@playwright/test';
import { getItem } from '../../src/data/items';
import { getLesson } from '../../src/data/story';
import type { LessonStep } from '../../src/game/lesson/steps';
import { answerCorrectly } from './questions';
import { tapAfterGuard } from './taps';
import { writeGlyph } from './writing';

interface ShownStep {
  kind: LessonStep['kind'];
  /** Empty for a step that is not about one item. */
  itemId: string;
}

export function locateLessonStep(page: Page, kind: LessonStep['kind'], itemId = ''): Locator {
  return page.getByTestId(['lesson-step', kind, itemId].filter(Boolean).join('|'));
}

async function readLessonStep(page: Page): Promise<ShownStep> {
  const testId = String(await page.getByTestId(/^lesson-step\|/).getAttribute('data-testid'));
  const [, kind, itemId = ''] = testId.split('|');
  return { kind: kind as LessonStep['kind'], itemId };
}

/** Completes the step on screen without a mistake, and waits until it is gone. */
export async function playLessonStep(page: Page, lessonId: string): Promise<ShownStep> {
  const { kind, itemId } = await readLessonStep(page);
  if (kind === 'trace') {
    await writeGlyph(page, getItem(itemId).jp);
  }
  if (kind === 'reading') {
    for (let index = 0; index < getLesson(lessonId).readingWords.length; index++) {
      await tapAfterGuard(page.getByTestId('lesson-reveal'));
    }
  }
  if (kind === 'question') {
    await answerCorrectly(page);
  } else {
    await tapAfterGuard(page.getByTestId('lesson-next'));
  }
  await expect(locateLessonStep(page, kind, itemId)).toBeHidden();
  return { kind, itemId };
}

/** Plays from the step on screen until the lesson closes, tracing every character. */
export async function playLesson(page: Page, lessonId: string): Promise<void> {
  let step: ShownStep;
  do {
    step = await playLessonStep(page, lessonId);
  } while (step.kind !== 'summary');
}

/** Quicker than `playLesson`. Needs Normal or Hard. */
export async function testOutOfLesson(page: Page, lessonId: string): Promise<void> {
  await tapAfterGuard(page.getByTestId('lesson-test'));
  await playLesson(page, lessonId);
}

/** Takes the test where the lesson opens by offering it, as on Hard, and studies otherwise. */
export async function completeLesson(page: Page, lessonId: string): Promise<void> {
  const { kind } = await readLessonStep(page);
  await (kind === 'offer' ? testOutOfLesson(page, lessonId) : playLesson(page, lessonId));
}
