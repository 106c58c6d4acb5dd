/** The current utterance: its speaker, its tappable Japanese and its English. */
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { TappableSentence } from '../../../components/japanese/TappableSentence';
import type { JapaneseSize } from '../../../components/JapaneseLabel';
import { getItem } from '../../../data/items';
import type { Sentence } from '../../../data/types';
import { needsWordCoaching } from '../../../game/dialogue/coaching';
import { getCurrentUtterance, isSolved } from '../../../game/dialogue/flow';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTable } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { HiddenText } from './HiddenText';
import { Note } from './Note';
import { SpeakerRow } from './SpeakerRow';
import { Translation } from './Translation';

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

interface SpeechProps {
  flow: ConversationFlow;
  heading?: string;
}

export function Speech({ flow: { state, revealText }, heading }: SpeechProps): ReactElement {
  const { t } = useTranslation('dialogue');
  const items = useTable('items');
  const isCompact = useIsCompact();
  const utterance = getCurrentUtterance(state);
  const { sentence, newItemIds } = utterance;
  const isQuestion = state.step.kind === 'question';
  const isListening = sentence === state.line && state.line.isListening && !isSolved(state);
  // A grammar point is collected as its line appears, and still stands out there.
  const highlightedItemIds = useMemo(
    () =>
      newItemIds.filter(
        itemId => !items.get(itemId)?.collected || getItem(itemId).kind === 'grammar',
      ),
    [items, newItemIds],
  );
  const isCoaching =
    !isQuestion &&
    highlightedItemIds.some(itemId => !items.has(itemId)) &&
    needsWordCoaching(items);

  return (
    <View testID="speech" className="gap-2">
      <SpeakerRow utterance={utterance} heading={heading} />
      {isListening && state.isTextHidden ? (
        <HiddenText clipPath={sentence.audio} onReveal={revealText} />
      ) : (
        <TappableSentence
          sentence={sentence}
          size={getSentenceSize(sentence, isCompact, isQuestion)}
          highlightedItemIds={highlightedItemIds}
        />
      )}
      {isCoaching && <Note kind="tip" text={t('tapWordTip')} />}
      {!isListening && <Translation key={sentence.jp} sentence={sentence} />}
    </View>
  );
}
