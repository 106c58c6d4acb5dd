/** Adjusts utterances that the voice models, trained on plain statements, would speak badly. */
import { isKana, toKatakana } from 'wanakana';
import { AUDIO_SETTINGS } from './audioSettings';
import { listExpectedMoras, listMoraIndicesAt } from './phonemes';
import type { SpeechRequest, SpeechToken } from './speechRequest';
import type { SpokenMora } from './trace';

export type Utterance = Pick<SpeechRequest, 'tokens' | 'voice'>;

const QUESTION_MARK = '？';
const LONG_VOWEL_TOKEN: SpeechToken = { spelling: 'ー', pronunciation: 'ー' };

/** The models already intone a final か, and っ has no pitch. */
const MORAS_WITHOUT_RISE = ['ka', 'cl'];

function isLoneKana(tokens: SpeechToken[]): boolean {
  return (
    tokens.length === 1 && listExpectedMoras(tokens).length === 1 && isKana(tokens[0].spelling)
  );
}

/** The final す of 行きます？ would be devoiced, and so have no pitch to raise. */
function voiceQuestionEndings(tokens: SpeechToken[]): SpeechToken[] {
  return tokens.flatMap((token, index) =>
    token.pronunciation.endsWith('す') && tokens.at(index + 1)?.spelling.includes(QUESTION_MARK)
      ? [token, LONG_VOWEL_TOKEN]
      : [token],
  );
}

export function adjustProsody({ tokens, voice }: Utterance): Utterance {
  if (isLoneKana(tokens)) {
    // Katakana is never read as a particle. ン lasts 80 ms at any speed, so it is prolonged.
    const katakana = toKatakana(tokens[0].pronunciation).replace('ン', 'ンーー');
    return {
      tokens: [{ spelling: katakana, pronunciation: katakana }],
      voice: { ...voice, speed: AUDIO_SETTINGS.loneMoraSpeed },
    };
  }
  return { tokens: voiceQuestionEndings(tokens), voice };
}

/** Lists the last mora of each question whose pitch must be raised. */
export function listQuestionEndings(tokens: SpeechToken[], moras: SpokenMora[]): SpokenMora[] {
  const nextMoraIndices = listMoraIndicesAt(QUESTION_MARK, tokens);
  return moras.filter(
    (mora, index) =>
      nextMoraIndices.includes(index + 1) && !MORAS_WITHOUT_RISE.includes(mora.phonemes),
  );
}
