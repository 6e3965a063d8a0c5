import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { OperatorError } from '../config/operator-error.ts';
import type { SqlDatabase } from './sql-database.ts';

const MIGRATIONS_DIR = fileURLToPath(new URL('../../prisma/migrations', import.meta.url));

/** Safe when several processes start together: one migrates while the others wait for its lock. */
export async function migrate(database: SqlDatabase): Promise<void> {
  await database.transaction(async (sql) => {
    await sql.query(`SELECT pg_advisory_xact_lock(hashtext('tolotra migrations'))`);
    const postgrator = new Postgrator({
      driver: 'pg',
      schemaTable: 'schema_version',
      migrationPattern: `${MIGRATIONS_DIR.replaceAll('\\', '/').replace(/[[\]{}()*?]/g, '\\$&')}/*.sql`,
      newline: 'LF',
      execQuery: async (text) => ({ rows: await sql.exec(text) }),
      execSqlScript: async (script) => void (await sql.exec(script)),
    });
    if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
      throw new OperatorError(`${database.label} was last used by a newer version of Tolotra.`);
    }
    await postgrator.migrate();
  });
}
