import { randomUUID } from 'node:crypto';
import { API_MARK_HEADER } from '@tolotra/shared';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { bearer } from '../../test/api-client.ts';
import { startTestServer } from '../../test/test-server.ts';
import type { TestServer } from '../../test/test-server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ samples: true })));
afterAll(() => server.stop());

const JSON_TYPE = { 'content-type': 'application/json' };

async function refusalOf(path: string, init?: RequestInit) {
  const reply = await fetch(`${server.url}/api/v1${path}`, init);
  expect(reply.headers.get(API_MARK_HEADER)).toBe('1');
  const { code, message } = (await reply.json()) as Record<string, string>;
  return `${reply.status} ${code} ${message}`;
}

it.for<[string, string | undefined, RegExp, Record<string, string>?]>([
  ['no body', undefined, /^400 invalid_request phone: /],
  ['broken JSON', '{"phone":', /^400 invalid_request .*JSON/],
  ['a list', '[]', /^400 invalid_request body: /],
  ['a number for a string', '{"phone":341234567}', /^400 invalid_request phone: /],
  ['a NUL', '{"phone":"034\\u0000"}', /^400 invalid_request phone: .*NUL/],
  ['half a character', '{"phone":"\\ud83d"}', /^400 invalid_request phone: .*Unicode/],
  ['deep nesting', `{"phone":${'['.repeat(4e4)}${']'.repeat(4e4)}}`, /^400 invalid_request phone/],
  ['a body over 100 kB', `{"phone":"${'0'.repeat(100_000)}"}`, /^413 body_too_large/],
  ['false gzip', '{}', /^400 invalid_request/, { 'content-encoding': 'gzip' }],
  ['a form', 'phone=0341234567', /^400 invalid_request phone: /, { 'content-type': 'text/plain' }],
])('refuses %s with its cause', async ([, body, refusal, headers]) => {
  const init = { method: 'POST', body, headers: { ...JSON_TYPE, ...headers } };
  expect(await refusalOf('/auth/request-code', init)).toMatch(refusal);
});

it.for(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-12:00'])('refuses the time %s', async (at) => {
  const user = await server.signIn();
  const swipe = { offerId: randomUUID(), action: 'like', createdAt: at };
  expect(await user.post('/swipes', swipe)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('createdAt') },
  });
});

it('answers in its own form for an unknown route and a broken path', async () => {
  expect(await refusalOf('/nowhere')).toMatch(/^404 not_found/);
  expect(await refusalOf('/offers/%E0%A4%A')).toMatch(/^400 invalid_request/);
  expect((await fetch(`${server.url}/%E0%A4%A`)).status).toBeLessThan(500);
});

it('keeps the cause of a failure from the client, and secrets from the log', async () => {
  const failure = Object.assign(new Error('No room for +261341234567'), { detail: 'whole row' });
  vi.spyOn(server.database, 'query').mockRejectedValue(failure);
  vi.spyOn(console, 'error').mockReturnValue();
  expect(await refusalOf('/health')).toBe('500 internal_error Something went wrong on the server.');
  expect(server.logged.at(-1)).toContain('No room for +[hidden]');
  expect(server.logged.at(-1)).not.toMatch(/341234567|whole row/);
});

it('closes every route but health and sign-in', async () => {
  const { paths } = (await (await fetch(`${server.url}/api/docs-json`)).json()) as any;
  const open = [];
  for (const [path, operations] of Object.entries<object>(paths)) {
    for (const method of Object.keys(operations)) {
      const url = server.url + path.replace(/\{\w+\}/, randomUUID());
      if ((await fetch(url, { method: method.toUpperCase() })).status !== 401) open.push(path);
    }
  }
  expect(Object.keys(paths)).toContain('/api/v1/feed');
  expect(open.map((path) => path.replace('/api/v1', '')).sort()).toEqual([
    '/auth/refresh',
    '/auth/request-code',
    '/auth/sign-out',
    '/auth/verify',
    '/health',
  ]);
});

it.for(['gzip', 'br'])('compresses JSON with %s', async (encoding) => {
  const user = await server.signIn();
  await user.put('/profile', {
    goal: 'new_job',
    sectors: ['finance'],
    skills: ['excel'],
    city: 'Antananarivo',
    remoteOk: true,
    contractTypes: ['cdi'],
    availability: 'immediate',
  });
  const headers = { ...bearer(user.accessToken), 'accept-encoding': encoding };
  const reply = await fetch(`${server.url}/api/v1/feed`, { headers });
  expect(reply.headers.get('content-encoding')).toBe(encoding);
  expect(reply.headers.get('cache-control')).toBe('private, no-store');
  expect(await reply.json()).toHaveProperty('items.length', 20);
});

it('sends security headers that need no HTTPS, and names no other host', async () => {
  const reply = await fetch(`${server.url}/api/docs`);
  const policy = reply.headers.get('content-security-policy');
  expect(policy).toContain("script-src 'self';");
  expect(policy).not.toMatch(/upgrade-insecure-requests|https:/);
  expect(reply.headers.get('x-content-type-options')).toBe('nosniff');
  expect(reply.headers.has('strict-transport-security')).toBe(false);
  expect(reply.headers.has('x-powered-by')).toBe(false);
  expect(await reply.text()).not.toMatch(/(src|href)=.https?:/);
});
