/** A sentence's English, with the player's name in place of its placeholder. */
import { PLAYER_NAME_PLACEHOLDER, type Sentence } from '../../data/types';
import { useProfile } from '../../hooks/useSave';

export function useEnglishText({ en }: Pick<Sentence, 'en'>): string {
  return en.split(PLAYER_NAME_PLACEHOLDER).join(useProfile().displayName);
}
