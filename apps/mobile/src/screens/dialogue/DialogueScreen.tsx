/** A conversation: the speaker stands before their district, above a sheet with the current step. */
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from '../../components/Deferred';
import { SceneBackdrop } from '../../components/story/SceneBackdrop';
import { getConversation } from '../../data/story';
import { getCurrentUtterance } from '../../game/dialogue/flow';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useSentenceVoice } from '../../hooks/useSentenceVoice';
import { RADII } from '../../theme/tokens';
import { DialogueFrame } from './components/DialogueFrame';
import { Stage } from './components/Stage';
import { StepPanel } from './components/StepPanel';
import { useConversationFlow } from './hooks/useConversationFlow';
import { useNewGrammarCard } from './hooks/useNewGrammarCard';
import { useStageHeights } from './hooks/useStageHeights';
import { SetPiece } from './setPieces/SetPiece';

export function DialogueScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>): ReactElement {
  const insets = useSafeAreaInsets();
  const conversation = getConversation(route.params.conversationId);
  const flow = useConversationFlow(conversation);
  const { state } = flow;
  const stage = useStageHeights(state);
  const { activity } = state.line;
  const utterance = getCurrentUtterance(state);

  useNewGrammarCard(utterance);
  useSentenceVoice(utterance.sentence);
  useDoubleTapGuard(state.stepId);

  // A portrait is slow to draw, so it follows the text by a frame.
  const portraitStage = (
    <View className="justify-end" style={{ height: stage.height }}>
      <Deferred>
        <Stage state={state} height={stage.height} />
      </Deferred>
    </View>
  );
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
      {state.step.kind === 'question' && activity?.kind === 'set-piece' ? (
        <SetPiece flow={flow} round={activity.round} hint={activity.hint} />
      ) : (
        <DialogueFrame state={state} stage={portraitStage}>
          <StepPanel flow={flow} />
        </DialogueFrame>
      )}
    </View>
  );
}
