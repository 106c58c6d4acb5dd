/** Maps KanjiVG's stroke classes to the three endings that schools teach. */
import { STROKE_ENDINGS } from '../../src/data/types/glyph';
import type { StrokeEnding } from '../../src/data/types/glyph';

/** A class with a variant letter is listed only where it ends differently from its base class. */
const CLASSES_BY_ENDING: Record<StrokeEnding, string[]> = {
  stop: ['㇐', '㇑', '㇔', '㇕', '㇄', '㇅', '㇗', '㇛', '㇜', '㇞', '㇟a'],
  hook: ['㇁', '㇂', '㇃', '㇆', '㇈', '㇉', '㇖', '㇙', '㇚', '㇟', '㇡'],
  sweep: ['㇀', '㇇', '㇋', '㇏', '㇒', '㇓'],
};

/** Strokes, by kanji and stroke number, whose class contradicts the path that KanjiVG draws. */
const CORRECTIONS_BY_ENDING: Record<StrokeEnding, string[]> = {
  stop: '曜5 曜8 奥3 商8 深7 陸8 探7 融8 換9 喚9 隔11 陵8 堪11 甚8 睦10 窟5'.split(' '),
  hook: '氷1 祭9 察12 票9 標13 禁11 慰6 擦15 漂12 款6 籠13'.split(' '),
  sweep: '然2 齢16'.split(' '),
};

function findEnding(table: Record<StrokeEnding, string[]>, key: string): StrokeEnding | undefined {
  return STROKE_ENDINGS.find(ending => table[ending].includes(key));
}

/** `type` may list alternatives ("㇔/㇏"), of which the first is the one drawn. */
export function getKanjiEnding(character: string, strokeIndex: number, type: string): StrokeEnding {
  const [strokeClass] = type.split('/');
  const ending =
    findEnding(CORRECTIONS_BY_ENDING, `${character}${strokeIndex + 1}`) ??
    findEnding(CLASSES_BY_ENDING, strokeClass) ??
    findEnding(CLASSES_BY_ENDING, strokeClass[0]);
  if (!ending) {
    throw new RangeError(`getKanjiEnding: unknown stroke type "${type}" in "${character}"`);
  }
  return ending;
}
