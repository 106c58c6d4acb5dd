/**
 * Mounts and updates its children in the background, so that they never delay the frame that answers
 * a tap. Their props lag by a render, so a controlled input does not belong here.
 */
import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  /** Mounts the children at once, and defers only their updates. */
  isUpdateOnly?: boolean;
  children: ReactNode;
}

export function Deferred({ isUpdateOnly = false, children }: DeferredProps): ReactNode {
  return useDeferredValue(children, isUpdateOnly ? undefined : null);
}
