import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { endProcess, waitFor } from './processes.ts';

const ENTRY = fileURLToPath(new URL('../../bin/tolotra.js', import.meta.url));

type Variables = Record<string, string>;
export type ServerProcess = Awaited<ReturnType<typeof serveTolotra>>;

/** Starts the built command, with no setting but those given. */
export function spawnTolotra(args: string[], env: Variables) {
  const child = spawn(process.execPath, [ENTRY, ...args], { env, stdio: 'pipe' });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const ended = once(child, 'close').then(([exitCode]) => ({
    exitCode: exitCode as number | null,
    ...output,
  }));
  return { child, output, ended };
}

export async function serveTolotra(flags: string[], env: Variables) {
  const { child, output, ended } = spawnTolotra(['serve', ...flags], { PORT: '0', ...env });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => endProcess(child, signal).then(() => ended);
  const findUrl = () => /ready at (\S+)/.exec(output.stdout)?.[1];

  await waitFor('the server to start', () => findUrl() ?? child.exitCode !== null).catch(() =>
    stop('SIGKILL'),
  );
  const url = findUrl();
  if (!url) throw new Error(`The server did not start: ${(await ended).stderr}`);
  return { url, pid: child.pid, output, stop };
}

export function productionVariables(databaseUrl: string, kannelUrl: string): Variables {
  return {
    DATABASE_URL: databaseUrl,
    KANNEL_URL: kannelUrl,
    APP_SECRET: randomBytes(32).toString('base64'),
  };
}
