/** Runs each attempt at a round: its speech, then its outcome on the stage, then its verdict. */
import { useEffect, useState } from 'react';
import type { Sentence } from '../../../data/types';
import {
  isCorrectAnswer,
  type Rounds,
  type StageAnswers,
  type StageName,
} from '../../../game/setPieces/rounds';
import { useAudio } from '../../../hooks/useAudio';
import { useTimeout } from '../../../hooks/useTimeout';
import type { ConversationFlow } from '../hooks/useConversationFlow';

/** How long the stage shows an outcome before the sheet gives the verdict. */
const OUTCOME_DURATION_MS = 700;

export interface StageProps<Name extends StageName> {
  flow: ConversationFlow;
  round: Rounds[Name] & { stage: Name };
  hint: string;
}

export type Outcome = 'pending' | 'correct' | 'wrong';

interface Attempt<Answer> {
  phase: 'speech' | 'outcome' | 'verdict';
  answer: Answer;
  /** What is said aloud before the outcome. */
  sentence?: Sentence;
}

export interface RoundController<Answer> {
  flow: ConversationFlow;
  hint: string;
  /** Null while the player is choosing. */
  attempt: Attempt<Answer> | null;
  /** Stays `pending` until the attempt's speech has ended. */
  outcome: Outcome;
  /** The answer whose outcome the stage shows. Null while `outcome` is `pending`. */
  shownAnswer: Answer | null;
  /** Ignored while there is an attempt. */
  startAttempt(answer: Answer, sentence?: Sentence): void;
  clearAttempt(): void;
}

export function useRound<Name extends StageName>({
  flow,
  round,
  hint,
}: StageProps<Name>): RoundController<StageAnswers[Name]> {
  const audio = useAudio();
  const [attempt, setAttempt] = useState<Attempt<StageAnswers[Name]> | null>(null);
  const shownAnswer = attempt && attempt.phase !== 'speech' ? attempt.answer : null;
  const isCorrect = shownAnswer !== null && isCorrectAnswer<Name>(round, shownAnswer);
  const shownOutcome = isCorrect ? 'correct' : 'wrong';

  function submitAttempt(): void {
    setAttempt(current => current && { ...current, phase: 'verdict' });
    if (!isCorrect) {
      audio.playSound('wrong');
    }
    flow.submitAnswer({ isCorrect });
  }

  useEffect(() => {
    if (attempt?.phase === 'speech' && attempt.sentence) {
      audio
        .playClip(attempt.sentence.audio)
        .then(() => setAttempt({ ...attempt, phase: 'outcome' }));
    }
  }, [attempt, audio]);

  useTimeout(submitAttempt, attempt?.phase === 'outcome' ? OUTCOME_DURATION_MS : null);

  return {
    flow,
    hint,
    attempt,
    outcome: shownAnswer === null ? 'pending' : shownOutcome,
    shownAnswer,
    startAttempt: (answer, sentence) =>
      setAttempt(
        current => current ?? { answer, sentence, phase: sentence ? 'speech' : 'outcome' },
      ),
    clearAttempt: () => setAttempt(null),
  };
}
