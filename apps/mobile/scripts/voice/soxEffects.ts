/** Builds the sox effect chain that resamples an utterance, trims it and lengthens name pauses. */
import { AUDIO_SETTINGS } from './audioSettings';
import { listMoraIndicesAt } from './phonemes';
import type { ArgumentGroup } from './runCommand';
import { PAUSE_TOKEN, type SpeechToken } from './speechRequest';
import type { SpokenMora } from './trace';

export function buildSoxEffects(tokens: SpeechToken[], moras: SpokenMora[]): ArgumentGroup[] {
  const { leadingMarginSec, trailingMarginSec, namePauseSec, fadeSec } = AUDIO_SETTINGS;
  const speechStartSec = moras[0].startSec;
  const trimStartSec = Math.max(0, speechStartSec - leadingMarginSec);
  const trimEndSec = moras[moras.length - 1].endSec + trailingMarginSec;
  const pauseIndices = listMoraIndicesAt(PAUSE_TOKEN.spelling, tokens);
  const namePauses = moras
    .filter((_, index) => pauseIndices.includes(index))
    .map(mora => `${namePauseSec}@${(mora.startSec - speechStartSec).toFixed(3)}`);
  return [
    ['highpass', AUDIO_SETTINGS.highpassHz],
    ['rate', AUDIO_SETTINGS.sampleRateHz],
    ['trim', trimStartSec.toFixed(3), `=${trimEndSec.toFixed(3)}`],
    ['fade', 't', fadeSec, '-0', fadeSec],
    ['pad', ...namePauses],
  ];
}
