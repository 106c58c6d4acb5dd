/** Turns a character's SVG paths into the polylines and shapes that writing is compared with. */
import svgpath from 'svgpath';
import { isHiragana, isKanji } from 'wanakana';
import { getGlyph } from '../../data/glyphs';
import type { StrokeEnding } from '../../data/glyphs';
import { measureForm } from './formMeasures';
import type { FormMeasures } from './formMeasures';
import { getBulge, getSignedAngle, getStrokeLength } from './geometry';
import { resampleStroke } from './sampling';
import { createShape } from './shape';
import type { Shape } from './shape';
import type { Point } from './types';

const STEPS_PER_CURVE = 16;
/** A hook that sticks out further than this, in box units, is part of the shape, as in 氏. */
const MAX_OPTIONAL_HOOK_BULGE = 11.5;
/** A bar slopes upwards by less than this. */
const MIN_RISING_DEGREES = 15;
const COMBINING_HANDAKUTEN = '\u309a';

export interface ModelStroke extends Shape {
  /** The centre line, with points about 1 unit apart. */
  points: Point[];
  form: FormMeasures;
  ending: StrokeEnding;
  /** True for the ring ゜, which may be drawn in either direction. */
  isRing: boolean;
  /** True for a kanji's sweep to the upper right, such as the second stroke of 冷. */
  isRising: boolean;
}

const modelCache = new Map<string, ModelStroke[]>();

export function getModel(character: string): readonly ModelStroke[] {
  const model = modelCache.get(character) ?? createModel(character);
  modelCache.set(character, model);
  return model;
}

/** The model's strokes as evenly spaced polylines. */
export function getReferencePoints(character: string): Point[][] {
  return getModel(character).map(stroke => stroke.points);
}

function createModel(character: string): ModelStroke[] {
  const { strokes } = getGlyph(character);
  const hasRing = character.normalize('NFD').endsWith(COMBINING_HANDAKUTEN);
  return strokes.map(({ path, ending }, index) => {
    const polyline = flattenPath(path);
    const points = resampleStroke(polyline, Math.ceil(getStrokeLength(polyline)) + 1);
    const shape = createShape(points);
    const isRing = hasRing && index === strokes.length - 1;
    const form = measureForm(shape, isHookOptional(character, ending, points));
    const slopeDegrees = getSignedAngle(form.bodyChord, { x: 1, y: 0 });
    const isRising = isKanji(character) && ending === 'sweep' && slopeDegrees >= MIN_RISING_DEGREES;
    return { points, form, ending, isRing, isRising, ...shape };
  });
}

/**
 * Whether a final flick is only an ending, so that writing without it is still clean. In hiragana
 * it always is: the flick of こ or は is the brush on its way to the next stroke.
 */
function isHookOptional(character: string, ending: StrokeEnding, points: Point[]): boolean {
  return (
    isHiragana(character) || (ending === 'hook' && getBulge(points) <= MAX_OPTIONAL_HOOK_BULGE)
  );
}

function evaluateCubic(p0: number, p1: number, p2: number, p3: number, t: number): number {
  const u = 1 - t;
  return u * u * u * p0 + 3 * u * u * t * p1 + 3 * u * t * t * p2 + t * t * t * p3;
}

/** KanjiVG paths hold one move followed by cubic curves. */
function flattenPath(path: string): Point[] {
  const points: Point[] = [];
  svgpath(path)
    .abs()
    .unshort()
    .iterate((segment, _index, startX, startY) => {
      if (segment[0] === 'M') {
        points.push({ x: segment[1], y: segment[2] });
      } else if (segment[0] === 'C') {
        for (let step = 1; step <= STEPS_PER_CURVE; step++) {
          const t = step / STEPS_PER_CURVE;
          points.push({
            x: evaluateCubic(startX, segment[1], segment[3], segment[5], t),
            y: evaluateCubic(startY, segment[2], segment[4], segment[6], t),
          });
        }
      } else {
        throw new RangeError(`flattenPath: unsupported command "${segment[0]}" in "${path}"`);
      }
    });
  return points;
}
