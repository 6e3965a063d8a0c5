import { expect, it } from 'vitest';
import { goodOffers, ingest, sharedServer } from '../../test/candidates.ts';
import { newSubscriber, sendDuePushes } from '../../test/pushes.ts';
import { JobRunner } from '../jobs/job-runner.service.ts';
import { AccountPurge } from './account-purge.job.ts';

const server = sharedServer();

/** Every row of every table, the job queue's included. */
async function dump(): Promise<string> {
  const tables = await server.database.query<{ name: string }>(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const selects = tables.map(({ name }) => `SELECT t::text FROM ${name} t`);
  return JSON.stringify(await server.database.exec(selects.join(' UNION ALL ')));
}

it("leaves neither a deleted user's id nor their number in any table", async () => {
  const leaving = await newSubscriber(server, { mode: 'instant' });
  const staying = await newSubscriber(server, { mode: 'instant' });
  const [offerId] = await ingest(server, goodOffers(2));
  for (const user of [leaving, staying]) {
    await user.post('/swipes', { offerId, action: 'like' });
    await user.put(`/favourites/${offerId}`);
  }
  await sendDuePushes(server);
  expect((await leaving.delete('/account')).status).toBe(204);
  expect((await leaving.get('/account')).status).toBe(401);
  expect(await dump()).toContain(leaving.userId);

  // As at a start: the job checks at once.
  await server.get(JobRunner).keepRunning(server.get(AccountPurge));
  await expect.poll(dump, { timeout: 30_000 }).not.toContain(leaving.userId);
  expect(await dump()).not.toContain(leaving.phone.slice('+261'.length));
  expect((await staying.get(`/favourites/${offerId}`)).body).toMatchObject({ swipe: 'like' });
});

it('lets the number start a new account, which the purge leaves alone', async () => {
  const old = await newSubscriber(server, { mode: 'daily' });
  await old.delete('/account');
  const fresh = await server.signIn(old.phone);
  await server.get(AccountPurge).run();
  expect(fresh.isNew).toBe(true);
  expect(fresh.userId).not.toBe(old.userId);
  expect((await fresh.get('/account')).body).toMatchObject({ phone: old.phone });
});
