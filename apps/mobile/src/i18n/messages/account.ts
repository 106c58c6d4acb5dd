import { defineMessages } from '../defineMessages';

export const account = defineMessages({
  en: {
    title: 'Account',
    benefits: 'Keep your progress in the cloud and post your scores.',
    sessionExpired: 'You were signed out. Your progress is safe on this device.',
    downloaded: 'Progress loaded from the cloud',
    unavailable: {
      title: 'Accounts are unavailable',
      message:
        'This version has no cloud save or leaderboard. Your progress is saved on this device.',
    },
    fields: {
      email: { label: 'Email', problem: 'Enter an email address, like name@example.com.' },
      password: { label: 'Password', problem: 'Enter your password.' },
      newPassword: {
        label: 'Choose a password',
        note: 'At least {{min}} characters.',
        problem: 'Use {{min}} to {{max}} characters.',
      },
      code: { label: 'Code', problem: 'Enter the {{length}} digits from the email.' },
    },
    failure: {
      offline: 'No connection. Check your network and try again.',
      rateLimited: 'Too many tries. Wait a while and try again.',
      server: 'Something went wrong on our side. Try again soon.',
    },
    signIn: {
      title: 'Sign in',
      restoreIntro: 'Sign in to bring your journey to this device.',
      refused: 'Wrong email or password.',
      forgotPassword: 'Forgot your password?',
    },
    signOut: { action: 'Sign out', done: 'Signed out. Your progress stays on this device.' },
    register: {
      title: 'Create an account',
      intro:
        'Your progress will be saved in the cloud. Scores that you post show the name {{displayName}}, never your email.',
      submit: 'Create account',
      emailTaken: 'This email already has an account. Go back to sign in.',
    },
    forgotPassword: {
      title: 'Forgotten password',
      intro: 'We’ll email you a code to set a new password.',
      submit: 'Send the code',
      unavailable: 'Password reset is unavailable at the moment.',
    },
    resetPassword: {
      title: 'Check your email',
      intro: 'If {{email}} has an account, a code is on its way.',
      submit: 'Set password and sign in',
      resend: 'Get a new code',
      wrongCode: 'That code is wrong or has expired.',
      done: 'Password changed',
    },
    deleteAccount: {
      title: 'Delete account',
      intro:
        'This deletes your account, your cloud save and your leaderboard scores for good. The progress on this device stays.',
      submit: 'Delete my account',
      wrongPassword: 'Wrong password.',
      done: 'Account deleted',
    },
    restore: {
      action: 'I already have an account',
      signedInAs: 'Signed in as {{email}}',
      inProgress: 'Looking for your cloud save…',
      startNew: 'Start a new journey',
    },
  },
  es: {
    title: 'Cuenta',
    benefits: 'Guarda tu progreso en la nube y publica tus puntuaciones.',
    sessionExpired: 'Tu sesión se ha cerrado. Tu progreso sigue en este dispositivo.',
    downloaded: 'Progreso cargado desde la nube',
    unavailable: {
      title: 'Las cuentas no están disponibles',
      message:
        'Esta versión no tiene nube ni clasificación. Tu progreso se guarda en este dispositivo.',
    },
    fields: {
      email: {
        label: 'Correo electrónico',
        problem: 'Escribe un correo, como nombre@example.com.',
      },
      password: { label: 'Contraseña', problem: 'Escribe tu contraseña.' },
      newPassword: {
        label: 'Elige una contraseña',
        note: 'Al menos {{min}} caracteres.',
        problem: 'Usa entre {{min}} y {{max}} caracteres.',
      },
      code: { label: 'Código', problem: 'Escribe los {{length}} dígitos del correo.' },
    },
    failure: {
      offline: 'Sin conexión. Comprueba la red y vuelve a intentarlo.',
      rateLimited: 'Demasiados intentos. Espera un rato y vuelve a intentarlo.',
      server: 'Algo ha fallado por nuestra parte. Inténtalo más tarde.',
    },
    signIn: {
      title: 'Iniciar sesión',
      restoreIntro: 'Inicia sesión para traer tu viaje a este dispositivo.',
      refused: 'Correo o contraseña incorrectos.',
      forgotPassword: '¿Has olvidado tu contraseña?',
    },
    signOut: {
      action: 'Cerrar sesión',
      done: 'Sesión cerrada. Tu progreso sigue en este dispositivo.',
    },
    register: {
      title: 'Crear una cuenta',
      intro:
        'Tu progreso se guardará en la nube. Las puntuaciones que publiques mostrarán el nombre {{displayName}}, nunca tu correo.',
      submit: 'Crear cuenta',
      emailTaken: 'Este correo ya tiene una cuenta. Vuelve atrás para iniciar sesión.',
    },
    forgotPassword: {
      title: 'Contraseña olvidada',
      intro: 'Te enviaremos un código para elegir una contraseña nueva.',
      submit: 'Enviar el código',
      unavailable: 'Ahora mismo no se puede restablecer la contraseña.',
    },
    resetPassword: {
      title: 'Revisa tu correo',
      intro: 'Si {{email}} tiene una cuenta, el código está en camino.',
      submit: 'Guardar e iniciar sesión',
      resend: 'Pedir otro código',
      wrongCode: 'El código es incorrecto o ha caducado.',
      done: 'Contraseña cambiada',
    },
    deleteAccount: {
      title: 'Eliminar la cuenta',
      intro:
        'Tu cuenta, tu partida en la nube y tus puntuaciones de la clasificación se eliminarán para siempre. El progreso de este dispositivo se conserva.',
      submit: 'Eliminar mi cuenta',
      wrongPassword: 'Contraseña incorrecta.',
      done: 'Cuenta eliminada',
    },
    restore: {
      action: 'Ya tengo una cuenta',
      signedInAs: 'Sesión iniciada: {{email}}',
      inProgress: 'Buscando tu partida en la nube…',
      startNew: 'Empezar un viaje nuevo',
    },
  },
  fr: {
    title: 'Compte',
    benefits: 'Gardez votre progression dans le cloud et publiez vos scores.',
    sessionExpired: 'Votre session a pris fin. Votre progression reste sur cet appareil.',
    downloaded: 'Progression chargée depuis le cloud',
    unavailable: {
      title: 'Les comptes sont indisponibles',
      message:
        'Cette version n’a ni sauvegarde cloud ni classement. Votre progression reste sur cet appareil.',
    },
    fields: {
      email: { label: 'E-mail', problem: 'Saisissez une adresse, comme nom@example.com.' },
      password: { label: 'Mot de passe', problem: 'Saisissez votre mot de passe.' },
      newPassword: {
        label: 'Choisissez un mot de passe',
        note: 'Au moins {{min}} caractères.',
        problem: 'Utilisez de {{min}} à {{max}} caractères.',
      },
      code: { label: 'Code', problem: 'Saisissez les {{length}} chiffres reçus par e-mail.' },
    },
    failure: {
      offline: 'Pas de connexion. Vérifiez le réseau et réessayez.',
      rateLimited: 'Trop de tentatives. Patientez un moment et réessayez.',
      server: 'Un problème est survenu de notre côté. Réessayez bientôt.',
    },
    signIn: {
      title: 'Se connecter',
      restoreIntro: 'Connectez-vous pour retrouver votre voyage sur cet appareil.',
      refused: 'E-mail ou mot de passe incorrect.',
      forgotPassword: 'Mot de passe oublié ?',
    },
    signOut: {
      action: 'Se déconnecter',
      done: 'Session fermée. Votre progression reste sur cet appareil.',
    },
    register: {
      title: 'Créer un compte',
      intro:
        'Votre progression sera sauvegardée dans le cloud. Vos scores publiés afficheront le nom {{displayName}}, jamais votre e-mail.',
      submit: 'Créer le compte',
      emailTaken: 'Un compte utilise déjà cet e-mail. Revenez en arrière pour vous connecter.',
    },
    forgotPassword: {
      title: 'Mot de passe oublié',
      intro: 'Nous vous enverrons un code pour choisir un nouveau mot de passe.',
      submit: 'Envoyer le code',
      unavailable: 'La réinitialisation du mot de passe est indisponible pour le moment.',
    },
    resetPassword: {
      title: 'Consultez vos e-mails',
      intro: 'Si {{email}} correspond à un compte, un code est en route.',
      submit: 'Enregistrer et se connecter',
      resend: 'Demander un autre code',
      wrongCode: 'Ce code est incorrect ou a expiré.',
      done: 'Mot de passe modifié',
    },
    deleteAccount: {
      title: 'Supprimer le compte',
      intro:
        'Votre compte, votre sauvegarde cloud et vos scores du classement seront supprimés définitivement. La progression de cet appareil est conservée.',
      submit: 'Supprimer mon compte',
      wrongPassword: 'Mot de passe incorrect.',
      done: 'Compte supprimé',
    },
    restore: {
      action: 'J’ai déjà un compte',
      signedInAs: 'Compte connecté : {{email}}',
      inProgress: 'Recherche de votre sauvegarde cloud…',
      startNew: 'Commencer un nouveau voyage',
    },
  },
});
