import { defineText } from '../define-text';

export const deck = defineText({ en: {}, fr: {}, mg: {} });
