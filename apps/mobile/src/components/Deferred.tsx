/** Renders its children in the background after it mounts, so that they never delay a first frame. */
import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  /** Renders the children at once, for those of a list that start inside the viewport. */
  isImmediate?: boolean;
  children: ReactNode;
}

export function Deferred({ isImmediate = false, children }: DeferredProps): ReactNode {
  return useDeferredValue(true, isImmediate) ? children : null;
}
