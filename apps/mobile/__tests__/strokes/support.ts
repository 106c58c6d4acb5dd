/** Fixtures and stroke edits that the grading tests share. */
import fc from 'fast-check';
import { createSeededRandom } from '../../scripts/seededRandom';
import { listGlyphCharacters } from '../../src/data/glyphs';
import {
  getReferencePoints,
  gradeGuidedStroke,
  gradeWritingFromMemory,
  transformStroke,
} from '../../src/game/strokes';
import type { Stroke } from '../../src/game/strokes';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
export const characterArbitrary = fc.constantFrom(...listGlyphCharacters());
export const randomArbitrary = fc.nat().map(createSeededRandom);

export function markGuided(character: string, strokes: readonly Stroke[]) {
  return strokes.map((stroke, index) => gradeGuidedStroke(character, index, stroke));
}

export function markFromMemory(character: string, strokes: readonly Stroke[]) {
  return gradeWritingFromMemory(character, strokes).marks;
}

/** The reference of `character`, with `editStroke` applied to one stroke. */
export function editReference(
  character: string,
  strokeIndex: number,
  editStroke: (stroke: Stroke) => Stroke,
) {
  const strokes: readonly Stroke[] = getReferencePoints(character);
  return strokes.with(strokeIndex, editStroke(strokes[strokeIndex]));
}

export function shiftStroke(stroke: Stroke, offsetX: number, offsetY: number) {
  return transformStroke(stroke, { scaleX: 1, scaleY: 1, offsetX, offsetY });
}

/** Scales about the centre of the box. */
export function scaleWriting(strokes: readonly Stroke[], scaleX: number, scaleY = scaleX) {
  const transform = { scaleX, scaleY, offsetX: 54.5 * (1 - scaleX), offsetY: 54.5 * (1 - scaleY) };
  return strokes.map(stroke => transformStroke(stroke, transform));
}
