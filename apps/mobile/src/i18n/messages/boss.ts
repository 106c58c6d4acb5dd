import { defineMessages } from '../defineMessages';

export const boss = defineMessages({ en: {}, es: {}, fr: {} });
