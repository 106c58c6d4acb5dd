/** The road of the logo: a dry brush stroke that narrows towards the horizon. */

type Point = readonly [x: number, y: number];
type CubicCurve = readonly [Point, Point, Point, Point];

/** The two edges of the road, from the foreground to the horizon, with equal curve counts. */
// prettier-ignore
const LEFT_EDGE: CubicCurve[] = [
  [[7, 80], [22, 72], [54, 73], [54, 66]],
  [[54, 66], [54, 60.5], [20, 63], [20, 53]],
  [[20, 53], [20, 45.5], [42, 44.5], [66, 43.5]],
];
// prettier-ignore
const RIGHT_EDGE: CubicCurve[] = [
  [[36, 101], [54, 89], [86, 86], [86, 67]],
  [[86, 67], [86, 51], [36, 55.5], [36, 51.5]],
  [[36, 51.5], [36, 48.5], [51, 46], [66, 43.5]],
];

/** Where each bristle touches the paper, left to right, as a fraction of the road's length. */
const BRISTLE_STARTS = [0.06, 0.012, 0.04, 0, 0.026, 0.006, 0.05, 0.02, 0.07];
/** Where each bristle reaches its full width and merges with its neighbours. */
const BRISTLE_MERGES = [0.17, 0.22, 0.11, 0.13, 0.3, 0.12, 0.14, 0.25, 0.18];
const BRISTLE_OVERLAP = 1.15;
const SAMPLE_COUNT = 180;

function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** De Casteljau's algorithm. */
function evaluateBezier(points: readonly Point[], fraction: number): Point {
  if (points.length === 1) {
    return points[0];
  }
  const reduced = points
    .slice(1)
    .map((to, index) => interpolatePoints(points[index], to, fraction));
  return evaluateBezier(reduced, fraction);
}

function getEdgePoint(edge: CubicCurve[], progress: number): Point {
  const curveIndex = Math.min(Math.floor(progress * edge.length), edge.length - 1);
  return evaluateBezier(edge[curveIndex], progress * edge.length - curveIndex);
}

/** `offset` is 0 on the left edge and 1 on the right edge. */
function getRoadPoint(progress: number, offset: number): Point {
  return interpolatePoints(
    getEdgePoint(LEFT_EDGE, progress),
    getEdgePoint(RIGHT_EDGE, progress),
    offset,
  );
}

function buildBristlePath(index: number): string {
  const start = BRISTLE_STARTS[index];
  const centerOffset = (index + 0.5) / BRISTLE_STARTS.length;
  const leftPoints: Point[] = [];
  const rightPoints: Point[] = [];
  for (let sample = 0; sample <= SAMPLE_COUNT; sample++) {
    const progress = start + ((1 - start) * sample) / SAMPLE_COUNT;
    const taper = Math.min(1, (progress - start) / (BRISTLE_MERGES[index] - start)) ** 0.5;
    const halfWidth = (taper * BRISTLE_OVERLAP) / BRISTLE_STARTS.length / 2;
    leftPoints.push(getRoadPoint(progress, centerOffset - halfWidth));
    rightPoints.unshift(getRoadPoint(progress, centerOffset + halfWidth));
  }
  const outline = [...leftPoints, ...rightPoints].map(
    ([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`,
  );
  return `M${outline.join('L')}Z`;
}

/** Returns SVG path data in the logo's 100 × 100 box. */
export function buildRoadPath(): string {
  return BRISTLE_STARTS.map((_start, index) => buildBristlePath(index)).join('');
}
