import { defineConfig } from 'tsdown';
import { SCRIPTS } from './server/src/summary/pdf/fonts.ts';

// Of each package, only the weight and the format that the visit summary uses.
const SCRIPT_FONTS = Object.entries({
  'noto-emoji': '[0-9]*',
  ...Object.fromEntries(Object.keys(SCRIPTS).map((script) => [`noto-sans-${script}`, script])),
  'noto-sans-kr': '[0-9]*',
  'noto-sans-sc': '[0-9]*',
}).flatMap(([family, subsets]) => [
  { from: `node_modules/@fontsource/${family}/{LICENSE,unicode.json}`, to: `dist/fonts/${family}` },
  {
    from: `node_modules/@fontsource/${family}/files/${family}-${subsets}-400-normal.woff`,
    to: `dist/fonts/${family}/files`,
  },
]);

export default defineConfig({
  entry: {
    'patient-protocol': 'server/src/cli/main.ts',
    worker: 'server/src/jobs/worker.ts',
    checkpointer: 'server/src/jobs/checkpointer.ts',
  },
  platform: 'node',
  target: 'node20',
  tsconfig: 'server/tsconfig.json',
  // The browser build shares this folder.
  clean: ['dist/*.mjs'],
  dts: false,
  // The visit summary is set in the app's typeface, and the sample town hall needs its recordings.
  // The copies run at once, and that of a whole folder fails if another has just made it, so fonts go file by file.
  copy: [{ from: 'app/assets/fonts/*', to: 'dist/fonts' }, ...SCRIPT_FONTS, 'server/src/sample/sample-media'],
});
