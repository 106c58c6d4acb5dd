/** What is said in a conversation: its lines, and the player's Japanese answers. */
import { findItem } from '../../data/items';
import {
  PLAYER_ID,
  type DialogueLine,
  type Expression,
  type Sentence,
  type WordItem,
} from '../../data/types';

export interface Utterance {
  /** A character id, or `PLAYER_ID`. */
  speakerId: string;
  expression: Expression;
  narration: string | null;
  sentence: Sentence;
  newItemIds: readonly string[];
}

/** One array, so that two utterances of the same reply give a component equal props. */
const NO_ITEM_IDS: readonly string[] = [];

export function createLineUtterance(line: DialogueLine): Utterance {
  const { npcId, expression, narration, newItemIds } = line;
  return { speakerId: npcId, expression, narration, sentence: line, newItemIds };
}

export function createReplyUtterance(sentence: Sentence, isCorrect: boolean): Utterance {
  const expression = isCorrect ? 'happy' : 'neutral';
  return { speakerId: PLAYER_ID, expression, narration: null, sentence, newItemIds: NO_ITEM_IDS };
}

function findCorrectReply({ choices, activity }: DialogueLine): Sentence | null {
  if (activity?.kind === 'tiles') {
    return activity.puzzle.sentence;
  }
  if (activity?.kind === 'write') {
    return activity.answer;
  }
  return choices?.find(choice => choice.correct)?.sentence ?? null;
}

/** The transcript of `lines` when every question is answered correctly. */
export function listUtterances(lines: readonly DialogueLine[]): Utterance[] {
  return lines.flatMap(line => {
    const reply = findCorrectReply(line);
    const utterance = createLineUtterance(line);
    return reply ? [utterance, createReplyUtterance(reply, true)] : [utterance];
  });
}

/** Each word once, in the order spoken. */
export function listSpokenWords(utterances: readonly Utterance[]): WordItem[] {
  const itemIds = new Set(utterances.flatMap(({ sentence }) => sentence.itemIds));
  return Array.from(itemIds, findItem).filter(item => item?.kind === 'word');
}
