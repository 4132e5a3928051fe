const { readFileSync } = require('node:fs');
const { readBuildSettings } = require('./bundling/buildSettings');

// Hermes stores a text at two bytes a character once a single one is outside ASCII.
const asAscii = (code) =>
  code.replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

const pdfJsText = (file) => asAscii(readFileSync(require.resolve(`pdfjs-dist/legacy/build/${file}.min.mjs`), 'utf8'));

module.exports = (api) => {
  const isRelease = api.env('production') && api.caller((caller) => caller?.name === 'metro');
  const { serverUrl, sentryDsn } = readBuildSettings(process.env, { isRelease });
  return {
    // React Native's own preset cannot compile zod 4. This one also adds Reanimated's worklets plugin.
    presets: ['babel-preset-expo'],
    plugins: [['transform-define', { __SERVER_URL__: serverUrl ?? null, __SENTRY_DSN__: sentryDsn ?? null }]],
    overrides: [
      {
        // The report's web view needs PDF.js as text, so that it works offline.
        test: (file) => !!file?.endsWith('pdfView.native.tsx'),
        plugins: [
          ['transform-define', { __PDF_WORKER__: pdfJsText('pdf.worker'), __PDF_LIBRARY__: pdfJsText('pdf') }, 'pdf'],
        ],
      },
    ],
  };
};
