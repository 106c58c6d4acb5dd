/** The layout of every step: a stage with the screen's buttons, above a sheet. */
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Meter } from '../../../components/Meter';
import { getConversation } from '../../../data/story';
import type { FlowState } from '../../../game/dialogue/flowTypes';
import { DialogueButtons } from './DialogueButtons';

interface DialogueFrameProps {
  state: FlowState;
  stage: ReactNode;
  children: ReactNode;
}

export function DialogueFrame({ state, stage, children }: DialogueFrameProps): ReactElement {
  const { t } = useTranslation('dialogue');
  const insets = useSafeAreaInsets();
  // The buttons rarely change, so they are left out of the render that shows a new line.
  const deferredState = useDeferredValue(state);
  const lineCount = getConversation(state.line.conversationId).lineIds.length;
  return (
    <>
      <View>
        {stage}
        <DialogueButtons state={deferredState} />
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
