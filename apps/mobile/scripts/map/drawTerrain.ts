/** What stands on the land: mountain ranges, Mount Fuji, woods and villages. */
import type { ScenePoint } from '../../src/data/sceneTypes';
import { measureSegment } from '../../src/game/writing/outline';
import { createRandomFrom, placeAt, type Markup } from '../art/kit';
import { ROAD_LEGS } from './drawRoad';
import { MAP_RECT, projectCoordinates, sampleCurve, type Coordinates } from './geography';
import { drawFuji, drawGroveMember, drawMountain } from './terrainProps';

const FUJI = projectCoordinates([138.52, 35.34]);
const FUJI_CLEARANCE = 58;
const ROAD_CLEARANCE = 13;
const GROVE_ATTEMPT_COUNT = 3200;

const MOUNTAIN_RANGES: { size: number; ridge: Coordinates[] }[] = [
  {
    size: 1.3,
    ridge: [
      [137.85, 36.62],
      [137.72, 36.25],
      [137.62, 35.85],
    ],
  },
  {
    size: 1.2,
    ridge: [
      [138.3, 35.95],
      [138.05, 35.65],
      [137.8, 35.3],
    ],
  },
  {
    size: 1.1,
    ridge: [
      [138.45, 36.4],
      [138.9, 36.8],
      [139.45, 36.85],
      [139.9, 37.2],
    ],
  },
  {
    size: 1.05,
    ridge: [
      [139.6, 37.55],
      [140.15, 37.8],
      [140.45, 38.3],
      [140.7, 38.9],
    ],
  },
  {
    size: 0.9,
    ridge: [
      [139.0, 35.9],
      [138.85, 36.1],
    ],
  },
  {
    size: 0.9,
    ridge: [
      [136.8, 35.8],
      [136.55, 35.6],
    ],
  },
  {
    size: 0.85,
    ridge: [
      [136.15, 34.2],
      [135.9, 33.95],
      [135.65, 33.7],
    ],
  },
  {
    size: 0.8,
    ridge: [
      [134.1, 35.2],
      [133.4, 35.1],
      [132.7, 34.85],
      [132.0, 34.55],
    ],
  },
  {
    size: 0.85,
    ridge: [
      [134.25, 33.75],
      [133.6, 33.72],
      [132.95, 33.45],
    ],
  },
  {
    size: 0.9,
    ridge: [
      [131.3, 33.1],
      [131.35, 32.6],
      [131.1, 32.1],
    ],
  },
  {
    size: 0.7,
    ridge: [
      [140.72, 37.5],
      [140.55, 36.85],
    ],
  },
];

interface Prop extends ScenePoint {
  radius: number;
  markup: Markup;
}

/** `isFreeLand` tells whether a point is on land and clear of lakes. */
export function drawTerrain(isFreeLand: (point: ScenePoint) => boolean): Markup {
  const random = createRandomFrom(MAP_RECT.width);
  const roadPoints = ROAD_LEGS.flatMap(leg => leg.points);
  const props: Prop[] = [{ ...FUJI, radius: FUJI_CLEARANCE, markup: placeAt(FUJI, drawFuji()) }];

  function addProp({ x, y }: ScenePoint, radius: number, scale: number, markup: Markup): void {
    const center = { x, y: y - radius };
    const isFree =
      [-2, 0, 2].every(side => isFreeLand({ x: x + side * radius, y: y + 2 })) &&
      roadPoints.every(point => measureSegment(point, center) > radius + ROAD_CLEARANCE) &&
      props.every(other => measureSegment(other, { x, y }) > other.radius + radius);
    if (isFree) {
      props.push({ x, y, radius, markup: placeAt({ x, y, scale }, markup) });
    }
  }

  function jitterPoint({ x, y }: ScenePoint, range: number): ScenePoint {
    return { x: x + (random() - 0.5) * range, y: y + (random() - 0.5) * range * 0.6 };
  }

  for (const { size, ridge } of MOUNTAIN_RANGES) {
    for (const point of sampleCurve(ridge, 12)) {
      const scale = size * (0.8 + random() * 0.35);
      addProp(jitterPoint(point, 40), 13 * scale, scale, drawMountain(scale > 1));
    }
  }
  for (let attempt = 0; attempt < GROVE_ATTEMPT_COUNT; attempt++) {
    const center = { x: random() * MAP_RECT.width, y: random() * MAP_RECT.height };
    const member = drawGroveMember(center.x, random);
    if (props.every(other => measureSegment(other, center) > other.radius + 20)) {
      for (let index = 0; index < 6; index++) {
        addProp(jitterPoint(center, 38), 5.5, 0.85 + random() * 0.3, member);
      }
    }
  }
  return props.sort((first, second) => first.y - second.y).map(prop => prop.markup);
}
