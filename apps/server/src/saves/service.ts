// The cloud save, with optimistic concurrency on its version.
import { and, eq, isNull, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  type CloudSave,
  MAX_EARLIER_VERSION_COUNT,
  MAX_SAVE_BYTES,
  type PutSaveRequest,
  type PutSaveResponse,
} from '../contract/saves';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { saves } from './tables';

export async function getSave(database: Database, accountId: string): Promise<CloudSave> {
  const [save] = await database.select().from(saves).where(eq(saves.accountId, accountId));
  if (save === undefined || save.dataJson === null) {
    throw new HttpError(404, 'This account has no cloud save.');
  }
  return {
    version: save.version,
    versionId: save.versionId,
    earlierVersionIds: save.earlierVersionIds,
    deviceId: save.deviceId,
    updatedAt: save.updatedAt.toISOString(),
    data: JSON.parse(save.dataJson),
  };
}

// An account with no save accepts any `baseVersion`. The new version skips that number, or a
// second upload from the same `baseVersion` would match it and win too.
function getNextVersion(storedVersion: SQLWrapper, baseVersion: number): SQL {
  return sql`${storedVersion} + case when ${storedVersion} + 1 = ${baseVersion}::bigint then 2 else 1 end`;
}

/** One statement compares and stores, so exactly one of several concurrent uploads wins. */
export async function putSave(
  database: Database,
  accountId: string,
  { data, meta }: PutSaveRequest,
): Promise<PutSaveResponse> {
  const dataJson = JSON.stringify(data);
  if (Buffer.byteLength(dataJson) > MAX_SAVE_BYTES) {
    throw new HttpError(413, `body/data exceeds ${MAX_SAVE_BYTES} bytes`);
  }
  const isBaseVersion = and(
    eq(saves.version, meta.version),
    meta.versionId ? eq(saves.versionId, meta.versionId) : undefined,
  );
  const [stored] = await database
    .insert(saves)
    .values({
      accountId,
      version: getNextVersion(sql`0`, meta.version),
      deviceId: meta.deviceId,
      updatedAt: sql`now()`,
      dataJson,
    })
    .onConflictDoUpdate({
      target: saves.accountId,
      set: {
        version: getNextVersion(saves.version, meta.version),
        versionId: sql`excluded.version_id`,
        earlierVersionIds: sql`(${saves.versionId} || ${saves.earlierVersionIds})[1:${MAX_EARLIER_VERSION_COUNT}]`,
        deviceId: meta.deviceId,
        updatedAt: sql`now()`,
        dataJson: sql`excluded.data_json`,
      },
      setWhere: or(isBaseVersion, isNull(saves.dataJson)),
    })
    .returning({ version: saves.version, versionId: saves.versionId, updatedAt: saves.updatedAt });
  if (stored === undefined) {
    throw new HttpError(409, 'The cloud save has changed since this device last synced.');
  }
  return { ...stored, updatedAt: stored.updatedAt.toISOString() };
}

export async function deleteSave(database: Database, accountId: string): Promise<void> {
  await database.update(saves).set({ dataJson: null }).where(eq(saves.accountId, accountId));
}
