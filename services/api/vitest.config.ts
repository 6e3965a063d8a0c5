import { configDefaults, defineConfig } from 'vitest/config';

// `*.db.test.ts` runs on both databases and `*.postgres.test.ts` on the server alone. Any other
// test runs once, and gets the embedded database if it asks for one.
const ON_BOTH = 'src/**/*.db.test.ts';
const ON_POSTGRES = 'src/**/*.postgres.test.ts';

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 2,
    // Loading Nest and compiling PGlite once per worker, not once per file, halves the run.
    isolate: false,
    restoreMocks: true,
    projects: [
      {
        extends: true,
        test: {
          name: 'embedded',
          include: ['src/**/*.test.ts'],
          exclude: [...configDefaults.exclude, ON_POSTGRES],
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: [ON_BOTH, ON_POSTGRES],
          globalSetup: 'test/postgres.global-setup.ts',
          setupFiles: 'test/postgres.setup.ts',
        },
      },
    ],
  },
});
