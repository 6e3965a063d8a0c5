import { expect, test } from 'vitest';
import {
  type App,
  feedOf,
  offerRecord,
  openSignedIn,
  openTab,
  serverForSuite,
  type SignedInApp,
  signInAs,
} from './support/index.ts';

const server = serverForSuite({
  offers: [offerRecord(1), offerRecord(2)],
  env: { SMS_RESEND_SECONDS: '0' },
});

const choicesOf = async ({ user }: SignedInApp) =>
  (await user.api.get('/notification-settings')).body;
const reachesSignIn = ({ page }: App) => page.getByTestId('phone-number').waitFor();

async function openSettings() {
  const app = await openSignedIn(server);
  await openTab(app, 'Settings');
  await app.radio(/^Off/).waitFor();
  return app;
}

test('acceptance 11: choosing the daily summary stores the mode, 18:00 and the token', async () => {
  const app = await openSettings();
  const tokenSent = app.page.waitForResponse('**/push-token');
  await app.radio(/^Daily summary/).tap();

  await expect
    .poll(() => choicesOf(app))
    .toMatchObject({ mode: 'daily', dailyTime: '18:00', minScore: 70 });
  expect((await tokenSent).ok()).toBe(true);
  expect((await tokenSent).request().postDataJSON().token).toBe(await app.readSaved('push-token'));
  await app.sees('no notification reaches this phone');
});

test('after a new sign-in, the token is sent again without a visit to Settings', async () => {
  const app = await openSettings();
  await app.radio(/^Instant alerts/).tap();
  await expect.poll(async () => (await choicesOf(app)).mode).toBe('instant');
  await app.button(/^Sign out \+261/).tap();
  await reachesSignIn(app);
  const tokenSent = app.page.waitForResponse('**/push-token');
  await signInAs(app, server, app.user.phone);

  expect((await tokenSent).ok()).toBe(true);
});

test('the time and the minimum score are saved, and a failed save keeps the dialog', async () => {
  const app = await openSettings();
  await app.button('Summary time 18:00').tap();
  await app.button('Hour: increase').tap();
  await app.button('Minutes: decrease').tap();
  void app.dropRequest('PUT /notification-settings');
  await app.button('Save').tap();
  await app.sees('The change was not saved.');
  await app.button('Save').tap();
  await app.button('Summary time 19:55').waitFor();

  await app.button('Minimum score for alerts 70 %').tap();
  await app.button('Score: increase').tap();
  await app.button('Save').tap();
  await app.button('Minimum score for alerts 75 %').waitFor();
  expect(await choicesOf(app)).toMatchObject({ mode: 'off', dailyTime: '19:55', minScore: 75 });
});

test('acceptance 12: choosing Malagasy switches the labels at once, and not the offers', async () => {
  const app = await openSignedIn(server, { language: 'fr' });
  const card = app.page.getByTestId('offer-card');
  await card.getByText('95 % compatible').waitFor();
  const title = await card.getByText(/^Comptable/).innerText();
  await openTab(app, 'Réglages');
  await app.radio('Malagasy').tap();

  await app.sees('Hamafa ny kaonty');
  await openTab(app, 'Tolotra');
  await card.getByText('95 % mifanaraka').waitFor();
  await card.getByText(title).waitFor();
  await expect.poll(async () => (await app.user.api.get('/account')).body.language).toBe('mg');
});

test('sign-out warns of unsent swipes, and sends them first once it can', async () => {
  const app = await openSignedIn(server);
  const offers = await feedOf(app.user);
  await app.page.getByTestId('offer-card').waitFor();
  app.goOffline();
  await app.page.getByTestId('deck-pass').tap();
  await openTab(app, 'Settings');
  await app.button(/^Sign out \+261/).tap();
  await app.sees(/^1 change .* will be lost/);
  await app.button('Cancel').tap();

  app.goOnline();
  await app.button(/^Sign out \+261/).tap();
  await reachesSignIn(app);
  await signInAs(app, server, app.user.phone);
  await app.page.getByTestId('offer-card').getByText(offers[1].title).waitFor();
});

test('signing out anyway leaves nothing of the user on the phone', async () => {
  const app = await openSignedIn(server);
  await app.page.getByTestId('offer-card').waitFor();
  app.goOffline();
  await app.page.getByTestId('deck-favourite').tap();
  await openTab(app, 'Settings');
  await app.button(/^Sign out \+261/).tap();
  await app.button('Sign out anyway').tap();
  await reachesSignIn(app);

  const saved = () => Promise.all(['account', 'queue', 'cache', 'language'].map(app.readSaved));
  await expect.poll(saved).toEqual([null, null, null, 'en']);
});

test('deleting the account asks first, and the number then starts afresh', async () => {
  const app = await openSettings();
  await app.button(/^Delete account/).tap();
  await app.button('Cancel').tap();
  expect(app.countCalls('DELETE /account')).toBe(0);

  await app.button(/^Delete account/).tap();
  void app.dropRequest('DELETE /account');
  await app.button('Delete for good').tap();
  await app.sees('The deletion was not confirmed.');
  await app.button('Delete for good').tap();
  await reachesSignIn(app);
  expect((await app.user.api.get('/account')).status).toBe(401);

  await signInAs(app, server, app.user.phone);
  await app.sees('Step 1 of 5');
});
