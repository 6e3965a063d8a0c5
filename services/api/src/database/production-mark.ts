import { OperatorError } from '../config/operator-error.ts';
import type { SqlDatabase } from './sql-database.ts';

export async function markAsProduction(database: SqlDatabase): Promise<void> {
  await database.exec('INSERT INTO production_mark DEFAULT VALUES ON CONFLICT DO NOTHING');
}

/** Runs before the migrations, so that a developer's checkout changes nothing there. */
export async function refuseIfProduction(database: SqlDatabase): Promise<void> {
  const tables = await database.exec(`SELECT WHERE to_regclass('production_mark') IS NOT NULL`);
  if (tables.length === 0 || (await database.exec('SELECT FROM production_mark')).length === 0) {
    return;
  }
  throw new OperatorError(
    `A production server has used ${database.label}. A local server prints sign-in codes, so it may not: unset DATABASE_URL, or leave out --local.`,
  );
}
