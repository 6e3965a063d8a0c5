import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, inject, it, onTestFinished } from 'vitest';
import { apiClient, bearer } from '../../test/api-client.ts';
import { startPostgres } from '../../test/launchers/postgres.ts';
import type { ThrowawayPostgres } from '../../test/launchers/postgres.ts';
import { waitFor } from '../../test/launchers/processes.ts';
import { productionVariables, serveTolotra, spawnTolotra } from '../../test/launchers/tolotra.ts';
import type { ServerProcess } from '../../test/launchers/tolotra.ts';
import { gist, inParallel, otherThan, signInSteps, tally } from '../../test/sign-in-steps.ts';
import { GATEWAY_PASSWORD, startStandInGateway } from '../../test/stand-in-gateway.ts';
import type { StandInGateway } from '../../test/stand-in-gateway.ts';
import { openTestDatabase } from '../../test/test-database.ts';
import { codeIn, newPhone } from '../../test/test-server.ts';
import type { SqlDatabase } from '../database/sql-database.ts';

describe.runIf(inject('postgresUrl'))('production processes, started together', () => {
  let postgres: ThrowawayPostgres;
  let gateway: StandInGateway;
  let database: SqlDatabase;
  let env: Record<string, string>;
  let servers: ServerProcess[] = [];
  const secrets = [GATEWAY_PASSWORD];

  beforeAll(async () => {
    [postgres, gateway] = await Promise.all([startPostgres(), startStandInGateway()]);
    env = productionVariables(await postgres.createDatabase(), gateway.url);
    // The tests kill the third and stop the fourth.
    servers = await inParallel(4, () => serveTolotra([], env));
    database = await openTestDatabase(env.DATABASE_URL);
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await database?.close();
    gateway.stop();
    await postgres.stop();
  });

  const on = (index: number) => signInSteps(apiClient(servers[index]!.url));
  const as = (token: string, index: number) => apiClient(servers[index]!.url, bearer(token));

  async function sendCode() {
    const phone = newPhone();
    await on(0).request(phone);
    return { phone, code: codeIn(gateway.textsTo(phone)[0]) };
  }

  async function signIn() {
    const { phone, code } = await sendCode();
    const { body } = await on(1).verify(phone, code);
    secrets.push(phone.slice(4), body.accessToken, body.refreshToken);
    return body;
  }

  it('all come up on an empty database, and ask for HTTPS', async () => {
    for (const { url } of servers) {
      const { status, headers } = await apiClient(url).get('/health');
      expect([status, headers.has('strict-transport-security')]).toEqual([200, true]);
    }
  });

  it('send one SMS for 50 parallel requests', async () => {
    const phone = newPhone();
    expect(tally(await inParallel(50, (i) => on(i % 2).request(phone)))).toEqual({
      204: 1,
      429: 49,
    });
    expect(gateway.textsTo(phone)).toHaveLength(1);
  });

  it('spend exactly 5 tries on 50 parallel wrong guesses', async () => {
    const { phone, code } = await sendCode();
    const replies = await inParallel(50, (i) => on(i % 2).verify(phone, otherThan(code, i + 1)));
    expect(tally(replies)).toEqual({ 401: 4, 423: 46 });
    expect(replies.flatMap(({ body }) => body.attemptsLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
    expect(await database.query('SELECT id FROM wrong_guesses')).toHaveLength(5);
  });

  it('sign in once for 50 parallel right guesses', async () => {
    const { phone, code } = await sendCode();
    const replies = await inParallel(50, (i) => on(i % 2).verify(phone, code, randomUUID()));
    expect(tally(replies)).toEqual({ 200: 1, 401: 49 });
    const signIns = 'SELECT 1 FROM sign_ins JOIN users ON users.id = user_id WHERE phone = $1';
    expect(await database.query(signIns, [phone])).toHaveLength(1);
  });

  it('honour a sign-out made on another at once', async () => {
    const { accessToken, refreshToken } = await signIn();
    expect(gist(await as(accessToken, 0).get('/account'))).toBe('200');
    await on(1).signOut(refreshToken);
    expect(gist(await as(accessToken, 0).get('/account'))).toBe('401 unauthorized');
  });

  it('lose no acknowledged swipe when one is killed under load', async () => {
    const { accessToken } = await signIn();
    await database.query(`INSERT INTO sources VALUES ('s', 'S', 'https://source.example')`);
    const waiting = await database.query<{ id: string }>(`
      INSERT INTO offers (source_id, external_id, title, company, remote, skills, description, url, posted_at, ingested_at)
      SELECT 's', n, 'T', '', false, '{}', '', 'https://source.example', now(), now()
      FROM generate_series(1, 400) n RETURNING id`);
    const acknowledged: string[] = [];
    const swipeUntilCut = async () => {
      for (let offer; (offer = waiting.pop());) {
        const swipe = { offerId: offer.id, action: 'like', createdAt: new Date() };
        expect((await as(accessToken, 2).post('/swipes', swipe)).status).toBeLessThan(300);
        if (acknowledged.push(offer.id) === 150) void servers[2]!.stop('SIGKILL');
      }
    };
    const endings = await inParallel(16, () => swipeUntilCut().catch((error) => error.name));

    expect(new Set(endings)).toEqual(new Set(['TypeError']));
    const stored = await database.query<{ id: string }>('SELECT offer_id AS id FROM swipes');
    expect(acknowledged.length).toBeGreaterThanOrEqual(150);
    expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  });

  it('finish a request in progress when told to stop, and take no new one', async () => {
    const { answer } = gateway;
    onTestFinished(() => void (gateway.answer = answer));
    const held = new Promise<() => void>((resolve) => {
      gateway.answer = (request, response) => resolve(() => answer(request, response));
    });
    const inProgress = on(3).request(newPhone());
    const release = await held;

    const stopped = servers[3]!.stop('SIGTERM');
    const isClosed = () => fetch(servers[3]!.url).then(() => false, Boolean);
    await waitFor('the port to close', isClosed);
    release();
    expect(gist(await inProgress)).toBe('204');
    expect((await stopped).exitCode).toBe(0);
  });

  it('answer 503 while the database is down, and recover by themselves', async () => {
    const { accessToken, refreshToken } = await signIn();
    const user = as(accessToken, 0);
    const calls = () =>
      Promise.all([
        user.get('/health'),
        user.get('/account'),
        on(0).refresh(refreshToken),
        on(0).request(newPhone()),
      ]).then((replies) => replies.map(gist));

    const seen = new Set<string>();
    let loading = true;
    const load = inParallel(8, async () => {
      while (loading) seen.add(gist(await user.patch('/account', { language: 'mg' })));
    });
    await waitFor('the load to start', () => seen.size);
    await postgres.pause();
    expect(await calls()).toEqual(Array(4).fill('503 database_unavailable'));
    loading = false;
    await load;
    expect([...seen].filter((reply) => !/^(200|429|503)/.test(reply))).toEqual([]);

    await postgres.resume();
    expect(await calls()).toEqual(['200', '200', '200', '204']);
  });

  it('keep a local server off their database', async () => {
    const { exitCode, stderr } = await spawnTolotra(['serve', '--local'], { ...env, PORT: '0' })
      .ended;
    expect([exitCode, stderr]).toEqual([
      2,
      expect.stringContaining('A production server has used'),
    ]);
  });

  it('log no code, token, gateway password or number', async () => {
    gateway.answer = (_, response) => response.writeHead(403).end();
    expect(gist(await on(0).request(newPhone()))).toBe('503 sms_unavailable');
    await waitFor('the log', () => servers[0]!.output.stderr.includes('Kannel refused'));

    const log = servers.map(({ output }) => output.stdout + output.stderr).join('');
    for (const secret of [...secrets, env.APP_SECRET]) expect(log).not.toContain(secret);
    for (const { to, text } of gateway.requests) {
      expect(log).not.toMatch(new RegExp(`${to!.slice(4)}|(?<!pid":)\\b${codeIn(text)}\\b`));
    }
  });
});
