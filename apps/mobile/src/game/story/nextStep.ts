/** What the quest panel tells the player to do, and where it points. */
import { getConversation } from '../../data/story';
import type { City, QuestStep } from '../../data/types';
import { findPendingArrivalId } from './exploration';
import type { CityFacts } from './facts';
import { listRequiredQuestStatuses, type QuestStatus } from './quests';

/** Something in a district that can be tapped. */
export interface SceneTarget {
  kind: 'person' | 'object' | 'sign' | 'gate';
  id: string;
  districtId: string;
}

export type NextStep =
  | { kind: 'arrival'; conversationId: string }
  | { kind: 'quest'; status: QuestStatus; step: QuestStep; target: SceneTarget }
  | { kind: 'boss'; target: SceneTarget }
  | { kind: 'cleared' };

export function getGateTarget({ bossId, districtIds }: City): SceneTarget {
  return { kind: 'gate', id: bossId, districtId: districtIds[districtIds.length - 1] };
}

export function getStepTarget({ type, targetId, objectId, districtId }: QuestStep): SceneTarget {
  if (objectId !== null) {
    return { kind: 'object', id: objectId, districtId };
  }
  return type === 'write'
    ? { kind: 'sign', id: targetId, districtId }
    : { kind: 'person', id: getConversation(targetId).npcId, districtId };
}

/** Prefers `trackedQuestId` among the active quests. Never returns a step of a hidden quest. */
export function getNextStep(
  city: City,
  facts: CityFacts,
  isCleared: boolean,
  trackedQuestId?: string,
): NextStep {
  const conversationId = findPendingArrivalId(city, facts);
  if (conversationId !== undefined) {
    return { kind: 'arrival', conversationId };
  }
  const active = listRequiredQuestStatuses(city, facts).filter(({ state }) => state === 'active');
  const status = active.find(({ quest }) => quest.id === trackedQuestId) ?? active.at(0);
  if (status) {
    const step = status.quest.steps[status.stepIndex];
    return { kind: 'quest', status, step, target: getStepTarget(step) };
  }
  return isCleared ? { kind: 'cleared' } : { kind: 'boss', target: getGateTarget(city) };
}

/** An object is left for the player to find, and a pan just after one would close its tooltip. */
export function findAutomaticGuideTarget(nextStep: NextStep): SceneTarget | null {
  if (nextStep.kind !== 'quest') {
    return nextStep.kind === 'boss' ? nextStep.target : null;
  }
  const { quest, stepIndex } = nextStep.status;
  const followsObject = quest.steps[stepIndex - 1]?.type === 'collect';
  return nextStep.target.kind === 'object' || followsObject ? null : nextStep.target;
}
