import { NO_ANSWER, refusal, reply, scriptedServer, settle } from '@/test/stand-ins';
import { openAs, scoredOffer, scoredOffers } from '@/test/offers';

import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { noteConnection } from '@/lib/api/connection';
import { FEED_KEY, NO_FEED } from '@/lib/offers/held-offers';
import { readSaved } from '@/lib/storage/saved-values';

import { unsentChanges } from './change-log';
import { sendChange } from './send-change';

jest.mock('./send-change', () => ({
  sendChange: jest.fn(jest.requireActual('./send-change').sendChange),
}));
const realSend = jest.requireActual('./send-change').sendChange;

const unsent = (app) => unsentChanges(app.queue.log.getState());
const swipedIds = () => scriptedServer.requestsTo('POST /swipes').map(({ body }) => body.offerId);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  sendChange.mockImplementation(realSend);
  jest.useRealTimers();
});

test('over any run of actions, losses and restarts, the server ends with what the user did', async () => {
  const step = fc.constantFrom(
    'like',
    'pass',
    'star',
    'unstar',
    'undo',
    'answer',
    'answer',
    'lose request',
    'lose reply',
    'restart',
    'wait',
  );
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 50 }),
    async (steps) => {
      await AsyncStorage.multiRemove(['tolotra.queue', 'tolotra.cache']);
      const server = { swipes: [], favourites: new Set() };
      const meant = { swipes: [], favourites: new Set() };
      let inFlight = null;
      sendChange.mockImplementation(
        (change) => new Promise((resolve, reject) => (inFlight = { change, resolve, reject })),
      );

      // The routes' rules: a repeated swipe is ignored, and an undo takes only the latest, if named.
      function arrive({ kind, offerId, action }) {
        if (kind === 'swipe' && !server.swipes.some(([id]) => id === offerId))
          server.swipes.push([offerId, action]);
        if (kind === 'undo' && server.swipes.at(-1)?.[0] === offerId) server.swipes.pop();
        if (kind === 'favourite') server.favourites.add(offerId);
        if (kind === 'unfavourite') server.favourites.delete(offerId);
      }
      function finish(fate) {
        const request = inFlight;
        inFlight = null;
        if (request && fate !== 'lose request') arrive(request.change);
        if (fate === 'answer') request?.resolve();
        else request?.reject(new Error('No answer'));
      }

      let app = await openAs('ana');
      app.client.setQueryData(FEED_KEY, { ...NO_FEED, cards: scoredOffers(50) });
      for (const name of steps) {
        const [top] = app.feed().cards;
        if (name === 'star' && !top.favourite) {
          app.actions.saveFavourite(top);
          meant.favourites.add(top.id);
        }
        if (['like', 'pass', 'star'].includes(name)) {
          const action = name === 'pass' ? 'pass' : 'like';
          app.actions.swipe(top, action);
          meant.swipes.push([top.id, action]);
        } else if (name === 'unstar' && app.favourites().length > 0) {
          meant.favourites.delete(app.favourites()[0].id);
          app.actions.removeFavourite(app.favourites()[0]);
        } else if (name === 'undo' && app.undo.getState().offer) {
          app.actions.undoSwipe();
          expect(app.feed().cards[0].id).toBe(meant.swipes.pop()[0]);
        } else if (name === 'restart') {
          app.close();
          finish('lose reply');
          app = await openAs('ana');
        } else if (name === 'wait') {
          await jest.advanceTimersByTimeAsync(60_000);
        } else if (/answer|lose/.test(name)) {
          finish(name);
        }
        await settle();
        expect(app.feed().cards).toHaveLength(50 - meant.swipes.length);
        expect(new Set(app.favourites().map(({ id }) => id))).toEqual(meant.favourites);
      }
      while (unsent(app).length > 0) {
        finish('answer');
        await jest.advanceTimersByTimeAsync(60_000);
        await settle();
      }
      app.close();
      expect(server).toEqual(meant);
    },
  );
  await fc.assert(property, { seed: 261, numRuns: 60 });
});

test.each([400, 404, 409])(
  'a change refused with %i is dropped, and the next one goes',
  async (status) => {
    scriptedServer.on('POST /swipes', ({ body }) =>
      body.offerId === 'offer-1' ? refusal(status, 'offer_not_found') : reply(201),
    );
    const app = await openAs('ana');
    for (const offer of scoredOffers(2)) app.actions.swipe(offer, 'like');
    await settle();
    expect(swipedIds()).toEqual(['offer-1', 'offer-2']);
    expect(unsent(app)).toEqual([]);
  },
);

test.each([
  ['408', refusal(408, 'internal_error')],
  ['429', refusal(429, 'too_many_requests')],
  ['503', refusal(503, 'database_unavailable')],
  ['no answer', NO_ANSWER],
  ["a Wi-Fi portal's page", { status: 200, data: '<html>', headers: {} }],
  ["a Wi-Fi portal's 404", { status: 404, data: '<html>', headers: {} }],
])('after %s the change is kept, and sent again before the next', async (_name, answer) => {
  scriptedServer.on('POST /swipes', answer);
  const app = await openAs('ana');
  for (const offer of scoredOffers(2)) app.actions.swipe(offer, 'like');
  await settle();
  expect(unsentChanges(await readSaved('queue'))).toHaveLength(2);

  scriptedServer.on('POST /swipes', reply(201));
  noteConnection(true);
  await jest.advanceTimersByTimeAsync(1000);
  await settle();
  expect(swipedIds()).toEqual(['offer-1', 'offer-1', 'offer-2']);
});

test('a 429 is waited out for as long as the server asks', async () => {
  scriptedServer.on('POST /swipes', refusal(429, 'too_many_requests', { retryAfter: 30 }));
  const app = await openAs('ana');
  app.actions.swipe(scoredOffer(1), 'like');
  await settle();
  app.actions.swipe(scoredOffer(2), 'like');
  await jest.advanceTimersByTimeAsync(29_000);
  expect(swipedIds()).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(swipedIds()).toHaveLength(2);
});

test('a swipe that was never sent is undone on the phone alone', async () => {
  const app = await openAs('ana');
  noteConnection(false);
  app.actions.swipe(scoredOffer(1), 'pass');
  app.actions.undoSwipe();
  noteConnection(true);
  await settle();
  expect([...swipedIds(), ...scriptedServer.requestsTo('DELETE /swipes/last')]).toEqual([]);
});

test("one user's unsent changes are erased when another signs in", async () => {
  const first = await openAs('ana');
  first.actions.swipe(scoredOffer(1), 'like');
  await settle();
  first.close();
  expect(unsent(await openAs('bema'))).toEqual([]);
  expect(await readSaved('queue')).toBeNull();
});

test('on slow storage, a swipe at launch comes after the saved queue', async () => {
  const before = await openAs('ana');
  before.actions.swipe(scoredOffer(1), 'like');
  await settle();
  before.close();

  const saved = await AsyncStorage.getItem('tolotra.queue');
  AsyncStorage.getItem.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 5000, saved)),
  );
  const opening = openAs('ana');
  await jest.advanceTimersByTimeAsync(5000);
  (await opening).actions.swipe(scoredOffer(2), 'pass');
  await settle();
  expect(unsentChanges(await readSaved('queue')).map(({ offerId }) => offerId)).toEqual([
    'offer-1',
    'offer-2',
  ]);
});

test('when storage cannot be read or written, the app opens and swipes are still sent', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  (await openAs('ana')).close();
  AsyncStorage.getItem
    .mockRejectedValueOnce(new Error('Row too big'))
    .mockRejectedValueOnce(new Error('Row too big'));
  const app = await openAs('ana');
  scriptedServer.on('POST /swipes', reply(201));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  app.actions.swipe(scoredOffer(1), 'like');
  await settle();
  expect(swipedIds()).toEqual(['offer-1']);
  expect(warn).toHaveBeenCalledTimes(3);
  warn.mockRestore();
});
