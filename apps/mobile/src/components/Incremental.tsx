/** Renders its first children at once, and the others in background batches from top to bottom. */
import { Children, useMemo, type ReactNode } from 'react';
import { useIncrementalCount } from '../hooks/useIncrementalCount';

interface IncrementalProps {
  initialCount?: number;
  batchSize?: number;
  children: ReactNode;
}

export function Incremental({
  initialCount = 1,
  batchSize = initialCount,
  children,
}: IncrementalProps): ReactNode {
  // `toArray` copies each element, and React skips only an element that keeps its identity.
  const items = useMemo(() => Children.toArray(children), [children]);
  return items.slice(0, useIncrementalCount(items.length, initialCount, batchSize));
}
