import { expect, test } from 'vitest';
import {
  type App,
  daysFromNow,
  feedOf,
  offerRecord,
  openSignedIn,
  openTab,
  openTopCard,
  serverForSuite,
} from './support/index.ts';

const OPEN = 'Open original posting';
const server = serverForSuite({
  offers: [1, 2, 3, 4].map((day) => offerRecord(day, { postedAt: daysFromNow(-day) })),
});

const breakdownOf = async ({ page }: App) =>
  (await page.getByRole('listitem').allInnerTexts()).map((line) => line.replace(/\s+/g, ' '));

test('acceptance 4: the sample offer scores 95, and the breakdown says why', async () => {
  const app = await openSignedIn(server);
  await app.sees('95 % match');
  await openTopCard(app);

  expect(await breakdownOf(app)).toEqual([
    'Sector 25 / 25',
    'Skills 35 / 35',
    'City 15 / 15',
    'Contract 15 / 15',
    'Availability 5 / 5',
    'Similar to your likes 0 / 10',
    'Total 95 / 100',
  ]);
});

test('parts that reach 105 get a line for the cap', async () => {
  const app = await openSignedIn(server, {
    async prepare(user) {
      for (const { id } of (await feedOf(user)).slice(0, 3)) {
        await user.api.post('/swipes', { offerId: id, action: 'like', createdAt: daysFromNow(0) });
      }
    },
  });
  await openTopCard(app);

  expect((await breakdownOf(app)).slice(-3)).toEqual([
    'Similar to your likes 10 / 10',
    'Capped at 100 −5',
    'Total 100 / 100',
  ]);
});

test('acceptance 9: Open original posting loads the offer’s url', async () => {
  const app = await openSignedIn(server);
  const context = app.page.context();
  await context.route('https://source.example/**', (route) => route.fulfill({ body: 'Posting' }));
  await openTopCard(app);
  const [posting] = await Promise.all([context.waitForEvent('page'), app.button(OPEN).tap()]);

  await posting.getByText('Posting').waitFor();
  expect(posting.url()).toBe('https://source.example/1');
  expect(await posting.evaluate('window.opener')).toBeNull();
});

test('the star only saves, Like closes Detail, and the recorded choice shows later', async () => {
  const app = await openSignedIn(server);
  await openTopCard(app);
  await app.button('Favourite').tap();
  await expect
    .poll(async () => (await feedOf(app.user))[0])
    .toMatchObject({ title: 'Comptable 1', favourite: true, swipe: null });

  await app.button('Like').tap();
  await app.page.getByTestId('offer-card').getByText('Comptable 2').waitFor();
  await openTab(app, 'Favourites');
  await app.button(/^Comptable 1/).tap();
  await app.sees('You liked this offer');
  expect(await app.button('Pass').count()).toBe(0);
});

test('offline after a restart, Detail, Favourites and Profile still open', async () => {
  const app = await openSignedIn(server);
  await openTopCard(app);
  await app.button('Favourite').tap();
  app.goOffline();
  await app.restart();

  await openTab(app, 'Favourites');
  await app.sees('Offline – will sync');
  await app.button(/^Comptable 1/).tap();
  await app.sees('Tenue de la comptabilité');
  await app.button(OPEN).tap();
  await app.sees('The source page could not be opened');

  await openTab(app, 'Profile');
  expect(await app.radio('Antananarivo').isChecked()).toBe(true);
  await openTab(app, 'Feed');
  await openTopCard(app);
  expect(await breakdownOf(app)).toContain('Total 95 / 100');
});
