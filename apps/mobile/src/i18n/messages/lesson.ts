import { defineMessages } from '../defineMessages';

export const lesson = defineMessages({
  en: {
    progress: 'Lesson progress',
    usage: 'as in {{spelling}} ({{romaji}})',
    offer: {
      message: 'Take a quick test, and learn only what you miss.',
      messageWithLaterLessons:
        'Take a quick test, and learn only what you miss. Make no mistake, and you skip this city’s other kana tests too.',
      test: 'Take the test',
      study: 'Teach me instead',
    },
    explanation: {
      start: 'Start',
      test: 'I know this. Test me',
      skip: 'I know this. Skip it',
    },
    test: { unknown: 'I don’t know' },
    missed: {
      title_one: 'Just one to learn',
      title_other: '{{count}} to learn',
      message: 'The lesson covers only what you missed.',
    },
    derived: {
      title_one: 'One kana for free',
      title_other: '{{count}} kana for free',
      message_one: 'You know its shape already.',
      message_other: 'You know their shapes already.',
    },
    reading: {
      title: 'Now read real words',
      message: 'Say each one to yourself, then check.',
      reveal: 'Hear it and check',
    },
    summary: {
      title: 'Lesson complete',
      collected_one: '{{count}} character collected',
      collected_other: '{{count}} characters collected',
      laterLessons: 'No mistakes, so this city’s other {{itemCount}} kana are yours too.',
      close: 'Back to the story',
    },
  },
  es: {
    progress: 'Progreso de la lección',
    usage: 'como en {{spelling}} ({{romaji}})',
    offer: {
      message: 'Haz una prueba rápida y aprende solo lo que falles.',
      messageWithLaterLessons:
        'Haz una prueba rápida y aprende solo lo que falles. Si no fallas, te saltas las demás pruebas de kana de esta ciudad.',
      test: 'Hacer la prueba',
      study: 'Prefiero la lección',
    },
    explanation: {
      start: 'Empezar',
      test: 'Ya lo sé. Ponme a prueba',
      skip: 'Ya lo sé. Saltar',
    },
    test: { unknown: 'No lo sé' },
    missed: {
      title_one: 'Solo uno por aprender',
      title_other: '{{count}} por aprender',
      message: 'La lección trata solo lo que has fallado.',
    },
    derived: {
      title_one: 'Un kana de regalo',
      title_other: '{{count}} kana de regalo',
      message_one: 'Ya conoces su forma.',
      message_other: 'Ya conoces sus formas.',
    },
    reading: {
      title: 'Ahora lee palabras reales',
      message: 'Di cada una en voz baja y luego compruébala.',
      reveal: 'Escuchar y comprobar',
    },
    summary: {
      title: 'Lección completada',
      collected_one: '{{count}} carácter coleccionado',
      collected_other: '{{count}} caracteres coleccionados',
      laterLessons: 'Sin fallos: los otros {{itemCount}} kana de esta ciudad también son tuyos.',
      close: 'Volver a la historia',
    },
  },
  fr: {
    progress: 'Progression de la leçon',
    usage: 'comme dans {{spelling}} ({{romaji}})',
    offer: {
      message: 'Faites un test rapide et n’apprenez que ce qui vous manque.',
      messageWithLaterLessons:
        'Faites un test rapide et n’apprenez que ce qui vous manque. Un sans-faute vous dispense des autres tests de kana de cette ville.',
      test: 'Passer le test',
      study: 'Je préfère la leçon',
    },
    explanation: {
      start: 'Commencer',
      test: 'Je connais. Testez-moi',
      skip: 'Je connais. Passer',
    },
    test: { unknown: 'Je ne sais pas' },
    missed: {
      title_one: 'Un seul à apprendre',
      title_other: '{{count}} à apprendre',
      message: 'La leçon ne reprend que vos erreurs.',
    },
    derived: {
      title_one: 'Un kana en prime',
      title_other: '{{count}} kana en prime',
      message_one: 'Vous connaissez déjà sa forme.',
      message_other: 'Vous connaissez déjà leurs formes.',
    },
    reading: {
      title: 'Lisez de vrais mots',
      message: 'Dites chaque mot à voix basse, puis vérifiez.',
      reveal: 'Écouter et vérifier',
    },
    summary: {
      title: 'Leçon terminée',
      collected_one: '{{count}} caractère collecté',
      collected_other: '{{count}} caractères collectés',
      laterLessons:
        'Avec ce sans-faute, les {{itemCount}} autres kana de cette ville sont aussi à vous.',
      close: 'Retour à l’histoire',
    },
  },
});
