/** Searches the entries. The index is built in the background, after the list is shown. */
import { useEffect, useMemo, useState } from 'react';
import type { Item } from '../../data/types';
import {
  buildDictionaryIndex,
  searchDictionary,
  type DictionaryIndex,
} from '../../game/dictionary/searchIndex';

/** Returns every entry for blank `input`, and null while `input` waits for the first index. */
export function useDictionarySearch(entries: Item[], input: string): Item[] | null {
  const [index, setIndex] = useState<DictionaryIndex | null>(null);

  useEffect(() => {
    let isCurrent = true;
    buildDictionaryIndex(entries).then(newIndex => {
      if (isCurrent) {
        setIndex(newIndex);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [entries]);

  return useMemo(
    () => (input.trim() === '' ? entries : index && searchDictionary(index, input)),
    [entries, index, input],
  );
}
