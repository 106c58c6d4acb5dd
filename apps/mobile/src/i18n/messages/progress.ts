import { defineMessages } from '../defineMessages';

export const progress = defineMessages({
  en: {
    title: 'Progress',
    summary: 'Items learned, accuracy and streak',
    empty: {
      title: 'No progress to show yet',
      message: 'Collect a few words and review them. What you learn is tracked here.',
    },
    figures: {
      learned: 'Learned',
      streak: 'Day streak',
      accuracy: 'Accuracy',
    },
    trend: {
      title: 'Accuracy over {{days}} days',
      none: 'No answers in this time. Your next review starts the chart.',
    },
    learned: {
      byType: 'Learned by type',
      byLevel: 'Learned by JLPT level',
      count: '{{learned}} of {{total}}',
      note: 'An item counts as learned from review box 2.',
    },
    weakest: {
      title: 'Weakest items',
      note: 'By recent accuracy. When they are due, they come first in your reviews.',
      none: 'Nothing is giving you trouble. Items that you often miss will be listed here.',
    },
  },
  es: {
    title: 'Progreso',
    summary: 'Lo aprendido, aciertos y racha',
    empty: {
      title: 'Aún no hay progreso',
      message: 'Colecciona algunas palabras y repásalas. Aquí verás lo que aprendes.',
    },
    figures: {
      learned: 'Aprendidos',
      streak: 'Días seguidos',
      accuracy: 'Aciertos',
    },
    trend: {
      title: 'Aciertos en {{days}} días',
      none: 'No hay respuestas en este periodo. Tu próximo repaso iniciará el gráfico.',
    },
    learned: {
      byType: 'Aprendido por tipo',
      byLevel: 'Aprendido por nivel del JLPT',
      count: '{{learned}} de {{total}}',
      note: 'Un elemento cuenta como aprendido a partir de la caja 2.',
    },
    weakest: {
      title: 'Puntos débiles',
      note: 'Según tus aciertos recientes. Cuando les toca, van primero en tus repasos.',
      none: 'Nada se te resiste. Aquí aparecerá lo que falles a menudo.',
    },
  },
  fr: {
    title: 'Progression',
    summary: 'Acquis, réussite et série',
    empty: {
      title: 'Pas encore de progression',
      message: 'Collectez quelques mots et révisez-les. Vos acquis s’afficheront ici.',
    },
    figures: {
      learned: 'Appris',
      streak: 'Jours de suite',
      accuracy: 'Réussite',
    },
    trend: {
      title: 'Réussite sur {{days}} jours',
      none: 'Aucune réponse sur cette période. Votre prochaine révision lancera le graphique.',
    },
    learned: {
      byType: 'Acquis par type',
      byLevel: 'Acquis par niveau du JLPT',
      count: '{{learned}} sur {{total}}',
      note: 'Un élément est considéré comme appris à partir de la boîte 2.',
    },
    weakest: {
      title: 'Points faibles',
      note: 'Selon votre réussite récente. À leur échéance, ils passent en premier dans vos révisions.',
      none: 'Rien ne vous résiste. Ce que vous manquez souvent apparaîtra ici.',
    },
  },
});
