import { LANGUAGES } from '@tolotra/shared';
import { expect, test } from 'vitest';
import { offersInOrder, topCard } from './support/deck-steps.ts';
import { serverForSuite, SMALL_PHONE, USUAL_PHONE } from './support/index.ts';
import { openTutorial, takeClock } from './support/tutorial-steps.ts';

const TITLE = 'RESPONSABLE ADMINISTRATIF ET FINANCIER ADJOINT -réf:RAF_2027_ANTANANARIVO (H/F)';
const SIZES = [SMALL_PHONE, USUAL_PHONE, { width: 412, height: 915 }];
// A status bar with a notch, and a navigation bar.
const WITH_INSETS = { width: 320, height: 568 - 44 - 34 };
const server = serverForSuite({ offers: offersInOrder(1, { title: TITLE }) });

/** Runs in the page. `atRest` is for what only holds while the card is upright. */
function findFaults({ title, atRest }) {
  const byId = (id) => document.querySelector(`[data-testid="${id}"]`);
  const box = (element) => element.getBoundingClientRect();
  const inside = (inner, outer) =>
    inner.left >= outer.left - 1 &&
    inner.right <= outer.right + 1 &&
    inner.top >= outer.top - 1 &&
    inner.bottom <= outer.bottom + 1;
  const screen = {
    left: 0,
    top: 0,
    right: innerWidth,
    bottom: box(document.querySelector('[role=tablist]')).top,
  };
  const [hand, card] = [box(byId('tutorial-finger')), box(byId('offer-card'))];
  const heading = [...byId('offer-card').querySelectorAll('div')].findLast(
    (element) => element.textContent === title,
  );
  const captions = [...document.querySelectorAll('[data-testid^=tutorial-caption] [dir]')];
  const gotIt = [...document.querySelectorAll('main button')].at(-1);
  return [
    !inside(hand, screen) && 'the hand is off screen',
    !inside(hand, card) && 'the hand is off the card',
    Math.min(hand.width, hand.height) < 64 && 'the hand is too small',
    atRest && hand.top < box(heading).bottom && 'the hand hides the title',
    captions.length < 3 && 'captions are missing',
    captions.some(
      (text) =>
        !inside(box(text), { ...screen, bottom: card.top }) ||
        text.scrollWidth > text.clientWidth + 1,
    ) && 'a caption is cut or covered',
    !inside(box(gotIt), screen) && 'Got it is off screen',
  ].filter(Boolean);
}

const CASES = LANGUAGES.flatMap((language) => [1, 2].map((textScale) => ({ language, textScale })));

async function faultsAt(app, size, atRest) {
  return (await app.page.evaluate(findFaults, { title: TITLE, atRest })).map(
    (fault) => `${size.width}x${size.height}: ${fault}`,
  );
}

test.each(CASES)(
  'in $language at text size $textScale, the hand and the captions fit on every phone',
  async (options) => {
    const app = await openTutorial(server, options);
    await topCard(app).getByText(TITLE).waitFor();
    const advance = await takeClock(app);
    for (const size of [...SIZES, WITH_INSETS]) {
      await app.page.setViewportSize(size);
      // The extremes of each lesson: wound up, fully out, and lifted at the end.
      for (const [stepMs, atRest] of [1, 2, 3].flatMap(() => [
        [480, true],
        [1300, false],
        [470, false],
        [750, true],
      ])) {
        await advance(stepMs);
        // The page reports a new layout through timers, which the held clock must let run.
        const faults = () => advance(2).then(() => faultsAt(app, size, atRest));
        await expect.poll(faults, { interval: 250, timeout: 5000 }).toEqual([]);
      }
    }
  },
);

test.each(LANGUAGES)(
  'in %s with reduced motion and large text, all three captions fit',
  async (language) => {
    const app = await openTutorial(server, { language, textScale: 2, reducedMotion: true });
    await topCard(app).getByText(TITLE).waitFor();
    for (const size of [...SIZES, WITH_INSETS]) {
      await app.page.setViewportSize(size);
      await expect.poll(() => faultsAt(app, size, true)).toEqual([]);
    }
  },
);
