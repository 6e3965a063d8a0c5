import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { apiClient } from '../../services/api/test/api-client.ts';
import { waitFor } from '../../services/api/test/launchers/processes.ts';
import { serveTolotra, spawnTolotra } from '../../services/api/test/launchers/tolotra.ts';

const DAY_MS = 86_400_000;

export type OfferRecord = Record<string, unknown>;
export type Server = Awaited<ReturnType<typeof startServer>>;

interface ServerOptions {
  env?: Record<string, string>;
  offers?: OfferRecord[];
  samples?: boolean;
}

export function daysFromNow(days: number): string {
  return new Date(Date.now() + days * DAY_MS).toISOString();
}

/** An ingestion record, posted yesterday, that scores 95 for the default profile. */
export function offerRecord(externalId: string | number, fields: OfferRecord = {}): OfferRecord {
  return {
    sourceId: 'jobs-src-1',
    externalId,
    title: `Comptable ${externalId}`,
    company: 'Société Exemple',
    city: 'Antananarivo',
    contractType: 'cdd',
    sector: 'finance',
    skills: ['excel', 'sage'],
    description: 'Tenue de la comptabilité et préparation des déclarations.',
    url: `https://source.example/${externalId}`,
    postedAt: daysFromNow(-1),
    ...fields,
  };
}

/** The real `tolotra serve --local`, with the web build and a database of its own. */
export async function startServer({ env = {}, offers = [], samples = false }: ServerOptions = {}) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'tolotra-e2e-'));
  const variables = { DATA_DIR, DATABASE_URL: 'memory:', ...env };
  const running = await serveTolotra(['--local', ...(samples ? ['--samples'] : [])], variables);

  const printed = (kind: 'SMS' | 'PUSH', to: string): string[] => {
    const start = `${kind} to ${to}: `;
    const lines = running.output.stdout.split('\n').filter((line) => line.startsWith(start));
    return lines.map((line) => line.slice(start.length));
  };

  async function ingest(records: OfferRecord[], flags: string[] = []): Promise<void> {
    const { child, ended } = spawnTolotra(['ingest', '-', ...flags], variables);
    child.stdin.end(records.map((record) => JSON.stringify(record)).join('\n'));
    const { exitCode, stderr } = await ended;
    if (exitCode !== 0) throw new Error(`The ingest failed: ${stderr}`);
  }

  const server = {
    url: running.url,
    api: apiClient(running.url),
    ingest,
    /** What the local senders have printed so far. */
    smsTo: (phone: string) => printed('SMS', phone),
    pushesTo: (token: string) => printed('PUSH', token),
    /** Waits for the nth SMS to this number, and gives its code. */
    codeFor: (phone: string, nth = 1) =>
      waitFor(`an SMS to ${phone}`, () => printed('SMS', phone)[nth - 1]?.match(/\d{6}/)?.[0]),
    async stop() {
      await running.stop();
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
  if (offers.length > 0) {
    await ingest(offers).catch((error) => server.stop().then(() => Promise.reject(error)));
  }
  return server;
}

/** One server for the enclosing file or `describe`. It can be used once the tests have begun. */
export function serverForSuite(options?: ServerOptions): Server {
  const server = {} as Server;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.stop?.());
  return server;
}
