/** Decides which reading aids a run of tokens is shown with. */
import type { Token } from '../../data/types';
import { needsRomaji } from '../../game/difficulty';
import { useProfile, useSaveSelector } from '../../hooks/useSave';

/** `profile` follows the player's settings and progress. `none` is for questions. */
export type ReadingAids = 'profile' | 'none' | 'all';

interface ResolvedAids {
  hasFurigana: boolean;
  /** By token index; empty for a token that shows none. */
  romajiTexts: string[];
}

export function useReadingAids(tokens: readonly Token[], aids: ReadingAids): ResolvedAids {
  const { difficulty, furigana } = useProfile();
  // Joined into one string, so that a change to an unrelated item renders nothing.
  const romajiText = useSaveSelector(save => {
    const hasRomaji = (token: Token): boolean =>
      aids === 'profile'
        ? needsRomaji(token.reading, difficulty, save.getTable('items'))
        : aids === 'all';
    return tokens.map(token => (hasRomaji(token) ? token.romaji : '')).join('\n');
  });
  return {
    hasFurigana: aids === 'profile' ? furigana : aids === 'all',
    romajiTexts: romajiText.split('\n'),
  };
}
