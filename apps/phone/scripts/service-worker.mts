import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Precaches the build in `folder`. Lists and queues live in IndexedDB, which a new release leaves alone. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,woff2,webmanifest}', '*.png'],
    swDest: path.join(folder, 'service-worker.js'),
    navigateFallback: 'index.html',
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
