/** Sets up an item's review progress directly, for tests. */
import { createCollectedProgress, type ItemProgress } from '../src/game/review/schedule';
import type { SaveStore } from '../src/store/save/SaveStore';

/** Collects the item into `box`, due now unless `changes` say otherwise. */
export function putInBox(
  save: SaveStore,
  itemId: string,
  box: number,
  changes: Partial<ItemProgress> = {},
): void {
  save.putRecord('items', itemId, {
    ...createCollectedProgress(itemId, save.getNow()),
    box,
    ...changes,
  });
}
