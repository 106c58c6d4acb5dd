/**
 * Compact text form of handwriting, for the save. Strokes are separated by ".". A point is four
 * base-64 digits, which hold x (9 bits), y (9 bits) and width (6 bits) in quarter units.
 */
import { clampValue } from '../../lib/math';
import { getDistance, getDistanceToSegment } from './geometry';
import { simplifyStroke } from './sampling';
import type { InkPoint } from './types';

const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const DIGIT_WEIGHTS = [64 ** 3, 64 ** 2, 64, 1];
const STROKE_SEPARATOR = '.';
const STROKE_PATTERN = /^(?:[\w-]{4})+$/;
const STEPS_PER_UNIT = 4;
const COORDINATE_LEVEL_COUNT = 512;
const WIDTH_LEVEL_COUNT = 64;
/** Ink may stray this far outside the box before it is clamped. */
const BOX_MARGIN = 9;
/** How far simplification may move the edge of the ink, in box units. */
const SIMPLIFY_TOLERANCE = 0.6;

export function encodeHandwriting(strokes: readonly (readonly InkPoint[])[]): string {
  return strokes
    .filter(stroke => stroke.length > 0)
    .map(stroke =>
      simplifyStroke(stroke, SIMPLIFY_TOLERANCE, getEdgeError).map(encodePoint).join(''),
    )
    .join(STROKE_SEPARATOR);
}

export function isEncodedHandwriting(text: string): boolean {
  return splitStrokes(text).every(stroke => STROKE_PATTERN.test(stroke));
}

export function decodeHandwriting(text: string): InkPoint[][] {
  if (!isEncodedHandwriting(text)) {
    throw new SyntaxError('decodeHandwriting: text is not output of encodeHandwriting');
  }
  return splitStrokes(text).map(stroke => (stroke.match(/.{4}/g) ?? []).map(decodePoint));
}

function splitStrokes(text: string): string[] {
  return text === '' ? [] : text.split(STROKE_SEPARATOR);
}

/** How far the edge of the ink moves if `point` is dropped between `from` and `to`. */
function getEdgeError(point: InkPoint, from: InkPoint, to: InkPoint): number {
  const distanceBefore = getDistance(from, point);
  const fraction = distanceBefore / (distanceBefore + getDistance(point, to) || 1);
  const widthError = Math.abs(from.width + (to.width - from.width) * fraction - point.width);
  return Math.max(getDistanceToSegment(point, from, to), widthError / 2);
}

function quantizeValue(value: number, levelCount: number): number {
  return clampValue(Math.round(value * STEPS_PER_UNIT), 0, levelCount - 1);
}

function encodePoint(point: InkPoint): string {
  const x = quantizeValue(point.x + BOX_MARGIN, COORDINATE_LEVEL_COUNT);
  const y = quantizeValue(point.y + BOX_MARGIN, COORDINATE_LEVEL_COUNT);
  const width = quantizeValue(point.width, WIDTH_LEVEL_COUNT);
  const packed = (x * COORDINATE_LEVEL_COUNT + y) * WIDTH_LEVEL_COUNT + width;
  return DIGIT_WEIGHTS.map(weight => DIGITS[Math.floor(packed / weight) % DIGITS.length]).join('');
}

function decodePoint(digits: string): InkPoint {
  const packed = DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * DIGITS.indexOf(digits[index]),
    0,
  );
  const position = Math.floor(packed / WIDTH_LEVEL_COUNT);
  return {
    x: Math.floor(position / COORDINATE_LEVEL_COUNT) / STEPS_PER_UNIT - BOX_MARGIN,
    y: (position % COORDINATE_LEVEL_COUNT) / STEPS_PER_UNIT - BOX_MARGIN,
    width: (packed % WIDTH_LEVEL_COUNT) / STEPS_PER_UNIT,
  };
}
