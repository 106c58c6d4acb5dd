/** How a save is laid out in storage: one header, and one key for each record. */
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { postScoreRequestSchema } from '../../../../server/src/contract/leaderboard';
import type { KeyValueStorage } from '../../services/storage';
import { TABLE_NAMES } from '../tables';
import { countSchema, timestampSchema } from '../tables/fields';

export const HEADER_KEY = 'header';
const RECORD_KEY_PREFIX = 'record/';

const saveMetaSchema = z.object({
  /** The cloud version that this device last saw; 0 if none. */
  version: countSchema,
  /** The server's id of that version. Null if there is none, or if an earlier release saw it. */
  versionId: z.uuid().nullable().default(null),
  deviceId: z.string().min(1),
  lastSyncedAt: timestampSchema.nullable(),
  dirty: z.boolean(),
  /** Rises with each local change, so that an upload can tell whether it is still current. */
  revision: countSchema,
  /** The user id of the account that the save and its queued scores belong to. */
  ownerId: z.string().nullable(),
  /** Uploads of this save that were sent without a success response, and may have been stored. */
  unconfirmedUploadIds: z.array(z.string()),
  /** Scores that the player asked to post: at most one for each game. */
  queuedScores: z.array(postScoreRequestSchema),
  /** The name that this device last sent to the account. */
  sentDisplayName: z.string().nullable(),
  /** Lazy records that failed validation. The next sync restores them from the cloud save. */
  damagedRecords: z.array(z.object({ table: z.enum(TABLE_NAMES), key: z.string() })).default([]),
});

export const headerSchema = z.object({
  format: z.int().positive(),
  /** Reveals a record that has vanished from storage. */
  recordCount: countSchema,
  meta: saveMetaSchema,
});

export type SaveMeta = z.infer<typeof saveMetaSchema>;
export type CloudVersion = Pick<SaveMeta, 'version' | 'versionId'>;
export type SaveHeader = z.infer<typeof headerSchema>;

export interface RecordAddress {
  table: string;
  key: string;
}

export function createMeta(): SaveMeta {
  return {
    version: 0,
    versionId: null,
    deviceId: createUuid(),
    lastSyncedAt: null,
    dirty: false,
    revision: 0,
    ownerId: null,
    unconfirmedUploadIds: [],
    queuedScores: [],
    sentDisplayName: null,
    damagedRecords: [],
  };
}

export function getStorageKey({ table, key }: RecordAddress): string {
  return `${RECORD_KEY_PREFIX}${table}/${key}`;
}

export function listRecordAddresses(storage: KeyValueStorage): RecordAddress[] {
  return storage
    .getAllKeys()
    .filter(storageKey => storageKey.startsWith(RECORD_KEY_PREFIX))
    .map(storageKey => {
      const separatorIndex = storageKey.indexOf('/', RECORD_KEY_PREFIX.length);
      return {
        table: storageKey.slice(RECORD_KEY_PREFIX.length, separatorIndex),
        key: storageKey.slice(separatorIndex + 1),
      };
    });
}

export function readJson(storage: KeyValueStorage, storageKey: string): unknown {
  try {
    return JSON.parse(storage.getString(storageKey) ?? '');
  } catch {
    // The parser's own message quotes the stored text, which must stay out of crash reports.
    throw new Error(`Storage key "${storageKey}" does not hold valid JSON`);
  }
}
