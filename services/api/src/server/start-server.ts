import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { INestApplication, LoggerService } from '@nestjs/common';
import { Clock } from '../config/clock.ts';
import { OperatorError } from '../config/operator-error.ts';
import { Printer } from '../config/printer.ts';
import type { Settings } from '../config/settings.ts';
import { ChannelDatabase } from '../database/channel/channel-database.ts';
import { listenForCommands } from '../database/channel/channel-listener.ts';
import type { ConnectedDatabase } from '../database/connected-database.ts';
import { openDatabase } from '../database/open-database.ts';
import { markAsProduction } from '../database/production-mark.ts';
import { createApp } from './create-app.ts';
import { drain } from './drain.ts';
import { RedactingLogger } from './redacting-logger.ts';

export interface RunningServer {
  app: INestApplication;
  url: string;
  databaseLabel: string;
  stop(): Promise<void>;
}

/** What tests replace. The server closes the database when it stops. */
export interface ServerParts {
  clock?: Clock;
  printer?: Printer;
  logger?: LoggerService;
  database?: ConnectedDatabase;
}

/** Of two local servers on one DATA_DIR, commands go to the one that holds its database. */
async function takesCommands({ local, databaseUrl, dataDir }: Settings): Promise<boolean> {
  return local && !(databaseUrl && (await ChannelDatabase.find(dataDir)));
}

export async function startServer(
  settings: Settings,
  parts: ServerParts = {},
): Promise<RunningServer> {
  const { clock = new Clock(), printer = new Printer(), logger = new RedactingLogger() } = parts;
  const database = parts.database ?? (await openDatabase(settings, settings.local));

  const closers = [() => database.close()];
  const stop = async (): Promise<void> => {
    for (const close of closers.splice(0).reverse()) await close();
  };

  try {
    if (!settings.local) await markAsProduction(database);
    const app = await createApp({ settings, clock, printer }, database, logger);
    closers.push(() => app.close());
    await app.init();

    const { host } = settings;
    await app.listen(settings.port, host).catch((error: Error) => {
      throw new OperatorError(`Cannot listen there; set PORT or HOST. ${error.message}`);
    });
    const httpServer: Server = app.getHttpServer();
    closers.push(() => drain(httpServer));
    if (await takesCommands(settings)) closers.push(await listenForCommands(database, settings));

    const { port } = httpServer.address() as AddressInfo;
    const url = `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
    return { app, url, databaseLabel: database.label, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
