/** Draws a hair style, flattened where a hat covers it. */
import type { Look } from '../../../../data/types/look';
import type { Tone } from '../palette';
import { transformShapes, type Shape } from '../shapes';
import type { Hair, HairDrawer } from './layers';
import { LONG_STYLES } from './longStyles';
import { SHORT_STYLES } from './shortStyles';

const HAIR_DRAWERS: Record<Look['hair'], HairDrawer> = { ...SHORT_STYLES, ...LONG_STYLES };

/** Every hat covers the half ellipse of these radii above HAT_LINE_Y. */
const HAT_LINE_Y = -6;
const CROWN_RADIUS_X = 24.5;
const CROWN_RADIUS_Y = 21;

function flattenUnderHat(shapes: Shape[]): Shape[] {
  return transformShapes(shapes, (x, y) => {
    const distance = Math.hypot(x / CROWN_RADIUS_X, (y - HAT_LINE_Y) / CROWN_RADIUS_Y);
    const isOutsideCrown = y < HAT_LINE_Y && distance > 1;
    return isOutsideCrown ? [x / distance, HAT_LINE_Y + (y - HAT_LINE_Y) / distance] : [x, y];
  });
}

export function drawHair(style: Look['hair'], tone: Tone, isUnderHat: boolean): Hair {
  const hair = HAIR_DRAWERS[style](tone);
  return isUnderHat
    ? { back: flattenUnderHat(hair.back), front: flattenUnderHat(hair.front) }
    : hair;
}
