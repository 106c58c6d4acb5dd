/** The second mark: whether a stroke that has the right ends also has the right form. */
import { GLYPH_SIZE } from '../../data/glyphs';
import { clampValue } from '../../lib/math';
import { measureForm } from './formMeasures';
import type { FormMeasures } from './formMeasures';
import {
  ORIGIN,
  getBulge,
  getDistance,
  getDistanceToStroke,
  getSignedAngle,
  getStrokeLength,
  getVector,
} from './geometry';
import type { ModelStroke } from './model';
import { getFormError } from './shape';
import type { Shape } from './shape';
import type { StrokeFault } from './types';

// Lengths are in box units and angles in degrees. An excess is measured over the model's value.
const MAX_EXCESS_TURNING = 220;
const MAX_EXCESS_COUNTER_TURNING = 60;
const MAX_EXCESS_BULGE = 10;
/** More than any hook turns, so only the omission of a loop exceeds it. */
const MAX_MISSING_TURNING = 240;
const MIN_LENGTH_RATIO = 0.15;

/** A model stroke is a curve if it bulges this far, or sharply for its size. */
const CURVE_BULGE = 0.1 * GLYPH_SIZE;
const SMALL_CURVE_BULGE = 4.5;
const SMALL_CURVE_BULGE_RATIO = 0.23;
/** A curve counts as drawn straight below this share of the model's bulge. */
const MIN_BULGE_RATIO = 0.3;
/** A curve lies on one side of its chord if its centre is this share of the bulge away. */
const ONE_SIDED_OFFSET_RATIO = 0.35;

/** Hands slant a dot freely, so only longer strokes are held to an angle. */
const MAX_DOT_LENGTH = 20;
const MAX_ANGLE_ERROR = 60;
/** Limits on the root mean square and the greatest distance between the centred strokes. */
const MAX_FORM_DISTANCE = 7;
const MAX_STRAY_DISTANCE = 0.2 * GLYPH_SIZE;

export function findFormFault(shape: Shape, model: ModelStroke): StrokeFault | null {
  const drawn = measureForm(shape);
  const expected = model.form;
  if (drawn.length < expected.length * MIN_LENGTH_RATIO) {
    return { kind: 'too-short' };
  }
  if (isScribble(drawn, expected)) {
    return { kind: 'scribble' };
  }
  if (isCurve(expected) && drawn.bulge < expected.bodyBulge * MIN_BULGE_RATIO) {
    return { kind: 'should-curve' };
  }
  if (
    isStraight(expected) &&
    drawn.bodyBulge > expected.bulge + MAX_EXCESS_BULGE &&
    !isRisingAfterEntry(shape, model)
  ) {
    return { kind: 'should-be-straight' };
  }
  // The remaining checks depend on direction, which is free for the ring.
  const isWrongShape =
    !model.isRing &&
    (drawn.turning < expected.turning - MAX_MISSING_TURNING ||
      isBentOppositeWay(drawn, expected) ||
      isAtWrongAngle(drawn, expected) ||
      isFarFromModel(shape, model));
  return isWrongShape ? { kind: 'wrong-shape' } : null;
}

function isScribble(drawn: FormMeasures, expected: FormMeasures): boolean {
  return (
    drawn.turning > expected.turning + MAX_EXCESS_TURNING ||
    drawn.counterTurning > expected.counterTurning + MAX_EXCESS_COUNTER_TURNING
  );
}

function isCurve({ bodyBulge, bodyChord }: FormMeasures): boolean {
  const sharpBulge = getDistance(ORIGIN, bodyChord) * SMALL_CURVE_BULGE_RATIO;
  return bodyBulge >= clampValue(sharpBulge, SMALL_CURVE_BULGE, CURVE_BULGE);
}

function isStraight(form: FormMeasures): boolean {
  return !isCurve(form) && !form.hasHook;
}

/** A rising stroke may be written as a tick: a downward entry as short as a dot, then the rise. */
function isRisingAfterEntry({ outline }: Shape, model: ModelStroke): boolean {
  const maxY = Math.max(...outline.map(point => point.y));
  const cornerIndex = outline.findIndex(point => point.y === maxY);
  return (
    model.isRising &&
    getStrokeLength(outline.slice(0, cornerIndex + 1)) <= MAX_DOT_LENGTH &&
    getBulge(outline.slice(cornerIndex)) <= model.form.bulge + MAX_EXCESS_BULGE
  );
}

function isOneSidedCurve(form: FormMeasures): boolean {
  return isCurve(form) && Math.abs(form.sideOffset) > form.bulge * ONE_SIDED_OFFSET_RATIO;
}

/** For example, the corner of 口 drawn down and then across. */
function isBentOppositeWay(drawn: FormMeasures, expected: FormMeasures): boolean {
  return (
    isOneSidedCurve(expected) &&
    isOneSidedCurve(drawn) &&
    drawn.sideOffset * expected.sideOffset < 0
  );
}

function isAtWrongAngle(drawn: FormMeasures, expected: FormMeasures): boolean {
  return (
    isStraight(expected) &&
    isStraight(drawn) &&
    expected.length > MAX_DOT_LENGTH &&
    Math.abs(getSignedAngle(drawn.bodyChord, expected.bodyChord)) > MAX_ANGLE_ERROR
  );
}

function isFarFromModel(shape: Shape, model: Shape): boolean {
  return (
    Math.sqrt(getFormError(shape, model, 'forward')) > MAX_FORM_DISTANCE &&
    (hasStraySample(shape, model) || hasStraySample(model, shape))
  );
}

function hasStraySample(shape: Shape, other: Shape): boolean {
  const centerOffset = getVector(other.center, shape.center);
  return shape.samples.some(
    sample =>
      getDistanceToStroke(getVector(centerOffset, sample), other.outline) > MAX_STRAY_DISTANCE,
  );
}
