/** Plans the avatar's walk along a street. Lengths are scene units. */
import { clampValue } from '../../lib/math';

const UNITS_PER_MS = 0.45;
const BODY_RADIUS = 30;
export const MAX_WALK_DURATION_MS = 450;

type Direction = 'left' | 'right';

interface Range {
  minX: number;
  maxX: number;
}

interface WalkRequest {
  currentX: number;
  targetX: number;
  /** How far from `targetX` to stop. */
  gap: number;
  /** An avatar that is off screen enters from the nearer edge of this range. */
  view: Range;
  street: Range;
  /** Where people stand. */
  occupiedXs: readonly number[];
}

export interface Walk {
  fromX: number;
  toX: number;
  durationMs: number;
  direction: Direction;
  /** Towards the target, once the avatar has stopped. */
  finalFacing: Direction;
}

function isWithin(x: number, { minX, maxX }: Range, margin = 0): boolean {
  return x >= minX + margin && x <= maxX - margin;
}

/** Stops on the near side of the target, unless only the far side is free and on screen. */
export function planWalk({ currentX, targetX, gap, view, street, occupiedXs }: WalkRequest): Walk {
  const fromX = clampValue(currentX, view.minX - BODY_RADIUS, view.maxX + BODY_RADIUS);
  const nearOffset = targetX < fromX ? gap : -gap;
  const sides = [targetX + nearOffset, targetX - nearOffset];
  const freeSide = sides.find(
    x =>
      isWithin(x, street) &&
      (isWithin(x, view, BODY_RADIUS) || !isWithin(targetX, view)) &&
      occupiedXs.every(occupiedX => Math.abs(occupiedX - x) >= 2 * BODY_RADIUS),
  );
  const toX = freeSide ?? clampValue(sides[0], street.minX, street.maxX);
  return {
    fromX,
    toX,
    durationMs: Math.min(Math.abs(toX - fromX) / UNITS_PER_MS, MAX_WALK_DURATION_MS),
    direction: toX < fromX ? 'left' : 'right',
    finalFacing: targetX < (gap === 0 ? fromX : toX) ? 'left' : 'right',
  };
}
