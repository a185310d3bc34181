/** Exports the browser build to dist/app, with its fonts and the service worker that lets it reopen offline. */
import { execSync } from 'node:child_process';
// Not the `Sync` calls: on some versions of Node they fail in a Windows folder whose name has an accent.
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { oldBrowserScript } from '@guestlist/messages/old-browser';
import { writeServiceWorker } from './service-worker.mjs';

const OUTPUT = '../../dist/app';
const env = {
  ...process.env,
  APP_BASE_URL: '/app',
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

// Expo exports only to a folder inside its project.
execSync('expo export --platform web --output-dir dist/web', { stdio: 'inherit', env });
await fs.rm(OUTPUT, { recursive: true, force: true });
await fs.cp('dist/web', OUTPUT, { recursive: true });
for (const subset of ['latin', 'latin-ext']) {
  const font = import.meta.resolve(`@fontsource/source-serif-4/files/source-serif-4-${subset}-600-normal.woff2`);
  await fs.copyFile(fileURLToPath(font), path.join(OUTPUT, `serif-${subset}.woff2`));
}
await fs.writeFile(path.join(OUTPUT, 'old-browser.js'), oldBrowserScript);
await writeServiceWorker(OUTPUT);
