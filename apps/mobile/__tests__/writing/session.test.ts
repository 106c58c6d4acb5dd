import { getReferencePoints } from '../../src/game/strokes';
import { getLastPoint } from '../../src/game/strokes/geometry';
import type { WritingLevel } from '../../src/game/writing/progress';
import {
  createSession,
  findLatestFault,
  getHelp,
  reduceSession,
  type WritingSession,
} from '../../src/game/writing/session';
import { addStrokes, createAttempt, pickStrokes } from './fixtures';

function writeKana(level: WritingLevel, strokeIndices: number[]) {
  return addStrokes(createSession('あ', level), pickStrokes('あ', strokeIndices));
}

function gradeSession(session: WritingSession) {
  return reduceSession(session, { type: 'check' }).attempt;
}

describe('with a guide', () => {
  test('a stroke out of order is named, and its turn stays open', () => {
    const session = writeKana('outline', [0, 2]);
    expect(findLatestFault(session)).toMatchObject({ kind: 'out-of-order', strokeIndex: 1 });
    expect(session.strokes).toHaveLength(1);
  });

  test.each([
    [[], 'none'],
    [[2], 'start'],
    [[2, 2], 'demonstration'],
    [[2, 2, 0], 'none'],
  ])('after strokes %j on the outline the help is %s', (strokeIndices, expectedHelp) => {
    expect(getHelp(writeKana('outline', strokeIndices))).toBe(expectedHelp);
  });

  test('a hint while tracing demonstrates the stroke, since its start is already shown', () => {
    expect(getHelp(reduceSession(writeKana('trace', []), { type: 'hint' }))).toBe('demonstration');
  });

  test('undo takes back a miss before it takes back a good stroke', () => {
    const session = reduceSession(writeKana('trace', [0, 2]), { type: 'undo' });
    expect(session).toMatchObject({ miss: null, marks: [{ clean: true }] });
  });

  test('clearing the paper does not erase a miss from the attempt', () => {
    const cleared = reduceSession(writeKana('trace', [0, 2]), { type: 'clear' });
    const attempt = gradeSession(addStrokes(cleared, getReferencePoints('あ')));
    expect(attempt?.missedStrokeIndices).toEqual([1]);
  });

  test('the model earns three stars', () => {
    expect(gradeSession(writeKana('trace', [0, 1, 2]))?.grade.stars).toBe(3);
  });

  test('a miss costs the third star', () => {
    expect(gradeSession(writeKana('trace', [0, 2, 1, 2]))?.grade.stars).toBe(2);
  });

  test('a stroke with a form note passes and earns no star', () => {
    const [curve] = getReferencePoints('の');
    const { grade } = createAttempt('の', 'trace', [[curve[0], getLastPoint(curve)]]);
    expect(grade).toMatchObject({ stars: 0, marks: [{ pass: true, clean: false }] });
  });

  test('a stroke after the last one changes nothing', () => {
    const session = writeKana('trace', [0, 1, 2]);
    expect(addStrokes(session, pickStrokes('あ', [0]))).toBe(session);
  });
});

describe('from memory', () => {
  test('no stroke is marked before the last one', () => {
    expect(writeKana('memory', [0, 2]).marks).toEqual([]);
  });

  test('clean writing is graded at the last pen-up', () => {
    expect(writeKana('memory', [0, 1, 2]).attempt?.grade.clean).toBe(true);
  });

  test('faulty writing stays open, so that an extra stroke can be named', () => {
    const { grade } = createAttempt('は', 'memory', getReferencePoints('ほ'));
    expect(grade.marks).toHaveLength(4);
  });

  test('a hint costs the third star', () => {
    const assisted = reduceSession(writeKana('memory', []), { type: 'hint' });
    expect(addStrokes(assisted, getReferencePoints('あ')).attempt?.grade.stars).toBe(2);
  });

  test('a missing stroke is the only one that counts as missed', () => {
    const attempt = createAttempt('あ', 'memory', pickStrokes('あ', [0, 2]));
    expect(attempt.missedStrokeIndices).toEqual([1]);
  });

  test('checking blank paper is no attempt', () => {
    expect(gradeSession(writeKana('memory', []))).toBeNull();
  });
});
