import { describe, expect, test } from 'vitest';
import {
  expectOnTop,
  offersInOrder,
  swipeLeft,
  swipeRight,
  topCard,
  watchSwipes,
} from './support/deck-steps.ts';
import { openApp, openSignedIn, serverForSuite } from './support/index.ts';
import {
  finger,
  opacityOf,
  openTutorial,
  paintedHand,
  takeClock,
} from './support/tutorial-steps.ts';

const server = serverForSuite({ offers: offersInOrder(3) });
const WHOLE_HAND_PIXELS = 2000;

const doneOnServer = async (app) => (await app.user.api.get('/account')).body.tutorialDone;

/** How many animation frames the page asks for while the test's clock runs for a second. */
async function framesAsked(app, advance) {
  await advance(1000);
  await app.page.evaluate(() => {
    const ask = window.requestAnimationFrame;
    window.asked = 0;
    window.requestAnimationFrame = (callback) => ((window.asked += 1), ask(callback));
  });
  await advance(1000);
  return app.page.evaluate(() => window.asked);
}

describe('the show', () => {
  test.each(['light', 'dark'])(
    'in %s, the finger is painted over the card as it goes right, goes left and taps',
    async (colorScheme) => {
      const app = await openTutorial(server, { colorScheme });
      await expectOnTop(app, 1);
      const advance = await takeClock(app);
      const restingX = (await topCard(app).boundingBox()).x;

      const moves = [];
      for (const lesson of ['like', 'pass', 'detail']) {
        await advance(720);
        const pressed = await paintedHand(app);
        await advance(1080);
        const held = await paintedHand(app);
        const card = await topCard(app).boundingBox();
        expect(Math.min(pressed.pixels, held.pixels)).toBeGreaterThan(WHOLE_HAND_PIXELS);
        expect(held.x).toBeGreaterThan(card.x);
        expect(held.x).toBeLessThan(card.x + card.width);
        expect(await opacityOf(app, `tutorial-caption-${lesson}`)).toBe(1);
        moves.push({
          hand: held.x - pressed.x,
          card: card.x - restingX,
          glimpse: await opacityOf(app, 'tutorial-glimpse'),
        });
        await advance(1200);
      }
      const [right, left, tap] = moves;
      expect(Math.min(right.hand, right.card, -left.hand, -left.card)).toBeGreaterThan(60);
      expect([right.glimpse, left.glimpse, tap.glimpse, tap.card]).toEqual([0, 0, 1, 0]);
    },
  );

  test('the pixel check sees no finger once it is put beneath the card', async () => {
    const app = await openTutorial(server, { reducedMotion: true });
    expect((await paintedHand(app)).pixels).toBeGreaterThan(WHOLE_HAND_PIXELS);
    await app.page
      .getByTestId('tutorial-finger-layer')
      .evaluate((layer) => (layer.style.zIndex = '0'));
    expect((await paintedHand(app)).pixels).toBe(0);
  });

  test('it stops on another tab, and leaves nothing running once dismissed', async () => {
    const app = await openTutorial(server);
    const advance = await takeClock(app);
    const tap = (control) => control.dispatchEvent('click');
    expect(await framesAsked(app, advance)).toBeGreaterThan(30);
    await tap(app.page.getByRole('tab', { name: 'Settings' }));
    expect(await framesAsked(app, advance)).toBe(0);
    await tap(app.page.getByRole('tab', { name: 'Feed' }));
    expect(await framesAsked(app, advance)).toBeGreaterThan(30);
    await tap(app.button('Got it'));
    expect(await framesAsked(app, advance)).toBe(0);
  });

  test('with no card it plays on an example', async () => {
    const app = await openTutorial(server, {
      profile: {
        sectors: ['health'],
        skills: ['soins'],
        city: 'Toliara',
        contractTypes: ['mission'],
      },
    });
    await topCard(app).getByText('Example', { exact: true }).waitFor();
    await app.button('Got it').click();
    await app.sees('No new offers for your criteria');
  });
});

test('a full loop and three practice gestures record nothing, and leave the same card on top', async () => {
  const app = await openTutorial(server);
  await expectOnTop(app, 1);
  const swipes = await watchSwipes(app.user);
  await (
    await takeClock(app)
  )(9500);
  await app.page.clock.resume();

  await app.page.getByTestId('deck-favourite').tap();
  await app.page.getByTestId('deck-like').tap();
  expect(await app.page.getByTestId('tutorial-done-like').count()).toBe(0);
  await expect.poll(() => opacityOf(app, 'tutorial-caption-pass')).toBe(1);

  await swipeRight(app);
  await app.page.getByTestId('tutorial-done-like').waitFor();
  await expect.poll(() => opacityOf(app, 'tutorial-caption-pass')).toBe(1);
  await swipeLeft(app);
  await app.page.getByTestId('tutorial-done-pass').waitFor();
  await expect.poll(() => opacityOf(app, 'tutorial-caption-detail')).toBe(1);
  await topCard(app).tap();
  await expect.poll(() => opacityOf(app, 'tutorial-caption-ready')).toBe(1);

  await app.button('Got it').click();
  await finger(app).waitFor({ state: 'detached' });
  await expectOnTop(app, 1);
  expect(await swipes()).toEqual([]);
  expect(app.calls.filter((call) => /swipes|PUT/.test(call))).toEqual([]);
});

describe('dismissing it', () => {
  test('it returns after a kill, but not after Got it, offline or on a second phone', async () => {
    const app = await openTutorial(server);
    await expectOnTop(app, 1);
    await app.restart();
    await finger(app).waitFor();
    app.goOffline();
    await app.button('Got it').click();
    await app.restart();
    await app.page.getByRole('button', { name: 'Like' }).waitFor();
    expect(await finger(app).count()).toBe(0);
    expect(await doneOnServer(app)).toBe(false);
    app.goOnline();
    await expect.poll(() => doneOnServer(app)).toBe(true);

    const secondPhone = await openApp(server, { saved: app.user.saved });
    await secondPhone.button('Like').waitFor();
    expect(await finger(secondPhone).count()).toBe(0);
  });

  test('Replay tutorial goes to the deck and plays it, and Back dismisses it', async () => {
    const app = await openSignedIn(server);
    await app.page.getByRole('tab', { name: 'Settings' }).click();
    await app.button(/Replay tutorial/).click();
    await finger(app).waitFor();
    await app.page.evaluate(() => history.back());
    await finger(app).waitFor({ state: 'detached' });
    await expectOnTop(app, 1);
  });
});

test.each(['light', 'dark'])(
  'with reduced motion in %s: a still finger, three captions, a hidden deck, then swipes that count',
  async (colorScheme) => {
    const app = await openTutorial(server, { reducedMotion: true, colorScheme });
    await expectOnTop(app, 1);
    const swipes = await watchSwipes(app.user);
    const before = await paintedHand(app);
    for (const caption of ['Swipe right if you', 'Swipe left to pass', 'Tap the card to see'])
      await app.sees(caption);
    expect(await app.axeViolations()).toEqual([]);
    const tree = await app.page.getByRole('main').ariaSnapshot();
    expect(tree.match(/Swipe right/g)).toHaveLength(1);
    expect(tree).not.toContain('Comptable');
    expect(await paintedHand(app)).toEqual(before);

    await app.button('Got it').click();
    await expect
      .poll(() => app.page.evaluate(() => document.activeElement.dataset.testid))
      .toBe('offer-card');
    await swipeRight(app);
    await expect.poll(swipes).toEqual(['1 like']);
  },
);
