/** What the player answers on each stage, and whether that answer is correct. */
import type { BodyPart, RoomLocation, SetPieceRound, StreetMove } from '../../data/types';
import { gradePayment, type Tray } from './coins';
import { reachesDestination } from './streets';

export type StageName = SetPieceRound['stage'];
export type Rounds = { [Round in SetPieceRound as Round['stage']]: Round };

export interface StageAnswers {
  coins: { tray: Tray };
  menu: { itemId: string };
  room: { location: RoomLocation };
  streets: { moves: readonly StreetMove[] };
  comedy: { cardIndex: number };
  clinic: { part: BodyPart };
  gifts: { itemId: string; recipientId: string };
}

const GRADERS: {
  [Name in StageName]: (round: Rounds[Name], answer: StageAnswers[Name]) => boolean;
} = {
  coins: (round, { tray }) => gradePayment(tray, round.priceYen) === 'exact',
  menu: (round, { itemId }) => itemId === round.expectedItemId,
  room: (round, { location }) => location === round.expectedLocation,
  streets: (round, { moves }) => reachesDestination(moves, round.expectedMoves),
  comedy: (round, { cardIndex }) => cardIndex === round.expectedCardIndex,
  clinic: (round, { part }) => part === round.expectedPart,
  gifts: (round, { itemId, recipientId }) =>
    itemId === round.expectedItemId && recipientId === round.expectedRecipientId,
};

export function isCorrectAnswer<Name extends StageName>(
  round: Rounds[Name] & { stage: Name },
  answer: StageAnswers[Name],
): boolean {
  const stage: Name = round.stage;
  return GRADERS[stage](round, answer);
}
