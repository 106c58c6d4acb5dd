/** Applies the player's choice between two saves. The one that loses is backed up first. */
import type { KeyValueStorage } from '../../services/storage';
import { backUpCloudData, backUpStoredSave } from '../save/backup';
import type { SaveStore } from '../save/SaveStore';
import { clearSave } from '../wholeSave';
import { adoptCloudSave } from './download';
import { assignOwner } from './ownership';
import type { SyncQuestion } from './types';

export function keepDeviceSave(
  save: SaveStore,
  storage: KeyValueStorage,
  question: SyncQuestion,
): void {
  if (question.kind === 'other-owner') {
    assignOwner(save, question.userId);
    return;
  }
  const { data, version, versionId } = question.cloudSave;
  backUpCloudData(storage, data);
  // Only the version that the player saw may be overwritten. A later one is a new conflict.
  save.updateMeta({ version, versionId, dirty: true, sentDisplayName: null });
}

export function keepCloudSave(
  save: SaveStore,
  storage: KeyValueStorage,
  question: SyncQuestion,
): void {
  if (question.kind === 'cloud-damaged') {
    throw new Error('keepCloudSave: a damaged cloud save cannot be adopted');
  }
  save.retryPendingWrites();
  backUpStoredSave(storage);
  if (question.kind === 'conflict') {
    adoptCloudSave(save, question.snapshot, question.cloudSave);
  } else {
    clearSave(save);
  }
}
