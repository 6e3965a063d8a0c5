import { expect, it, onTestFinished } from 'vitest';
import { goodOffer, goodOffers, ingest } from '../../test/candidates.ts';
import { NOW } from '../../test/offer-lines.ts';
import { newSubscriber, pushesTo, sendDuePushes } from '../../test/pushes.ts';
import { openTestDatabase } from '../../test/test-database.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';

const SIX_PM = '2026-03-10T18:00:00+03:00';
const SUMMARY = 'Tolotra | 4 new offers match your profile';

async function start(sibling?: TestServer, now: Date | string = NOW) {
  const server = await startTestServer({
    now,
    env: sibling && { DATABASE_URL: sibling.environment.DATABASE_URL },
  });
  onTestFinished(server.stop);
  return server;
}

it('sends each summary once when two servers share the database', async () => {
  const first = await start();
  const second = await start(first);
  const users = [];
  while (users.length < 60) users.push(await newSubscriber(first, { mode: 'daily' }));
  await ingest(first, goodOffers(4));
  await Promise.all([sendDuePushes(first, SIX_PM), sendDuePushes(second, SIX_PM)]);
  const printed = [...first.printed, ...second.printed];
  for (const { userId } of users) expect(pushesTo({ printed }, userId)).toEqual([SUMMARY]);
});

it('catches up once, on starting, with an ingest and an 18:00 that it missed', async () => {
  const before = await start();
  const daily = await newSubscriber(before, { mode: 'daily' });
  const instant = await newSubscriber(before, { mode: 'instant' });
  await before.stop();
  const database = await openTestDatabase(before.environment.DATABASE_URL);
  await ingest({ database, clock: before.clock }, goodOffers(4));
  await database.close();

  const after = await start(before, '2026-03-10T18:20:00+03:00');
  await expect.poll(() => after.printed.length, { timeout: 30_000 }).toBe(5);
  expect(pushesTo(after, daily.userId)).toEqual([SUMMARY]);
  expect(pushesTo(after, instant.userId)).toHaveLength(4);
  await after.stop();

  const again = await start(before, '2026-03-10T18:21:00+03:00');
  await sendDuePushes(again);
  expect(again.printed).toEqual([]);
});

it('alerts for an offer whose ingest commits after later rounds have run', async () => {
  const server = await start();
  await ingest(server, [goodOffer('old')]);
  const { userId } = await newSubscriber(server, { mode: 'instant' });
  await server.database.transaction(async (sql) => {
    await sql.exec(`
      INSERT INTO offers (source_id, external_id, title, company, remote, sector, skills, city,
        contract_type, description, url, posted_at, ingested_at)
      SELECT source_id, 'late', 'late', company, remote, sector, skills, city,
        contract_type, description, url, posted_at, ingested_at FROM offers`);
    await sendDuePushes(server, SIX_PM);
  });
  await sendDuePushes(server);
  expect(pushesTo(server, userId)).toEqual(['New offer, 95 % match | late']);
});
