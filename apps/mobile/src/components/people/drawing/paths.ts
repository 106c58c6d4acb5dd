/** Turns shapes into as few SVG paths as their stacking order allows. */
import type { Point, Shape } from './shapes';

/** The attributes of one SVG path element. */
export interface SvgPath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Batch {
  color: string;
  strokeWidth?: number;
  pathData: string;
  shapeBounds: Bounds[];
}

export function getBounds({ points, strokeWidth = 0 }: Shape): Bounds {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const margin = strokeWidth / 2;
  return {
    left: Math.min(...xs) - margin,
    top: Math.min(...ys) - margin,
    right: Math.max(...xs) + margin,
    bottom: Math.max(...ys) + margin,
  };
}

function hasOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Outlines of opposite winding in one path would cut holes in each other. */
function orientClockwise(points: Point[]): Point[] {
  const signedArea = points.reduce((sum, point, index) => {
    const next = points[(index + 1) % points.length];
    return sum + point.x * next.y - next.x * point.y;
  }, 0);
  return signedArea < 0 ? [...points].reverse() : points;
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

function formatCurveEnd(control: Point, neighbor: Point): string {
  return neighbor.isOnCurve
    ? formatPoint(neighbor.x, neighbor.y)
    : formatPoint((control.x + neighbor.x) / 2, (control.y + neighbor.y) / 2);
}

function formatPathData(shape: Shape): string {
  const isClosed = shape.strokeWidth === undefined;
  const points = isClosed ? orientClockwise(shape.points) : shape.points;
  const commands = points.map((point, index) => {
    const position = formatPoint(point.x, point.y);
    if (point.isOnCurve) {
      return `${index === 0 ? 'M' : 'L'}${position}`;
    }
    const move = index === 0 ? `M${formatCurveEnd(point, points[points.length - 1])}` : '';
    return `${move}Q${position} ${formatCurveEnd(point, points[(index + 1) % points.length])}`;
  });
  return commands.join('') + (isClosed ? 'Z' : '');
}

/** Finds the lowest batch of the same paint that `shape` can join without changing the picture. */
function findBatch(batches: Batch[], shape: Shape, bounds: Bounds): Batch | undefined {
  let lowestMatch: Batch | undefined;
  for (let index = batches.length - 1; index >= 0; index--) {
    const batch = batches[index];
    if (batch.color !== shape.color) {
      if (batch.shapeBounds.some(other => hasOverlap(bounds, other))) {
        break;
      }
    } else if (batch.strokeWidth === shape.strokeWidth) {
      lowestMatch = batch;
    }
  }
  return lowestMatch;
}

/** Shapes outside `viewport` are left out. */
export function mergeShapes(shapes: Shape[], viewport: Bounds): SvgPath[] {
  const batches: Batch[] = [];
  for (const shape of shapes) {
    const bounds = getBounds(shape);
    if (!hasOverlap(bounds, viewport)) {
      continue;
    }
    const pathData = formatPathData(shape);
    const batch = findBatch(batches, shape, bounds);
    if (batch) {
      batch.pathData += pathData;
      batch.shapeBounds.push(bounds);
    } else {
      batches.push({
        color: shape.color,
        strokeWidth: shape.strokeWidth,
        pathData,
        shapeBounds: [bounds],
      });
    }
  }
  return batches.map(({ color, strokeWidth, pathData }) =>
    strokeWidth === undefined
      ? { d: pathData, fill: color }
      : { d: pathData, fill: 'none', stroke: color, strokeWidth },
  );
}
