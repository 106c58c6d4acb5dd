/** The reading aids that each difficulty gives. */
import { hasItem } from '../data/items';
import type { Difficulty } from '../data/types';
import { isLearned, type ProgressTable } from './review/schedule';

export type LessonMode = 'full' | 'test-optional' | 'test-first';

const LESSON_MODES: Record<Difficulty, LessonMode> = {
  easy: 'full',
  normal: 'test-optional',
  hard: 'test-first',
};

export function hasFuriganaByDefault(difficulty: Difficulty): boolean {
  return difficulty !== 'hard';
}

export function hasEnglishByDefault(difficulty: Difficulty): boolean {
  return difficulty === 'easy';
}

export function getLessonMode(difficulty: Difficulty): LessonMode {
  return LESSON_MODES[difficulty];
}

/** A word keeps its romaji until each of its kana is learned (Easy) or collected (Normal, Hard). */
export function needsRomaji(kana: string, difficulty: Difficulty, items: ProgressTable): boolean {
  return Array.from(kana, glyph => `kana:${glyph}`)
    .filter(hasItem)
    .some(kanaId => {
      const progress = items.get(kanaId);
      return !progress?.collected || (difficulty === 'easy' && !isLearned(progress));
    });
}
