/** Compiles the script of one city into `story.tables`, in the order in which it is taught. */
import type { Character, Ending } from '../../../src/data/types';
import { recordIntroduction, type TaughtIds } from '../context';
import { findChild, listChildren } from '../outline/nodes';
import { reportError } from '../outline/parseOutline';
import type { CityScript } from '../sources';
import { compileConversation, compileCutscene } from './compileConversation';
import { compileBoss, compileEnding } from './compileFinale';
import { parseCondition, parseLayout, type CityLayout } from './parseLayout';
import type { Person } from './people';
import { getCompletion, QuestGraph } from './questGraph';
import { findHostDistrict } from './resolveStep';
import type { StoryContext } from './storyContext';

interface CompiledStory {
  arrivalConversationId: string | null;
  /** What has been taught at the castle gate, in teaching order. */
  gateIds: TaughtIds;
  ending: Ending | null;
}

function compileChats(layout: CityLayout, graph: QuestGraph, story: StoryContext): void {
  for (const [key, node] of layout.conversationNodes) {
    if (node.keyword === 'chat') {
      const condition = parseCondition(node, layout.conditions);
      const districtCondition = findHostDistrict(node, layout, story)?.condition ?? null;
      const taughtIds = graph.getTaughtIds([condition, districtCondition]);
      compileConversation(node, { key, kind: 'chat', condition, taughtIds }, story);
    }
  }
}

function recordObjectWords(layout: CityLayout, graph: QuestGraph, { city }: StoryContext): void {
  for (const district of layout.districts) {
    for (const { itemId, condition } of district.objects) {
      recordIntroduction(city, itemId, graph.getTaughtIds([district.condition, condition]));
    }
  }
}

function checkStepTargetsReachable({ conversationNodes, signNodes, conditions }: CityLayout): void {
  for (const [key, node] of [...conversationNodes, ...signNodes]) {
    const step = `${node.keyword === 'sign' ? 'write' : 'talk'} ${key}`;
    if (node.keyword !== 'chat' && !conditions.has(step)) {
      reportError(node, `This ${node.keyword} is unreachable: no quest has the step "${step}".`);
    }
  }
}

/** A reaction does not count, since a player who answers correctly never hears it. */
function checkOptionalWordsReachable({ city, tables }: StoryContext): void {
  const mainLineIds = new Set(tables.conversations.flatMap(conversation => conversation.lineIds));
  const reachableIds = new Set([
    ...tables.lines.flatMap(line => (mainLineIds.has(line.id) ? line.itemIds : [])),
    ...tables.districts.flatMap(district => district.objects.map(object => object.itemId)),
  ]);
  for (const { id, node, spelling, flags } of city.lexicon.words) {
    if (flags.includes('optional') && !reachableIds.has(id)) {
      reportError(node, `${spelling} is unreachable: no line or object of this city gives it.`);
    }
  }
}

function compileCharacter({ node, character }: Person, { tables }: StoryContext): Character {
  const { id, name, districtId } = character;
  const dialogueIds = tables.lines.filter(line => line.npcId === id).map(line => line.id);
  const conversationIds = tables.conversations
    .filter(({ npcId, kind }) => npcId === id && kind !== 'cutscene')
    .map(conversation => conversation.id);
  if (dialogueIds.length === 0) {
    reportError(node, `${name} is unreachable: they speak no line.`);
  } else if (districtId !== null && conversationIds.length === 0) {
    reportError(node, `Tapping ${name} starts no conversation. Give them a "chat".`);
  }
  return { ...character, dialogueIds, conversationIds };
}

export function compileStory(script: CityScript, story: StoryContext): CompiledStory {
  const { city, tables } = story;
  const layout = parseLayout(script, story);
  const arrivalNode = findChild(script.root, 'arrival');
  const arrival = arrivalNode && compileCutscene(arrivalNode, city.initialTaughtIds, story);
  const graph = new QuestGraph(layout, story, arrival?.taughtIds ?? city.initialTaughtIds);
  const requiredQuests = layout.quests.filter(quest => !quest.isHidden);
  const gateIds = graph.getTaughtIds(requiredQuests.map(getCompletion));

  tables.districts = layout.districts;
  tables.quests = layout.quests.map(quest => graph.compileQuest(quest));
  compileChats(layout, graph, story);
  recordObjectWords(layout, graph, story);
  checkStepTargetsReachable(layout);
  tables.bosses = listChildren(script.root, 'boss').map(node => compileBoss(node, gateIds, story));
  const endingNode = findChild(script.root, 'ending');
  const ending = endingNode ? compileEnding(endingNode, gateIds, story) : null;
  if (tables.bosses.length > 0) {
    checkOptionalWordsReachable(story);
  }
  tables.characters = [...story.people.values()].map(person => compileCharacter(person, story));
  return { arrivalConversationId: arrival?.id ?? null, gateIds, ending };
}
