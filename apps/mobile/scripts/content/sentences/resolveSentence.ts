/** Resolves each word of an authored sentence to a dictionary item, a name or a number. */
import { PLAYER_NAME_PLACEHOLDER } from '../../../src/data/types';
import type { Vocabulary } from '../lexicon/types';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { describeUnknownWord } from './describeUnknownWord';
import { matchPatterns, type PatternRole, type Slot } from './matchPatterns';
import { createToken, type ResolvedToken } from './resolvedToken';
import { createSlots, resolveLexeme } from './resolveLexeme';
import { isPunctuation, splitSentence, type Chunk } from './splitSentence';

const OPENING_MARKS = ['「', '『'];
const PHRASE_ENDING_MARKS = ['。', '、', '！', '？', '…'];
const PLAYER_NAME_TEXT = '〇〇';

function resolveFixedText({ text }: Chunk, roles: PatternRole[]): ResolvedToken | undefined {
  if (text === PLAYER_NAME_PLACEHOLDER) {
    const form = { spelling: PLAYER_NAME_TEXT, reading: PLAYER_NAME_TEXT };
    return createToken(form, { kind: 'player-name' });
  }
  if (isPunctuation(text)) {
    const startsPhrase = OPENING_MARKS.includes(text);
    return createToken({ spelling: text, reading: text }, { kind: 'punctuation', startsPhrase });
  }
  for (const { element, grammarId } of roles) {
    if (element.kind === 'text') {
      return createToken(element, { itemId: grammarId, isParticle: true, startsPhrase: false });
    }
  }
  return undefined;
}

function isPhraseStart(token: ResolvedToken, chunk: Chunk, previous?: ResolvedToken): boolean {
  if (!previous) {
    return true;
  }
  if (chunk.joinsPrevious || OPENING_MARKS.includes(previous.spelling)) {
    return false;
  }
  const followsMark =
    token.kind !== 'punctuation' && PHRASE_ENDING_MARKS.includes(previous.spelling);
  return token.startsPhrase || chunk.joinsNext || followsMark;
}

/** `allowsUntaughtForms` is for words that are cited, not used: table rows and reading practice. */
export function resolveSentence(
  node: OutlineNode,
  japanese: string,
  vocabulary: Vocabulary,
  { allowsUntaughtForms = false } = {},
): ResolvedToken[] {
  const chunks = splitSentence(japanese);
  const slots = createSlots(node, chunks, vocabulary);
  const roles = matchPatterns(node, slots, vocabulary);

  function resolveWord(slot: Slot, slotRoles: PatternRole[]): ResolvedToken {
    if (slot.candidates.length > 0) {
      return resolveLexeme(node, slot, slotRoles, vocabulary, allowsUntaughtForms);
    }
    reportError(node, describeUnknownWord(slot.chunk, vocabulary));
    return createToken({ spelling: slot.chunk.text, reading: slot.chunk.text });
  }

  const tokens = slots.map(
    (slot, index) => resolveFixedText(slot.chunk, roles[index]) ?? resolveWord(slot, roles[index]),
  );
  return tokens.map((token, index) => ({
    ...token,
    startsPhrase: isPhraseStart(token, chunks[index], tokens[index - 1]),
    isSpokenFromKana: chunks[index].isSpokenFromKana,
  }));
}
