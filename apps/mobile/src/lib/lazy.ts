/** Defers `createValue` to the first call and caches its result, to keep work out of start-up. */
export function createLazy<T>(createValue: () => T): () => T {
  let cached: { value: T } | null = null;
  return () => {
    cached ??= { value: createValue() };
    return cached.value;
  };
}
