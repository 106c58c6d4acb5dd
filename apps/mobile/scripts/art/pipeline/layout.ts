/** Works out a drawing's layout, and the images that the layout names. */
import type { Scene, SceneLayer, SceneRect, SceneSprite } from '../../../src/data/sceneTypes';
import {
  FAR_PARALLAX,
  getFarWidth,
  GROUND_Y,
  PERSON_WIDTH,
  SCENE_HEIGHT,
  WALK_Y,
} from '../geometry';
import { drawGradient } from '../kit/svg';
import type { DistrictArt, Markup, SpriteArt } from '../types';
import { measureMarkup } from './rasterize';
import { padToTapSize, splitIntoTiles } from './rects';

export interface ImageRequest {
  name: string;
  markup: Markup;
  rect: SceneRect;
  pixelsPerUnit: number;
}

export interface ScenePlan {
  layout: Scene<string>;
  images: ImageRequest[];
}

const PIXELS_PER_UNIT = { far: 1.5, street: 2, sprite: 3 };
const PIVOT_FRACTIONS = { top: 0, center: 0.5, bottom: 1 };
/** The street layer's ground hides the far layer below this line. */
const FAR_HEIGHT = GROUND_Y + 20;

function getFarRect(art: DistrictArt): SceneRect {
  return { x: 0, y: 0, width: getFarWidth(art.width), height: FAR_HEIGHT };
}

export function drawFarLayer(art: DistrictArt): Markup {
  const { topColor, middleColor, horizonColor } = art.sky;
  // Buildings hide the lowest third, so the gradient ends above it.
  return [
    drawGradient(getFarRect(art), [topColor, middleColor, horizonColor, horizonColor]),
    art.far,
  ];
}

async function measurePart(name: string, markup: Markup, sceneWidth: number): Promise<SceneRect> {
  const bounds = await measureMarkup(markup, sceneWidth);
  if (!bounds) {
    throw new RangeError(`"${name}" paints nothing inside the scene`);
  }
  return bounds;
}

function planTiles(layerName: 'far' | 'street', markup: Markup, bounds: SceneRect): ImageRequest[] {
  const pixelsPerUnit = PIXELS_PER_UNIT[layerName];
  return splitIntoTiles(bounds, pixelsPerUnit).map((rect, index) => ({
    name: `${layerName}-${index}`,
    markup,
    rect,
    pixelsPerUnit,
  }));
}

function createLayer(parallax: number, tiles: ImageRequest[]): SceneLayer<string> {
  return { parallax, tiles: tiles.map(({ name, rect }) => ({ source: name, ...rect })) };
}

async function planSprite(
  name: string,
  { markup, pivot = 'bottom' }: SpriteArt,
  sceneWidth: number,
): Promise<{ sprite: SceneSprite<string>; image: ImageRequest }> {
  const source = `sprite-${name}`;
  const bounds = await measurePart(source, markup, sceneWidth);
  const rect = padToTapSize(bounds);
  const pivotY = (bounds.y + bounds.height * PIVOT_FRACTIONS[pivot] - rect.y) / rect.height;
  return {
    sprite: { source, ...rect, pivot: { x: 0.5, y: Number(pivotY.toFixed(2)) } },
    image: { name: source, markup, rect, pixelsPerUnit: PIXELS_PER_UNIT.sprite },
  };
}

export async function planScene(art: DistrictArt): Promise<ScenePlan> {
  const farTiles = planTiles('far', drawFarLayer(art), getFarRect(art));
  const streetBounds = await measurePart('street', art.street, art.width);
  const streetTiles = planTiles('street', art.street, streetBounds);
  const images = [...farTiles, ...streetTiles];
  const sprites: Scene<string>['sprites'] = {};
  for (const [name, spriteArt] of Object.entries(art.sprites)) {
    const { sprite, image } = await planSprite(name, spriteArt, art.width);
    sprites[name] = sprite;
    images.push(image);
  }
  const layout = {
    width: art.width,
    height: SCENE_HEIGHT,
    sky: { topColor: art.sky.topColor, horizonColor: art.sky.horizonColor },
    layers: [createLayer(FAR_PARALLAX, farTiles), createLayer(1, streetTiles)],
    startX: art.startX,
    walkLine: { y: WALK_Y, minX: PERSON_WIDTH, maxX: art.width - PERSON_WIDTH },
    spots: art.spots,
    sprites,
    sign: art.sign ?? null,
    gate: art.gate ?? null,
  };
  return { layout, images };
}
