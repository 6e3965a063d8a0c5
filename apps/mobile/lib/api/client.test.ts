import {
  keychainText,
  NO_ANSWER,
  refusal,
  reply,
  scriptedServer as server,
  settle,
  signInOf,
} from '@/test/stand-ins';

import { AppState } from 'react-native';

import { beginSession, signOut, useSession } from '@/lib/auth/session';
import { readSaved, writeSaved } from '@/lib/storage/saved-values';

import { api } from './client';
import { useConnection } from './connection';
import { watchConnection } from './health-probe';
import { toProblem } from './problem';

const REFRESH = 'POST /auth/refresh';
const STALE = refusal(401, 'unauthorized');
const RENEWED = reply(200, { accessToken: 'ana-access-1', refreshToken: 'ana-refresh-1' });
const PORTAL = (status) => ({ status, data: '<html>Log in to the Wi-Fi</html>', headers: {} });
const problemOf = (request) => request.then(() => 'succeeded', toProblem);

function heldAnswer() {
  let give;
  const answer = new Promise((resolve) => (give = resolve));
  return { answer, give };
}

beforeEach(async () => {
  await beginSession(signInOf('ana'), 'en');
  await Promise.all([writeSaved('queue', ['like']), writeSaved('cache', ['offer'])]);
  server.on('GET /feed', ({ token }) => (token === 'ana-access-1' ? reply(200) : STALE));
});

test('five parallel 401s and a late one share one refresh', async () => {
  const slow = heldAnswer();
  server.on('GET /slow', ({ token }) => (token === 'ana-access-1' ? reply(200) : slow.answer));
  server.on(REFRESH, RENEWED);

  const late = api.get('/slow');
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => api.get('/feed')));
  slow.give(STALE);

  expect([...replies, await late].map(({ status }) => status)).toEqual(Array(6).fill(200));
  expect(server.requestsTo(REFRESH)).toHaveLength(1);
  expect(keychainText()).toMatch(/ana-access-1.*ana-refresh-1/);
});

test('a route that always answers 401 gets two requests and one refresh', async () => {
  server.on('POST /swipes', STALE);
  server.on(REFRESH, RENEWED);

  expect(await problemOf(api.post('/swipes', { offerId: 'a' }))).toMatchObject({ status: 401 });
  expect(server.requestsTo('POST /swipes').map(({ body }) => body.offerId)).toEqual(['a', 'a']);
  expect(server.requestsTo(REFRESH)).toHaveLength(1);
  expect(useSession.getState().account.id).toBe('ana');
});

test.each([
  ['no answer', NO_ANSWER, { kind: 'offline' }],
  ["a Wi-Fi portal's 401", PORTAL(401), { kind: 'offline' }],
  ["a Wi-Fi portal's 200", PORTAL(200), { kind: 'offline' }],
  ['a 400', refusal(400, 'invalid_request'), { kind: 'offline' }],
  ['a 429', refusal(429, 'too_many_requests', { retryAfter: 7 }), { retryAfterSeconds: 7 }],
  ['a 500', refusal(500, 'internal_error'), { status: 500 }],
])('%s to a refresh loses nothing, and the next one works', async (_, answer, problem) => {
  server.on(REFRESH, answer);
  expect(await problemOf(api.get('/feed'))).toMatchObject(problem);
  expect([await readSaved('queue'), await readSaved('cache')]).toEqual([['like'], ['offer']]);

  server.on(REFRESH, RENEWED);
  expect(await problemOf(api.get('/feed'))).toBe('succeeded');
  expect(server.requestsTo(REFRESH)[1].body).toEqual({ refreshToken: 'ana-refresh-0' });
});

test('a refused refresh signs out, and keeps the unsent queue', async () => {
  server.on(REFRESH, refusal(401, 'invalid_refresh_token'));

  expect(await problemOf(api.get('/feed'))).toEqual({ kind: 'offline' });
  await settle();
  expect(useSession.getState()).toMatchObject({ account: null, endedBy: 'revoked' });
  expect([await readSaved('queue'), await readSaved('cache')]).toEqual([['like'], null]);
  expect(keychainText()).not.toContain('ana');
});

test.each([
  ['reply', 'GET /feed', reply(200)],
  ['401', 'GET /feed', STALE],
  ['refresh', REFRESH, RENEWED],
  ['refused refresh', REFRESH, refusal(401, 'invalid_refresh_token')],
])("one user's late %s does nothing to the next user", async (_, route, answer) => {
  const slow = heldAnswer();
  server.on(route, () => slow.answer);
  const request = problemOf(api.get('/feed'));
  await settle();
  await signOut();
  await beginSession(signInOf('bema'), 'en');
  slow.give(answer);

  expect(await request).toEqual({ kind: 'offline' });
  expect(server.requestsTo('GET /feed').map(({ token }) => token)).toEqual(['ana-access-0']);
  expect(useSession.getState().account.id).toBe('bema');
  expect(keychainText()).toContain('bema-access-0');
});

test('the health probe runs only while offline and in the foreground', async () => {
  jest.useFakeTimers();
  const stop = watchConnection();
  const probesIn = async (ms) => {
    const before = server.requestsTo('GET /health').length;
    await jest.advanceTimersByTimeAsync(ms);
    return server.requestsTo('GET /health').length - before;
  };
  const moveTo = (state) => {
    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);
  };
  expect(await probesIn(60_000)).toBe(0);

  server.on('GET /health', PORTAL(200));
  await problemOf(api.get('/unreachable'));
  expect(await probesIn(10_000)).toBeGreaterThanOrEqual(2);
  expect(useConnection.getState().online).toBe(false);

  moveTo('background');
  expect(await probesIn(60_000)).toBe(0);

  server.on('GET /health', reply(200));
  moveTo('active');
  await settle();
  expect(useConnection.getState().online).toBe(true);
  expect(await probesIn(60_000)).toBe(0);
  stop();
  jest.useRealTimers();
});
