/** A conversation: the speaker stands before their district, above a sheet with the current step. */
import type { StaticScreenProps } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Meter } from '../../components/Meter';
import { SceneBackdrop } from '../../components/story/SceneBackdrop';
import { getConversation } from '../../data/story';
import { getCurrentUtterance, getTranscript } from '../../game/dialogue/flow';
import { useSentenceVoice } from '../../hooks/useSentenceVoice';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { RADII } from '../../theme/tokens';
import { DoubleTapGuard } from './components/DoubleTapGuard';
import { Stage } from './components/Stage';
import { StepPanel } from './components/StepPanel';
import { useConversationFlow } from './hooks/useConversationFlow';
import { useNewGrammarCard } from './hooks/useNewGrammarCard';
import { useStageHeights } from './hooks/useStageHeights';

export function DialogueScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>): ReactElement {
  const { t } = useTranslation('dialogue');
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const conversation = getConversation(route.params.conversationId);
  const flow = useConversationFlow(conversation);
  const { state } = flow;
  const stage = useStageHeights(state);
  const utterances = getTranscript(state);
  const utterance = getCurrentUtterance(state);
  // A portrait is slow to draw, so it follows the text by a frame.
  const deferredState = useDeferredValue(state);

  useNewGrammarCard(utterance);
  useSentenceVoice(utterance.sentence);

  return (
    <View
      testID={`dialogue-${conversation.id}`}
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top }}
    >
      <View
        className="absolute inset-x-0 top-0"
        style={{ height: insets.top + stage.maxHeight + RADII.sheet }}
      >
        <SceneBackdrop cityId={conversation.cityId} conversationId={conversation.id} />
        {/* Fades the street, so that the portrait stands out from it. */}
        <View className="flex-1 bg-page opacity-25" />
      </View>
      <View>
        <Stage state={deferredState} height={stage.height} />
        <View className="absolute inset-x-3 top-1.5 flex-row justify-between">
          <IconButton
            icon={X}
            label={t('leave')}
            variant="floating"
            onPress={() => navigation.goBack()}
          />
          <IconButton
            icon={MessagesSquare}
            label={t('transcript')}
            variant="floating"
            disabled={utterances.length === 0}
            onPress={() => navigation.navigate('Transcript', { utterances })}
          />
        </View>
      </View>
      <View className="flex-1 rounded-t-sheet bg-page" style={{ paddingBottom: insets.bottom }}>
        <View
          testID={`line-${state.lineIndex}-${state.step.kind}`}
          className="w-full max-w-content flex-1 self-center"
        >
          <View className="px-5 pt-3">
            <Meter
              fraction={(state.lineIndex + 1) / conversation.lineIds.length}
              label={t('progress')}
            />
          </View>
          <StepPanel flow={flow} />
          <DoubleTapGuard key={state.stepId} />
        </View>
      </View>
    </View>
  );
}
