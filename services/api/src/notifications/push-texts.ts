import type { Language } from '@tolotra/shared';

export interface PushText {
  title: string;
  body: string;
}

interface PushWording {
  alertTitle: (score: number) => string;
  oneNewOffer: string;
  newOffers: (count: number) => string;
}

const WORDING: Record<Language, PushWording> = {
  fr: {
    alertTitle: (score) => `Nouvelle offre, compatible à ${score} %`,
    oneNewOffer: '1 nouvelle offre correspond à votre profil',
    newOffers: (count) => `${count} nouvelles offres correspondent à votre profil`,
  },
  mg: {
    alertTitle: (score) => `Tolotr’asa vaovao, mifanaraka ${score} %`,
    oneNewOffer: 'Tolotr’asa vaovao 1 no mifanaraka amin’ny mombamomba anao',
    newOffers: (count) => `Tolotr’asa vaovao ${count} no mifanaraka amin’ny mombamomba anao`,
  },
  en: {
    alertTitle: (score) => `New offer, ${score} % match`,
    oneNewOffer: '1 new offer matches your profile',
    newOffers: (count) => `${count} new offers match your profile`,
  },
};

export function alertText(language: Language, offerTitle: string, score: number): PushText {
  return { title: WORDING[language].alertTitle(score), body: offerTitle };
}

export function summaryText(language: Language, count: number): PushText {
  const { oneNewOffer, newOffers } = WORDING[language];
  return { title: 'Tolotra', body: count === 1 ? oneNewOffer : newOffers(count) };
}
