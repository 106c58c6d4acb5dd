/** The road between two cities: dots before it is walked, and one brush stroke afterwards. */
import type { ScenePoint } from '../../src/data/sceneTypes';
import { buildOutline, getDirection, getNormal, movePoint } from '../../src/game/writing/outline';
import { drawCircle, type Markup } from '../art/kit';
import { ROUTE, sampleCurve } from './geography';

const SAMPLE_SPACING = 4;
const DOT_INTERVAL = 3;
const BRISTLE_OFFSETS = [-1.5, -0.5, 0.5, 1.5];
const BRISTLE_WIDTH = 3.3;

interface RoadLeg {
  /** The city that the leg leads to. */
  cityId: string;
  points: ScenePoint[];
}

export const ROAD_LEGS: RoadLeg[] = ROUTE.slice(1).map(
  ({ cityId, coordinates, waypoints }, index) => ({
    cityId,
    points: sampleCurve([ROUTE[index].coordinates, ...waypoints, coordinates], SAMPLE_SPACING),
  }),
);

export function drawDottedRoad(): Markup {
  return ROAD_LEGS.flatMap(leg => leg.points)
    .filter((_, index) => index % DOT_INTERVAL === 0)
    .map(({ x, y }) => [drawCircle(x, y, 4.2, '#FBF3D9'), drawCircle(x, y, 2.5, '#7A6650')]);
}

/** The bristles thin out at different rates, so the stroke runs dry towards its end. */
export function drawBrushRoad(points: readonly ScenePoint[]): Markup {
  return BRISTLE_OFFSETS.map(offset => {
    const bristle = points.map((point, index) => {
      const progress = index / (points.length - 1);
      const pressure = 1 - 0.2 * progress + 0.22 * Math.cos(index / 9 - 1);
      const wetness = 1.55 - progress * (0.95 + 0.3 * Math.sin(index / 5 + offset * 2.3));
      const normal = getNormal(
        getDirection(points[index - 1] ?? point, points[index + 1] ?? point),
      );
      const width = BRISTLE_WIDTH * pressure;
      return { ...movePoint(point, normal, offset * width), width: width * wetness };
    });
    return `<path d="${buildOutline(bristle)}"/>`;
  });
}
