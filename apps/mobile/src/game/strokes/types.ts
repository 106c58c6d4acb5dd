/** Inputs and results of grading. Faults and tips are values, which the screens put into words. */
import type { Point, StrokeEnding } from '../../data/glyphs';

export type { Point };

/** Pen positions from pen-down to pen-up, in box units, at any sampling rate. */
export type Stroke = readonly Point[];

export interface InkPoint extends Point {
  /** Brush width, in box units. */
  width: number;
}

/** Where the writing is, seen from the model: 'high' means "too high". */
export type OffsetDirection = 'high' | 'low' | 'left' | 'right';

export type StrokeFault =
  /** Model stroke `actualIndex` was drawn in the turn of model stroke `expectedIndex`. */
  | { kind: 'out-of-order'; actualIndex: number; expectedIndex: number }
  | { kind: 'backwards' }
  | { kind: 'start-offset'; direction: OffsetDirection }
  | { kind: 'end-offset'; direction: OffsetDirection }
  | { kind: 'too-short' }
  | { kind: 'too-long' }
  | { kind: 'should-curve' }
  | { kind: 'should-be-straight' }
  | { kind: 'wrong-shape' }
  | { kind: 'scribble' }
  | { kind: 'look-alike'; character: string }
  | { kind: 'extra-stroke' };

export interface StrokeMark {
  /** Both ends are within the tolerance, in the right order and direction. */
  pass: boolean;
  /** Passes with no form note. */
  clean: boolean;
  /** Why the stroke failed, or the form note of a stroke that passed. */
  fault: StrokeFault | null;
}

/** Advice on clean writing. It affects only the stars. */
export type Advice =
  /** `ending` is the model's ending. */
  | { kind: 'ending'; strokeIndex: number; ending: StrokeEnding }
  | { kind: 'stroke-position'; strokeIndex: number; direction: OffsetDirection }
  | { kind: 'stroke-length'; strokeIndex: number; length: 'short' | 'long' }
  | { kind: 'stroke-shape'; strokeIndex: number }
  | { kind: 'proportion'; shape: 'wide' | 'tall' }
  | { kind: 'size'; size: 'small' | 'large' }
  | { kind: 'off-center'; direction: OffsetDirection };

export type Tip =
  /** `strokeIndex` counts the drawn strokes. */
  | (StrokeFault & { strokeIndex: number })
  /** `strokeIndex` counts the model's strokes. */
  | { kind: 'missing-stroke'; strokeIndex: number }
  | Advice;

/** Maps a point to (x · scaleX + offsetX, y · scaleY + offsetY). Both scales are positive. */
export interface Transform {
  scaleX: number;
  scaleY: number;
  offsetX: number;
  offsetY: number;
}

export type StarCount = 0 | 1 | 2 | 3;

export interface WritingGrade {
  /** Every stroke is clean and none is missing. */
  clean: boolean;
  /** One for each drawn stroke. */
  marks: StrokeMark[];
  missingStrokeIndices: number[];
  /** The character that was written instead. */
  lookAlike: string | null;
  /** 0 unless `clean`. */
  stars: StarCount;
  /** The single most useful remark, or null when there is nothing to improve. */
  tip: Tip | null;
  /** Lays the writing over the model. */
  transform: Transform;
}
