import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';

const root = createRequire(import.meta.url)('../../../../package.json') as { dependencies: Record<string, string> };
const CACHE = fileURLToPath(new URL('../../../../node_modules/.cache', import.meta.url));
const EMPTY_FOLDER = path.join(CACHE, `empty-pglite-${root.dependencies['@electric-sql/pglite']}.tar`);

/** Written aside and then renamed, since several test files may do this at once. */
async function saveEmptyFolder(): Promise<void> {
  const pglite = await PGlite.create();
  const folder = await pglite.dumpDataDir('none');
  await pglite.close();
  const unfinished = `${EMPTY_FOLDER}.${randomUUID()}`;
  fs.mkdirSync(CACHE, { recursive: true });
  fs.writeFileSync(unfinished, Buffer.from(await folder.arrayBuffer()));
  fs.renameSync(unfinished, EMPTY_FOLDER);
}

/** In memory. Setting a database up takes seconds, so that is done once and its folder is loaded from then on. */
export async function emptyPGlite(): Promise<PGlite> {
  if (!fs.existsSync(EMPTY_FOLDER)) await saveEmptyFolder();
  return PGlite.create({ loadDataDir: new Blob([fs.readFileSync(EMPTY_FOLDER)]) });
}
