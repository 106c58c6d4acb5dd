/** Voices each utterance as it appears. One with new grammar opens its card first. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { getItem } from '../../../data/items';
import type { Sentence } from '../../../data/types';
import type { Utterance } from '../../../game/dialogue/utterances';
import { useAudio } from '../../../hooks/useAudio';
import { useSave } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { collectItems } from '../../../store/collection';

export function useUtteranceEffects({ sentence, newItemIds }: Utterance, isReplay: boolean): void {
  const audio = useAudio();
  const save = useSave();
  const navigation = useStackNavigation();
  // The effect runs again on each return from another screen, which must not repeat the clip.
  const voicedSentenceRef = useRef<Sentence | null>(null);

  useFocusEffect(
    useCallback(() => {
      const grammarIds = newItemIds.filter(itemId => getItem(itemId).kind === 'grammar');
      const [newGrammarId] = isReplay ? [] : collectItems(save, grammarIds);
      if (newGrammarId) {
        navigation.push('GrammarCard', { itemId: newGrammarId, isNew: true });
      } else if (voicedSentenceRef.current !== sentence) {
        voicedSentenceRef.current = sentence;
        audio.playClip(sentence.audio);
      }
      return () => {
        // The screen that takes the focus may already have started a clip of its own.
        if (audio.state.getState().voice?.path === sentence.audio) {
          audio.stopClip();
        }
      };
    }, [audio, isReplay, navigation, newItemIds, save, sentence]),
  );
}
