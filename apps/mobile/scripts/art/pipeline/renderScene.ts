/** Rasterises a drawing, and works out its layout and the images that the layout names. */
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
import type { DistrictArt, SpriteArt } from '../types';
import { measureBitmap, rasterizeMarkup, type Bitmap } from './rasterize';
import { padToTapSize, splitIntoTiles } from './rects';

/** The part of `bitmap` inside `rect`, to be written as `<name>.webp`. */
interface SceneImage {
  name: string;
  bitmap: Bitmap;
  rect: SceneRect;
  quality: number;
}

export interface RenderedScene {
  layout: Scene<string>;
  images: SceneImage[];
  far: Bitmap;
  street: Bitmap;
}

const PIXELS_PER_UNIT = { far: 1.5, street: 2, sprite: 3 };
/** The sky's gradient shows compression blocks that the street's detail hides. */
const WEBP_QUALITIES = { far: 85, street: 70, sprite: 80 };
const PIVOT_FRACTIONS = { top: 0, center: 0.5, bottom: 1 };
/** The street layer's ground hides the far layer below this line. */
const FAR_HEIGHT = GROUND_Y + 20;

function renderFarLayer({ sky, far, width }: DistrictArt): Promise<Bitmap> {
  const rect = { x: 0, y: 0, width: getFarWidth(width), height: FAR_HEIGHT };
  // Buildings hide the lowest third, so the gradient ends above it.
  const colors = [sky.topColor, sky.middleColor, sky.horizonColor, sky.horizonColor];
  return rasterizeMarkup([drawGradient(rect, colors), far], rect, PIXELS_PER_UNIT.far);
}

function requireBounds(name: string, bitmap: Bitmap): SceneRect {
  const bounds = measureBitmap(bitmap);
  if (!bounds) {
    throw new RangeError(`"${name}" paints nothing inside the scene`);
  }
  return bounds;
}

function listTiles(layerName: 'far' | 'street', bitmap: Bitmap): SceneImage[] {
  const rects = splitIntoTiles(requireBounds(layerName, bitmap), bitmap.pixelsPerUnit);
  return rects.map((rect, index) => ({
    name: `${layerName}-${index}`,
    bitmap,
    rect,
    quality: WEBP_QUALITIES[layerName],
  }));
}

function createLayer(parallax: number, tiles: SceneImage[]): SceneLayer<string> {
  return { parallax, tiles: tiles.map(({ name, rect }) => ({ source: name, ...rect })) };
}

async function renderSprite(
  name: string,
  { markup, pivot = 'bottom' }: SpriteArt,
  sceneRect: SceneRect,
): Promise<{ sprite: SceneSprite<string>; image: SceneImage }> {
  const source = `sprite-${name}`;
  const bounds = requireBounds(source, await rasterizeMarkup(markup, sceneRect, 1));
  const rect = padToTapSize(bounds);
  const pivotY = (bounds.y + bounds.height * PIVOT_FRACTIONS[pivot] - rect.y) / rect.height;
  const bitmap = await rasterizeMarkup(markup, rect, PIXELS_PER_UNIT.sprite);
  return {
    sprite: { source, ...rect, pivot: { x: 0.5, y: Number(pivotY.toFixed(2)) } },
    image: { name: source, bitmap, rect, quality: WEBP_QUALITIES.sprite },
  };
}

export async function renderScene(art: DistrictArt): Promise<RenderedScene> {
  const sceneRect = { x: 0, y: 0, width: art.width, height: SCENE_HEIGHT };
  const far = await renderFarLayer(art);
  const street = await rasterizeMarkup(art.street, sceneRect, PIXELS_PER_UNIT.street);
  const farTiles = listTiles('far', far);
  const streetTiles = listTiles('street', street);
  const images = [...farTiles, ...streetTiles];
  const sprites: Scene<string>['sprites'] = {};
  for (const [name, spriteArt] of Object.entries(art.sprites)) {
    const { sprite, image } = await renderSprite(name, spriteArt, sceneRect);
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
  return { layout, images, far, street };
}
