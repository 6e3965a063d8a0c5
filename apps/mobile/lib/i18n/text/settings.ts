import { defineText } from '../define-text';

export const settings = defineText({ en: {}, fr: {}, mg: {} });
