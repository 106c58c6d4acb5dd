/** Syncs on opening, on signing in, on leaving or returning to the app, and after a rename. */
import { useEffect } from 'react';
import { setSlicingEnabled } from '../lib/slices';
import { findProfile } from '../store/profile';
import { useAccount, useSession } from './useAccount';
import { useIsForeground } from './useIsForeground';
import { useSaveSelector } from './useSave';

/** Lets the first screen draw before the keychain is read and the first sync starts. */
const SESSION_LOAD_DELAY_MS = 400;

export function useAutoSync(): void {
  const { sessions, sync } = useAccount();
  const session = useSession();
  const isForeground = useIsForeground();
  const displayName = useSaveSelector(save => findProfile(save)?.displayName);

  // Repeats with the app's state, because the keychain may have been locked.
  useEffect(() => {
    const timeout = setTimeout(() => sessions.loadSession(), SESSION_LOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [sessions, isForeground]);

  useEffect(() => {
    setSlicingEnabled(isForeground);
    sync.requestSync();
  }, [sync, session, isForeground, displayName]);
}
