/**
 * @param {string} name
 * @param {string | undefined} text
 * @param {boolean} isRelease
 * @returns {string | undefined}
 */
function parseAddress(name, text, isRelease) {
  const address = text?.trim();
  if (!address) {
    return undefined;
  }
  const schemes = isRelease ? ['https'] : ['https', 'http'];
  if (!URL.canParse(address) || !schemes.some((scheme) => address.startsWith(`${scheme}://`))) {
    throw new Error(`${name} must be an address that starts with ${schemes.join(':// or ')}://`);
  }
  return address.replace(/\/+$/, '');
}

/**
 * The settings that are compiled into a phone bundle. A bad one throws, which stops the build.
 * @param {Record<string, string | undefined>} environment
 * @param {{ isRelease: boolean }} build
 * @returns {{ serverUrl: string | undefined, sentryDsn: string | undefined }}
 */
function readBuildSettings(environment, { isRelease }) {
  const serverUrl = parseAddress('SERVER_URL', environment.SERVER_URL, isRelease);
  if (isRelease && serverUrl === undefined) {
    throw new Error('A release build needs SERVER_URL, such as SERVER_URL=https://protocol.example.org');
  }
  return { serverUrl, sentryDsn: parseAddress('SENTRY_DSN', environment.SENTRY_DSN, isRelease) };
}

module.exports = { readBuildSettings };
