/** Turns a character's SVG paths into polylines. */
import svgpath from 'svgpath';
import { getGlyph } from '../../data/glyphs';
import { getStrokeLength } from './geometry';
import { resampleStroke } from './sampling';
import type { Point } from './types';

const STEPS_PER_CURVE = 16;

const pointsCache = new Map<string, Point[][]>();

/** The centre line of each stroke, with points about 1 unit apart. */
export function getReferencePoints(character: string): readonly Point[][] {
  const strokes =
    pointsCache.get(character) ?? getGlyph(character).strokes.map(({ path }) => samplePath(path));
  pointsCache.set(character, strokes);
  return strokes;
}

function samplePath(path: string): Point[] {
  const polyline = flattenPath(path);
  return resampleStroke(polyline, Math.ceil(getStrokeLength(polyline)) + 1);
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
