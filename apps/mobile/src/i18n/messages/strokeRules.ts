import { defineMessages } from '../defineMessages';

export const strokeRules = defineMessages({
  en: {
    title: 'Stroke order',
    position: 'Rule {{number}} of {{total}}',
    previous: 'Previous rule',
    practice: 'Try the rules',
    replay: 'Watch {{glyph}} being written',
    replayHint: 'Tap an example to watch it being written.',
    exceptions: 'Every rule has a few exceptions. When in doubt, watch the brush.',
    topFirst: {
      title: 'Top to bottom',
      text: 'Begin with the highest stroke and work down. Upright strokes are drawn downwards too.',
    },
    leftFirst: {
      title: 'Left to right',
      text: 'When strokes stand side by side, begin on the left. Level strokes run to the right.',
    },
    horizontalFirst: {
      title: 'Across, then down',
      text: 'Where two strokes cross, the level one usually comes first.',
    },
    centerFirst: {
      title: 'Middle before the sides',
      text: 'When a tall stroke has a smaller part on each side, write it first, then the left, then the right.',
    },
    leftSweepFirst: {
      title: 'Left sweep before right sweep',
      text: 'Where two slanting strokes meet, the one that falls to the left comes first.',
    },
    closingLast: {
      title: 'Frame, inside, then close',
      text: 'Draw the left wall, then the top and right in one stroke. Fill the box, and close the bottom last.',
    },
    crossingLast: {
      title: 'A stroke through everything comes last',
      text: 'A line that runs right through the character waits until the rest is there.',
    },
    marksLast: {
      title: 'Corner marks come last',
      text: 'Ticks, a ring or a dot at the top right are the finishing touch.',
    },
  },
  es: {
    title: 'Orden de trazos',
    position: 'Regla {{number}} de {{total}}',
    previous: 'Regla anterior',
    practice: 'Practicar las reglas',
    replay: 'Ver cómo se escribe {{glyph}}',
    replayHint: 'Toca un ejemplo para ver cómo se escribe.',
    exceptions: 'Toda regla tiene alguna excepción. Si dudas, mira el pincel.',
    topFirst: {
      title: 'De arriba abajo',
      text: 'Empieza por el trazo más alto y ve bajando. Los trazos verticales también van hacia abajo.',
    },
    leftFirst: {
      title: 'De izquierda a derecha',
      text: 'Si los trazos están uno junto a otro, empieza por la izquierda. Los horizontales van hacia la derecha.',
    },
    horizontalFirst: {
      title: 'Primero el horizontal',
      text: 'Cuando dos trazos se cruzan, el horizontal suele ir primero.',
    },
    centerFirst: {
      title: 'El centro antes que los lados',
      text: 'Si un trazo largo tiene una parte menor a cada lado, escríbelo primero; luego la izquierda y la derecha.',
    },
    leftSweepFirst: {
      title: 'Primero la diagonal a la izquierda',
      text: 'Cuando se juntan dos diagonales, va primero la que cae hacia la izquierda.',
    },
    closingLast: {
      title: 'Marco, interior y cierre',
      text: 'Traza el lado izquierdo y, de una vez, el superior y el derecho. Llena la caja y ciérrala al final.',
    },
    crossingLast: {
      title: 'El trazo que atraviesa va al final',
      text: 'La línea que cruza todo el carácter espera a que esté lo demás.',
    },
    marksLast: {
      title: 'Las marcas de la esquina van al final',
      text: 'Las comillas, el círculo o el punto de arriba a la derecha son el toque final.',
    },
  },
  fr: {
    title: 'Ordre des traits',
    position: 'Règle {{number}} sur {{total}}',
    previous: 'Règle précédente',
    practice: 'Essayer les règles',
    replay: 'Voir comment s’écrit {{glyph}}',
    replayHint: 'Touchez un exemple pour le voir s’écrire.',
    exceptions: 'Chaque règle a ses exceptions. En cas de doute, regardez le pinceau.',
    topFirst: {
      title: 'De haut en bas',
      text: 'Commencez par le trait le plus haut, puis descendez. Les traits verticaux se tracent aussi vers le bas.',
    },
    leftFirst: {
      title: 'De gauche à droite',
      text: 'Quand des traits sont côte à côte, commencez à gauche. Les traits horizontaux vont vers la droite.',
    },
    horizontalFirst: {
      title: 'L’horizontal d’abord',
      text: 'Quand deux traits se croisent, l’horizontal vient généralement en premier.',
    },
    centerFirst: {
      title: 'Le centre avant les côtés',
      text: 'Si un grand trait a une partie plus petite de chaque côté, tracez-le d’abord, puis la gauche, puis la droite.',
    },
    leftSweepFirst: {
      title: 'L’oblique vers la gauche d’abord',
      text: 'Quand deux obliques se rencontrent, celle qui descend vers la gauche vient en premier.',
    },
    closingLast: {
      title: 'Le cadre, l’intérieur, puis fermer',
      text: 'Tracez le côté gauche, puis le haut et la droite d’un seul trait. Remplissez le cadre et fermez-le en dernier.',
    },
    crossingLast: {
      title: 'Le trait qui traverse vient en dernier',
      text: 'La ligne qui traverse tout le caractère attend que le reste soit écrit.',
    },
    marksLast: {
      title: 'Les marques du coin viennent en dernier',
      text: 'Les petits traits, le rond ou le point en haut à droite sont la touche finale.',
    },
  },
});
