/** Shows the sheet for a question that sync has, but never over an activity in progress. */
import type { ReactElement } from 'react';
import { useSyncState } from '../../hooks/useAccount';
import { useSaveSelector } from '../../hooks/useSave';
import { hasProfile } from '../../store/profile';
import { ConflictSheet } from './components/ConflictSheet';
import { DamagedCloudSheet } from './components/DamagedCloudSheet';
import { OtherOwnerSheet } from './components/OtherOwnerSheet';

export function SyncQuestionHost(): ReactElement | null {
  const { outcome, isPlayerIdle } = useSyncState();
  const hasLocalProgress = useSaveSelector(hasProfile);
  if (!isPlayerIdle || !hasLocalProgress) {
    return null;
  }
  switch (outcome?.kind) {
    case 'conflict':
      return <ConflictSheet conflict={outcome} />;
    case 'cloud-damaged':
      return <DamagedCloudSheet question={outcome} />;
    case 'other-owner':
      return <OtherOwnerSheet question={outcome} />;
    default:
      return null;
  }
}
