import { defineMessages } from '../defineMessages';

export const map = defineMessages({ en: {}, es: {}, fr: {} });
