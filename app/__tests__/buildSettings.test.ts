import { transformFileSync } from '@babel/core';
import path from 'node:path';
import { sentryDsn, serverUrl } from '../src/device/buildSettings';

// From jest.config.js, so that a project running as the wrong platform fails here.
declare const __PROJECT_PLATFORM__: 'ios' | 'android';

const shellEnvironment = process.env;

afterEach(() => {
  process.env = shellEnvironment;
});

/** Compiles the module as Metro would with these settings, and runs it. */
function build(envName: 'development' | 'production', settings: Record<string, string>) {
  process.env = { ...shellEnvironment, ...settings };
  const config = require('../babel.config')({
    env: (name: string) => name === envName,
    caller: (read: (caller: object) => unknown) => read({ name: 'metro' }),
  });
  const file = path.join(__dirname, '../src/device/buildSettings.native.ts');
  const compiled = transformFileSync(file, { ...config, configFile: false });
  const exported = {};
  new Function('exports', 'require', compiled?.code ?? '')(exported, require);
  return exported;
}

test('a debug build with no settings uses the server on the computer that built it', () => {
  expect(serverUrl).toBe(__PROJECT_PLATFORM__ === 'android' ? 'http://10.0.2.2:8080' : 'http://localhost:8080');
  expect(sentryDsn).toBeUndefined();
});

test('a debug build may use plain HTTP', () => {
  expect(build('development', { SERVER_URL: 'http://clinic.local:8080' })).toMatchObject({
    serverUrl: 'http://clinic.local:8080',
  });
});

test('a release build holds its settings, without a trailing slash', () => {
  const settings = { SERVER_URL: 'https://clinic.example.org/', SENTRY_DSN: 'https://key@sentry.example.org/7' };

  expect(build('production', settings)).toMatchObject({
    serverUrl: 'https://clinic.example.org',
    sentryDsn: 'https://key@sentry.example.org/7',
  });
});

test.each([
  [{}, 'A release build needs SERVER_URL'],
  [{ SERVER_URL: ' ' }, 'A release build needs SERVER_URL'],
  [{ SERVER_URL: 'http://clinic.example.org' }, 'SERVER_URL must be an address that starts with https://'],
  [{ SERVER_URL: 'clinic.example.org' }, 'SERVER_URL must be an address'],
  [{ SERVER_URL: 'https://' }, 'SERVER_URL must be an address'],
  [{ SERVER_URL: 'https://clinic.example.org', SENTRY_DSN: 'http://key@sentry.example.org/7' }, 'SENTRY_DSN must be'],
])('a release build with %j is refused', (settings, message) => {
  expect(() => build('production', settings)).toThrow(message);
});
