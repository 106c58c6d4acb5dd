/** Describes one voice clip and derives its path. Needs no synthesizer. */
import { createHash } from 'node:crypto';
import { AUDIO_SETTINGS } from './audioSettings';
import type { Voice } from './voices';

export interface SpeechToken {
  /** The ordinary kanji spelling, from which the synthesizer derives the pitch accent. */
  spelling: string;
  /** Kana as spoken (the particle は is わ). Empty for punctuation. */
  pronunciation: string;
}

export interface SpeechRequest {
  /** Subdirectory of `VOICE_DIRECTORY`: the id of the city that owns the clip. */
  directory: string;
  voice: Voice;
  tokens: SpeechToken[];
  source: { file: string; line: number };
}

/** Relative to the repository root. */
export const VOICE_DIRECTORY = 'apps/mobile/assets/voice';

/** Replaces the player's name, which a clip cannot contain. Open JTalk pauses at a space. */
export const PAUSE_TOKEN: SpeechToken = { spelling: '\u3000', pronunciation: '' };

const HASH_LENGTH = 12;

/**
 * Returns the clip's path from the repository root. The name hashes every input that affects the
 * sound, and starts with a letter so that it is a valid Android resource name.
 */
export function getClipPath({ directory, voice, tokens }: SpeechRequest): string {
  const inputs = [
    AUDIO_SETTINGS,
    [voice.model, voice.allPassConstant, voice.pitchSemitones, voice.speed],
    tokens.map(token => [token.spelling, token.pronunciation]),
  ];
  const hash = createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
  return `${VOICE_DIRECTORY}/${directory}/v${hash.slice(0, HASH_LENGTH)}.mp3`;
}
