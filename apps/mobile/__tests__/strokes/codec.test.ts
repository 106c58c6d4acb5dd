/** The saved form of handwriting. */
import fc from 'fast-check';
import { simulateTracing } from '../../bench/strokes/distortion';
import {
  decodeHandwriting,
  encodeHandwriting,
  getReferencePoints,
  isEncodedHandwriting,
} from '../../src/game/strokes';
import { getDistanceToStroke } from '../../src/game/strokes/geometry';
import { getMean } from '../../src/lib/math';
import { PROPERTY_OPTIONS, characterArbitrary, randomArbitrary } from './support';

/** Swells from 2 at the ends to 7 in the middle. */
function addWidths(stroke) {
  return stroke.map((point, index) => ({
    ...point,
    width: 2 + 5 * Math.sin((Math.PI * index) / (stroke.length - 1)),
  }));
}

const inkArbitrary = fc
  .tuple(characterArbitrary, randomArbitrary)
  .map(([character, random]) => simulateTracing(character, random).map(addWidths));

test('a round trip moves no point by more than 0.8 units', () => {
  fc.assert(
    fc.property(inkArbitrary, strokes => {
      const decoded = decodeHandwriting(encodeHandwriting(strokes));
      const errors = strokes.flatMap((stroke, index) =>
        stroke.map(point => getDistanceToStroke(point, decoded[index])),
      );
      expect(Math.max(...errors)).toBeLessThan(0.8);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a straight stroke keeps its change of width', () => {
  const [stroke] = decodeHandwriting(encodeHandwriting(getReferencePoints('一').map(addWidths)));
  expect(stroke[0].width).toBe(2);
  expect(Math.max(...stroke.map(point => point.width))).toBeGreaterThan(6);
});

test('two writings of a character average under 800 bytes', () => {
  const lengths = fc
    .sample(inkArbitrary, PROPERTY_OPTIONS)
    .map(strokes => encodeHandwriting(strokes).length);
  expect(2 * getMean(lengths)).toBeLessThan(800);
});

test('ink far outside the box is clamped', () => {
  const [[point]] = decodeHandwriting(encodeHandwriting([[{ x: -500, y: 500, width: 99 }]]));
  expect(point).toEqual({ x: -9, y: 118.75, width: 15.75 });
});

test.each(['AAA', 'AAAA.', 'AA A', 'ああああ'])('damaged text %j is refused', text => {
  expect(isEncodedHandwriting(text)).toBe(false);
  expect(() => decodeHandwriting(text)).toThrow(SyntaxError);
});
