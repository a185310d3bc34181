/** Runs the domain's test files, as they are, on the native app's JavaScript engine. */
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../tests/support/command';
import { bundleForHermes } from './hermes';

const DOMAIN = path.resolve('packages/domain/src');
const hermes = process.env.HERMES_PATH;
if (!hermes) throw new Error('Set HERMES_PATH to the `hermes` command of the npm package hermes-engine-cli.');

const files = fs.readdirSync(DOMAIN, { recursive: true, encoding: 'utf8' }).map((name) => path.join(DOMAIN, name));
const imports = files.filter((file) => file.endsWith('.test.ts')).map((file) => `import ${JSON.stringify(file)};`);
const fixtures = files
  .filter((file) => path.basename(path.dirname(file)) === 'fixtures')
  .map((file) => [`fixtures/${path.basename(file)}`, fs.readFileSync(file, 'utf8')]);

const script = await bundleForHermes({
  stdin: {
    contents: `import './host.js'; import { runTests } from 'vitest'; ${imports.join('')} runTests();`,
    resolveDir: 'tests/hermes',
  },
  // The domain says that it has no side effects, and a test file is nothing else.
  ignoreAnnotations: true,
  alias: { vitest: './tests/hermes/runner.js', 'node:fs': './tests/hermes/host.js' },
  define: { FIXTURES: JSON.stringify(Object.fromEntries(fixtures)), 'import.meta.url': '""' },
});

const scratch = scratchFolder();
try {
  const file = path.join(scratch.path, 'tests.js');
  fs.writeFileSync(file, script);
  const { stdout, stderr, error } = spawnSync(hermes, ['-w', file], { encoding: 'utf8' });
  console.log(error ?? stdout + stderr);
  // Hermes exits with 0 after a rejected promise, so only the last line proves that the run finished.
  process.exitCode = /^Hermes: [1-9]\d* passed, 0 failed$/m.test(stdout) ? 0 : 1;
} finally {
  scratch.remove();
}
