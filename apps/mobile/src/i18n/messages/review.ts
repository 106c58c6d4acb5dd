import { defineMessages } from '../defineMessages';

export const review = defineMessages({ en: {}, es: {}, fr: {} });
