/** Interface text in a component. It only reads a context, because most components call it. */
import type { FlatNamespace, i18n, TFunction } from 'i18next';
import { createContext } from 'react';
import { useRequiredContext } from '../lib/useRequiredContext';

/** The first namespace is the default, and the others allow keys such as `common:next`. */
type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];

export interface Translation {
  i18n: i18n;
  /** By namespace, in the current language. */
  translators: Record<string, unknown>;
}

export const TranslationContext = createContext<Translation | null>(null);

export function useTranslation<const Names extends Namespaces = 'common'>(
  namespaces?: Names,
): { t: TFunction<Names>; i18n: i18n } {
  const translation = useRequiredContext(TranslationContext, 'TranslationContext');
  const namespace = typeof namespaces === 'string' ? namespaces : (namespaces?.[0] ?? 'common');
  return { t: translation.translators[namespace] as TFunction<Names>, i18n: translation.i18n };
}
