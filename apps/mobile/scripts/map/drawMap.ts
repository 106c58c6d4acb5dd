/** The World Map by day: sea, coast, terrain, the dotted road and clouds. */
import type { ScenePoint } from '../../src/data/sceneTypes';
import {
  applyOpacity,
  clipToShape,
  createRandomFrom,
  drawBirdFlock,
  drawCloud,
  drawEllipse,
  drawPath,
  drawRect,
  drawStroke,
  drawTorii,
  placeAt,
  repeatBetween,
  scatterItems,
  type Markup,
} from '../art/kit';
import { rasterizeMarkup } from '../art/pipeline/rasterize';
import { drawDottedRoad } from './drawRoad';
import { drawTerrain } from './drawTerrain';
import {
  buildCoastlinePath,
  MAP_RECT,
  projectCoordinates,
  sampleCurve,
  type Coordinates,
} from './geography';

const SEA_COLOR = '#6DB6D3';
const SHALLOW_COLOR = '#9DD6E0';
const FOAM_COLOR = '#D9F1F2';
const OPEN_SEA_DISTANCE = 38;

const LAKE_BIWA: Coordinates[] = [
  [135.9, 35.05],
  [136.02, 35.32],
  [136.12, 35.5],
  [136.27, 35.36],
  [136.1, 35.17],
  [135.9, 35.05],
];
const SAILBOATS: Coordinates[] = [
  [141.05, 35.25],
  [137.6, 34.05],
  [135.3, 36.35],
  [133.75, 32.9],
  [130.3, 34.6],
  [138.6, 38.55],
  [140.25, 34.45],
];
const WHALES: Coordinates[] = [
  [139.0, 33.7],
  [133.9, 36.6],
  [132.4, 31.9],
  [141.5, 36.75],
];
const CLOUDS: Coordinates[] = [
  [141.4, 34.3],
  [136.9, 33.2],
  [134.7, 32.5],
  [131.6, 35.6],
  [135.4, 37.3],
  [132.6, 37.2],
  [129.3, 31.9],
  [137.4, 38.0],
  [140.2, 32.6],
  [129.8, 36.4],
  [138.0, 31.7],
  [141.7, 37.8],
  [135.0, 31.2],
];

function drawSailboat(): Markup {
  return [
    drawStroke('M-26 2q6 3 12 0t12 0 12 0 12 0', FOAM_COLOR, 2),
    drawStroke('M0 -6V-38', '#7A5B45', 1.8),
    drawPath('M-11 -35H11Q16 -23 12 -12H-10Q-6 -23 -11 -35z', '#FFF9EA'),
    drawStroke('M-3.5 -34Q1 -23 -2.5 -13M4 -34Q8.5 -23 5 -13', '#E3D5B5', 1),
    drawPath('M-20 -10Q0 -5 24 -12L15 1H-15z', '#9A6644'),
  ];
}

function drawWhale(): Markup {
  return [
    drawPath(
      'M-24 0Q-24 -17 -7 -17Q6 -17 13 -5Q20 -4 21 -12L15 -18Q21 -19 23 -15Q26 -19 32 -17L26 -11Q26 -3 22 0z',
      '#46699B',
    ),
    drawEllipse(-15, -6, 1.3, 1.3, '#FFFFFF'),
    drawStroke(
      'M-11 -20q0 -9 -6 -9M-11 -20q0 -10 6 -10M-31 0q5 3 10 0t10 0 10 0 10 0 10 0 10 0',
      FOAM_COLOR,
      2,
    ),
  ];
}

function drawWaves(isLand: (point: ScenePoint) => boolean): Markup {
  const random = createRandomFrom(MAP_RECT.height);
  const offsets = [-OPEN_SEA_DISTANCE, 0, OPEN_SEA_DISTANCE];
  return repeatBetween(0, MAP_RECT.height, 62, (rowY, row) =>
    repeatBetween(0, MAP_RECT.width, 116, columnX => {
      const [x, y] = [columnX + (row % 2) * 58 + random() * 40, rowY + random() * 26];
      const isOpenSea = offsets.every(dx => offsets.every(dy => !isLand({ x: x + dx, y: y + dy })));
      return (
        isOpenSea && drawStroke(`M${x - 14} ${y}q5 0 7 -5q2 5 7 5t7 -5q2 5 7 5`, SHALLOW_COLOR, 2)
      );
    }),
  );
}

function drawLand(coastline: string): Markup {
  const land = drawPath(coastline, '#BBD68C');
  return [
    drawStroke(coastline, '#7AC0D8', 64),
    drawStroke(coastline, '#8ACBDC', 36),
    drawStroke(coastline, SHALLOW_COLOR, 18),
    placeAt(
      { x: 0, y: 5 },
      drawStroke(coastline, FOAM_COLOR, 7),
      drawStroke(coastline, '#B99B6B', 2),
      drawPath(coastline, '#B99B6B'),
    ),
    land,
    clipToShape(
      land,
      scatterItems(MAP_RECT, 620, (x, y, random) =>
        drawEllipse(
          x,
          y,
          24 + random() * 34,
          10 + random() * 12,
          random() < 0.5 ? '#AECE82' : '#C8DD97',
        ),
      ),
    ),
    drawStroke(coastline, '#EFE5B8', 2.6),
  ];
}

/** A bank of cloud hides where the map cuts off the north of Honshu. */
function drawCloudCover(): Markup {
  return [
    applyOpacity(
      0.9,
      CLOUDS.map((at, index) =>
        drawCloud({
          ...projectCoordinates(at),
          scale: 0.5 + (index % 3) * 0.1,
          flip: index % 2 === 0,
        }),
      ),
    ),
    [14, 42, 68].map((y, row) =>
      repeatBetween(1180 + row * 60, MAP_RECT.width + 60, 105, (x, index) =>
        drawCloud({ x, y: y + (index % 2) * 12, scale: 0.95, flip: (index + row) % 2 === 0 }),
      ),
    ),
  ];
}

export async function drawMap(): Promise<Markup> {
  const coastline = buildCoastlinePath();
  const lake = `M${sampleCurve(LAKE_BIWA, 3).map(({ x, y }) => `${x} ${y}`)}z`;
  const { pixels } = await rasterizeMarkup(drawPath(coastline + lake, '#000000'), MAP_RECT, 1);
  const isLand = ({ x, y }: ScenePoint): boolean =>
    pixels[(Math.round(y) * MAP_RECT.width + Math.round(x)) * 4 + 3] > 0;
  return [
    drawRect(0, 0, MAP_RECT.width, MAP_RECT.height, SEA_COLOR),
    drawLand(coastline),
    drawPath(lake, '#8ACBDC'),
    drawWaves(isLand),
    SAILBOATS.map((at, index) =>
      placeAt({ ...projectCoordinates(at), flip: index % 2 === 0 }, drawSailboat()),
    ),
    WHALES.map(at => placeAt(projectCoordinates(at), drawWhale())),
    drawTorii({ ...projectCoordinates([132.35, 34.12]), scale: 0.1 }),
    drawDottedRoad(),
    drawTerrain(isLand),
    drawBirdFlock({ ...projectCoordinates([141.1, 36.2]), scale: 0.6, color: '#FFFFFF' }),
    drawCloudCover(),
  ];
}
