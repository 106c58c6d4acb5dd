/** The model's strokes as brush ink, with the pressure that each ending asks for. */
import { getGlyph, type StrokeEnding } from '../../data/glyphs';
import { getReferencePoints, type Stroke } from '../strokes';
import { simplifyStroke } from '../strokes/sampling';
import { taperStroke } from './brush';
import { getDirection, type InkStroke } from './outline';

const MAX_BRUSH_WIDTH = 7;
/** The stroke count at which the brush is half as wide. */
const HALF_WIDTH_STROKE_COUNT = 22;
const TAPER_LENGTHS = { hook: 11, sweep: 34, rightSweep: 13 };
const SIMPLIFY_TOLERANCE = 0.1;
/** Straight runs keep every nth point, so that their width can still change. */
const KEPT_POINT_INTERVAL = 6;

const inkCache = new Map<string, readonly InkStroke[]>();

/** In box units. A crowded character is written with a finer brush. */
export function getBrushWidth(glyph: string): number {
  return MAX_BRUSH_WIDTH / (1 + getGlyph(glyph).strokes.length / HALF_WIDTH_STROKE_COUNT);
}

/** Pressed on entry, lighter in the middle, and pressed again towards the end. */
function getEvenPressure(progress: number): number {
  return 1.12 - 0.06 * progress - 0.24 * Math.sin(Math.PI * progress);
}

/** The sweep to the lower right (㇏) starts light and swells until the brush leaves. */
function getRisingPressure(progress: number): number {
  return 0.62 + 0.85 * progress * progress;
}

function isFallingRight(stroke: Stroke): boolean {
  const middle = stroke[Math.floor(stroke.length / 2)];
  const halves = [getDirection(stroke[0], middle), getDirection(middle, stroke[stroke.length - 1])];
  return halves.every(direction => direction.x > 0.3 && direction.y > 0);
}

function createInkStroke(stroke: Stroke, ending: StrokeEnding, brushWidth: number): InkStroke {
  const isRightSweep = ending === 'sweep' && isFallingRight(stroke);
  const getPressure = isRightSweep ? getRisingPressure : getEvenPressure;
  const shapePoints = new Set(simplifyStroke(stroke, SIMPLIFY_TOLERANCE));
  const ink = stroke.flatMap((point, index) =>
    shapePoints.has(point) || index % KEPT_POINT_INTERVAL === 0
      ? [{ ...point, width: brushWidth * getPressure(index / (stroke.length - 1)) }]
      : [],
  );
  return ending === 'stop'
    ? ink
    : taperStroke(ink, TAPER_LENGTHS[isRightSweep ? 'rightSweep' : ending], 1);
}

export function getModelInk(glyph: string): readonly InkStroke[] {
  const ink =
    inkCache.get(glyph) ??
    getReferencePoints(glyph).map((stroke, index) =>
      createInkStroke(stroke, getGlyph(glyph).strokes[index].ending, getBrushWidth(glyph)),
    );
  inkCache.set(glyph, ink);
  return ink;
}
