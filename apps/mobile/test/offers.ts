import { beginSession, useSession } from '@/lib/auth/session';
import { FAVOURITES_KEY, FEED_KEY } from '@/lib/offers/held-offers';
import { offerActions } from '@/lib/offers/use-offer-actions';
import { openUserData } from '@/lib/offers/user-data';

import { reply, scriptedServer, signInOf } from './stand-ins';

export const scoredOffer = (number, fields = {}) => ({
  id: `offer-${number}`,
  title: `Comptable ${number}`,
  company: 'Société Exemple',
  city: 'Antananarivo',
  remote: false,
  contractType: 'cdd',
  sector: 'finance',
  skills: ['excel', 'sage'],
  description: 'Tenue de la comptabilité.',
  url: `https://source.example/${number}`,
  postedAt: new Date().toISOString(),
  expiresAt: null,
  status: 'active',
  source: { id: 'source', name: 'source.example', homeUrl: 'https://source.example' },
  score: 95,
  breakdown: { sector: 25, skills: 35, city: 15, contract: 15, availability: 5, likes: 0 },
  swipe: null,
  favourite: false,
  ...fields,
});

export const scoredOffers = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) => scoredOffer(index + 1, fields));

export const serveFeed = (items, nextCursor = null) =>
  scriptedServer.on('GET /feed', reply(200, { items, nextCursor }));

const opened = [];
afterEach(() => opened.splice(0).forEach((data) => data.close()));

/** Opens what the app holds for this user, as each start does. */
export async function openAs(userId) {
  if (useSession.getState().account?.id !== userId) await beginSession(signInOf(userId), 'en');
  const data = await openUserData(userId);
  opened.push(data);
  return {
    ...data,
    actions: offerActions(data),
    feed: () => data.client.getQueryData(FEED_KEY),
    favourites: () => data.client.getQueryData(FAVOURITES_KEY)?.offers ?? [],
  };
}
