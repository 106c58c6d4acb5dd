import { AUDIO_SETTINGS } from '../../scripts/voice/audioSettings';
import { adjustProsody, listQuestionEndings } from '../../scripts/voice/prosody';
import { applyQuestionRise, SYNTHESIS_RATE_HZ } from '../../scripts/voice/questionRise';
import { buildSoxEffects } from '../../scripts/voice/soxEffects';
import { PAUSE_TOKEN } from '../../scripts/voice/speechRequest';
import { NARRATOR_VOICE } from '../../scripts/voice/voices';
import { getRecordedTrace, parseTokens } from './fixtures';

function getAdjustedText(authoredText: string) {
  const { tokens } = adjustProsody({ tokens: parseTokens(authoredText), voice: NARRATOR_VOICE });
  return tokens.map(token => token.spelling).join('');
}

test('a lone は is fed in katakana, so that it is not a particle', () => {
  expect(getAdjustedText('は')).toBe('ハ');
});

test('a one-mora word keeps its kanji', () => {
  expect(getAdjustedText('歯:は')).toBe('歯');
});

test('the final す of a question is prolonged, so that it is voiced', () => {
  expect(getAdjustedText('行きます:いきます ？')).toBe('行きますー？');
});

test('a question gets a rise unless it ends in か', () => {
  const { moras } = getRecordedTrace('本当？これですか？');
  expect(listQuestionEndings(parseTokens('本当:ほんとう ？ これ です か ？'), moras)).toEqual([
    moras[3],
  ]);
});

test('the question rise shortens the pitch period from the measured one', () => {
  const period = 200;
  const samples = Int16Array.from({ length: SYNTHESIS_RATE_HZ / 2 }, (_, index) =>
    index % period === 0 && index < SYNTHESIS_RATE_HZ / 5 ? 10_000 : 0,
  );

  applyQuestionRise(samples, 0.1, 300);

  const pulseIndices = [...samples.keys()].filter(index => samples[index] > 0);
  const periods = pulseIndices
    .slice(1)
    .map((pulseIndex, index) => pulseIndex - pulseIndices[index]);
  expect(
    periods.every((current, index) => index === 0 || Math.abs(current - periods[index - 1]) < 5),
  ).toBe(true);
  expect(12 * Math.log2(period / periods[periods.length - 1])).toBeGreaterThan(7);
});

test('silence is inserted for the name of the player', () => {
  const tokens = [...parseTokens('私:わたし は:わ'), PAUSE_TOKEN, ...parseTokens('です')];
  const { moras } = getRecordedTrace('私は\u3000です');
  const pauseStartSec = (moras[4].startSec - moras[0].startSec).toFixed(3);
  expect(buildSoxEffects(tokens, moras)).toContainEqual([
    'pad',
    `${AUDIO_SETTINGS.namePauseSec}@${pauseStartSec}`,
  ]);
});
