/** Provides an i18next instance, and renders its consumers again when the language changes. */
import type { FlatNamespace, i18n as I18n } from 'i18next';
import {
  useCallback,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import * as namespaces from './messages';
import { TranslationContext, type Translation } from './useTranslation';

const NAMESPACE_NAMES = Object.keys(namespaces) as FlatNamespace[];

interface TranslationProviderProps {
  i18n: I18n;
  children: ReactNode;
}

export function TranslationProvider({ i18n, children }: TranslationProviderProps): ReactElement {
  const subscribe = useCallback(
    (listener: () => void) => {
      i18n.on('languageChanged', listener);
      return () => i18n.off('languageChanged', listener);
    },
    [i18n],
  );
  const language = useSyncExternalStore(subscribe, () => i18n.language);
  const translation = useMemo((): Translation => {
    const entries = NAMESPACE_NAMES.map(name => [name, i18n.getFixedT(language, name)]);
    return { i18n, translators: Object.fromEntries(entries) };
  }, [i18n, language]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}
