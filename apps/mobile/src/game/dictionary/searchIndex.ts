/** The Dictionary's index, which narrows a search to the entries that can match. */
import type { Item, ItemKind } from '../../data/types';
import { forEachInSlices } from '../../lib/slices';
import { parseSearchQuery } from '../search/query';
import {
  listEntryInitials,
  listQueryInitials,
  searchEntries,
  type SearchEntry,
} from '../search/search';
import { indexItem, type IndexedForms } from './indexItem';

const WARM_UP_QUERY = 'a';
/** The order within a rank. Kanji are last, because their many short readings match easily. */
const KIND_ORDER: ItemKind[] = ['kana', 'word', 'grammar', 'kanji'];

export interface DictionaryIndex {
  entries: SearchEntry<Item>[];
  entryIndexesByInitial: Map<string, number[]>;
  formsByStem: Map<string, IndexedForms[]>;
}

function appendToGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key) ?? [];
  group.push(value);
  groups.set(key, group);
}

/** From the empty string to all but the last character. */
function listProperPrefixes(text: string): string[] {
  return Array.from({ length: text.length }, (_, length) => text.slice(0, length));
}

/** Best matches first. Within a rank, a dictionary form comes before a conjugated one. */
export function searchDictionary(index: DictionaryIndex, input: string): Item[] {
  const query = parseSearchQuery(input);
  if (!query) {
    return [];
  }
  const entries = listQueryInitials(query)
    .flatMap(initial => index.entryIndexesByInitial.get(initial) ?? [])
    .sort((first, second) => first - second)
    .map(entryIndex => index.entries[entryIndex]);
  const formEntries = [query.spelling, ...query.readings]
    .flatMap(listProperPrefixes)
    .flatMap(stem => index.formsByStem.get(stem) ?? [])
    .map(forms => forms.getEntry());
  return [...new Set(searchEntries([...entries, ...formEntries], input))];
}

/** Yields to the event loop between slices, so that it blocks neither input nor rendering. */
export async function buildDictionaryIndex(items: readonly Item[]): Promise<DictionaryIndex> {
  const index: DictionaryIndex = {
    entries: [],
    entryIndexesByInitial: new Map(),
    formsByStem: new Map(),
  };
  const orderedItems = KIND_ORDER.flatMap(kind => items.filter(item => item.kind === kind));
  await forEachInSlices(orderedItems.entries(), ([entryIndex, item]) => {
    const { entry, forms } = indexItem(item);
    index.entries.push(entry);
    listEntryInitials(entry).forEach(initial =>
      appendToGroup(index.entryIndexesByInitial, initial, entryIndex),
    );
    forms?.stems.forEach(stem => appendToGroup(index.formsByStem, stem, forms));
  });
  // The first search is the slowest, because it builds the romaji table.
  searchDictionary(index, WARM_UP_QUERY);
  return index;
}
