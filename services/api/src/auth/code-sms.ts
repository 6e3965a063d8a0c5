import type { Language } from '@tolotra/shared';

// The code leads, so that it shows in a notification, and is the only number, so that a keyboard
// can offer it. A letter outside GSM-7 would cut a segment from 160 characters to 70.
const AFTER_CODE: Record<Language, string> = {
  fr: 'est votre code Tolotra. Ne le partagez avec personne.',
  mg: 'no kaody fanamarinana Tolotra. Aza omena olon-kafa.',
  en: 'is your Tolotra code. Do not share it with anyone.',
};

export function codeSms(code: string, language: Language): string {
  return `${code} ${AFTER_CODE[language]}`;
}
