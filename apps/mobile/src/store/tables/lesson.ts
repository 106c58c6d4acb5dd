/** Progress through unfinished lessons. */
import { z } from 'zod';
import type { LessonProgress } from '../../game/lesson/steps';

const lessonProgressSchema: z.ZodType<LessonProgress> = z.object({
  testItemIds: z.array(z.string()).nullable(),
  missedItemIds: z.array(z.string()),
  completedStepKeys: z.array(z.string()),
});

export const LESSON_TABLES = {
  /** By the id of an unfinished lesson. */
  lessonProgress: { schema: lessonProgressSchema, isLazy: true },
};
