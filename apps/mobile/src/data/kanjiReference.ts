/** KANJIDIC readings, meanings and levels of the jōyō kanji, parsed on first use. */
import { isKana } from 'wanakana';
import { createLazy } from '../lib/lazy';
import packedReferences from './generated/kanjiReferences.json';
import type { KanjiReference } from './types/glyph';

export { KANJI_JLPT_LEVELS } from './types/glyph';
export type { KanjiJlptLevel, KanjiReference } from './types/glyph';

/** Ordered by school grade, then by frequency. */
export const listKanjiReferences = createLazy((): readonly KanjiReference[] =>
  JSON.parse(packedReferences.json),
);

export const getReferencesByCharacter = createLazy(
  () => new Map(listKanjiReferences().map(reference => [reference.character, reference])),
);

export function findKanjiReference(character: string): KanjiReference | undefined {
  // Checked first, so that a screen of kana leaves the table unparsed.
  return isKana(character) ? undefined : getReferencesByCharacter().get(character);
}
