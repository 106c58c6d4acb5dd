/** Finds examples in the first city, so that tests name no id or wording that an editor may change. */
import { getDistrict, getQuest, listCities } from '../src/data/story';
import type { Quest, QuestStep, SceneObject } from '../src/data/types';
import { getStepTarget, type SceneTarget } from '../src/game/story/nextStep';

export const [FIRST_CITY, SECOND_CITY] = listCities();

interface StepFixture {
  quest: Quest;
  step: QuestStep;
  target: SceneTarget;
  /** The stop point of `playStory` at which the step is due. */
  until: { questId: string; stepIndex: number };
}

/** The first step whose target is of `kind`, among the required quests or the hidden ones. */
export function getFirstStep(kind: SceneTarget['kind'], isHidden = false): StepFixture {
  for (const quest of FIRST_CITY.questIds.map(getQuest)) {
    const stepIndex = quest.steps.findIndex(step => getStepTarget(step).kind === kind);
    if (quest.hidden === isHidden && stepIndex !== -1) {
      const step = quest.steps[stepIndex];
      return { quest, step, target: getStepTarget(step), until: { questId: quest.id, stepIndex } };
    }
  }
  throw new RangeError(`getFirstStep: no step with kind "${kind}" and isHidden ${isHidden}`);
}

export function getTargetObject({ id, districtId }: SceneTarget): SceneObject {
  const object = getDistrict(districtId).objects.find(candidate => candidate.id === id);
  if (!object) {
    throw new RangeError(`getTargetObject: district "${districtId}" has no object "${id}"`);
  }
  return object;
}
