/** Tells the player when the cloud has replaced their progress, or their session has expired. */
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useTranslation } from '../i18n/useTranslation';
import { postToast } from '../store/toast';
import { useAccount } from './useAccount';

export function useSyncToasts(): void {
  const { t } = useTranslation('account');
  const { sessions, sync } = useAccount();
  const hasExpired = useStore(sessions.state, state => state.hasExpired);
  const downloadCount = useStore(sync.state, state => state.downloadCount);
  const announceExpiry = useEffectEvent(() => postToast(t('sessionExpired'), 'error'));
  const announceDownload = useEffectEvent(() => postToast(t('downloaded')));

  useEffect(() => {
    if (hasExpired) {
      announceExpiry();
    }
  }, [hasExpired]);

  useEffect(() => {
    if (downloadCount > 0) {
      announceDownload();
    }
  }, [downloadCount]);
}
