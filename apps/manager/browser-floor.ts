import type { Plugin } from 'vite';
import { oldBrowserScript, oldestBrowsers } from '@guestlist/messages/old-browser';

const NOTICE = 'old-browser.js';
const DYNAMIC_HEIGHT = /(-?[\d.]+)dvh\b/g;

/** Builds a page for the oldest browsers, and gives it the notice for those that are older still. */
export function browserFloor(): Plugin {
  const versions = Object.entries({ ...oldestBrowsers, ios: oldestBrowsers.safari });
  let base = '/';
  return {
    name: 'browser-floor',
    config: () => ({ build: { target: versions.map(([browser, version]) => browser + version) } }),
    configResolved: (config) => void (base = config.base),
    // Chrome has `dvh` from 108 on, and the target does not lower it. Mantine's styles use it too.
    transform(code, id) {
      if (!id.endsWith('.css') || code.search(DYNAMIC_HEIGHT) < 0) return undefined;
      const unit = '@supports (height: 1dvh) { :root { --dynamic-vh: 1dvh } }';
      return `${code.replace(DYNAMIC_HEIGHT, 'calc($1 * var(--dynamic-vh, 1vh))')}\n${unit}`;
    },
    generateBundle() {
      this.emitFile({ type: 'asset', fileName: NOTICE, source: oldBrowserScript });
    },
    transformIndexHtml: () => [{ tag: 'script', attrs: { async: true, src: base + NOTICE }, injectTo: 'head' }],
  };
}
