import { defineMessages } from '../defineMessages';

export const recovery = defineMessages({
  en: {
    damaged: {
      title: 'Progress file damaged — start again?',
      message: 'Your progress on this device could not be read. A copy of the file will be kept.',
      startAgain: 'Start again',
      retry: 'Retry',
      restored: 'Progress file damaged, and restored from the cloud',
      cloud: {
        'signed-out': 'If you have a cloud save, start again and sign in to restore it.',
        'no-save': 'Your account has no cloud save to restore.',
        unreachable: 'Your cloud save could not be reached. Check your connection and retry.',
        'cloud-damaged': 'Your cloud save could not be read either.',
        'cloud-newer-format':
          'Your cloud save comes from a newer version. Update Fudemichi to restore it.',
      },
    },
    updateNeeded: {
      title: 'Please update Fudemichi',
      message:
        'Your progress was saved by a newer version. It is safe, and will open once you update the app.',
    },
    crash: {
      title: 'Something went wrong',
      message: 'Your progress is saved as you play, so you can carry on from where you were.',
      action: 'Back to the game',
    },
    'write-failed':
      'Your progress could not be saved. Free some space, and keep the app open so it can try again.',
    'record-damaged':
      'One page of your history could not be read. The rest of your progress is safe.',
  },
  es: {
    damaged: {
      title: 'El archivo de progreso está dañado. ¿Empezar de nuevo?',
      message:
        'No se ha podido leer tu progreso en este dispositivo. Se guardará una copia del archivo.',
      startAgain: 'Empezar de nuevo',
      retry: 'Reintentar',
      restored: 'Archivo de progreso dañado y restaurado desde la nube',
      cloud: {
        'signed-out':
          'Si tienes una partida en la nube, empieza de nuevo e inicia sesión para restaurarla.',
        'no-save': 'Tu cuenta no tiene ninguna partida en la nube.',
        unreachable:
          'No se ha podido acceder a tu partida en la nube. Comprueba la conexión y reinténtalo.',
        'cloud-damaged': 'Tampoco se ha podido leer tu partida en la nube.',
        'cloud-newer-format':
          'Tu partida en la nube es de una versión más reciente. Actualiza Fudemichi para restaurarla.',
      },
    },
    updateNeeded: {
      title: 'Actualiza Fudemichi',
      message:
        'Tu progreso se guardó con una versión más reciente. Está a salvo y se abrirá cuando actualices la app.',
    },
    crash: {
      title: 'Algo ha salido mal',
      message: 'Tu progreso se guarda mientras juegas, así que puedes seguir donde estabas.',
      action: 'Volver al juego',
    },
    'write-failed':
      'No se ha podido guardar tu progreso. Libera espacio y deja la app abierta para que lo reintente.',
    'record-damaged':
      'No se ha podido leer una página de tu historial. El resto de tu progreso está a salvo.',
  },
  fr: {
    damaged: {
      title: 'Fichier de progression endommagé — recommencer ?',
      message:
        'Votre progression est illisible sur cet appareil. Une copie du fichier sera conservée.',
      startAgain: 'Recommencer',
      retry: 'Réessayer',
      restored: 'Fichier endommagé, progression restaurée depuis le cloud',
      cloud: {
        'signed-out':
          'Si vous avez une sauvegarde cloud, recommencez puis connectez-vous pour la restaurer.',
        'no-save': 'Votre compte n’a aucune sauvegarde cloud à restaurer.',
        unreachable: 'Votre sauvegarde cloud est injoignable. Vérifiez la connexion et réessayez.',
        'cloud-damaged': 'Votre sauvegarde cloud est illisible, elle aussi.',
        'cloud-newer-format':
          'Votre sauvegarde cloud vient d’une version plus récente. Mettez Fudemichi à jour pour la restaurer.',
      },
    },
    updateNeeded: {
      title: 'Mettez Fudemichi à jour',
      message:
        'Votre progression vient d’une version plus récente. Elle est intacte et s’ouvrira après la mise à jour.',
    },
    crash: {
      title: 'Un problème est survenu',
      message:
        'Votre progression est enregistrée au fil du jeu : vous pouvez reprendre là où vous étiez.',
      action: 'Revenir au jeu',
    },
    'write-failed':
      'Impossible d’enregistrer votre progression. Libérez de l’espace et laissez l’appli ouverte pour qu’elle réessaie.',
    'record-damaged':
      'Une page de votre historique est illisible. Le reste de votre progression est intact.',
  },
});
