/** Progress through the cities. */
import { z } from 'zod';
import { CITY_STATES, type CityProgress } from '../../game/story/cities';
import type { CityFacts } from '../../game/story/facts';
import { QUEST_STATES, type QuestProgress } from '../../game/story/quests';
import { countSchema, timestampSchema } from './fields';
import { inkSchema } from './writing';

const questProgressSchema: z.ZodType<QuestProgress> = z.object({
  questId: z.string(),
  state: z.enum(QUEST_STATES),
  stepIndex: countSchema,
});

const cityProgressSchema: z.ZodType<CityProgress> = z.object({
  cityId: z.string(),
  state: z.enum(CITY_STATES),
  bossAttempts: countSchema,
  sealEarned: z.boolean(),
  percentDone: countSchema.max(100),
  districtId: z.string().nullable(),
});

const cityFactsSchema: z.ZodType<CityFacts> = z.object({
  finishedConversationIds: z.array(z.string()),
  finishedLessonIds: z.array(z.string()),
  foundObjectIds: z.array(z.string()),
  paintedSignIds: z.array(z.string()),
});

const writtenGlyphsSchema = z.array(z.object({ glyph: z.string(), ink: inkSchema }));

export type WrittenGlyphs = z.infer<typeof writtenGlyphsSchema>;

export const STORY_TABLES = {
  /** By quest id. Derived from `cityFacts`. */
  quests: { schema: questProgressSchema, isLazy: false },
  /** By city id. */
  cities: { schema: cityProgressSchema, isLazy: false },
  /** By city id. */
  cityFacts: { schema: cityFactsSchema, isLazy: false },
  /** By the id of an unfinished conversation. `lineIndex` is an index into its `lineIds`. */
  conversationPositions: { schema: z.object({ lineIndex: countSchema }), isLazy: true },
  /** By sign id. */
  signInk: { schema: writtenGlyphsSchema, isLazy: true },
  /** The player's reply to the letter. `replyIndex` is an index into `Ending.replies`. */
  ending: {
    schema: z.object({ replyIndex: countSchema, inks: writtenGlyphsSchema, at: timestampSchema }),
    isLazy: true,
  },
};
