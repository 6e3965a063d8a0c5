import type { SqlDriverAdapterFactory } from '@prisma/client/runtime/client';
import pg from 'pg';
import { OperatorError } from '../config/operator-error.ts';
import { ConnectedDatabase } from './connected-database.ts';
import { migrate } from './migrate.ts';
import { refuseIfProduction } from './production-mark.ts';
import type { Sql } from './sql-database.ts';

const POOL_CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 5000;
const MAX_PREPARED_STATEMENTS = 500;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once per connection. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `tolotra_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function sqlOn(client: pg.Pool | pg.PoolClient): Sql {
  return {
    query: async <Row>(text: string, values?: unknown[]) =>
      (await client.query({ name: statementName(text), text, values, types })).rows as Row[],
    exec: async <Row>(script: string) =>
      ([await client.query({ text: script, types })].flat().at(-1)?.rows ?? []) as Row[],
  };
}

function leaveToQueries(): void {
  // A lost connection also fails the query that meets it, and the pool opens another. Without a
  // listener, the same event would end the process.
}

export class PostgresDatabase extends ConnectedDatabase {
  readonly label: string;
  readonly query: Sql['query'];
  readonly exec: Sql['exec'];
  private readonly pool: pg.Pool;

  private constructor(url: string) {
    super();
    const { host, port, database } = new pg.Client(url);
    this.label = `the PostgreSQL database ${database} on ${host}:${port}`;
    this.pool = new pg.Pool({
      connectionString: url,
      max: POOL_CONNECTIONS,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      // Prisma reads and writes times without their offset.
      // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it
      onConnect: (client) => client.query(`SET TIME ZONE 'UTC'`),
    });
    this.pool.on('error', leaveToQueries);
    this.pool.on('connect', (client) => client.on('error', leaveToQueries));
    ({ query: this.query, exec: this.exec } = sqlOn(this.pool));
  }

  static async open(url: string, forLocalServer = false): Promise<PostgresDatabase> {
    const database = new PostgresDatabase(url);
    try {
      await database.query('SELECT 1').catch((error: NodeJS.ErrnoException) => {
        throw new OperatorError(`Cannot open ${database.label}: ${error.message || error.code}`);
      });
      if (forLocalServer) await refuseIfProduction(database);
      await migrate(database);
      return database;
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  async transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect();
    let broken = false;
    try {
      await client.query('BEGIN');
      const result = await work(sqlOn(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  async prismaAdapter(): Promise<SqlDriverAdapterFactory> {
    const { PrismaPg } = await import('@prisma/adapter-pg');
    return new PrismaPg(this.pool, { statementNameGenerator: ({ sql }) => statementName(sql)! });
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
