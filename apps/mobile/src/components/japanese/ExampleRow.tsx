/** An example sentence with its English and its speaker button, as a row of a hairline list. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Sentence } from '../../data/types';
import { Row } from '../Row';
import { SpeakerButton } from '../SpeakerButton';
import { Typography } from '../Typography';
import { TappableSentence } from './TappableSentence';
import { useEnglishText } from './useEnglishText';

interface ExampleRowProps {
  sentence: Sentence;
  /** The item that the sentence is an example of. */
  highlightedItemId?: string;
}

export function ExampleRow({ sentence, highlightedItemId }: ExampleRowProps): ReactElement {
  const english = useEnglishText(sentence);
  return (
    <Row
      title={
        <View className="gap-1">
          <TappableSentence
            sentence={sentence}
            size="small"
            highlightedItemIds={highlightedItemId === undefined ? [] : [highlightedItemId]}
          />
          <Typography color="muted">{english}</Typography>
        </View>
      }
      trailing={<SpeakerButton path={sentence.audio} />}
    />
  );
}
