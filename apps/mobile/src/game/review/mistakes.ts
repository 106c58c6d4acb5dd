/** What a player gets wrong about an item: in which skills, and which items they take it for. */
import type { Skill } from '../questions/questionTypes';

/** A miss takes this many right answers to cancel. */
const MISS_WEIGHT = 2;
const MAX_WEIGHT = 6;
const MAX_CONFUSION_COUNT = 3;

/** Holds only weights above zero, the most recently raised last. */
type Weights = Record<string, number>;

export interface ItemMistakes {
  /** By skill. */
  skillWeights: Weights;
  /** By the id of the item that was picked instead. */
  confusionWeights: Weights;
}

export interface MistakeEvidence {
  skill: Skill;
  pickedItemId: string | null;
  offeredItemIds: string[];
}

const NO_MISTAKES: ItemMistakes = { skillWeights: {}, confusionWeights: {} };

function raiseWeight(weights: Weights, key: string, increment = MISS_WEIGHT): Weights {
  const { [key]: weight = 0, ...otherWeights } = weights;
  return { ...otherWeights, [key]: Math.min(weight + increment, MAX_WEIGHT) };
}

function sumWeights(earlier: Weights, later: Weights): Weights {
  return Object.entries(later).reduce(
    (sum, [key, weight]) => raiseWeight(sum, key, weight),
    earlier,
  );
}

function lowerWeights(weights: Weights, keys: readonly string[]): Weights {
  return Object.fromEntries(
    Object.entries(weights)
      .map(([key, weight]) => [key, keys.includes(key) ? weight - 1 : weight] as const)
      .filter(([, weight]) => weight > 0),
  );
}

function limitConfusions(weights: Weights): Weights {
  return Object.fromEntries(Object.entries(weights).slice(-MAX_CONFUSION_COUNT));
}

/** Returns undefined once no weight is left. */
export function updateMistakes(
  mistakes: ItemMistakes | undefined,
  isCorrect: boolean,
  { skill, pickedItemId, offeredItemIds }: MistakeEvidence,
): ItemMistakes | undefined {
  const { skillWeights, confusionWeights } = mistakes ?? NO_MISTAKES;
  if (!isCorrect) {
    return {
      skillWeights: raiseWeight(skillWeights, skill),
      confusionWeights:
        pickedItemId === null
          ? confusionWeights
          : limitConfusions(raiseWeight(confusionWeights, pickedItemId)),
    };
  }
  const lowered = {
    skillWeights: lowerWeights(skillWeights, [skill]),
    confusionWeights: lowerWeights(confusionWeights, offeredItemIds),
  };
  const hasWeights = Object.values(lowered).some(weights => Object.keys(weights).length > 0);
  return hasWeights ? lowered : undefined;
}

/** `earlier` and `later` must have no miss in common. */
export function mergeMistakes(earlier: ItemMistakes, later: ItemMistakes): ItemMistakes {
  return {
    skillWeights: sumWeights(earlier.skillWeights, later.skillWeights),
    confusionWeights: limitConfusions(sumWeights(earlier.confusionWeights, later.confusionWeights)),
  };
}

/** The items that `itemId` was taken for, and those that were taken for it. */
export function listConfusedItemIds(
  itemId: string,
  mistakesByItemId: ReadonlyMap<string, ItemMistakes>,
): string[] {
  const confusedIds = Object.keys(mistakesByItemId.get(itemId)?.confusionWeights ?? {});
  mistakesByItemId.forEach(({ confusionWeights }, otherId) => {
    if (itemId in confusionWeights) {
      confusedIds.push(otherId);
    }
  });
  return confusedIds;
}
