/** Provides the session and the sync controller of the open save. */
import { useState, type ReactElement, type ReactNode } from 'react';
import { AccountContext } from '../../hooks/useAccount';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import type { SessionStore } from '../../store/account/SessionStore';
import { SyncController } from '../../store/sync/SyncController';

interface AccountProviderProps {
  sessions: SessionStore;
  children: ReactNode;
}

export function AccountProvider({ sessions, children }: AccountProviderProps): ReactElement {
  const services = useServices();
  const save = useSave();
  const [stores] = useState(() => ({
    save,
    sessions,
    sync: new SyncController(save, sessions, services),
  }));
  return <AccountContext value={stores}>{children}</AccountContext>;
}
