/** Makes the compiler reject a translation whose keys differ from the English ones. */
import type { Locale } from './locales';

export function defineMessages<Messages>(
  messages: { en: Messages } & Record<Locale, NoInfer<Messages>>,
): Record<Locale, Messages> {
  return messages;
}
