/** One whole sync: the queued scores, the save, and then the name on the leaderboard. */
import { getProfile, hasProfile } from '../profile';
import { markScorePosted } from '../scores';
import { isExpectedFailure } from './failures';
import { assignOwner } from './ownership';
import { syncSave } from './syncSave';
import type { SyncContext, SyncOutcome } from './types';

async function postQueuedScores({ save, backend, token }: SyncContext): Promise<void> {
  for (const score of save.getMeta().queuedScores) {
    await backend.postScore(token, score);
    markScorePosted(save, score);
  }
}

async function sendDisplayName({ save, backend, token }: SyncContext): Promise<void> {
  const { displayName } = getProfile(save);
  if (displayName !== save.getMeta().sentDisplayName) {
    await backend.renameAccount(token, displayName);
    save.updateMeta({ sentDisplayName: displayName });
  }
}

export async function syncAccount(context: SyncContext): Promise<SyncOutcome> {
  const { save, userId, crashReporter } = context;
  const { ownerId } = save.getMeta();
  if (ownerId !== userId) {
    if (ownerId !== null && hasProfile(save)) {
      return { kind: 'other-owner', userId };
    }
    assignOwner(save, userId);
  }

  // A refused score or name is sent again by the next sync, and must not hold up the save.
  function reportRefusal(error: unknown): void {
    if (isExpectedFailure(error)) {
      throw error;
    }
    crashReporter.reportError(error, 'sync');
  }

  await postQueuedScores(context).catch(reportRefusal);
  const outcome = await syncSave(context);
  if (outcome.kind === 'synced' || outcome.kind === 'downloaded') {
    await sendDisplayName(context).catch(reportRefusal);
  }
  return outcome;
}
