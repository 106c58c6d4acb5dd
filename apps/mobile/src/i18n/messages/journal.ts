import { defineMessages } from '../defineMessages';

export const journal = defineMessages({
  en: {
    title: 'Journal',
    tabs: { letter: 'Letter', seals: 'Seals', quests: 'Quests' },
    letter: {
      progress: 'You can read {{readableCount}} of Fumi’s {{totalCount}} words',
      help: 'Each word that you collect turns to fresh ink. Collect a whole sentence to learn what it says.',
      complete: 'Every word stands in fresh ink.',
      wordAhead: 'You can collect this in {{name}}.',
    },
    seals: {
      progress: '{{earnedCount}} of {{totalCount}} Respect seals',
      empty: 'Finish a city’s quests, then win the duel at its castle to earn a seal.',
      help: 'Tap a seal to hear its Master’s story again.',
      replayHint: 'Replays the Master’s story',
      missing: 'Not earned yet',
    },
    quests: {
      emptyTitle: 'No quests yet',
      emptyMessage: 'Enter {{name}} from the map to begin.',
      secretsLeft_one: 'One secret is still hidden here. Listen closely to small talk.',
      secretsLeft_other: '{{count}} secrets are still hidden here. Listen closely to small talk.',
      nextStep: 'Next step',
      cultureNote: 'Culture note',
      replay: 'Replay a conversation',
      otherConversations: 'Other conversations',
    },
  },
  es: {
    title: 'Diario',
    tabs: { letter: 'Carta', seals: 'Sellos', quests: 'Misiones' },
    letter: {
      progress: 'Puedes leer {{readableCount}} de las {{totalCount}} palabras de Fumi',
      help: 'Cada palabra que coleccionas recupera su tinta. Reúne una frase entera para saber qué dice.',
      complete: 'Todas las palabras han recuperado su tinta.',
      wordAhead: 'Puedes coleccionarla en {{name}}.',
    },
    seals: {
      progress: '{{earnedCount}} de {{totalCount}} sellos de Respeto',
      empty:
        'Termina las misiones de una ciudad y gana el duelo en su castillo para conseguir un sello.',
      help: 'Toca un sello para volver a oír su historia.',
      replayHint: 'Repite la historia de este sello',
      missing: 'Por conseguir',
    },
    quests: {
      emptyTitle: 'Aún no hay misiones',
      emptyMessage: 'Entra en {{name}} desde el mapa para empezar.',
      secretsLeft_one: 'Aquí queda un secreto oculto. Presta atención a las charlas.',
      secretsLeft_other: 'Aquí quedan {{count}} secretos ocultos. Presta atención a las charlas.',
      nextStep: 'Siguiente paso',
      cultureNote: 'Nota cultural',
      replay: 'Repetir una conversación',
      otherConversations: 'Otras conversaciones',
    },
  },
  fr: {
    title: 'Journal',
    tabs: { letter: 'Lettre', seals: 'Sceaux', quests: 'Quêtes' },
    letter: {
      progress: 'Vous savez lire {{readableCount}} des {{totalCount}} mots de Fumi',
      help: 'Chaque mot collecté retrouve son encre. Réunissez une phrase entière pour en connaître le sens.',
      complete: 'Tous les mots ont retrouvé leur encre.',
      wordAhead: 'Vous pourrez le collecter à {{name}}.',
    },
    seals: {
      progress: 'Sceaux de Respect : {{earnedCount}} sur {{totalCount}}',
      empty:
        'Terminez les quêtes d’une ville, puis gagnez le duel au château pour obtenir un sceau.',
      help: 'Touchez un sceau pour réécouter son histoire.',
      replayHint: 'Rejoue l’histoire de ce sceau',
      missing: 'À obtenir',
    },
    quests: {
      emptyTitle: 'Pas encore de quête',
      emptyMessage: 'Entrez dans {{name}} depuis la carte pour commencer.',
      secretsLeft_one: 'Un secret se cache encore ici. Écoutez bien les bavardages.',
      secretsLeft_other: '{{count}} secrets se cachent encore ici. Écoutez bien les bavardages.',
      nextStep: 'Prochaine étape',
      cultureNote: 'Note culturelle',
      replay: 'Rejouer une conversation',
      otherConversations: 'Autres conversations',
    },
  },
});
