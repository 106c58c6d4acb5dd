/** Locates a body part on a figure that stands facing right. */
import type { Point } from '../../../data/glyphs';
import type { BodyPart, Look } from '../../../data/types';
import { getBuild, getFigureY, getHeadY, getClampedFraction, HIP_Y } from './builds';
import { FIGURE_BOUNDS, getLean } from './figure';

/** A point on the head is relative to the head's centre. The others are on the template body. */
const PART_POINTS: Record<BodyPart, Point & { isOnHead: boolean }> = {
  head: { x: 3, y: -16, isOnHead: true },
  eye: { x: 10.5, y: 4.5, isOnHead: true },
  ear: { x: 23, y: 6, isOnHead: true },
  tooth: { x: 9, y: 16, isOnHead: true },
  throat: { x: 0, y: 85, isOnHead: false },
  stomach: { x: 0, y: 133, isOnHead: false },
  hand: { x: 45, y: 94, isOnHead: false },
  leg: { x: 10, y: 190, isOnHead: false },
};

/** The offset from the bottom centre of the figure's box, in fractions of the box's height. */
export function getBodyPartOffset(look: Look, part: BodyPart): Point {
  const build = getBuild(look);
  const point = PART_POINTS[part];
  const headY = getHeadY(build);
  const [shoulderScale] = build.widths;
  const x = point.x * (point.isOnHead ? build.headScale : shoulderScale);
  const y = point.isOnHead ? headY + point.y * build.headScale : getFigureY(build, point.y);
  const lean = getLean(build, 'stand') * getClampedFraction(y, getFigureY(build, HIP_Y), headY);
  const height = FIGURE_BOUNDS.bottom - FIGURE_BOUNDS.top;
  return { x: (x + lean) / height, y: (y - FIGURE_BOUNDS.bottom) / height };
}
