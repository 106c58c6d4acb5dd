/** Handwriting grading, as the rest of the app uses it. See docs/grading.md. */
export { decodeHandwriting, encodeHandwriting, isEncodedHandwriting } from './codec';
export { getStrokeLength } from './geometry';
export { gradeGuidedStroke, gradeMissingStroke, isTap } from './gradeStroke';
export { gradeGuidedWriting, gradeWritingFromMemory } from './gradeWriting';
export { getModel } from './model';
export { getReferencePoints } from './referencePoints';
export { resampleStroke } from './sampling';
export { transformStroke } from './transform';
export type * from './types';
