import { defineConfig } from 'vitest/config';

// Run by vitest only so that it can drive the app as the browser tests do.
export default defineConfig({
  test: {
    include: ['pictures/readme-pictures.ts'],
    setupFiles: ['support/setup.ts'],
    testTimeout: 600_000,
    hookTimeout: 90_000,
  },
});
