/** One game's board, with its loading, offline and empty states. */
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { Game } from '../../../../../server/src/contract/leaderboard';
import { isConnectionError } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IncrementalList } from '../../../components/IncrementalList';
import { useTranslation } from '../../../i18n/useTranslation';
import { usePalette } from '../../../theme/usePalette';
import { useLeaderboard } from '../useLeaderboard';
import { OwnRank } from './OwnRank';
import { RankRow } from './RankRow';

export function Ranking({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation(['leaderboard', 'common']);
  const palette = usePalette();
  const { data: board, error, isFetching, refetch } = useLeaderboard(game);

  if (error) {
    return (
      <ScrollView contentContainerClassName="grow px-5">
        <EmptyState
          icon={CloudOff}
          title={t('offline.title')}
          message={t(isConnectionError(error) ? 'offline.noNetwork' : 'offline.noServer')}
        >
          <Button label={t('common:retry')} isBusy={isFetching} onPress={() => refetch()} />
        </EmptyState>
      </ScrollView>
    );
  }
  if (!board) {
    return (
      <View className="flex-1 justify-center">
        <ActivityIndicator aria-label={t('loading')} color={palette.accent} />
      </View>
    );
  }
  return (
    <>
      <IncrementalList
        data={board.top}
        keyExtractor={entry => String(entry.rank)}
        contentContainerClassName="grow"
        initialCount={4}
        visibleCount={15}
        renderItem={({ item }) => <RankRow {...item} isOwn={item.rank === board.me?.rank} />}
        ListEmptyComponent={
          <EmptyState icon={Trophy} title={t('empty.title')} message={t('empty.message')} />
        }
      />
      <View className="gap-2 border-t border-line px-5 py-3">
        <OwnRank game={game} entry={board.me} />
      </View>
    </>
  );
}
