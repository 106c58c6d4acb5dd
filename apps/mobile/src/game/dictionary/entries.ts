/** The entries of the Dictionary, and their filters. */
import { WORD_TAGS, type Item } from '../../data/types';
import { compareTimestamps } from '../../lib/time';
import type { ProgressTable } from '../review/schedule';

const TAGS = ['hiragana', 'katakana', 'kanji', 'grammar', ...WORD_TAGS] as const;
const FILTERS = ['all', 'words', ...TAGS] as const;

type Tag = (typeof TAGS)[number];
export type EntryFilter = (typeof FILTERS)[number];

/** The collected items, newest first. Those collected together keep the order of `catalog`. */
export function listEntries(catalog: readonly Item[], progress: ProgressTable): Item[] {
  return catalog
    .filter(item => progress.get(item.id)?.collected)
    .map(item => ({ item, collectedAt: progress.get(item.id)?.collectedAt ?? null }))
    .sort((first, second) => compareTimestamps(second.collectedAt, first.collectedAt))
    .map(({ item }) => item);
}

export function listTags(item: Item): Tag[] {
  return TAGS.filter(tag => item.tags.includes(tag));
}

export function matchesFilter(item: Item, filter: EntryFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'words':
      return item.kind === 'word';
    default:
      return item.tags.includes(filter);
  }
}

/** Only the filters that match at least one of `entries`. */
export function listFilters(entries: readonly Item[]): EntryFilter[] {
  return FILTERS.filter(filter => entries.some(item => matchesFilter(item, filter)));
}
