import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from './support/command';

const LINTER = fileURLToPath(new URL('../node_modules/oxlint/bin/oxlint', import.meta.url));
const LAYERS = 'eslint(no-restricted-imports)';
const CYCLE = 'import(no-cycle)';

/** A file of the server, the one that it imports a type from, and the rule that this breaks. */
const PLANTED = [
  ['base/a.ts', '../core/services', LAYERS],
  ['base/http/a.ts', '../../app/features', LAYERS],
  ['core/list/a.ts', '../../features/rsvp/routes', LAYERS],
  ['core/list/b.ts', '../../base/settings'],
  ['features/rsvp/a.ts', '../reports/routes', LAYERS],
  ['features/rsvp/b.ts', '../../app/features', LAYERS],
  ['features/rsvp/c.ts', '../../core/router'],
  ['features/rsvp/sending/a.ts', '../../reports/routes', LAYERS],
  ['features/rsvp/sending/b.ts', '../context'],
  ['app/a.ts', '../features/rsvp/routes'],
  ['app/egg.ts', './hen', CYCLE],
  ['app/hen.ts', './egg', CYCLE],
];

test('the linter refuses an import against the layers, and a cycle of types', () => {
  const scratch = scratchFolder();
  onTestFinished(() => scratch.remove());
  fs.copyFileSync(new URL('../.oxlintrc.json', import.meta.url), path.join(scratch.path, '.oxlintrc.json'));
  for (const [name, imported] of PLANTED) {
    const file = path.join(scratch.path, 'apps/server/src', name);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, `import type { Thing as Other } from '${imported}';\nexport type Thing = Other[];\n`);
  }
  const { stdout } = spawnSync(process.execPath, [LINTER, '--format=json'], { cwd: scratch.path, encoding: 'utf8' });
  const found = JSON.parse(stdout).diagnostics.map(({ filename, code }) => `${filename} ${code}`);
  const expected = PLANTED.flatMap(([name, , rule]) => (rule ? `apps/server/src/${name} ${rule}` : []));
  expect(new Set(found)).toEqual(new Set(expected));
});
