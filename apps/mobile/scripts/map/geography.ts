/** The projection, the coastline and the places on the World Map. One map unit is one point. */
import { geoMercator, geoPath } from 'd3-geo';
import { readFileSync } from 'node:fs';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { ScenePoint, SceneRect } from '../../src/data/sceneTypes';

export type Coordinates = [longitude: number, latitude: number];

const JAPAN_ISO_CODE = '392';
const UNITS_PER_DEGREE = 120;
const NORTH_WEST_CORNER: Coordinates = [128.4, 39.3];

export const MAP_RECT: SceneRect = { x: 0, y: 0, width: 1660, height: 1320 };

const projection = geoMercator()
  .center(NORTH_WEST_CORNER)
  .translate([0, 0])
  .scale((UNITS_PER_DEGREE * 180) / Math.PI);

interface RouteStop {
  cityId: string;
  coordinates: Coordinates;
  /** The road from the previous city passes through these. */
  waypoints: Coordinates[];
}

/** Close neighbours are moved apart by up to 35 km, so that their nodes do not overlap. */
export const ROUTE: RouteStop[] = [
  { cityId: 'tokyo', coordinates: [139.9, 35.92], waypoints: [] },
  { cityId: 'odawara', coordinates: [139.14, 35.18], waypoints: [[139.32, 35.78]] },
  {
    cityId: 'nagoya',
    coordinates: [136.98, 35.17],
    waypoints: [
      [138.55, 35.17],
      [138.1, 34.85],
      [137.6, 34.92],
    ],
  },
  {
    cityId: 'kanazawa',
    coordinates: [136.68, 36.56],
    waypoints: [
      [137.2, 35.7],
      [137.25, 36.25],
    ],
  },
  {
    cityId: 'kyoto',
    coordinates: [135.7, 35.28],
    waypoints: [
      [136.25, 36.2],
      [136.17, 35.68],
    ],
  },
  {
    cityId: 'osaka',
    coordinates: [135.52, 34.4],
    waypoints: [
      [136.2, 34.98],
      [136.12, 34.56],
    ],
  },
  { cityId: 'himeji', coordinates: [134.62, 34.98], waypoints: [[135.12, 34.86]] },
  {
    cityId: 'kumamoto',
    coordinates: [130.76, 32.78],
    waypoints: [
      [133.9, 34.76],
      [133.2, 34.6],
      [132.4, 34.48],
      [131.7, 34.15],
      [131.05, 34.08],
      [130.68, 33.55],
    ],
  },
];

export function projectCoordinates(coordinates: Coordinates): ScenePoint {
  const point = projection(coordinates);
  if (!point) {
    throw new RangeError(`projectCoordinates: [${coordinates}] is outside the projection`);
  }
  return { x: Math.round(point[0]), y: Math.round(point[1]) };
}

/** SVG path data of Natural Earth's 1:10m outline of Japan. */
export function buildCoastlinePath(): string {
  const atlas: Topology<{ countries: GeometryCollection }> = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
  );
  const geometries = atlas.objects.countries.geometries.filter(({ id }) => id === JAPAN_ISO_CODE);
  return geoPath(projection)(feature(atlas, { type: 'GeometryCollection', geometries })) ?? '';
}

/** Samples the Catmull-Rom spline through `waypoints`, with about `spacing` units between points. */
export function sampleCurve(waypoints: readonly Coordinates[], spacing: number): ScenePoint[] {
  const points = waypoints.map(projectCoordinates);
  const samples = points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const controls = [points[index - 1] ?? start, start, end, points[index + 2] ?? end];
    const sampleCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / spacing);
    return Array.from({ length: sampleCount }, (_, sampleIndex) => {
      const t = sampleIndex / sampleCount;
      const weights = [
        -(t ** 3) + 2 * t ** 2 - t,
        3 * t ** 3 - 5 * t ** 2 + 2,
        -3 * t ** 3 + 4 * t ** 2 + t,
        t ** 3 - t ** 2,
      ];
      const blendAxis = (axis: 'x' | 'y'): number =>
        controls.reduce((sum, control, order) => sum + (control[axis] * weights[order]) / 2, 0);
      return { x: blendAxis('x'), y: blendAxis('y') };
    });
  });
  return [...samples, points[points.length - 1]];
}
