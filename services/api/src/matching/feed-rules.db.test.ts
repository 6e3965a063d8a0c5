import { AVAILABILITIES, CONTRACT_TYPES, SWIPE_ACTIONS } from '@tolotra/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  clearServer,
  goodOffer,
  ingest,
  newCandidate,
  sharedServer,
} from '../../test/candidates.ts';
import { NOW } from '../../test/offer-lines.ts';
import { slowBreakdown, slowFeed } from '../../test/slow-feed.ts';

const server = sharedServer();

const SECTORS = ['finance', 'it', 'sales', 'health'];
const CITIES = ['Antananarivo', 'Toamasina', 'Nosy Be'];
const SKILLS = [
  'excel',
  'EXCEL ',
  'sage',
  'c',
  'c++',
  'c#',
  'comptabilité',
  'Comptabilite',
  'comptabilite\u0301',
  'power bi',
  'PowerBI',
  'vente',
  'sql',
];
const daysFromNow = (days) => new Date(new Date(NOW).getTime() + days * 86_400_000).toISOString();
const orNull = (values) => fc.constantFrom(null, ...values);

const anyOffer = fc.record({
  sector: orNull(SECTORS),
  city: orNull(CITIES),
  remote: fc.boolean(),
  contractType: orNull(CONTRACT_TYPES),
  skills: fc.array(fc.constantFrom(...SKILLS, ' '), { maxLength: 6 }),
  // Few dates, so that ties are common.
  postedAt: fc.constantFrom(-1, -1, -2, -30, -59, -61).map(daysFromNow),
  expiresAt: fc.constantFrom(null, null, null, daysFromNow(5), daysFromNow(-0.5)),
});
const anyProfile = fc.record({
  sectors: fc.subarray(SECTORS, { minLength: 1 }),
  skills: fc.subarray(SKILLS, { minLength: 1, maxLength: 5 }),
  city: fc.constantFrom(...CITIES),
  remoteOk: fc.boolean(),
  contractTypes: fc.subarray([...CONTRACT_TYPES], { minLength: 1 }),
  availability: fc.constantFrom(...AVAILABILITIES),
});
const anyWorld = fc.record({
  profile: anyProfile,
  traits: fc.array(anyOffer, { minLength: 70, maxLength: 90 }),
  actions: fc.array(fc.constantFrom('like', ...SWIPE_ACTIONS), { maxLength: 60, size: 'max' }),
  limit: fc.integer({ min: 3, max: 20 }),
});

async function arrange({ profile, traits, actions }) {
  await clearServer(server);
  const ids = await ingest(
    server,
    traits.map((fields, index) => goodOffer(`offer-${index}`, fields)),
  );
  const offers = traits.map((fields, index) => ({ ...fields, id: ids[index] }));
  const user = await newCandidate(server, profile);
  const swipes = actions.map((action, index) => ({ offer: offers[index], action }));
  for (const { offer, action } of swipes) await user.post('/swipes', { offerId: offer.id, action });
  return { user, offers, swipes, expected: slowFeed(profile, offers, swipes, server.clock.now()) };
}

async function walk(user, limit, onOffer = async (_offer) => {}) {
  const seen = [];
  let query = '';
  for (;;) {
    const { items, nextCursor } = (await user.get(`/feed?limit=${limit}${query}`)).body;
    for (const offer of items) await onOffer(offer);
    seen.push(
      ...items.map(({ id, postedAt, score, breakdown }) => ({ id, postedAt, score, breakdown })),
    );
    if (nextCursor === null) return seen;
    query = `&cursor=${nextCursor}`;
  }
}

it('gives the order and breakdowns of a slow, obvious reading of the rules', async () => {
  const property = fc.asyncProperty(anyWorld, async (world) => {
    const { user, offers, swipes, expected } = await arrange(world);
    expect(await walk(user, world.limit)).toEqual(expected);

    // An offer that was itself liked does not count toward its own bonus.
    const likes = swipes.filter(({ action }) => action === 'like').map(({ offer }) => offer);
    for (const offer of [...likes.slice(-3), offers[0]]) {
      const { breakdown } = (await user.get(`/offers/${offer.id}`)).body;
      expect(breakdown).toEqual(slowBreakdown(world.profile, offer, likes));
    }
  });
  await fc.assert(property, { seed: 261, numRuns: 15, endOnFailure: true });
}, 120_000);

it('shows each offer once to a user who likes them while paging', async () => {
  const property = fc.asyncProperty(anyWorld, async (world) => {
    const { user, offers, swipes, expected } = await arrange({ ...world, actions: [] });
    const seen = await walk(user, world.limit, async ({ id }) => {
      await user.post('/swipes', { offerId: id, action: 'like' });
      swipes.push({ offer: offers.find((offer) => offer.id === id), action: 'like' });
    });
    expect(seen).toEqual(expected);
    // What is left is only what those likes lifted over the threshold.
    expect(await walk(user, 50)).toEqual(
      slowFeed(world.profile, offers, swipes, server.clock.now()),
    );
  });
  await fc.assert(property, { seed: 262, numRuns: 6, endOnFailure: true });
}, 120_000);
