const { readBuildSettings } = require('./bundling/buildSettings');

module.exports = (api) => {
  const isRelease = api.env('production') && api.caller((caller) => caller?.name === 'metro');
  const { serverUrl, sentryDsn } = readBuildSettings(process.env, { isRelease });
  return {
    // React Native's own preset cannot compile zod 4. This one also adds Reanimated's worklets plugin.
    presets: ['babel-preset-expo'],
    plugins: [['transform-define', { __SERVER_URL__: serverUrl ?? null, __SENTRY_DSN__: sentryDsn ?? null }]],
  };
};
