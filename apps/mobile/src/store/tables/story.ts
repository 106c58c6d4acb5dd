/** Progress through the cities. */
import { z } from 'zod';
import { countSchema } from './fields';

const questProgressSchema = z.object({
  questId: z.string(),
  state: z.enum(['locked', 'active', 'done']),
  stepIndex: countSchema,
});

const cityProgressSchema = z.object({
  cityId: z.string(),
  state: z.enum(['locked', 'open', 'cleared']),
  bossAttempts: countSchema,
  sealEarned: z.boolean(),
});

export const STORY_TABLES = {
  quests: { schema: questProgressSchema, isLazy: false },
  cities: { schema: cityProgressSchema, isLazy: false },
};
