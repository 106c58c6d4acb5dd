/** Japanese that is not a built sentence, such as a row of a conjugation table. */
import type { ReactElement } from 'react';
import type { RubySegment } from '../../data/types';
import { createToken } from '../../game/dialogue/spelling';
import { JapaneseSentence, type JapaneseSentenceProps } from './JapaneseSentence';

export type PhraseAppearance = Pick<
  JapaneseSentenceProps,
  'size' | 'color' | 'aids' | 'isCentered'
>;

interface JapanesePhraseProps extends PhraseAppearance {
  segments: RubySegment[];
  romaji: string;
}

export function JapanesePhrase({
  segments,
  romaji,
  ...appearance
}: JapanesePhraseProps): ReactElement {
  const sentence = { tokens: [createToken(segments, romaji)], isSpaced: false };
  return <JapaneseSentence sentence={sentence} {...appearance} />;
}
