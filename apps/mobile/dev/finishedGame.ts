/** The largest saves that play produces, for the size tests and the benchmarks. */
import { simulateTracing } from '../bench/strokes/distortion';
import { createSeededRandom } from '../scripts/seededRandom';
import {
  encodeHandwriting,
  gradeGuidedWriting,
  type InkPoint,
  type Stroke,
} from '../src/game/strokes';
import { liftBrush, lowerBrush, moveBrush } from '../src/game/writing/brush';
import { getBrushWidth, getModelInk } from '../src/game/writing/modelInk';
import { pickRandom, type RandomSource } from '../src/lib/random';
import { DAY_MS, formatLocalDate } from '../src/lib/time';
import { recordReviewAnswer } from '../src/store/answers';
import type { SaveStore } from '../src/store/save/SaveStore';
import { recordWritingAttempt } from '../src/store/writing';
import { playStory } from './playStory';
import type { ManualClock } from './standIns/ManualClock';

const SEED = 1;
const REVIEW_DAY_COUNT = 3 * 365;
/** The last days are played answer by answer. They are more than the review log keeps. */
const PLAYED_DAY_COUNT = 92;
/** Five full sessions. */
const DAILY_ANSWER_COUNT = 100;
const ACCURACY = 0.85;
const MAX_ANSWER_MS = 12_000;
/** In box units a millisecond. */
const MEAN_FINGER_SPEED = 0.2;

function playReviewDay(save: SaveStore, clock: ManualClock, random: RandomSource): void {
  const itemIds = [...save.getKeys('items')];
  for (let index = 0; index < DAILY_ANSWER_COUNT; index++) {
    const ms = Math.ceil(random() * MAX_ANSWER_MS);
    clock.advanceTime(ms);
    recordReviewAnswer(save, {
      itemId: pickRandom(itemIds, random),
      questionType: 'word-listening',
      correct: random() < ACCURACY,
      ms,
    });
  }
}

/** Plays all of the story, then reviews daily. Advances `clock` by three years. */
export function playFinishedGame(save: SaveStore, clock: ManualClock): void {
  const random = createSeededRandom(SEED);
  const startTime = clock.getNow();
  const correct = Math.round(DAILY_ANSWER_COUNT * ACCURACY);
  save.runTransaction(() => {
    playStory(save, { seed: SEED });
    for (let day = 1; day <= REVIEW_DAY_COUNT; day++) {
      if (day > REVIEW_DAY_COUNT - PLAYED_DAY_COUNT) {
        playReviewDay(save, clock, random);
      } else {
        // The log of an earlier day would expire, and leave only its total.
        const total = { correct, wrong: DAILY_ANSWER_COUNT - correct };
        save.putRecord('dailyTotals', formatLocalDate(clock.getNow()), total);
      }
      clock.advanceTime(startTime + day * DAY_MS - clock.getNow());
    }
  });
}

function drawInkStroke(
  stroke: Stroke,
  brushWidth: number,
  random: RandomSource,
): readonly InkPoint[] {
  let now = 0;
  let brush = lowerBrush(0, stroke[0], brushWidth, now);
  for (const point of stroke.slice(1)) {
    const distance = Math.hypot(point.x - brush.position.x, point.y - brush.position.y);
    now += distance / (MEAN_FINGER_SPEED * (0.5 + random()));
    brush = moveBrush(brush, point, now);
  }
  return liftBrush(brush, now);
}

/** Writes each character twice with an unsteady finger, so that its first and best ink differ. */
export function writeGlyphs(save: SaveStore, glyphs: readonly string[]): void {
  const random = createSeededRandom(SEED);
  // Only clean writing is kept, so every attempt gets the grade of a perfect one.
  const grade = gradeGuidedWriting('一', getModelInk('一'));
  save.runTransaction(() => {
    for (const glyph of glyphs) {
      for (const level of ['trace', 'memory'] as const) {
        const strokes = simulateTracing(glyph, random).map(stroke =>
          drawInkStroke(stroke, getBrushWidth(glyph), random),
        );
        recordWritingAttempt(save, {
          glyph,
          level,
          grade,
          ink: encodeHandwriting(strokes),
          missedStrokeIndices: [strokes.length - 1],
          isAssisted: false,
        });
      }
    }
  });
}
