import { defineMessages } from '../defineMessages';

export const writingHub = defineMessages({ en: {}, es: {}, fr: {} });
