import { defineMessages } from '../defineMessages';

export const lesson = defineMessages({ en: {}, es: {}, fr: {} });
