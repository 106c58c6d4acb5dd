// Request and response bodies of /save.
import { z } from 'zod';
import { clientIdSchema, timestampSchema } from './common';

/** The limit on `data` as uncompressed UTF-8 JSON. */
export const MAX_SAVE_BYTES = 5 * 1024 * 1024;
export const MAX_SAVE_DEPTH = 32;
export const MAX_EARLIER_VERSION_COUNT = 1000;

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  if (maxDepth === 0) {
    return false;
  }
  // A loop, because a save has thousands of objects and Object.values would copy each of them.
  for (const key in value) {
    if (!isWithinDepth(value[key as keyof object], maxDepth - 1)) {
      return false;
    }
  }
  return true;
}

const saveDataSchema = z.record(z.string(), z.unknown());

const saveMetaSchema = z.object({
  /** The cloud version that this device last saw, or 0. */
  version: z.int().min(0),
  /** The id of that version. Without it, only the numbers are compared. */
  versionId: z.uuid().nullish(),
  deviceId: clientIdSchema,
  lastSyncedAt: timestampSchema.nullable(),
  dirty: z.boolean(),
});

export const putSaveRequestSchema = z.object({
  data: saveDataSchema.refine(
    data => isWithinDepth(data, MAX_SAVE_DEPTH),
    `Expected at most ${MAX_SAVE_DEPTH} levels of nesting`,
  ),
  meta: saveMetaSchema,
});

export const putSaveResponseSchema = z.object({
  version: z.int().min(1),
  /** Unlike `version`, this does not repeat after the database is restored from a backup. */
  versionId: z.uuid(),
  updatedAt: timestampSchema,
});

export const cloudSaveSchema = putSaveResponseSchema.extend({
  /** The ids of the versions before this one, newest first. */
  earlierVersionIds: z.array(z.uuid()),
  deviceId: clientIdSchema,
  data: saveDataSchema,
});

export type PutSaveRequest = z.infer<typeof putSaveRequestSchema>;
export type PutSaveResponse = z.infer<typeof putSaveResponseSchema>;
export type CloudSave = z.infer<typeof cloudSaveSchema>;
