import fc from 'fast-check';
import { MIN_TAP_SIZE } from '../../scripts/art/geometry';
import { MAX_TILE_PIXELS, padToTapSize, splitIntoTiles } from '../../scripts/art/pipeline/rects';

fc.configureGlobal({ seed: 1 });

const rectArbitrary = fc.record({
  x: fc.nat(500),
  y: fc.nat(500),
  width: fc.integer({ min: 1, max: 5000 }),
  height: fc.integer({ min: 1, max: 200 }),
});
const densityArbitrary = fc.constantFrom(1.5, 2, 3);

test('no tile exceeds the texture limit', () => {
  fc.assert(
    fc.property(rectArbitrary, densityArbitrary, (rect, pixelsPerUnit) => {
      const widths = splitIntoTiles(rect, pixelsPerUnit).map(tile => tile.width * pixelsPerUnit);
      expect(Math.max(...widths)).toBeLessThanOrEqual(MAX_TILE_PIXELS);
    }),
  );
});

test('each tile overlaps the previous one', () => {
  fc.assert(
    fc.property(rectArbitrary, densityArbitrary, (rect, pixelsPerUnit) => {
      const tiles = splitIntoTiles(rect, pixelsPerUnit);
      const gaps = tiles
        .slice(1)
        .map((tile, index) => tile.x - tiles[index].x - tiles[index].width);
      expect(gaps.filter(gap => gap >= 0)).toEqual([]);
    }),
  );
});

test('the last tile ends at the right edge of the layer', () => {
  fc.assert(
    fc.property(rectArbitrary, densityArbitrary, (rect, pixelsPerUnit) => {
      const [lastTile] = splitIntoTiles(rect, pixelsPerUnit).slice(-1);
      expect(lastTile.x + lastTile.width).toBe(rect.x + rect.width);
    }),
  );
});

test('padding reaches the minimum tap size', () => {
  fc.assert(
    fc.property(rectArbitrary, rect => {
      const { width, height } = padToTapSize(rect);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(MIN_TAP_SIZE);
    }),
  );
});
