import type { AddressInfo } from 'node:net';
import { ConsoleLogger } from '@nestjs/common';
import type { INestApplication, LoggerService } from '@nestjs/common';
import { Clock } from '../config/clock.ts';
import { OperatorError } from '../config/operator-error.ts';
import { Printer } from '../config/printer.ts';
import type { Settings } from '../config/settings.ts';
import { listenForCommands } from '../database/channel/channel-listener.ts';
import type { ConnectedDatabase } from '../database/connected-database.ts';
import { openDatabase } from '../database/open-database.ts';
import { createApp } from './create-app.ts';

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

export async function startServer(
  settings: Settings,
  parts: ServerParts = {},
): Promise<RunningServer> {
  const { clock = new Clock(), printer = new Printer() } = parts;
  const { logger = new ConsoleLogger({ logLevels: ['warn', 'error'] }) } = parts;
  const database = parts.database ?? (await openDatabase(settings));

  const closers = [() => database.close()];
  const stop = async (): Promise<void> => {
    for (const close of closers.splice(0).reverse()) await close();
  };

  try {
    const app = await createApp({ settings, clock, printer }, database, logger);
    closers.push(() => app.close());
    await app.init();
    if (settings.local) closers.push(await listenForCommands(database, settings.dataDir));

    const { host } = settings;
    await app.listen(settings.port, host).catch((error: Error) => {
      throw new OperatorError(`Cannot listen there; set PORT or HOST. ${error.message}`);
    });
    const { port } = app.getHttpServer().address() as AddressInfo;
    const url = `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
    return { app, url, databaseLabel: database.label, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
