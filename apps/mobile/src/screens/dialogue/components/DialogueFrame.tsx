/** The layout of every step: a stage with the screen's buttons, above a sheet. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from '../../../components/Deferred';
import { Meter } from '../../../components/Meter';
import { getConversation } from '../../../data/story';
import type { FlowState } from '../../../game/dialogue/flowTypes';
import { useTranslation } from '../../../i18n/useTranslation';
import { DialogueButtons } from './DialogueButtons';

interface DialogueFrameProps {
  state: FlowState;
  stage: ReactNode;
  children: ReactNode;
}

export function DialogueFrame({ state, stage, children }: DialogueFrameProps): ReactElement {
  const { t } = useTranslation('dialogue');
  const insets = useSafeAreaInsets();
  const lineCount = getConversation(state.line.conversationId).lineIds.length;
  return (
    <>
      <View>
        {stage}
        {/* A set piece mounts its own frame, and the buttons must not blink then. */}
        <Deferred phase={state.stepId > 0 ? 'update' : 'both'}>
          <DialogueButtons state={state} />
        </Deferred>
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
