/** What is playing: at most one voice clip and one interface sound. AudioProvider renders it. */
import { createStore, type StoreApi } from 'zustand';
import { SOUND_PATHS, type SoundName } from '../services/clips';
import type { CrashReporter } from '../services/crashReporter';

const SLOW_RATE = 0.7;

export type ClipOutcome = 'ended' | 'failed' | 'interrupted' | 'muted';

export interface Playback {
  id: number;
  path: string;
  rate: number;
  volume: number;
  finish(outcome: ClipOutcome, error?: Error): void;
}

export interface AudioState {
  voice: Playback | null;
  sound: Playback | null;
  /** Clips whose last playback failed. */
  failedPaths: readonly string[];
}

export interface AudioController {
  state: StoreApi<AudioState>;
  /** Interrupts the clip that is playing. Never rejects. */
  playClip(path: string, options?: { isSlow?: boolean }): Promise<ClipOutcome>;
  stopClip(): void;
  playSound(name: SoundName): void;
}

export function createAudioController(
  crashReporter: CrashReporter,
  getVolume: () => number,
): AudioController {
  const state = createStore<AudioState>(() => ({ voice: null, sound: null, failedPaths: [] }));
  let lastPlaybackId = 0;

  function recordOutcome(path: string, outcome: ClipOutcome): void {
    const otherPaths = state.getState().failedPaths.filter(failedPath => failedPath !== path);
    if (outcome === 'failed') {
      state.setState({ failedPaths: [...otherPaths, path] });
    } else if (outcome === 'ended') {
      state.setState({ failedPaths: otherPaths });
    }
  }

  function startPlayback(
    channel: 'voice' | 'sound',
    path: string,
    rate: number,
  ): Promise<ClipOutcome> {
    state.getState()[channel]?.finish('interrupted');
    const volume = getVolume();
    if (volume === 0) {
      return Promise.resolve('muted');
    }
    return new Promise(resolve => {
      const id = ++lastPlaybackId;
      const finish: Playback['finish'] = (outcome, error) => {
        if (state.getState()[channel]?.id !== id) {
          return;
        }
        if (error) {
          crashReporter.reportError(error, 'audio');
        }
        state.setState({ [channel]: null });
        recordOutcome(path, outcome);
        resolve(outcome);
      };
      state.setState({ [channel]: { id, path, rate, volume, finish } });
    });
  }

  return {
    state,
    playClip: (path, options) => startPlayback('voice', path, options?.isSlow ? SLOW_RATE : 1),
    stopClip: () => state.getState().voice?.finish('interrupted'),
    playSound: name => startPlayback('sound', SOUND_PATHS[name], 1),
  };
}
