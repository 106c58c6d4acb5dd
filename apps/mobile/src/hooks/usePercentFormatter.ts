/** Formats a fraction as a whole percentage, in the interface language. */
import { useTranslation } from '../i18n/useTranslation';

export function usePercentFormatter(): (fraction: number) => string {
  const { t } = useTranslation('review');
  return fraction => t('summary.percent', { percent: Math.round(fraction * 100) });
}
