import { defineMessages } from '../defineMessages';

export const sync = defineMessages({
  en: {
    title: 'Cloud save',
    syncNow: 'Sync now',
    neverSynced: 'Not synced yet',
    lastSynced: 'Last sync: {{time}}',
    notes: {
      offline:
        'No connection. Your progress is safe on this device, and sync will try again later.',
      failed: 'Sync didn’t finish. Nothing is lost, and it will try again later.',
      noSave: 'This account has no cloud save yet. A new journey will be saved to it.',
      newerFormat: 'Your cloud save comes from a newer version. Update Fudemichi to sync.',
      damaged: 'Your cloud save can’t be read. It has been left as it is.',
      unanswered: 'Sync is paused until you choose which progress to keep. Tap Sync now to choose.',
    },
    conflict: {
      title: 'Which progress do you want to keep?',
      message: 'This device and the cloud have both changed. The one you pick replaces the other.',
      device: 'This device',
      cloud: 'Cloud',
      keepDevice: 'Keep this device',
      useCloud: 'Use cloud',
      cloudTime: 'Cloud saved: {{time}}',
      learned_one: 'item learned',
      learned_other: 'items learned',
      collected_one: '{{count}} collected',
      collected_other: '{{count}} collected',
      seals_one: '{{count}} seal',
      seals_other: '{{count}} seals',
    },
    damaged: {
      title: 'Your cloud save can’t be read',
      message:
        'The progress on this device is fine. You can put it in the cloud in place of the damaged save.',
      replace: 'Replace the cloud save',
      later: 'Not now',
    },
    otherOwner: {
      title: 'This progress belongs to another account',
      message:
        'This device holds {{displayName}}’s journey and scores. Use them with the account you just signed in to, or remove them and load that account’s own progress.',
      unsynced:
        'Part of this journey isn’t in the cloud yet. To save it there, sign in to its own account first.',
      keep: 'Use with this account',
      remove: 'Remove from this device',
    },
  },
  es: {
    title: 'Partida en la nube',
    syncNow: 'Sincronizar',
    neverSynced: 'Aún sin sincronizar',
    lastSynced: 'Última vez: {{time}}',
    notes: {
      offline:
        'Sin conexión. Tu progreso está a salvo en este dispositivo y se sincronizará más tarde.',
      failed:
        'La sincronización no ha terminado. No se ha perdido nada y se reintentará más tarde.',
      noSave: 'Esta cuenta aún no tiene partida en la nube. Tu nuevo viaje se guardará en ella.',
      newerFormat:
        'Tu partida en la nube es de una versión más reciente. Actualiza Fudemichi para sincronizar.',
      damaged: 'No se puede leer tu partida en la nube. Se ha dejado como estaba.',
      unanswered:
        'La sincronización espera a que elijas qué progreso conservar. Toca Sincronizar para elegir.',
    },
    conflict: {
      title: '¿Qué progreso quieres conservar?',
      message:
        'Hay cambios en este dispositivo y en la nube. El progreso que elijas sustituirá al otro.',
      device: 'Dispositivo',
      cloud: 'Nube',
      keepDevice: 'Conservar este',
      useCloud: 'Usar la nube',
      cloudTime: 'Guardado en la nube: {{time}}',
      learned_one: 'elemento aprendido',
      learned_other: 'elementos aprendidos',
      collected_one: '{{count}} coleccionado',
      collected_other: '{{count}} coleccionados',
      seals_one: '{{count}} sello',
      seals_other: '{{count}} sellos',
    },
    damaged: {
      title: 'No se puede leer tu partida en la nube',
      message:
        'El progreso de este dispositivo está bien. Puedes subirlo a la nube en lugar de la partida dañada.',
      replace: 'Sustituir la partida en la nube',
      later: 'Ahora no',
    },
    otherOwner: {
      title: 'Este progreso es de otra cuenta',
      message:
        'Este dispositivo guarda el viaje y las puntuaciones de {{displayName}}. Úsalos con la cuenta con la que acabas de entrar, o quítalos y carga el progreso de esa cuenta.',
      unsynced:
        'Parte de este viaje aún no está en la nube. Para guardarla, entra primero con su propia cuenta.',
      keep: 'Usar con esta cuenta',
      remove: 'Quitar de este dispositivo',
    },
  },
  fr: {
    title: 'Sauvegarde cloud',
    syncNow: 'Synchroniser',
    neverSynced: 'Pas encore synchronisée',
    lastSynced: 'Dernière synchro : {{time}}',
    notes: {
      offline:
        'Pas de connexion. Votre progression reste sur cet appareil et sera synchronisée plus tard.',
      failed: 'La synchronisation n’a pas abouti. Rien n’est perdu, elle reprendra plus tard.',
      noSave: 'Ce compte n’a pas encore de sauvegarde. Votre nouveau voyage y sera enregistré.',
      newerFormat:
        'Votre sauvegarde cloud vient d’une version plus récente. Mettez Fudemichi à jour pour synchroniser.',
      damaged: 'Votre sauvegarde cloud est illisible. Elle n’a pas été modifiée.',
      unanswered:
        'La synchronisation attend votre choix. Touchez Synchroniser pour choisir la progression à garder.',
    },
    conflict: {
      title: 'Quelle progression garder ?',
      message:
        'Cet appareil et le cloud ont tous deux changé. Votre choix remplacera l’autre progression.',
      device: 'Cet appareil',
      cloud: 'Cloud',
      keepDevice: 'Garder celle-ci',
      useCloud: 'Utiliser le cloud',
      cloudTime: 'Sauvegarde cloud : {{time}}',
      learned_one: 'élément appris',
      learned_other: 'éléments appris',
      collected_one: '{{count}} collecté',
      collected_other: '{{count}} collectés',
      seals_one: '{{count}} sceau',
      seals_other: '{{count}} sceaux',
    },
    damaged: {
      title: 'Votre sauvegarde cloud est illisible',
      message:
        'La progression de cet appareil est intacte. Elle peut remplacer la sauvegarde endommagée.',
      replace: 'Remplacer la sauvegarde cloud',
      later: 'Plus tard',
    },
    otherOwner: {
      title: 'Cette progression appartient à un autre compte',
      message:
        'Cet appareil contient le voyage et les scores de {{displayName}}. Utilisez-les avec le compte connecté, ou retirez-les pour charger la progression de ce compte.',
      unsynced:
        'Une partie de ce voyage n’est pas encore dans le cloud. Pour l’y enregistrer, connectez-vous d’abord à son compte.',
      keep: 'Utiliser avec ce compte',
      remove: 'Retirer de cet appareil',
    },
  },
});
