/** The shapes and measures that writing is compared with. */
import { isHiragana, isKanji } from 'wanakana';
import { getGlyph } from '../../data/glyphs';
import type { StrokeEnding } from '../../data/glyphs';
import { measureForm } from './formMeasures';
import type { FormMeasures } from './formMeasures';
import { getBulge, getSignedAngle } from './geometry';
import { getReferencePoints } from './referencePoints';
import { createShape } from './shape';
import type { Shape } from './shape';
import type { Point } from './types';

/** A hook that sticks out further than this, in box units, is part of the shape, as in 氏. */
const MAX_OPTIONAL_HOOK_BULGE = 11.5;
/** A bar slopes upwards by less than this. */
const MIN_RISING_DEGREES = 15;
const COMBINING_HANDAKUTEN = '\u309a';

export interface ModelStroke extends Shape {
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

function createModel(character: string): ModelStroke[] {
  const { strokes } = getGlyph(character);
  const hasRing = character.normalize('NFD').endsWith(COMBINING_HANDAKUTEN);
  return getReferencePoints(character).map((points, index) => {
    const { ending } = strokes[index];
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
