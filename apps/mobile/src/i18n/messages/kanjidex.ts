import { defineMessages } from '../defineMessages';

export const kanjidex = defineMessages({
  en: {
    progress: 'Kanji collected',
    collectedCount: '{{collected}} of {{total}} collected',
    notCollected: 'not collected',
    empty: 'No kanji yet. Your first ones are waiting in {{city}}. Tap any to look ahead.',
  },
  es: {
    progress: 'Kanji coleccionados',
    collectedCount: 'Tienes {{collected}} de {{total}}',
    notCollected: 'sin coleccionar',
    empty: 'Aún no tienes kanji. Los primeros te esperan en {{city}}. Toca uno para verlo ya.',
  },
  fr: {
    progress: 'Kanji collectés',
    collectedCount: 'Collectés : {{collected}} sur {{total}}',
    notCollected: 'pas encore collecté',
    empty:
      'Pas encore de kanji. Les premiers vous attendent à {{city}}. Touchez-en un pour le découvrir.',
  },
});
