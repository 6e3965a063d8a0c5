import { reply, scriptedServer, settle } from '@/test/stand-ins';
import { openAs, scoredOffers } from '@/test/offers';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { FAVOURITES_KEY, FEED_KEY, NO_FEED } from './held-offers';

const heldFeed = (cards) => ({ ...NO_FEED, cards, nextCursor: 'next', outdated: 'none' });

test('fifty pages of long offers are saved in under 1 MB, apart from the queue', async () => {
  const offers = scoredOffers(1000, { description: 'é'.repeat(4000) });
  const app = await openAs('ana');
  app.client.setQueryData(FEED_KEY, heldFeed(offers));
  app.client.setQueryData(FAVOURITES_KEY, { offers, nextCursor: null, etag: 'whole' });
  app.actions.swipe(offers[0], 'like');
  await settle();
  app.close();

  expect(Buffer.byteLength(await AsyncStorage.getItem('tolotra.cache'))).toBeLessThan(1_000_000);
  expect(await AsyncStorage.getItem('tolotra.queue')).toContain('offer-1');
  const next = await openAs('ana');
  expect(next.feed().cards[0].id).toBe('offer-2');
  // What was cut must be fetched again, not skipped.
  expect(next.feed().nextCursor).toBeNull();
  expect(next.client.getQueryData(FAVOURITES_KEY).etag).toBeUndefined();
  expect(next.favourites().length).toBeGreaterThan(20);
});

test('a card sent just before the app was killed does not come back from the older cache', async () => {
  scriptedServer.on('POST /swipes', reply(201));
  const app = await openAs('ana');
  app.client.setQueryData(FEED_KEY, heldFeed(scoredOffers(2)));
  app.actions.swipe(app.feed().cards[0], 'like');
  await settle();
  app.close();
  expect(await AsyncStorage.getItem('tolotra.cache')).toContain('offer-1');
  expect((await openAs('ana')).feed().cards.map(({ id }) => id)).toEqual(['offer-2']);
});

test('a failed refetch leaves the saved cards', async () => {
  const app = await openAs('ana');
  app.client.setQueryData(FEED_KEY, heldFeed(scoredOffers(3)));
  await app.client.prefetchQuery({
    queryKey: FEED_KEY,
    queryFn: () => Promise.reject(new Error()),
    staleTime: 0,
  });
  app.client.setQueryData(['profile'], {});
  await settle();
  app.close();
  expect((await openAs('ana')).feed().cards).toHaveLength(3);
});

test('the next user of the phone sees nothing of the last', async () => {
  const app = await openAs('ana');
  app.client.setQueryData(FEED_KEY, heldFeed(scoredOffers(3)));
  await settle();
  app.close();
  expect((await openAs('bema')).feed()).toBeUndefined();
});
