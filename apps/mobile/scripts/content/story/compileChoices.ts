/** Compiles the `right` and `wrong` answers of a line, and what each wrong one plays out. */
import type { Choice, DialogueLine, Sentence } from '../../../src/data/types';
import { PLAYER_VOICE, type Voice } from '../../voice/voices';
import { checkAnswerTaught, readDisplayText } from '../checks/taughtChecks';
import { findChild, listChildren } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { renderSentence, type SentenceContext } from '../sentences/renderSentence';
import { resolveSentence } from '../sentences/resolveSentence';
import { compileLine } from './compileLine';
import type { ConversationContext } from './storyContext';

const MIN_CHOICE_COUNT = 2;
const MAX_CHOICE_COUNT = 4;
const JAPANESE_CHARACTER = /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u;

interface CompiledChoice {
  choice: Choice;
  reaction: DialogueLine | undefined;
}

/** Compiles Japanese that the player must read unaided, from the last two fields of `node`. */
export function compileAnswer(
  node: OutlineNode,
  { city, taughtIds }: Omit<SentenceContext, 'voice'>,
  voice: Voice = PLAYER_VOICE,
): Sentence {
  const [japanese, english] = node.fields.slice(-2);
  const tokens = resolveSentence(node, japanese, city.vocabulary);
  const sentence = renderSentence(node.source, tokens, english, { city, taughtIds, voice });
  checkAnswerTaught(node, sentence, taughtIds);
  return sentence;
}

function compileChoice(node: OutlineNode, context: ConversationContext): CompiledChoice {
  const sentence = node.fields[1] ? compileAnswer(node, context) : null;
  if (!sentence && JAPANESE_CHARACTER.test(node.fields[0])) {
    reportError(node, 'A Japanese answer needs its translation: "japanese | english".');
  }
  const reactionNode = node.children.find(child => !['hint', 'narrate'].includes(child.keyword));
  // A player who answers correctly skips the reaction, so later lines cannot rely on it.
  const reactionContext = { ...context, taughtIds: new Set(context.taughtIds) };
  const reaction = reactionNode && compileLine(reactionNode, node, reactionContext);
  const choice = {
    text: sentence?.jp ?? node.fields[0],
    correct: node.keyword === 'right',
    hint: readDisplayText(findChild(node, 'hint'), context.taughtIds),
    sentence,
    reactionLineId: reaction?.id ?? null,
  };
  return { choice, reaction };
}

export function compileChoices(line: OutlineNode, context: ConversationContext): CompiledChoice[] {
  const choices = listChildren(line, 'right', 'wrong').map(node => compileChoice(node, context));
  if (choices.length === 0) {
    return [];
  }
  const correctCount = listChildren(line, 'right').length;
  if (correctCount !== 1) {
    reportError(line, `Expected exactly one "right" answer, found ${correctCount}.`);
  }
  if (choices.length < MIN_CHOICE_COUNT || choices.length > MAX_CHOICE_COUNT) {
    const range = `${MIN_CHOICE_COUNT} to ${MAX_CHOICE_COUNT}`;
    reportError(line, `Expected ${range} answers, found ${choices.length}.`);
  }
  if (new Set(choices.map(({ choice }) => choice.text)).size < choices.length) {
    reportError(line, 'Two answers are displayed with the same text.');
  }
  return choices;
}
