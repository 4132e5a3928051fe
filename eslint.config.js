import { builtinModules } from 'node:module';
import reactNative from '@react-native/eslint-config/flat';
import tseslint from 'typescript-eslint';

const SOURCE = ['core/src/**/*.ts', 'server/src/**/*.ts', 'app/{src,office}/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}'];

const NODE = {
  group: ['node:*', ...builtinModules.map((name) => `/${name}`)],
  message: 'Only the server may use Node.',
};
const APP = { group: ['@protocol/app', '**/app/src/**'], message: 'Nothing imports the app.' };
const SERVER = { group: ['@protocol/server', '**/server/src/**'], message: 'Nothing imports the server.' };
const REACT = { group: ['react', 'react-*', '@react-*/**', 'zustand'], message: 'Only the app may use React.' };
const SCREENS = { group: ['**/screens/**'], message: 'Only navigation and other screens import a screen.' };
const INSIDE_STORE = {
  regex: '/store/(?!queries$)',
  message: 'Pages and keys stay inside the store. Ask it with a query.',
};
const LIVE_CODE = {
  regex: '^(\\.\\./|@protocol/(?!core/format1$))',
  message: 'A migration never changes, so it imports nothing that may.',
};
const VIEWS = { group: ['**/components', '**/components/**', '**/hooks/**'], message: 'The store knows no views.' };
const PATIENTS_APP = {
  regex: '/src/(?!constants/theme$)',
  message: "The clinic's page shares only the theme with the app.",
};
const STORAGE = { group: ['@react-native-async-storage/*'], message: 'Only the store touches storage.' };

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const withModuleFiles = (block) =>
  block.files?.includes('**/*.ts') ? { ...block, files: [...block.files, '**/*.mts'] } : block;

export default [
  { ignores: ['dist/', 'app/android/', 'app/ios/', 'test-results/'] },
  // The preset reads plain JavaScript as Flow, which this project does not use.
  ...reactNative.filter((block) => !block.plugins?.['ft-flow']).map(withModuleFiles),
  {
    rules: {
      // `void` marks a promise that is left to run, and marks are bit sets.
      'no-void': 'off',
      'no-bitwise': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { Buffer: 'readonly', self: 'readonly', caches: 'readonly' } },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: {
      parser: tseslint.parser,
      parserOptions: {
        project: ['core/tsconfig.json', 'server/tsconfig.json', 'app/tsconfig.json'],
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ConditionalExpression[consequent.argument.value=1][consequent.operator='-'][alternate.value=1][test.operator='<']",
          message: 'A comparator gives 0 for a tie, or engines sort differently. Use core/order.',
        },
      ],
    },
  },
  // Jest fakes React Native's own modules, and runs compiled code to see what a build setting became.
  { files: ['app/__tests__/**'], rules: { '@react-native/no-deep-imports': 'off', 'no-new-func': 'off' } },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    // These measure a wait, or speak to the device in its own time.
    ignores: [
      ...TESTS,
      'app/src/{device,store}/**',
      '**/{importReadings,useShownDate}.ts',
      'app/src/screens/SignIn/**',
    ],
    rules: {
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: "Use the store's clock." }],
    },
  },
  // The office's tables call the functions that they are given, and never mount them.
  { files: ['app/office/**'], rules: { 'react/no-unstable-nested-components': ['warn', { allowAsProps: true }] } },
  // Health data must never reach a log.
  { files: SOURCE, ignores: ['server/src/cli/**'], rules: { 'no-console': 'error' } },

  forbid(['core/src/**'], APP, SERVER, NODE, REACT),
  forbid(['server/src/**'], APP, REACT),
  forbid(['app/office/**'], SERVER, NODE, PATIENTS_APP),
  forbid(['app/src/**'], SERVER, NODE, STORAGE, INSIDE_STORE, SCREENS),
  forbid(['app/src/{navigation,screens}/**'], SERVER, NODE, STORAGE, INSIDE_STORE),
  forbid(['app/src/{store,api}/**'], SERVER, NODE, SCREENS, VIEWS),
  { ...forbid(['{app/src/store,server/src/db}/migrations/*'], LIVE_CODE), ignores: ['**/index.ts'] },
];
