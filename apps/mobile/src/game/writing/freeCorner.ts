/** Finds the corner of the paper where a mark keeps clear of a character's strokes. */
import { GLYPH_SIZE } from '../../data/glyphs';
import { getReferencePoints } from '../strokes';
import { measureSegment } from './outline';

export interface Corner {
  vertical: 'top' | 'bottom';
  horizontal: 'left' | 'right';
}

/** In order of preference. */
const CORNERS: Corner[] = [
  { vertical: 'top', horizontal: 'right' },
  { vertical: 'top', horizontal: 'left' },
  { vertical: 'bottom', horizontal: 'right' },
  { vertical: 'bottom', horizontal: 'left' },
];

/** Half a stroke's width and a small gap, in box units. */
const STROKE_MARGIN = 4;

/** The first corner that fits a round mark of `radius` box units, or else the one with most room. */
export function findFreeCorner(glyph: string, radius: number): Corner {
  const points = getReferencePoints(glyph).flat();
  const clearances = CORNERS.map(({ vertical, horizontal }) => {
    const centerX = horizontal === 'left' ? radius : GLYPH_SIZE - radius;
    const centerY = vertical === 'top' ? radius : GLYPH_SIZE - radius;
    const distances = points.map(point => measureSegment(point, { x: centerX, y: centerY }));
    return Math.min(radius + STROKE_MARGIN, ...distances);
  });
  return CORNERS[clearances.indexOf(Math.max(...clearances))];
}
