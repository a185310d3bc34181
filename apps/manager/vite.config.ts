import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { browserFloor } from './browser-floor.ts';

export default defineConfig({
  base: '/manager/',
  plugins: [react(), browserFloor()],
  build: {
    outDir: '../../dist/manager',
    emptyOutDir: true,
    // React, Mantine and the client come as one script, since every page needs all three.
    chunkSizeWarningLimit: 800,
  },
});
