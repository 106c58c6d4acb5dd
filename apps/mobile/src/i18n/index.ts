/** The i18next instance. Dates formatted with moment follow its language. */
// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import moment from 'moment';
import 'moment/locale/es';
import 'moment/locale/fr';
import { LOCALES, type Locale } from './locales';
import * as namespaces from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}

function getResources(locale: Locale): Record<string, object> {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, messages]) => [name, messages[locale]]),
  );
}

export function createI18n(initialLocale: Locale): i18n {
  const instance = createInstance();
  instance.on('languageChanged', language => moment.locale(language));
  instance.init({
    lng: initialLocale,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    resources: Object.fromEntries(LOCALES.map(locale => [locale, getResources(locale)])),
    // Text components show text as it is, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  return instance;
}
