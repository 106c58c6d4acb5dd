/** Names a word inside an interface sentence, as its spelling followed by its first meaning. */
import { getItem } from '../../../data/items';
import { getDisplayedSpelling } from '../../../game/dialogue/spelling';
import { useTable } from '../../../hooks/useSave';

export function useWordCaption(itemId: string): string {
  const items = useTable('items');
  const item = getItem(itemId);
  const spelling = item.kind === 'word' ? getDisplayedSpelling(item, items) : item.jp;
  return `${spelling} (${item.meanings[0]})`;
}
