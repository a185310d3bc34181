/** Builds whatever in `dist` is missing or older than its sources. Arguments name the parts; the default is all. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { expoEnvironment, run } from './run';

const PARTS = [
  { name: 'server', workspace: 'apps/server', title: 'the server' },
  { name: 'manager', workspace: 'apps/manager', title: 'the web manager' },
  { name: 'app', workspace: 'apps/phone', title: 'the door app' },
];
const NOT_SOURCE = /^(node_modules|dist|fixtures|testing|android|ios|\.expo|expo-env\.d\.ts)$|\.test\./;

function filesIn(folder: string, isLeftOut: (name: string) => boolean = () => false): string[] {
  return fs.readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    if (isLeftOut(entry.name)) return [];
    const file = path.join(folder, entry.name);
    return entry.isDirectory() ? filesIn(file, isLeftOut) : [file];
  });
}

function fingerprint(workspace: string): string {
  const sources = [workspace, 'packages'].flatMap((folder) => filesIn(folder, (name) => NOT_SOURCE.test(name)));
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...sources]) hash.update(file).update(fs.readFileSync(file));
  return hash.digest('hex');
}

function precompress(folder: string): void {
  for (const file of filesIn(folder).filter((name) => /\.(js|css|html|svg|ttf)$/.test(name))) {
    const bytes = fs.readFileSync(file);
    fs.writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    fs.writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

const asked = process.argv.slice(2);
for (const { name, workspace, title } of PARTS.filter((part) => asked.length === 0 || asked.includes(part.name))) {
  const output = path.join('dist', name);
  const stamp = path.join(output, '.fingerprint');
  const current = fingerprint(workspace);
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === current) continue;
  console.log(`Building ${title}...`);
  fs.rmSync(output, { recursive: true, force: true });
  run(`npm run build --silent --workspace ${workspace}`, expoEnvironment);
  if (name !== 'server') precompress(output);
  fs.writeFileSync(stamp, current);
}
