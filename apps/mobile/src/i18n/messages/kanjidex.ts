import { defineMessages } from '../defineMessages';

export const kanjidex = defineMessages({
  en: {
    progress: 'Kanji collected',
    collectedCount: '{{collected}} of {{total}} collected',
    notCollected: 'not collected',
    empty: 'No kanji yet. Your first ones are waiting in {{city}}. Tap any to look ahead.',
  },
  es: {
    progress: 'Kanji conseguidos',
    collectedCount: 'Tienes {{collected}} de {{total}}',
    notCollected: 'sin conseguir',
    empty: 'Aún no tienes kanji. Los primeros te esperan en {{city}}. Toca uno para verlo ya.',
  },
  fr: {
    progress: 'Kanji obtenus',
    collectedCount: 'Obtenus : {{collected}} sur {{total}}',
    notCollected: 'pas encore obtenu',
    empty:
      'Pas encore de kanji. Les premiers vous attendent à {{city}}. Touchez-en un pour le découvrir.',
  },
});
