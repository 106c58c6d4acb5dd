import { getLesson } from '../../src/data/story';
import type { LessonStep } from '../../src/game/lesson/steps';
import { completeLessonStep, readLessonPosition } from '../../src/store/lesson';
import type { SaveStore } from '../../src/store/save/SaveStore';

/** Has a step of every kind. */
export const FULL_LESSON_ID = 'tokyo.voicing-mark';

/** Completes the lesson's steps up to the first one of `kind`. */
export function completeStepsUntil(save: SaveStore, lessonId: string, kind: LessonStep['kind']) {
  const lesson = getLesson(lessonId);
  let { step } = readLessonPosition(save, lesson);
  while (step.kind !== kind) {
    if (step.kind === 'summary') {
      throw new Error(`completeStepsUntil: lesson "${lessonId}" has no step of kind "${kind}"`);
    }
    completeLessonStep(save, lesson, step);
    step = readLessonPosition(save, lesson).step;
  }
}
