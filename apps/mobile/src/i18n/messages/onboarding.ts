import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({
  en: {
    welcome: {
      tagline: 'Learn Japanese from zero, on the road.',
      intro:
        'Fumi, the sign painter next door, has left you her brush and a letter you can’t read. Follow her road across Japan until you can.',
      start: 'Begin the journey',
    },
    avatar: {
      title: 'Your traveller',
      submit: 'Save and set off',
      name: 'Name',
      option: '{{part}} {{number}}',
      tabs: { hair: 'Hair', face: 'Face', outfit: 'Outfit', color: 'Colour' },
      parts: {
        hair: 'Hairstyle',
        hairColor: 'Hair colour',
        face: 'Face',
        skin: 'Skin tone',
        outfit: 'Outfit',
        color: 'Outfit colour',
      },
      nameProblem: {
        empty: 'Enter a name.',
        'too-long': 'Use {{max}} characters or fewer.',
        profane: 'Please choose a friendlier name.',
        'invalid-characters': 'This name has characters that can’t be shown.',
      },
    },
  },
  es: {
    welcome: {
      tagline: 'Aprende japonés desde cero, de viaje.',
      intro:
        'Fumi, la rotulista de al lado, te ha dejado su pincel y una carta que no sabes leer. Sigue su camino por Japón hasta que puedas.',
      start: 'Empezar el viaje',
    },
    avatar: {
      title: 'Tu personaje',
      submit: 'Guardar y partir',
      name: 'Nombre',
      option: '{{part}} {{number}}',
      tabs: { hair: 'Pelo', face: 'Cara', outfit: 'Ropa', color: 'Color' },
      parts: {
        hair: 'Peinado',
        hairColor: 'Color de pelo',
        face: 'Cara',
        skin: 'Tono de piel',
        outfit: 'Ropa',
        color: 'Color de la ropa',
      },
      nameProblem: {
        empty: 'Escribe un nombre.',
        'too-long': 'Usa {{max}} caracteres como máximo.',
        profane: 'Elige un nombre más amable.',
        'invalid-characters': 'Este nombre tiene caracteres que no se pueden mostrar.',
      },
    },
  },
  fr: {
    welcome: {
      tagline: 'Apprenez le japonais de zéro, en voyageant.',
      intro:
        'Fumi, votre voisine peintre d’enseignes, vous a laissé son pinceau et une lettre que vous ne savez pas lire. Suivez sa route à travers le Japon pour y parvenir.',
      start: 'Commencer le voyage',
    },
    avatar: {
      title: 'Votre personnage',
      submit: 'Enregistrer et partir',
      name: 'Nom',
      option: '{{part}} {{number}}',
      tabs: { hair: 'Cheveux', face: 'Visage', outfit: 'Tenue', color: 'Couleur' },
      parts: {
        hair: 'Coiffure',
        hairColor: 'Couleur des cheveux',
        face: 'Visage',
        skin: 'Teint',
        outfit: 'Tenue',
        color: 'Couleur de la tenue',
      },
      nameProblem: {
        empty: 'Saisissez un nom.',
        'too-long': 'Utilisez {{max}} caractères au maximum.',
        profane: 'Choisissez un nom plus aimable.',
        'invalid-characters': 'Ce nom contient des caractères impossibles à afficher.',
      },
    },
  },
});
