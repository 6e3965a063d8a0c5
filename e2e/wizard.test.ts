import { expect, test } from 'vitest';
import { type App, offerRecord, openSignedIn, serverForSuite } from './support/index.ts';

const server = serverForSuite({ offers: [offerRecord(1)] });

const openWizard = () => openSignedIn(server, { profile: null, tutorialDone: false });
const skillBox = ({ page }: App) => page.getByRole('textbox', { name: 'Type a skill' });
const next = (app: App) => app.button('Next').tap();

async function reachSectors(app: App) {
  await app.radio('New job').tap();
  await next(app);
}

async function reachSkills(app: App) {
  await reachSectors(app);
  await app.checkbox('Finance').tap();
  await app.checkbox('IT').tap();
  await next(app);
}

async function answerAll(app: App) {
  await reachSkills(app);
  await app.button('excel').tap();
  // The last skill is left in the box.
  await skillBox(app).pressSequentially('Sage, Power BI');
  await next(app);
  await app.page.getByRole('textbox', { name: 'Search for a city' }).fill('tamatave');
  await app.radio('Toamasina').tap();
  await next(app);
  await app.checkbox(/^CDI/).tap();
  await app.radio('Immediately').tap();
}

test('acceptance 3: finishing the wizard saves the profile and starts the tutorial', async () => {
  const app = await openWizard();
  await answerAll(app);
  await app.button('Finish').tap();

  await app.page.getByTestId('tutorial-finger').waitFor();
  expect((await app.user.api.get('/profile')).body).toMatchObject({
    goal: 'new_job',
    sectors: ['finance', 'it'],
    skills: ['excel', 'sage', 'power bi'],
    city: 'Toamasina',
    remoteOk: false,
    contractTypes: ['cdi'],
    availability: 'immediate',
  });
  expect(await app.readSaved('wizard')).toBeNull();
});

test('a step with no answer, and a sixth sector, are refused with the reason', async () => {
  const app = await openWizard();
  await next(app);
  await app.sees('Choose a goal.');
  await reachSectors(app);
  const sectors = app.page.getByRole('checkbox');
  for (let index = 0; index < 6; index += 1) await sectors.nth(index).tap();

  await app.sees('5 sectors at most');
  expect(await app.page.getByRole('checkbox', { checked: true }).count()).toBe(5);
});

test('answers and half-typed text survive a restart and Back', async () => {
  const app = await openWizard();
  await reachSkills(app);
  await skillBox(app).fill('word, compta');
  await app.restart();

  await app.sees('Step 3 of 5');
  expect(await skillBox(app).inputValue()).toBe('compta');
  await app.button('Remove word').waitFor();
  await app.page.goBack();
  await app.sees('Step 2 of 5');
  expect(await app.checkbox('IT').isChecked()).toBe(true);
});

test('a failed save says why, keeps the answers, and can be repeated', async () => {
  const app = await openWizard();
  await answerAll(app);
  app.goOffline();
  await app.button('Finish').tap();
  await app.sees('Your profile was not saved. No connection.');

  app.goOnline();
  await app.button('Finish').tap();
  await app.page.getByTestId('tutorial-finger').waitFor();
  expect((await app.user.api.get('/profile')).body.city).toBe('Toamasina');
});

test('someone who used the wrong number can go back to Sign-in, leaving no answer', async () => {
  const app = await openWizard();
  await app.radio('New job').tap();
  await app.button('Use another number').tap();
  await app.button('Sign out').tap();

  await app.page.getByTestId('phone-number').waitFor();
  expect(await app.readSaved('wizard')).toBeNull();
});
