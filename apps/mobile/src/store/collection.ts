/** Collecting items. */
import { createCollectedProgress } from '../game/review/schedule';
import type { SaveStore } from './save/SaveStore';

export function isCollected(save: SaveStore, itemId: string): boolean {
  return save.getRecord('items', itemId)?.collected === true;
}

/** Returns the ids that were new. Collecting an item again changes nothing. */
export function collectItems(save: SaveStore, itemIds: readonly string[]): string[] {
  const newItemIds = [...new Set(itemIds)].filter(itemId => !isCollected(save, itemId));
  save.runTransaction(() => {
    for (const itemId of newItemIds) {
      save.putRecord('items', itemId, createCollectedProgress(itemId, save.getNow()));
    }
  });
  return newItemIds;
}
