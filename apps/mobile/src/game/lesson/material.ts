/** What a lesson shows beside a character. */
import { findGlyphItem, getItem } from '../../data/items';
import type { KanaItem, KanjiItem, WordItem } from '../../data/types';
import type { ProgressTable } from '../review/schedule';

const MAX_WORD_COUNT = 3;

/** The kana that `kana` is made from: さ for ざ, つ for っ. */
export function findBaseKana({ jp, variant }: KanaItem): KanaItem | undefined {
  // Unicode puts each small kana just before its full-size form, and decomposes ざ into さ and ゛.
  const glyph =
    variant === 'small' ? String.fromCharCode(jp.charCodeAt(0) + 1) : jp.normalize('NFD')[0];
  const base = findGlyphItem(glyph);
  return glyph !== jp && base?.kind === 'kana' ? base : undefined;
}

export function listKanjiWords(kanji: KanjiItem): WordItem[] {
  return kanji.wordIds.map(getItem).filter(item => item.kind === 'word');
}

/** The collected words that use `kanji`, or its first word when none is collected. */
export function listTeachingWords(kanji: KanjiItem, items: ProgressTable): WordItem[] {
  const words = listKanjiWords(kanji);
  const collectedWords = words.filter(word => items.get(word.id)?.collected);
  return collectedWords.length > 0 ? collectedWords.slice(0, MAX_WORD_COUNT) : words.slice(0, 1);
}
