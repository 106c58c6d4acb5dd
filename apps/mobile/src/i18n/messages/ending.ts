import { defineMessages } from '../defineMessages';

export const ending = defineMessages({
  en: {
    letter: {
      title: 'Fumi’s letter',
      introduction:
        'The eight Masters fall silent. Every word is in fresh ink now. Read it to them.',
      finish: 'I have read it',
      showAids: 'Show English and sound',
      hideAids: 'Read it unaided',
    },
    seals: { title: 'The eight seals' },
    reply: {
      title: 'Your reply',
      question: 'What will you tell Fumi?',
      instruction:
        'The ninth exercise book is blank. Choose its first line, and write it with her brush.',
    },
    title: {
      name: 'Grand Master {{name}}',
      seal: 'The ninth seal · みち “road”',
      reply: 'Your reply in your own handwriting: {{text}}',
      travel: 'Walk the road home',
    },
    road: {
      progress: 'The road back to Tokyo',
      previous: 'Previous sign',
      next: 'Next sign',
      pause: 'Pause',
      play: 'Travel on',
      closingTitle: 'It is your road now',
      closingMessage:
        'From Kumamoto to Tokyo, {{total}} signs carry your handwriting. Every city stays open for secrets, review and practice.',
      leave: 'Back to the map',
    },
    banner: {
      story: { title: '{{name}} is waiting', detail: 'Hear the story behind your seal.' },
      pending: {
        title: 'The eight Masters are waiting',
        detail: 'Read Fumi’s letter, and answer it.',
      },
      finished: {
        title: 'Grand Master {{name}}',
        detail: 'The road stays open. Keep exploring.',
      },
    },
    journal: { pending: 'Read it to the Masters', finished: 'See the ending again' },
  },
  es: {
    letter: {
      title: 'La carta de Fumi',
      introduction:
        'Los ocho Maestros guardan silencio. Cada palabra luce ya con tinta fresca. Léeles la carta.',
      finish: 'Ya la he leído',
      showAids: 'Mostrar el inglés y el audio',
      hideAids: 'Leerla sin ayuda',
    },
    seals: { title: 'Los ocho sellos' },
    reply: {
      title: 'Tu respuesta',
      question: '¿Qué le dirás a Fumi?',
      instruction:
        'El noveno cuaderno está en blanco. Elige su primera línea y escríbela con su pincel.',
    },
    title: {
      name: '{{name}}, Gran Maestro',
      seal: 'El noveno sello · みち «camino»',
      reply: 'Tu respuesta, de tu puño y letra: {{text}}',
      travel: 'Emprender la vuelta',
    },
    road: {
      progress: 'El camino de vuelta a Tokio',
      previous: 'Letrero anterior',
      next: 'Letrero siguiente',
      pause: 'Pausar',
      play: 'Seguir el viaje',
      closingTitle: 'Ahora el camino es tuyo',
      closingMessage:
        'De Kumamoto a Tokio, {{total}} letreros llevan tu letra. Todas las ciudades siguen abiertas para buscar secretos, repasar y practicar.',
      leave: 'Volver al mapa',
    },
    banner: {
      story: { title: '{{name}} te espera', detail: 'Escucha la historia de tu sello.' },
      pending: {
        title: 'Los ocho Maestros te esperan',
        detail: 'Lee la carta de Fumi y respóndele.',
      },
      finished: {
        title: '{{name}}, Gran Maestro',
        detail: 'El camino sigue abierto. Explóralo.',
      },
    },
    journal: { pending: 'Leérsela a los Maestros', finished: 'Volver a ver el final' },
  },
  fr: {
    letter: {
      title: 'La lettre de Fumi',
      introduction:
        'Les huit Maîtres se taisent. Chaque mot est désormais à l’encre fraîche. Lisez-leur la lettre.',
      finish: 'Je l’ai lue',
      showAids: 'Afficher l’anglais et le son',
      hideAids: 'La lire sans aide',
    },
    seals: { title: 'Les huit sceaux' },
    reply: {
      title: 'Votre réponse',
      question: 'Que direz-vous à Fumi ?',
      instruction:
        'Le neuvième cahier est vierge. Choisissez sa première ligne et écrivez-la avec son pinceau.',
    },
    title: {
      name: '{{name}}, Grand Maître',
      seal: 'Le neuvième sceau · みち « route »',
      reply: 'Votre réponse, écrite de votre main : {{text}}',
      travel: 'Prendre le chemin du retour',
    },
    road: {
      progress: 'Le retour vers Tokyo',
      previous: 'Enseigne précédente',
      next: 'Enseigne suivante',
      pause: 'Pause',
      play: 'Reprendre la route',
      closingTitle: 'Cette route est la vôtre',
      closingMessage:
        'De Kumamoto à Tokyo, {{total}} enseignes portent votre écriture. Chaque ville reste ouverte pour ses secrets, les révisions et l’entraînement.',
      leave: 'Retour à la carte',
    },
    banner: {
      story: { title: '{{name}} vous attend', detail: 'Écoutez l’histoire de votre sceau.' },
      pending: {
        title: 'Les huit Maîtres vous attendent',
        detail: 'Lisez la lettre de Fumi et répondez-y.',
      },
      finished: {
        title: '{{name}}, Grand Maître',
        detail: 'La route reste ouverte. Explorez-la.',
      },
    },
    journal: { pending: 'La lire aux Maîtres', finished: 'Revoir la fin' },
  },
});
