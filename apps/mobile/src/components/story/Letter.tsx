/** Fumi's letter: collected words in fresh ink, the rest faint. Put it in a scroll view. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getLetter } from '../../data/story';
import { LetterSentence } from './LetterSentence';

export function Letter(): ReactElement {
  return (
    <View
      testID="letter"
      className="rounded-input border border-paper-line bg-paper px-4 pb-6 pt-2"
    >
      {getLetter().sentences.map((sentence, index) => (
        <LetterSentence key={index} sentence={sentence} />
      ))}
    </View>
  );
}
