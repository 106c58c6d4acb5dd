/** Replaces a damaged local save with the cloud save. */
import { hasStatus, HTTP_STATUS } from '../../api/errors';
import { formatTimestamp } from '../../lib/time';
import type { Services } from '../../services';
import type { SessionStore } from '../account/SessionStore';
import { createMeta } from '../save/layout';
import { replaceDamagedSave } from '../save/openSave';
import { parseCloudSave } from './download';
import { reportSyncFailure } from './failures';

export type RecoveryOutcome =
  'restored' | 'signed-out' | 'no-save' | 'unreachable' | 'cloud-damaged' | 'cloud-newer-format';

/** Changes the stored save only when the outcome is `restored`. Never rejects. */
export async function recoverFromCloud(
  sessions: SessionStore,
  { storage, clock, crashReporter }: Pick<Services, 'storage' | 'clock' | 'crashReporter'>,
): Promise<RecoveryOutcome> {
  if (!(await sessions.loadSession())) {
    return 'unreachable';
  }
  if (!sessions.getSession()) {
    return 'signed-out';
  }
  try {
    return await sessions.runAuthenticated(async (backend, { token, userId }) => {
      const cloudSave = await backend.getSave(token);
      if (!cloudSave) {
        return 'no-save';
      }
      const snapshot = await parseCloudSave(cloudSave, crashReporter);
      if (snapshot === 'cloud-damaged' || snapshot === 'cloud-newer-format') {
        return snapshot;
      }
      replaceDamagedSave({ storage, clock }, snapshot, {
        ...createMeta(),
        ownerId: userId,
        version: cloudSave.version,
        versionId: cloudSave.versionId,
        lastSyncedAt: formatTimestamp(clock.getNow()),
      });
      return 'restored';
    });
  } catch (error) {
    reportSyncFailure(crashReporter, error);
    return hasStatus(error, HTTP_STATUS.unauthorized) ? 'signed-out' : 'unreachable';
  }
}
