/** The JSON line that `npm run grade` prints for one sample. */
import { gradeWritingFromMemory } from '../../src/game/strokes';
import type { OffsetDirection, StrokeFault } from '../../src/game/strokes';
import type { Sample } from './sampleFile';

export interface GradeReport {
  char: string;
  clean: boolean;
  /** The drawn strokes in order, then one entry for each missing stroke. */
  strokes: { pass: boolean; note: string | null }[];
}

const DIRECTION_PHRASES: Record<OffsetDirection, string> = {
  high: 'too high',
  low: 'too low',
  left: 'too far left',
  right: 'too far right',
};

export function createGradeReport({ character, strokes }: Sample): GradeReport {
  const { clean, marks, missingStrokeIndices } = gradeWritingFromMemory(character, strokes);
  return {
    char: character,
    clean,
    strokes: [
      ...marks.map(({ pass, fault }) => ({ pass, note: fault && describeFault(fault) })),
      ...missingStrokeIndices.map(index => ({
        pass: false,
        note: `stroke ${index + 1} is missing`,
      })),
    ],
  };
}

function describeFault(fault: StrokeFault): string {
  switch (fault.kind) {
    case 'out-of-order':
      return `out of order: this is stroke ${fault.actualIndex + 1}, expected stroke ${fault.expectedIndex + 1}`;
    case 'backwards':
      return 'wrong direction: drawn backwards';
    case 'start-offset':
      return `starts ${DIRECTION_PHRASES[fault.direction]}`;
    case 'end-offset':
      return `ends ${DIRECTION_PHRASES[fault.direction]}`;
    case 'too-short':
      return 'stops short';
    case 'too-long':
      return 'runs long';
    case 'should-curve':
      return 'should curve';
    case 'should-be-straight':
      return 'should be straight';
    case 'wrong-shape':
      return 'wrong shape';
    case 'scribble':
      return 'scribble';
    case 'look-alike':
      return `look-alike: this is ${fault.character}`;
    case 'extra-stroke':
      return 'extra stroke';
  }
}
