/** Fumi's letter: collected words in fresh ink, the rest faint. Put it in a scroll view. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getLetter } from '../../data/story';
import { Deferred } from '../Deferred';
import { JapaneseSentence } from '../japanese/JapaneseSentence';
import { LetterSentence } from './LetterSentence';

/** About as many as fill a phone's screen. */
const INITIAL_SENTENCE_COUNT = 5;

/** `isUnaided` shows the bare Japanese: no readings, English, clips or tooltips. */
export function Letter({ isUnaided = false }: { isUnaided?: boolean }): ReactElement {
  return (
    <View
      testID="letter"
      className="rounded-input border border-paper-line bg-paper px-4 pb-6 pt-2"
    >
      {getLetter().sentences.map((sentence, index) =>
        isUnaided ? (
          <View key={index} className="border-b border-paper-line py-3">
            <JapaneseSentence sentence={sentence} size="small" aids="none" />
          </View>
        ) : (
          <Deferred key={index} isImmediate={index < INITIAL_SENTENCE_COUNT}>
            <LetterSentence sentence={sentence} />
          </Deferred>
        ),
      )}
    </View>
  );
}
