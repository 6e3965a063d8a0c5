import { existsSync, mkdtempSync, rmSync, statSync, utimesSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { apiClient, bearer } from '../../test/api-client.ts';
import { serveTolotra, spawnTolotra } from '../../test/launchers/tolotra.ts';
import { signInSteps } from '../../test/sign-in-steps.ts';

const folder = mkdtempSync(join(tmpdir(), 'tolotra-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

it('refuses production with no settings, and creates nothing', async () => {
  const DATA_DIR = join(folder, 'production');
  const { exitCode, stderr } = await spawnTolotra(['serve'], { DATA_DIR }).ended;
  expect(exitCode).toBe(2);
  expect(stderr).toMatch(/DATABASE_URL.*APP_SECRET.*KANNEL_URL.*--local/s);
  expect(existsSync(DATA_DIR)).toBe(false);
});

it(
  'keeps its folder to itself, and its users signed in across a restart',
  { timeout: 180_000 },
  async () => {
    const env = { DATA_DIR: join(folder, 'local'), SMS_FIXED_CODE: '123456', PORT: '0' };
    const first = await serveTolotra(['--local'], env);
    onTestFinished(async () => void (await first.stop('SIGKILL')));
    const steps = signInSteps(apiClient(first.url));
    await steps.request('034 12 345 67', 'en');
    const { accessToken } = (await steps.verify('034 12 345 67', '123456')).body;

    // Suspended, as by Ctrl-Z, for so long that its lock looks abandoned.
    process.kill(first.pid!, 'SIGSTOP');
    const longAgo = new Date(0);
    const lock = join(env.DATA_DIR, 'database.lock');
    const { mtime } = statSync(lock);
    utimesSync(lock, longAgo, longAgo);
    const intruder = spawnTolotra(['serve', '--local'], env);
    onTestFinished(() => void intruder.child.kill('SIGKILL'));
    const second = await intruder.ended;
    utimesSync(lock, mtime, mtime);
    process.kill(first.pid!, 'SIGCONT');
    expect(second).toMatchObject({ exitCode: 2, stderr: expect.stringContaining('is using') });
    const { exitCode, stdout } = await first.stop('SIGINT');
    expect(exitCode).toBe(0);
    expect(stdout).toMatch(/^SMS to \+261341234567: 123456 is your/m);

    const restarted = await serveTolotra(['--local'], env);
    onTestFinished(async () => void (await restarted.stop()));
    expect((await apiClient(restarted.url, bearer(accessToken)).get('/account')).status).toBe(200);
  },
);
