import type { Question, QuestionResponse } from '../../src/game/questions/types';

export function createResponse(question: Question, isCorrect: boolean): QuestionResponse {
  if (question.format !== 'choice') {
    return { format: 'writing', isClean: isCorrect };
  }
  const offset = isCorrect ? 0 : 1;
  return {
    format: 'choice',
    choiceIndex: (question.correctIndex + offset) % question.choices.length,
  };
}
