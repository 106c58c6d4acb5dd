import { defineMessages } from '../defineMessages';

export const dialogue = defineMessages({ en: {}, es: {}, fr: {} });
