import { defineText } from '../define-text';

export const tutorial = defineText({ en: {}, fr: {}, mg: {} });
