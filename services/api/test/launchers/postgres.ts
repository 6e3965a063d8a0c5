import { execFile, execFileSync, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { canRun, endProcess, findProgram, freePort, waitFor } from './processes.ts';

const DEBIAN_HOME = '/usr/lib/postgresql';

export interface ThrowawayPostgres {
  /** The address of the maintenance database. */
  url: string;
  /** Where pg_dump and the other tools are. */
  binDir: string;
  /** Makes an empty database and returns its address. */
  createDatabase(): Promise<string>;
  /** Stops the server and keeps its data, until `resume`. */
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}

export function findInitdb(): string | undefined {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).reverse() : [];
  return findProgram(
    'initdb',
    versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
  );
}

export function canRunPostgres(): boolean {
  return canRun('PostgreSQL', findInitdb());
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

async function runOnce(url: string, statement: string): Promise<true> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
  return true;
}

export async function createDatabaseOn(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnce(serverUrl, `CREATE DATABASE ${name}`);
  return new URL(name, serverUrl).href;
}

/** `durable` keeps fsync on, as a benchmark should. */
export async function startPostgres({ durable = false } = {}): Promise<ThrowawayPostgres> {
  const initdb = findInitdb();
  if (!initdb) throw new Error('PostgreSQL is not installed.');
  const binDir = dirname(initdb);
  const folder = mkdtempSync(join(tmpdir(), 'tolotra-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };

  const cluster = ['-U', 'tolotra', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'];
  await promisify(execFile)(initdb, ['-D', folder, ...cluster], options);
  const port = await freePort();
  const url = `postgresql://tolotra@127.0.0.1:${port}/postgres`;
  const flags = ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', ''];
  // Not UTC, so that code which relies on the server's zone fails here first.
  flags.push('-c', 'timezone=Indian/Antananarivo', '-c', `fsync=${durable}`);

  let server: ChildProcess;
  const pause = () => endProcess(server, 'SIGINT');
  const resume = async () => {
    server = spawn(join(binDir, 'postgres'), flags, { ...options, stdio: 'ignore' });
    await waitFor('PostgreSQL to start', () => runOnce(url, 'SELECT 1'));
  };
  await resume();

  return {
    url,
    binDir,
    pause,
    resume,
    createDatabase: () => createDatabaseOn(url),
    async stop() {
      await endProcess(server, 'SIGQUIT');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
