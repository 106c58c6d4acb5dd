/** Fills the screen while the cloud save is fetched. */
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { usePalette } from '../../theme/usePalette';
import { EmptyState } from '../EmptyState';

export function RestoreIndicator(): ReactElement {
  const { t } = useTranslation('account');
  const palette = usePalette();
  return (
    <EmptyState icon={CloudDownload} title={t('restore.inProgress')}>
      <ActivityIndicator aria-hidden color={palette.accent} />
    </EmptyState>
  );
}
