/** Paper cards, each with one sentence that can be said on the stage. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { JapaneseSentence } from '../../../components/japanese/JapaneseSentence';
import { Touchable } from '../../../components/Touchable';
import type { Sentence } from '../../../data/types';
import { useIsCompact } from '../../../hooks/useIsCompact';

interface SentenceCardsProps {
  sentences: Sentence[];
  onPress(index: number): void;
}

export function SentenceCards({ sentences, onPress }: SentenceCardsProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View className={isCompact ? 'gap-1' : 'gap-2'}>
      {sentences.map((sentence, index) => (
        <Touchable
          key={sentence.jp}
          testID={`sentence-card-${index}`}
          aria-label={sentence.jp}
          accessibilityLanguage="ja"
          className={`min-h-target justify-center rounded-input border border-b-4 border-paper-line bg-paper px-2 ${isCompact ? '' : 'py-1.5'}`}
          onPress={() => onPress(index)}
        >
          <JapaneseSentence sentence={sentence} size="small" isCentered />
        </Touchable>
      ))}
    </View>
  );
}
