/** Fitting the model to writing from memory, and matching its strokes. */
import fc from 'fast-check';
import { simulateWritingFromMemory } from '../../bench/strokes/distortion';
import {
  getReferencePoints,
  getStrokeLength,
  gradeWritingFromMemory,
  resampleStroke,
  transformStroke,
} from '../../src/game/strokes';
import { getDistance } from '../../src/game/strokes/geometry';
import {
  PROPERTY_OPTIONS,
  characterArbitrary,
  editReference,
  markFromMemory,
  randomArbitrary,
  scaleWriting,
  shiftStroke,
} from './support';

test('small, slanted and off-centre writing is clean', () => {
  fc.assert(
    fc.property(characterArbitrary, randomArbitrary, (character, random) => {
      const strokes = simulateWritingFromMemory(character, random);
      expect(gradeWritingFromMemory(character, strokes).clean).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([0.1, 1, 8])('あ is clean with points %f units apart', spacing => {
  const strokes = getReferencePoints('あ').map(stroke =>
    resampleStroke(stroke, Math.ceil(getStrokeLength(stroke) / spacing)),
  );
  expect(gradeWritingFromMemory('あ', strokes).clean).toBe(true);
});

test('the transform lays the writing over the model', () => {
  const reference = getReferencePoints('木');
  const strokes = scaleWriting(reference, 0.5, 0.6).map(stroke => shiftStroke(stroke, 15, -10));
  const { transform } = gradeWritingFromMemory('木', strokes);
  expect(
    getDistance(transformStroke(strokes[3], transform).at(-1), reference[3].at(-1)),
  ).toBeLessThan(1);
});

test('a stroke that passes has both ends within 15 % under the reported transform', () => {
  const offsetArbitrary = fc.integer({ min: -30, max: 30 });
  fc.assert(
    fc.property(characterArbitrary, offsetArbitrary, offsetArbitrary, (character, x, y) => {
      const strokes = editReference(character, 0, stroke => shiftStroke(stroke, x, y));
      const { marks, transform } = gradeWritingFromMemory(character, strokes);
      fc.pre(marks[0].pass);
      const fitted = transformStroke(strokes[0], transform);
      const [reference] = getReferencePoints(character);
      const distances = [0, -1].map(index => getDistance(fitted.at(index), reference.at(index)));
      expect(Math.max(...distances)).toBeLessThanOrEqual(16.35);
    }),
    PROPERTY_OPTIONS,
  );
});

test('only the misplaced stroke fails', () => {
  const strokes = editReference('字', 0, stroke => shiftStroke(stroke, 35, 0));
  expect(markFromMemory('字', strokes).map(mark => mark.pass)).toEqual([
    false,
    true,
    true,
    true,
    true,
    true,
  ]);
});

test('the model is never mirrored', () => {
  expect(gradeWritingFromMemory('く', scaleWriting(getReferencePoints('く'), -1, 1)).clean).toBe(
    false,
  );
});

test('the model is never rotated', () => {
  const strokes = editReference('一', 0, stroke =>
    stroke.map(({ x, y }) => ({ x: 109 - y, y: x })),
  );
  expect(gradeWritingFromMemory('一', strokes).clean).toBe(false);
});

test('the model does not shrink to a twentieth of its size', () => {
  expect(gradeWritingFromMemory('木', scaleWriting(getReferencePoints('木'), 0.05)).clean).toBe(
    false,
  );
});

test.each([0, 3, 8, 13])('語 without stroke index %i names it, and the rest pass', strokeIndex => {
  const grade = gradeWritingFromMemory('語', getReferencePoints('語').toSpliced(strokeIndex, 1));
  expect(grade).toMatchObject({
    clean: false,
    marks: Array(13).fill({ pass: true }),
    missingStrokeIndices: [strokeIndex],
    tip: { kind: 'missing-stroke', strokeIndex },
  });
});

test('a character left half written lacks its last strokes', () => {
  const grade = gradeWritingFromMemory('明', getReferencePoints('明').slice(0, 4));
  expect(grade.missingStrokeIndices).toEqual([4, 5, 6, 7]);
});

test('an extra stroke is named, and the rest have no fault', () => {
  const strokes = getReferencePoints('山').toSpliced(1, 0, [
    { x: 80, y: 10 },
    { x: 95, y: 20 },
  ]);
  expect(markFromMemory('山', strokes).map(mark => mark.fault)).toEqual([
    null,
    { kind: 'extra-stroke' },
    null,
    null,
  ]);
});

test('any ink gets one mark a stroke and a finite transform', () => {
  const coordinate = fc.integer({ min: -20, max: 130 });
  const strokeArbitrary = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });
  fc.assert(
    fc.property(characterArbitrary, fc.array(strokeArbitrary), (character, strokes) => {
      const { marks, transform } = gradeWritingFromMemory(character, strokes);
      expect(marks).toHaveLength(strokes.length);
      expect(Object.values(transform).every(Number.isFinite)).toBe(true);
    }),
    {
      ...PROPERTY_OPTIONS,
      examples: [
        ['一', []],
        ['一', [[{ x: 5, y: 5 }]]],
      ],
    },
  );
});
