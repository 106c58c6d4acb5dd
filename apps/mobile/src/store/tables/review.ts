/** Item progress and the history of answers. */
import { z } from 'zod';
import type { ItemMistakes } from '../../game/review/mistakes';
import { MAX_BOX, RECENT_RESULT_COUNT, type ItemProgress } from '../../game/review/schedule';
import { countSchema, timestampSchema } from './fields';

const itemProgressSchema: z.ZodType<ItemProgress> = z.object({
  itemId: z.string(),
  collected: z.boolean(),
  collectedAt: timestampSchema.nullable(),
  box: countSchema.max(MAX_BOX),
  dueAt: timestampSchema.nullable(),
  correct: countSchema,
  wrong: countSchema,
  lastResults: z.array(z.boolean()).max(RECENT_RESULT_COUNT),
});

const mistakesSchema: z.ZodType<ItemMistakes> = z.object({
  skillWeights: z.record(z.string(), countSchema),
  confusionWeights: z.record(z.string(), countSchema),
});

const reviewLogSchema = z.object({
  id: z.uuid(),
  itemId: z.string(),
  at: timestampSchema,
  questionType: z.string(),
  correct: z.boolean(),
  ms: countSchema,
});

export const REVIEW_TABLES = {
  /** By item id. */
  items: { schema: itemProgressSchema, isLazy: false },
  /** By item id. An item has a record only until right answers have cancelled its misses. */
  mistakes: { schema: mistakesSchema, isLazy: true },
  /** By the local date of the answers. */
  reviewLogs: { schema: z.array(reviewLogSchema), isLazy: true },
  /** By local date. Outlives the log of that date. */
  dailyTotals: { schema: z.object({ correct: countSchema, wrong: countSchema }), isLazy: true },
};
