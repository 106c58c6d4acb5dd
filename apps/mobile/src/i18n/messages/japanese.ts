import { defineMessages } from '../defineMessages';

export const japanese = defineMessages({ en: {}, es: {}, fr: {} });
