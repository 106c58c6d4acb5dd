/** Handwriting for rule tests, passed through the app's brush. */
import { getReferencePoints, type Stroke } from '../../src/game/strokes';
import { liftBrush, lowerBrush, moveBrush } from '../../src/game/writing/brush';
import { listDistances } from '../../src/game/writing/outline';
import type { WritingLevel } from '../../src/game/writing/progress';
import { createSession, reduceSession, type WritingSession } from '../../src/game/writing/session';

export const BRUSH_WIDTH = 6;

/** `speed` is in box units a millisecond. The finger rests for `restMs` before it lifts. */
export function paintStroke(stroke: Stroke, { speed = 0.15, restMs = 200 } = {}) {
  const times = listDistances(stroke).map(distance => distance / speed);
  const brush = stroke.reduce(
    (current, point, index) => moveBrush(current, point, times[index]),
    lowerBrush(0, stroke[0], BRUSH_WIDTH, 0),
  );
  return liftBrush(brush, times[times.length - 1] + restMs);
}

export function addStrokes(session: WritingSession, strokes: readonly Stroke[]) {
  return strokes.reduce(
    (current, stroke) => reduceSession(current, { type: 'stroke', stroke: paintStroke(stroke) }),
    session,
  );
}

export function pickStrokes(glyph: string, strokeIndices: number[]) {
  return strokeIndices.map(index => getReferencePoints(glyph)[index]);
}

export function createAttempt(
  glyph: string,
  level: WritingLevel,
  strokes: readonly Stroke[] = getReferencePoints(glyph),
) {
  const session = addStrokes(createSession(glyph, level), strokes);
  const { attempt } = reduceSession(session, { type: 'check' });
  if (!attempt) {
    throw new Error('createAttempt: strokes is empty');
  }
  return attempt;
}
