import { defineMessages } from '../defineMessages';

export const map = defineMessages({
  en: {
    node: '{{name}}, {{state}}, JLPT {{level}}, {{percent}}% done',
    states: { locked: 'locked', open: 'open', cleared: 'cleared' },
    percent: '{{percent}}%',
    position: 'City {{number}} of {{total}} · JLPT {{level}}',
    previous: 'Previous city',
    next: 'Next city',
    enter: 'Enter {{name}}',
    locked: 'Earn the seal of {{name}} to open this road.',
  },
  es: {
    node: '{{name}}, {{state}}, JLPT {{level}}, {{percent}} % completado',
    states: { locked: 'bloqueada', open: 'abierta', cleared: 'superada' },
    percent: '{{percent}} %',
    position: 'Ciudad {{number}} de {{total}} · JLPT {{level}}',
    previous: 'Ciudad anterior',
    next: 'Ciudad siguiente',
    enter: 'Entrar en {{name}}',
    locked: 'Consigue el sello de {{name}} para abrir este camino.',
  },
  fr: {
    node: '{{name}}, {{state}}, JLPT {{level}}, terminée à {{percent}} %',
    states: { locked: 'verrouillée', open: 'ouverte', cleared: 'réussie' },
    percent: '{{percent}} %',
    position: 'Ville {{number}} sur {{total}} · JLPT {{level}}',
    previous: 'Ville précédente',
    next: 'Ville suivante',
    enter: 'Entrer dans {{name}}',
    locked: 'Obtenez le sceau à {{name}} pour ouvrir cette route.',
  },
});
