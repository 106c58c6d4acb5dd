import { defineMessages } from '../defineMessages';

export const boss = defineMessages({
  en: {
    challenge: {
      title: 'Grand Master {{name}}',
      meet: 'Speak to {{name}}',
      start: 'Begin the duel',
      rematch: 'Begin a rematch',
      sealKept: 'The seal stays yours, whatever happens.',
    },
    terms: {
      answers: {
        title: '{{amount}} right answers win',
        detail: 'Reading, meaning, listening and strokes',
      },
      lives: { title: '{{amount}} lives', detail: 'Each wrong answer costs one' },
      time: { title: '{{amount}} seconds a question', detail: 'Running out counts as wrong' },
    },
    duel: {
      lives_one: '{{count}} life left',
      lives_other: '{{count}} lives left',
      secondsLeft_one: '{{count}} second left',
      secondsLeft_other: '{{count}} seconds left',
      progress: 'Right answers: {{correctCount}} of {{total}}',
    },
    verdicts: { correct: 'Correct', wrong: 'Not quite', timeout: 'Time is up' },
    leave: {
      title: 'Leave the duel?',
      message: 'It counts as an attempt, and the next one starts from the first question.',
      stay: 'Keep going',
      confirm: 'Leave',
    },
    defeat: {
      title: 'Not this time',
      message: 'You had {{correctCount}} of {{total}}. Here is what you missed.',
      practice: 'Practise',
      write: 'Practise writing {{glyph}}',
      openGrammar: 'Open the grammar card',
    },
    victory: {
      title: '{{name}}’s respect',
      seal: 'Seal {{number}} of {{total}} · {{reading}} “{{meaning}}”',
      story: {
        message: '{{name}} has something to tell you about Fumi.',
        action: 'Hear the story',
      },
      nextCity: { message: 'The road to {{city}} is open.', action: 'On to {{city}}' },
      ending: { message: 'All eight Masters are waiting.', action: 'Open Fumi’s letter' },
      map: { message: 'Your brush is as sure as ever.', action: 'Back to the map' },
    },
  },
  es: {
    challenge: {
      title: 'Duelo con {{name}}',
      meet: 'Hablar con {{name}}',
      start: 'Empezar el duelo',
      rematch: 'Empezar la revancha',
      sealKept: 'Pase lo que pase, el sello sigue siendo tuyo.',
    },
    terms: {
      answers: {
        title: 'Ganas con {{amount}} aciertos',
        detail: 'Lectura, significado, escucha y trazos',
      },
      lives: { title: '{{amount}} vidas', detail: 'Cada fallo te cuesta una' },
      time: { title: '{{amount}} segundos por pregunta', detail: 'Agotar el tiempo es un fallo' },
    },
    duel: {
      lives_one: 'Queda {{count}} vida',
      lives_other: 'Quedan {{count}} vidas',
      secondsLeft_one: 'Queda {{count}} segundo',
      secondsLeft_other: 'Quedan {{count}} segundos',
      progress: 'Aciertos: {{correctCount}} de {{total}}',
    },
    verdicts: { correct: 'Correcto', wrong: 'No es eso', timeout: 'Tiempo agotado' },
    leave: {
      title: '¿Abandonar el duelo?',
      message: 'Cuenta como un intento, y el siguiente empieza desde la primera pregunta.',
      stay: 'Seguir',
      confirm: 'Abandonar',
    },
    defeat: {
      title: 'Esta vez no',
      message: 'Llevabas {{correctCount}} de {{total}}. Esto es lo que fallaste.',
      practice: 'Practicar',
      write: 'Practicar la escritura de {{glyph}}',
      openGrammar: 'Abrir la ficha de gramática',
    },
    victory: {
      title: 'El respeto de {{name}}',
      seal: 'Sello {{number}} de {{total}} · {{reading}} «{{meaning}}»',
      story: {
        message: '{{name}} tiene algo que contarte sobre Fumi.',
        action: 'Escuchar la historia',
      },
      nextCity: { message: 'El camino a {{city}} está abierto.', action: 'Rumbo a {{city}}' },
      ending: { message: 'Los ocho Maestros te esperan.', action: 'Abrir la carta de Fumi' },
      map: { message: 'Tu pincel sigue tan firme como siempre.', action: 'Volver al mapa' },
    },
  },
  fr: {
    challenge: {
      title: 'Duel contre {{name}}',
      meet: 'Parler à {{name}}',
      start: 'Commencer le duel',
      rematch: 'Rejouer le duel',
      sealKept: 'Quoi qu’il arrive, le sceau reste à vous.',
    },
    terms: {
      answers: {
        title: '{{amount}} bonnes réponses pour gagner',
        detail: 'Lecture, sens, écoute et traits',
      },
      lives: { title: '{{amount}} vies', detail: 'Chaque erreur en coûte une' },
      time: {
        title: '{{amount}} secondes par question',
        detail: 'Le temps écoulé compte comme une erreur',
      },
    },
    duel: {
      lives_one: '{{count}} vie restante',
      lives_other: '{{count}} vies restantes',
      secondsLeft_one: '{{count}} seconde restante',
      secondsLeft_other: '{{count}} secondes restantes',
      progress: 'Bonnes réponses : {{correctCount}} sur {{total}}',
    },
    verdicts: { correct: 'Correct', wrong: 'Pas tout à fait', timeout: 'Temps écoulé' },
    leave: {
      title: 'Quitter le duel ?',
      message: 'Il compte comme une tentative, et la suivante repart de la première question.',
      stay: 'Poursuivre',
      confirm: 'Quitter',
    },
    defeat: {
      title: 'Pas cette fois',
      message: 'Vous en étiez à {{correctCount}} sur {{total}}. Voici vos erreurs.',
      practice: 'S’entraîner',
      write: 'S’entraîner à écrire {{glyph}}',
      openGrammar: 'Ouvrir la fiche de grammaire',
    },
    victory: {
      title: '{{name}} vous respecte',
      seal: 'Sceau {{number}} sur {{total}} · {{reading}} « {{meaning}} »',
      story: {
        message: '{{name}} a quelque chose à vous dire sur Fumi.',
        action: 'Écouter son récit',
      },
      nextCity: {
        message: 'La route vers {{city}} est ouverte.',
        action: 'En route pour {{city}}',
      },
      ending: { message: 'Les huit Maîtres vous attendent.', action: 'Ouvrir la lettre de Fumi' },
      map: { message: 'Votre pinceau est toujours aussi sûr.', action: 'Retour à la carte' },
    },
  },
});
