/** The reading aids that each difficulty gives. */
import type { Difficulty } from '../data/types';

export function hasFuriganaByDefault(difficulty: Difficulty): boolean {
  return difficulty !== 'hard';
}
