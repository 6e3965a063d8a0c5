import type { SqlDriverAdapterFactory } from '@prisma/client/runtime/client';
import { SqlDatabase } from './sql-database.ts';

/** A database that this process is connected to itself, so that Prisma can share the connection. */
export abstract class ConnectedDatabase extends SqlDatabase {
  abstract prismaAdapter(): Promise<SqlDriverAdapterFactory>;
}
