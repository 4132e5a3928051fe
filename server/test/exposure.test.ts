import { once } from 'node:events';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { callerOf } from '../src/auth/caller';
import { readCertificate } from '../src/http/certificate';
import { checkExposure } from '../src/http/exposure';
import { pageHeaders } from '../src/http/securityHeaders';
import { Secret } from '../src/secret';
import { readSettings } from '../src/settings';
import { newCertificate } from './support/certificates';
import { serverForFile } from './support/serverForFile';
import { startTestServer } from './support/testServer';

const SMTP_URL = 'smtps://localhost';
const check = (environment) => () => checkExposure(readSettings(environment));
const started = async (environment) => {
  const server = await startTestServer({ environment });
  onTestFinished(server.stop);
  return server;
};

describe('at start', () => {
  test.each([
    [{ HOST: '0.0.0.0' }, /TLS_CERT.*TRUST_PROXY.*SMTP_URL/s],
    [{ PUBLIC_URL: 'https://clinic.test', SMTP_URL }, 'TRUST_PROXY'],
    [{ TRUST_PROXY: '127.0.0.1' }, 'SMTP_URL'],
    [{ TRUST_PROXY: '127.0.0.1', SMTP_URL, PUBLIC_URL: 'http://clinic.test' }, 'PUBLIC_URL'],
    [{ PUBLIC_URL: 'clinic.test' }, 'PUBLIC_URL: Use an address'],
    [{ TLS_CERT: 'cert.pem' }, 'TLS_KEY'],
    ...['true', '1', '0.0.0.0/0', 'proxy.test'].map((TRUST_PROXY) => [
      { TRUST_PROXY, SMTP_URL },
      /TRUST_PROXY.*own IP/,
    ]),
  ])('%j is refused, naming %s', (environment, setting) => {
    expect(check(environment)).toThrow(setting);
  });

  test.each([
    {},
    { HOST: '::1', PUBLIC_URL: 'http://[::1]:8080' },
    { HOST: '0.0.0.0', TLS_CERT: 'c', TLS_KEY: 'k', SMTP_URL },
    { TRUST_PROXY: ' 10.0.0.0/24, ::1,loopback,', SMTP_URL },
  ])('%j is accepted', (environment) => {
    expect(check(environment)).not.toThrow();
  });

  test('each data folder gets a secret of its own, which is kept, private and never empty', () => {
    const folders = [0, 1].map(() => mkdtempSync(join(tmpdir(), 'patient-protocol-')));
    onTestFinished(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));
    const signed = (folder) => Secret.inFolder(folder).sign('test', 'text');
    expect(signed(folders[0])).toBe(signed(folders[0]));
    expect(signed(folders[0])).not.toBe(signed(folders[1]));
    expect(statSync(join(folders[0], 'secret')).mode & 0o077).toBe(0);
    writeFileSync(join(folders[0], 'secret'), '');
    expect(() => signed(folders[0])).toThrow('too short');
  });
});

describe('with a certificate', () => {
  const [own, other] = [newCertificate(), newCertificate()];
  const { TLS_CERT, TLS_KEY } = own.environment;
  afterAll(() => [own, other].forEach(({ remove }) => remove()));

  const healthAt = async ({ url }, ca) => {
    const [reply] = await once(get(`${url}/health`, { ca, agent: false }), 'response');
    return reply.resume();
  };

  test.each([
    ['a missing file', { TLS_CERT: `${TLS_CERT}.gone` }, 0, /^TLS_CERT: .* cannot be read \(ENOENT\)/],
    ['swapped files', { TLS_CERT: TLS_KEY, TLS_KEY: TLS_CERT }, 0, /^TLS_CERT: .* is not a PEM certificate/],
    ['a key that is none', { TLS_KEY: TLS_CERT }, 0, /^TLS_KEY: .* is not a PEM key/],
    ['another key', { TLS_KEY: other.environment.TLS_KEY }, 0, /^TLS_KEY is not the key of TLS_CERT/],
    ['another host', { PUBLIC_URL: 'https://clinic.test' }, 0, /not for clinic.test/],
    ['one that has expired', {}, 3, /^TLS_CERT: The certificate expired on/],
  ])('%s is refused by name', (_name, change, daysOn, message) => {
    const settings = readSettings({ ...own.environment, ...change });
    expect(() => readCertificate({ settings, now: () => Date.now() + daysOn * 86_400_000 })).toThrow(message);
  });

  test('it serves TLS with HSTS, and nothing over plain HTTP', async () => {
    // The test server listens on this machine only, whatever HOST says.
    const server = await started({ ...own.environment, HOST: '0.0.0.0' });
    expect((await healthAt(server, own.cert)).headers['strict-transport-security']).toBe('max-age=31536000');
    await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow();
  });

  test('a renewal is in use within the hour, and a broken one changes nothing', async () => {
    const files = newCertificate();
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => void (vi.useRealTimers(), files.remove()));
    const server = await started(files.environment);
    copyFileSync(TLS_CERT, files.environment.TLS_CERT);
    await vi.advanceTimersByTimeAsync(3_600_000);
    expect((await healthAt(server, files.cert)).statusCode).toBe(200);
    writeFileSync(files.environment.TLS_KEY, readFileSync(TLS_KEY));
    await vi.advanceTimersByTimeAsync(3_600_000);
    expect((await healthAt(server, own.cert)).statusCode).toBe(200);
  });
});

describe('behind a proxy', () => {
  const PROXY = '192.0.2.1';
  const server = serverForFile({ environment: { TRUST_PROXY: PROXY, PUBLIC_URL: 'https://clinic.test' } });
  // Injected requests open no connection, so they can come from any address.
  const send = (url, remoteAddress, headers, rest = {}) => server.app.inject({ url, remoteAddress, headers, ...rest });
  const overTls = { 'x-forwarded-proto': 'https' };

  test('only what the proxy took over TLS is served, but for the readiness check', async () => {
    const served = await send('/config', PROXY, overTls);
    expect([served.statusCode, served.headers['strict-transport-security']]).toEqual([200, 'max-age=31536000']);
    for (const [from, headers] of [
      [PROXY, { 'x-forwarded-proto': 'http' }],
      [PROXY, { 'x-forwarded-proto': 'https, http' }],
      [PROXY, {}],
      ['192.0.2.9', overTls],
    ]) {
      const refused = await send('/auth/code', from, headers, { method: 'POST', body: { email: 'a@example.com' } });
      expect([refused.statusCode, refused.json().message]).toEqual([403, expect.stringContaining('Use https')]);
    }
    expect(server.mails).toEqual([]);
    expect((await send('/health', '192.0.2.9', {})).statusCode).toBe(200);
  });

  test('a patient who types the address without https is sent there', async () => {
    const reply = await send('/', PROXY, { 'x-forwarded-proto': 'http' });
    expect([reply.statusCode, reply.headers.location]).toEqual([308, 'https://clinic.test/']);
  });

  const guess = async (at, remoteAddress, forwardedFor) => {
    const headers = { ...overTls, 'x-forwarded-for': forwardedFor };
    const body = { email: 'a@example.com', code: '000000' };
    return (await at.app.inject({ method: 'POST', url: '/auth/verify', remoteAddress, headers, body })).statusCode;
  };
  const guessesAllowed = async (next) => {
    let count = 0;
    while (count <= 300 && (await next(`10.0.${count >> 8}.${count & 255}`)) === 401) count++;
    return count;
  };

  test('a made-up X-Forwarded-For dodges no limit, and callers do not share one', async () => {
    expect(await guessesAllowed((madeUp) => guess(server, PROXY, `${madeUp}, 198.51.100.7`))).toBe(300);
    expect(await guess(server, PROXY, '198.51.100.8')).toBe(401);
    const direct = await started({});
    expect(await guessesAllowed((madeUp) => guess(direct, '198.51.100.7', madeUp))).toBe(300);
  });

  test.each([
    [['198.51.100.7', '198.51.100.7:50123', '::ffff:198.51.100.7'], '198.51.100.8'],
    [['2001:db8::1', '2001:DB8:0:0:1:2:3:4', '[2001:db8::9]:443'], '2001:db8:0:1::1'],
  ])('%j are one caller, and %s another', (same, another) => {
    expect(new Set(same.map(callerOf)).size).toBe(1);
    expect(callerOf(another)).not.toBe(callerOf(same[0]));
  });
});

describe('headers', () => {
  test('every reply has them, refusals too, and a local server sends no HSTS', async () => {
    const server = await started({});
    for (const path of ['/health', '/me', '/nothing']) {
      const headers = Object.fromEntries((await server.call('GET', path)).headers);
      expect(headers).toMatchObject({
        'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'no-referrer',
      });
      expect(headers).not.toHaveProperty('strict-transport-security');
    }
  });

  test('the page may call its own server and Sentry, and nothing else', () => {
    const policyWith = (environment) => pageHeaders(readSettings(environment), [])['content-security-policy'];
    expect(policyWith({})).toContain("connect-src 'self';");
    expect(policyWith({ SENTRY_DSN: 'https://key@sentry.test/7' })).toContain(
      "connect-src 'self' https://sentry.test;",
    );
  });
});
