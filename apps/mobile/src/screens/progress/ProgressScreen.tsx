/** What the player has learned, the trend of their accuracy, their streak and their weak items. */
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { DictionaryRow } from '../../components/dictionary/DictionaryRow';
import { EmptyState } from '../../components/EmptyState';
import { IncrementalList } from '../../components/IncrementalList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { getItem } from '../../data/items';
import { getRecentAccuracy } from '../../game/review/schedule';
import { listWeakest } from '../../game/review/statistics';
import { usePercentFormatter } from '../../hooks/usePercentFormatter';
import { useCollection } from '../../hooks/useReviewStatistics';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { Statistics } from './components/Statistics';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation(['progress', 'review']);
  const navigation = useStackNavigation();
  const formatPercent = usePercentFormatter();
  const collection = useCollection();
  const weakest = listWeakest(collection);
  const header = <TopBar leading="back" title={t('title')} />;

  if (collection.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={ChartColumn} title={t('empty.title')} message={t('empty.message')}>
          <Button
            label={t('review:empty.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'WorldMap' })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen layout="fixed" header={header}>
      <IncrementalList
        data={weakest}
        initialCount={0}
        visibleCount={1}
        keyExtractor={progress => progress.itemId}
        contentContainerClassName="px-5 pb-5 pt-2"
        ListHeaderComponent={
          <>
            <Statistics />
            <Deferred>
              <Section title={t('weakest.title')}>
                <Typography variant="note" color="muted">
                  {t(weakest.length > 0 ? 'weakest.note' : 'weakest.none')}
                </Typography>
              </Section>
            </Deferred>
          </>
        }
        renderItem={({ item: progress }) => (
          <DictionaryRow
            item={getItem(progress.itemId)}
            trailing={<Badge tone="error" label={formatPercent(getRecentAccuracy(progress))} />}
          />
        )}
      />
    </Screen>
  );
}
