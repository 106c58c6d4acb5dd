import { defineMessages } from '../defineMessages';

export const city = defineMessages({
  en: {
    leave: 'Back to the map',
    street: { label: 'Walk along the street', walkLeft: 'Walk left', walkRight: 'Walk right' },
    districts: {
      change: '{{name}}. Change district',
      walkTo: 'Walk to {{name}}',
      current: 'You are here',
      nextStep: 'Your quest continues here',
      locked: 'The quest “{{quest}}” leads here',
      news_one: '{{count}} person has something new to say',
      news_other: '{{count}} people have something new to say',
      noNews: 'Nothing new for now',
    },
    panel: {
      hint: 'Lists your active quests',
      arrival: 'You have only just arrived. Pick up where you left off.',
      boss: 'The gate is open. The Grand Master is waiting for you.',
      cleared: 'Seal earned',
      nextCity: 'Fumi’s road goes on to {{name}}.',
      lastCity: 'You have walked all of Fumi’s road.',
      actions: { resume: 'Resume', show: 'Show me', travel: 'Go there', map: 'Travel' },
    },
    quests: {
      title: 'Active quests',
      finished: 'Quest finished: {{title}}',
      empty: 'No quest is under way. Keep chatting: small talk can hide a secret.',
      secret: 'Secret',
      showWay: 'Show me the way',
      replayClue: 'Hear the clue again',
      states: { locked: 'Not started', active: 'Step {{number}} of {{total}}', done: 'Finished' },
    },
    person: {
      labels: {
        quest: '{{name}}, {{job}}. Continues your quest',
        chat: '{{name}}, {{job}}. Has something new to say',
        idle: '{{name}}, {{job}}',
      },
      busy: '{{name}} is busy just now. Come back later in your quest.',
    },
    object: { new: 'New word', collected: 'Collected' },
    gate: {
      open: 'Castle gate, open',
      closed: 'Castle gate, closed',
      remaining_one: 'The gate is closed. The Grand Master will see you after one more quest.',
      remaining_other:
        'The gate is closed. The Grand Master will see you after {{count}} more quests.',
    },
    sign: {
      labels: {
        faded: 'Faded sign',
        paintable: 'Faded sign, ready to repaint',
        painted: 'Sign in your handwriting',
      },
      messages: {
        faded: 'Fumi painted this fifty years ago. Follow your quest, and its turn will come.',
        paintable: 'Fumi’s strokes have almost gone. Whatever you write will stay on this sign.',
        painted: 'These are your own strokes, for the whole street to read.',
      },
      paint: 'Repaint the sign',
      paintAgain: 'Paint it again',
      leave: 'Back to the street',
    },
  },
  es: {
    leave: 'Volver al mapa',
    street: {
      label: 'Caminar por la calle',
      walkLeft: 'Ir a la izquierda',
      walkRight: 'Ir a la derecha',
    },
    districts: {
      change: '{{name}}. Cambiar de barrio',
      walkTo: 'Ir a {{name}}',
      current: 'Estás aquí',
      nextStep: 'Tu misión sigue aquí',
      locked: 'La misión «{{quest}}» lleva hasta aquí',
      news_one: '{{count}} persona tiene algo nuevo que contar',
      news_other: '{{count}} personas tienen algo nuevo que contar',
      noNews: 'Nada nuevo por ahora',
    },
    panel: {
      hint: 'Muestra tus misiones activas',
      arrival: 'Acabas de llegar. Sigue donde lo dejaste.',
      boss: 'La puerta está abierta. Te espera un duelo en el castillo.',
      cleared: 'Sello conseguido',
      nextCity: 'El camino de Fumi sigue hacia {{name}}.',
      lastCity: 'Has recorrido todo el camino de Fumi.',
      actions: { resume: 'Seguir', show: 'Guíame', travel: 'Ir allí', map: 'Viajar' },
    },
    quests: {
      title: 'Misiones activas',
      finished: 'Misión terminada: {{title}}',
      empty:
        'No hay misiones en curso. Sigue hablando con la gente: una charla puede esconder un secreto.',
      secret: 'Secreto',
      showWay: 'Muéstrame el camino',
      replayClue: 'Volver a oír la pista',
      states: { locked: 'Sin empezar', active: 'Paso {{number}} de {{total}}', done: 'Terminada' },
    },
    person: {
      labels: {
        quest: '{{name}}, {{job}}. Continúa tu misión',
        chat: '{{name}}, {{job}}. Tiene algo nuevo que contar',
        idle: '{{name}}, {{job}}',
      },
      busy: '{{name}} no puede hablar ahora. Vuelve cuando avances en tu misión.',
    },
    object: { new: 'Palabra nueva', collected: 'Coleccionada' },
    gate: {
      open: 'Puerta del castillo, abierta',
      closed: 'Puerta del castillo, cerrada',
      remaining_one: 'La puerta está cerrada. Se abrirá cuando termines una misión más.',
      remaining_other: 'La puerta está cerrada. Se abrirá cuando termines {{count}} misiones más.',
    },
    sign: {
      labels: {
        faded: 'Letrero descolorido',
        paintable: 'Letrero descolorido, listo para repintar',
        painted: 'Letrero con tu letra',
      },
      messages: {
        faded: 'Fumi lo pintó hace cincuenta años. Sigue tu misión y le llegará el turno.',
        paintable:
          'Los trazos de Fumi casi se han borrado. Lo que escribas se quedará en este letrero.',
        painted: 'Son tus propios trazos, a la vista de toda la calle.',
      },
      paint: 'Repintar el letrero',
      paintAgain: 'Pintarlo otra vez',
      leave: 'Volver a la calle',
    },
  },
  fr: {
    leave: 'Retour à la carte',
    street: {
      label: 'Marcher dans la rue',
      walkLeft: 'Aller à gauche',
      walkRight: 'Aller à droite',
    },
    districts: {
      change: '{{name}}. Changer de quartier',
      walkTo: 'Aller à {{name}}',
      current: 'Vous êtes ici',
      nextStep: 'Votre quête continue ici',
      locked: 'La quête « {{quest}} » mène ici',
      news_one: '{{count}} personne a du nouveau',
      news_other: '{{count}} personnes ont du nouveau',
      noNews: 'Rien de nouveau pour le moment',
    },
    panel: {
      hint: 'Affiche vos quêtes en cours',
      arrival: 'Vous venez d’arriver. Reprenez là où vous en étiez.',
      boss: 'La porte est ouverte. Un duel vous attend au château.',
      cleared: 'Sceau obtenu',
      nextCity: 'La route de Fumi continue vers {{name}}.',
      lastCity: 'Vous avez parcouru toute la route de Fumi.',
      actions: { resume: 'Reprendre', show: 'Montrer', travel: 'Y aller', map: 'Partir' },
    },
    quests: {
      title: 'Quêtes en cours',
      finished: 'Quête terminée : {{title}}',
      empty: 'Aucune quête en cours. Continuez à discuter : un bavardage peut cacher un secret.',
      secret: 'Secret',
      showWay: 'Montrer le chemin',
      replayClue: 'Réécouter l’indice',
      states: {
        locked: 'Pas commencée',
        active: 'Étape {{number}} sur {{total}}',
        done: 'Terminée',
      },
    },
    person: {
      labels: {
        quest: '{{name}}, {{job}}. Fait avancer votre quête',
        chat: '{{name}}, {{job}}. A du nouveau',
        idle: '{{name}}, {{job}}',
      },
      busy: '{{name}} n’est pas disponible. Revenez plus tard dans votre quête.',
    },
    object: { new: 'Nouveau mot', collected: 'Collecté' },
    gate: {
      open: 'Porte du château, ouverte',
      closed: 'Porte du château, fermée',
      remaining_one: 'La porte est fermée. Il vous reste une quête à terminer.',
      remaining_other: 'La porte est fermée. Il vous reste {{count}} quêtes à terminer.',
    },
    sign: {
      labels: {
        faded: 'Enseigne effacée',
        paintable: 'Enseigne effacée, prête à repeindre',
        painted: 'Enseigne écrite de votre main',
      },
      messages: {
        faded: 'Fumi l’a peinte il y a cinquante ans. Poursuivez votre quête, son tour viendra.',
        paintable:
          'Les traits de Fumi ont presque disparu. Ce que vous écrirez restera sur cette enseigne.',
        painted: 'Ce sont vos propres traits, et toute la rue peut les lire.',
      },
      paint: 'Repeindre l’enseigne',
      paintAgain: 'La peindre à nouveau',
      leave: 'Retour dans la rue',
    },
  },
});
