/** The reading aids that each difficulty gives. */
import { getGlyphItemId } from '../data/itemIds';
import { hasItem } from '../data/items';
import type { Difficulty } from '../data/types';
import { isLearned, type ProgressTable } from './review/schedule';
import type { WritingLevel } from './writing/progress';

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

export function hasAutomaticGuide(difficulty: Difficulty): boolean {
  return difficulty === 'hard';
}

export function getLessonMode(difficulty: Difficulty): LessonMode {
  return LESSON_MODES[difficulty];
}

/** The guide for text that the story asks the player to write, such as a sign. */
export function getStoryWritingLevel(difficulty: Difficulty): WritingLevel {
  return difficulty === 'easy' ? 'trace' : 'outline';
}

/** A word keeps its romaji until each of its kana is learned (Easy) or collected (Normal, Hard). */
export function needsRomaji(kana: string, difficulty: Difficulty, items: ProgressTable): boolean {
  return Array.from(kana, glyph => getGlyphItemId('kana', glyph))
    .filter(hasItem)
    .some(kanaId => {
      const progress = items.get(kanaId);
      return !progress?.collected || (difficulty === 'easy' && !isLearned(progress));
    });
}
