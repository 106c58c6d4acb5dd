/** `npm run art:map`: renders the World Map, its landmarks and the Welcome picture to assets/map/. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Sharp } from 'sharp';
import type { SceneRect } from '../../src/data/sceneTypes';
import { cropBitmap, measureBitmap, rasterizeMarkup } from '../art/pipeline/rasterize';
import { splitIntoTiles } from '../art/pipeline/rects';
import { APP_DIRECTORY } from '../system/paths';
import { runScript } from '../system/runScript';
import { drawHero, HERO_RECT } from './drawHero';
import { LANDMARK_RECT, LANDMARKS } from './drawLandmarks';
import { drawMap } from './drawMap';
import { drawBrushRoad, ROAD_LEGS } from './drawRoad';
import { MAP_RECT, projectCoordinates, ROUTE } from './geography';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'assets/map');
const PIXELS_PER_UNIT = 2;
const LANDMARK_PIXELS_PER_UNIT = 2.4;
const ROW_OVERLAP = 2;
/** Moonlight, for the dark theme: the gain and the offset of red, green, blue and alpha. */
const NIGHT_GAINS = [0.66, 0.86, 0.56, 1];
const NIGHT_OFFSETS = [-50, -82, -2, 0];

async function writeImage(name: string, image: Sharp): Promise<void> {
  await image
    .webp({ quality: 82, smartSubsample: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.webp`));
}

async function writeMapTiles(): Promise<SceneRect[]> {
  const bitmap = await rasterizeMarkup(await drawMap(), MAP_RECT, PIXELS_PER_UNIT);
  const height = (MAP_RECT.height + ROW_OVERLAP) / 2;
  const tiles = [0, MAP_RECT.height - height].flatMap(y =>
    splitIntoTiles({ ...MAP_RECT, y, height }, PIXELS_PER_UNIT),
  );
  for (const [index, tile] of tiles.entries()) {
    await writeImage(`light-${index}`, cropBitmap(bitmap, tile));
    await writeImage(`dark-${index}`, cropBitmap(bitmap, tile).linear(NIGHT_GAINS, NIGHT_OFFSETS));
  }
  return tiles;
}

async function writeRoads(): Promise<Record<string, SceneRect>> {
  const rects: Record<string, SceneRect> = {};
  for (const { cityId, points } of ROAD_LEGS) {
    const bitmap = await rasterizeMarkup(drawBrushRoad(points), MAP_RECT, PIXELS_PER_UNIT);
    rects[cityId] = measureBitmap(bitmap) ?? MAP_RECT;
    await writeImage(`road-${cityId}`, cropBitmap(bitmap, rects[cityId]));
  }
  return rects;
}

runScript(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const layout = {
    width: MAP_RECT.width,
    height: MAP_RECT.height,
    tiles: await writeMapTiles(),
    roads: await writeRoads(),
    cities: Object.fromEntries(
      ROUTE.map(({ cityId, coordinates }) => [cityId, projectCoordinates(coordinates)]),
    ),
  };
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'layout.json'), `${JSON.stringify(layout)}\n`);
  for (const [cityId, markup] of Object.entries(LANDMARKS)) {
    const bitmap = await rasterizeMarkup(markup, LANDMARK_RECT, LANDMARK_PIXELS_PER_UNIT);
    await writeImage(`landmark-${cityId}`, cropBitmap(bitmap));
  }
  await writeImage(
    'welcome',
    cropBitmap(await rasterizeMarkup(drawHero(), HERO_RECT, PIXELS_PER_UNIT)),
  );
});
