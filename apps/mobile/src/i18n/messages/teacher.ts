import { defineMessages } from '../defineMessages';

export const teacher = defineMessages({ en: {}, es: {}, fr: {} });
