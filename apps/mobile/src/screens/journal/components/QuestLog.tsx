/** The quests and small talk of each city that the player has reached. */
import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Deferred } from '../../../components/Deferred';
import { EmptyState } from '../../../components/EmptyState';
import { Incremental } from '../../../components/Incremental';
import { QuestRow } from '../../../components/story/QuestRow';
import { useCityFacts } from '../../../components/story/useStory';
import { Typography } from '../../../components/Typography';
import { getCity } from '../../../data/story';
import { listReachedCities } from '../../../game/story/cities';
import { findPendingArrivalId } from '../../../game/story/exploration';
import { listPlayedSideConversationIds } from '../../../game/story/journal';
import { listQuestStatuses, type QuestStatus } from '../../../game/story/quests';
import { useTable } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { ConversationList } from './ConversationList';
import { QuestDetailSheet } from './QuestDetailSheet';

const INITIAL_ROW_COUNT = 3;

function CityLog({ cityId }: { cityId: string }): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useStackNavigation();
  const city = getCity(cityId);
  const facts = useCityFacts(cityId);
  const [selectedStatus, setSelectedStatus] = useState<QuestStatus | null>(null);

  function replayConversation(conversationId: string): void {
    setSelectedStatus(null);
    navigation.navigate('Dialogue', { conversationId });
  }

  if (findPendingArrivalId(city, facts) !== undefined) {
    return (
      <EmptyState
        icon={Footprints}
        title={t('quests.emptyTitle')}
        message={t('quests.emptyMessage', { name: city.name })}
      />
    );
  }
  const statuses = listQuestStatuses(city, facts);
  const secretCount = statuses.filter(
    ({ quest, state }) => quest.hidden && state === 'locked',
  ).length;
  return (
    <>
      <View>
        <Deferred phase="update">
          <Incremental initialCount={INITIAL_ROW_COUNT}>
            {statuses
              .filter(({ state }) => state !== 'locked')
              .map(status => (
                <QuestRow
                  key={status.quest.id}
                  status={status}
                  onPress={() => setSelectedStatus(status)}
                />
              ))}
          </Incremental>
        </Deferred>
      </View>
      {secretCount > 0 && (
        <Typography variant="note" color="muted">
          {t('quests.secretsLeft', { count: secretCount })}
        </Typography>
      )}
      <Deferred>
        <ConversationList
          title={t('quests.otherConversations')}
          conversationIds={listPlayedSideConversationIds(city, facts)}
          onReplay={replayConversation}
        />
      </Deferred>
      {selectedStatus && (
        <QuestDetailSheet
          status={selectedStatus}
          onReplay={replayConversation}
          onClose={() => setSelectedStatus(null)}
        />
      )}
    </>
  );
}

export function QuestLog({ initialCityId }: { initialCityId: string }): ReactElement {
  const [cityId, setCityId] = useState(initialCityId);
  const cities = listReachedCities(useTable('cities'));
  return (
    <>
      {cities.length > 1 && (
        <View className="flex-row flex-wrap gap-x-2">
          {cities.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === cityId} onPress={() => setCityId(id)} />
          ))}
        </View>
      )}
      <CityLog cityId={cityId} />
    </>
  );
}
