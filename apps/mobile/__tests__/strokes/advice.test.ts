/** Stars and tips. */
import { simulateTracing } from '../../bench/strokes/distortion';
import { straightenStroke } from '../../bench/strokes/faults';
import { createSeededRandom } from '../../scripts/seededRandom';
import { KANA_CHARACTERS } from '../../scripts/strokes/kanaStrokes';
import {
  getReferencePoints,
  gradeGuidedWriting,
  gradeWritingFromMemory,
} from '../../src/game/strokes';
import { editReference, scaleWriting, shiftStroke } from './support';

test('the reference earns three stars and no tip', () => {
  expect(gradeWritingFromMemory('永', getReferencePoints('永'))).toMatchObject({
    stars: 3,
    tip: null,
  });
});

test('an unsteady hand earns three stars on at least 90 % of traced kana', () => {
  const random = createSeededRandom(1);
  const threeStarKana = KANA_CHARACTERS.filter(
    character => gradeGuidedWriting(character, simulateTracing(character, random)).stars === 3,
  );
  expect(threeStarKana.length / KANA_CHARACTERS.length).toBeGreaterThanOrEqual(0.9);
});

test('writing with a form note earns no stars', () => {
  expect(gradeGuidedWriting('の', editReference('の', 0, straightenStroke))).toMatchObject({
    stars: 0,
    tip: { kind: 'should-curve', strokeIndex: 0 },
  });
});

test('writing that only just passes earns one star', () => {
  const strokes = getReferencePoints('十').map(stroke => shiftStroke(stroke, 10, 10));
  expect(gradeGuidedWriting('十', strokes).stars).toBe(1);
});

test.each([
  ['小', 0, { kind: 'ending', ending: 'hook' }, stroke => stroke.slice(0, -12)],
  [
    '十',
    1,
    { kind: 'ending', ending: 'stop' },
    stroke => [...stroke, shiftStroke(stroke, -8, -6).at(-1)],
  ],
  ['三', 1, { kind: 'stroke-position', direction: 'low' }, stroke => shiftStroke(stroke, 0, 10)],
  ['川', 1, { kind: 'stroke-length', length: 'short' }, stroke => stroke.slice(8, -8)],
])('%s, stroke index %i: %j costs the third star', (character, strokeIndex, tip, editStroke) => {
  const grade = gradeGuidedWriting(character, editReference(character, strokeIndex, editStroke));
  expect(grade).toMatchObject({ clean: true, stars: 2, tip: { ...tip, strokeIndex } });
});

test.each([
  [{ kind: 'size', size: 'small' }, strokes => scaleWriting(strokes, 0.4)],
  [{ kind: 'proportion', shape: 'tall' }, strokes => scaleWriting(strokes, 0.7, 1)],
  [
    { kind: 'off-center', direction: 'left' },
    strokes => strokes.map(stroke => shiftStroke(stroke, -18, 0)),
  ],
])('from memory, %j costs the third star', (tip, editWriting) => {
  const grade = gradeWritingFromMemory('木', editWriting(getReferencePoints('木')));
  expect(grade).toMatchObject({ clean: true, stars: 2, tip });
});
