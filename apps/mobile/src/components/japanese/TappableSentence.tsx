/** A sentence whose words open their tooltip. */
import { useState, type ReactElement } from 'react';
import type { Sentence, Token } from '../../data/types';
import { JapaneseSentence, type JapaneseSentenceProps } from './JapaneseSentence';
import { WordTooltip } from './WordTooltip';

interface TappableSentenceProps extends Omit<JapaneseSentenceProps, 'onPressToken'> {
  sentence: Sentence;
}

export function TappableSentence(props: TappableSentenceProps): ReactElement {
  const [selectedToken, setSelectedToken] = useState<Token | null>(null);
  return (
    <>
      <JapaneseSentence {...props} onPressToken={setSelectedToken} />
      {selectedToken && (
        <WordTooltip
          token={selectedToken}
          sentenceAudio={props.sentence.audio}
          onClose={() => setSelectedToken(null)}
        />
      )}
    </>
  );
}
