/** Saves in which Review asks a chosen type of question. */
import { playStory } from '../../dev/playStory';
import { putInBox } from '../../dev/putInBox';
import { listItems } from '../../src/data/items';
import { SKILLS_BY_QUESTION_TYPE, type QuestionType } from '../../src/game/questions/questionTypes';
import { DAY_MS, formatTimestamp } from '../../src/lib/time';
import type { SaveStore } from '../../src/store/save/SaveStore';

const ONLY_VERB_ID = 'word:食べる';

export interface DueCard {
  type: QuestionType;
  itemId: string;
  box: number;
}

/** A player who has finished Tokyo and has every item but the other verbs. None is due. */
export function collectEverything(save: SaveStore): void {
  playStory(save, { until: { cityId: 'odawara' } });
  const dueAt = formatTimestamp(save.getNow() + 2 * DAY_MS);
  listItems()
    .filter(
      item =>
        item.id === ONLY_VERB_ID || item.kind !== 'word' || !item.partOfSpeech.endsWith('-verb'),
    )
    .forEach(item => putInBox(save, item.id, 3, { dueAt }));
}

/** Makes the item due, with so many misses in the type's skill that the type is chosen. */
export function addDueCard(save: SaveStore, { type, itemId, box }: DueCard): void {
  putInBox(save, itemId, box);
  save.putRecord('mistakes', itemId, {
    skillWeights: { [SKILLS_BY_QUESTION_TYPE[type]]: 1e9 },
    confusionWeights: {},
  });
}
