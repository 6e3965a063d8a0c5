import { expect, test } from 'vitest';
import {
  askForCode,
  enterCode,
  newPhoneNumber,
  openApp,
  pickLanguage,
  serverForSuite,
  SMALL_PHONE,
} from './support/index.ts';

/** What a keyboard and the status bar leave of the small phone. */
const ABOVE_KEYBOARD = { width: 320, height: 290 };
const server = serverForSuite({ env: { SMS_FIXED_CODE: '482913' } });

/** Goes through each screen and its errors. `look` is given the control that matters there. */
async function walkThrough(app, language, look) {
  const { page } = app;
  const lastButton = page.getByRole('button').last();
  await page.getByTestId(`language-${language}`).tap();
  await look('1-language');
  await pickLanguage(app, language);
  await look('2-phone', lastButton);
  await page.getByTestId('phone-number').fill('3412345678');
  await look('3-too-long', lastButton);
  await Promise.all([
    app.dropRequest('POST /auth/request-code'),
    askForCode(app, newPhoneNumber()),
  ]);
  await page.getByRole('alert').waitFor();
  await look('4-not-sent', lastButton);
  await lastButton.tap();
  await enterCode(app, '482');
  await look('5-code', lastButton);
  await enterCode(app, '000000');
  await page.getByRole('alert').waitFor();
  await look('6-wrong-code', lastButton);
  app.goOffline();
  await enterCode(app, '482913');
  await page.getByRole('alert').waitFor();
  await look('7-not-checked', page.getByRole('button').nth(2));
}

const textCutOff = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('main [dir=auto], main input')]
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1;
      })
      .map((text) => text.outerHTML),
  );

test.each(['light', 'dark'])(
  'axe finds nothing on the sign-in screens, %s',
  async (colorScheme) => {
    const app = await openApp(server, { colorScheme });
    await walkThrough(app, 'en', async (state) => {
      await app.screenshot(`sign-in-${colorScheme}-${state}`);
      expect(await app.axeViolations()).toEqual([]);
    });
  },
);

test.each(['fr', 'mg', 'en'])('no text is cut off at double size, in %s', async (language) => {
  const app = await openApp(server, { size: SMALL_PHONE, textScale: 2 });
  await walkThrough(app, language, async (state) => {
    await app.screenshot(`sign-in-large-${language}-${state}`);
    expect(await textCutOff(app.page)).toEqual([]);
  });
});

test.each(['fr', 'mg'])('the button stays above the keyboard, in %s', async (language) => {
  const app = await openApp(server, { size: ABOVE_KEYBOARD });
  await walkThrough(app, language, async (state, button) => {
    await app.screenshot(`sign-in-keyboard-${language}-${state}`);
    if (!button) return;
    const { y, height } = await button.boundingBox();
    expect(y + height, state).toBeLessThanOrEqual(ABOVE_KEYBOARD.height);
  });
});

test('at double size with the keyboard up, the cells and their error stay in sight', async () => {
  const app = await openApp(server, {
    size: ABOVE_KEYBOARD,
    textScale: 2,
    saved: { language: 'mg' },
  });
  await askForCode(app, newPhoneNumber());
  await enterCode(app, '000000');
  const alert = app.page.getByRole('alert');
  await expect
    .poll(() => alert.boundingBox().then(({ y, height }) => y + height))
    .toBeLessThanOrEqual(ABOVE_KEYBOARD.height);
  expect((await app.page.getByTestId('code-input').boundingBox()).y).toBeGreaterThanOrEqual(0);
  await app.screenshot('sign-in-keyboard-large');
});

test('the keyboard coming up keeps the focus and the text', async () => {
  const app = await openApp(server, { size: SMALL_PHONE, saved: { language: 'en' } });
  await app.page.getByTestId('phone-number').fill('034');
  await app.page.setViewportSize(ABOVE_KEYBOARD);
  await app.page.getByRole('img', { name: 'Tolotra' }).waitFor({ state: 'detached' });
  await app.page.keyboard.type('12');
  expect(await app.page.getByTestId('phone-number').inputValue()).toBe('03412');
});
