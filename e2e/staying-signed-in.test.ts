import { describe, expect, test } from 'vitest';
import {
  createUser,
  offerRecord,
  openApp,
  openSignedIn,
  serverForSuite,
  signInAs,
} from './support/index.ts';

const REFRESH = 'POST /auth/refresh';
const server = serverForSuite({ offers: [offerRecord(1)], env: { SMS_RESEND_SECONDS: '0' } });

const seesDeck = (page) => page.getByTestId('offer-card').waitFor();
const grantOf = async (app) => (await app.readSaved('credentials')).grant;

/** Leaves the phone as it is once its access token has run out. */
async function spoilAccessToken(app) {
  await app.page.evaluate(() => {
    const stored = JSON.parse(localStorage['tolotra.credentials']);
    stored.value.grant.accessToken = 'run-out';
    localStorage['tolotra.credentials'] = JSON.stringify(stored);
  });
  // At the next start, since a reply still on its way would save the cache again.
  await app.page.addInitScript(() => localStorage.removeItem('tolotra.cache'));
}

test('a returning user goes from the code to the deck, and later opens on it offline', async () => {
  const user = await createUser(server);
  const app = await openApp(server, { saved: { language: 'en' } });
  await signInAs(app, server, user.phone);
  await seesDeck(app.page);
  await expect.poll(() => app.readSaved('cache')).not.toBeNull();

  await app.page.addInitScript(() => {
    new MutationObserver(() => {
      window.sawSignIn ||= !!document.querySelector(
        '[data-testid^=phone-], [data-testid^=language-]',
      );
    }).observe(document, { childList: true, subtree: true });
  });
  app.goOffline();
  await app.restart();
  await seesDeck(app.page);
  expect(await app.page.evaluate('window.sawSignIn')).toBe(false);
});

describe.each(['dropRequest', 'dropReply'])('with %s', (drop) => {
  test('on refresh, the user stays signed in', async () => {
    const app = await openSignedIn(server);
    await seesDeck(app.page);
    await spoilAccessToken(app);
    await Promise.all([app[drop](REFRESH), app.restart()]);

    await expect
      .poll(async () => (await grantOf(app)).refreshToken)
      .not.toBe(app.user.refreshToken);
    await seesDeck(app.page);
    expect(app.countCalls(REFRESH)).toBe(2);
  });
});

test('a sign-in ended by the server returns to Sign-in, says why, and clears the cache', async () => {
  const app = await openSignedIn(server);
  await seesDeck(app.page);
  await server.api.post('/auth/sign-out', { refreshToken: app.user.refreshToken });
  await app.page.getByTestId('deck-like').tap();

  await app.sees('Your session has ended');
  expect([await grantOf(app), await app.readSaved('cache')]).toEqual([null, null]);

  await signInAs(app, server, app.user.phone);
  await expect
    .poll(() => app.calls.slice(app.calls.indexOf('POST /auth/verify')))
    .toContain('POST /swipes');
});

test('a second tab takes up the tokens that the first one renews', async () => {
  const app = await openSignedIn(server);
  const second = await app.page.context().newPage();
  await second.goto(server.url);
  await seesDeck(second);
  for (let renewals = 0; renewals < 2; renewals += 1) {
    const before = (await grantOf(app)).refreshToken;
    await spoilAccessToken(app);
    await app.restart();
    await expect.poll(async () => (await grantOf(app)).refreshToken).not.toBe(before);
  }

  const swipe = second.waitForRequest('**/swipes');
  await second.getByTestId('deck-like').tap();
  expect((await swipe).headers().authorization).toBe(`Bearer ${(await grantOf(app)).accessToken}`);
});

test('the rest of the app is downloaded after the first screen, and a failure can be retried', async () => {
  const user = await createUser(server);
  const app = await openApp(server, { saved: { language: 'en' } });
  await app.sees('Sign in');
  expect(await app.page.locator('script[src*=signed-in-app]').count()).toBe(0);

  await app.page.route('**/signed-in-app-*', (route) => route.abort());
  await signInAs(app, server, user.phone);
  await app.sees('The app could not load');
  expect(await app.axeViolations()).toEqual([]);
  await app.page.unrouteAll();
  await app.button('Retry').tap();
  await seesDeck(app.page);
});
