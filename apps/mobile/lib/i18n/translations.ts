import type { Language } from '@tolotra/shared';

import { common } from './text/common';
import { deck } from './text/deck';
import { detail } from './text/detail';
import { favourites } from './text/favourites';
import { offer } from './text/offer';
import { profile } from './text/profile';
import { settings } from './text/settings';
import { signIn } from './text/sign-in';
import { tutorial } from './text/tutorial';

const FEATURES = { common, deck, detail, favourites, offer, profile, settings, signIn, tutorial };

type EnglishText = { [Feature in keyof typeof FEATURES]: (typeof FEATURES)[Feature]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishText };
  }
}

/** Each language in its own words. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  fr: 'Français',
  mg: 'Malagasy',
  en: 'English',
};

export function textIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(FEATURES).map(([name, text]) => [name, text[language]]));
}
