/** Decides which reading aids a run of tokens is shown with. */
import type { Token } from '../../data/types';
import { needsRomaji } from '../../game/difficulty';
import { useProfile, useTable } from '../../hooks/useSave';

/** `profile` follows the player's settings and progress. `none` is for questions. */
export type ReadingAids = 'profile' | 'none' | 'all';

interface ResolvedAids {
  hasFurigana: boolean;
  /** By token index; empty for a token that shows none. */
  romajiTexts: string[];
}

export function useReadingAids(tokens: readonly Token[], aids: ReadingAids): ResolvedAids {
  const { difficulty, furigana } = useProfile();
  const items = useTable('items');
  const hasRomaji = (token: Token): boolean =>
    aids === 'profile' ? needsRomaji(token.reading, difficulty, items) : aids === 'all';
  return {
    hasFurigana: aids === 'profile' ? furigana : aids === 'all',
    romajiTexts: tokens.map(token => (hasRomaji(token) ? token.romaji : '')),
  };
}
