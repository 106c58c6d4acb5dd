// Request and response bodies of /scores and /leaderboard.
import { z } from 'zod';
import { clientIdSchema, timestampSchema } from './common';

export const MAX_SCORE = 9999;
export const LEADERBOARD_SIZE = 100;

export const gameSchema = z.enum(['kana', 'kanji']);
const scoreSchema = z.int().min(0).max(MAX_SCORE);
const rankedScoreSchema = z.object({ rank: z.int().min(1), score: scoreSchema });

export const postScoreRequestSchema = z.object({
  id: clientIdSchema,
  game: gameSchema,
  score: scoreSchema,
  at: timestampSchema,
});

export const leaderboardQuerySchema = z.object({ game: gameSchema });

export const leaderboardSchema = z.object({
  top: z.array(rankedScoreSchema.extend({ displayName: z.string() })),
  me: rankedScoreSchema.nullable(),
});

export type Game = z.infer<typeof gameSchema>;
export type PostScoreRequest = z.infer<typeof postScoreRequestSchema>;
export type Leaderboard = z.infer<typeof leaderboardSchema>;
