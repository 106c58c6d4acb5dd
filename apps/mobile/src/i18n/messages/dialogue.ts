import { defineMessages } from '../defineMessages';

export const dialogue = defineMessages({
  en: {
    leave: 'Leave the conversation',
    progress: 'Conversation progress',
    transcript: 'Earlier lines',
    you: 'you',
    showEnglish: 'Show English',
    listen: 'Listen closely',
    showText: 'Show text',
    tapWordTip: 'Tap a yellow word to collect it.',
    answer: 'Answer',
    correct: 'That’s right!',
    startLesson: 'Learn: {{title}}',
    prompts: {
      choice: 'Choose your answer.',
      tiles: 'Say: “{{english}}”',
      write: 'Write “{{english}}”.',
    },
    summary: {
      title_one: 'A word to take with you',
      title_other: '{{count}} words to take with you',
      note: 'Collected words join your Dictionary and your reviews.',
      collectAll: 'Collect all',
    },
    keepsakes: {
      received: 'Yours to keep',
      keep: 'Take it',
      brush: {
        name: 'Fumi’s brush',
        note: 'Its handle is worn smooth where she held it. Everything that you write on this road, you write with this.',
      },
      letter: {
        name: 'Fumi’s letter',
        note: 'Its words turn to fresh ink as you collect them. Open it at any time in your Journal.',
      },
      'seal-book': {
        name: 'The seal book',
        note: 'It has a page for the seal of each of the eight Grand Masters. You will find it in your Journal.',
      },
    },
  },
  es: {
    leave: 'Salir de la conversación',
    progress: 'Progreso de la conversación',
    transcript: 'Frases anteriores',
    you: 'tú',
    showEnglish: 'Ver en inglés',
    listen: 'Escucha bien',
    showText: 'Ver el texto',
    tapWordTip: 'Toca una palabra amarilla.',
    answer: 'Responder',
    correct: '¡Correcto!',
    startLesson: 'Aprender: {{title}}',
    prompts: {
      choice: 'Elige tu respuesta.',
      tiles: 'Di: «{{english}}»',
      write: 'Escribe «{{english}}».',
    },
    summary: {
      title_one: 'Una palabra para llevarte',
      title_other: '{{count}} palabras para llevarte',
      note: 'Las palabras que coleccionas pasan a tu diccionario y a tus repasos.',
      collectAll: 'Coleccionar todo',
    },
    keepsakes: {
      received: 'Ahora es para ti',
      keep: 'Aceptar',
      brush: {
        name: 'El pincel de Fumi',
        note: 'El mango está gastado donde ella lo sujetaba. Con él escribirás todo en este camino.',
      },
      letter: {
        name: 'La carta de Fumi',
        note: 'Sus palabras recobran la tinta a medida que las coleccionas. Ábrela cuando quieras en tu diario.',
      },
      'seal-book': {
        name: 'El libro de sellos',
        note: 'Tiene una página para el sello de cada uno de los ocho Grandes Maestros. Lo encontrarás en tu diario.',
      },
    },
  },
  fr: {
    leave: 'Quitter la conversation',
    progress: 'Progression de la conversation',
    transcript: 'Répliques précédentes',
    you: 'vous',
    showEnglish: 'Voir l’anglais',
    listen: 'Écoutez bien',
    showText: 'Voir le texte',
    tapWordTip: 'Touchez un mot jaune.',
    answer: 'Répondre',
    correct: 'C’est juste !',
    startLesson: 'Apprendre : {{title}}',
    prompts: {
      choice: 'Choisissez votre réponse.',
      tiles: 'Dites : « {{english}} »',
      write: 'Écrivez « {{english}} ».',
    },
    summary: {
      title_one: 'Un mot à emporter',
      title_other: '{{count}} mots à emporter',
      note: 'Les mots collectés rejoignent votre lexique et vos révisions.',
      collectAll: 'Tout collecter',
    },
    keepsakes: {
      received: 'C’est pour vous',
      keep: 'Accepter',
      brush: {
        name: 'Le pinceau de Fumi',
        note: 'Son manche est poli là où elle le tenait. C’est avec lui que vous écrirez tout au long de la route.',
      },
      letter: {
        name: 'La lettre de Fumi',
        note: 'Ses mots retrouvent leur encre à mesure que vous les collectez. Ouvrez-la à tout moment dans votre journal.',
      },
      'seal-book': {
        name: 'Le carnet de sceaux',
        note: 'Il a une page pour le sceau de chacun des huit Grands Maîtres. Vous le trouverez dans votre journal.',
      },
    },
  },
});
