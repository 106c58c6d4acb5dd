/** Compiles a conversation line by line, given what has been taught before it. */
import type { Conversation, DialogueLine } from '../../../src/data/types';
import { formatItemIds, readDisplayText } from '../checks/taughtChecks';
import type { TaughtIds } from '../context';
import { findChild, listChildren, listDescendants } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { ACTIVITY_KEYWORDS, compileActivity } from './compileActivity';
import { compileChoices } from './compileChoices';
import { compileLine } from './compileLine';
import { PLAYER_KEY, type Person } from './people';
import { lookUpPerson, type ConversationContext, type StoryContext } from './storyContext';

const MAX_NEW_WORDS_PER_CONVERSATION = 5;

interface ConversationOptions extends Pick<Conversation, 'kind' | 'condition'> {
  key: string;
  taughtIds: TaughtIds;
}

interface CompiledConversation {
  id: string;
  lines: DialogueLine[];
  /** What has been taught once the conversation has ended. */
  taughtIds: TaughtIds;
}

function listLineNodes(node: OutlineNode): OutlineNode[] {
  return node.children.filter(child => !['narrate', 'after', 'hint'].includes(child.keyword));
}

/** The person who is tapped: the one that the heading names, or else the first speaker. */
export function lookUpHost(node: OutlineNode, story: StoryContext): Person | undefined {
  const firstLineNode = listLineNodes(node).find(child => child.keyword !== PLAYER_KEY);
  return node.args[1] || !firstLineNode
    ? lookUpPerson(node, node.args[1] ?? '', story)
    : lookUpPerson(firstLineNode, firstLineNode.keyword, story);
}

function checkInteraction(node: OutlineNode, line: DialogueLine): void {
  const interactionCount = listChildren(node, ...ACTIVITY_KEYWORDS).length + (line.choices ? 1 : 0);
  if (interactionCount > 1) {
    reportError(node, 'A line may have only one question, lesson or keepsake.');
  }
  if (line.choices && line.prompt === null) {
    reportError(node, 'A line with answers needs "ask" or "listen".');
  }
  if (line.prompt !== null && interactionCount === 0) {
    reportError(node, 'The line has a prompt, but nothing to answer.');
  }
  if (line.isListening && line.newItemIds.length > 0) {
    reportError(node, `A listening line cannot introduce ${formatItemIds(line.newItemIds)}.`);
  }
}

function compileMainLine(
  node: OutlineNode,
  parent: OutlineNode,
  context: ConversationContext,
): DialogueLine {
  const spokenLine = compileLine(node, parent, context);
  const choices = compileChoices(node, context);
  const activityNode = findChild(node, ...ACTIVITY_KEYWORDS);
  const line = {
    ...spokenLine,
    isListening: findChild(node, 'listen') !== undefined,
    choices: choices.length > 0 ? choices.map(({ choice }) => choice) : null,
    activity: activityNode ? compileActivity(activityNode, context) : null,
    prompt: readDisplayText(findChild(node, 'ask', 'listen'), context.taughtIds) || null,
  };
  checkInteraction(node, line);
  context.tables.lines.push(line, ...choices.flatMap(({ reaction }) => reaction ?? []));
  return line;
}

function checkConversation(node: OutlineNode, { newWordIds }: ConversationContext): void {
  if (newWordIds.size > MAX_NEW_WORDS_PER_CONVERSATION) {
    reportError(
      node,
      `The conversation has ${newWordIds.size} new words (${formatItemIds(newWordIds)}). The limit is ${MAX_NEW_WORDS_PER_CONVERSATION}.`,
    );
  }
  const wrongNodes = listDescendants(node).filter(child => child.keyword === 'wrong');
  [node, ...wrongNodes].forEach(checkNarration);
}

function checkNarration(node: OutlineNode): void {
  const lineNodes = listLineNodes(node);
  node.children.forEach((child, index) => {
    if (child.keyword === 'narrate' && !lineNodes.includes(node.children[index + 1])) {
      reportError(child, 'This narration is unreachable: a spoken line must follow it.');
    }
  });
}

export function compileConversation(
  node: OutlineNode,
  { key, kind, condition, taughtIds }: ConversationOptions,
  story: StoryContext,
): CompiledConversation {
  const { cityId } = story.city;
  const id = `${cityId}.${key}`;
  const context: ConversationContext = {
    ...story,
    conversationId: id,
    taughtIds: new Set(taughtIds),
    newWordIds: new Set(),
    lineIds: new Set(),
  };
  const lines = listLineNodes(node).map(child => compileMainLine(child, node, context));
  lines.forEach((line, index) => {
    line.next = lines[index + 1]?.id ?? null;
  });
  checkConversation(node, context);
  story.tables.conversations.push({
    id,
    cityId,
    npcId: lookUpHost(node, story)?.character.id ?? '',
    title: readDisplayText(node, context.taughtIds),
    kind,
    condition,
    lineIds: lines.map(line => line.id),
  });
  return { id, lines, taughtIds: context.taughtIds };
}

/** The id has two dots (`tokyo.scene.arrival`), so that no authored key can collide with it. */
export function compileCutscene(
  node: OutlineNode,
  taughtIds: TaughtIds,
  story: StoryContext,
): CompiledConversation {
  const key = `scene.${node.keyword}`;
  return compileConversation(node, { key, kind: 'cutscene', condition: null, taughtIds }, story);
}
