/** Rounds of the set pieces: scenes that are played on a stage instead of answered from a list. */
import type { Sentence } from './sentence';

export const ROOM_LOCATIONS = [
  'on-desk',
  'under-desk',
  'on-chair',
  'under-chair',
  'in-box',
  'on-box',
  'in-bag',
  'in-front-of-tv',
  'behind-tv',
] as const;

export const STREET_MOVES = ['straight', 'left', 'right'] as const;

export const BODY_PARTS = [
  'head',
  'eye',
  'ear',
  'tooth',
  'throat',
  'stomach',
  'hand',
  'leg',
] as const;

export type RoomLocation = (typeof ROOM_LOCATIONS)[number];
export type StreetMove = (typeof STREET_MOVES)[number];
export type BodyPart = (typeof BODY_PARTS)[number];

export type SetPieceRound =
  /** Put exactly `priceYen` on the tray for the word `itemId`. */
  | { stage: 'coins'; itemId: string; priceYen: number }
  /** Order from a text-only menu. The player says `order`, and that dish arrives. */
  | { stage: 'menu'; dishes: { itemId: string; order: Sentence }[]; expectedItemId: string }
  /** Find the word `itemId` in a room, from the spoken line alone. */
  | { stage: 'room'; itemId: string; expectedLocation: RoomLocation }
  /** Walk a street grid to the word `itemId`. Each move turns, if at all, then goes one block. */
  | { stage: 'streets'; itemId: string; expectedMoves: StreetMove[] }
  /** Hold up the cue card that `partnerId` must answer the line with. */
  | { stage: 'comedy'; partnerId: string; cards: Sentence[]; expectedCardIndex: number }
  /** `patientId` shows where it hurts. The player tells the doctor, who treats the part named. */
  | {
      stage: 'clinic';
      patientId: string;
      complaints: { part: BodyPart; sentence: Sentence }[];
      expectedPart: BodyPart;
    }
  /** Carry one of the words `itemIds` to one of the characters `recipientIds`. */
  | {
      stage: 'gifts';
      itemIds: string[];
      recipientIds: string[];
      expectedItemId: string;
      expectedRecipientId: string;
    };
