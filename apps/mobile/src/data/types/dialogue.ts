/** Built form of conversations, their lines and the lessons inside them. */
import type { Expression } from './look';
import type { Sentence, TilePuzzle } from './sentence';
import type { SetPieceRound } from './setPieces';

/** `DialogueLine.npcId` of a line that the player speaks. */
export const PLAYER_ID = 'player';

/** Holds once the quest is open and its first `stepCount` steps are done. */
export interface QuestCondition {
  questId: string;
  stepCount: number;
}

export interface Choice {
  text: string;
  correct: boolean;
  /** Why a wrong answer is wrong. Empty for the correct one. */
  hint: string;
  /** The voiced Japanese of the answer; null when the answer is in English. */
  sentence: Sentence | null;
  /** The line that plays out a wrong answer, before its hint. */
  reactionLineId: string | null;
}

/** What the player does after a line, other than picking a choice. */
export type Activity =
  | { kind: 'lesson'; lessonId: string }
  /** `alternatives` are the sentences that the puzzle's other accepted orders spell. */
  | { kind: 'tiles'; puzzle: TilePuzzle; alternatives: Sentence[]; hint: string }
  | { kind: 'write'; answer: Sentence; glyphs: string[] }
  | { kind: 'set-piece'; round: SetPieceRound; hint: string }
  | { kind: 'receive'; keepsake: 'brush' | 'letter' | 'seal-book' };

export interface DialogueLine extends Sentence {
  id: string;
  conversationId: string;
  /** The speaker: a character id, or `PLAYER_ID`. */
  npcId: string;
  expression: Expression;
  /** English stage direction, shown above the line. */
  narration: string | null;
  /** Words and grammar points that this line introduces. */
  newItemIds: string[];
  /** English instruction for `choices` or `activity`. */
  prompt: string | null;
  /** The text stays hidden until the player has answered. */
  isListening: boolean;
  choices: Choice[] | null;
  activity: Activity | null;
  next: string | null;
}

export interface Conversation {
  id: string;
  cityId: string;
  /** The character who is tapped to start it. Others may speak in it too. */
  npcId: string;
  title: string;
  /** A quest step, optional small talk, or a scene that the game starts (arrival, boss, ending). */
  kind: 'quest' | 'chat' | 'cutscene';
  condition: QuestCondition | null;
  /** The main sequence, without the reactions to wrong answers. */
  lineIds: string[];
}

export interface Lesson {
  id: string;
  cityId: string;
  title: string;
  /** Plain-English steps shown first. A rule lesson (゛, small kana, long vowels) always has them. */
  explanation: string[];
  /** Up to five kana or three kanji to hear, watch and trace. */
  itemIds: string[];
  /** Kana that follow from a rule and are collected without tracing: ざ with さ, once ゛ is known. */
  derivedItemIds: string[];
  /** Real words to read at the end, spelled only with what has been taught. */
  readingWords: Sentence[];
}
