/** Handwriting progress and ink. */
import { z } from 'zod';
import { isEncodedHandwriting } from '../../game/strokes/codec';
import { GUIDE_LEVELS, type GlyphInk, type GlyphProgress } from '../../game/writing/progress';
import { countSchema, timestampSchema } from './fields';

export const inkSchema = z.string().refine(isEncodedHandwriting);

const levelSchema = z.enum(GUIDE_LEVELS);
const starsSchema = z.literal([0, 1, 2, 3]);

const glyphProgressSchema: z.ZodType<GlyphProgress> = z.object({
  level: levelSchema,
  stars: starsSchema,
  attemptCount: countSchema,
  cleanCount: countSchema,
  strokeMissCounts: z.array(countSchema),
  practicedAt: timestampSchema,
});

const inkSampleSchema = z.object({
  ink: inkSchema,
  stars: starsSchema,
  level: levelSchema,
  at: timestampSchema,
});

const glyphInkSchema: z.ZodType<GlyphInk> = z.object({
  first: inkSampleSchema,
  best: inkSampleSchema,
});

const practicePositionSchema = z.object({
  glyphs: z.array(z.string()).min(1),
  title: z.string().optional(),
  startIndex: countSchema,
});

export type PracticePosition = z.infer<typeof practicePositionSchema>;

export const WRITING_TABLES = {
  /** By character. */
  glyphProgress: { schema: glyphProgressSchema, isLazy: true },
  /** By character. Holds clean writing only. */
  glyphInk: { schema: glyphInkSchema, isLazy: true },
  practicePosition: { schema: practicePositionSchema, isLazy: true },
};
