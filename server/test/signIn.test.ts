import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from './support/serverForFile';

const MINUTE = 60_000;
const server = serverForFile();

const askForCode = async (email = `${randomUUID()}@example.com`) => {
  const reply = await server.call('POST', '/auth/code', { email });
  return { email, reply, code: server.codeFor(email) };
};
const verify = (email, code) => server.call('POST', '/auth/verify', { email, code });
const refresh = (refreshToken) => server.call('POST', '/auth/refresh', { refreshToken });
const me = async (token) => (await server.call('GET', '/me', undefined, token)).status;

test('a code works once, and is neither in the reply nor in the database', async () => {
  const { email, reply, code } = await askForCode();
  expect(JSON.stringify(reply.body)).not.toContain(code);
  const stored = await server.services.db.selectFrom('sign_in_codes').select(['address_hash', 'code_hash']).execute();
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${code}|${email}`));
  expect((await verify(email, code)).body.user).toMatchObject({ email, glucoseUnit: 'mg/dL', bedtime: '22:00' });
  expect(await verify(email, code)).toMatchObject({ status: 401, body: { message: 'Code invalid or expired' } });
});

test('a code lasts 10 minutes', async () => {
  const [first, second] = [await askForCode(), await askForCode()];
  server.advanceClock(9 * MINUTE);
  expect((await verify(first.email, first.code)).status).toBe(200);
  server.advanceClock(MINUTE);
  expect((await verify(second.email, second.code)).status).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const { email, code } = await askForCode();
  await Promise.all(Array.from({ length: tries }, () => verify(email, 'wrong')));
  expect((await verify(email, code)).status).toBe(status);
});

test('known and unknown addresses get the same reply, and letter case makes no new account', async () => {
  const { email, user } = await server.signIn();
  const [known, unknown] = [await askForCode(email.toUpperCase()), await askForCode()];
  expect([known.reply.status, known.reply.body]).toEqual([unknown.reply.status, unknown.reply.body]);
  expect((await verify(known.email, known.code)).body.user.id).toBe(user.id);
});

test('codes are limited per address, until the hour has passed', async () => {
  const { email } = await askForCode();
  for (let count = 1; count < 10; count++) {
    expect((await askForCode(email)).reply.status).toBe(200);
  }
  const { reply } = await askForCode(email);
  expect([reply.status, reply.headers.has('retry-after')]).toEqual([429, true]);
  server.advanceClock(60 * MINUTE);
  expect((await askForCode(email)).reply.status).toBe(200);
});

test('sign-ins are limited per caller', async () => {
  server.advanceClock(10 * MINUTE);
  const statuses = [];
  for (let count = 0; count <= 300; count++) {
    statuses.push((await verify(`guess${count}@example.com`, '000000')).status);
  }
  expect(statuses.indexOf(429)).toBe(300);
  server.advanceClock(10 * MINUTE);
});

test('a lost refresh reply signs nobody out, and the old token dies once the new pair is used', async () => {
  const { token, refreshToken } = await server.signIn();
  server.advanceClock(61 * MINUTE);
  expect(await me(token)).toBe(401);
  const [lost, received] = [await refresh(refreshToken), await refresh(refreshToken)];
  expect(received.body).toEqual(lost.body);
  expect(received.body.refreshToken).not.toBe(refreshToken);
  expect(await me(received.body.token)).toBe(200);
  expect((await refresh(refreshToken)).status).toBe(401);
  expect(await me(received.body.refreshToken)).toBe(401);
});

test("signing out ends this device's session only; deleting the account ends all with 410", async () => {
  const first = await server.signIn();
  const [second, third] = [await server.signIn(first.email), await server.signIn(first.email)];
  await first.call('POST', '/auth/sign-out');
  expect([await me(first.token), (await refresh(first.refreshToken)).status, await me(second.token)]).toEqual([
    401, 401, 200,
  ]);
  await second.call('DELETE', '/me');
  expect([await me(third.token), (await refresh(third.refreshToken)).status]).toEqual([410, 410]);
});

test('bad input names its field', async () => {
  expect((await server.call('POST', '/auth/code', { email: 'nobody' })).body.message).toMatch(/^email: /);
  const { call } = await server.signIn();
  expect((await call('PUT', '/me', { timezone: 'Mars/Olympus' })).body.message).toMatch(/^timezone: /);
  expect((await call('PUT', '/me', { glucoseUnit: 'mmol/L' })).body).toMatchObject({
    glucoseUnit: 'mmol/L',
    timezone: 'America/New_York',
  });
});
