import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';
import { createDataDir } from '../../config/local-secret.ts';
import type { DatabaseSettings } from '../../config/settings.ts';
import type { Sql, SqlDatabase } from '../sql-database.ts';
import { addressFile, CHANNEL_HOST, messageReader, readAddress, writeMessage } from './protocol.ts';
import type { ChannelAddress, ChannelReply, ChannelRequest } from './protocol.ts';

/** A command that stalls inside a transaction would hold up every request. */
const MAX_SILENCE_MS = 30_000;

function failureOf(error: unknown): ChannelReply {
  const { message, code } = error as NodeJS.ErrnoException;
  return { failure: { message, code } };
}

async function relayUntilCommit(socket: Socket, sql: Sql): Promise<void> {
  const nextRequest = messageReader<ChannelRequest>(socket);
  for (;;) {
    socket.setTimeout(MAX_SILENCE_MS);
    const request = await nextRequest();
    socket.setTimeout(0);
    if (request.kind === 'commit') return;
    const running =
      request.kind === 'query' ? sql.query(request.text, request.values) : sql.exec(request.text);
    writeMessage(socket, await running.then((rows) => ({ rows }), failureOf));
  }
}

function admit(socket: Socket, key: Buffer, database: SqlDatabase): void {
  socket.setTimeout(MAX_SILENCE_MS).on('timeout', () => socket.destroy());
  socket.on('error', () => socket.destroy());
  socket.on('readable', function checkKey() {
    const given = socket.read(key.length) as Buffer | null;
    if (!given) return;
    socket.off('readable', checkKey).setTimeout(0);
    if (given.length !== key.length || !timingSafeEqual(given, key)) {
      socket.destroy();
      return;
    }
    void database
      .transaction(async (sql) => {
        if (!socket.destroyed) await relayUntilCommit(socket, sql);
      })
      .then(() => ({ rows: [] }), failureOf)
      .then((reply) => writeMessage(socket, reply));
  });
}

/** Lets the operator's commands use this server's database. Returns the way to stop. */
export async function listenForCommands(
  database: SqlDatabase,
  { dataDir, databaseUrl }: DatabaseSettings,
): Promise<() => Promise<void>> {
  const key = randomBytes(32).toString('hex');
  const sockets = new Set<Socket>();
  const listener = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    admit(socket, Buffer.from(key), database);
  });
  await once(listener.listen(0, CHANNEL_HOST), 'listening');

  const { port } = listener.address() as AddressInfo;
  const address: ChannelAddress = { port, key, label: database.label, holdsFolder: !databaseUrl };
  const file = addressFile(dataDir);
  createDataDir(dataDir);
  await writeFile(`${file}.${port}`, JSON.stringify(address), { mode: 0o600 });
  await rename(`${file}.${port}`, file);

  return async () => {
    listener.close();
    for (const socket of sockets) socket.destroy();
    if ((await readAddress(dataDir))?.key === key) await rm(file);
  };
}
