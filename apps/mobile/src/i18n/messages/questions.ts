import { defineMessages } from '../defineMessages';

export const questions = defineMessages({ en: {}, es: {}, fr: {} });
