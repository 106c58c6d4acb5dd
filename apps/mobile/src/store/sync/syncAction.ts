/** Decides what a sync does. Only versions and upload ids count: no clock, and no device id. */
import type { CloudSave } from '../../../../server/src/contract/saves';
import type { SaveMeta } from '../save/layout';

export type SyncAction = 'none' | 'upload' | 'download' | 'conflict';

/** For a local save that has a profile. */
export function chooseSyncAction(meta: SaveMeta, cloudSave: CloudSave): SyncAction {
  if (cloudSave.version === meta.version) {
    return meta.dirty || meta.damagedRecords.length > 0 ? 'upload' : 'none';
  }
  // The cloud holds an earlier state of this very save, whose response was lost.
  if (meta.unconfirmedUploadIds.some(uploadId => uploadId === cloudSave.data.uploadId)) {
    return 'upload';
  }
  // A lower version means that the server's database was restored from an older backup.
  return meta.dirty || cloudSave.version < meta.version ? 'conflict' : 'download';
}
