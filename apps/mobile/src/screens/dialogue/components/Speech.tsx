/** The current utterance: its speaker, its tappable Japanese and its English. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Prerendered } from '../../../components/Prerendered';
import { needsWordCoaching } from '../../../game/dialogue/coaching';
import { listExpectedUtterances } from '../../../game/dialogue/expectedUtterances';
import { getCurrentUtterance, isSolved } from '../../../game/dialogue/flow';
import { useTable } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { HiddenText } from './HiddenText';
import { Note } from './Note';
import { SpeakerRow } from './SpeakerRow';
import { SpokenSentence } from './SpokenSentence';
import { Translation } from './Translation';

interface SpeechProps {
  flow: ConversationFlow;
  heading?: string;
}

export function Speech({ flow: { state, revealText }, heading }: SpeechProps): ReactElement {
  const { t } = useTranslation('dialogue');
  const items = useTable('items');
  const utterance = getCurrentUtterance(state);
  const { sentence, newItemIds } = utterance;
  const isQuestion = state.step.kind === 'question';
  const isListening = sentence === state.line && state.line.isListening && !isSolved(state);
  const isTextHidden = isListening && state.isTextHidden;
  const isCoaching =
    !isQuestion && newItemIds.some(itemId => !items.has(itemId)) && needsWordCoaching(items);

  return (
    <View testID="speech" className="gap-2">
      <SpeakerRow utterance={utterance} heading={heading} isMountDeferred={state.stepId === 0} />
      {isTextHidden && <HiddenText clipPath={sentence.audio} onReveal={revealText} />}
      {listExpectedUtterances(state).map((expected, index) => (
        <Prerendered key={expected.sentence.jp} isVisible={index === 0 && !isTextHidden}>
          <SpokenSentence utterance={expected} isQuestion={index === 0 && isQuestion} />
        </Prerendered>
      ))}
      {isCoaching && <Note kind="tip" text={t('tapWordTip')} />}
      {!isListening && <Translation key={sentence.jp} sentence={sentence} />}
    </View>
  );
}
