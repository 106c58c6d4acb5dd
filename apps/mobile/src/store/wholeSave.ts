/** Actions on the save as a whole. */
import type { SaveStore } from './save/SaveStore';
import { buildSnapshot, type SaveSnapshot } from './save/snapshot';
import { TABLE_NAMES } from './tables';

export function exportSave(save: SaveStore): SaveSnapshot {
  return buildSnapshot(table => save.getTable(table));
}

export function clearSave(save: SaveStore): void {
  save.runTransaction(() => {
    for (const table of TABLE_NAMES) {
      [...save.getKeys(table)].forEach(key => save.deleteRecord(table, key));
    }
  });
}

export function replaceSave(save: SaveStore, snapshot: SaveSnapshot): void {
  save.runTransaction(() => {
    clearSave(save);
    for (const table of TABLE_NAMES) {
      Object.entries(snapshot.tables[table]).forEach(([key, record]) =>
        save.putRecord(table, key, record),
      );
    }
  });
}
