/** Mounts its children in the background. Unlike with Deferred, their updates then show at once. */
import { useDeferredValue, type ReactNode } from 'react';

export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
