/** Finds the conversation, object or sign that a quest step names. */
import type { District, QuestCondition, QuestStep } from '../../../src/data/types';
import { hasQuestion } from '../../../src/game/dialogue/hasQuestion';
import { NARRATOR_VOICE } from '../../voice/voices';
import { readDisplayText } from '../checks/taughtChecks';
import type { TaughtIds } from '../context';
import { lookUpKey } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { describeUnknown } from '../outline/suggestions';
import { listGlyphs } from '../sentences/renderSentence';
import { compileAnswer } from './compileChoices';
import { compileConversation, lookUpHost } from './compileConversation';
import type { CityLayout } from './parseLayout';
import type { StoryContext } from './storyContext';

interface CompiledTarget extends Pick<QuestStep, 'type' | 'targetId' | 'objectId'> {
  /** What has been taught once the step is done. */
  taughtIds: TaughtIds;
}

interface StepTarget {
  districtId: string;
  /** What must hold before the player can get to the target. */
  accessConditions: (QuestCondition | null)[];
  compileTarget: (condition: QuestCondition, taughtIds: TaughtIds) => CompiledTarget;
}

type StepResolver = (
  stepNode: OutlineNode,
  layout: CityLayout,
  story: StoryContext,
) => StepTarget | undefined;

/** Returns the district in which the player starts the conversation `node`. */
export function findHostDistrict(
  node: OutlineNode,
  layout: CityLayout,
  story: StoryContext,
): District | undefined {
  const host = lookUpHost(node, story)?.character;
  if (host?.districtId === null) {
    reportError(node, `The conversation is unreachable: ${host.name} stands in no district.`);
  }
  return layout.districts.find(district => district.id === host?.districtId);
}

const resolveTalk: StepResolver = (stepNode, layout, story) => {
  const [key] = stepNode.args;
  const talkNodes = [...layout.conversationNodes].filter(([, node]) => node.keyword === 'talk');
  const node = lookUpKey(stepNode, 'talk', key, new Map(talkNodes));
  if (!node) {
    return undefined;
  }
  const district = findHostDistrict(node, layout, story);
  return {
    districtId: district?.id ?? '',
    accessConditions: [district?.condition ?? null],
    compileTarget: (condition, initialIds) => {
      const options = { key, kind: 'quest' as const, condition, taughtIds: initialIds };
      const { id, lines, taughtIds } = compileConversation(node, options, story);
      const type = lines.some(hasQuestion) ? 'answer' : 'talk';
      return { type, targetId: id, objectId: null, taughtIds };
    },
  };
};

const resolveObject: StepResolver = (stepNode, layout) => {
  const [key] = stepNode.args;
  const placements = layout.districts.flatMap(district =>
    district.objects.map(object => ({ district, object })),
  );
  const matches = placements.filter(placement => placement.object.id.endsWith(`.${key}`));
  if (matches.length === 0) {
    const sprites = placements.map(placement => placement.object.sprite);
    reportError(stepNode, describeUnknown('object', key, sprites));
    return undefined;
  }
  if (matches.length > 1) {
    reportError(stepNode, `Several districts have "${key}". Write <district>.${key}.`);
  }
  const [{ district, object }] = matches;
  return {
    districtId: district.id,
    accessConditions: [district.condition, object.condition],
    compileTarget: (_condition, taughtIds) => ({
      type: 'collect',
      targetId: object.itemId,
      objectId: object.id,
      taughtIds: new Set([...taughtIds, object.itemId]),
    }),
  };
};

const resolveSign: StepResolver = (stepNode, layout, { city, tables }) => {
  const [key] = stepNode.args;
  const id = `${city.cityId}.${key}`;
  const node = lookUpKey(stepNode, 'sign', key, layout.signNodes);
  const district = layout.districts.find(candidate => candidate.signId === id);
  if (!node || !district) {
    return undefined;
  }
  const districtId = district.id;
  return {
    districtId,
    accessConditions: [district.condition],
    compileTarget: (condition, taughtIds) => {
      const title = readDisplayText(node, taughtIds);
      const text = compileAnswer(node, { city, taughtIds }, NARRATOR_VOICE);
      tables.signs.push({ id, districtId, title, text, glyphs: listGlyphs(text), condition });
      return { type: 'write', targetId: id, objectId: null, taughtIds };
    },
  };
};

/** By the keyword of the step. */
export const STEP_RESOLVERS: Record<string, StepResolver> = {
  talk: resolveTalk,
  collect: resolveObject,
  write: resolveSign,
};
