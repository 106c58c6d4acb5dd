/** The buttons over the stage: leave, and earlier lines. */
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { getTranscript } from '../../../game/dialogue/flow';
import type { FlowState } from '../../../game/dialogue/flowTypes';
import { useGoBack } from '../../../hooks/useGoBack';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';

export function DialogueButtons({ state }: { state: FlowState }): ReactElement {
  const { t } = useTranslation('dialogue');
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const utterances = getTranscript(state);

  return (
    <>
      <View className="absolute left-3 top-1.5">
        <IconButton icon={X} label={t('leave')} variant="floating" onPress={goBack} />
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
    </>
  );
}
