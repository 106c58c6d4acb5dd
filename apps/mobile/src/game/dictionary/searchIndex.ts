/**
 * Searches entries, by their conjugated forms too. A verb has about sixty forms, so the index holds
 * only its stem, and the verb is conjugated when a query starts with that stem.
 */
import type { Item, ItemKind, WordItem } from '../../data/types';
import { createLazy } from '../../lib/lazy';
import { forEachInSlices } from '../../lib/slices';
import { conjugate, listFormChains, toPronunciation } from '../language';
import { listSpellings } from '../questions/typedAnswers';
import { expandKanjiReading } from '../search/glyphSearch';
import { normalizeSpelling, parseSearchQuery } from '../search/query';
import {
  createSearchEntry,
  searchEntries,
  type SearchEntry,
  type SearchKeys,
} from '../search/search';

const WARM_UP_QUERY = 'a';
/** The order within a rank. Kanji are last, because their many short readings match easily. */
const KIND_ORDER: ItemKind[] = ['kana', 'word', 'grammar', 'kanji'];

interface IndexedForms {
  /** The normalised spellings and readings of the part that every form starts with. */
  stems: string[];
  getEntry(): SearchEntry<Item>;
}

export interface DictionaryIndex {
  entries: SearchEntry<Item>[];
  forms: IndexedForms[];
}

interface IndexedItem {
  entry: SearchEntry<Item>;
  forms: IndexedForms | null;
}

const indexedItemCache = new WeakMap<Item, IndexedItem>();

/** ～くて・～で is found whole and by either part, each as it is written and as it is spoken. */
function expandPattern(pattern: string): string[] {
  const writtenParts = pattern.split(/[～・]/).filter(part => part !== '');
  const spokenParts = writtenParts.map(part => toPronunciation(part, true));
  return [writtenParts, spokenParts].flatMap(parts => [parts.join(''), ...parts]);
}

function getSearchKeys(item: Item): SearchKeys {
  const { jp, reading, meanings } = item;
  switch (item.kind) {
    case 'kana':
      return { spellings: [jp], readings: [reading], meanings };
    case 'word':
      return {
        spellings: [jp],
        readings: [reading, ...(item.alternativeReadings ?? [])],
        meanings,
      };
    case 'kanji': {
      const readings = [...item.onReadings, ...item.kunReadings].flatMap(expandKanjiReading);
      return { spellings: [jp], readings, meanings };
    }
    case 'grammar':
      return { spellings: [jp], readings: expandPattern(reading), meanings };
  }
}

function getCommonPrefix(first: string, second: string): string {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length++;
  }
  return first.slice(0, length);
}

/** Returns null for a word that does not conjugate. */
function indexForms(item: WordItem): IndexedForms | null {
  const { jp, reading, partOfSpeech } = item;
  if (listFormChains(partOfSpeech).length === 0) {
    return null;
  }
  const word = { spelling: jp, reading, partOfSpeech };
  // No form changes more of a word than its negative: する → しない, ある → ない, いい → よくない.
  const negative = conjugate(word, ['negative']);
  const stems = new Set([
    normalizeSpelling(getCommonPrefix(jp, negative.spelling)),
    ...listSpellings(getCommonPrefix(reading, negative.reading)),
  ]);
  const getEntry = createLazy(() => {
    const forms = listFormChains(partOfSpeech).map(chain => conjugate(word, chain));
    return createSearchEntry<Item>(item, {
      spellings: forms.map(form => form.spelling),
      readings: forms.map(form => form.reading),
      meanings: [],
    });
  });
  return { stems: [...stems], getEntry };
}

function indexItem(item: Item): IndexedItem {
  const indexedItem = indexedItemCache.get(item) ?? {
    entry: createSearchEntry(item, getSearchKeys(item)),
    forms: item.kind === 'word' ? indexForms(item) : null,
  };
  indexedItemCache.set(item, indexedItem);
  return indexedItem;
}

/** Best matches first. Within a rank, a dictionary form comes before a conjugated one. */
export function searchDictionary({ entries, forms }: DictionaryIndex, input: string): Item[] {
  const query = parseSearchQuery(input);
  const texts = query ? [query.spelling, ...query.readings] : [];
  const isContinued = (stem: string): boolean =>
    texts.some(text => text.length > stem.length && text.startsWith(stem));
  const formEntries = forms
    .filter(({ stems }) => stems.some(isContinued))
    .map(({ getEntry }) => getEntry());
  return [...new Set(searchEntries(entries.concat(formEntries), input))];
}

/** Works in slices, so that touches and frames get through. */
export async function buildDictionaryIndex(items: readonly Item[]): Promise<DictionaryIndex> {
  const index: DictionaryIndex = { entries: [], forms: [] };
  const orderedItems = KIND_ORDER.flatMap(kind => items.filter(item => item.kind === kind));
  await forEachInSlices(orderedItems, item => {
    const { entry, forms } = indexItem(item);
    index.entries.push(entry);
    if (forms) {
      index.forms.push(forms);
    }
  });
  // The first search also builds the romaji table and conjugates the irregular verbs.
  searchDictionary(index, WARM_UP_QUERY);
  return index;
}
