/** What the tooltip says about a token. */
import { getItem } from '../../data/items';
import type { GrammarItem, Item, PartOfSpeech, Token, WordItem } from '../../data/types';

export interface TokenDetails {
  category: PartOfSpeech | 'grammar' | 'name';
  meaning: string;
  /** What Collect adds. Null for a name, a filler or a bare number. */
  item: Item | null;
  /** The dictionary entry, when the token is read differently from it. */
  dictionaryWord: WordItem | null;
  /** A clip of exactly this token. */
  audio: string | null;
  grammarPoints: GrammarItem[];
}

function getCategory(token: Token, item: Item | null): TokenDetails['category'] {
  if (token.kind === 'name' || token.kind === 'number') {
    return token.kind;
  }
  if (item?.kind === 'word') {
    return item.partOfSpeech;
  }
  return item ? 'grammar' : 'expression';
}

export function getTokenDetails(token: Token): TokenDetails {
  const item = token.itemId === null ? null : getItem(token.itemId);
  const word = item?.kind === 'word' ? item : null;
  const isDictionaryForm = word?.reading === token.reading;
  const relatedItems = new Set([item, ...token.grammarIds.map(getItem)]);
  return {
    category: getCategory(token, item),
    meaning: token.gloss ?? item?.meanings.join('; ') ?? '',
    item,
    dictionaryWord: isDictionaryForm ? null : word,
    audio: isDictionaryForm ? word.audio : null,
    grammarPoints: [...relatedItems].filter(related => related?.kind === 'grammar'),
  };
}
