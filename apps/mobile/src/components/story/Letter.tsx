/** Fumi's letter: collected words in fresh ink, the rest faint. Put it in a scroll view. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getLetter } from '../../data/story';
import { Incremental } from '../Incremental';
import { JapaneseSentence } from '../japanese/JapaneseSentence';
import { LetterSentence } from './LetterSentence';

/** `isUnaided` shows the bare Japanese: no readings, English, clips or tooltips. */
export function Letter({ isUnaided = false }: { isUnaided?: boolean }): ReactElement {
  return (
    <View
      testID="letter"
      className="rounded-input border border-paper-line bg-paper px-4 pb-6 pt-2"
    >
      <Incremental>
        {getLetter().sentences.map((sentence, index) =>
          isUnaided ? (
            <View key={index} className="border-b border-paper-line py-3">
              <JapaneseSentence sentence={sentence} size="small" aids="none" />
            </View>
          ) : (
            <LetterSentence key={index} sentence={sentence} />
          ),
        )}
      </Incremental>
    </View>
  );
}
