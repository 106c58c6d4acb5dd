/** Copies of progress that was damaged or replaced, kept on the device outside the save. */
import type { KeyValueStorage } from '../../services/storage';
import { JOURNAL_KEY } from './journal';
import { getStorageKey, HEADER_KEY, listRecordAddresses } from './layout';

export const BACKUP_KEY = 'backup';

export function getRecordBackupKey(storageKey: string): string {
  return `${BACKUP_KEY}/${storageKey}`;
}

/** Copies the stored text unparsed, so that it works on a damaged save. Replaces the last backup. */
export function backUpStoredSave(storage: KeyValueStorage): void {
  const storageKeys = [HEADER_KEY, JOURNAL_KEY, ...listRecordAddresses(storage).map(getStorageKey)];
  const entries = storageKeys.map(storageKey => [storageKey, storage.getString(storageKey)]);
  storage.set(BACKUP_KEY, JSON.stringify(Object.fromEntries(entries)));
}

/** Keeps the `data` of a cloud save that is about to be overwritten. Replaces the last backup. */
export function backUpCloudData(storage: KeyValueStorage, data: Record<string, unknown>): void {
  storage.set(BACKUP_KEY, JSON.stringify(data));
}
