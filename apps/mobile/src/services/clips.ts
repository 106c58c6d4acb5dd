/** Playback of bundled audio files. */
import type { ComponentType } from 'react';

export const SOUND_PATHS = {
  correct: 'apps/mobile/assets/sounds/correct.mp3',
  wrong: 'apps/mobile/assets/sounds/wrong.mp3',
  collect: 'apps/mobile/assets/sounds/collect.mp3',
  seal: 'apps/mobile/assets/sounds/seal.mp3',
  bell: 'apps/mobile/assets/sounds/bell.mp3',
};

export type SoundName = keyof typeof SOUND_PATHS;

export interface ClipPlayerProps {
  /** Path from the repository root. */
  path: string;
  rate: number;
  /** From 0 to 1. */
  volume: number;
  onEnd(): void;
  onError(error: Error): void;
}

/** Plays its clip once when mounted, and stops when unmounted. */
export type ClipPlayer = ComponentType<ClipPlayerProps>;
