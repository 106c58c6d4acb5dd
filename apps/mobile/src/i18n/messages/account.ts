import { defineMessages } from '../defineMessages';

export const account = defineMessages({ en: {}, es: {}, fr: {} });
