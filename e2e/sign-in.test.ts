import { describe, expect, onTestFinished, test } from 'vitest';
import { canRunKannel, startKannel } from '../services/api/test/launchers/kannel.ts';
import {
  askForCode,
  enterCode,
  newPhoneNumber,
  openApp,
  pickLanguage,
  serverForSuite,
  startServer,
} from './support/index.ts';

const VERIFY = 'POST /auth/verify';
const REQUEST = 'POST /auth/request-code';
const server = serverForSuite();

const openSignIn = () => openApp(server, { saved: { language: 'en' } });
const reachesWizard = (app) => app.sees(/1 (of|sur) 5/);
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function openCodeEntry() {
  const app = await openSignIn();
  const phone = newPhoneNumber();
  await askForCode(app, phone);
  const input = app.page.getByTestId('code-input');
  await input.waitFor();
  return { app, phone, input, code: await server.codeFor(phone) };
}

test('acceptance 1: a new user picks English, signs in, and reaches step 1 of the wizard', async () => {
  const app = await openApp(server, { locale: 'fr-FR' });
  await app.sees('Choisissez votre langue');
  await pickLanguage(app, 'en');
  expect(await app.page.getByTestId('phone-prefix').inputValue()).toBe('+261');
  await app.page.keyboard.type('032 98 765 43');
  await app.button('Send code').tap();
  await app.sees('Enter the code');
  await app.page.keyboard.type(await server.codeFor('+261329876543'));

  await reachesWizard(app);
  expect(server.smsTo('+261329876543')).toEqual([expect.stringContaining('is your')]);
  expect(await app.readSaved('sign-in')).toBeNull();
});

test('acceptance 2: five digits leave "Send code" disabled, with a format hint', async () => {
  const app = await openSignIn();
  await askForCode(app, '34123');
  await app.sees('Enter 9 digits after +261');
  expect(await app.button('Send code').isDisabled()).toBe(true);
  expect(app.calls).toEqual([]);
});

test('the phone fields take a paste, keep the caret, and warn of a landline', async () => {
  const app = await openSignIn();
  const { keyboard } = app.page;
  const prefix = app.page.getByTestId('phone-prefix');
  const number = app.page.getByTestId('phone-number');
  await number.tap();
  await keyboard.insertText('+33 6 12 34 56 78');
  expect([await prefix.inputValue(), await number.inputValue()]).toEqual(['+33', '612345678']);

  await prefix.fill('261');
  await number.fill('0202245');
  await keyboard.press('ArrowLeft');
  await keyboard.press('ArrowLeft');
  await keyboard.type('123');
  expect([await prefix.inputValue(), await number.inputValue()]).toEqual(['+261', '0202212345']);
  await app.sees('may not receive SMS');
  expect(await app.button('Send code').isEnabled()).toBe(true);
});

test('a tap on any cell edits the end, and the whole SMS pasted replaces what was typed', async () => {
  const { app, phone, input } = await openCodeEntry();
  await app.page.keyboard.type('12');
  await input.tap({ position: { x: 8, y: 28 } });
  await app.page.keyboard.type('34');
  await app.page.keyboard.press('Backspace');
  expect(await input.inputValue()).toBe('123');

  await app.page.keyboard.insertText(server.smsTo(phone)[0]);
  await reachesWizard(app);
  expect(app.countCalls(VERIFY)).toBe(1);
});

test('an app killed on Code entry comes back there, with no new SMS', async () => {
  const { app, phone, code } = await openCodeEntry();
  await app.restart();
  expect(await app.button(/^Resend code in \d+ s$/).isDisabled()).toBe(true);
  expect((await app.page.getByRole('main').innerText()).replace(/\s/g, '')).toContain(phone);

  await enterCode(app, code);
  await reachesWizard(app);
  expect(app.countCalls(REQUEST)).toBe(1);
});

test('signing in works without what browsers withhold from a plain HTTP address', async () => {
  const { app, code } = await openCodeEntry();
  await app.page.evaluate('delete Crypto.prototype.randomUUID; delete Crypto.prototype.subtle');
  await enterCode(app, code);
  await reachesWizard(app);
  expect(app.countCalls(VERIFY)).toBe(1);
});

test('Back leads from the code to the number, kept, and then to the languages', async () => {
  const { app } = await openCodeEntry();
  await app.page.goBack();
  expect(await app.page.getByTestId('phone-number').inputValue()).toMatch(/^34 12 345/);
  await app.button('Back').tap();
  await app.sees('Choose your language');
});

test('five wrong codes count down, then return to Sign-in with the number kept', async () => {
  const { app, code } = await openCodeEntry();
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await app.page.keyboard.type(otherThan(code));
    await app.sees(`Wrong code. ${left} left.`);
  }
  await app.page.keyboard.type(otherThan(code));

  await app.sees('Too many wrong tries');
  expect(await app.page.getByTestId('phone-number').inputValue()).toMatch(/^34 12 345/);
  expect(app.countCalls('POST /auth/refresh')).toBe(0);
});

describe.each(['dropRequest', 'dropReply'])('with %s', (drop) => {
  test('on request-code, the user signs in with the one SMS', async () => {
    const app = await openSignIn();
    const phone = newPhoneNumber();
    await Promise.all([app[drop](REQUEST), askForCode(app, phone)]);
    await app.sees('No connection');
    await app.button('Send code').tap();
    await enterCode(app, await server.codeFor(phone));

    await reachesWizard(app);
    expect(server.smsTo(phone)).toHaveLength(1);
  });

  test('on verify, the digits stay and Retry signs the user in', async () => {
    const { app, code, input } = await openCodeEntry();
    // With no answer to the probe, the app does not retry by itself.
    await app.page.route('**/health', (route) => route.abort());
    await Promise.all([app[drop](VERIFY), enterCode(app, code)]);
    await app.sees('No connection');
    expect(await input.inputValue()).toBe(code);

    await app.button('Retry').tap();
    await reachesWizard(app);
    expect(app.countCalls(VERIFY)).toBe(2);
  });
});

test.runIf(canRunKannel())('the code that Kannel delivers signs the user in', async () => {
  const kannel = await startKannel();
  onTestFinished(kannel.stop);
  const behindKannel = await startServer({ env: { KANNEL_URL: kannel.sendsmsUrl } });
  onTestFinished(behindKannel.stop);
  const app = await openApp(behindKannel);
  await pickLanguage(app, 'fr');
  await askForCode(app, '034 12 345 67');
  await enterCode(app, await kannel.smsTo('+261341234567'));

  await reachesWizard(app);
  expect(behindKannel.smsTo('+261341234567')).toEqual([]);
});
