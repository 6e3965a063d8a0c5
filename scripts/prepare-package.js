// npm runs this before it packs the project or installs it from git, when nothing is installed yet.
import { execSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';

// Node finds the copy from the API's files once installed. In a checkout, pnpm's link is nearer.
const SHARED_COPY = 'services/node_modules/@tolotra/shared';
const BUILT = ['apps/mobile/dist', 'services/api/dist', 'packages/shared/dist', SHARED_COPY];

// pnpm runs it too, on the install that comes before each of our own builds.
if (!process.env.npm_config_user_agent?.startsWith('pnpm/')) {
  // A build restored from Turborepo's cache leaves an earlier build's files in place.
  for (const folder of BUILT) rmSync(folder, { recursive: true, force: true });
  // Standard output is npm's own: scripts read the tarball's name from it.
  execSync('npm run build', { stdio: ['ignore', process.stderr, process.stderr] });
  for (const part of ['package.json', 'dist']) {
    cpSync(`packages/shared/${part}`, `${SHARED_COPY}/${part}`, { recursive: true });
  }
}
