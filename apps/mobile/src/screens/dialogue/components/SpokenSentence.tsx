/** The tappable Japanese of an utterance, at a size that suits its length. */
import { useMemo, type ReactElement } from 'react';
import { TappableSentence } from '../../../components/japanese/TappableSentence';
import type { JapaneseSize } from '../../../components/JapaneseLabel';
import { getItem } from '../../../data/items';
import type { Sentence } from '../../../data/types';
import type { Utterance } from '../../../game/dialogue/utterances';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTable } from '../../../hooks/useSave';

/** The most characters that fit one row at the large size, on a phone that is not compact. */
const MAX_LARGE_LENGTH = 8;
/** The most characters that leave room for the English at the medium size, on a compact phone. */
const MAX_COMPACT_MEDIUM_LENGTH = 16;

function getSentenceSize({ jp }: Sentence, isCompact: boolean, isQuestion: boolean): JapaneseSize {
  if (isCompact) {
    return !isQuestion && jp.length <= MAX_COMPACT_MEDIUM_LENGTH ? 'medium' : 'small';
  }
  return !isQuestion && jp.length <= MAX_LARGE_LENGTH ? 'large' : 'medium';
}

interface SpokenSentenceProps {
  utterance: Utterance;
  isQuestion: boolean;
}

export function SpokenSentence({
  utterance: { sentence, newItemIds },
  isQuestion,
}: SpokenSentenceProps): ReactElement {
  const items = useTable('items');
  const isCompact = useIsCompact();
  // A grammar point is collected as its line appears, and still stands out there.
  const highlightedItemIds = useMemo(
    () =>
      newItemIds.filter(
        itemId => !items.get(itemId)?.collected || getItem(itemId).kind === 'grammar',
      ),
    [items, newItemIds],
  );
  return (
    <TappableSentence
      sentence={sentence}
      size={getSentenceSize(sentence, isCompact, isQuestion)}
      highlightedItemIds={highlightedItemIds}
    />
  );
}
