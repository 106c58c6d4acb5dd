/** Japanese on a card, with exactly the reading aids that the question builder left in. */
import { memo, type ReactElement } from 'react';
import type { JapaneseText } from '../../game/questions/types';
import { JapanesePhrase, type PhraseAppearance } from '../japanese/JapanesePhrase';

function QuestionTextView({
  text,
  ...appearance
}: { text: JapaneseText } & Pick<PhraseAppearance, 'size' | 'color'>): ReactElement {
  const aids = text.romaji === '' ? 'profile' : 'all';
  return <JapanesePhrase {...text} {...appearance} aids={aids} isCentered />;
}

export const QuestionText = memo(QuestionTextView);
