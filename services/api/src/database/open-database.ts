import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Environment } from '../config/environment.ts';
import { createDataDir } from '../config/local-secret.ts';
import { OperatorError } from '../config/operator-error.ts';
import { readDatabaseSettings } from '../config/read-settings.ts';
import { MEMORY_DATABASE_URL } from '../config/settings.ts';
import type { DatabaseSettings } from '../config/settings.ts';
import { ChannelDatabase } from './channel/channel-database.ts';
import type { ConnectedDatabase } from './connected-database.ts';
import type { SqlDatabase } from './sql-database.ts';

function embeddedFolder(dataDir: string): string {
  return join(dataDir, 'database');
}

/** Opens and migrates the database. Each driver is loaded only where it is used. */
export async function openDatabase(
  settings: DatabaseSettings,
  forLocalServer = false,
): Promise<ConnectedDatabase> {
  const { databaseUrl, dataDir } = settings;
  if (databaseUrl && databaseUrl !== MEMORY_DATABASE_URL) {
    const { PostgresDatabase } = await import('./postgres-database.ts');
    return PostgresDatabase.open(databaseUrl, forLocalServer);
  }
  const { EmbeddedDatabase } = await import('./embedded-database.ts');
  if (databaseUrl) return EmbeddedDatabase.inMemory();
  createDataDir(dataDir);
  return EmbeddedDatabase.inFolder(embeddedFolder(dataDir), dataDir);
}

async function findDatabase(settings: DatabaseSettings): Promise<SqlDatabase> {
  const { databaseUrl, dataDir } = settings;
  if (databaseUrl && databaseUrl !== MEMORY_DATABASE_URL) return openDatabase(settings);

  const throughServer = await ChannelDatabase.find(dataDir);
  if (throughServer) return throughServer;
  if (!databaseUrl && existsSync(embeddedFolder(dataDir))) {
    return openDatabase(settings).catch(async (error: unknown) => {
      // The folder may be locked by a server that was still starting a moment ago.
      const started = await ChannelDatabase.find(dataDir);
      if (!started) throw error;
      return started;
    });
  }
  throw new OperatorError(
    `There is no database in ${dataDir}. Start \`tolotra serve --local\` first, or set DATA_DIR or a PostgreSQL DATABASE_URL.`,
  );
}

/** Gives a command the operator's database, whether or not a server runs. Never creates one. */
export async function withOperatorDatabase<Result>(
  work: (database: SqlDatabase) => Promise<Result>,
  environment: Environment = process.env,
): Promise<Result> {
  const database = await findDatabase(readDatabaseSettings(environment));
  process.stderr.write(`Using ${database.label}\n`);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
