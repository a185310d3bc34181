/** The server's tests again, on a real Postgres, and those that only make sense on one. */
import { spawnSync } from 'node:child_process';
import { ScratchPostgres } from './postgres';

const postgres = await ScratchPostgres.start();
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
const { status } = spawnSync('vitest run --project server --project postgres', { shell: true, stdio: 'inherit', env });
await postgres.stop();
process.exitCode = status ?? 1;
