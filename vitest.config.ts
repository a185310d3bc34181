import { defineConfig } from 'vitest/config';

const SLOW_MACHINE_MS = 120_000;

export default defineConfig({
  test: {
    testTimeout: SLOW_MACHINE_MS,
    hookTimeout: SLOW_MACHINE_MS,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{packages/*,apps/manager}/src/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['apps/server/src/**/*.test.ts', 'tests/**/*.test.ts'] } },
    ],
  },
});
