import { defineConfig } from 'vitest/config';
import { findChromium } from './support/chromium.ts';
import { canRun } from '../services/api/test/launchers/processes.ts';

const hasChromium = canRun('Chromium', findChromium());

export default defineConfig({
  test: {
    include: hasChromium ? ['*.test.ts'] : [],
    passWithNoTests: !hasChromium,
    setupFiles: ['support/setup.ts'],
    maxWorkers: 2,
    // Real touches and timers on a starved machine can miss; a real fault fails twice.
    retry: process.env.CI ? 1 : 0,
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
