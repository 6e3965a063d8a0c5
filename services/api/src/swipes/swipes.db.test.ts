import { expect, it } from 'vitest';
import { goodOffers, ingest, newCandidate, sharedServer, titlesAt } from '../../test/candidates.ts';

const server = sharedServer();

it('ignores a repeat with a 200, and keeps the first choice', async () => {
  const [offerId] = await ingest(server, goodOffers(1));
  const user = await newCandidate(server);
  expect((await user.post('/swipes', { offerId, action: 'like' })).status).toBe(201);
  expect((await user.post('/swipes', { offerId, action: 'pass' })).status).toBe(200);
  expect((await user.get(`/offers/${offerId}`)).body.swipe).toBe('like');
  expect(
    (await user.post('/swipes', { offerId: crypto.randomUUID(), action: 'like' })).status,
  ).toBe(404);
});

it("undoes the swipe received last, whatever the phone's clock said, and only once if named", async () => {
  const [first, second] = await ingest(server, goodOffers(2));
  const user = await newCandidate(server);
  await user.post('/swipes', { offerId: first, action: 'like', createdAt: '2099-01-01T00:00:00Z' });
  await user.post('/swipes', {
    offerId: second,
    action: 'pass',
    createdAt: '1970-01-01T00:00:00Z',
  });
  expect(await titlesAt(user, '/feed')).toEqual([]);

  for (const named of [first, second, second]) {
    expect((await user.delete(`/swipes/last?offerId=${named}`)).status).toBe(204);
  }
  expect(await titlesAt(user, '/feed')).toEqual(['offer-1']);
  await user.delete('/swipes/last');
  expect(await titlesAt(user, '/feed')).toHaveLength(2);
});
