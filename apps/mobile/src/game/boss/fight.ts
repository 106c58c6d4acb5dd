/** The state of a fight. It is won at the seventh correct answer and lost at the third wrong one. */
import type { Difficulty } from '../../data/types';
import { isCorrectResponse } from '../questions/grading';
import type { Question, QuestionResponse } from '../questions/types';

export const LIFE_COUNT = 3;
export const WINNING_COUNT = 7;
export const TIME_LIMITS_SEC: Record<Difficulty, number> = { easy: 20, normal: 12, hard: 8 };

export interface Fight {
  questions: readonly Question[];
  /** By question index. */
  responses: readonly QuestionResponse[];
  /** The question on screen, which stays there for a while after its response. */
  questionIndex: number;
}

export interface FightScore {
  correctCount: number;
  lifeCount: number;
  outcome: 'won' | 'lost' | null;
}

export function createFight(questions: readonly Question[]): Fight {
  return { questions, responses: [], questionIndex: 0 };
}

export function getCurrentQuestion({ questions, questionIndex }: Fight): Question {
  return questions[questionIndex];
}

/** Returns null while the current question is open. */
export function getCurrentResponse({ responses, questionIndex }: Fight): QuestionResponse | null {
  return responses.at(questionIndex) ?? null;
}

export function listMissedQuestions({ questions, responses }: Fight): Question[] {
  return questions
    .slice(0, responses.length)
    .filter((question, index) => !isCorrectResponse(question, responses[index]));
}

export function getScore(fight: Fight): FightScore {
  const wrongCount = listMissedQuestions(fight).length;
  const correctCount = fight.responses.length - wrongCount;
  const lifeCount = LIFE_COUNT - wrongCount;
  if (lifeCount === 0) {
    return { correctCount, lifeCount, outcome: 'lost' };
  }
  return { correctCount, lifeCount, outcome: correctCount === WINNING_COUNT ? 'won' : null };
}

/** Returns `fight` itself if the current question already has a response. */
export function addResponse(fight: Fight, response: QuestionResponse): Fight {
  return getCurrentResponse(fight)
    ? fight
    : { ...fight, responses: [...fight.responses, response] };
}

/** Returns `fight` itself if the current question is open or the outcome is settled. */
export function advanceFight(fight: Fight): Fight {
  const canAdvance = getCurrentResponse(fight) !== null && getScore(fight).outcome === null;
  return canAdvance ? { ...fight, questionIndex: fight.questionIndex + 1 } : fight;
}

/** Returns `fight` itself if the current question already has a response. */
export function replaceCurrentQuestion(fight: Fight, replacement: Question): Fight {
  if (getCurrentResponse(fight)) {
    return fight;
  }
  const questions = fight.questions.map((question, index) =>
    index === fight.questionIndex ? replacement : question,
  );
  return { ...fight, questions };
}
