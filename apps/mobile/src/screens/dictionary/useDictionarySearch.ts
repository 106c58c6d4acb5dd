/** Searches the entries. The index is built in the background, after the list is shown. */
import { useEffect, useMemo, useState } from 'react';
import type { Item } from '../../data/types';
import {
  buildDictionaryIndex,
  searchDictionary,
  type DictionaryIndex,
} from '../../game/dictionary/searchIndex';
import { PRELOAD_DELAY_MS } from '../../hooks/usePreloadedContent';

/** Returns every entry for blank `input`, and null while `input` waits for the first index. */
export function useDictionarySearch(entries: Item[], input: string): Item[] | null {
  const [index, setIndex] = useState<DictionaryIndex | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const newIndex = await buildDictionaryIndex(entries);
      if (isCurrent) {
        setIndex(newIndex);
      }
    }, PRELOAD_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [entries]);

  return useMemo(
    () => (input.trim() === '' ? entries : index && searchDictionary(index, input)),
    [entries, index, input],
  );
}
