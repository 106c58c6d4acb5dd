import fc from 'fast-check';
import { getGlyph, listGlyphCharacters } from '../../src/data/glyphs';
import { getStrokeLength } from '../../src/game/strokes';
import { getBrushWidth, getModelInk } from '../../src/game/writing/modelInk';
import { buildOutline, sliceStroke } from '../../src/game/writing/outline';

const CLOSED_CONTOURS = /^(M[-\d. ]+(C[-\d. ]+)+Z)+$/;
// A coarse grid makes repeated points and full reversals common.
const coordinate = fc.integer({ min: 0, max: 3 }).map(value => value * 30);
const inkArbitrary = fc.array(
  fc.record({ x: coordinate, y: coordinate, width: fc.integer({ min: 0, max: 9 }) }),
  { minLength: 1 },
);

test('any ink gives closed contours with finite coordinates', () => {
  fc.assert(
    fc.property(inkArbitrary, ink => CLOSED_CONTOURS.test(buildOutline(ink))),
    { seed: 1 },
  );
});

test('a straight stroke is as wide as its brush, with a cap beyond each end', () => {
  const outline = buildOutline([10, 40].map(x => ({ x, y: 50, width: 6 })));
  expect(outline).toBe(
    'M10 47C16 47 34 47 40 47C44 47 44 53 40 53C34 53 16 53 10 53C6 53 6 47 10 47Z',
  );
});

test('a corner gets a round joint between two contours', () => {
  const outline = buildOutline([
    { x: 10, y: 10, width: 6 },
    { x: 60, y: 10, width: 6 },
    { x: 60, y: 60, width: 6 },
  ]);
  expect(outline.match(/Z/g)).toHaveLength(2);
});

test('a slice has the requested share of the length', () => {
  fc.assert(
    fc.property(inkArbitrary, fc.double({ min: 0, max: 1, noNaN: true }), (ink, fraction) => {
      const length = getStrokeLength(sliceStroke(ink, fraction));
      expect(length).toBeCloseTo(getStrokeLength(ink) * fraction);
    }),
    { seed: 1 },
  );
});

test('a model stroke ends in a fine tip unless it ends in a stop', () => {
  fc.assert(
    fc.property(fc.constantFrom(...listGlyphCharacters()), glyph => {
      const tapered = getModelInk(glyph).map(
        ink => ink[ink.length - 1].width < getBrushWidth(glyph) / 4,
      );
      expect(tapered).toEqual(getGlyph(glyph).strokes.map(({ ending }) => ending !== 'stop'));
    }),
    { seed: 1 },
  );
});
