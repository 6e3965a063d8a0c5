import type { TestProject } from 'vitest/node';
import { canRunPostgres, startPostgres } from './launchers/postgres.ts';

declare module 'vitest' {
  interface ProvidedContext {
    /** Set in the `postgres` project only. */
    postgresUrl?: string;
  }
}

export default async function startSharedPostgres(project: TestProject) {
  if (!canRunPostgres()) return undefined;
  const postgres = await startPostgres();
  project.provide('postgresUrl', postgres.url);
  return () => postgres.stop();
}
