import { defineMessages } from '../defineMessages';

export const writing = defineMessages({ en: {}, es: {}, fr: {} });
