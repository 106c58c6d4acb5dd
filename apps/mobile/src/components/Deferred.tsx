/** Renders its children in the background, so that they never delay the frame that answers a tap. */
import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  /**
   * Which renders are deferred. Deferred updates lag by a render, so a controlled input, or anything
   * whose update answers a tap, needs `mount`.
   */
  phase?: 'mount' | 'update' | 'both';
  children: ReactNode;
}

export function Deferred({ phase = 'both', children }: DeferredProps): ReactNode {
  const isMounted = useDeferredValue(true, phase === 'update');
  const deferredChildren = useDeferredValue(phase === 'mount' ? null : children);
  if (!isMounted) {
    return null;
  }
  return phase === 'mount' ? children : deferredChildren;
}
