import { inject } from 'vitest';
import type { ConnectedDatabase } from '../src/database/connected-database.ts';
import { EmbeddedDatabase } from '../src/database/embedded-database.ts';
import { PostgresDatabase } from '../src/database/postgres-database.ts';
import { createDatabaseOn } from './launchers/postgres.ts';

let emptyEmbedded: Promise<Blob> | undefined;

async function dumpEmptyDatabase(): Promise<Blob> {
  const database = await EmbeddedDatabase.inMemory();
  return database.pglite.dumpDataDir('none').finally(() => database.close());
}

/** The address of a new, empty PostgreSQL database; undefined in the `embedded` project. */
export async function newPostgresUrl(): Promise<string | undefined> {
  const serverUrl = inject('postgresUrl');
  return serverUrl && createDatabaseOn(serverUrl);
}

/** A new, migrated database of the kind that the running project tests. */
export async function openTestDatabase(url?: string): Promise<ConnectedDatabase> {
  const postgresUrl = url ?? (await newPostgresUrl());
  if (postgresUrl) return PostgresDatabase.open(postgresUrl);
  // Loading a copy is several times quicker than creating a database.
  return EmbeddedDatabase.inMemory({ loadDataDir: await (emptyEmbedded ??= dumpEmptyDatabase()) });
}
