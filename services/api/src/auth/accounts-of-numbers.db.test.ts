import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { gist, otherThan, signInSteps } from '../../test/sign-in-steps.ts';
import { codeIn, newPhone, startTestServer } from '../../test/test-server.ts';
import type { TestServer } from '../../test/test-server.ts';
import { StaleRowsSweeper } from './stale-rows.sweeper.ts';

let server: TestServer;
let steps: ReturnType<typeof signInSteps>;

beforeAll(async () => {
  server = await startTestServer();
  steps = signInSteps(server.api);
});
afterAll(() => server.stop());

it('gives one account to a number, however it is written', async () => {
  const ids = new Set();
  for (const typed of ['034 12 345 67', '341234567', '+261 034.12.345.67', '00261341234567']) {
    server.clock.advance({ seconds: 60 });
    await steps.request(typed);
    const { body } = await steps.verify(typed, codeIn(server.smsTo('+261341234567').at(-1)));
    expect(body.account.phone).toBe('+261341234567');
    ids.add(body.account.id);
  }
  expect(ids.size).toBe(1);
});

it.for(['', '12345', '+26134123456', '+2613412345678', '+999123456789', '034 12 345 67&to=1'])(
  'refuses the number "%s" and sends nothing',
  async (phone) => {
    const sent = server.printed.length;
    expect(gist(await steps.request(phone))).toBe('400 invalid_phone');
    expect(gist(await steps.verify(phone, '123456'))).toBe('400 invalid_phone');
    expect(server.printed).toHaveLength(sent);
  },
);

it('calls an account new until it has a profile', async () => {
  const { phone, userId, isNew } = await server.signIn();
  expect([isNew, (await server.signIn(phone)).isNew]).toEqual([true, true]);
  await server.database.query(
    `INSERT INTO profiles VALUES ($1, 'new_job', '{it}', '{sql}', 'Toamasina', false, '{cdi}', 'later', now())`,
    [userId],
  );
  expect((await server.signIn(phone)).isNew).toBe(false);
});

it("writes in the language asked for, or else the account's, or else French", async () => {
  const { phone, account } = await server.signIn(newPhone(), 'mg');
  expect(account.language).toBe('mg');
  server.clock.advance({ seconds: 60 });
  await steps.request(phone);
  expect(server.smsTo(phone).at(-1)).toContain('kaody');
  expect((await server.signIn(phone, 'en')).account.language).toBe('en');
  expect(server.smsTo(phone).at(-1)).toContain('your Tolotra code');

  const stranger = newPhone();
  await steps.request(stranger);
  expect(server.smsTo(stranger).at(-1)).toContain('votre code');
});

it('answers the same whether or not a number has an account', async () => {
  const { phone: known } = await server.signIn();
  server.clock.advance({ seconds: 60 });
  const probe = async (phone: string) =>
    [
      await steps.verify(phone, '000000'),
      await steps.request(phone),
      await steps.request(phone),
      await steps.verify(phone, otherThan(codeIn(server.smsTo(phone).at(-1)))),
    ].map(({ status, body, headers }) => [
      status,
      body,
      { ...Object.fromEntries(headers), date: 0 },
    ]);
  expect(await probe(known)).toEqual(await probe(newPhone()));
});

it('stores no code, token, request id, number or address in its own tables', async () => {
  const [phone, requestId] = [newPhone(), randomUUID()];
  await steps.request(phone);
  const code = codeIn(server.smsTo(phone)[0]);
  await steps.verify(phone, otherThan(code), requestId);
  const { accessToken, refreshToken } = (await steps.verify(phone, code, requestId)).body;

  const dump = JSON.stringify(
    await server.database.query(
      `SELECT (SELECT json_agg(s) FROM sms_sends s) AS sends, (SELECT json_agg(s) FROM sign_ins s) AS sign_ins,
              (SELECT json_agg(g) FROM wrong_guesses g) AS guesses`,
    ),
  );
  expect(dump).not.toMatch(new RegExp(`\\b${code}\\b`));
  const signatures = [accessToken, refreshToken].map((token) => token.split('.').at(-1));
  for (const secret of [...signatures, requestId, phone.slice(4), '127.0.0.1']) {
    expect(dump).not.toContain(secret);
  }
});

it('sweeps sends and guesses after a day, and sign-ins after ninety idle days', async () => {
  const { orm, clock } = server;
  const countsAfter = async (time: Parameters<typeof clock.advance>[0]) => {
    clock.advance(time);
    await server.get(StaleRowsSweeper).sweep();
    return [await orm.smsSend.count(), await orm.wrongGuess.count(), await orm.signIn.count()];
  };
  await countsAfter({ days: 90 });
  await server.signIn();
  const phone = newPhone();
  await steps.request(phone);
  await steps.verify(phone, otherThan(codeIn(server.smsTo(phone)[0])));

  expect(await countsAfter({ hours: 23, minutes: 59 })).toEqual([2, 1, 1]);
  expect(await countsAfter({ minutes: 1 })).toEqual([0, 0, 1]);
  expect(await countsAfter({ days: 89 })).toEqual([0, 0, 0]);
});
