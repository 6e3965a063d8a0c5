import { expect, test } from 'vitest';
import {
  type App,
  daysFromNow,
  favouriteFirst,
  offerRecord,
  openSignedIn,
  openTab,
  openTopCard,
  serverForSuite,
  type SignedInApp,
} from './support/index.ts';

const server = serverForSuite({
  offers: Array.from({ length: 60 }, (_, index) =>
    offerRecord(index + 1, { postedAt: daysFromNow(-1 - index / 10) }),
  ),
});

const rows = (app: App) => app.button(/^Comptable \d+/);
const listed = async (app: App) =>
  (await rows(app).allInnerTexts()).map((text) => Number(/Comptable (\d+)/.exec(text)?.[1]));
const stored = async ({ user }: SignedInApp) =>
  (await user.api.get('/favourites')).body.items.map((offer: { externalId: string }) =>
    Number(offer.externalId),
  );

async function openFavourites(count: number) {
  const app = await openSignedIn(server, { prepare: favouriteFirst(count) });
  await openTab(app, 'Favourites');
  await rows(app).first().waitFor();
  return app;
}

test('acceptance 7: an offer starred in Detail is listed first in Favourites', async () => {
  const app = await openSignedIn(server, { prepare: favouriteFirst(2) });
  for (const title of ['Comptable 2', 'Comptable 3']) {
    await app.page.getByTestId('deck-pass').tap();
    await app.page.getByTestId('offer-card').getByText(title).waitFor();
  }
  await openTopCard(app);
  await app.button('Favourite').tap();
  await openTab(app, 'Favourites');

  await expect.poll(() => listed(app)).toEqual([3, 2, 1]);
  await expect.poll(() => stored(app)).toEqual([3, 2, 1]);
});

test('acceptance 8: an expired favourite is marked, and its posting cannot be opened', async () => {
  const closing = offerRecord('closing', { title: 'Caissier', postedAt: daysFromNow(-0.5) });
  await server.ingest([closing]);
  const app = await openSignedIn(server, { prepare: favouriteFirst(1) });
  await server.ingest([{ ...closing, expiresAt: daysFromNow(-0.1) }]);
  await openTab(app, 'Favourites');
  await app.button(/^Caissier.*Expired$/).tap();

  await app.sees('No longer available');
  expect(await app.button('Open original posting').isDisabled()).toBe(true);
});

test('a swipe removes a favourite, and Undo puts it back in its place', async () => {
  const app = await openFavourites(3);
  await app.drag(rows(app).nth(0), { dx: -50 });
  await app.drag(rows(app).nth(1), { dx: -150 });
  await expect.poll(() => stored(app)).toEqual([3, 1]);
  expect(await listed(app)).toEqual([3, 1]);

  await app.button('Undo').tap();
  await expect.poll(() => stored(app)).toEqual([3, 2, 1]);
  expect(await listed(app)).toEqual([3, 2, 1]);
});

test('the star removes a favourite without the gesture, down to the empty state', async () => {
  const app = await openFavourites(1);
  await app.button('Remove from favourites: Comptable 1').tap();

  await app.sees('Tap ☆ on an offer to keep it here');
  await expect.poll(() => stored(app)).toEqual([]);
});

test('a long list scrolls on to its last page, and keeps its place under Detail', async () => {
  const app = await openFavourites(55);
  await app.drag(rows(app).nth(3), { dy: -300 });
  await expect.poll(async () => (await rows(app).first().boundingBox())?.y).toBeLessThan(0);
  const oldest = app.button(/^Comptable 1 /);
  await expect
    .poll(async () => {
      await rows(app).last().scrollIntoViewIfNeeded();
      return oldest.count();
    })
    .toBe(1);

  await oldest.tap();
  await app.sees('Why this match');
  await app.page.goBack();
  await oldest.waitFor();
  expect((await oldest.boundingBox())?.y).toBeLessThan(740);

  await openTab(app, 'Settings');
  await app.sees('Summary time');
  await openTab(app, 'Favourites');
  const rowsInView = () =>
    rows(app).evaluateAll(
      (all) => all.filter((row) => Math.abs(row.getBoundingClientRect().top - 350) < 300).length,
    );
  await expect.poll(rowsInView).toBeGreaterThan(2);
});

test('returning to an unchanged list downloads nothing', async () => {
  const app = await openSignedIn(server, { prepare: favouriteFirst(2) });
  await expect.poll(async () => (await app.readSaved('cache'))?.queries.favourites).toBeDefined();
  const reply = app.page.waitForResponse('**/favourites?*');
  await openTab(app, 'Favourites');
  expect((await reply).status()).toBe(304);
  await expect
    .poll(() =>
      app.page
        .getByText(/% match/)
        .filter({ visible: true })
        .count(),
    )
    .toBe(2);
});
