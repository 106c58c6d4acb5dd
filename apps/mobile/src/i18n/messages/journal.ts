import { defineMessages } from '../defineMessages';

export const journal = defineMessages({ en: {}, es: {}, fr: {} });
