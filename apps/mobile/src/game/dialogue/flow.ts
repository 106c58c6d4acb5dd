/**
 * The conversation state machine. A line leads to its keepsake or question, if it has one. A wrong
 * answer goes through reply and reaction back to the question; a correct one goes to the next line.
 */
import { getLine } from '../../data/story';
import { shuffleArray } from '../../lib/random';
import type { Answer, FlowContext, FlowEvent, FlowState } from './flowTypes';
import { hasQuestion } from './hasQuestion';
import {
  createLineUtterance,
  createReplyUtterance,
  listSpokenWords,
  listUtterances,
  type Utterance,
} from './utterances';

type StepState = Omit<FlowState, 'stepId'>;

export function isSolved({ answers }: Pick<FlowState, 'answers'>): boolean {
  return answers.some(answer => answer.isCorrect);
}

/** A question shows its own line again, also after a reaction. */
export function getCurrentUtterance({ step, line, utterances }: FlowState): Utterance {
  return step.kind === 'question' ? createLineUtterance(line) : utterances[utterances.length - 1];
}

/** Leaves out an unanswered listening line, whose text and English would give the answer away. */
export function getTranscript(state: FlowState): Utterance[] {
  const isLineWithheld = state.line.isListening && !isSolved(state);
  return state.utterances.filter(({ sentence }) => !isLineWithheld || sentence !== state.line);
}

function enterLine(lineIndex: number, utterances: Utterance[], context: FlowContext): StepState {
  const line = context.lines[lineIndex];
  const { activity, choices } = line;
  const isLessonPending =
    activity?.kind === 'lesson' && !context.isLessonFinished(activity.lessonId);
  return {
    step: { kind: 'line', pendingLessonId: isLessonPending ? activity.lessonId : null },
    lineIndex,
    line,
    choiceOrder: shuffleArray([...(choices ?? []).keys()], context.random),
    answers: [],
    isTextHidden: line.isListening,
    utterances: [...utterances, createLineUtterance(line)],
    isFinished: false,
  };
}

function leaveLine(state: StepState, context: FlowContext): StepState {
  if (state.lineIndex + 1 < context.lines.length) {
    return enterLine(state.lineIndex + 1, state.utterances, context);
  }
  const words = listSpokenWords(state.utterances).filter(word => !context.isCollected(word.id));
  return words.length > 0
    ? { ...state, step: { kind: 'summary', words } }
    : { ...state, isFinished: true };
}

function enterQuestion(state: StepState): StepState {
  return { ...state, step: { kind: 'question' } };
}

/** Returns null when the last answer was not in Japanese. */
function enterReply(state: StepState): StepState | null {
  const answer = state.answers.at(-1);
  if (!answer?.sentence) {
    return null;
  }
  const reply = createReplyUtterance(answer.sentence, answer.isCorrect);
  return { ...state, step: { kind: 'reply' }, utterances: [...state.utterances, reply] };
}

/** Returns null when the last answer has no reaction line. */
function enterReaction(state: StepState): StepState | null {
  const reactionLineId = state.answers.at(-1)?.reactionLineId;
  if (!reactionLineId) {
    return null;
  }
  const reaction = createLineUtterance(getLine(reactionLineId));
  return { ...state, step: { kind: 'reaction' }, utterances: [...state.utterances, reaction] };
}

function applyAnswer(state: StepState, answer: Answer): StepState {
  if (state.step.kind !== 'question' || isSolved(state)) {
    return state;
  }
  const answered = { ...state, answers: [...state.answers, answer] };
  if (answer.isCorrect && state.line.isListening) {
    // The question stays for one more step, to show the text of what was heard.
    return { ...answered, isTextHidden: false };
  }
  return enterReply(answered) ?? enterReaction(answered) ?? answered;
}

function advanceFromLine(state: StepState, context: FlowContext): StepState {
  const { activity } = state.line;
  if (activity?.kind === 'lesson' && !context.isLessonFinished(activity.lessonId)) {
    return state;
  }
  if (activity?.kind === 'receive') {
    return { ...state, step: { kind: 'keepsake', keepsake: activity.keepsake } };
  }
  return hasQuestion(state.line) ? enterQuestion(state) : leaveLine(state, context);
}

function advanceStep(state: StepState, context: FlowContext): StepState {
  switch (state.step.kind) {
    case 'line':
      return advanceFromLine(state, context);
    case 'question':
      return isSolved(state) ? (enterReply(state) ?? leaveLine(state, context)) : state;
    case 'reply':
      return isSolved(state)
        ? leaveLine(state, context)
        : (enterReaction(state) ?? enterQuestion(state));
    case 'reaction':
      return enterQuestion(state);
    case 'keepsake':
      return leaveLine(state, context);
    case 'summary':
      return { ...state, isFinished: true };
  }
}

/** A conversation resumed at `lineIndex` has its earlier lines in its transcript. */
export function startFlow(context: FlowContext, lineIndex: number): FlowState {
  const earlierUtterances = listUtterances(context.lines.slice(0, lineIndex));
  return { ...enterLine(lineIndex, earlierUtterances, context), stepId: 0 };
}

/** `stepId` is the step on which the event was raised. Returns `state` itself if nothing changes. */
export function applyEvent(
  state: FlowState,
  event: FlowEvent & { stepId: number },
  context: FlowContext,
): FlowState {
  if (state.isFinished || event.stepId !== state.stepId) {
    return state;
  }
  if (event.type === 'reveal-text') {
    return { ...state, isTextHidden: false };
  }
  const next =
    event.type === 'answer' ? applyAnswer(state, event.answer) : advanceStep(state, context);
  return next === state ? state : { ...next, stepId: state.stepId + 1 };
}
