/** Saves and steps that the review specs share. */
import type { Page } from '@playwright/test';
import { addDueCard, collectEverything, type DueCard } from '../../__tests__/review/dueCards';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { getButton } from '../support/controls';
import { openAppWithSave, readSave } from '../support/save';
import { tapTab } from '../support/taps';

export function openReviewTab(page: Page): Promise<void> {
  return tapTab(page, 'Review');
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
