/** States and events of the conversation state machine in flow.ts. */
import type { Activity, DialogueLine, Sentence, WordItem } from '../../data/types';
import type { RandomSource } from '../../lib/random';
import type { Utterance } from './utterances';

export type Keepsake = Extract<Activity, { kind: 'receive' }>['keepsake'];

/** One attempt at a question, of any kind. */
export interface Answer {
  isCorrect: boolean;
  /** Shown with the retry after a wrong answer. */
  hint?: string;
  /** What the player says aloud. */
  sentence?: Sentence | null;
  /** The line that plays out a wrong answer. */
  reactionLineId?: string | null;
  /** Index into the line's `choices`. */
  choiceIndex?: number;
}

export type Step =
  /** `pendingLessonId` is the line's lesson, if it was not done when the line appeared. */
  | { kind: 'line'; pendingLessonId: string | null }
  | { kind: 'question' }
  | { kind: 'reply' }
  | { kind: 'reaction' }
  | { kind: 'keepsake'; keepsake: Keepsake }
  | { kind: 'summary'; words: WordItem[] };

export interface FlowState {
  /** Rises with each step. An event from an earlier step is a repeated tap, and is ignored. */
  stepId: number;
  step: Step;
  lineIndex: number;
  line: DialogueLine;
  /** Indexes into `line.choices`, in the order shown. Retries keep it. */
  choiceOrder: number[];
  /** The attempts at this line's question, oldest first. */
  answers: Answer[];
  /** The line is a listening question whose text has not been revealed. */
  isTextHidden: boolean;
  /** Everything said so far, the current utterance included. */
  utterances: Utterance[];
  /** The last step stays in `step`, to be shown while the screen closes. */
  isFinished: boolean;
}

export type FlowEvent =
  { type: 'advance' } | { type: 'answer'; answer: Answer } | { type: 'reveal-text' };

export interface FlowContext {
  /** The conversation's main sequence. */
  lines: readonly DialogueLine[];
  random: RandomSource;
  isLessonFinished(lessonId: string): boolean;
  isCollected(itemId: string): boolean;
}
