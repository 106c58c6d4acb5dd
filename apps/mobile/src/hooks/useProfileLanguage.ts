/** Keeps the interface in the profile's language. */
import { useLayoutEffect } from 'react';
import { useTranslation } from '../i18n/useTranslation';
import { findProfile } from '../store/profile';
import { useSaveSelector } from './useSave';

export function useProfileLanguage(): void {
  const { i18n } = useTranslation();
  const locale = useSaveSelector(save => findProfile(save)?.locale);
  useLayoutEffect(() => {
    if (locale !== undefined && locale !== i18n.language) {
      i18n.changeLanguage(locale);
    }
  }, [i18n, locale]);
}
