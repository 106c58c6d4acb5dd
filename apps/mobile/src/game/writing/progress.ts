/** How finished attempts add up: a character's guide level, stars, misses and kept writing. */
import type { StarCount, WritingGrade } from '../strokes';

export const GUIDE_LEVELS = ['watch', 'trace', 'outline', 'memory'] as const;
export const MAX_STARS = 3;

export type GuideLevel = (typeof GUIDE_LEVELS)[number];
export type WritingLevel = Exclude<GuideLevel, 'watch'>;

export interface WritingAttempt {
  glyph: string;
  level: WritingLevel;
  grade: WritingGrade;
  /** Output of `encodeHandwriting`. */
  ink: string;
  /** The model strokes that went wrong at least once. */
  missedStrokeIndices: readonly number[];
  /** The player asked for a hint. */
  isAssisted: boolean;
}

export interface GlyphProgress {
  /** The highest level reached, at which practice opens. */
  level: GuideLevel;
  stars: StarCount;
  attemptCount: number;
  cleanCount: number;
  /** By stroke index, up to the last stroke that was ever missed. */
  strokeMissCounts: number[];
  practicedAt: string;
}

export interface InkSample {
  ink: string;
  stars: StarCount;
  level: GuideLevel;
  at: string;
}

export interface GlyphInk {
  first: InkSample;
  best: InkSample;
}

const HARDER_LEVELS = { trace: 'outline', outline: 'memory', memory: 'memory' } as const;
const EASIER_LEVELS = { trace: 'trace', outline: 'trace', memory: 'outline' } as const;

const NO_PROGRESS: Omit<GlyphProgress, 'practicedAt'> = {
  level: 'trace',
  stars: 0,
  attemptCount: 0,
  cleanCount: 0,
  strokeMissCounts: [],
};

function compareLevels(a: GuideLevel, b: GuideLevel): number {
  return GUIDE_LEVELS.indexOf(a) - GUIDE_LEVELS.indexOf(b);
}

export function getHarderLevel(level: WritingLevel): WritingLevel {
  return HARDER_LEVELS[level];
}

export function getEasierLevel(level: WritingLevel): WritingLevel {
  return EASIER_LEVELS[level];
}

/** Clean with no miss and no hint. Only this climbs a level or earns the third star. */
export function isFlawless(attempt: WritingAttempt): boolean {
  return attempt.grade.clean && !attempt.isAssisted && attempt.missedStrokeIndices.length === 0;
}

function countMisses(counts: readonly number[], missedIndices: readonly number[]): number[] {
  const length = Math.max(counts.length, ...missedIndices.map(index => index + 1));
  return Array.from(
    { length },
    (_, index) => (counts[index] ?? 0) + Number(missedIndices.includes(index)),
  );
}

export function applyAttempt(
  progress: GlyphProgress | undefined,
  attempt: WritingAttempt,
  practicedAt: string,
): GlyphProgress {
  const { level, stars, attemptCount, cleanCount, strokeMissCounts } = progress ?? NO_PROGRESS;
  const earnedLevel = isFlawless(attempt) ? getHarderLevel(attempt.level) : level;
  return {
    level: compareLevels(earnedLevel, level) > 0 ? earnedLevel : level,
    stars: attempt.grade.stars > stars ? attempt.grade.stars : stars,
    attemptCount: attemptCount + 1,
    cleanCount: cleanCount + Number(attempt.grade.clean),
    strokeMissCounts: countMisses(strokeMissCounts, attempt.missedStrokeIndices),
    practicedAt,
  };
}

/** `earlier` and `later` must have no attempt in common. */
export function mergeGlyphProgress(earlier: GlyphProgress, later: GlyphProgress): GlyphProgress {
  const length = Math.max(earlier.strokeMissCounts.length, later.strokeMissCounts.length);
  return {
    level: compareLevels(later.level, earlier.level) > 0 ? later.level : earlier.level,
    stars: later.stars > earlier.stars ? later.stars : earlier.stars,
    attemptCount: earlier.attemptCount + later.attemptCount,
    cleanCount: earlier.cleanCount + later.cleanCount,
    strokeMissCounts: Array.from(
      { length },
      (_, index) => (earlier.strokeMissCounts[index] ?? 0) + (later.strokeMissCounts[index] ?? 0),
    ),
    practicedAt: later.practicedAt,
  };
}

/** The best writing has the most stars, then the least guidance, and is then the latest. */
export function applyInkSample(kept: GlyphInk | undefined, sample: InkSample): GlyphInk {
  const { first, best } = kept ?? { first: sample, best: sample };
  const advantage = sample.stars - best.stars || compareLevels(sample.level, best.level);
  return { first, best: advantage >= 0 ? sample : best };
}

export function findMostMissedStroke({ strokeMissCounts }: GlyphProgress): number | null {
  const maxCount = Math.max(0, ...strokeMissCounts);
  return maxCount === 0 ? null : strokeMissCounts.indexOf(maxCount);
}
