import { defineText } from '../define-text';

export const detail = defineText({ en: {}, fr: {}, mg: {} });
