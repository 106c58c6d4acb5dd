import { defineMessages } from '../defineMessages';

export const progress = defineMessages({ en: {}, es: {}, fr: {} });
