/** The tries at a question that asks for one missing stroke. */
import { gradeMissingStroke, type StrokeMark, type Tip } from '../strokes';
import type { InkStroke } from './outline';

/** The first miss is free. */
const MAX_TRY_COUNT = 2;

export interface StrokeTry {
  stroke: InkStroke;
  mark: StrokeMark;
}

/** The try that settles the question, once there is one. */
export function findFinalTry(tries: readonly StrokeTry[]): StrokeTry | undefined {
  return tries.find(({ mark }, index) => mark.clean || index === MAX_TRY_COUNT - 1);
}

/** With no try, or one drawn over a stroke that was given, the stroke is still missing. */
export function findStrokeTip(finalTry: StrokeTry | undefined, strokeIndex: number): Tip | null {
  if (!finalTry || finalTry.mark.fault?.kind === 'out-of-order') {
    return { kind: 'missing-stroke', strokeIndex };
  }
  return finalTry.mark.fault && { ...finalTry.mark.fault, strokeIndex };
}

export function addStrokeTry(
  tries: readonly StrokeTry[],
  glyph: string,
  strokeIndex: number,
  stroke: InkStroke,
): readonly StrokeTry[] {
  return [...tries, { stroke, mark: gradeMissingStroke(glyph, strokeIndex, stroke) }];
}
