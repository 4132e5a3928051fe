import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: { 'patient-protocol': 'server/src/cli/main.ts', worker: 'server/src/jobs/worker.ts' },
  platform: 'node',
  target: 'node20',
  tsconfig: 'server/tsconfig.json',
  // The browser build shares this folder.
  clean: ['dist/*.mjs'],
  dts: false,
  // The visit summary is set in the app's typeface, and the sample town hall needs its recordings.
  copy: [{ from: 'app/assets/fonts', to: 'dist' }, 'server/src/sample/sample-media'],
});
