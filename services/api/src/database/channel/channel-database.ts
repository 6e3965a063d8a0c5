import { connect } from 'node:net';
import { OperatorError } from '../../config/operator-error.ts';
import { SqlDatabase } from '../sql-database.ts';
import type { Sql } from '../sql-database.ts';
import { CHANNEL_HOST, messageReader, readAddress, writeMessage } from './protocol.ts';
import type { ChannelAddress, ChannelReply, ChannelRequest } from './protocol.ts';

class ServerGoneError extends OperatorError {}

/** The database of the local server that is running, as a command reaches it. */
export class ChannelDatabase extends SqlDatabase {
  readonly label: string;

  private constructor(private readonly address: ChannelAddress) {
    super();
    this.label = `${address.label}, through the running server`;
  }

  static async find(dataDir: string): Promise<ChannelDatabase | undefined> {
    const address = await readAddress(dataDir);
    if (!address) return undefined;
    const database = new ChannelDatabase(address);
    try {
      await database.query('SELECT 1');
      return database;
    } catch (error) {
      // A server that was killed leaves its address file behind.
      if (error instanceof ServerGoneError) return undefined;
      throw error;
    }
  }

  query<Row>(text: string, values?: unknown[]): Promise<Row[]> {
    return this.transaction((sql) => sql.query<Row>(text, values));
  }

  exec<Row>(script: string): Promise<Row[]> {
    return this.transaction((sql) => sql.exec<Row>(script));
  }

  async transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    const socket = connect({ host: CHANNEL_HOST, port: this.address.port, noDelay: true });
    socket.on('error', () => socket.destroy());
    const nextReply = messageReader<ChannelReply>(socket);
    socket.write(this.address.key);

    const send = async <Row>(request: ChannelRequest): Promise<Row[]> => {
      writeMessage(socket, request);
      const reply = await nextReply().catch((cause: unknown) => {
        throw new ServerGoneError('The connection to the local server was lost.', { cause });
      });
      if ('failure' in reply) throw Object.assign(new Error(), reply.failure);
      return reply.rows as Row[];
    };

    try {
      const result = await work({
        query: (text, values) => send({ kind: 'query', text, values }),
        exec: (text) => send({ kind: 'exec', text }),
      });
      await send({ kind: 'commit' });
      return result;
    } finally {
      socket.destroy();
    }
  }

  close(): Promise<void> {
    return Promise.resolve();
  }
}
