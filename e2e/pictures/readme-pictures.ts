// Makes the README's pictures from the running app. Needs ImageMagick.
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { topCard } from '../support/deck-steps.ts';
import {
  newPhoneNumber,
  openApp,
  openSignedIn,
  pickLanguage,
  serverForSuite,
} from '../support/index.ts';
import { favouriteFirst, openTab, openTopCard } from '../support/tab-steps.ts';
import { openTutorial, takeClock } from '../support/tutorial-steps.ts';

const PICTURES_DIR = '../docs/pictures';
const LOOP_MS = 9000;
const FRAME_MS = 90;
const SIZE = { width: 320, height: 640 };

const server = serverForSuite({ samples: true });
const profile = { skills: ['excel', 'sage', 'comptabilité'] };
const inOutput = (names: string[]) => names.map((name) => `output/${name}.png`);

test('the tutorial, animated, in under 1 MB', async () => {
  const app = await openTutorial(server, { size: SIZE, profile });
  await topCard(app)
    .getByText(/% match/)
    .waitFor();
  const advance = await takeClock(app);
  const frames = Array.from({ length: LOOP_MS / FRAME_MS }, (_, index) => `frame-${index}`);
  for (const frame of frames) {
    await app.screenshot(frame);
    await advance(FRAME_MS);
  }
  const gif = `${PICTURES_DIR}/tutorial.gif`;
  const palette = 'output/palette.png';
  const sample = inOutput(frames.filter((_, index) => index % 10 === 0));
  execFileSync('convert', [
    ...sample,
    '-append',
    '+dither',
    '-colors',
    '96',
    '-unique-colors',
    palette,
  ]);
  execFileSync('convert', [
    '-delay',
    String(FRAME_MS / 10),
    ...inOutput(frames),
    '+dither',
    '-remap',
    palette,
    '-layers',
    'Optimize',
    gif,
  ]);
  expect(statSync(gif).size).toBeLessThan(1_000_000);
});

test('four screens side by side', async () => {
  const fresh = await openApp(server, { size: SIZE });
  await pickLanguage(fresh);
  await fresh.page.getByTestId('phone-number').fill(newPhoneNumber());
  await fresh.button('Send code').click();
  await fresh.page.getByTestId('code-input').fill('402');
  await fresh.screenshot('code');

  const french = await openSignedIn(server, { size: SIZE, profile, language: 'fr' });
  await topCard(french).waitFor();
  await french.screenshot('deck');
  await openTopCard(french);
  await french.screenshot('detail');

  const dark = await openSignedIn(server, {
    size: SIZE,
    profile,
    language: 'mg',
    colorScheme: 'dark',
    prepare: favouriteFirst(4),
  });
  await openTab(dark, 'Ankafizina');
  await dark.sees(/% mifanaraka/);
  await dark.screenshot('favourites');

  const picture = `${PICTURES_DIR}/screens.png`;
  const screens = inOutput(['code', 'deck', 'detail', 'favourites']);
  execFileSync('convert', [
    ...screens,
    '-bordercolor',
    '#d4dce8',
    '-border',
    '4',
    '+append',
    '-strip',
    picture,
  ]);
  expect(statSync(picture).size).toBeLessThan(500_000);
});
