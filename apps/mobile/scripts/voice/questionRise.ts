/**
 * Gives a question its rising pitch, which the voice models lack. One pitch period of the last vowel
 * is repeated at shrinking intervals (pitch-synchronous overlap-add). Unlike sox's `bend`, this keeps
 * the formants and does not depend on how the vowel would have fallen.
 */
import { AUDIO_SETTINGS } from './audioSettings';

/** Open JTalk's output rate. */
export const SYNTHESIS_RATE_HZ = 48_000;

const CORRELATION_WINDOW_SAMPLES = 720;

/** Periods are searched within this factor of the typical one, which prevents octave errors. */
const PERIOD_SEARCH_FACTOR = 1.7;

/** Below this correlation the vowel is breathy, and has no measurable period. */
const MIN_VOICED_CORRELATION = 0.6;

/** Fraction of the rise over which the vowel fades out. */
const FADE_FRACTION = 0.35;

function findBestIndex(start: number, end: number, getScore: (index: number) => number): number {
  const firstIndex = Math.round(start);
  const scores = Array.from({ length: Math.round(end) - firstIndex }, (_, offset) =>
    getScore(firstIndex + offset),
  );
  return firstIndex + scores.indexOf(Math.max(...scores));
}

function computeCorrelation(samples: Int16Array, centerIndex: number, lag: number): number {
  const startIndex = centerIndex - Math.round((CORRELATION_WINDOW_SAMPLES + lag) / 2);
  let product = 0;
  let energy = 1;
  for (let index = startIndex; index < startIndex + CORRELATION_WINDOW_SAMPLES; index++) {
    product += samples[index] * samples[index + lag];
    energy += samples[index] ** 2 + samples[index + lag] ** 2;
  }
  return (2 * product) / energy;
}

function estimatePeriod(samples: Int16Array, centerIndex: number, typicalPitchHz: number): number {
  const typicalPeriod = Math.round(SYNTHESIS_RATE_HZ / typicalPitchHz);
  const getCorrelation = (lag: number): number => computeCorrelation(samples, centerIndex, lag);
  const period = findBestIndex(
    typicalPeriod / PERIOD_SEARCH_FACTOR,
    typicalPeriod * PERIOD_SEARCH_FACTOR,
    getCorrelation,
  );
  return getCorrelation(period) < MIN_VOICED_CORRELATION ? typicalPeriod : period;
}

/** Hann window from `offset` -`period` to `period`. */
function getWindowWeight(offset: number, period: number): number {
  return (1 + Math.cos((Math.PI * offset) / period)) / 2;
}

/** Replaces the vowel in `samples` with a rising one, from `startSec` into the pause that follows. */
export function applyQuestionRise(
  samples: Int16Array,
  startSec: number,
  typicalPitchHz: number,
): void {
  const startIndex = Math.round(startSec * SYNTHESIS_RATE_HZ);
  const riseLength = AUDIO_SETTINGS.questionRiseSec * SYNTHESIS_RATE_HZ;
  const period = estimatePeriod(samples, startIndex, typicalPitchHz);
  const pulseIndex = findBestIndex(startIndex - period / 2, startIndex + period / 2, index =>
    Math.abs(samples[index]),
  );
  const grain = samples.slice(pulseIndex - period, pulseIndex + period);

  samples.fill(0, pulseIndex, pulseIndex + riseLength + period);
  let elapsed = 0;
  while (elapsed < riseLength) {
    const progress = elapsed / riseLength;
    const gain = Math.min(1, (1 - progress) / FADE_FRACTION);
    // The samples before the first pulse are kept, so the first grain adds only its second half.
    for (let offset = elapsed === 0 ? 0 : -period; offset < period; offset++) {
      samples[pulseIndex + Math.round(elapsed) + offset] +=
        grain[period + offset] * getWindowWeight(offset, period) * gain;
    }
    elapsed += period / 2 ** ((AUDIO_SETTINGS.questionRiseSemitones * progress) / 12);
  }
}
