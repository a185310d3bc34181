import { existsSync } from 'node:fs';
import { installChromiumIfMissing } from './chromium';
import { expoEnvironment, run } from './run';

installChromiumIfMissing();
// op-sqlite's Node back end, which the phone's storage tests run on, is the one package that needs its install script.
if (!existsSync('node_modules/better-sqlite3/build/Release/better_sqlite3.node')) run('npm rebuild better-sqlite3');

run('vitest run --project unit --project server --project embedded');
run('npm test --workspace apps/phone', expoEnvironment);
run('playwright test');
