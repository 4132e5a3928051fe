import { defineConfig } from 'vite';
import { brotliEntry } from './web/build/brotliEntry.mts';
import { emptyExpoDeclarations } from './web/build/emptyExpoDeclarations.mts';
import { offlineShell } from './web/build/offlineShell.mts';
import { scriptHashes } from './web/build/scriptHashes.mts';
import { trimmedFonts } from './web/build/trimmedFonts.mts';
import { worklets } from './web/build/worklets.mts';

const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig({
  root: 'web',
  plugins: [emptyExpoDeclarations(), worklets(), trimmedFonts(), offlineShell(), scriptHashes(), brotliEntry()],
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // expo-font's web twin of this file is for rendering on a server, and imports from Node.
      { find: /^\.\/serverContext$/, replacement: './serverContext.js' },
    ],
    extensions,
  },
  define: { global: 'globalThis', __DEV__: 'false', 'process.env.EXPO_OS': '"web"' },
  build: {
    outDir: '../../dist/web',
    emptyOutDir: true,
    // The content security policy allows files from this origin only, so nothing becomes a data: address.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {
      // React Native packages publish JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      // Or whatever imports one of them through `components/index.ts` would load them all, with their libraries.
      treeshake: { moduleSideEffects: [{ test: /\/app\/src\/components\//, sideEffects: false }] },
      // Both come from libraries: "use client" markers, and Expo's loader for split bundles, which is never called.
      onwarn: (warning, warn): void => {
        if (warning.code !== 'MODULE_LEVEL_DIRECTIVE' && warning.code !== 'EVAL') warn(warning);
      },
    },
  },
});
