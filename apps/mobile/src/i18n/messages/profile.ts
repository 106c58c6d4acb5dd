import { defineMessages } from '../defineMessages';

export const profile = defineMessages({ en: {}, es: {}, fr: {} });
