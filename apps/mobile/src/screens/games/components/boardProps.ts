/** What a round hands to the board of either minigame. */
import type { Item } from '../../../data/types';
import type { QuestionContext } from '../../../game/questions/types';

export interface BoardProps {
  pool: readonly Item[];
  context: QuestionContext;
  onAnswer(isCorrect: boolean): void;
}
