/** Splits a long render into a short first one and background batches, which a touch can interrupt. */
import { startTransition, useEffect, useState } from 'react';

/** Returns how many items to render: `initialCount` at first, and `totalCount` or more in the end. */
export function useIncrementalCount(
  totalCount: number,
  initialCount: number,
  batchSize: number,
): number {
  const [count, setCount] = useState(initialCount);
  useEffect(() => {
    if (count < totalCount) {
      startTransition(() => setCount(count + batchSize));
    }
  }, [batchSize, count, totalCount]);
  return count;
}
