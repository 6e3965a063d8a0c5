import { defineText } from '../define-text';

export const signIn = defineText({ en: {}, fr: {}, mg: {} });
