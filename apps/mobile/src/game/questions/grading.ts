/** Grades a response, and describes it for the save. */
import { isAcceptedOrder } from '../dialogue/tiles';
import type { MistakeEvidence } from '../review/mistakes';
import { SKILLS_BY_QUESTION_TYPE } from './questionTypes';
import { findTypedReading } from './typedAnswers';
import type { Question, QuestionChoice, QuestionResponse } from './types';

export interface Answer {
  itemId: string;
  questionType: string;
  correct: boolean;
  ms: number;
  evidence?: MistakeEvidence;
}

export function isCorrectResponse(question: Question, response: QuestionResponse): boolean {
  switch (question.format) {
    case 'choice':
      return response.format === 'choice' && response.choiceIndex === question.correctIndex;
    case 'typing':
      return (
        response.format === 'typing' &&
        findTypedReading(response.text, question.acceptedReadings) !== undefined
      );
    case 'tiles':
      return response.format === 'tiles' && isAcceptedOrder(question.puzzle, response.order);
    case 'writing':
      return response.format === 'writing' && response.isClean;
  }
}

export function findPickedChoice(
  question: Question,
  response: QuestionResponse,
): QuestionChoice | undefined {
  return question.format === 'choice' && response.format === 'choice'
    ? question.choices[response.choiceIndex]
    : undefined;
}

/** `ms` is the time that the player took. */
export function createAnswer(question: Question, response: QuestionResponse, ms: number): Answer {
  const choices = question.format === 'choice' ? question.choices : [];
  return {
    itemId: question.item.id,
    questionType: question.type,
    correct: isCorrectResponse(question, response),
    ms,
    evidence: {
      skill: SKILLS_BY_QUESTION_TYPE[question.type],
      pickedItemId: findPickedChoice(question, response)?.itemId ?? null,
      offeredItemIds: choices.flatMap(choice => choice.itemId ?? []),
    },
  };
}
