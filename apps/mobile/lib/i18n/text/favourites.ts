import { defineText } from '../define-text';

export const favourites = defineText({ en: {}, fr: {}, mg: {} });
