/** Sends the save to the cloud. */
import { v4 as createUuid } from 'uuid';
import { formatTimestamp } from '../../lib/time';
import type { CloudVersion } from '../save/layout';
import { exportSave, preloadSave } from '../wholeSave';
import type { SyncContext } from './types';

/** Forgetting an older id can cause a needless conflict, but no loss. */
const MAX_UNCONFIRMED_UPLOAD_COUNT = 10;

/** Rejects with status 409 unless the cloud holds version `base` or no save. */
export async function uploadSave(
  { save, backend, token }: SyncContext,
  base: CloudVersion,
): Promise<void> {
  await preloadSave(save);

  // The id is stored before the request, because the app can close before the response.
  const uploadId = createUuid();
  const uploadIds = [...save.getMeta().unconfirmedUploadIds, uploadId];
  save.updateMeta({
    version: base.version,
    versionId: base.versionId,
    unconfirmedUploadIds: uploadIds.slice(-MAX_UNCONFIRMED_UPLOAD_COUNT),
    // A later restore from this upload would merge a record's writes with themselves.
    damagedRecords: [],
  });
  const { deviceId, lastSyncedAt, dirty, revision } = save.getMeta();
  const { version, versionId } = await backend.putSave(token, {
    data: { ...exportSave(save), uploadId },
    meta: { version: base.version, versionId: base.versionId, deviceId, lastSyncedAt, dirty },
  });

  save.updateMeta({
    version,
    versionId,
    dirty: save.getMeta().revision !== revision,
    lastSyncedAt: formatTimestamp(save.getNow()),
    unconfirmedUploadIds: [],
  });
}
