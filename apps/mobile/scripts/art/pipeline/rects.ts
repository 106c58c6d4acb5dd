/** Rectangle arithmetic for tiles and touch targets. */
import type { SceneRect } from '../../../src/data/sceneTypes';
import { MIN_TAP_SIZE } from '../geometry';

/** The texture size that every phone GPU accepts. */
export const MAX_TILE_PIXELS = 2048;
const TILE_OVERLAP = 2;

export function splitIntoTiles(rect: SceneRect, pixelsPerUnit: number): SceneRect[] {
  const maxStep = Math.floor(MAX_TILE_PIXELS / pixelsPerUnit) - TILE_OVERLAP;
  const tileCount = Math.ceil(rect.width / maxStep);
  const step = Math.ceil(rect.width / tileCount);
  return Array.from({ length: tileCount }, (_, index) => ({
    ...rect,
    x: rect.x + index * step,
    width: Math.min(step + TILE_OVERLAP, rect.width - index * step),
  }));
}

/** Grows `rect` about its centre to at least `MIN_TAP_SIZE` on both axes. */
export function padToTapSize(rect: SceneRect): SceneRect {
  const width = Math.max(rect.width, MIN_TAP_SIZE);
  const height = Math.max(rect.height, MIN_TAP_SIZE);
  return {
    x: rect.x - Math.floor((width - rect.width) / 2),
    y: rect.y - Math.floor((height - rect.height) / 2),
    width,
    height,
  };
}
