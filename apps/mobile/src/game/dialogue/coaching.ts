/** When a new player is shown how to tap a word. */
import type { ProgressTable } from '../review/schedule';

const COACHED_WORD_COUNT = 3;

export function needsWordCoaching(items: ProgressTable): boolean {
  const wordCount = [...items.keys()].filter(itemId => itemId.startsWith('word:')).length;
  return wordCount < COACHED_WORD_COUNT;
}
