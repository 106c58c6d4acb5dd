/** Turns markup into pixels, and measures what it paints. */
import sharp, { type Sharp } from 'sharp';
import type { SceneRect } from '../../../src/data/sceneTypes';
import { SCENE_HEIGHT } from '../geometry';
import { serializeMarkup } from '../kit/svg';
import type { Markup } from '../types';

export function rasterizeMarkup(markup: Markup, rect: SceneRect, pixelsPerUnit: number): Sharp {
  const [width, height] = [rect.width, rect.height].map(size => Math.round(size * pixelsPerUnit));
  const viewBox = `${rect.x} ${rect.y} ${rect.width} ${rect.height}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}" preserveAspectRatio="none">${serializeMarkup(markup)}</svg>`;
  return sharp(Buffer.from(svg));
}

/** The bounding box of the painted pixels, or null when nothing is painted inside the scene. */
export async function measureMarkup(markup: Markup, sceneWidth: number): Promise<SceneRect | null> {
  const sceneRect = { x: 0, y: 0, width: sceneWidth, height: SCENE_HEIGHT };
  const alphas = await rasterizeMarkup(markup, sceneRect, 1)
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  let [left, top, right, bottom] = [sceneWidth, SCENE_HEIGHT, 0, 0];
  for (let index = 0; index < alphas.length; index++) {
    if (alphas[index] > 0) {
      const x = index % sceneWidth;
      const y = Math.floor(index / sceneWidth);
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = y + 1;
    }
  }
  return right > left ? { x: left, y: top, width: right - left, height: bottom - top } : null;
}
