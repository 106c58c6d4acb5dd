/** Plays voice clips and interface sounds from a component. */
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../lib/useRequiredContext';
import type { AudioController } from '../store/audio';

export const AudioControllerContext = createContext<AudioController | null>(null);

export function useAudio(): AudioController {
  return useRequiredContext(AudioControllerContext, 'AudioControllerContext');
}

export function useClipStatus(path: string): 'idle' | 'playing' | 'failed' {
  return useStore(useAudio().state, ({ voice, failedPaths }) => {
    if (voice?.path === path) {
      return 'playing';
    }
    return failedPaths.includes(path) ? 'failed' : 'idle';
  });
}
