import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { gist, inParallel, otherThan, signInSteps, tally } from '../../test/sign-in-steps.ts';
import { codeIn, newPhone, startTestServer } from '../../test/test-server.ts';
import type { TestServer } from '../../test/test-server.ts';

let server: TestServer;
let steps: ReturnType<typeof signInSteps>;
let phone: string;

beforeAll(async () => {
  server = await startTestServer({ env: { SMS_PER_PHONE_PER_DAY: '100' } });
  steps = signInSteps(server.api);
});
afterAll(() => server.stop());
beforeEach(() => void (phone = newPhone()));

async function sendCode(afterSeconds = 0) {
  server.clock.advance({ seconds: afterSeconds });
  expect(gist(await steps.request(phone))).toBe('204');
  return codeIn(server.smsTo(phone).at(-1));
}
const guess = async (code: string, requestId?: string) =>
  gist(await steps.verify(phone, code, requestId));
const miss = (code: string, times: number) => inParallel(times, () => guess(otherThan(code)));

describe('a code', () => {
  it('works once', async () => {
    const code = await sendCode();
    expect([await guess(code), await guess(code)]).toEqual(['200', '401 code_expired']);
  });

  it('lives ten minutes', async () => {
    const code = await sendCode();
    server.clock.advance({ seconds: 599 });
    expect(await guess(otherThan(code))).toBe('401 wrong_code 4');
    server.clock.advance({ seconds: 1 });
    expect(await guess(code)).toBe('401 code_expired');
  });

  it('is of no use for another number', async () => {
    expect(gist(await steps.verify(newPhone(), await sendCode()))).toBe('401 code_expired');
  });

  it('locks at the fifth wrong try, until a new one is sent', async () => {
    const code = await sendCode();
    for (const left of [4, 3, 2, 1]) {
      expect(await guess(otherThan(code))).toBe(`401 wrong_code ${left}`);
    }
    expect(await guess(otherThan(code))).toBe('423 code_locked');
    expect(await guess(code)).toBe('423 code_locked');
    server.clock.advance({ hours: 1 });
    expect(await guess(code)).toBe('423 code_locked');
    expect(await guess(await sendCode())).toBe('200');
  });

  it('loses only five tries to twenty misses in parallel', async () => {
    const code = await sendCode();
    const before = await server.orm.wrongGuess.count();
    const replies = await inParallel(20, (i) => steps.verify(phone, otherThan(code, i + 1)));
    expect(tally(replies)).toEqual({ 401: 4, 423: 16 });
    expect((await server.orm.wrongGuess.count()) - before).toBe(5);
  });
});

describe('a resend', () => {
  it('waits sixty seconds, and says how many are left', async () => {
    expect((await steps.request(phone)).headers.get('retry-after')).toBe('60');
    server.clock.advance({ seconds: 45 });
    expect(gist(await steps.request(phone))).toBe('429 resend_too_soon 15');
    server.clock.advance({ seconds: 14.5 });
    expect(gist(await steps.request(phone))).toBe('429 resend_too_soon 1');
    await sendCode(0.5);
    expect(server.smsTo(phone)).toHaveLength(2);
  });

  it('repeats a code with three minutes to live, and gives back no try and no time', async () => {
    const code = await sendCode();
    await miss(code, 3);
    expect(await sendCode(420)).toBe(code);
    expect(await guess(otherThan(code))).toBe('401 wrong_code 1');
    server.clock.advance({ seconds: 180 });
    expect(await guess(code)).toBe('401 code_expired');
  });

  it('replaces a code with less to live, with five new tries', async () => {
    const code = await sendCode();
    await miss(code, 3);
    await sendCode(421);
    expect(await guess(code)).toBe('401 wrong_code 4');
  });

  it('never brings back a used code', async () => {
    const code = await sendCode();
    await sendCode(60);
    await guess(code);
    await sendCode(60);
    expect(await guess(code)).toBe('401 wrong_code 4');
  });

  it('is refused for a day after twenty wrong tries, and signs nobody out', async () => {
    const user = await server.signIn(phone);
    // Tries on a locked code don't count, or the third round would not be reached.
    for (let round = 0; round < 4; round++) await miss(await sendCode(60), 10);
    server.clock.advance({ seconds: 60 });
    expect(gist(await steps.request(phone))).toBe(`429 too_many_wrong_codes ${86_400 - 240}`);
    expect(gist(await steps.refresh(user.refreshToken))).toBe('200');
    expect(await guess(await sendCode(86_400 - 240))).toBe('200');
  });
});

describe('a request whose reply was lost', () => {
  it('for a code: the repeat is told to wait, and the first code works', async () => {
    const code = await sendCode();
    expect(gist(await steps.request(phone))).toBe('429 resend_too_soon 60');
    expect(await guess(code)).toBe('200');
  });

  it('for the right code: the repeat gets the same sign-in, for two minutes', async () => {
    const [code, requestId] = [await sendCode(), randomUUID()];
    const first = await steps.verify(phone, code, requestId);
    expect(await guess(code, randomUUID())).toBe('401 code_expired');
    expect(await guess(otherThan(code), requestId)).toBe('401 code_expired');

    await sendCode(120);
    const { refreshToken, account } = first.body;
    expect((await steps.verify(phone, code, requestId)).body).toMatchObject({
      refreshToken,
      account,
    });
    server.clock.advance({ seconds: 1 });
    expect(await guess(code, requestId)).toBe('401 wrong_code 4');
  });

  it('for the right code: the repeat does not undo a sign-out', async () => {
    const [code, requestId] = [await sendCode(), randomUUID()];
    await steps.signOut((await steps.verify(phone, code, requestId)).body.refreshToken);
    expect(await guess(code, requestId)).toBe('401 code_expired');
  });

  it('for a wrong code: the repeat is free, but another code under its id is not', async () => {
    const [code, requestId] = [await sendCode(), randomUUID()];
    expect(await guess(otherThan(code), requestId)).toBe('401 wrong_code 4');
    expect(await guess(otherThan(code), requestId)).toBe('401 wrong_code 4');
    expect(await guess(otherThan(code, 2), requestId)).toBe('401 wrong_code 3');
  });
});
