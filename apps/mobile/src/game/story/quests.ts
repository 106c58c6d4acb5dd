/** Derives quest progress from facts, so the order in which they came about does not matter. */
import { getQuest } from '../../data/story';
import type { City, Quest, QuestCondition, QuestStep } from '../../data/types';
import { getSum } from '../../lib/math';
import type { CityFacts } from './facts';

export const QUEST_STATES = ['locked', 'active', 'done'] as const;

export interface QuestProgress {
  questId: string;
  state: (typeof QUEST_STATES)[number];
  /** The index of the first step that is not done. */
  stepIndex: number;
}

export interface QuestStatus extends Omit<QuestProgress, 'questId'> {
  quest: Quest;
}

function isStepDone(step: QuestStep, facts: CityFacts): boolean {
  switch (step.type) {
    case 'talk':
    case 'answer':
      return facts.finishedConversationIds.includes(step.targetId);
    case 'collect':
      return facts.foundObjectIds.some(objectId => objectId === step.objectId);
    case 'write':
      return facts.paintedSignIds.includes(step.targetId);
  }
}

function countDoneSteps(quest: Quest, facts: CityFacts): number {
  const stepIndex = quest.steps.findIndex(step => !isStepDone(step, facts));
  return stepIndex === -1 ? quest.steps.length : stepIndex;
}

/** Facts never change in place. Without this, each condition walks every chain of earlier quests. */
const doneQuestCache = new WeakMap<CityFacts, Map<string, boolean>>();

function isQuestDone(questId: string, facts: CityFacts): boolean {
  const results = doneQuestCache.get(facts) ?? new Map<string, boolean>();
  doneQuestCache.set(facts, results);
  const isDone =
    results.get(questId) ??
    isConditionMet({ questId, stepCount: getQuest(questId).steps.length }, facts);
  results.set(questId, isDone);
  return isDone;
}

function isQuestOpen(quest: Quest, facts: CityFacts): boolean {
  return quest.afterQuestIds.every(questId => isQuestDone(questId, facts));
}

/** A null `condition` always holds. */
export function isConditionMet(condition: QuestCondition | null, facts: CityFacts): boolean {
  if (condition === null) {
    return true;
  }
  const quest = getQuest(condition.questId);
  return countDoneSteps(quest, facts) >= condition.stepCount && isQuestOpen(quest, facts);
}

/** A hidden quest is locked until its first step, the clue, is done. */
function getQuestStatus(quest: Quest, facts: CityFacts): QuestStatus {
  const stepIndex = countDoneSteps(quest, facts);
  if (!isQuestOpen(quest, facts) || (quest.hidden && stepIndex === 0)) {
    return { quest, state: 'locked', stepIndex: 0 };
  }
  return { quest, state: stepIndex === quest.steps.length ? 'done' : 'active', stepIndex };
}

export function listQuestStatuses(city: City, facts: CityFacts): QuestStatus[] {
  return city.questIds.map(questId => getQuestStatus(getQuest(questId), facts));
}

/** The quests that count for the castle gate and for the percentage. */
export function listRequiredQuestStatuses(city: City, facts: CityFacts): QuestStatus[] {
  return listQuestStatuses(city, facts).filter(({ quest }) => !quest.hidden);
}

/** The quests that keep the castle gate closed. */
export function listGateRequirements(city: City, facts: CityFacts): QuestStatus[] {
  return listRequiredQuestStatuses(city, facts).filter(({ state }) => state !== 'done');
}

export function isGateOpen(city: City, facts: CityFacts): boolean {
  return listGateRequirements(city, facts).length === 0;
}

/** The boss counts as one step, so only a cleared city reaches 100. */
export function getPercentDone(city: City, facts: CityFacts, isCleared: boolean): number {
  if (isCleared) {
    return 100;
  }
  const statuses = listRequiredQuestStatuses(city, facts);
  const doneCount = getSum(statuses.map(({ stepIndex }) => stepIndex));
  const stepCount = getSum(statuses.map(({ quest }) => quest.steps.length)) + 1;
  return Math.floor((100 * doneCount) / stepCount);
}
