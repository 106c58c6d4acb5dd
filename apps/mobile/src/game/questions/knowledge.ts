/** What the player can read, and the Japanese text of a card that follows from it. */
import { getGlyphItemId } from '../../data/itemIds';
import { hasItem } from '../../data/items';
import type { Item, ItemKind, RubySegment, WordItem } from '../../data/types';
import { getDisplayedSegments } from '../dialogue/spelling';
import { needsRomaji } from '../difficulty';
import type { JapaneseText, QuestionContext } from './types';

export function listItemsOfKind<Kind extends ItemKind>(
  kind: Kind,
  { catalog }: QuestionContext,
): Extract<Item, { kind: Kind }>[] {
  return catalog.filter((item): item is Extract<Item, { kind: Kind }> => item.kind === kind);
}

export function hasCollected(itemId: string, { progress }: QuestionContext): boolean {
  return progress.get(itemId)?.collected === true;
}

/** Whether the player has every kana, or every kanji, of `text` that the story teaches. */
export function hasCollectedGlyphs(
  kind: 'kana' | 'kanji',
  text: string,
  context: QuestionContext,
): boolean {
  return Array.from(text, glyph => getGlyphItemId(kind, glyph))
    .filter(hasItem)
    .every(itemId => hasCollected(itemId, context));
}

export function shouldShowRomaji(kana: string, context: QuestionContext): boolean {
  return needsRomaji(kana, context.difficulty, context.progress);
}

export function getWordSegments(word: WordItem, context: QuestionContext): RubySegment[] {
  return getDisplayedSegments(word, context.progress);
}

export function isShownWithKanji(word: WordItem, context: QuestionContext): boolean {
  return getWordSegments(word, context).some(segment => segment.reading !== null);
}

export function createPlainText(text: string, romaji = ''): JapaneseText {
  return { segments: [{ text, reading: null }], romaji };
}

/** The word with the reading aids that this player needs. */
export function createWordText(word: WordItem, context: QuestionContext): JapaneseText {
  return {
    segments: getWordSegments(word, context),
    romaji: shouldShowRomaji(word.reading, context) ? word.romaji : '',
  };
}
