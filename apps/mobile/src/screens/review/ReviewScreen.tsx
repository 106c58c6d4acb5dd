/** The Review tab: what is due, the coming week, the boxes and the streak. */
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useNow } from '../../hooks/useNow';
import { useCollection } from '../../hooks/useReviewStatistics';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { BoxCounts } from './components/BoxCounts';
import { DueCard } from './components/DueCard';
import { ForecastChart } from './components/ForecastChart';
import { StreakBadge } from './components/StreakBadge';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useStackNavigation();
  const collection = useCollection();
  const now = useNow();
  return (
    <Screen header={<TopBar title={t('title')} trailing={<StreakBadge />} />}>
      {collection.length === 0 ? (
        <EmptyState icon={Layers} title={t('empty.title')} message={t('empty.message')}>
          <Button
            label={t('empty.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'WorldMap' })}
          />
        </EmptyState>
      ) : (
        <>
          <DueCard collection={collection} now={now} />
          <Deferred>
            <ForecastChart collection={collection} now={now} />
            <BoxCounts collection={collection} />
          </Deferred>
        </>
      )}
    </Screen>
  );
}
