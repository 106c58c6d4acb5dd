/** Grades a whole character: marks, missing strokes, look-alike, stars and tip. */
import { listLookAlikes } from '../../data/lookAlikes';
import { getMean } from '../../lib/math';
import { rateWriting } from './advice';
import { alignFromMemory, alignGuided } from './alignment';
import type { Alignment } from './alignment';
import { createFailedMark, markStroke } from './mark';
import { getModel } from './model';
import { getDirectedError } from './shape';
import type { Stroke, StrokeMark, Tip, WritingGrade } from './types';

/** A look-alike must fit this much better than the character itself: a tie favours the writer. */
const LOOK_ALIKE_ERROR_RATIO = 0.9;

/** Grades the strokes that `gradeGuidedStroke` accepted one by one. */
export function gradeGuidedWriting(character: string, strokes: readonly Stroke[]): WritingGrade {
  const alignment = alignGuided(strokes, getModel(character));
  return gradeWriting(alignment, findLookAlike(character, strokes));
}

export function gradeWritingFromMemory(
  character: string,
  strokes: readonly Stroke[],
): WritingGrade {
  const alignment = alignFromMemory(strokes, getModel(character));
  return gradeWriting(alignment, findLookAlike(character, strokes));
}

function gradeWriting(alignment: Alignment, lookAlike: string | null): WritingGrade {
  const { model, modelIndices, transform } = alignment;
  const marks = markStrokes(alignment);
  const missingStrokeIndices = model
    .map((_, index) => index)
    .filter(index => !modelIndices.includes(index));

  if (lookAlike) {
    const errors = listStrokeErrors(alignment);
    const worstIndex = errors.indexOf(Math.max(...errors));
    const fault = { kind: 'look-alike', character: lookAlike } as const;
    marks[worstIndex] = { pass: marks[worstIndex].pass, clean: false, fault };
  }

  const faultTip = selectFaultTip(marks, missingStrokeIndices);
  const rating = faultTip ? ({ stars: 0, tip: faultTip } as const) : rateWriting(alignment);
  return { clean: !faultTip, marks, missingStrokeIndices, lookAlike, transform, ...rating };
}

function markStrokes({ model, shapes, modelIndices }: Alignment): StrokeMark[] {
  // Order is judged among the matched strokes, so one omission does not fail all that follow.
  const actualOrder = modelIndices.filter(index => index !== null);
  const expectedOrder = [...actualOrder].sort((a, b) => a - b);
  return modelIndices.map((actualIndex, index) => {
    if (actualIndex === null) {
      return createFailedMark({ kind: 'extra-stroke' });
    }
    const expectedIndex = expectedOrder[actualOrder.indexOf(actualIndex)];
    return actualIndex === expectedIndex
      ? markStroke(shapes[index], model[actualIndex])
      : createFailedMark({ kind: 'out-of-order', actualIndex, expectedIndex });
  });
}

function listStrokeErrors({ model, shapes, modelIndices }: Alignment): number[] {
  return modelIndices.map((modelIndex, index) =>
    modelIndex === null ? Infinity : getDirectedError(shapes[index], model[modelIndex]),
  );
}

function hasModelStrokeCount({ shapes, model }: Alignment): boolean {
  return shapes.length === model.length;
}

function isCleanWriting(alignment: Alignment): boolean {
  return hasModelStrokeCount(alignment) && markStrokes(alignment).every(mark => mark.clean);
}

function getWritingError(alignment: Alignment): number {
  return hasModelStrokeCount(alignment) ? getMean(listStrokeErrors(alignment)) : Infinity;
}

/** Every model is fitted to the writing, even under a guide, so that their errors are comparable. */
function findLookAlike(character: string, strokes: readonly Stroke[]): string | null {
  const candidates = listLookAlikes(character).filter(
    candidate => getModel(candidate).length === strokes.length,
  );
  if (candidates.length === 0) {
    return null;
  }
  const expected = alignFromMemory(strokes, getModel(character));
  let bestCandidate = null;
  let bestError = getWritingError(expected) * LOOK_ALIKE_ERROR_RATIO;
  for (const candidate of candidates) {
    const alignment = alignFromMemory(strokes, getModel(candidate));
    const error = getWritingError(alignment);
    // Writing that is neither character is better explained by its own faults.
    if (error < bestError && [alignment, expected].some(isCleanWriting)) {
      bestCandidate = candidate;
      bestError = error;
    }
  }
  return bestCandidate;
}

/** The wrong character explains the most, then the wrong stroke count, then the first fault. */
function selectFaultTip(marks: StrokeMark[], missingStrokeIndices: number[]): Tip | null {
  const tips: Tip[] = [
    ...missingStrokeIndices.map(strokeIndex => ({ kind: 'missing-stroke', strokeIndex }) as const),
    ...marks.flatMap(({ fault }, strokeIndex) => (fault ? [{ ...fault, strokeIndex }] : [])),
  ];
  return (
    tips.find(tip => tip.kind === 'look-alike') ??
    tips.find(tip => tip.kind === 'extra-stroke') ??
    tips[0] ??
    null
  );
}
