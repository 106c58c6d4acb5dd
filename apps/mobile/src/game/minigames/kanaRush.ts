/** Kana Rush: one kana after another, drawn from a shuffled deck. */
import type { Item } from '../../data/types';
import { shuffleArray } from '../../lib/random';
import { buildBasicQuestion } from '../questions/buildQuestion';
import type { ChoiceQuestion, QuestionContext } from '../questions/types';

export interface RushTurn {
  question: ChoiceQuestion;
  /** The kana that are asked before the pool is shuffled again. */
  deck: Item[];
}

/** Never asks the kana of `previous` again straight away. */
export function drawTurn(
  pool: readonly Item[],
  context: QuestionContext,
  previous?: RushTurn,
): RushTurn {
  const otherItems = pool.filter(other => other !== previous?.question.item);
  const [item, ...deck] = previous?.deck.length
    ? previous.deck
    : shuffleArray(otherItems, context.random);
  return { question: buildBasicQuestion(item, context), deck };
}
