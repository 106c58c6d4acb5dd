/** How much of Fumi's letter the player can read. */
import { getGlyphItemId } from '../../data/itemIds';
import { hasItem } from '../../data/items';
import type { Sentence, Token } from '../../data/types';
import type { ProgressTable } from '../review/schedule';

type Tokenized = Pick<Sentence, 'tokens'>;

/** A name or a filler is no item, so it needs only its kana. */
function listRequiredItemIds({ itemId, grammarIds, reading }: Token): string[] {
  return itemId === null
    ? Array.from(reading, kana => getGlyphItemId('kana', kana)).filter(hasItem)
    : [itemId, ...grammarIds];
}

export function listMissingItemIds(token: Token, items: ProgressTable): string[] {
  return listRequiredItemIds(token).filter(itemId => !items.get(itemId)?.collected);
}

export function isTokenReadable(token: Token, items: ProgressTable): boolean {
  return listMissingItemIds(token, items).length === 0;
}

export function isSentenceReadable({ tokens }: Tokenized, items: ProgressTable): boolean {
  return tokens.every(token => isTokenReadable(token, items));
}

export function countLetterWords(
  sentences: readonly Tokenized[],
  items: ProgressTable,
): { readableCount: number; totalCount: number } {
  const words = sentences
    .flatMap(sentence => sentence.tokens)
    .filter(({ kind }) => kind !== 'punctuation' && kind !== 'player-name');
  const readableCount = words.filter(token => isTokenReadable(token, items)).length;
  return { readableCount, totalCount: words.length };
}
