/** How a word is spelled for this player: in kana until its kanji are collected. */
import { isKanji } from 'wanakana';
import { getGlyphItemId } from '../../data/itemIds';
import { joinSegmentReadings, joinSegmentTexts } from '../../data/segments';
import type { RubySegment, Token, WordItem } from '../../data/types';
import type { ProgressTable } from '../review/schedule';

/** Repeats the kanji before it, and is not an item of its own. */
const ITERATION_MARK = '々';

export function getTokenText(token: Token): string {
  return joinSegmentTexts(token.segments);
}

export function joinTokenTexts(tokens: readonly Token[]): string {
  return tokens.map(getTokenText).join('');
}

export function getDisplayedSegments(word: WordItem, items: ProgressTable): RubySegment[] {
  const hasAllKanji = Array.from(word.jp)
    .filter(glyph => isKanji(glyph) && glyph !== ITERATION_MARK)
    .every(kanji => items.get(getGlyphItemId('kanji', kanji))?.collected);
  return hasAllKanji
    ? word.segments
    : [{ text: joinSegmentReadings(word.segments), reading: null }];
}

export function getDisplayedSpelling(word: WordItem, items: ProgressTable): string {
  return joinSegmentTexts(getDisplayedSegments(word, items));
}

/** A token for text that stands outside any sentence. */
export function createToken(segments: RubySegment[], romaji: string): Token {
  return {
    kind: 'word',
    segments,
    reading: joinSegmentReadings(segments),
    romaji,
    itemId: null,
    forms: [],
    grammarIds: [],
    gloss: null,
    startsPhrase: true,
  };
}
