// Babel replaces these in phone bundles with the values from bundling/buildSettings.js.
declare const __SERVER_URL__: string | null;
declare const __SENTRY_DSN__: string | null;

// The text of PDF.js, for the report's web view: from Babel on phones, and from Vite in a browser.
declare const __PDF_WORKER__: string;
declare const __PDF_LIBRARY__: string;
declare module '*?raw' {
  const text: string;
  export default text;
}
