/** Opens the stored save: finishes an interrupted write, migrates, validates. */
import type { KeyValueStorage } from '../../services/storage';
import { backUpStoredSave } from './backup';
import { replayJournal, StorageWriteError, writeBatch, type WriteBatch } from './journal';
import {
  createMeta,
  getStorageKey,
  HEADER_KEY,
  headerSchema,
  listRecordAddresses,
  readJson,
  type SaveHeader,
  type SaveMeta,
} from './layout';
import { NewerFormatError, SAVE_FORMAT, type RawTables } from './migrations';
import { SaveStore, type SaveEnvironment } from './SaveStore';
import { buildSnapshot, parseSnapshot, readSupportedFormat, type SaveSnapshot } from './snapshot';

export type OpenSaveResult =
  | { status: 'ready'; save: SaveStore }
  | { status: 'damaged'; error: unknown }
  | { status: 'newer-format' };

type StorageEnvironment = Pick<SaveEnvironment, 'storage' | 'clock'>;

function overwriteStoredSave(
  storage: KeyValueStorage,
  snapshot: SaveSnapshot,
  meta: SaveMeta,
): void {
  const batch: WriteBatch = new Map(
    listRecordAddresses(storage).map(address => [getStorageKey(address), null]),
  );
  const header: SaveHeader = { format: SAVE_FORMAT, recordCount: 0, meta };
  for (const [table, records] of Object.entries(snapshot.tables)) {
    for (const [key, record] of Object.entries(records)) {
      batch.set(getStorageKey({ table, key }), JSON.stringify(record));
      header.recordCount++;
    }
  }
  writeBatch(storage, batch.set(HEADER_KEY, JSON.stringify(header)));
}

function migrateStoredSave(storage: KeyValueStorage, { format, meta }: SaveHeader): void {
  const tables: RawTables = {};
  for (const address of listRecordAddresses(storage)) {
    tables[address.table] ??= {};
    tables[address.table][address.key] = readJson(storage, getStorageKey(address));
  }
  overwriteStoredSave(storage, parseSnapshot({ format, tables }), meta);
}

function loadSave(environment: SaveEnvironment): SaveStore {
  const { storage } = environment;
  replayJournal(storage);
  const addresses = listRecordAddresses(storage);
  if (addresses.length === 0 && storage.getString(HEADER_KEY) === undefined) {
    return new SaveStore(environment, createMeta(), []);
  }
  const storedHeader = readJson(storage, HEADER_KEY);
  const format = readSupportedFormat(storedHeader);
  const header = headerSchema.parse(storedHeader);
  if (header.recordCount !== addresses.length) {
    throw new Error(`Expected ${header.recordCount} save records, found ${addresses.length}`);
  }
  if (format < SAVE_FORMAT) {
    migrateStoredSave(storage, header);
    return loadSave(environment);
  }
  return new SaveStore(environment, header.meta, addresses);
}

/** Leaves a damaged or newer save as it is. Throws StorageWriteError, which is not damage. */
export function openSave(environment: SaveEnvironment): OpenSaveResult {
  try {
    return { status: 'ready', save: loadSave(environment) };
  } catch (error) {
    if (error instanceof StorageWriteError) {
      throw error;
    }
    return error instanceof NewerFormatError
      ? { status: 'newer-format' }
      : { status: 'damaged', error };
  }
}

/**
 * Keeps the damaged save as the backup. Does nothing once the stored save opens, because a repeated
 * call would overwrite both that backup and the save in use.
 */
export function replaceDamagedSave(
  { storage, clock }: StorageEnvironment,
  snapshot: SaveSnapshot,
  meta: SaveMeta,
): void {
  if (openSave({ storage, clock, onProblem: () => {} }).status === 'damaged') {
    backUpStoredSave(storage);
    overwriteStoredSave(storage, snapshot, meta);
  }
}

/** Keeps the damaged save as the backup, and leaves an empty save in its place. */
export function discardDamagedSave(environment: StorageEnvironment): void {
  const emptySnapshot = buildSnapshot(() => []);
  replaceDamagedSave(environment, emptySnapshot, createMeta());
}
