/** Reads the session and the state of sync from a component. */
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRequiredContext } from '../lib/useRequiredContext';
import type { AccountStores } from '../store/account/actions';
import type { StoredSession } from '../store/account/SessionStore';
import type { SyncState } from '../store/sync/SyncController';

export const AccountContext = createContext<AccountStores | null>(null);

/** The stores to pass to account actions. Does not subscribe. */
export function useAccount(): AccountStores {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useSession(): StoredSession | null {
  return useStore(useAccount().sessions.state, state => state.session);
}

export function useSyncState(): SyncState {
  return useStore(
    useAccount().sync.state,
    useShallow(state => state),
  );
}
