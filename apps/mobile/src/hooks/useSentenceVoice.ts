/** Plays each new sentence once the screen has the focus, and stops it when the focus is lost. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useRef } from 'react';
import type { Sentence } from '../data/types';
import { useAudio } from './useAudio';

export function useSentenceVoice(currentSentence: Sentence): void {
  const audio = useAudio();
  // Deferred, so that the text is drawn and a Grammar Card opens before the player is mounted.
  const sentence = useDeferredValue<Sentence | null>(currentSentence, null);
  // The effect runs again on each return from another screen, which must not repeat the clip.
  const voicedSentenceRef = useRef<Sentence | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!sentence) {
        return undefined;
      }
      if (voicedSentenceRef.current !== sentence) {
        voicedSentenceRef.current = sentence;
        audio.playClip(sentence.audio);
      }
      return () => {
        // The screen that takes the focus may already have started a clip of its own.
        if (audio.state.getState().voice?.path === sentence.audio) {
          audio.stopClip();
        }
      };
    }, [audio, sentence]),
  );
}
