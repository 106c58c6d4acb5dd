/** Decides what a sync does. Only versions and upload ids count: no clock, and no device id. */
import type { CloudSave } from '../../../../server/src/contract/saves';
import type { SaveMeta } from '../save/layout';

export type SyncAction = 'none' | 'upload' | 'download' | 'conflict';

/** False if the server lost the device's version, because its database was restored from a backup. */
function includesDeviceVersion(meta: SaveMeta, cloudSave: CloudSave): boolean {
  return meta.versionId === null
    ? cloudSave.version >= meta.version
    : [cloudSave.versionId, ...cloudSave.earlierVersionIds].includes(meta.versionId);
}

/** For a local save that has a profile. */
export function chooseSyncAction(meta: SaveMeta, cloudSave: CloudSave): SyncAction {
  const isSameHistory = includesDeviceVersion(meta, cloudSave);
  if (isSameHistory && cloudSave.version === meta.version) {
    return meta.dirty || meta.damagedRecords.length > 0 ? 'upload' : 'none';
  }
  // The cloud holds an earlier state of this very save, whose response was lost.
  if (meta.unconfirmedUploadIds.some(uploadId => uploadId === cloudSave.data.uploadId)) {
    return 'upload';
  }
  return isSameHistory && !meta.dirty ? 'download' : 'conflict';
}
