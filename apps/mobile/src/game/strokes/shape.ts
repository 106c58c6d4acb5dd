/** The form in which strokes are compared, and the distance between two of them. */
import { getCentroid, getSquaredDistance } from './geometry';
import { denoiseStroke, resampleStroke } from './sampling';
import { transformPoint, transformStroke } from './transform';
import type { Point, Stroke, Transform } from './types';

const SAMPLE_COUNT = 16;
const DENOISE_RADIUS = 2;

export interface Shape {
  /** The stroke without jitter. Its two ends are exactly as drawn. */
  outline: Stroke;
  /** `SAMPLE_COUNT` evenly spaced points. */
  samples: Stroke;
  center: Point;
}

/** `writingScale` is the size of the writing as a multiple of the model's size. */
export function createShape(stroke: Stroke, writingScale = 1): Shape {
  if (stroke.length === 0) {
    throw new RangeError('createShape: stroke must have at least 1 point');
  }
  const outline = denoiseStroke(stroke, DENOISE_RADIUS * writingScale);
  const samples = resampleStroke(outline, SAMPLE_COUNT);
  return { outline, samples, center: getCentroid(samples) };
}

export function transformShape(shape: Shape, transform: Transform): Shape {
  return {
    outline: transformStroke(shape.outline, transform),
    samples: transformStroke(shape.samples, transform),
    center: transformPoint(shape.center, transform),
  };
}

/** Mean squared distance between corresponding samples, with the two centres superimposed. */
export function getFormError(a: Shape, b: Shape, order: 'forward' | 'reversed'): number {
  const shiftX = a.center.x - b.center.x;
  const shiftY = a.center.y - b.center.y;
  let sum = 0;
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const pointA = a.samples[order === 'forward' ? index : SAMPLE_COUNT - 1 - index];
    const dx = pointA.x - b.samples[index].x - shiftX;
    const dy = pointA.y - b.samples[index].y - shiftY;
    sum += dx * dx + dy * dy;
  }
  return sum / SAMPLE_COUNT;
}

/** Mean squared distance between corresponding samples. */
export function getDirectedError(a: Shape, b: Shape): number {
  return getSquaredDistance(a.center, b.center) + getFormError(a, b, 'forward');
}

/** Like `getDirectedError`, with `a` in whichever direction fits `b` better. */
export function getUndirectedError(a: Shape, b: Shape): number {
  const formError = Math.min(getFormError(a, b, 'forward'), getFormError(a, b, 'reversed'));
  return getSquaredDistance(a.center, b.center) + formError;
}
