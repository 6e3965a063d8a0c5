import { getLocales } from 'expo-localization';

export function readLanguageCode(): string | null {
  return getLocales()[0].languageCode;
}
