/** Work that follows the open save on every screen. */
import { useProfileLanguage } from '../hooks/useProfileLanguage';

export function BackgroundTasks(): null {
  useProfileLanguage();
  return null;
}
