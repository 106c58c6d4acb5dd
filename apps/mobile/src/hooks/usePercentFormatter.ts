/** Formats a fraction as a whole percentage, in the interface language. */
import { useTranslation } from 'react-i18next';

export function usePercentFormatter(): (fraction: number) => string {
  const { t } = useTranslation('review');
  return fraction => t('summary.percent', { percent: Math.round(fraction * 100) });
}
