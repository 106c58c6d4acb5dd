/** Parses the structure of a city: its quests, districts, objects and the conditions between them. */
import { OBJECT_REACTIONS, type District, type QuestCondition } from '../../../src/data/types';
import { resolveWordId } from '../lexicon/vocabulary';
import {
  findChild,
  getChildText,
  indexByKey,
  listChildren,
  lookUpKey,
  parseOption,
  splitList,
} from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import type { CityScript } from '../sources';
import type { StoryContext } from './storyContext';

export interface QuestSource {
  id: string;
  node: OutlineNode;
  isHidden: boolean;
  stepNodes: OutlineNode[];
  afterQuestIds: string[];
}

export interface CityLayout {
  quests: QuestSource[];
  districts: District[];
  /** Talks and chats, by key. */
  conversationNodes: Map<string, OutlineNode>;
  signNodes: Map<string, OutlineNode>;
  /** By the value of an `after` entry: `quest first-steps`, `talk balloon`. */
  conditions: Map<string, QuestCondition>;
}

const NO_PREREQUISITES = 'nothing';

function parseQuests(root: OutlineNode, cityId: string): QuestSource[] {
  const nodesByKey = indexByKey(listChildren(root, 'quest', 'secret'));
  const requiredKeys = listChildren(root, 'quest').map(node => node.args[0]);

  function listPrerequisiteKeys(key: string, node: OutlineNode): string[] {
    const needsNode = findChild(node, 'needs');
    if (!needsNode) {
      const previousKey = requiredKeys[requiredKeys.indexOf(key) - 1];
      return previousKey ? [previousKey] : [];
    }
    return splitList(needsNode.fields[0]).filter(neededKey => {
      const neededNode =
        neededKey !== NO_PREREQUISITES && lookUpKey(needsNode, 'quest', neededKey, nodesByKey);
      if (neededNode && neededNode.keyword === 'secret' && node.keyword === 'quest') {
        reportError(needsNode, `A required quest cannot need the secret "${neededKey}".`);
      }
      return neededNode;
    });
  }

  return [...nodesByKey].map(([key, node]) => {
    const stepNodes = listChildren(node, 'talk', 'collect', 'write');
    const isHidden = node.keyword === 'secret';
    if (stepNodes.length === 0) {
      reportError(node, 'A quest needs at least one step.');
    } else if (isHidden && stepNodes[0].keyword !== 'talk') {
      reportError(node, 'The first step of a secret is its clue, so it must be a "talk".');
    }
    const afterQuestIds = listPrerequisiteKeys(key, node).map(other => `${cityId}.${other}`);
    return { id: `${cityId}.${key}`, node, isHidden, stepNodes, afterQuestIds };
  });
}

function indexConditions(quests: QuestSource[]): CityLayout['conditions'] {
  const conditions: CityLayout['conditions'] = new Map();
  for (const { id: questId, node, stepNodes } of quests) {
    conditions.set(`${node.keyword} ${node.args[0]}`, { questId, stepCount: stepNodes.length });
    stepNodes.forEach((stepNode, index) => {
      const name = `${stepNode.keyword} ${stepNode.args[0]}`;
      if (conditions.has(name)) {
        reportError(stepNode, `"${name}" is already a step of a quest.`);
      }
      conditions.set(name, { questId, stepCount: index + 1 });
    });
  }
  return conditions;
}

/** Parses the `after` child of `node`. */
export function parseCondition(
  node: OutlineNode,
  conditions: CityLayout['conditions'],
): QuestCondition | null {
  const afterNode = findChild(node, 'after');
  return (afterNode && lookUpKey(afterNode, 'step', afterNode.fields[0], conditions)) ?? null;
}

function parseDistrict(
  id: string,
  root: OutlineNode,
  conditions: CityLayout['conditions'],
  { city, people }: StoryContext,
): District {
  const signNode = findChild(root, 'sign');
  const characters = [...people.values()].map(person => person.character);
  return {
    id,
    cityId: city.cityId,
    name: getChildText(root, 'district'),
    condition: parseCondition(root, conditions),
    characterIds: characters.filter(({ districtId }) => districtId === id).map(person => person.id),
    objects: [...indexByKey(listChildren(root, 'object'))].map(([sprite, node]) => {
      const [word, reaction] = node.fields;
      return {
        id: `${id}.${sprite}`,
        sprite,
        itemId: resolveWordId(node, word, city.vocabulary),
        reaction: reaction ? parseOption(node, 'reaction', reaction, OBJECT_REACTIONS) : null,
        condition: parseCondition(node, conditions),
      };
    }),
    signId: signNode ? `${city.cityId}.${signNode.args[0]}` : null,
  };
}

export function parseLayout(script: CityScript, story: StoryContext): CityLayout {
  const quests = parseQuests(script.root, story.city.cityId);
  const conditions = indexConditions(quests);
  const roots = [...script.districts.values()];
  return {
    quests,
    conditions,
    districts: [...script.districts].map(([id, root]) =>
      parseDistrict(id, root, conditions, story),
    ),
    conversationNodes: indexByKey(roots.flatMap(root => listChildren(root, 'talk', 'chat'))),
    signNodes: indexByKey(roots.flatMap(root => listChildren(root, 'sign'))),
  };
}
