/** Saves and steps that the review specs share. */
import type { Page } from '@playwright/test';
import { playStory } from '../../dev/playStory';
import { putInBox } from '../../dev/putInBox';
import { listItems } from '../../src/data/items';
import { SKILLS_BY_QUESTION_TYPE, type QuestionType } from '../../src/game/questions/questionTypes';
import { DAY_MS, formatTimestamp } from '../../src/lib/time';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { getButton } from '../support/controls';
import { openAppWithSave, readSave } from '../support/save';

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

export function openReviewTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Review' }).tap();
}

export async function startReview(
  page: Page,
  populateSave: (save: SaveStore) => void,
): Promise<void> {
  await openAppWithSave(page, populateSave);
  await openReviewTab(page);
  await getButton(page, 'Start review').tap();
}

export function startCard(page: Page, card: DueCard): Promise<void> {
  return startReview(page, save => {
    collectEverything(save);
    addDueCard(save, card);
  });
}

export async function readProgress(page: Page, itemId: string) {
  return (await readSave(page)).getRecord('items', itemId);
}
