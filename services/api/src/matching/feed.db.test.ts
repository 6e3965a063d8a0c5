import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bearer } from '../../test/api-client.ts';
import {
  ACCOUNTANT,
  goodOffer,
  goodOffers,
  ingest,
  newCandidate,
  sharedServer,
  titlesAt,
} from '../../test/candidates.ts';
import { SAMPLE_SECTORS } from '../ingestion/samples/sample-jobs.ts';

const server = sharedServer();

it('scores the sample record 95, and says why', async () => {
  await ingest(server, [goodOffer('A-1042')]);
  const { items } = (await (await newCandidate(server)).get('/feed')).body;
  expect(items).toMatchObject([
    {
      score: 95,
      breakdown: { sector: 25, skills: 35, city: 15, contract: 15, availability: 5, likes: 0 },
    },
  ]);
});

it('shows an ingest in the very next request', async () => {
  const user = await newCandidate(server);
  expect(await titlesAt(user, '/feed')).toEqual([]);
  await ingest(server, [goodOffer('new')]);
  expect(await titlesAt(user, '/feed')).toEqual(['new']);
  await ingest(server, [goodOffer('new', { sector: 'it' })]);
  expect((await user.get('/feed')).body.items).toMatchObject([{ score: 70 }]);
});

it.each([
  ['its deadline passes', () => server.clock.advance({ days: 11 }), 10],
  ['it is 60 days old', () => server.clock.advance({ days: 60 }), 90],
  ['its source drops it', () => ingest(server, [goodOffer('other')], { complete: true }), 90],
  [
    'its source is switched off',
    () => server.database.exec('UPDATE sources SET active = false'),
    90,
  ],
])(
  'an offer leaves the feed but stays a favourite when %s',
  async (_cause, expire, daysToDeadline) => {
    const expiresAt = new Date(
      server.clock.now().getTime() + daysToDeadline * 86_400_000,
    ).toISOString();
    const [offerId] = await ingest(server, [goodOffer('kept', { expiresAt })]);
    const user = await newCandidate(server);
    await user.put(`/favourites/${offerId}`);
    expect(await titlesAt(user, '/feed')).toEqual(['kept']);

    await expire();
    expect(await titlesAt(user, '/feed')).not.toContain('kept');
    expect((await user.get('/favourites')).body.items).toMatchObject([{ status: 'expired' }]);
    expect((await user.post('/swipes', { offerId, action: 'like' })).status).toBe(201);
  },
);

it('restarts a cursor after a profile change, and keeps past swipes', async () => {
  await ingest(server, goodOffers(5));
  const user = await newCandidate(server);
  const { items, nextCursor } = (await user.get('/feed?limit=2')).body;
  await user.post('/swipes', { offerId: items[0].id, action: 'pass' });
  await user.put('/profile', { ...ACCOUNTANT, availability: 'later' });
  const restarted = (await user.get(`/feed?cursor=${nextCursor}`)).body.items;
  expect(restarted).toHaveLength(4);
  expect(restarted[0]).toMatchObject({ id: items[1].id, score: 93 });
});

it('answers 404 with no profile, and 400 naming the field for bad input', async () => {
  const user = await server.signIn();
  for (const path of ['/feed', '/favourites', '/profile']) {
    expect(await user.get(path)).toMatchObject({ status: 404, body: { code: 'profile_missing' } });
  }
  const refusals = {
    limit: user.get('/feed?limit=51'),
    cursor: user.get('/feed?cursor=nonsense'),
    offerId: user.get('/offers/1'),
    action: user.post('/swipes', { offerId: crypto.randomUUID(), action: 'love' }),
    sectors: user.put('/profile', { ...ACCOUNTANT, sectors: [] }),
    skills: user.put('/profile', { ...ACCOUNTANT, skills: ['  '] }),
    city: user.put('/profile', { ...ACCOUNTANT, city: 'Paris' }),
  };
  for (const [field, refusal] of Object.entries(refusals)) {
    expect(await refusal).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(field) },
    });
  }
});

it('sends 20 offers with 1,500-character descriptions in at most 18 kB', async () => {
  // Words in random order, which compress less well than real sentences.
  const words = Object.values(SAMPLE_SECTORS).flatMap(({ jobs }) =>
    jobs.flatMap((job) => job[2].split(' ')),
  );
  const texts = fc.sample(fc.noBias(fc.shuffledSubarray(words, { minLength: 400 })), {
    seed: 261,
    numRuns: 20,
  });
  const descriptions = texts.map((text) => text.join(' ').slice(0, 1500));
  await ingest(
    server,
    descriptions.map((description, index) => goodOffer(`offer-${index}`, { description })),
  );
  const user = await newCandidate(server);
  const { items } = (await user.get('/feed')).body;
  expect(items.filter(({ description }) => description.length >= 1495)).toHaveLength(20);

  // Android's HTTP client asks for gzip only.
  const headers = { ...bearer(user.accessToken), 'accept-encoding': 'gzip' };
  const reply = await new Promise((resolve) =>
    get(`${server.url}/api/v1/feed`, { headers }, resolve),
  );
  expect((await buffer(reply)).length + reply.rawHeaders.join(': ').length).toBeLessThanOrEqual(
    18_000,
  );
});
