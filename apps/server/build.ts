import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

/** The root package's dependencies hold WebAssembly, native code or a worker's script, and stay outside the bundle. */
const root = JSON.parse(readFileSync('../../package.json', 'utf8')) as { dependencies: Record<string, string> };

await build({
  entryPoints: { guestlist: 'src/app/cli/guestlist.ts', worker: 'src/app/run-task.ts' },
  outdir: '../../dist/server',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(root.dependencies),
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
  },
  logLevel: 'warning',
});
