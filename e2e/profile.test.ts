import { expect, test } from 'vitest';
import {
  type App,
  daysFromNow,
  feedOf,
  offerRecord,
  openSignedIn,
  openTab,
  serverForSuite,
} from './support/index.ts';

const server = serverForSuite({
  offers: [
    offerRecord(1, { city: 'Toamasina', title: 'Comptable du port' }),
    offerRecord(2, { city: 'Toamasina', title: 'Comptable de la côte', postedAt: daysFromNow(-2) }),
    offerRecord(3, { title: 'Comptable de la capitale' }),
  ],
});

const topCardShows = ({ page }: App, text: string) =>
  page.getByTestId('offer-card').getByText(text).waitFor();

test('saving the profile recomputes the feed and keeps past swipes, even unsent ones', async () => {
  const app = await openSignedIn(server, { profile: { city: 'Toamasina' } });
  await topCardShows(app, 'Comptable du port');
  app.goOffline();
  await app.page.getByTestId('deck-pass').tap();
  await topCardShows(app, 'Comptable de la côte');

  await openTab(app, 'Profile');
  await app.radio('Antananarivo').tap();
  await app.button('Save').tap();
  await app.sees('Your profile was not saved. No connection.');
  expect(await app.radio('Antananarivo').isChecked()).toBe(true);
  app.goOnline();
  await app.button('Save').tap();

  await topCardShows(app, 'Comptable de la capitale');
  await topCardShows(app, '95 % match');
  await app.page.getByTestId('deck-pass').tap();
  await topCardShows(app, 'Comptable de la côte');
  await topCardShows(app, '80 % match');
  await expect.poll(async () => (await feedOf(app.user)).length).toBe(1);
});

test('Save scrolls to a question left with no answer, and sends nothing', async () => {
  const app = await openSignedIn(server);
  await openTab(app, 'Profile');
  await app.checkbox(/^CDD/).tap();
  await app.radio('New job').tap();
  await app.button('Save').tap();

  const error = app.page.getByText('Choose at least one contract type.');
  await expect.poll(async () => (await error.boundingBox())?.y).toBeLessThan(500);
  expect(app.countCalls('PUT /profile')).toBe(0);
});
