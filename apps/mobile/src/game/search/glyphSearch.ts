/** Searches every character that can be written. */
import { listGlyphCharacters } from '../../data/glyphs';
import { findGlyphItem } from '../../data/items';
import { findKanjiReference } from '../../data/kanjiReference';
import { forEachInSlices } from '../../lib/slices';
import { expandKanjiReading } from '../language/kanjiReadings';
import { createSearchEntry, searchEntries, type SearchEntry, type SearchKeys } from './search';

const entryCache = new Map<string, SearchEntry<string>>();

function getGlyphKeys(glyph: string): SearchKeys {
  const storyMeanings = findGlyphItem(glyph)?.meanings ?? [];
  const kanji = findKanjiReference(glyph);
  return {
    spellings: [glyph],
    readings: kanji
      ? [...kanji.onReadings, ...kanji.kunReadings].flatMap(expandKanjiReading)
      : [glyph],
    meanings: [...storyMeanings, ...(kanji?.meanings ?? [])],
  };
}

function getGlyphEntry(glyph: string): SearchEntry<string> {
  const entry = entryCache.get(glyph) ?? createSearchEntry(glyph, getGlyphKeys(glyph));
  entryCache.set(glyph, entry);
  return entry;
}

/** Builds the index in the background, so that the first keystroke does not have to. */
export function prepareGlyphSearch(): Promise<void> {
  return forEachInSlices(listGlyphCharacters(), getGlyphEntry);
}

/** Input with kanji in it, such as a pasted word, finds each of those kanji. */
export function searchGlyphs(input: string): string[] {
  const typedKanji = Array.from(input.normalize('NFKC')).filter(findKanjiReference);
  return typedKanji.length > 0
    ? [...new Set(typedKanji)]
    : searchEntries(listGlyphCharacters().map(getGlyphEntry), input);
}
