import { expect, test } from 'vitest';
import { checkExposure } from '../src/http/exposure';
import { readSettings } from '../src/settings';

const check = (environment) => () => checkExposure(readSettings(environment));

test.each([
  [{ HOST: '0.0.0.0' }, 'TLS_CERT'],
  [{ PUBLIC_URL: 'https://clinic.example.org' }, 'TRUST_PROXY'],
  [{ TRUST_PROXY: '127.0.0.1' }, 'SMTP_URL'],
  [{ TLS_CERT: 'cert.pem' }, 'TLS_KEY'],
])('%j is refused, naming %s', (environment, setting) => {
  expect(check(environment)).toThrow(setting);
});

test('a local server needs nothing, and a public one TLS and mail', () => {
  expect(check({})).not.toThrow();
  expect(check({ HOST: '0.0.0.0', TLS_CERT: 'c', TLS_KEY: 'k', SMTP_URL: 'smtps://localhost' })).not.toThrow();
});
