/** Which account a save belongs to. */
import type { SaveStore } from '../save/SaveStore';
import { markScoresUnposted } from '../scores';

/** Forgets everything that described the previous owner's cloud save and leaderboard entries. */
export function assignOwner(save: SaveStore, ownerId: string | null): void {
  save.runTransaction(() => {
    markScoresUnposted(save);
    save.updateMeta({
      ownerId,
      version: 0,
      versionId: null,
      dirty: true,
      lastSyncedAt: null,
      unconfirmedUploadIds: [],
      sentDisplayName: null,
    });
  });
}
