/** Work that follows the open save on every screen. */
import { useAutoSync } from '../hooks/useAutoSync';
import { useDailyReminder } from '../hooks/useDailyReminder';
import { usePreloadedItems, usePreloadedRomaji } from '../hooks/usePreloadedContent';
import { useProfileLanguage } from '../hooks/useProfileLanguage';
import { useSyncToasts } from '../hooks/useSyncToasts';

export function BackgroundTasks(): null {
  useProfileLanguage();
  useAutoSync();
  useSyncToasts();
  useDailyReminder();
  usePreloadedItems();
  usePreloadedRomaji();
  return null;
}
