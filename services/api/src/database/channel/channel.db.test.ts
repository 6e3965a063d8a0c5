import { once } from 'node:events';
import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { openTestDatabase } from '../../../test/test-database.ts';
import type { SqlDatabase } from '../sql-database.ts';
import { ChannelDatabase } from './channel-database.ts';
import { listenForCommands } from './channel-listener.ts';
import { addressFile, CHANNEL_HOST, readAddress, writeMessage } from './protocol.ts';

const dataDir = mkdtempSync(join(tmpdir(), 'tolotra-test-'));
let database: SqlDatabase;
let channel: SqlDatabase;
let stopListening: () => Promise<void>;

beforeAll(async () => {
  database = await openTestDatabase();
  await database.exec('CREATE TABLE notes (text text)');
  stopListening = await listenForCommands(database, { dataDir, databaseUrl: undefined });
  channel = (await ChannelDatabase.find(dataDir))!;
});
beforeEach(async () => void (await database.exec('DELETE FROM notes')));
afterAll(async () => {
  await database.close();
  rmSync(dataDir, { recursive: true });
});

const notes = () => database.query('SELECT text FROM notes');

it('gives the same values as the database itself, however large', async () => {
  const row = { at: new Date('2027-03-02T08:00:00.123Z'), big: 5, list: ['é\n', 'x'.repeat(3e6)] };
  for (const sql of [database, channel]) {
    const query = 'SELECT $1::timestamptz AS at, $2::bigint AS big, $3::text[] AS list';
    expect(await sql.query(query, Object.values(row))).toEqual([row]);
  }
});

it('commits a transaction whole or not at all', async () => {
  const failing = channel.transaction(async (sql) => {
    await sql.query(`INSERT INTO notes VALUES ('lost')`);
    await sql.query('SELECT 1 / 0');
  });
  await expect(failing).rejects.toMatchObject({ code: '22012' });
  await channel.transaction((sql) => sql.query(`INSERT INTO notes VALUES ('kept')`));
  expect(await notes()).toEqual([{ text: 'kept' }]);
});

it('serves only whoever can read the address file', async () => {
  expect(statSync(addressFile(dataDir)).mode & 0o077).toBe(0);
  const { port, key } = (await readAddress(dataDir))!;
  const socket = connect(port, CHANNEL_HOST).resume();
  socket.write('0'.repeat(key.length));
  writeMessage(socket, { kind: 'exec', text: `INSERT INTO notes VALUES ('stranger')` });
  writeMessage(socket, { kind: 'commit' });
  await once(socket, 'close').catch((error) => expect(error.code).toBe('ECONNRESET'));
  expect(await notes()).toEqual([]);
});

it('rolls back when the server stops, and then finds no server at a stale address', async () => {
  const address = await readAddress(dataDir);
  const interrupted = channel.transaction(async (sql) => {
    await sql.query(`INSERT INTO notes VALUES ('lost')`);
    await stopListening();
  });
  await expect(interrupted).rejects.toThrow('connection to the local server was lost');
  expect(await notes()).toEqual([]);

  expect(await readAddress(dataDir)).toBeUndefined();
  writeFileSync(addressFile(dataDir), JSON.stringify(address));
  expect(await ChannelDatabase.find(dataDir)).toBeUndefined();
});
