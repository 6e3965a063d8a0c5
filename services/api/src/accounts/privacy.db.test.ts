import { expect, it } from 'vitest';
import {
  ACCOUNTANT,
  goodOffers,
  ingest,
  newCandidate,
  sharedServer,
} from '../../test/candidates.ts';

const server = sharedServer();
const CHOICES = {
  mode: 'daily',
  dailyTime: '07:15',
  timezone: 'Indian/Antananarivo',
  minScore: 41,
};

it("lets no user read or change another's data, on any route", async () => {
  const [offerId, ...liked] = await ingest(server, goodOffers(6));
  const owner = await newCandidate(server, { skills: ['excel', 'secret skill'] });
  for (const id of [...liked.slice(0, 3), offerId])
    await owner.post('/swipes', { offerId: id, action: 'like' });
  await owner.put(`/favourites/${offerId}`);
  await owner.put('/notification-settings', CHOICES);
  await owner.put('/push-token', { token: 'owner-token', platform: 'android' });

  const reads = [
    '/account',
    '/profile',
    '/feed',
    '/favourites',
    '/favourites/{offerId}',
    '/offers/{offerId}',
    '/notification-settings',
  ];
  const fill = (path) => `${path.replace('{offerId}', offerId)}?userId=${owner.userId}`;
  const everything = (user) =>
    Promise.all(reads.map(async (path) => (await user.get(fill(path))).body));
  const before = await everything(owner);

  const other = await newCandidate(server);
  const seen = JSON.stringify(await everything(other));
  for (const trace of [
    owner.userId,
    owner.phone,
    'secret skill',
    '07:15',
    '"favourite":true',
    '"swipe":"like"',
    '"likes":10',
  ]) {
    expect(JSON.stringify(before)).toContain(trace);
    expect(seen).not.toContain(trace);
  }

  const asOwner = { id: owner.userId, userId: owner.userId };
  const writes = [
    ['delete', '/swipes/last'],
    ['post', '/swipes', { ...asOwner, offerId: liked[4], action: 'pass' }],
    ['delete', '/favourites/{offerId}'],
    ['put', '/favourites/{offerId}', asOwner],
    ['put', '/profile', { ...asOwner, ...ACCOUNTANT, city: 'Toamasina' }],
    ['put', '/notification-settings', { ...asOwner, ...CHOICES, mode: 'off' }],
    ['put', '/push-token', { ...asOwner, token: 'other-token', platform: 'ios' }],
    ['patch', '/account', { ...asOwner, language: 'mg', tutorialDone: true }],
    ['delete', '/account'],
  ];
  for (const [method, path, body] of writes) {
    expect((await other[method](fill(path), body)).status, path).toBeLessThan(300);
  }
  expect(await everything(owner)).toEqual(before);
  expect(await server.database.query('SELECT token FROM push_tokens')).toEqual([
    { token: 'owner-token' },
  ]);

  // A route added later must join this test.
  const { paths } = await (await fetch(`${server.url}/api/docs-json`)).json();
  const routes = Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method} ${path.replace('/api/v1', '')}`),
    )
    .filter((route) => !/ \/(auth|health)/.test(route));
  const tried = [
    ...reads.map((path) => `get ${path}`),
    ...writes.map(([method, path]) => `${method} ${path}`),
  ];
  expect(routes.sort()).toEqual(tried.sort());
});
