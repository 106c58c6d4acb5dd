/** The characters that a round draws from. */
import type { Game } from '../../../../server/src/contract/leaderboard';
import type { Item } from '../../data/types';
import { hasCollected, listItemsOfKind } from '../questions/knowledge';
import type { QuestionContext } from '../questions/types';

export const MIN_POOL_SIZES: Record<Game, number> = { kana: 10, kanji: 12 };

/** The collected characters. If they are too few, the next ones that the story teaches are added. */
export function selectPool(game: Game, context: QuestionContext): Item[] {
  // Small kana and ー have no sound to ask for.
  const candidates = listItemsOfKind(game, context).filter(
    item => item.kind === 'kanji' || item.audio !== null,
  );
  const collected = candidates.filter(item => hasCollected(item.id, context));
  const uncollected = candidates.filter(item => !hasCollected(item.id, context));
  const missingCount = Math.max(0, MIN_POOL_SIZES[game] - collected.length);
  return [...collected, ...uncollected.slice(0, missingCount)];
}
