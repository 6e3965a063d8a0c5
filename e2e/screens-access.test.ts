import { describe, expect, test } from 'vitest';
import {
  type App,
  daysFromNow,
  favouriteFirst,
  offerRecord,
  openSignedIn,
  openTab,
  openTopCard,
  serverForSuite,
  SMALL_PHONE,
} from './support/index.ts';

const bare = { city: null, company: null, skills: [], description: null };
const server = serverForSuite({ offers: [offerRecord(1), offerRecord(2, bare)] });

/** Does a step, then checks the screen that it leads to. */
async function audit(app: App, step: Promise<unknown>) {
  await step;
  // A control is dimmed until a moment after it is released.
  await expect.poll(app.axeViolations).toEqual([]);
}

describe.each(['light', 'dark'] as const)('no axe violation in %s', (colorScheme) => {
  const phone = { colorScheme, size: SMALL_PHONE };

  test('the wizard', async () => {
    const app = await openSignedIn(server, { ...phone, profile: null });
    await audit(app, app.button('Use another number').tap());
    await app.button('Cancel').tap();
    const answers = [
      app.radio('New job'),
      app.checkbox('Finance'),
      app.button('excel'),
      app.radio('Toamasina'),
    ];
    for (const answer of answers) {
      await app.button('Next').tap();
      await audit(app, app.page.getByRole('alert').waitFor());
      await answer.tap();
      await app.button('Next').tap();
    }
    await audit(app, app.button('Finish').tap());
  });

  test('Detail and Favourites', async () => {
    const app = await openSignedIn(server, { ...phone, prepare: favouriteFirst(2) });
    await audit(app, openTopCard(app));
    await app.button('Like').tap();
    await openTab(app, 'Favourites');
    await audit(app, app.sees('Active'));
    await audit(app, app.button(/^Comptable 1/).tap());
    await app.button('Back').tap();
    await app.button('Remove from favourites: Comptable 1').tap();

    // An offer also expires while it is held on the phone.
    app.goOffline();
    await app.page.clock.setSystemTime(daysFromNow(61));
    await app.restart();
    await openTab(app, 'Favourites');
    await audit(app, app.sees('Expired'));
    await audit(app, app.button(/^Comptable 2/).tap());
    await app.button('Back').tap();
    await audit(app, app.button('Remove from favourites: Comptable 2').tap());
  });

  test('Profile, Settings and its dialogs', async () => {
    const app = await openSignedIn(server, phone);
    await openTab(app, 'Profile');
    await audit(app, app.radio('New job').tap());
    await openTab(app, 'Settings');
    await audit(app, app.sees('Summary time'));
    app.goOffline();
    await openTab(app, 'Feed');
    await app.page.getByTestId('deck-pass').tap();
    await openTab(app, 'Settings');
    for (const row of [/^Summary time/, /^Minimum score/, /^Sign out \+261/, /^Delete account/]) {
      await app.button(row).tap();
      await audit(app, app.page.getByRole('dialog').waitFor());
      await app.button('Cancel').tap();
    }
  });
});
