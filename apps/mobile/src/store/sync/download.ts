/** Validates a cloud save, and copies it into the local one. */
import type { CloudSave } from '../../../../server/src/contract/saves';
import { formatTimestamp } from '../../lib/time';
import type { CrashReporter } from '../../services/crashReporter';
import type { CloudVersion } from '../save/layout';
import { NewerFormatError } from '../save/migrations';
import type { SaveStore } from '../save/SaveStore';
import { parseSnapshotInSlices, type SaveSnapshot } from '../save/snapshot';
import { SINGLETON_KEY } from '../tables/fields';
import { replaceSave } from '../wholeSave';

export async function parseCloudSave(
  cloudSave: CloudSave,
  crashReporter: CrashReporter,
): Promise<SaveSnapshot | 'cloud-newer-format' | 'cloud-damaged'> {
  try {
    const snapshot = await parseSnapshotInSlices(cloudSave.data);
    if (!snapshot.tables.profile[SINGLETON_KEY]) {
      throw new Error(`Cloud save version ${cloudSave.version} has no profile`);
    }
    return snapshot;
  } catch (error) {
    if (error instanceof NewerFormatError) {
      return 'cloud-newer-format';
    }
    crashReporter.reportError(error, 'save');
    return 'cloud-damaged';
  }
}

export function adoptCloudSave(
  save: SaveStore,
  snapshot: SaveSnapshot,
  { version, versionId }: CloudVersion,
): void {
  save.runTransaction(() => {
    replaceSave(save, snapshot);
    save.updateMeta({
      version,
      versionId,
      dirty: false,
      lastSyncedAt: formatTimestamp(save.getNow()),
      unconfirmedUploadIds: [],
      sentDisplayName: null,
      damagedRecords: [],
    });
  });
}
