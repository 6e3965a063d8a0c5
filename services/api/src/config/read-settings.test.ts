import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { readSettings } from './read-settings.ts';

const PRODUCTION = {
  DATABASE_URL: 'postgresql://tolotra:pass@127.0.0.1/tolotra',
  APP_SECRET: 'k3Jx0v9QpL2mZ8rT5wYb7nC4hF6dS1aG',
  KANNEL_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms?username=u&password=p&from=Tolotra',
};
const production = (env: Record<string, string>, samples = false) =>
  readSettings({ ...PRODUCTION, ...env }, { local: false, samples });

it('has the documented defaults, and reads an empty variable as unset', () => {
  expect(production({ PORT: '', SMS_FIXED_CODE: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3001,
    trustProxy: 'loopback',
    smsBudgets: { perPhonePerDay: 10, perAddressPerHour: 100, perHour: 1000, foreignPerDay: 50 },
    smsFixedCode: undefined,
    smsResendSeconds: 60,
    accessTokenSeconds: 900,
    requestsPerUserPerMinute: 1200,
  });
});

it('lists everything that production lacks at once', () => {
  expect(() => readSettings({ PORT: 'x' }, { local: false, samples: true })).toThrow(
    /DATABASE_URL is missing.*APP_SECRET is missing.*KANNEL_URL is missing.*--samples.*PORT/s,
  );
});

it.for([
  ['DATABASE_URL', 'memory:'],
  ['DATABASE_URL', 'mysql://127.0.0.1/tolotra'],
  ['DATABASE_URL', 'postgresql://tolotra:pass/word@127.0.0.1/tolotra'],
  ['APP_SECRET', 'k3Jx0v9QpL2mZ8rT5wYb7nC4hF6dS1a'],
  ['APP_SECRET', 'secret'.repeat(8)],
  ['KANNEL_URL', 'http://127.0.0.1:13013/cgi-bin/sendsms?username=u&password=hunter2'],
  ['KANNEL_URL', '127.0.0.1:13013'],
  ['SMS_FIXED_CODE', '123456'],
  ['SMS_RESEND_SECONDS', '2'],
  ['TRUST_PROXY', 'true'],
  ['SMS_PER_HOUR', '1e9'],
  ['ACCESS_TOKEN_SECONDS', '-1'],
  ['PORT', '70000'],
] as const)('production refuses %s=%s by name', ([name, value]) => {
  expect(() => production({ [name]: value })).toThrow(name);
  expect(() => production({ [name]: value })).not.toThrow(/hunter2|pass\/word|k3Jx|123456/);
});

it.for([
  ['off', false],
  ['2', 2],
  ['10.0.0.0/8, loopback', '10.0.0.0/8, loopback'],
] as const)('reads TRUST_PROXY=%s', ([TRUST_PROXY, trustProxy]) => {
  expect(production({ TRUST_PROXY }).trustProxy).toBe(trustProxy);
});

it('takes the address of a database on a Unix socket', () => {
  const DATABASE_URL = 'postgresql://tolotra@/tolotra?host=/run/postgresql';
  expect(production({ DATABASE_URL }).databaseUrl).toBe(DATABASE_URL);
});

it('gives a local server a private secret that lasts, and no trusted proxy', () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'tolotra-test-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const local = () => readSettings({ DATA_DIR }, { local: true, samples: false });
  const { appSecret } = local();
  expect(appSecret.length).toBeGreaterThanOrEqual(32);
  expect(local()).toMatchObject({ appSecret, trustProxy: false });
  expect(statSync(join(DATA_DIR, 'secret')).mode & 0o077).toBe(0);
});
