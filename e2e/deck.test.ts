import { describe, expect, test } from 'vitest';
import {
  expectOnTop,
  offersInOrder,
  swipeLeft,
  swipeRight,
  topCard,
  watchSwipes,
} from './support/deck-steps.ts';
import { openSignedIn, serverForSuite } from './support/index.ts';

const server = serverForSuite({ offers: offersInOrder(45) });

async function openDeck(options = {}) {
  const app = await openSignedIn(server, options);
  await expectOnTop(app, 1);
  const press = (name) => app.page.getByTestId(`deck-${name}`).click();
  return { ...app, swipes: await watchSwipes(app.user), pressButton: press };
}

test('acceptance 5: a right swipe is stored as a like, and stays swiped after a restart', async () => {
  const app = await openDeck();
  await swipeRight(app);
  await expect.poll(app.swipes).toEqual(['1 like']);
  await app.restart();
  await expectOnTop(app, 2);
  expect(app.countCalls('GET /feed')).toBe(1);
});

test('acceptance 6: Undo brings the card back, and is disabled after the next swipe', async () => {
  const app = await openDeck();
  const undo = app.page.getByTestId('deck-undo');
  expect(await undo.isDisabled()).toBe(true);
  await swipeLeft(app);
  await expect.poll(app.swipes).toEqual(['1 pass']);
  await undo.click();
  await expectOnTop(app, 1);
  await expect.poll(app.swipes).toEqual([]);

  await swipeRight(app);
  await expect.poll(app.swipes).toEqual(['1 like']);
  expect(await undo.getAttribute('aria-disabled')).toBe('true');
  await app.pressButton('pass');
  await undo.click();
  await expectOnTop(app, 2);
});

test('acceptance 10: three swipes made offline show the banner, and sync on reconnecting', async () => {
  const app = await openDeck();
  app.goOffline();
  for (const [index, swipe] of [swipeRight, swipeLeft, swipeRight].entries()) {
    await swipe(app);
    await expectOnTop(app, index + 2);
  }
  await app.sees('Offline – will sync');
  await app.restart();
  await app.restart();
  await expectOnTop(app, 4);
  expect(await app.swipes()).toEqual([]);

  app.goOnline();
  await expect.poll(app.swipes).toEqual(['1 like', '2 pass', '3 like']);
  await app.page.getByText('Offline – will sync').waitFor({ state: 'hidden' });
});

test.each(['POST /swipes', 'DELETE /swipes/last'])(
  'Undo removes exactly its own swipe when the reply to %s is lost',
  async (call) => {
    const app = await openDeck();
    await app.pressButton('like');
    await expect.poll(app.swipes).toEqual(['1 like']);
    const lost = app.dropReply(call);
    await app.pressButton('pass');
    await app.pressButton('undo');
    await lost;
    await expectOnTop(app, 2);
    await expect.poll(() => app.readSaved('queue')).toMatchObject({ sentThrough: 3 });
    expect(await app.swipes()).toEqual(['1 like']);
  },
);

test('the star saves, likes and advances, and Undo keeps the favourite', async () => {
  const app = await openDeck();
  await app.pressButton('favourite');
  await expect.poll(app.swipes).toEqual(['1 like']);
  await app.pressButton('undo');
  await expect.poll(app.swipes).toEqual([]);
  expect((await app.user.api.get('/favourites')).body.items).toMatchObject([{ externalId: '1' }]);
});

describe('touch', () => {
  test('a drag that comes back does nothing, and a 3 px touch opens Detail', async () => {
    const app = await openDeck();
    const finger = await app.press(topCard(app));
    await finger.moveTo({ dx: 40 });
    await finger.moveTo({ dx: 0 });
    await finger.release();
    await expectOnTop(app, 1);
    await app.drag(topCard(app), { dx: 3, moves: 2 });
    await app.sees('Why this match');
    expect(app.countCalls('POST /swipes')).toBe(0);
  });

  test('a double tap on a button, or a tap during a drag, decides nothing unseen', async () => {
    const app = await openDeck();
    const pass = app.page.getByTestId('deck-pass');
    await pass.evaluate((button) => [button.click(), button.click()]);
    await expectOnTop(app, 2);
    const finger = await app.press(topCard(app));
    await finger.moveTo({ dx: 150 });
    await pass.evaluate((button) => button.click());
    await finger.release();
    await expectOnTop(app, 3);
    await expect.poll(app.swipes).toEqual(['1 pass', '2 like']);
  });
});

describe('paging', () => {
  test('45 offers are each seen once, in order, while likes move the scores', async () => {
    const app = await openDeck({ reducedMotion: true });
    const meant = [];
    for (let number = 1; number <= 45; number += 1) {
      await expectOnTop(app, number);
      const action = number % 3 === 0 ? 'like' : 'pass';
      await app.pressButton(action);
      meant.push(`${number} ${action}`);
    }
    await app.sees('No new offers for your criteria');
    expect(await app.swipes()).toEqual(meant);
    expect(await app.axeViolations()).toEqual([]);
    await app.button('Widen my criteria').click();
    await app.page.getByRole('heading', { name: 'Profile' }).waitFor();
  });

  test('a late page shows as loading, a failed one offers Retry, and offline is neither', async () => {
    const app = await openDeck({ reducedMotion: true });
    const { user } = app;
    const cache = await app.readSaved('cache');
    cache.queries.feed.cards.length = 1;
    cache.queries.feed.nextCursor = null;
    await app.page.evaluate(
      (value) => (localStorage['tolotra.cache'] = JSON.stringify({ version: 1, value })),
      cache,
    );
    const held = [];
    await app.page.route('**/feed?*', (route) => void held.push(route));
    await app.restart();
    await expectOnTop(app, 1);
    await app.pressButton('pass');
    await app.sees('Finding offers for you…');

    await expect.poll(() => held.length).toBe(1);
    await held.pop().fulfill({ status: 503, headers: { 'x-tolotra-api': '1' }, json: {} });
    await app.sees('Offers could not be loaded');
    await app.page.unroute('**/feed?*');
    app.goOffline();
    await app.button('Retry').click();
    await app.sees('You have seen all the saved offers');
    app.goOnline();
    await expectOnTop(app, 2);
    expect((await user.api.get('/feed')).body.items[0].externalId).toBe('2');
  });
});

test.each(['light', 'dark'])(
  'the deck has no axe violation in %s, online or offline',
  async (colorScheme) => {
    const app = await openDeck({ colorScheme, reducedMotion: true });
    expect(await app.axeViolations()).toEqual([]);
    app.goOffline();
    await app.pressButton('pass');
    await app.sees('Offline – will sync');
    expect(await app.axeViolations()).toEqual([]);
  },
);
