/** Reads the committed KANJIDIC extract, which `npm run kanjidic` remakes. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { KanjiReference } from '../../src/data/types/glyph';
import { createLazy } from '../../src/lib/lazy';
import { APP_DIRECTORY } from '../system/paths';

export const KANJIDIC_EXTRACT_PATH = path.join(APP_DIRECTORY, 'content/kanjidic.jsonl');

/** All jōyō kanji by character, ordered by school grade and frequency. */
export const readKanjiReferences = createLazy((): Map<string, KanjiReference> => {
  const lines = readFileSync(KANJIDIC_EXTRACT_PATH, 'utf8').trim().split('\n');
  const references = lines.map((line): KanjiReference => JSON.parse(line));
  return new Map(references.map(reference => [reference.character, reference]));
});

/** The on and then the kun readings. Empty if the extract lacks `kanji`. */
export function readKanjiReadings(kanji: string): string[] {
  const reference = readKanjiReferences().get(kanji);
  return reference ? [...reference.onReadings, ...reference.kunReadings] : [];
}
