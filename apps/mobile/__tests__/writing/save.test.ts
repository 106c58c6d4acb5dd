import { createSeededRandom } from '../../scripts/seededRandom';
import { listGlyphCharacters } from '../../src/data/glyphs';
import { getReferencePoints } from '../../src/game/strokes';
import { findMostMissedStroke, type WritingAttempt } from '../../src/game/writing/progress';
import { collectItems } from '../../src/store/collection';
import { recordWritingAttempt } from '../../src/store/writing';
import { createTestSave } from '../support/testSave';
import { createAttempt, pickStrokes } from './fixtures';

const TRACED = createAttempt('あ', 'trace');
const RETRIED = createAttempt('あ', 'trace', pickStrokes('あ', [0, 2, 1, 2]));
const RECALLED = createAttempt('あ', 'memory');
const FAILED = createAttempt('あ', 'memory', pickStrokes('あ', [0, 2, 1]));

function recordAndReopen(attempts: WritingAttempt[]) {
  const { save, reopenSave } = createTestSave();
  attempts.forEach(attempt => recordWritingAttempt(save, attempt));
  const reopened = reopenSave();
  return {
    progress: reopened.getRecord('glyphProgress', 'あ'),
    ink: reopened.getRecord('glyphInk', 'あ'),
    save: reopened,
  };
}

test('clean writing climbs one level', () => {
  expect(recordAndReopen([TRACED]).progress?.level).toBe('outline');
});

test('writing that needed a retry does not climb', () => {
  expect(recordAndReopen([RETRIED]).progress?.level).toBe('trace');
});

test('easier or worse writing lowers neither the level nor the stars', () => {
  const { progress } = recordAndReopen([RECALLED, TRACED, FAILED]);
  expect(progress).toMatchObject({ level: 'memory', stars: 3, attemptCount: 3, cleanCount: 2 });
});

test('the most-missed stroke is counted over all attempts', () => {
  const { progress } = recordAndReopen([FAILED, RETRIED]);
  expect(progress && findMostMissedStroke(progress)).toBe(1);
});

test('a character that was never missed has no most-missed stroke', () => {
  const { progress } = recordAndReopen([TRACED]);
  expect(progress && findMostMissedStroke(progress)).toBeNull();
});

test('the first clean writing is kept beside the best', () => {
  const { ink } = recordAndReopen([FAILED, RETRIED, TRACED, RETRIED]);
  expect(ink).toMatchObject({ first: { stars: 2 }, best: { stars: 3 } });
});

test('at equal stars, writing from memory is better than tracing', () => {
  expect(recordAndReopen([RECALLED, TRACED]).ink?.best.level).toBe('memory');
});

test('practice collects nothing and moves no box', () => {
  const { save } = createTestSave();
  collectItems(save, ['kana:あ']);
  const itemsBefore = new Map(save.getTable('items'));
  recordWritingAttempt(save, RECALLED);
  recordWritingAttempt(save, createAttempt('い', 'memory'));
  expect(save.getTable('items')).toEqual(itemsBefore);
});

test('first and best writing take under 1 KB a character on average, with a shaky hand', () => {
  const random = createSeededRandom(1);
  const addJitter = (value: number) => value + random() - 0.5;
  const glyphs = listGlyphCharacters().filter((_, index) => index % 25 === 0);
  const attempts = glyphs.map(glyph => {
    const strokes = getReferencePoints(glyph).map(stroke =>
      stroke.map(({ x, y }) => ({ x: addJitter(x), y: addJitter(y) })),
    );
    return createAttempt(glyph, 'trace', strokes);
  });
  const records = [...recordAndReopen(attempts).save.getTable('glyphInk').values()];
  expect(records).toHaveLength(glyphs.length);
  expect(JSON.stringify(records).length / records.length).toBeLessThan(1000);
});
