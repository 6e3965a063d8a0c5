import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { offerLine, toJsonLines } from '../../../test/offer-lines.ts';
import { runCommand } from '../../../test/run-command.ts';
import { startTestServer, type TestServer } from '../../../test/test-server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const tolotra = (command: string, input?: string) =>
  runCommand(command.split(' '), server.environment, input);
const line = (id: string, fields = {}) =>
  offerLine(id, { postedAt: new Date().toISOString(), ...fields });

describe('tolotra ingest, beside a running server', () => {
  it('exits with 0 when all is done, and with 1 when a line is refused', async () => {
    const first = await tolotra('ingest -', toJsonLines([line('a', { sector: 'Divers' })]));
    expect(first).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(/^1 inserted, 0 updated/),
    });
    expect(first.stderr).toMatch(/^Using .*\nunknown sector: 1, such as "Divers"\n$/);

    const second = await tolotra(
      'ingest - --json --complete',
      toJsonLines([line('b'), line('c', { url: null })]),
    );
    expect(second.exitCode).toBe(1);
    expect(JSON.parse(second.stdout)).toEqual({
      inserted: 1,
      updated: 0,
      unchanged: 0,
      expired: 0,
      rejected: 1,
    });
    expect(second.stderr).toMatch(/line 2: url is missing\nNo offer was expired/);
    expect(await server.orm.offer.count({ where: { status: 'active' } })).toBe(2);
  });

  it('exits with 2 and names the cause when nothing is done', async () => {
    const noDatabase = { DATA_DIR: join(server.environment.DATA_DIR, 'none') };
    const results = [
      await tolotra('ingest missing.jsonl'),
      await tolotra('ingest -'),
      await runCommand(['ingest', '-'], noDatabase),
    ];
    expect(results).toMatchObject(
      [/Cannot read missing.jsonl: no such file/, /holds no offers/, /There is no database/].map(
        (cause) => ({
          exitCode: 2,
          stderr: expect.stringMatching(cause),
        }),
      ),
    );
  });

  it('takes what enrich prints', async () => {
    const enriched = await runCommand(
      ['enrich', '-'],
      {},
      toJsonLines([line('d', { title: 'Juriste à Tuléar' })]),
    );
    expect(enriched.exitCode).toBe(0);
    await tolotra('ingest -', enriched.stdout);
    expect(await server.orm.offer.findMany({ where: { externalId: 'd' } })).toMatchObject([
      { sector: 'legal', city: 'Toliara' },
    ]);
  });
});

describe('tolotra source', () => {
  it('sets and lists a source, and refuses one that does not exist', async () => {
    await tolotra('ingest -', toJsonLines([line('a', { sourceId: 'second' })]));
    await tolotra('source set second --name Deux --home-url https://deux.example --active false');
    expect((await tolotra('source list')).stdout).toMatch(
      /second +Deux +inactive +1 +\d{4}-.* https:\/\/deux.example/,
    );
    expect(await tolotra('source set third --active')).toMatchObject({
      exitCode: 2,
      stderr: expect.stringMatching(/no source "third"/),
    });
  });
});
