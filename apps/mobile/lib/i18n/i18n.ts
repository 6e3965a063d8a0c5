import './plural-rules';

import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@tolotra/shared';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { textIn } from './translations';

if (Platform.OS === 'web') {
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
}

void i18next.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: textIn(language) }]),
  ),
  initAsync: false,
  // Text goes into <Text>, never into HTML.
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
