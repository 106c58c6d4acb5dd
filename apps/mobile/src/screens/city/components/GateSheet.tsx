/** What the closed castle gate still needs. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { QuestRow } from '../../../components/story/QuestRow';
import { useCityFacts } from '../../../components/story/useStory';
import { Typography } from '../../../components/Typography';
import type { City } from '../../../data/types';
import { listGateRequirements } from '../../../game/story/quests';
import { useTranslation } from '../../../i18n/useTranslation';

interface GateSheetProps {
  city: City;
  onFollow(): void;
  onClose(): void;
}

export function GateSheet({ city, onFollow, onClose }: GateSheetProps): ReactElement {
  const { t } = useTranslation('city');
  const statuses = listGateRequirements(city, useCityFacts(city.id));
  return (
    <BottomSheet title={city.castleName} onClose={onClose}>
      <Typography color="muted">{t('gate.remaining', { count: statuses.length })}</Typography>
      <View>
        {statuses.map(status => (
          <QuestRow key={status.quest.id} status={status} />
        ))}
      </View>
      <Button label={t('quests.showWay')} onPress={onFollow} />
    </BottomSheet>
  );
}
