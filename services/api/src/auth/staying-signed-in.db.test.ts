import { JwtService } from '@nestjs/jwt';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { apiClient, bearer } from '../../test/api-client.ts';
import { gist, inParallel, signInSteps, tally } from '../../test/sign-in-steps.ts';
import { startTestServer } from '../../test/test-server.ts';
import type { TestServer } from '../../test/test-server.ts';

const ENDED = '401 invalid_refresh_token';
let server: TestServer;
let steps: ReturnType<typeof signInSteps>;

beforeAll(async () => {
  const env = { ACCESS_TOKEN_SECONDS: '900', REQUESTS_PER_USER_PER_MINUTE: '10' };
  server = await startTestServer({ env, now: '2027-01-01T00:00:00Z' });
  steps = signInSteps(server.api);
});
afterAll(() => server.stop());

const callWith = (token: string) => apiClient(server.url, bearer(token)).get('/account');
const statusWith = async (token: string) => (await callWith(token)).status;
const rotate = async (token: string) => (await steps.refresh(token)).body.refreshToken as string;

describe('an access token', () => {
  it('lasts fifteen minutes, and a refresh gives another', async () => {
    const { accessToken, refreshToken } = await server.signIn();
    server.clock.advance({ seconds: 899 });
    expect(await statusWith(accessToken)).toBe(200);
    server.clock.advance({ seconds: 1 });
    expect(gist(await callWith(accessToken))).toBe('401 unauthorized');
    expect(await statusWith((await steps.refresh(refreshToken)).body.accessToken)).toBe(200);
  });

  it('counts only if this server signed it', async () => {
    const { accessToken, refreshToken } = await server.signIn();
    const claims = new JwtService().decode(accessToken);
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;
    const foreign = new JwtService({ secret: 'another server' }).sign(claims);
    for (const token of ['', 'a.b.c', unsigned, foreign, refreshToken]) {
      expect(await statusWith(token)).toBe(401);
    }
  });

  it('stops at sign-out, on that phone alone', async () => {
    const here = await server.signIn();
    const there = await server.signIn(here.phone);
    expect(gist(await steps.signOut(here.refreshToken))).toBe('204');
    expect(await statusWith(here.accessToken)).toBe(401);
    expect(gist(await steps.refresh(here.refreshToken))).toBe(ENDED);
    expect(gist(await steps.signOut(here.refreshToken))).toBe('204');
    expect(await statusWith(there.accessToken)).toBe(200);
  });

  it("draws on its user's rate limit, and on nobody else's", async () => {
    const [busy, calm] = [await server.signIn(), await server.signIn()];
    expect(tally(await inParallel(12, () => busy.get('/account')))).toEqual({ 200: 10, 429: 2 });
    expect(gist(await busy.get('/account'))).toMatch(/^429 too_many_requests \d\d?$/);
    expect(await statusWith(calm.accessToken)).toBe(200);
  });
});

describe('a refresh token', () => {
  it.for([{ hours: 1 }, { days: 89 }])('survives a lost reply, retried after %o', async (time) => {
    const { refreshToken } = await server.signIn();
    const lost = await rotate(refreshToken);
    expect(lost).not.toBe(refreshToken);
    server.clock.advance(time);
    expect(await rotate(refreshToken)).toBe(lost);
    expect(gist(await steps.refresh(lost))).toBe('200');
  });

  it('gives the same successor to parallel requests', async () => {
    const { refreshToken } = await server.signIn();
    const successors = await inParallel(10, () => rotate(refreshToken));
    expect(new Set(successors).size).toBe(1);
    expect(gist(await steps.refresh(successors[0]!))).toBe('200');
  });

  it('ends its sign-in when it is two steps old', async () => {
    const { refreshToken, accessToken } = await server.signIn();
    const current = await rotate(await rotate(refreshToken));
    expect(gist(await steps.refresh(refreshToken))).toBe(ENDED);
    expect(gist(await steps.refresh(current))).toBe(ENDED);
    expect(await statusWith(accessToken)).toBe(401);
  });

  it('lasts ninety days from its last use', async () => {
    let { refreshToken } = await server.signIn();
    for (let i = 0; i < 2; i++) {
      server.clock.advance({ days: 89 });
      refreshToken = await rotate(refreshToken);
      expect(refreshToken).toBeDefined();
    }
    server.clock.advance({ days: 90 });
    expect(gist(await steps.refresh(refreshToken))).toBe(ENDED);
  });

  it('still works after the database is restored to an earlier day', async () => {
    const { refreshToken, userId } = await server.signIn();
    const current = await rotate(await rotate(await rotate(refreshToken)));
    await server.orm.signIn.updateMany({ where: { userId }, data: { generation: 0 } });
    expect(gist(await steps.refresh(current))).toBe('200');
  });

  it('is refused once altered, and then ends nothing', async () => {
    const current = await rotate(await rotate((await server.signIn()).refreshToken));
    const alterations = fc
      .tuple(fc.nat(current.length - 1), fc.string({ maxLength: 2 }))
      .map(([at, text]) => current.slice(0, at) + text + current.slice(at + 1))
      .filter((token) => token !== current);
    const property = fc.asyncProperty(alterations, async (token) => {
      expect(gist(await steps.refresh(token))).toBe(ENDED);
      expect(gist(await steps.signOut(token))).toBe('204');
    });
    await fc.assert(property, {
      seed: 1,
      numRuns: 40,
      examples: [[current.replace('.2.', '.0.')]],
    });
    expect(gist(await steps.refresh(current))).toBe('200');
  });
});
