import { installChromiumIfMissing } from './chromium';
import { expoEnvironment, run, runTogether } from './run';

installChromiumIfMissing();
const phoneTests = 'npm test --workspace apps/phone';

await runTogether(['vitest run --project unit --project server --project embedded', phoneTests], expoEnvironment);
run('playwright test');
