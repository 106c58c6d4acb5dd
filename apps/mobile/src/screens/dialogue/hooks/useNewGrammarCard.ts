/** Collects the grammar point that an utterance introduces, and opens its card that one time. */
import { useEffect } from 'react';
import { getItem } from '../../../data/items';
import type { Utterance } from '../../../game/dialogue/utterances';
import { useSave } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { collectItems } from '../../../store/collection';

export function useNewGrammarCard({ sentence, newItemIds }: Utterance): void {
  const save = useSave();
  const navigation = useStackNavigation();
  useEffect(() => {
    const grammarIds = newItemIds.filter(itemId => getItem(itemId).kind === 'grammar');
    for (const itemId of collectItems(save, grammarIds)) {
      navigation.push('GrammarCard', { itemId, firstSentence: sentence });
    }
  }, [navigation, newItemIds, save, sentence]);
}
