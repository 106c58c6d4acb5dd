/**
 * The steps of a review session. Each returns the next state, and returns the same state when it
 * does not apply, so a repeated call changes nothing. An answer is saved as soon as it is given.
 */
import { getItem } from '../data/items';
import { BASIC_TYPES } from '../game/questions/buildQuestion';
import { createAnswer, type Answer } from '../game/questions/grading';
import type { QuestionType } from '../game/questions/questionTypes';
import type { Question, QuestionResponse } from '../game/questions/types';
import { buildReviewQuestion, type Capabilities } from '../game/review/reviewQuestion';
import {
  createPracticeCard,
  selectDueCards,
  selectSmartTestCards,
  type CardResult,
  type ReviewCard,
  type SessionMode,
} from '../game/review/sessionCards';
import { listCollected } from '../game/review/statistics';
import type { RandomSource } from '../lib/random';
import { recordAnswer, recordReviewAnswer, undoAnswer, type AnswerReceipt } from './answers';
import { isCollected } from './collection';
import { getProfile } from './profile';
import { readQuestionContext } from './questionContext';
import type { SaveStore } from './save/SaveStore';

export type SessionRequest =
  { mode: 'review' | 'smart-test' } | { mode: 'practice'; cards: ReviewCard[] };

export interface Outcome {
  response: QuestionResponse;
  answer: Answer;
  /** Null when the answer was not saved. */
  receipt: AnswerReceipt | null;
}

export interface ReviewSession {
  mode: SessionMode;
  random: RandomSource;
  capabilities: Capabilities;
  cards: ReviewCard[];
  cardIndex: number;
  /** Null once the cards have run out. */
  question: Question | null;
  /** Counts the questions shown, replacements included. */
  questionCount: number;
  askedAt: number;
  /** Null while the question is open. */
  outcome: Outcome | null;
  /** One for each finished card that was not a retry. */
  results: CardResult[];
}

function askCard(
  save: SaveStore,
  session: ReviewSession,
  preferredTypes?: readonly QuestionType[],
): ReviewSession {
  const { cards, cardIndex, random, capabilities } = session;
  if (cardIndex === cards.length) {
    return { ...session, question: null, outcome: null };
  }
  const card = cards[cardIndex];
  const question = buildReviewQuestion(
    getItem(card.itemId),
    readQuestionContext(save, random),
    capabilities,
    preferredTypes ?? card.preferredTypes,
  );
  const questionCount = session.questionCount + 1;
  return { ...session, question, questionCount, askedAt: save.getNow(), outcome: null };
}

function selectCards(save: SaveStore, request: SessionRequest, random: RandomSource): ReviewCard[] {
  if (request.mode === 'practice') {
    return request.cards;
  }
  const collection = listCollected(save.getTable('items'));
  return request.mode === 'review'
    ? selectDueCards(collection, save.getNow())
    : selectSmartTestCards(collection, save.getTable('mistakes'), random);
}

export function startSession(
  save: SaveStore,
  request: SessionRequest,
  random: RandomSource,
): ReviewSession {
  const { voiceVolume, isWritingReviewEnabled } = getProfile(save);
  return askCard(save, {
    mode: request.mode,
    random,
    capabilities: { canListen: voiceVolume > 0, canWrite: isWritingReviewEnabled },
    cards: selectCards(save, request, random),
    cardIndex: 0,
    question: null,
    questionCount: 0,
    askedAt: save.getNow(),
    outcome: null,
    results: [],
  });
}

function saveAnswer(save: SaveStore, session: ReviewSession, answer: Answer): AnswerReceipt | null {
  const { mode, cards, cardIndex } = session;
  // A cloud save can replace the collection while a session is open.
  if (mode === 'practice' || cards[cardIndex].isRetry || !isCollected(save, answer.itemId)) {
    return null;
  }
  return mode === 'review' ? recordReviewAnswer(save, answer) : recordAnswer(save, answer);
}

export function submitResponse(
  save: SaveStore,
  session: ReviewSession,
  response: QuestionResponse,
): ReviewSession {
  if (!session.question || session.outcome) {
    return session;
  }
  const answer = createAnswer(session.question, response, save.getNow() - session.askedAt);
  return { ...session, outcome: { response, answer, receipt: saveAnswer(save, session, answer) } };
}

export function isMissOfFormat(outcome: Outcome, format: QuestionResponse['format']): boolean {
  return !outcome.answer.correct && outcome.response.format === format;
}

/** Takes back a wrongly typed answer and opens the same question again. */
export function undoTypo(save: SaveStore, session: ReviewSession): ReviewSession {
  const { outcome } = session;
  if (!outcome || !isMissOfFormat(outcome, 'typing')) {
    return session;
  }
  if (outcome.receipt) {
    undoAnswer(save, outcome.receipt);
  }
  return { ...session, questionCount: session.questionCount + 1, outcome: null };
}

/** Replaces a handwriting miss with a right answer. */
export function overruleMiss(save: SaveStore, session: ReviewSession): ReviewSession {
  const { outcome } = session;
  if (!outcome || !isMissOfFormat(outcome, 'writing')) {
    return session;
  }
  const answer = { ...outcome.answer, correct: true };
  const receipt = save.runTransaction(() => {
    if (outcome.receipt) {
      undoAnswer(save, outcome.receipt);
    }
    return saveAnswer(save, session, answer);
  });
  return {
    ...session,
    outcome: { response: { format: 'writing', isClean: true }, answer, receipt },
  };
}

/** Switches a capability off for the rest of the session, and replaces the open question. */
export function disableCapability(
  save: SaveStore,
  session: ReviewSession,
  capability: keyof Capabilities,
): ReviewSession {
  if (session.outcome || !session.capabilities[capability]) {
    return session;
  }
  const capabilities = { ...session.capabilities, [capability]: false };
  return askCard(save, { ...session, capabilities });
}

/** Replaces an open listening question with one that shows the text. */
export function replaceListeningQuestion(save: SaveStore, session: ReviewSession): ReviewSession {
  return session.outcome || session.question?.prompt.clip === undefined
    ? session
    : askCard(save, session, BASIC_TYPES);
}

/** Leaves an answered card. A missed one joins the end of the session, once. */
export function advanceSession(save: SaveStore, session: ReviewSession): ReviewSession {
  const { question, outcome, cards, cardIndex, results } = session;
  if (!question || !outcome) {
    return session;
  }
  const advanced = { ...session, cardIndex: cardIndex + 1 };
  if (cards[cardIndex].isRetry) {
    return askCard(save, advanced);
  }
  const box = save.getRecord('items', question.item.id)?.box ?? 0;
  const result: CardResult = {
    itemId: question.item.id,
    questionType: question.type,
    isCorrect: outcome.answer.correct,
    previousBox: outcome.receipt?.previousProgress.box ?? box,
    box,
  };
  return askCard(save, {
    ...advanced,
    cards: result.isCorrect ? cards : [...cards, { ...createPracticeCard(result), isRetry: true }],
    results: [...results, result],
  });
}
