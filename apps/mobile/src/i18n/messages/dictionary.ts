import { defineMessages } from '../defineMessages';

export const dictionary = defineMessages({ en: {}, es: {}, fr: {} });
