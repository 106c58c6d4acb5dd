/** Sounds the result of an answer, then speaks the solution and the line that taught it. */
import { useEffect } from 'react';
import type { Item } from '../../../data/types';
import { useAudio } from '../../../hooks/useAudio';
import { useTeachingLine } from '../useTeachingLine';

interface FeedbackAudioProps {
  item: Item;
  isCorrect: boolean;
  solutionClip: string | null;
}

export function FeedbackAudio({ item, isCorrect, solutionClip }: FeedbackAudioProps): null {
  const audio = useAudio();
  const lineClip = useTeachingLine(isCorrect ? undefined : item)?.audio ?? null;
  useEffect(() => {
    async function playClips(): Promise<void> {
      for (const clip of new Set([solutionClip, lineClip])) {
        if (clip !== null && (await audio.playClip(clip)) !== 'ended') {
          return;
        }
      }
    }
    audio.playSound(isCorrect ? 'correct' : 'wrong');
    playClips();
    return audio.stopClip;
  }, [audio, isCorrect, solutionClip, lineClip]);
  return null;
}
