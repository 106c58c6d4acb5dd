/** Synthesizer settings for each kind of speaker. */
import { createHash } from 'node:crypto';
import type { BodyType } from '../../src/data/types';

export type VoiceModel = 'mei-normal' | 'mei-happy' | 'm001';

export interface Voice {
  model: VoiceModel;
  /** Open JTalk's `-a`. A higher value lengthens the vocal tract. */
  allPassConstant: number;
  pitchSemitones: number;
  speed: number;
}

const MODEL_PITCHES_HZ: Record<VoiceModel, number> = {
  'mei-normal': 340,
  'mei-happy': 400,
  m001: 125,
};

const BODY_VOICES: Record<BodyType, Voice> = {
  girl: { model: 'mei-happy', allPassConstant: 0.5, pitchSemitones: 1, speed: 1.05 },
  boy: { model: 'mei-normal', allPassConstant: 0.51, pitchSemitones: -2, speed: 1.05 },
  'young-woman': { model: 'mei-happy', allPassConstant: 0.54, pitchSemitones: -2, speed: 1 },
  'young-man': { model: 'm001', allPassConstant: 0.52, pitchSemitones: 3, speed: 1.05 },
  woman: { model: 'mei-normal', allPassConstant: 0.55, pitchSemitones: -1.5, speed: 1 },
  man: { model: 'm001', allPassConstant: 0.55, pitchSemitones: 0, speed: 1 },
  'older-woman': { model: 'mei-normal', allPassConstant: 0.58, pitchSemitones: -6, speed: 0.88 },
  'older-man': { model: 'm001', allPassConstant: 0.59, pitchSemitones: -3, speed: 0.88 },
};

/** Reads words, kana and example sentences: the unmodified model, slightly slowed. */
export const NARRATOR_VOICE: Voice = {
  model: 'mei-normal',
  allPassConstant: 0.55,
  pitchSemitones: 0,
  speed: 0.92,
};

/** Pitched between the female and male voices, since it serves every avatar. */
export const PLAYER_VOICE: Voice = {
  model: 'mei-normal',
  allPassConstant: 0.56,
  pitchSemitones: -4.5,
  speed: 0.96,
};

/** Offsets `value` by -2 to 2 times `step`, as selected by `randomByte`. */
function applyOffset(value: number, step: number, randomByte: number): number {
  return Number((value + ((randomByte % 5) - 2) * step).toFixed(3));
}

/** Varies the voice of `body` by `seed`, so that characters of one body type sound different. */
export function getCharacterVoice(body: BodyType, seed: string): Voice {
  const voice = BODY_VOICES[body];
  const [timbreByte, pitchByte, speedByte] = createHash('sha256').update(seed).digest();
  return {
    model: voice.model,
    allPassConstant: applyOffset(voice.allPassConstant, 0.005, timbreByte),
    pitchSemitones: applyOffset(voice.pitchSemitones, 0.5, pitchByte),
    speed: applyOffset(voice.speed, 0.015, speedByte),
  };
}

export function getTypicalPitchHz(voice: Voice): number {
  return MODEL_PITCHES_HZ[voice.model] * 2 ** (voice.pitchSemitones / 12);
}
