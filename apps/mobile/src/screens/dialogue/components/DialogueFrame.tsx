/** The layout of every step: a stage with the screen's buttons, above a sheet. */
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { Meter } from '../../../components/Meter';
import { getConversation } from '../../../data/story';
import { getTranscript } from '../../../game/dialogue/flow';
import type { FlowState } from '../../../game/dialogue/flowTypes';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

interface DialogueFrameProps {
  state: FlowState;
  stage: ReactNode;
  children: ReactNode;
}

export function DialogueFrame({ state, stage, children }: DialogueFrameProps): ReactElement {
  const { t } = useTranslation('dialogue');
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const utterances = getTranscript(state);
  const lineCount = getConversation(state.line.conversationId).lineIds.length;
  return (
    <>
      <View>
        {stage}
        <View className="absolute left-3 top-1.5">
          <IconButton
            icon={X}
            label={t('leave')}
            variant="floating"
            onPress={() => navigation.goBack()}
          />
        </View>
        <View className="absolute right-3 top-1.5">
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
            <Meter fraction={(state.lineIndex + 1) / lineCount} label={t('progress')} />
          </View>
          {children}
        </View>
      </View>
    </>
  );
}
