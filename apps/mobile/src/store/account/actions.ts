/** Signing in and out, and deleting the account. Each keeps the progress on this device. */
import type { LoginRequest, RegisterRequest } from '../../../../server/src/contract/accounts';
import type { SaveStore } from '../save/SaveStore';
import { assignOwner } from '../sync/ownership';
import type { SyncController } from '../sync/SyncController';
import type { SessionStore } from './SessionStore';

export interface AccountStores {
  save: SaveStore;
  sessions: SessionStore;
  sync: SyncController;
}

export async function signIn({ sessions }: AccountStores, request: LoginRequest): Promise<void> {
  const session = await sessions.getBackend().logIn(request);
  await sessions.setSession({ ...session, email: request.email });
}

export async function registerAccount(
  { sessions }: AccountStores,
  request: RegisterRequest,
): Promise<void> {
  const session = await sessions.getBackend().registerAccount(request);
  await sessions.setSession({ ...session, email: request.email });
}

/** Does not wait for the server. A token that it fails to revoke expires by itself. */
export async function signOut({ sessions, sync }: AccountStores): Promise<void> {
  const session = sessions.getSession();
  await sessions.setSession(null);
  if (session) {
    const revocation = sessions.getBackend().logOut(session.token);
    revocation.catch(error => sync.reportFailure(error));
  }
}

export function deleteAccount(
  { save, sessions, sync }: AccountStores,
  password: string,
): Promise<void> {
  return sync.runExclusively(() =>
    sessions.runAuthenticated(async (backend, { token, userId }) => {
      await backend.deleteAccount(token, password);
      if (save.getMeta().ownerId === userId) {
        save.updateMeta({ queuedScores: [] });
        assignOwner(save, null);
      }
      await sessions.setSession(null);
    }),
  );
}
