/** Minigame scores. */
import { z } from 'zod';
import { countSchema, timestampSchema } from './fields';

const minigameScoreSchema = z.object({
  id: z.uuid(),
  game: z.enum(['kana', 'kanji']),
  score: countSchema.max(9999),
  at: timestampSchema,
  posted: z.boolean(),
});

export const SCORE_TABLES = {
  /** The best score, by game. */
  scores: { schema: minigameScoreSchema, isLazy: false },
};
