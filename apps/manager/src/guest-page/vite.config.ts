import { defineConfig } from 'vite';
import { browserFloor } from '../../browser-floor.ts';

// Built apart from the manager, and without React: guests open it once, on a phone, often on a poor network.
export default defineConfig({
  base: '/manager/rsvp/',
  plugins: [browserFloor()],
  build: { outDir: '../../../../dist/manager/rsvp', emptyOutDir: true, modulePreload: false, assetsInlineLimit: 0 },
});
