/** Stores handwriting practice. It collects no item and moves no review box. */
import { applyAttempt, applyInkSample, type WritingAttempt } from '../game/writing/progress';
import { formatTimestamp } from '../lib/time';
import type { SaveStore } from './save/SaveStore';
import { SINGLETON_KEY } from './tables/fields';
import type { PracticePosition } from './tables/writing';

export function recordWritingAttempt(save: SaveStore, attempt: WritingAttempt): void {
  const { glyph, grade, ink, level } = attempt;
  const at = formatTimestamp(save.getNow());
  save.runTransaction(() => {
    const progress = save.getRecord('glyphProgress', glyph);
    save.putRecord('glyphProgress', glyph, applyAttempt(progress, attempt, at));
    if (grade.clean) {
      const sample = { ink, stars: grade.stars, level, at };
      save.putRecord('glyphInk', glyph, applyInkSample(save.getRecord('glyphInk', glyph), sample));
    }
  });
}

/** Where the player left off, as the params of the Practice route. */
export function findPracticePosition(save: SaveStore): PracticePosition | undefined {
  return save.getRecord('practicePosition', SINGLETON_KEY);
}

export function setPracticePosition(save: SaveStore, position: PracticePosition): void {
  save.putRecord('practicePosition', SINGLETON_KEY, position);
}
