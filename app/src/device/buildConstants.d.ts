// Babel replaces these in phone bundles with the values from bundling/buildSettings.js.
declare const __SERVER_URL__: string | null;
declare const __SENTRY_DSN__: string | null;
