import { readFile } from 'node:fs/promises';
import type { Socket } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { deserialize, serialize } from 'node:v8';

// A command runs its SQL through the local server, because only one process may open the embedded
// database. One connection is one transaction. It opens with the key from the address file, which
// only the operator can read; then each line is one message.

export const CHANNEL_HOST = '127.0.0.1';

export interface ChannelAddress {
  port: number;
  key: string;
  label: string;
  /** Whether the server has the embedded database of this DATA_DIR open. */
  holdsFolder: boolean;
}

export type ChannelRequest =
  | { kind: 'query'; text: string; values?: unknown[] }
  | { kind: 'exec'; text: string }
  | { kind: 'commit' };

export type ChannelReply = { rows: unknown[] } | { failure: { message: string; code?: string } };

export function addressFile(dataDir: string): string {
  return join(dataDir, 'server.json');
}

export async function readAddress(dataDir: string): Promise<ChannelAddress | undefined> {
  try {
    return JSON.parse(await readFile(addressFile(dataDir), 'utf8')) as ChannelAddress;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
}

/** V8's format keeps dates and buffers, which JSON would not. */
export function writeMessage(socket: Socket, message: ChannelRequest | ChannelReply): void {
  socket.write(`${serialize(message).toString('base64')}\n`);
}

/** Returns a function that gives the next message, and rejects once the connection is gone. */
export function messageReader<Message>(socket: Socket): () => Promise<Message> {
  const reader = createInterface({ input: socket });
  socket.once('close', () => reader.close());
  const lines = reader[Symbol.asyncIterator]();
  return async () => {
    const line = await lines.next();
    if (line.done) throw new Error('The connection was closed');
    return deserialize(Buffer.from(line.value, 'base64')) as Message;
  };
}
