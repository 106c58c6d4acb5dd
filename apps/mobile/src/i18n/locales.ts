/** The interface languages. */
export const LOCALES = ['en', 'es', 'fr'] as const;
export type Locale = (typeof LOCALES)[number];

/** Each language in its own words, so that anyone can find theirs. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
};

function isLocale(language: string): language is Locale {
  return LOCALES.some(locale => locale === language);
}

export function pickLocale(languageTags: readonly string[]): Locale {
  return languageTags.map(tag => tag.split('-')[0].toLowerCase()).find(isLocale) ?? 'en';
}
