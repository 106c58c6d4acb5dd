/** Rules of a tile puzzle. An order is a list of indexes into `puzzle.tiles`. */
import type { Activity, Sentence, TilePuzzle } from '../../data/types';
import { shuffleArray, type RandomSource } from '../../lib/random';
import { joinTokenTexts } from './spelling';

export type TileActivity = Extract<Activity, { kind: 'tiles' }>;

/** Bounds the search, because every order of some puzzles is accepted. */
const MAX_SHUFFLE_COUNT = 30;

/** Compares by text, so that identical tiles are interchangeable. */
export function isAcceptedOrder(puzzle: TilePuzzle, order: readonly number[]): boolean {
  const texts = puzzle.tiles.map(joinTokenTexts);
  return puzzle.acceptedOrders.some(
    acceptedOrder =>
      acceptedOrder.length === order.length &&
      acceptedOrder.every((tileIndex, position) => texts[tileIndex] === texts[order[position]]),
  );
}

/** The sentence that an accepted `order` spells, with its own punctuation and clip. */
export function getBuiltSentence(
  { puzzle, alternatives }: TileActivity,
  order: readonly number[],
): Sentence {
  const builtText = joinTokenTexts(order.flatMap(tileIndex => puzzle.tiles[tileIndex]));
  const alternative = alternatives.find(
    ({ tokens }) =>
      joinTokenTexts(tokens.filter(token => token.kind !== 'punctuation')) === builtText,
  );
  return alternative ?? puzzle.sentence;
}

/** Orders the bank so that its first tiles do not spell an answer. */
export function shuffleTiles(puzzle: TilePuzzle, random: RandomSource): number[] {
  let order = puzzle.tiles.map((_, tileIndex) => tileIndex);
  for (let shuffleCount = 0; shuffleCount < MAX_SHUFFLE_COUNT; shuffleCount++) {
    order = shuffleArray(order, random);
    if (!startsWithAnswer(puzzle, order)) {
      break;
    }
  }
  return order;
}

function startsWithAnswer(puzzle: TilePuzzle, order: readonly number[]): boolean {
  return puzzle.acceptedOrders.some(({ length }) =>
    isAcceptedOrder(puzzle, order.slice(0, length)),
  );
}
