import { defineMessages } from '../defineMessages';

export const leaderboard = defineMessages({
  en: {
    title: 'Leaderboard',
    games: { kana: 'Kana Rush', kanji: 'Kanji Match' },
    loading: 'Loading the leaderboard',
    you: 'You',
    ownRank: 'Your best rank: {{rank}}',
    unranked: 'Play a round and post your score to get a rank.',
    signIn: 'Sign in to see your rank',
    empty: { title: 'No scores yet', message: 'The first place is waiting for you.' },
    offline: {
      title: 'Leaderboard needs a connection',
      noNetwork: 'Your best scores are safe on this device.',
      noServer: 'It can’t be reached right now. Your best scores are safe on this device.',
    },
    post: {
      action: 'Post Score',
      posted: 'Your best score, {{score}}, is posted.',
      queued: 'Score queued. It will be posted at the next sync.',
      queuedOffline: 'Score queued. It will be posted when you’re back online.',
      promptTitle: 'Sign in to post your score',
      promptMessage: 'Your best score goes on the leaderboard under the name {{displayName}}.',
    },
  },
  es: {
    title: 'Clasificación',
    games: { kana: 'Kana Rush', kanji: 'Kanji Match' },
    loading: 'Cargando la clasificación',
    you: 'Tú',
    ownRank: 'Tu mejor puesto: {{rank}}',
    unranked: 'Juega una ronda y publica tu puntuación para entrar.',
    signIn: 'Inicia sesión para ver tu puesto',
    empty: { title: 'Aún no hay puntuaciones', message: 'El primer puesto te espera.' },
    offline: {
      title: 'La clasificación necesita conexión',
      noNetwork: 'Tus mejores puntuaciones están a salvo en este dispositivo.',
      noServer:
        'Ahora mismo no responde. Tus mejores puntuaciones están a salvo en este dispositivo.',
    },
    post: {
      action: 'Publicar puntuación',
      posted: 'Tu mejor puntuación, {{score}}, está publicada.',
      queued: 'Puntuación en cola. Se publicará en la próxima sincronización.',
      queuedOffline: 'Puntuación en cola. Se publicará cuando vuelvas a tener conexión.',
      promptTitle: 'Inicia sesión para publicar',
      promptMessage:
        'Tu mejor puntuación aparecerá en la clasificación con el nombre {{displayName}}.',
    },
  },
  fr: {
    title: 'Classement',
    games: { kana: 'Kana Rush', kanji: 'Kanji Match' },
    loading: 'Chargement du classement',
    you: 'Vous',
    ownRank: 'Votre meilleur rang : {{rank}}',
    unranked: 'Jouez une manche et publiez votre score pour y figurer.',
    signIn: 'Se connecter pour voir son rang',
    empty: { title: 'Pas encore de score', message: 'La première place vous attend.' },
    offline: {
      title: 'Le classement nécessite une connexion',
      noNetwork: 'Vos meilleurs scores restent sur cet appareil.',
      noServer: 'Il est injoignable pour le moment. Vos meilleurs scores restent sur cet appareil.',
    },
    post: {
      action: 'Publier le score',
      posted: 'Votre meilleur score, {{score}}, est publié.',
      queued: 'Score en attente. Il sera publié à la prochaine synchronisation.',
      queuedOffline: 'Score en attente. Il sera publié au retour de la connexion.',
      promptTitle: 'Connectez-vous pour publier',
      promptMessage: 'Votre meilleur score figurera au classement sous le nom {{displayName}}.',
    },
  },
});
