import { defineText } from '../define-text';

export const profile = defineText({ en: {}, fr: {}, mg: {} });
