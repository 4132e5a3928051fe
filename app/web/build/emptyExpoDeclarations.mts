import type { Plugin } from 'vite';

/** Expo imports these files for their types alone, and they import names that do not exist at run time. */
export const emptyExpoDeclarations = (): Plugin => ({
  name: 'empty-expo-declarations',
  enforce: 'pre',
  load: { filter: { id: /expo-modules-core\/src\/ts-declarations\// }, handler: (): string => 'export {};' },
});
