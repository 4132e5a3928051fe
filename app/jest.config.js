const preset = require('@react-native/jest-preset/jest-preset');

// Tests run as a debug build with no settings, whatever the shell holds.
delete process.env.SERVER_URL;
delete process.env.SENTRY_DSN;

// These ship JSX, Flow, TypeScript or ES modules. Each entry matches as a prefix.
const uncompiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@sentry',
  '@formatjs',
  '@bam.tech',
  'stemmer',
  'expo',
  '@expo',
];

const projectFor = (platform) => ({
  ...preset,
  displayName: platform,
  globals: { __PROJECT_PLATFORM__: platform },
  rootDir: __dirname,
  roots: ['<rootDir>/__tests__', '<rootDir>/__mocks__', '<rootDir>/src'],
  // Tests beside the source belong to Vitest.
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  haste: { ...preset.haste, defaultPlatform: platform },
  transform: {
    ...preset.transform,
    // Metro handles `import()` itself, and Jest does not.
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${uncompiledPackages.join('|')})`],
  // As in Metro, the swipeable row is compiled from source, where Babel can still find its worklets.
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // Gesture Handler ships its fake as a set-up file; the other fakes are in __mocks__.
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // With a cold cache, the first test of a file also compiles what React Native loads lazily.
  testTimeout: 120_000,
};
