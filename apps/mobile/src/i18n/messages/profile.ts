import { defineMessages } from '../defineMessages';

export const profile = defineMessages({
  en: {
    travellingSince: 'On the road since {{date}}',
    editAvatar: 'Edit avatar and name',
    settings: 'Settings',
    more: 'More',
    furigana: { title: 'Furigana', detail: 'Small kana above kanji show how to read them.' },
    writingQuestions: { title: 'Writing questions', detail: 'Reviews ask you to write by hand.' },
    volume: {
      label: 'Voice volume',
      off: 'Off',
      mutedNote: 'Listening questions become reading questions.',
    },
    reminder: {
      title: 'Daily reminder',
      detail: 'One notification a day, to review.',
      time: 'Reminder time',
      denied:
        'Notifications are off for Fudemichi. To get a reminder, allow them in your phone’s settings.',
      openSettings: 'Open settings',
      failed: 'That didn’t work. Please try again.',
      notificationTitle: 'Time for a little Japanese',
      notificationBody: 'A few minutes of review keeps your words fresh.',
    },
    reset: {
      title: 'Reset progress',
      intro:
        'This erases your traveller, story, words, handwriting and scores from this device. It can’t be undone.',
      deleteCloud: 'Also delete my cloud save',
      cloudKeptNote:
        'If you leave this unticked, the cloud save is kept and this device signs out.',
      cloudDeletedNote: 'You stay signed in, and posted scores stay on the leaderboard.',
      confirmation: 'Type {{keyword}} to confirm',
      submit: 'Erase my progress',
      cloudFailed:
        'The cloud save could not be deleted, so nothing was reset. Check your connection and try again.',
    },
    credits: {
      title: 'Credits',
      intro:
        'The story, streets, people and sounds were made for Fudemichi. It also builds on the open work below, with thanks.',
      voices: 'The voices are synthesized, not recorded by actors.',
      linkFailed: 'Could not open {{url}}',
      usage: {
        synthesizer: 'Speech synthesis',
        voiceModel: 'Voices, with pitch and timbre changed',
        strokes: 'Stroke shapes and stroke order, adapted',
        kanji: 'Kanji readings and meanings, abridged',
        readings: 'Checking the readings of words',
        levels: 'JLPT levels of kanji',
        pictures: 'Word pictures and street props',
        icons: 'Icons',
        map: 'The coastline on the map',
        japaneseFont: 'Japanese typeface, as a subset',
        interfaceFont: 'Interface typeface',
      },
    },
  },
  es: {
    travellingSince: 'De viaje desde {{date}}',
    editAvatar: 'Editar el personaje y el nombre',
    settings: 'Ajustes',
    more: 'Más',
    furigana: { title: 'Furigana', detail: 'Pequeños kana sobre los kanji indican su lectura.' },
    writingQuestions: {
      title: 'Preguntas de escritura',
      detail: 'En los repasos escribirás a mano.',
    },
    volume: {
      label: 'Volumen de las voces',
      off: 'Mudo',
      mutedNote: 'Las preguntas de escucha pasan a ser de lectura.',
    },
    reminder: {
      title: 'Recordatorio diario',
      detail: 'Una notificación al día para repasar.',
      time: 'Hora del recordatorio',
      denied:
        'Las notificaciones de Fudemichi están desactivadas. Para recibir el recordatorio, permítelas en los ajustes del teléfono.',
      openSettings: 'Abrir los ajustes',
      failed: 'No ha funcionado. Vuelve a intentarlo.',
      notificationTitle: 'Hora de un poco de japonés',
      notificationBody: 'Unos minutos de repaso mantienen frescas tus palabras.',
    },
    reset: {
      title: 'Borrar el progreso',
      intro:
        'Se borrarán de este dispositivo tu personaje, la historia, las palabras, tu escritura y las puntuaciones. No se puede deshacer.',
      deleteCloud: 'Borrar también mi partida en la nube',
      cloudKeptNote:
        'Si no lo marcas, la partida en la nube se conserva y se cierra la sesión en este dispositivo.',
      cloudDeletedNote:
        'Tu sesión sigue abierta y las puntuaciones publicadas siguen en la clasificación.',
      confirmation: 'Escribe {{keyword}} para confirmar',
      submit: 'Borrar mi progreso',
      cloudFailed:
        'No se ha podido borrar la partida en la nube, así que no se ha borrado nada. Comprueba la conexión y vuelve a intentarlo.',
    },
    credits: {
      title: 'Créditos',
      intro:
        'La historia, las calles, los personajes y los sonidos se crearon para Fudemichi. También se apoya en estas obras abiertas, con nuestro agradecimiento.',
      voices: 'Las voces son sintetizadas, no grabadas por actores.',
      linkFailed: 'No se ha podido abrir {{url}}',
      usage: {
        synthesizer: 'Síntesis de voz',
        voiceModel: 'Voces, con el tono y el timbre modificados',
        strokes: 'Forma y orden de los trazos, adaptados',
        kanji: 'Lecturas y significados de los kanji, abreviados',
        readings: 'Comprobación de las lecturas de las palabras',
        levels: 'Niveles JLPT de los kanji',
        pictures: 'Ilustraciones de palabras y objetos de las calles',
        icons: 'Iconos',
        map: 'La costa del mapa',
        japaneseFont: 'Tipografía japonesa, en versión reducida',
        interfaceFont: 'Tipografía de la interfaz',
      },
    },
  },
  fr: {
    travellingSince: 'En route depuis {{date}}',
    editAvatar: 'Modifier le personnage et le nom',
    settings: 'Réglages',
    more: 'Plus',
    furigana: {
      title: 'Furigana',
      detail: 'De petits kana au-dessus des kanji donnent leur lecture.',
    },
    writingQuestions: {
      title: 'Questions d’écriture',
      detail: 'Les révisions vous font écrire à la main.',
    },
    volume: {
      label: 'Volume des voix',
      off: 'Muet',
      mutedNote: 'Les questions d’écoute deviennent des questions de lecture.',
    },
    reminder: {
      title: 'Rappel quotidien',
      detail: 'Une notification par jour pour réviser.',
      time: 'Heure du rappel',
      denied:
        'Les notifications de Fudemichi sont désactivées. Pour recevoir un rappel, autorisez-les dans les réglages du téléphone.',
      openSettings: 'Ouvrir les réglages',
      failed: 'Cela n’a pas fonctionné. Réessayez.',
      notificationTitle: 'C’est l’heure d’un peu de japonais',
      notificationBody: 'Quelques minutes de révision suffisent pour ne rien oublier.',
    },
    reset: {
      title: 'Effacer la progression',
      intro:
        'Votre personnage, l’histoire, les mots, votre écriture et vos scores seront effacés de cet appareil. C’est irréversible.',
      deleteCloud: 'Supprimer aussi ma sauvegarde cloud',
      cloudKeptNote:
        'Sans cette option, la sauvegarde cloud est conservée et cet appareil se déconnecte.',
      cloudDeletedNote: 'Votre session reste ouverte et vos scores publiés restent au classement.',
      confirmation: 'Saisissez {{keyword}} pour confirmer',
      submit: 'Effacer ma progression',
      cloudFailed:
        'La sauvegarde cloud n’a pas pu être supprimée, donc rien n’a été effacé. Vérifiez la connexion et réessayez.',
    },
    credits: {
      title: 'Crédits',
      intro:
        'L’histoire, les rues, les personnages et les sons ont été créés pour Fudemichi. Le jeu s’appuie aussi sur ces ressources libres, dont nous remercions les auteurs.',
      voices: 'Les voix sont synthétisées, et non enregistrées par des comédiens.',
      linkFailed: 'Impossible d’ouvrir {{url}}',
      usage: {
        synthesizer: 'Synthèse vocale',
        voiceModel: 'Voix, à la hauteur et au timbre modifiés',
        strokes: 'Forme et ordre des traits, adaptés',
        kanji: 'Lectures et sens des kanji, abrégés',
        readings: 'Vérification de la lecture des mots',
        levels: 'Niveaux JLPT des kanji',
        pictures: 'Illustrations des mots et objets des rues',
        icons: 'Icônes',
        map: 'Le littoral de la carte',
        japaneseFont: 'Police japonaise, en version réduite',
        interfaceFont: 'Police de l’interface',
      },
    },
  },
});
