/** Applies a scale and shift to points. */
import type { Point, Transform } from './types';

export const IDENTITY_TRANSFORM: Transform = { scaleX: 1, scaleY: 1, offsetX: 0, offsetY: 0 };

export function transformPoint(point: Point, transform: Transform): Point {
  return {
    x: point.x * transform.scaleX + transform.offsetX,
    y: point.y * transform.scaleY + transform.offsetY,
  };
}

/** Fields other than `x` and `y` are kept unchanged. */
export function transformStroke<T extends Point>(stroke: readonly T[], transform: Transform): T[] {
  return stroke.map(point => {
    const { x, y } = transformPoint(point, transform);
    return { ...point, x, y };
  });
}
