import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  clearServer,
  goodOffer,
  goodOffers,
  ingest,
  newCandidate,
  sharedServer,
} from '../../test/candidates.ts';
import type { TestUser } from '../../test/test-server.ts';

const server = sharedServer();

async function feedIds(user: TestUser): Promise<string[]> {
  return (await user.get('/feed?limit=50')).body.items.map(({ id }: { id: string }) => id);
}

it('follows any mix of offer writes, swipes and undos', async () => {
  const kind = fc.constantFrom(
    'swipe',
    'swipe',
    'undo',
    'drop',
    'restore',
    'source',
    'read',
    'read',
  );
  const steps = fc.array(fc.tuple(kind, fc.nat(5)), { minLength: 15, maxLength: 25 });
  const property = fc.asyncProperty(steps, async (script) => {
    await clearServer(server);
    const user = await newCandidate(server);
    const ids = await ingest(server, goodOffers(6));
    for (const [step, index] of [...script, ['read', 0] as const]) {
      const id = ids[index]!;
      if (step === 'swipe') await user.post('/swipes', { offerId: id, action: 'pass' });
      if (step === 'undo') await user.delete('/swipes/last');
      if (step === 'source') await server.database.exec('UPDATE sources SET active = NOT active');
      if (step === 'drop' || step === 'restore') {
        const status = step === 'drop' ? 'expired' : 'active';
        await server.orm.offer.update({ where: { id }, data: { status } });
      }
      if (step === 'read') {
        const open = await server.orm.offer.findMany({
          where: { status: 'active', source: { active: true }, swipes: { none: {} } },
          orderBy: { id: 'asc' },
        });
        expect(await feedIds(user)).toEqual(open.map((offer) => offer.id));
      }
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 8 });
});

it('loads more changes than one query reads, and the next ingest after them', async () => {
  const user = await newCandidate(server);
  const ids = await ingest(server, goodOffers(2300));
  expect(await feedIds(user)).toEqual(ids.toSorted().slice(0, 50));
  const [newest] = await ingest(server, [goodOffer('newest', { postedAt: '2026-03-10' })]);
  expect((await feedIds(user))[0]).toBe(newest);
});

it("finds ended offers again when the server's clock is put right", async () => {
  const user = await newCandidate(server);
  server.clock.advance({ days: 70 });
  const ids = await ingest(server, goodOffers(1));
  expect(await feedIds(user)).toEqual([]);
  server.clock.advance({ days: -70 });
  expect(await feedIds(user)).toEqual(ids);
});
