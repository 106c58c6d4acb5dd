/** Says when an item comes back for review. */
import { isDue, type ItemProgress } from '../game/review/schedule';
import { useTranslation } from '../i18n/useTranslation';
import { formatTimeUntil } from '../lib/dueTime';
import { useNow } from './useNow';

/** "Due now" or "Comes back in 3 days". */
export function useDueText(progress: ItemProgress): string {
  const { t } = useTranslation('review');
  const now = useNow();
  return progress.dueAt === null || isDue(progress, now)
    ? t('dueNow')
    : t('comesBack', { when: formatTimeUntil(progress.dueAt, now) });
}
