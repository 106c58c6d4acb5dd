/** The error boundary's fallback. Its button returns to the map. */
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('recovery');
  return (
    <Screen footer={<Button label={t('crash.action')} onPress={() => resetErrorBoundary()} />}>
      <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')} />
    </Screen>
  );
}
