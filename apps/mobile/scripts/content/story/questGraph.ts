/**
 * Works out what is certain at each point of a city, in whatever order it is played. A step counts
 * only on the steps that must precede it, never on a parallel quest, a chat or a wrong answer.
 */
import type { Quest, QuestCondition, QuestStep } from '../../../src/data/types';
import { checkKanjiTaught, readDisplayText } from '../checks/taughtChecks';
import type { TaughtIds } from '../context';
import { findChild } from '../outline/nodes';
import { reportError } from '../outline/parseOutline';
import type { CityLayout, QuestSource } from './parseLayout';
import { STEP_RESOLVERS } from './resolveStep';
import type { StoryContext } from './storyContext';

interface Guarantees {
  taughtIds: TaughtIds;
  /** The conditions that hold, by `getConditionKey`. */
  conditionKeys: ReadonlySet<string>;
}

function getConditionKey({ questId, stepCount }: QuestCondition): string {
  return `${questId}:${stepCount}`;
}

export function getCompletion(quest: QuestSource): QuestCondition {
  return { questId: quest.id, stepCount: quest.stepNodes.length };
}

/** Compiles each step once, on demand, after the steps that it depends on. */
export class QuestGraph {
  private readonly guaranteesByKey = new Map<string, Guarantees>();
  private readonly stepsByKey = new Map<string, QuestStep>();
  private readonly visitedKeys = new Set<string>();

  constructor(
    private readonly layout: CityLayout,
    private readonly story: StoryContext,
    private readonly arrivalIds: TaughtIds,
  ) {}

  /** Returns what has been taught once all of `conditions` hold. */
  getTaughtIds(conditions: (QuestCondition | null)[]): TaughtIds {
    return this.mergeGuarantees(conditions).taughtIds;
  }

  compileQuest(quest: QuestSource): Quest {
    const { id, node } = quest;
    const initialIds = this.getTaughtIds([{ questId: id, stepCount: 0 }]);
    const finalIds = this.getTaughtIds([getCompletion(quest)]);
    const noteNode = findChild(node, 'note');
    if (noteNode) {
      checkKanjiTaught(noteNode, noteNode.fields.join(''), finalIds);
    }
    return {
      id,
      cityId: this.story.city.cityId,
      title: readDisplayText(node, initialIds),
      summary: readDisplayText(findChild(node, 'summary'), initialIds),
      steps: quest.stepNodes.flatMap(
        (_, stepCount) => this.stepsByKey.get(getConditionKey({ questId: id, stepCount })) ?? [],
      ),
      hidden: quest.isHidden,
      afterQuestIds: quest.afterQuestIds,
      cultureNote: noteNode ? { title: noteNode.fields[0], text: noteNode.fields[1] } : null,
    };
  }

  private mergeGuarantees(conditions: (QuestCondition | null)[]): Guarantees {
    const parts = this.layout.quests.flatMap(quest =>
      conditions.flatMap(condition =>
        condition?.questId === quest.id ? this.getGuarantees(quest, condition.stepCount) : [],
      ),
    );
    return {
      taughtIds: new Set([...this.arrivalIds, ...parts.flatMap(part => [...part.taughtIds])]),
      conditionKeys: new Set(parts.flatMap(part => [...part.conditionKeys])),
    };
  }

  private getGuarantees(quest: QuestSource, stepCount: number): Guarantees {
    const key = getConditionKey({ questId: quest.id, stepCount });
    const cached = this.guaranteesByKey.get(key);
    if (cached) {
      return cached;
    }
    if (this.visitedKeys.has(key)) {
      reportError(quest.node, 'The quest is unreachable: its "needs" and "after" form a cycle.');
      return this.mergeGuarantees([]);
    }
    this.visitedKeys.add(key);
    const prerequisites = this.layout.quests.filter(({ id }) => quest.afterQuestIds.includes(id));
    const { taughtIds, conditionKeys } =
      stepCount === 0
        ? this.mergeGuarantees(prerequisites.map(getCompletion))
        : this.compileStep(quest, stepCount - 1);
    const guarantees = { taughtIds, conditionKeys: new Set([...conditionKeys, key]) };
    this.guaranteesByKey.set(key, guarantees);
    return guarantees;
  }

  private compileStep(quest: QuestSource, stepIndex: number): Guarantees {
    const node = quest.stepNodes[stepIndex];
    const condition = { questId: quest.id, stepCount: stepIndex };
    const previous = this.getGuarantees(quest, stepIndex);
    const target = STEP_RESOLVERS[node.keyword](node, this.layout, this.story);
    if (!target) {
      return previous;
    }
    const isAccessible = target.accessConditions.every(
      access => access === null || previous.conditionKeys.has(getConditionKey(access)),
    );
    if (!isAccessible && !quest.isHidden) {
      reportError(node, 'The step may be unreachable: its district or object opens later.');
    }
    const current = this.mergeGuarantees([condition, ...target.accessConditions]);
    const { taughtIds, ...step } = target.compileTarget(condition, current.taughtIds);
    this.stepsByKey.set(getConditionKey(condition), {
      ...step,
      districtId: target.districtId,
      instruction: readDisplayText(node, current.taughtIds),
    });
    return { ...current, taughtIds };
  }
}
