import { defineConfig } from 'vite';

// A build of its own, so that none of it is in the patients' bundle or among the files that their service worker keeps.
export default defineConfig({
  base: '/office/',
  build: { outDir: '../../dist/web/office', emptyOutDir: true, assetsInlineLimit: 0, reportCompressedSize: false },
});
