/** Names the keepsake that the stage is showing. */
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Typography } from '../../../components/Typography';
import type { Keepsake } from '../../../game/dialogue/flowTypes';
import { useAudio } from '../../../hooks/useAudio';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { AdvanceButton } from './AdvanceButton';
import { Panel } from './Panel';

export function KeepsakePanel({
  flow,
  keepsake,
}: {
  flow: ConversationFlow;
  keepsake: Keepsake;
}): ReactElement {
  const { t } = useTranslation('dialogue');
  const audio = useAudio();
  useEffect(() => {
    audio.playSound('collect');
  }, [audio]);
  return (
    <Panel footer={<AdvanceButton flow={flow} label={t('keepsakes.keep')} />}>
      <View className="grow items-center justify-center gap-3">
        <Badge label={t('keepsakes.received')} tone="reward" />
        <Typography role="heading" variant="headline" className="text-center">
          {t(`keepsakes.${keepsake}.name`)}
        </Typography>
        <Typography color="muted" className="text-center">
          {t(`keepsakes.${keepsake}.note`)}
        </Typography>
      </View>
    </Panel>
  );
}
