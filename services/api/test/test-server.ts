import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Abstract, Type } from '@nestjs/common';
import type { Language, VerifiedSignIn } from '@tolotra/shared';
import { Clock } from '../src/config/clock.ts';
import { readSettings } from '../src/config/read-settings.ts';
import { Orm } from '../src/database/orm.ts';
import { RedactingLogger } from '../src/server/redacting-logger.ts';
import { startServer } from '../src/server/start-server.ts';
import { apiClient, bearer } from './api-client.ts';
import { newPostgresUrl, openTestDatabase } from './test-database.ts';

const APP_SECRET = randomBytes(32).toString('hex');

/** Stands still until it is moved. */
export class TestClock extends Clock {
  private time = new Date();

  override now(): Date {
    return new Date(this.time);
  }

  set(time: Date | string): void {
    this.time = new Date(time);
  }

  advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }): void {
    const ms = (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
    this.time = new Date(this.time.getTime() + ms);
  }
}

let phonesMade = 0;

export function newPhone(): string {
  return `+26134${String(++phonesMade).padStart(7, '0')}`;
}

export function codeIn(smsText: string | undefined): string {
  const code = smsText?.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code in the SMS: ${smsText}`);
  return code;
}

interface TestServerOptions {
  env?: Record<string, string>;
  samples?: boolean;
  now?: Date | string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

/** The real local server, in this process, on a new database. */
export async function startTestServer({ env, samples = false, now }: TestServerOptions = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'tolotra-test-'));
  const databaseUrl = env?.DATABASE_URL ?? (await newPostgresUrl());
  const environment = {
    APP_SECRET,
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl ?? 'memory:',
    // So that moving the clock signs nobody out, and any number of users can sign in.
    ACCESS_TOKEN_SECONDS: '1000000000',
    SMS_PER_ADDRESS_PER_HOUR: '1000',
    ...env,
  };
  const clock = new TestClock();
  if (now) clock.set(now);
  const printed: string[] = [];
  const logged: string[] = [];
  const database = await openTestDatabase(databaseUrl);
  const running = await startServer(readSettings(environment, { local: true, samples }), {
    clock,
    database,
    logger: new RedactingLogger({
      write(line) {
        logged.push(line);
        if (line.includes('"error":')) console.error(line);
      },
    }),
    printer: { printLine: (line) => void printed.push(line) },
  });
  const api = apiClient(running.url);

  const smsTo = (phone: string) => {
    const prefix = `SMS to ${phone}: `;
    return printed.filter((line) => line.startsWith(prefix)).map((l) => l.slice(prefix.length));
  };

  return {
    url: running.url,
    /** Under these settings, a command finds this server's database. */
    environment,
    api,
    clock,
    database,
    orm: running.app.get(Orm),
    /** Every line that the local SMS and push senders wrote. */
    printed,
    logged,
    smsTo,
    get: <Provider>(token: Type<Provider> | Abstract<Provider>) =>
      running.app.get<Provider>(token, { strict: false }),

    async signIn(phone = newPhone(), language: Language = 'fr') {
      // A number that has just signed in must wait for its next SMS.
      if (smsTo(phone).length > 0) clock.advance({ seconds: 60 });
      await api.post('/auth/request-code', { phone, language });
      const code = codeIn(smsTo(phone).at(-1));
      const { status, body } = await api.post<VerifiedSignIn>('/auth/verify', { phone, code });
      if (status !== 200) throw new Error(`Could not sign in: ${JSON.stringify(body)}`);
      const client = apiClient(running.url, bearer(body.accessToken));
      return { ...body, ...client, phone, userId: body.account.id };
    },

    async stop() {
      await running.stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
