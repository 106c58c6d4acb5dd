/** Axis-aligned rectangles. */
type Rect = Record<'x' | 'y' | 'width' | 'height', number>;

export function hasOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
