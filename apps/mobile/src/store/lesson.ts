/** Lesson actions. Each completed step is stored at once, and a repeated call changes nothing. */
import type { Lesson } from '../data/types';
import { getLessonMode } from '../game/difficulty';
import { listLaterKanaLessons } from '../game/lesson/laterLessons';
import {
  drawLaterItemIds,
  drawTestItemIds,
  EMPTY_LESSON_PROGRESS,
  FINAL_POSITION,
  getLessonPosition,
  getStepKey,
  listLessonItemIds,
  type LessonPosition,
  type LessonProgress,
  type LessonStep,
} from '../game/lesson/steps';
import type { Answer } from '../game/questions/grading';
import type { RandomSource } from '../lib/random';
import { recordReviewAnswer } from './answers';
import { collectItems } from './collection';
import { getProfile } from './profile';
import type { SaveStore } from './save/SaveStore';
import { finishLesson, isLessonFinished } from './story';

function getLessonProgress(save: SaveStore, lesson: Lesson): LessonProgress {
  return save.getRecord('lessonProgress', lesson.id) ?? EMPTY_LESSON_PROGRESS;
}

function isTestOfferedFirst(save: SaveStore): boolean {
  return getLessonMode(getProfile(save).difficulty) === 'test-first';
}

export function readLessonPosition(save: SaveStore, lesson: Lesson): LessonPosition {
  if (isLessonFinished(save, lesson.id)) {
    return FINAL_POSITION;
  }
  return getLessonPosition(lesson, getLessonProgress(save, lesson), isTestOfferedFirst(save));
}

function isCurrentStep(save: SaveStore, lesson: Lesson, step: LessonStep): boolean {
  return getStepKey(readLessonPosition(save, lesson).step) === getStepKey(step);
}

function updateProgress(save: SaveStore, lesson: Lesson, changes: Partial<LessonProgress>): void {
  save.putRecord('lessonProgress', lesson.id, { ...getLessonProgress(save, lesson), ...changes });
}

/** Completing the summary finishes the lesson and collects its items. */
export function completeLessonStep(save: SaveStore, lesson: Lesson, step: LessonStep): void {
  if (isLessonFinished(save, lesson.id) || !isCurrentStep(save, lesson, step)) {
    return;
  }
  if (step.kind === 'summary') {
    save.runTransaction(() => {
      save.deleteRecord('lessonProgress', lesson.id);
      finishLesson(save, lesson.id);
    });
    return;
  }
  const { completedStepKeys } = getLessonProgress(save, lesson);
  updateProgress(save, lesson, { completedStepKeys: [...completedStepKeys, getStepKey(step)] });
}

export function startLessonTest(save: SaveStore, lesson: Lesson, random: RandomSource): void {
  if (!isLessonFinished(save, lesson.id) && getLessonProgress(save, lesson).testItemIds === null) {
    const ownItemIds = drawTestItemIds(lesson, random);
    const laterItemIds = isTestOfferedFirst(save) ? drawLaterItemIds(lesson, random) : [];
    updateProgress(save, lesson, { testItemIds: [...ownItemIds, ...laterItemIds] });
  }
}

/** The last of the later lessons is only asked about when every earlier answer was right. */
function finishLaterLessons(save: SaveStore, lesson: Lesson, correctItemId: string): void {
  const laterLessons = listLaterKanaLessons(lesson);
  const lastLesson = laterLessons.at(-1);
  if (lastLesson && listLessonItemIds(lastLesson).includes(correctItemId)) {
    laterLessons.forEach(({ id }) => finishLesson(save, id));
  }
}

/** A right answer is the item's first review. A wrong one only marks the item to be taught. */
export function recordTestAnswer(save: SaveStore, lesson: Lesson, answer: Answer): void {
  const step: LessonStep = { kind: 'question', itemId: answer.itemId };
  if (!isCurrentStep(save, lesson, step)) {
    return;
  }
  save.runTransaction(() => {
    completeLessonStep(save, lesson, step);
    if (answer.correct) {
      collectItems(save, [answer.itemId]);
      recordReviewAnswer(save, answer);
      finishLaterLessons(save, lesson, answer.itemId);
    } else {
      const { missedItemIds } = getLessonProgress(save, lesson);
      updateProgress(save, lesson, { missedItemIds: [...missedItemIds, answer.itemId] });
    }
  });
}
