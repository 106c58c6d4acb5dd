/** Stars and advice for clean writing: endings, the balance of the strokes, and use of the box. */
import { getMean } from '../../lib/math';
import type { Alignment } from './alignment';
import { measureForm } from './formMeasures';
import type { FormMeasures } from './formMeasures';
import { getCentroid, getDistance, getSignedAngle } from './geometry';
import { getOffsetDirection } from './mark';
import type { ModelStroke } from './model';
import { getFormError, getUndirectedError } from './shape';
import type { Shape } from './shape';
import type { Advice, StarCount } from './types';

// Each limit is the deviation that has severity 1. Distances are in box units.
const POSITION_LIMIT = 8;
const LENGTH_LIMIT = 12;
const LENGTH_LIMIT_RATIO = 0.25;
const SHAPE_LIMIT = 7;
const CENTER_LIMIT = 14;
const PROPORTION_LIMIT_FACTOR = 1.3;
const SIZE_LIMIT_FACTOR = 1.6;

const MAX_EXIT_DEGREES = 60;
const ENDING_SEVERITY = 1.2;

/** Below this severity a deviation is not worth a tip. */
const MIN_TIP_SEVERITY = 0.6;
/** Limits on the root mean square distance between the writing and the model. */
const THREE_STAR_DISTANCE = 5.5;
const TWO_STAR_DISTANCE = 7;

interface Finding {
  advice: Advice;
  /** From 1 upwards, the finding costs the third star. */
  severity: number;
}

/** `alignment` must be of clean writing, so that drawn and model strokes share their indices. */
export function rateWriting(alignment: Alignment): { stars: StarCount; tip: Advice | null } {
  const { shapes, model } = alignment;
  const findings = [
    ...shapes.flatMap((shape, index) => listStrokeFindings(shape, model[index], index)),
    ...listLayoutFindings(alignment),
  ];
  const worst = findings.reduce((a, b) => (b.severity > a.severity ? b : a));
  const errors = shapes.map((shape, index) => getUndirectedError(shape, model[index]));
  const distance = Math.sqrt(getMean(errors));
  if (worst.severity < 1 && distance <= THREE_STAR_DISTANCE) {
    return { stars: 3, tip: worst.severity < MIN_TIP_SEVERITY ? null : worst.advice };
  }
  return { stars: distance <= TWO_STAR_DISTANCE ? 2 : 1, tip: worst.advice };
}

function listStrokeFindings(shape: Shape, model: ModelStroke, strokeIndex: number): Finding[] {
  const direction = getOffsetDirection(shape.center, model.center);
  const position: Finding = {
    advice: { kind: 'stroke-position', strokeIndex, direction },
    severity: getDistance(shape.center, model.center) / POSITION_LIMIT,
  };
  if (model.isRing) {
    return [position];
  }
  const form = measureForm(shape);
  const excessLength = form.length - model.form.length;
  const lengthLimit = Math.max(LENGTH_LIMIT, model.form.length * LENGTH_LIMIT_RATIO);
  return [
    position,
    {
      advice: { kind: 'ending', strokeIndex, ending: model.ending },
      severity: isEndingWrong(form, model) ? ENDING_SEVERITY : 0,
    },
    {
      advice: { kind: 'stroke-length', strokeIndex, length: excessLength < 0 ? 'short' : 'long' },
      severity: Math.abs(excessLength) / lengthLimit,
    },
    {
      advice: { kind: 'stroke-shape', strokeIndex },
      severity: Math.sqrt(getFormError(shape, model, 'forward')) / SHAPE_LIMIT,
    },
  ];
}

/** An ending is right if it matches either its name or the way the model draws it. */
function isEndingWrong({ hasHook, exitVector }: FormMeasures, model: ModelStroke): boolean {
  const exitAngle = Math.abs(getSignedAngle(exitVector, model.form.exitVector));
  return hasHook !== (model.ending === 'hook') && exitAngle > MAX_EXIT_DEGREES;
}

function listLayoutFindings({ model, transform }: Alignment): Finding[] {
  const { scaleX, scaleY, offsetX, offsetY } = transform;
  const center = getCentroid(model.map(stroke => stroke.center));
  const drawnCenter = { x: (center.x - offsetX) / scaleX, y: (center.y - offsetY) / scaleY };
  const scale = Math.sqrt(scaleX * scaleY);
  return [
    {
      advice: { kind: 'proportion', shape: scaleX < scaleY ? 'wide' : 'tall' },
      severity: Math.abs(Math.log(scaleX / scaleY)) / Math.log(PROPORTION_LIMIT_FACTOR),
    },
    {
      advice: { kind: 'size', size: scale > 1 ? 'small' : 'large' },
      severity: Math.abs(Math.log(scale)) / Math.log(SIZE_LIMIT_FACTOR),
    },
    {
      advice: { kind: 'off-center', direction: getOffsetDirection(drawnCenter, center) },
      severity: getDistance(drawnCenter, center) / CENTER_LIMIT,
    },
  ];
}
