/** The active quests. A required one can point the way; a hidden one only repeats its clue. */
import Ear from 'lucide-react-native/icons/ear';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Meter } from '../../../components/Meter';
import { useCityFacts } from '../../../components/story/useStory';
import { Typography } from '../../../components/Typography';
import type { City } from '../../../data/types';
import { listPlayedConversationIds } from '../../../game/story/journal';
import { listQuestStatuses, type QuestStatus } from '../../../game/story/quests';
import { useTranslation } from '../../../i18n/useTranslation';

interface QuestSheetProps {
  city: City;
  onTrack(status: QuestStatus): void;
  onReplay(conversationId: string): void;
  onClose(): void;
}

export function QuestSheet({ city, onTrack, onReplay, onClose }: QuestSheetProps): ReactElement {
  const { t } = useTranslation('city');
  const statuses = listQuestStatuses(city, useCityFacts(city.id)).filter(
    ({ state }) => state === 'active',
  );

  function renderQuest(status: QuestStatus): ReactElement {
    const { quest, stepIndex } = status;
    const [clueId] = listPlayedConversationIds(status).slice(-1);
    const action = quest.hidden
      ? { label: t('quests.replayClue'), icon: Ear, onPress: () => onReplay(clueId) }
      : { label: t('quests.showWay'), icon: Navigation, onPress: () => onTrack(status) };
    return (
      <View key={quest.id} className="gap-2 border-t border-line pt-3">
        <View className="flex-row items-center gap-2">
          <Typography role="heading" variant="strong" className="flex-1">
            {quest.title}
          </Typography>
          {quest.hidden && <Badge label={t('quests.secret')} tone="reward" />}
        </View>
        <Typography variant="note" color="muted">
          {quest.summary}
        </Typography>
        <Meter fraction={stepIndex / quest.steps.length} label={quest.title} />
        <Typography>{quest.steps[stepIndex].instruction}</Typography>
        <Button variant="secondary" isSmall {...action} />
      </View>
    );
  }

  return (
    <BottomSheet title={t('quests.title')} onClose={onClose}>
      {statuses.map(renderQuest)}
      {statuses.length === 0 && <Typography color="muted">{t('quests.empty')}</Typography>}
    </BottomSheet>
  );
}
