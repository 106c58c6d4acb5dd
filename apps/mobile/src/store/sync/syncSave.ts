/** Brings the local save and the cloud save level, or stops where the player must choose. */
import type { CloudSave } from '../../../../server/src/contract/saves';
import { hasStatus, HTTP_STATUS } from '../../api/errors';
import { formatTimestamp } from '../../lib/time';
import { hasProfile } from '../profile';
import type { SaveStore } from '../save/SaveStore';
import { preloadSave, shareEqualRecords } from '../wholeSave';
import { restoreDamagedRecords } from './damagedRecords';
import { adoptCloudSave, parseCloudSave } from './download';
import { chooseSyncAction } from './syncAction';
import type { SyncContext, SyncOutcome } from './types';
import { uploadSave } from './upload';

const MAX_ATTEMPT_COUNT = 3;

/** Handles a cloud save that holds changes which this device lacks. */
async function receiveCloudSave(context: SyncContext, cloudSave: CloudSave): Promise<SyncOutcome> {
  const { save, crashReporter } = context;
  const snapshot = await parseCloudSave(cloudSave, crashReporter);
  if (snapshot === 'cloud-newer-format') {
    return { kind: snapshot };
  }
  if (snapshot === 'cloud-damaged') {
    return { kind: snapshot, cloudSave };
  }
  await shareEqualRecords(save, snapshot);

  // Nothing below may await: the player can write to the save at each await.
  if (!context.canReplaceSave()) {
    return { kind: 'deferred' };
  }
  if (hasProfile(save) && chooseSyncAction(save.getMeta(), cloudSave) === 'conflict') {
    return { kind: 'conflict', cloudSave, snapshot };
  }
  adoptCloudSave(save, snapshot, cloudSave);
  return { kind: 'downloaded' };
}

/** Reads every lazy record first, because damage is found only on reading. */
async function hasDamagedRecords(save: SaveStore): Promise<boolean> {
  await preloadSave(save);
  return save.getMeta().damagedRecords.length > 0;
}

/** `cloudSave` holds the only intact copy of a damaged record, so that is restored first. */
async function overwriteCloudSave(
  context: SyncContext,
  cloudSave: CloudSave,
): Promise<SyncOutcome> {
  const { save, crashReporter } = context;
  if (await hasDamagedRecords(save)) {
    const snapshot = await parseCloudSave(cloudSave, crashReporter);
    if (!context.canReplaceSave()) {
      return { kind: 'deferred' };
    }
    if (snapshot !== 'cloud-damaged' && snapshot !== 'cloud-newer-format') {
      restoreDamagedRecords(save, snapshot);
    }
  }
  await uploadSave(context, cloudSave);
  return { kind: 'synced' };
}

async function attemptSync(context: SyncContext): Promise<SyncOutcome> {
  const { save, backend, token } = context;
  const { dirty, version, versionId, unconfirmedUploadIds } = save.getMeta();
  // The usual case needs no download. A 409 leaves an unconfirmed id, so the retry does download.
  if (
    dirty &&
    version > 0 &&
    unconfirmedUploadIds.length === 0 &&
    !(await hasDamagedRecords(save))
  ) {
    await uploadSave(context, { version, versionId });
    return { kind: 'synced' };
  }

  const cloudSave = await backend.getSave(token);
  if (!cloudSave) {
    if (!hasProfile(save)) {
      return { kind: 'no-save' };
    }
    await uploadSave(context, { version, versionId });
    return { kind: 'synced' };
  }
  switch (chooseSyncAction(save.getMeta(), cloudSave)) {
    case 'none':
      save.updateMeta({
        versionId: cloudSave.versionId,
        lastSyncedAt: formatTimestamp(save.getNow()),
      });
      return { kind: 'synced' };
    case 'upload':
      return overwriteCloudSave(context, cloudSave);
    case 'download':
    case 'conflict':
      return receiveCloudSave(context, cloudSave);
  }
}

export async function syncSave(context: SyncContext): Promise<SyncOutcome> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptSync(context);
    } catch (error) {
      if (!hasStatus(error, HTTP_STATUS.conflict) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
