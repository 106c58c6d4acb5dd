import { defineMessages } from '../defineMessages';

export const ending = defineMessages({ en: {}, es: {}, fr: {} });
