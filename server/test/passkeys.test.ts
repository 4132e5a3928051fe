import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { dropExpiredSignIns } from '../src/auth/expiry';
import { addPasskey, newAuthenticator, signInWithPasskey } from './support/authenticator';
import { serverForFile } from './support/serverForFile';
import { startTestServer } from './support/testServer';

const MINUTE = 60_000;
const ORIGIN = 'https://protocol.clinic.test';
// The same 32 bytes, as keytool prints them and as Android puts them in an origin.
const FINGERPRINT = `FB:EF:BE:${'00:'.repeat(28)}FF`;
const ANDROID_ORIGIN = `android:apk-key-hash:----${'A'.repeat(37)}P8`;
const environment = {
  SIGN_UP: 'open',
  PUBLIC_URL: ORIGIN,
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
};

const server = serverForFile({ environment, onDisk: true });

const withPasskey = async (origin = ORIGIN) => {
  const patient = await server.signIn();
  const device = newAuthenticator(origin);
  const { body: passkey } = await addPasskey(patient, device);
  return { patient, device, passkey };
};
const signInOptions = async () => (await server.call('POST', '/auth/passkey/options')).body;
const verify = async (answer, at = server) => (await at.call('POST', '/auth/passkey/verify', answer)).status;
const listOf = async (patient) => (await patient.call('GET', '/me/passkeys')).body.items;
const started = async (options) => {
  const other = await startTestServer(options);
  onTestFinished(other.stop);
  return other;
};

test.each([ORIGIN, ANDROID_ORIGIN])('a passkey made at %s signs in until it is removed', async (origin) => {
  const { patient, device, passkey } = await withPasskey(origin);
  expect(await listOf(patient)).toEqual([{ ...passkey, platform: 'web', lastUsedAt: null }]);
  const { body: grant } = await signInWithPasskey(server, device);
  expect((await server.call('GET', '/me', undefined, grant.token)).body.email).toBe(patient.email);
  expect((await listOf(patient))[0].lastUsedAt).toMatch(/^20/);

  expect((await patient.call('DELETE', `/me/passkeys/${passkey.id}`)).status).toBe(204);
  expect(await listOf(patient)).toEqual([]);
  expect((await signInWithPasskey(server, device)).status).toBe(401);
});

const WRONG_ANYWHERE = [
  { origin: 'https://lookalike.test' },
  { origin: 'http://protocol.clinic.test' },
  { origin: `android:apk-key-hash:${'A'.repeat(43)}` },
  { rpId: 'clinic.test' },
  { isVerified: false },
];

test.each([...WRONG_ANYWHERE, { signed: 'something else' }, { userHandle: 'b3RoZXI' }])(
  'a sign-in with %j is refused',
  async (quirks) => {
    const { device } = await withPasskey();
    expect((await signInWithPasskey(server, device, quirks)).status).toBe(401);
    expect((await signInWithPasskey(server, device)).status).toBe(200);
  },
);

test.each([...WRONG_ANYWHERE, { format: 'android-key' }])('a new passkey with %j is refused', async (quirks) => {
  const patient = await server.signIn();
  expect((await addPasskey(patient, newAuthenticator(ORIGIN), quirks)).status).toBe(400);
  expect(await listOf(patient)).toEqual([]);
});

test('a counter that goes back, as a copied key would, is refused', async () => {
  const { device } = await withPasskey();
  expect((await signInWithPasskey(server, device, { counter: 5 })).status).toBe(200);
  expect((await signInWithPasskey(server, device, { counter: 5 })).status).toBe(401);
});

test('a challenge works once, on whichever instance is first', async () => {
  const second = await started({ environment, beside: server });
  const { device } = await withPasskey();
  expect(await verify(device.get(await signInOptions()), second)).toBe(200);
  const answer = device.get(await signInOptions());
  const statuses = await Promise.all([server, second, server, second].map((at) => verify(answer, at)));
  expect(statuses.sort()).toEqual([200, 401, 401, 401]);
});

test('a challenge lasts 10 minutes, and is then tidied away', async () => {
  const { device } = await withPasskey();
  const [first, second] = [await signInOptions(), await signInOptions(), await signInOptions()];
  server.advanceClock(9 * MINUTE);
  expect(await verify(device.get(first))).toBe(200);
  server.advanceClock(MINUTE);
  expect(await verify(device.get(second))).toBe(401);
  await dropExpiredSignIns(server.services);
  expect(await server.services.db.selectFrom('passkey_challenges').selectAll().execute()).toEqual([]);
});

test('a challenge serves only the user and the purpose that it was made for', async () => {
  const [{ patient, device }, other] = [await withPasskey(), await server.signIn()];
  const creation = async () => (await patient.call('POST', '/me/passkeys/options')).body;
  const add = async (as, options) =>
    (await as.call('POST', '/me/passkeys', { credential: newAuthenticator(ORIGIN).create(options), platform: 'ios' }))
      .status;
  expect(await add(other, await creation())).toBe(400);
  expect(await add(patient, { ...(await creation()), challenge: (await signInOptions()).challenge })).toBe(400);
  expect(await verify(device.get({ ...(await signInOptions()), challenge: (await creation()).challenge }))).toBe(401);
  expect(await add(patient, await creation())).toBe(200);
});

test('another user can neither see, remove nor take over a passkey', async () => {
  const [{ patient, device, passkey }, other] = [await withPasskey(), await server.signIn()];
  expect(await listOf(other)).toEqual([]);
  expect((await other.call('DELETE', `/me/passkeys/${passkey.id}`)).status).toBe(404);
  expect((await signInWithPasskey(server, device)).body.user.id).toBe(patient.user.id);
  expect((await addPasskey(other, device)).status).toBe(409);
  expect(await listOf(patient)).toHaveLength(1);
});

test('passkeys go with a deleted account, and open no new account at its address', async () => {
  const { patient, device } = await withPasskey();
  await patient.call('POST', '/me/passkeys/options');
  await patient.call('DELETE', '/me');
  for (const table of ['passkeys', 'passkey_challenges']) {
    const rows = server.services.db.selectFrom(table).selectAll().where('user_id', '=', patient.user.id);
    expect(await rows.execute()).toEqual([]);
  }
  await server.signIn(patient.email);
  expect((await signInWithPasskey(server, device)).status).toBe(401);
});

test('an account holds 20 passkeys, and a device is told which it has', async () => {
  const { patient, device } = await withPasskey();
  const { body: options } = await patient.call('POST', '/me/passkeys/options');
  expect(options.excludeCredentials).toMatchObject([{ id: device.get({ rpId: '' }).id }]);
  for (let count = 1; count < 20; count++) await addPasskey(patient, newAuthenticator(ORIGIN));
  expect(await patient.call('POST', '/me/passkeys/options')).toMatchObject({
    status: 409,
    body: { message: 'An account can have 20 passkeys. Remove one first' },
  });
});

test('both sign-in routes count against the caller', async () => {
  const fresh = await started({ environment });
  for (let count = 0; count < 150; count++) {
    expect((await signInWithPasskey(fresh, newAuthenticator(ORIGIN))).status).toBe(401);
  }
  expect((await fresh.call('POST', '/auth/passkey/options')).status).toBe(429);
});

test('with no PUBLIC_URL, passkeys belong to the host that was asked for, unless it is an IP address', async () => {
  const local = await started();
  const optionsAt = (host) => local.app.inject({ method: 'POST', url: '/auth/passkey/options', headers: { host } });
  expect((await optionsAt('localhost:8080')).json().rpId).toBe('localhost');
  for (const host of ['127.0.0.1:8080', '[::1]:8080', 'no such host']) {
    expect((await optionsAt(host)).json().message).toMatch(/host name/);
  }
  expect((await local.call('GET', '/.well-known/assetlinks.json')).status).toBe(404);
  expect((await local.call('GET', '/.well-known/apple-app-site-association')).status).toBe(404);
});

test("the association files' default ids are those of the phone projects", async () => {
  const project = (path) => readFileSync(new URL(`../../app/${path}`, import.meta.url), 'utf8');
  const [apple] = (await server.call('GET', '/.well-known/apple-app-site-association')).body.webcredentials.apps;
  const [{ target }] = (await server.call('GET', '/.well-known/assetlinks.json')).body;
  expect(project('ios/PatientProtocol.xcodeproj/project.pbxproj')).toContain(
    `PRODUCT_BUNDLE_IDENTIFIER = ${apple.slice(11)};`,
  );
  expect(project('android/app/build.gradle')).toContain(`applicationId "${target.package_name}"`);
});

test('the association files name the apps, as JSON', async () => {
  expect((await server.call('GET', '/.well-known/apple-app-site-association')).body).toEqual({
    webcredentials: { apps: ['ABCDE12345.org.patientprotocol.app'] },
  });
  expect((await server.call('GET', '/.well-known/assetlinks.json')).body).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'org.patientprotocol.app',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
