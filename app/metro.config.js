const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: ['../core', '../node_modules'].map((folder) => path.resolve(__dirname, folder)),
  // Babel inlines these, and Metro's cache would otherwise keep an earlier build's values.
  cacheVersion: JSON.stringify([process.env.SERVER_URL, process.env.SENTRY_DSN]),
  serializer: {
    // Expo's fetch needs a global ReadableStream, which only Expo's own command line injects.
    getPolyfills: (options) => [
      ...defaults.serializer.getPolyfills(options),
      require.resolve('expo/virtual/streams.js'),
    ],
  },
});
