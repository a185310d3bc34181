import { existsSync } from 'node:fs';
import { installChromiumIfMissing } from './chromium';
import { expoEnvironment, run, runTogether } from './run';

installChromiumIfMissing();
// op-sqlite's Node back end, which the phone's storage tests run on, is the one package that needs its install script.
const hasSqlite = existsSync('node_modules/better-sqlite3/build/Release/better_sqlite3.node');
const phoneTests = `${hasSqlite ? '' : 'npm rebuild better-sqlite3 && '}npm test --workspace apps/phone`;

await runTogether(['vitest run --project unit --project server --project embedded', phoneTests], expoEnvironment);
run('playwright test');
