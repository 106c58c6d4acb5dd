/** Turns markup into pixels, and measures and crops the result. */
import sharp, { type Sharp } from 'sharp';
import type { SceneRect } from '../../../src/data/sceneTypes';
import { serializeMarkup } from '../kit/svg';
import type { Markup } from '../types';

/** The RGBA pixels of `rect`. Rasterising is slow, so a layer is rasterised once and then cropped. */
export interface Bitmap {
  pixels: Buffer;
  format: { width: number; height: number; channels: 4 };
  rect: SceneRect;
  pixelsPerUnit: number;
}

export async function rasterizeMarkup(
  markup: Markup,
  rect: SceneRect,
  pixelsPerUnit: number,
): Promise<Bitmap> {
  const [width, height] = [rect.width, rect.height].map(size => Math.round(size * pixelsPerUnit));
  const viewBox = `${rect.x} ${rect.y} ${rect.width} ${rect.height}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${serializeMarkup(markup)}</svg>`;
  const pixels = await sharp(Buffer.from(svg), { unlimited: true }).raw().toBuffer();
  return { pixels, format: { width, height, channels: 4 }, rect, pixelsPerUnit };
}

/** `region` is in scene units. */
export function cropBitmap({ pixels, format, rect, pixelsPerUnit }: Bitmap, region = rect): Sharp {
  const toPixels = (units: number): number => Math.round(units * pixelsPerUnit);
  const [x, y] = [region.x - rect.x, region.y - rect.y];
  const [left, top] = [toPixels(x), toPixels(y)];
  return sharp(pixels, { raw: format }).extract({
    left,
    top,
    width: toPixels(x + region.width) - left,
    height: toPixels(y + region.height) - top,
  });
}

/** The bounding box of the painted pixels in whole scene units, or null when there are none. */
export function measureBitmap({ pixels, format, rect, pixelsPerUnit }: Bitmap): SceneRect | null {
  let [left, top, right, bottom] = [format.width, format.height, 0, 0];
  for (let row = 0; row < format.height; row++) {
    for (let column = 0; column < format.width; column++) {
      const alpha = pixels[(row * format.width + column) * 4 + 3];
      if (alpha > 0) {
        left = Math.min(left, column);
        top = Math.min(top, row);
        right = Math.max(right, column + 1);
        bottom = row + 1;
      }
    }
  }
  if (right === 0) {
    return null;
  }
  const [x, y] = [Math.floor(left / pixelsPerUnit), Math.floor(top / pixelsPerUnit)];
  return {
    x: rect.x + x,
    y: rect.y + y,
    width: Math.ceil(right / pixelsPerUnit) - x,
    height: Math.ceil(bottom / pixelsPerUnit) - y,
  };
}
