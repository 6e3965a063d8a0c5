import { SECTORS } from '@tolotra/shared';
import { SKILL_SYNONYMS } from '@tolotra/shared/vocabulary/skills';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { NOW } from '../../../test/offer-lines.ts';
import { startTestServer, type TestServer } from '../../../test/test-server.ts';
import { Settings } from '../../config/settings.ts';
import { listSources } from '../sources.store.ts';
import { sampleOffers } from './sample-offers.ts';
import { SamplesService } from './samples.service.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ samples: true, now: NOW })));
afterAll(() => server.stop());

const startAgain = (samples: boolean) =>
  new SamplesService(
    { ...server.get(Settings), samples },
    server.database,
    server.clock,
  ).onModuleInit();
const sources = () => listSources(server.database, server.clock.now());

describe('the samples', () => {
  it('cover every sector and many cities, with skills that the wizard suggests', async () => {
    const offers = await server.orm.offer.findMany();
    expect(offers).toHaveLength(sampleOffers(NOW).length);
    expect(new Set(offers.map((offer) => offer.sector))).toEqual(new Set(SECTORS));
    expect(new Set(offers.map((offer) => offer.city)).size).toBeGreaterThan(15);
    expect(offers.flatMap((offer) => offer.skills).filter((s) => !SKILL_SYNONYMS.has(s))).toEqual(
      [],
    );
    expect(offers.filter((offer) => !new URL(offer.url).host.endsWith('.example'))).toEqual([]);
    expect(offers.filter((offer) => offer.postedAt > NOW)).toEqual([]);
  });

  it('go when the server starts without them, and return as the same offers with new dates', async () => {
    const identities = () =>
      server.database.query('SELECT id, ingested_at FROM offers ORDER BY id');
    const before = await identities();
    await startAgain(false);
    expect(await sources()).toMatchObject([{ active: false }]);
    server.clock.advance({ days: 90 });
    await startAgain(true);
    expect(await sources()).toMatchObject([{ active: true, openOffers: before.length }]);
    expect(await identities()).toEqual(before);
  });
});
