/** Rules of walking a street grid. A position counts blocks east (x) and north (y) of the start. */
import type { StreetMove } from '../../data/types';
import { interpolatePoint, ORIGIN } from '../strokes/geometry';
import type { Point } from '../strokes/types';

/** In clockwise order. */
const HEADINGS = ['north', 'east', 'south', 'west'] as const;
export type Heading = (typeof HEADINGS)[number];

export const GRID_BOUNDS = { minX: -2, maxX: 2, minY: 0, maxY: 3 };

const QUARTER_TURN_COUNTS: Record<StreetMove, number> = { straight: 0, right: 1, left: 3 };
const UNIT_VECTORS: Record<Heading, Point> = {
  north: { x: 0, y: 1 },
  east: { x: 1, y: 0 },
  south: { x: 0, y: -1 },
  west: { x: -1, y: 0 },
};

export interface Waypoint extends Point {
  heading: Heading;
}

export interface Route {
  /** The start, then one waypoint for each move. A finished route stops halfway along a block. */
  waypoints: Waypoint[];
  position: Waypoint;
  isOutsideGrid: boolean;
  isFinished: boolean;
}

export function getHeadingDegrees(heading: Heading): number {
  return HEADINGS.indexOf(heading) * 90;
}

/** Turns relative to `from.heading`, then advances one block. */
export function applyMove(from: Waypoint, move: StreetMove): Waypoint {
  const headingIndex = HEADINGS.indexOf(from.heading) + QUARTER_TURN_COUNTS[move];
  const heading = HEADINGS[headingIndex % HEADINGS.length];
  return { x: from.x + UNIT_VECTORS[heading].x, y: from.y + UNIT_VECTORS[heading].y, heading };
}

function isInsideGrid({ x, y }: Point): boolean {
  const { minX, maxX, minY, maxY } = GRID_BOUNDS;
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

/** The route finishes after `maxMoveCount` moves or on leaving the grid. Later moves are ignored. */
export function traceRoute(moves: readonly StreetMove[], maxMoveCount: number): Route {
  let position: Waypoint = { ...ORIGIN, heading: 'north' };
  const waypoints = [position];
  for (const move of moves) {
    const next = applyMove(position, move);
    const isOutsideGrid = !isInsideGrid(next);
    if (isOutsideGrid || waypoints.length === maxMoveCount) {
      const end = { ...next, ...interpolatePoint(position, next, 0.5) };
      return { waypoints: [...waypoints, end], position: end, isOutsideGrid, isFinished: true };
    }
    position = next;
    waypoints.push(position);
  }
  return { waypoints, position, isOutsideGrid: false, isFinished: false };
}

/** Any route that stops where `expectedMoves` stops has reached the destination. */
export function reachesDestination(
  moves: readonly StreetMove[],
  expectedMoves: readonly StreetMove[],
): boolean {
  const { position } = traceRoute(moves, expectedMoves.length);
  const destination = traceRoute(expectedMoves, expectedMoves.length).position;
  return position.x === destination.x && position.y === destination.y;
}

export const LANDMARK_ITEM_IDS = ['word:寺', 'word:公園', 'word:学校'];

/** The word for what stands at the end of a wrong route. One position always gives the same word. */
export function getLandmarkItemId({ x, y }: Point, destinationItemId: string): string {
  const itemIds = LANDMARK_ITEM_IDS.filter(itemId => itemId !== destinationItemId);
  return itemIds[Math.floor(Math.abs(x + 2 * y)) % itemIds.length];
}
