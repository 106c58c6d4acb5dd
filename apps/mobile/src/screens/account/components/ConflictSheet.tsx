/** Compares this device's progress with the cloud's, and asks which to keep. */
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DeferredSheet } from '../../../components/BottomSheet';
import { Typography } from '../../../components/Typography';
import { useAccount } from '../../../hooks/useAccount';
import { useNow } from '../../../hooks/useNow';
import { useProfile, useTable } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import type { SyncConflict } from '../../../store/sync/types';
import { SINGLETON_KEY } from '../../../store/tables/fields';
import { ConflictSide } from './ConflictSide';

export function ConflictSheet({ conflict }: { conflict: SyncConflict }): ReactElement {
  const { t } = useTranslation('sync');
  const { sync } = useAccount();
  const now = useNow();
  const profile = useProfile();
  const items = useTable('items');
  const cities = useTable('cities');
  const { tables } = conflict.snapshot;
  const cloudTime = moment(conflict.cloudSave.updatedAt).calendar(now);

  return (
    <DeferredSheet title={t('conflict.title')} onClose={() => sync.dismissQuestion()}>
      <Typography color="muted">{t('conflict.message')}</Typography>
      <View className="flex-row gap-3">
        <ConflictSide
          icon={Smartphone}
          title={t('conflict.device')}
          displayName={profile.displayName}
          items={[...items.values()]}
          cities={[...cities.values()]}
          actionLabel={t('conflict.keepDevice')}
          onChoose={() => sync.answerQuestion(conflict, 'device')}
        />
        <ConflictSide
          icon={Cloud}
          title={t('conflict.cloud')}
          displayName={tables.profile[SINGLETON_KEY].displayName}
          items={Object.values(tables.items)}
          cities={Object.values(tables.cities)}
          actionLabel={t('conflict.useCloud')}
          onChoose={() => sync.answerQuestion(conflict, 'cloud')}
        />
      </View>
      <Typography variant="note" color="muted" className="text-center">
        {t('conflict.cloudTime', { time: cloudTime })}
      </Typography>
    </DeferredSheet>
  );
}
