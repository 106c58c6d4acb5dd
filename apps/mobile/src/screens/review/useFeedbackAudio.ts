/** Sounds the result of an answer, then speaks the solution and the line that taught it. */
import { useEffect } from 'react';
import { useAudio } from '../../hooks/useAudio';

interface FeedbackAudio {
  isEnabled: boolean;
  isCorrect: boolean;
  solutionClip: string | null;
  lineClip: string | null;
}

export function useFeedbackAudio({
  isEnabled,
  isCorrect,
  solutionClip,
  lineClip,
}: FeedbackAudio): void {
  const audio = useAudio();
  useEffect(() => {
    async function playClips(): Promise<void> {
      for (const clip of new Set([solutionClip, lineClip])) {
        if (clip !== null && (await audio.playClip(clip)) !== 'ended') {
          return;
        }
      }
    }
    if (isEnabled) {
      audio.playSound(isCorrect ? 'correct' : 'wrong');
      playClips();
    }
    return audio.stopClip;
  }, [audio, isEnabled, isCorrect, solutionClip, lineClip]);
}
