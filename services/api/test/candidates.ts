import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import type { Language, ProfileCriteria } from '@tolotra/shared';
import { OfferImporter } from '../src/ingestion/offer-importer.ts';
import type { Fields } from '../src/ingestion/reading/json-lines.ts';
import { entriesOf, NOW, offerLine } from './offer-lines.ts';
import { startTestServer, type TestServer, type TestUser } from './test-server.ts';

export const ACCOUNTANT: ProfileCriteria = {
  goal: 'new_job',
  sectors: ['finance'],
  skills: ['excel', 'sage'],
  city: 'Antananarivo',
  remoteOk: false,
  contractTypes: ['cdd'],
  availability: 'immediate',
};

/** An offer that scores 95 for ACCOUNTANT, titled with its external id. */
export function goodOffer(externalId: string, fields: Fields = {}): Fields {
  const { city, skills } = ACCOUNTANT;
  const traits = { city, skills, sector: 'finance', contractType: 'cdd' };
  return offerLine(externalId, { title: externalId, ...traits, ...fields });
}

export function goodOffers(count: number, prefix = 'offer'): Fields[] {
  return Array.from({ length: count }, (_, index) => goodOffer(`${prefix}-${index}`));
}

/** Returns the offers' ids, in the order of `lines`. */
export async function ingest(
  { database, clock }: Pick<TestServer, 'database' | 'clock'>,
  lines: Fields[],
  { complete = false } = {},
): Promise<string[]> {
  await new OfferImporter(database, clock).run(entriesOf(lines), { complete, force: true });
  const rows = await database.query<{ id: string }>(
    `SELECT id FROM unnest($1::text[]) WITH ORDINALITY AS line (external_id, place)
     JOIN offers USING (external_id) ORDER BY place`,
    [lines.map((line) => line.externalId)],
  );
  expect(rows).toHaveLength(lines.length);
  return rows.map(({ id }) => id);
}

export async function newCandidate(
  server: TestServer,
  criteria: Partial<ProfileCriteria> = {},
  language: Language = 'en',
): Promise<TestUser> {
  const user = await server.signIn(undefined, language);
  expect((await user.put('/profile', { ...ACCOUNTANT, ...criteria })).status).toBe(200);
  return user;
}

export async function titlesAt(user: TestUser, path: string): Promise<string[]> {
  return (await user.get(path)).body.items.map((offer: { title: string }) => offer.title);
}

export async function clearServer({ database, clock, printed }: TestServer): Promise<void> {
  await database.exec('DELETE FROM users; DELETE FROM offers; UPDATE sources SET active = true');
  clock.set(NOW);
  printed.length = 0;
}

/** One server for a whole file. Each test finds it with no users or offers, and its clock at NOW. */
export function sharedServer(): TestServer {
  const server = {} as TestServer;
  const env = { SMS_PER_HOUR: '100000', REQUESTS_PER_USER_PER_MINUTE: '100000' };
  beforeAll(async () => void Object.assign(server, await startTestServer({ now: NOW, env })));
  beforeEach(() => clearServer(server));
  afterAll(() => server.stop());
  return server;
}
