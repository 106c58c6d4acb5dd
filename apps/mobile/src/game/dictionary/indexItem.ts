/**
 * The search keys of one item. A verb has about sixty forms, so it is indexed by its stem, and
 * conjugated when a query starts with that stem.
 */
import type { Item, WordItem } from '../../data/types';
import { createLazy } from '../../lib/lazy';
import { conjugate, listFormChains, toPronunciation } from '../language';
import { expandKanjiReading } from '../language/kanjiReadings';
import { listSpellings } from '../questions/typedAnswers';
import { normalizeSpelling } from '../search/query';
import { createSearchEntry, type SearchEntry, type SearchKeys } from '../search/search';

export interface IndexedForms {
  /** The normalised spellings and readings of the part that every form starts with. */
  stems: string[];
  getEntry(): SearchEntry<Item>;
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
  const readingStem = getCommonPrefix(reading, negative.reading);
  const stems = new Set([
    normalizeSpelling(getCommonPrefix(jp, negative.spelling)),
    ...listSpellings(readingStem),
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

export function indexItem(item: Item): IndexedItem {
  const indexedItem = indexedItemCache.get(item) ?? {
    entry: createSearchEntry(item, getSearchKeys(item)),
    forms: item.kind === 'word' ? indexForms(item) : null,
  };
  indexedItemCache.set(item, indexedItem);
  return indexedItem;
}
