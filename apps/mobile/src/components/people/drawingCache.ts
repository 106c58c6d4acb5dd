/** Keeps recent drawings, so that walking frames and repeated expressions are computed once. */
import type { Drawing } from './drawing/figure';

export const MAX_ENTRY_COUNT = 120;

const drawings = new Map<string, Drawing>();

/** Calls `draw` unless a drawing of equal `inputs` is cached. The oldest entry is evicted first. */
export function getCachedDrawing(inputs: unknown[], draw: () => Drawing): Drawing {
  const key = JSON.stringify(inputs);
  const drawing = drawings.get(key) ?? draw();
  drawings.set(key, drawing);
  if (drawings.size > MAX_ENTRY_COUNT) {
    const [oldestKey] = drawings.keys();
    drawings.delete(oldestKey);
  }
  return drawing;
}
