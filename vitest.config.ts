import { defineConfig } from 'vitest/config';

const SLOW_MACHINE_MS = 120_000;

const suites = [
  { name: 'unit', include: ['{packages/*,apps/manager}/src/**/*.test.ts'] },
  // These run on the embedded database, and again on Postgres when TEST_DATABASE_URL is set.
  {
    name: 'server',
    include: ['apps/server/src/**/*.test.ts', 'tests/**/*.test.ts'],
    exclude: [
      '**/*.{postgres,mailpit}.test.ts',
      'tests/{builds,command,other-browsers,simulation}/**',
      '**/embedded.test.ts',
    ],
  },
  {
    name: 'embedded',
    include: ['tests/{builds,command,simulation}/**/*.test.ts', 'apps/server/src/**/embedded.test.ts'],
    exclude: ['**/*.postgres.test.ts'],
  },
  { name: 'other-browsers', include: ['tests/other-browsers/*.test.ts'] },
  { name: 'mailpit', include: ['tests/**/*.mailpit.test.ts'] },
  { name: 'postgres', include: ['{apps/server/src,tests}/**/*.postgres.test.ts'] },
];

export default defineConfig({
  test: {
    testTimeout: SLOW_MACHINE_MS,
    hookTimeout: SLOW_MACHINE_MS,
    projects: suites.map((test) => ({ extends: true, test })),
  },
});
