import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Reanimated learns which shared values a hook reads from its Babel plugin, in a browser too. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: { id: [/\/app\/src\/.*\.tsx?$/, /ReanimatedSwipeable\.js$/], code: 'react-native-reanimated' },
    async handler(code, filename): Promise<string | undefined> {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ?? undefined;
    },
  },
});
