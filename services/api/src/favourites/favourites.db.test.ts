import { expect, it } from 'vitest';
import { goodOffers, ingest, newCandidate, sharedServer, titlesAt } from '../../test/candidates.ts';

const server = sharedServer();

it('lists newest first, page by page, and gives an undone removal its place back', async () => {
  const ids = await ingest(server, goodOffers(3));
  const user = await newCandidate(server);
  for (const id of ids) await user.put(`/favourites/${id}`);
  const { items, nextCursor } = (await user.get('/favourites?limit=2')).body;
  expect(items).toMatchObject([{ title: 'offer-2' }, { title: 'offer-1' }]);
  expect(await titlesAt(user, `/favourites?cursor=${nextCursor}`)).toEqual(['offer-0']);

  await user.delete(`/favourites/${ids[1]}`);
  expect((await user.get(`/favourites/${ids[1]}`)).status).toBe(404);
  await user.put(`/favourites/${ids[1]}`, { createdAt: items[1].favouritedAt });
  expect(await titlesAt(user, '/favourites')).toEqual(['offer-2', 'offer-1', 'offer-0']);
});

it('keeps a favourite and a swipe apart', async () => {
  const [offerId] = await ingest(server, goodOffers(1));
  const user = await newCandidate(server);
  const state = async () => (await user.get(`/offers/${offerId}`)).body;
  await user.put(`/favourites/${offerId}`);
  expect(await state()).toMatchObject({ favourite: true, swipe: null });
  await user.post('/swipes', { offerId, action: 'like' });
  await user.delete(`/favourites/${offerId}`);
  expect(await state()).toMatchObject({ favourite: false, swipe: 'like' });
});
