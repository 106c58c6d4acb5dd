/** Sync now, with the time of the last sync and whatever stopped the latest one. */
import Cloud from 'lucide-react-native/icons/cloud';
import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount, useSyncState } from '../../hooks/useAccount';
import { useSaveSelector } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import type { SyncOutcome } from '../../store/sync/types';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Typography } from '../Typography';

const NOTE_KEYS = {
  synced: null,
  downloaded: null,
  deferred: null,
  offline: 'offline',
  failed: 'failed',
  'no-save': 'noSave',
  'cloud-newer-format': 'newerFormat',
  'cloud-damaged': 'damaged',
  conflict: 'unanswered',
  'other-owner': 'unanswered',
  unanswered: 'unanswered',
} as const satisfies Record<SyncOutcome['kind'], string | null>;

export function SyncRow(): ReactElement {
  const { t } = useTranslation('sync');
  const { save, sync } = useAccount();
  const { isSyncing, outcome } = useSyncState();
  const lastSyncedAt = useSaveSelector(current => current.getMeta().lastSyncedAt);
  const noteKey = outcome && NOTE_KEYS[outcome.kind];

  return (
    <View className="gap-2.5 border-b border-line py-2.5">
      <View className="flex-row items-center gap-3">
        <Icon source={Cloud} />
        <View className="flex-1">
          <Typography variant="strong">{t('title')}</Typography>
          <Typography variant="note" color="muted">
            {lastSyncedAt === null
              ? t('neverSynced')
              : t('lastSynced', { time: moment(lastSyncedAt).calendar(save.getNow()) })}
          </Typography>
        </View>
        <Button
          isSmall
          variant="secondary"
          label={t('syncNow')}
          isBusy={isSyncing}
          onPress={() => sync.requestSync()}
        />
      </View>
      {noteKey !== null && (
        <Typography aria-live="polite" variant="note" className="rounded-input bg-inset p-3">
          {t(`notes.${noteKey}`)}
        </Typography>
      )}
    </View>
  );
}
