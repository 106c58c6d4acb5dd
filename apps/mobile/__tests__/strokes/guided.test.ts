/** Grading at pen-up, against a fixed model. */
import fc from 'fast-check';
import { simulateTracing } from '../../bench/strokes/distortion';
import {
  getReferencePoints,
  gradeGuidedStroke,
  gradeMissingStroke,
  isTap,
} from '../../src/game/strokes';
import {
  PROPERTY_OPTIONS,
  characterArbitrary,
  markGuided,
  randomArbitrary,
  shiftStroke,
} from './support';

const [bar] = getReferencePoints('一');

test.each([
  [16.3, true],
  [16.4, false],
])('a stroke %f units away in any direction has pass = %s', (distance, pass) => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 2 * Math.PI, noNaN: true }), angle => {
      const stroke = shiftStroke(bar, distance * Math.cos(angle), distance * Math.sin(angle));
      expect(gradeGuidedStroke('一', 0, stroke).pass).toBe(pass);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['high', 0, -20],
  ['low', 0, 20],
  ['left', -20, 0],
  ['right', 20, 0],
])('a misplaced start is named: %s', (direction, offsetX, offsetY) => {
  const { fault } = gradeGuidedStroke('一', 0, shiftStroke(bar, offsetX, offsetY));
  expect(fault).toEqual({ kind: 'start-offset', direction });
});

test.each([
  [{ kind: 'too-short' }, -30, 0],
  [{ kind: 'too-long' }, 20, 0],
  [{ kind: 'end-offset', direction: 'low' }, 0, 25],
])('a misplaced end is named: %j', (fault, offsetX, offsetY) => {
  const stroke = [bar[0], shiftStroke(bar, offsetX, offsetY).at(-1)];
  expect(gradeGuidedStroke('一', 0, stroke).fault).toEqual(fault);
});

test('the last stroke of ツ, drawn for シ, names ツ', () => {
  const { fault } = gradeGuidedStroke('シ', 2, getReferencePoints('ツ')[2]);
  expect(fault).toEqual({ kind: 'look-alike', character: 'ツ' });
});

test('tracing with an unsteady hand is clean', () => {
  fc.assert(
    fc.property(characterArbitrary, randomArbitrary, (character, random) => {
      const marks = markGuided(character, simulateTracing(character, random));
      expect(marks.filter(mark => !mark.clean)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a stroke index that the character lacks is an error', () => {
  expect(() => gradeGuidedStroke('一', 1, bar)).toThrow('strokeIndex 1 is out of range');
});

describe('the missing stroke of a Boss Fight', () => {
  const strokes = getReferencePoints('目');

  test('is clean when drawn in the gap', () => {
    expect(gradeMissingStroke('目', 3, shiftStroke(strokes[3], 3, -4)).clean).toBe(true);
  });

  test('fails when drawn over a stroke that is shown', () => {
    expect(gradeMissingStroke('目', 3, shiftStroke(strokes[2], 0, 5)).pass).toBe(false);
  });
});

describe('isTap', () => {
  test('is true for a finger that rests or barely moves', () => {
    const strokes = [[], [bar[0]], [bar[0], bar[1], bar[0], bar[1]]];
    expect(strokes.map(isTap)).toEqual([true, true, true]);
  });

  test('is false for the smallest dots of a dense kanji', () => {
    expect(getReferencePoints('鬱').filter(isTap)).toEqual([]);
  });
});
