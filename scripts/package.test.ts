import { expect, test } from 'vitest';
import root from '../package.json';
import shared from '../packages/shared/package.json';
import api from '../services/api/package.json';

// An install from a tarball or from git reads the root's list alone.
test('the root package depends on exactly what the server needs at run time', () => {
  const needed = Object.entries({ ...shared.dependencies, ...api.dependencies });
  const published = needed.filter(([name]) => !name.startsWith('@tolotra/'));
  expect(root.dependencies).toEqual(Object.fromEntries(published));
});

test('every script runs the pnpm that wrote the lockfile', () => {
  const named = JSON.stringify(root.scripts).match(/pnpm@[\d.]+/g);
  expect(new Set(named)).toEqual(new Set([root.packageManager]));
});
