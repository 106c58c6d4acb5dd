import { defineMessages } from '../defineMessages';

export const city = defineMessages({ en: {}, es: {}, fr: {} });
