/**
 * Makes a write to several keys atomic. Storage is atomic for one key only, so the whole batch is
 * first stored under a single key, and replayed from there if the app closes part-way.
 */
import { z } from 'zod';
import type { KeyValueStorage } from '../../services/storage';
import { readJson } from './layout';

/** Storage key to new value; null removes the key. */
export type WriteBatch = Map<string, string | null>;

export const JOURNAL_KEY = 'journal';
const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

export class StorageWriteError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Storage refused a write to key "${key}": ${cause}`);
  }
}

function setValue(storage: KeyValueStorage, key: string, value: string): void {
  try {
    storage.set(key, value);
  } catch (error) {
    throw new StorageWriteError(key, error);
  }
}

function applyJournal(storage: KeyValueStorage, batch: WriteBatch): void {
  for (const [key, value] of batch) {
    if (value === null) {
      storage.remove(key);
    } else {
      setValue(storage, key, value);
    }
  }
  storage.remove(JOURNAL_KEY);
}

export function writeBatch(storage: KeyValueStorage, batch: WriteBatch): void {
  setValue(storage, JOURNAL_KEY, JSON.stringify([...batch]));
  applyJournal(storage, batch);
}

export function replayJournal(storage: KeyValueStorage): void {
  if (storage.getString(JOURNAL_KEY) !== undefined) {
    applyJournal(storage, new Map(journalSchema.parse(readJson(storage, JOURNAL_KEY))));
  }
}
