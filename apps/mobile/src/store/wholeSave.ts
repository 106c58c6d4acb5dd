/** Actions on the save as a whole. */
import { forEachInSlices } from '../lib/slices';
import { createMeta } from './save/layout';
import type { SaveStore } from './save/SaveStore';
import { buildSnapshot, type SaveSnapshot } from './save/snapshot';
import { TABLE_NAMES, type TableName } from './tables';

function listAddresses(save: SaveStore): { table: TableName; key: string }[] {
  return TABLE_NAMES.flatMap(table => [...save.getKeys(table)].map(key => ({ table, key })));
}

/** Reads the lazy tables in slices, after which `exportSave` only copies references. */
export function preloadSave(save: SaveStore): Promise<void> {
  return forEachInSlices(listAddresses(save), ({ table, key }) => save.getRecord(table, key));
}

export function exportSave(save: SaveStore): SaveSnapshot {
  return buildSnapshot(table => save.getTable(table));
}

/** Also drops the owner and the cloud version, so that the empty save overwrites no cloud save. */
export function clearSave(save: SaveStore): void {
  save.runTransaction(() => {
    listAddresses(save).forEach(({ table, key }) => save.deleteRecord(table, key));
    save.updateMeta(createMeta());
  });
}

/**
 * Makes each record of `snapshot` that equals the save's the same object, in slices.
 * `replaceSave` then writes only the records that differ.
 */
export function shareEqualRecords(save: SaveStore, snapshot: SaveSnapshot): Promise<void> {
  return forEachInSlices(listAddresses(save), ({ table, key }) => {
    const record = save.getRecord(table, key);
    if (record && JSON.stringify(record) === JSON.stringify(snapshot.tables[table][key])) {
      snapshot.tables[table][key] = record;
    }
  });
}

export function replaceSave(save: SaveStore, snapshot: SaveSnapshot): void {
  save.runTransaction(() => {
    listAddresses(save)
      .filter(({ table, key }) => !Object.hasOwn(snapshot.tables[table], key))
      .forEach(({ table, key }) => save.deleteRecord(table, key));
    for (const table of TABLE_NAMES) {
      Object.entries(snapshot.tables[table])
        .filter(([key, record]) => save.getRecord(table, key) !== record)
        .forEach(([key, record]) => save.putRecord(table, key, record));
    }
  });
}
