import { defineConfig } from 'vite';

// Built apart from the manager, and without React: guests open it once, on a phone, often on a poor network.
export default defineConfig({
  base: '/manager/rsvp/',
  build: { outDir: '../../../../dist/manager/rsvp', emptyOutDir: true, modulePreload: false, assetsInlineLimit: 0 },
});
