import { defineMessages } from '../defineMessages';

export const setPieces = defineMessages({ en: {}, es: {}, fr: {} });
