/** Compiles the spoken part of a dialogue line, and tracks what it teaches. */
import { EXPRESSIONS, PLAYER_ID, type DialogueLine } from '../../../src/data/types';
import { PLAYER_VOICE } from '../../voice/voices';
import { formatItemIds, readDisplayText } from '../checks/taughtChecks';
import { recordIntroduction } from '../context';
import { findChild, lookUpKey, parseOption } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { hashTokens, renderSentence } from '../sentences/renderSentence';
import { resolveSentence } from '../sentences/resolveSentence';
import { PLAYER_KEY } from './people';
import { lookUpPerson, type ConversationContext } from './storyContext';

const MAX_NEW_WORDS_PER_LINE = 2;

function findTaughtGrammarId(
  node: OutlineNode,
  itemIds: string[],
  { city }: ConversationContext,
): string | undefined {
  const teachNode = findChild(node, 'teach');
  const { grammarByKey } = city.vocabulary;
  const grammar = teachNode && lookUpKey(teachNode, 'grammar', teachNode.fields[0], grammarByKey);
  if (grammar && !itemIds.includes(grammar.id)) {
    reportError(node, `The line teaches "${grammar.key}" but does not use it.`);
  }
  return grammar?.id;
}

/** A word is introduced by its first use. A grammar point needs `teach`, which opens its card. */
function introduceItems(
  node: OutlineNode,
  itemIds: string[],
  context: ConversationContext,
): string[] {
  const newItemIds = itemIds.filter(id => !context.taughtIds.has(id));
  const newWordIds = newItemIds.filter(id => id.startsWith('word:'));
  if (newWordIds.length > MAX_NEW_WORDS_PER_LINE) {
    reportError(
      node,
      `The line has ${newWordIds.length} new words (${formatItemIds(newWordIds)}). The limit is ${MAX_NEW_WORDS_PER_LINE}.`,
    );
  }
  const taughtGrammarId = findTaughtGrammarId(node, itemIds, context);
  for (const id of newItemIds) {
    if (newWordIds.includes(id)) {
      context.newWordIds.add(id);
    } else if (id !== taughtGrammarId) {
      reportError(
        node,
        `The grammar point "${formatItemIds([id])}" is used before a line with "teach" has taught it.`,
      );
    }
    recordIntroduction(context.city, id, context.taughtIds);
    context.taughtIds.add(id);
  }
  return newItemIds;
}

/** A speaker who repeats a line in one conversation gets a numbered id. */
function reserveLineId(hash: string, { conversationId, lineIds }: ConversationContext): string {
  let id = `${conversationId}.${hash}`;
  for (let occurrence = 2; lineIds.has(id); occurrence++) {
    id = `${conversationId}.${hash}-${occurrence}`;
  }
  lineIds.add(id);
  return id;
}

/** The narration is the `narrate` entry just above `node` among the children of `parent`. */
export function compileLine(
  node: OutlineNode,
  parent: OutlineNode,
  context: ConversationContext,
): DialogueLine {
  const [japanese, english] = node.fields;
  const speaker =
    node.keyword === PLAYER_KEY ? undefined : lookUpPerson(node, node.keyword, context);
  const npcId = speaker?.character.id ?? PLAYER_ID;
  const tokens = resolveSentence(node, japanese, context.city.vocabulary);
  const voice = speaker?.voice ?? PLAYER_VOICE;
  const sentence = renderSentence(node.source, tokens, english, { ...context, voice });
  const previousNode = parent.children[parent.children.indexOf(node) - 1];
  const hasNarration = previousNode?.keyword === 'narrate';
  return {
    id: reserveLineId(hashTokens(npcId, tokens), context),
    conversationId: context.conversationId,
    npcId,
    ...sentence,
    expression: parseOption(node, 'expression', node.args[0] ?? 'neutral', EXPRESSIONS),
    narration: hasNarration ? readDisplayText(previousNode, context.taughtIds) : null,
    newItemIds: introduceItems(node, sentence.itemIds, context),
    prompt: null,
    isListening: false,
    choices: null,
    activity: null,
    next: null,
  };
}
