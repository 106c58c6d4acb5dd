/** Maps KanjiVG's stroke classes to the three endings that schools teach. */
import { STROKE_ENDINGS } from '../../src/data/types/glyph';
import type { StrokeEnding } from '../../src/data/types/glyph';

/** A class with a variant letter is listed only where it ends differently from its base class. */
const CLASSES_BY_ENDING: Record<StrokeEnding, string[]> = {
  stop: ['㇐', '㇑', '㇔', '㇕', '㇄', '㇅', '㇗', '㇛', '㇜', '㇞', '㇟a', '㇈b'],
  hook: ['㇁', '㇂', '㇃', '㇆', '㇈', '㇉', '㇖', '㇙', '㇚', '㇟', '㇡'],
  sweep: ['㇀', '㇇', '㇋', '㇏', '㇒', '㇓'],
};

function findEnding(strokeClass: string): StrokeEnding | undefined {
  return STROKE_ENDINGS.find(ending => CLASSES_BY_ENDING[ending].includes(strokeClass));
}

/** `type` may list alternatives ("㇔/㇏"), of which the first is the one drawn. */
export function getKanjiEnding(type: string): StrokeEnding {
  const [strokeClass] = type.split('/');
  const ending = findEnding(strokeClass) ?? findEnding(strokeClass[0]);
  if (!ending) {
    throw new RangeError(`getKanjiEnding: unknown KanjiVG stroke type "${type}"`);
  }
  return ending;
}
