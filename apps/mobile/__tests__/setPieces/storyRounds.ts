/** Finds the story's set-piece rounds, and lists the taps that answer each one. */
import { getLine, listCities } from '../../src/data/story';
import { ROOM_LOCATIONS, STREET_MOVES, type SetPieceRound } from '../../src/data/types';
import { DENOMINATIONS, type Denomination } from '../../src/game/setPieces/coins';
import type { Rounds, StageName } from '../../src/game/setPieces/rounds';
import { listStoryConversations } from '../../src/game/story/conversations';

export const STAGE_NAMES: StageName[] = [
  'coins',
  'menu',
  'room',
  'streets',
  'comedy',
  'clinic',
  'gifts',
];

export function listStoryRounds<Name extends StageName>(stage: Name) {
  const conversations = listCities().flatMap(city => listStoryConversations(city.id));
  return conversations.flatMap(({ id: conversationId, lineIds }) =>
    lineIds.map(getLine).flatMap((line, lineIndex) => {
      if (line.activity?.kind !== 'set-piece' || line.activity.round.stage !== stage) {
        return [];
      }
      const { round, hint } = line.activity;
      return [{ conversationId, lineIndex, line, hint, round: round as Rounds[Name] }];
    }),
  );
}

/** The fewest pieces that add up to `yen`. */
export function splitIntoPieces(yen: number): Denomination[] {
  const largest = DENOMINATIONS.filter(denomination => denomination <= yen).at(-1);
  return largest ? [largest, ...splitIntoPieces(yen - largest)] : [];
}

/** The test ids to tap, in order, on a stage in its initial state. */
export function listAnswerTaps(round: SetPieceRound, answer: 'correct' | 'wrong'): string[] {
  function pickOption<Option>(options: readonly Option[], expected: Option) {
    return options.find(option => (option === expected) === (answer === 'correct'));
  }
  switch (round.stage) {
    case 'coins': {
      const pieces = [...splitIntoPieces(round.priceYen), ...(answer === 'wrong' ? [1] : [])];
      return [...pieces.map(piece => `wallet-${piece}`), 'pay'];
    }
    case 'menu': {
      const itemIds = round.dishes.map(dish => dish.itemId);
      return [`dish-${pickOption(itemIds, round.expectedItemId)}`];
    }
    case 'room':
      return [`location-${pickOption(ROOM_LOCATIONS, round.expectedLocation)}`];
    case 'streets': {
      const lastMove = pickOption(STREET_MOVES, round.expectedMoves.at(-1));
      return [...round.expectedMoves.slice(0, -1), lastMove].map(move => `move-${move}`);
    }
    case 'comedy':
      return [`sentence-card-${pickOption([...round.cards.keys()], round.expectedCardIndex)}`];
    case 'clinic': {
      const expectedIndex = round.complaints.findIndex(({ part }) => part === round.expectedPart);
      return [`sentence-card-${pickOption([...round.complaints.keys()], expectedIndex)}`];
    }
    case 'gifts': {
      const recipientId = pickOption(round.recipientIds, round.expectedRecipientId);
      return [`gift-${round.expectedItemId}`, `recipient-${recipientId}`, 'give'];
    }
  }
}

/** The test ids that correct the wrong answer of `listAnswerTaps`. A retry keeps the tray. */
export function listRetryTaps(round: SetPieceRound): string[] {
  return round.stage === 'coins' ? ['tray-1', 'pay'] : listAnswerTaps(round, 'correct');
}
