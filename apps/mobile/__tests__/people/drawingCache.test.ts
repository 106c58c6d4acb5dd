/** The cache of recent drawings. */
import { getCachedDrawing, MAX_ENTRY_COUNT } from '../../src/components/people/drawingCache';

function createDrawing() {
  return { viewBox: '0 0 1 1', paths: [] };
}

test('equal inputs return the cached drawing', () => {
  const drawing = getCachedDrawing([{ hair: 'bob' }], createDrawing);
  expect(getCachedDrawing([{ hair: 'bob' }], createDrawing)).toBe(drawing);
});

test('the oldest drawing is evicted from a full cache', () => {
  const drawing = getCachedDrawing(['oldest'], createDrawing);
  for (let index = 0; index < MAX_ENTRY_COUNT; index++) {
    getCachedDrawing([index], createDrawing);
  }
  expect(getCachedDrawing(['oldest'], createDrawing)).not.toBe(drawing);
});
