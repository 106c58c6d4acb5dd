/** A right or a wrong response to any question. */
import type { Question, QuestionResponse } from '../../src/game/questions/types';

export function createResponse(question: Question, isCorrect: boolean): QuestionResponse {
  switch (question.format) {
    case 'choice': {
      const choiceIndex = (question.correctIndex + (isCorrect ? 0 : 1)) % question.choices.length;
      return { format: 'choice', choiceIndex };
    }
    case 'typing':
      return { format: 'typing', text: isCorrect ? question.acceptedReadings[0] : 'nununu' };
    case 'tiles':
      return { format: 'tiles', order: isCorrect ? question.puzzle.acceptedOrders[0] : [] };
    case 'writing':
      return { format: 'writing', isClean: isCorrect };
  }
}
