import { defineMessages } from '../defineMessages';

export const games = defineMessages({ en: {}, es: {}, fr: {} });
