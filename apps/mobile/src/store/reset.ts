/** Resetting progress. */
import { signOut, type AccountStores } from './account/actions';
import { hasProfile } from './profile';
import { clearSave } from './wholeSave';

export const RESET_KEYWORD = 'RESET';

/** Ignores case, spaces and full-width letters. */
export function isResetKeyword(text: string): boolean {
  return text.normalize('NFKC').replace(/\s/g, '').toUpperCase() === RESET_KEYWORD;
}

/** If the cloud save cannot be deleted, it rejects and clears nothing. */
export function resetProgress(
  stores: AccountStores,
  { shouldDeleteCloudSave }: { shouldDeleteCloudSave: boolean },
): Promise<void> {
  return stores.sync.runExclusively(async () => {
    // A double tap queues a second reset.
    if (!hasProfile(stores.save)) {
      return;
    }
    if (shouldDeleteCloudSave) {
      await stores.sessions.runAuthenticated((backend, { token }) => backend.deleteSave(token));
    } else {
      await signOut(stores);
    }
    clearSave(stores.save);
  });
}
