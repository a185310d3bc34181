import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { browserFloor } from '../../browser-floor.ts';

// Built apart from the manager, as one script: it opens on a phone from a chat, and needs none of the manager's code.
export default defineConfig({
  base: '/manager/client/',
  plugins: [react(), browserFloor()],
  build: { outDir: '../../../../dist/manager/client', emptyOutDir: true, modulePreload: false, assetsInlineLimit: 0 },
});
