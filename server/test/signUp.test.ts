import { expect, onTestFinished, test } from 'vitest';
import { findOrCreateAccount } from '../src/auth/accounts';
import { readSettings } from '../src/settings';
import { startTestServer } from './support/testServer';

const invitedServer = async () => {
  const server = await startTestServer({ environment: { SIGN_UP: 'invited' } });
  onTestFinished(server.stop);
  await findOrCreateAccount(server.services, { email: 'pat@example.com' });
  return server;
};

test.each([
  [{}, 'open'],
  [{ TRUST_PROXY: '127.0.0.1' }, 'invited'],
  [{ HOST: '0.0.0.0' }, 'invited'],
  [{ HOST: '0.0.0.0', SIGN_UP: 'open' }, 'open'],
  [{ SIGN_UP: 'invited' }, 'invited'],
])('with %o, sign-up is %s', (environment, signUp) => {
  expect(readSettings(environment).signUp).toBe(signUp);
});

test('a mistyped SIGN_UP is refused', () => {
  expect(() => readSettings({ SIGN_UP: 'closed' })).toThrow('SIGN_UP: Use invited or open');
});

test('a patient whom the clinic added signs in, and is then known to have done so', async () => {
  const server = await invitedServer();
  const signedIn = () => server.services.db.selectFrom('users').select('has_signed_in').execute();
  expect(await signedIn()).toEqual([{ has_signed_in: 0 }]);
  const patient = await server.signIn('Pat@Example.com');
  await patient.call('POST', '/auth/sign-out');
  expect(await signedIn()).toEqual([{ has_signed_in: 1 }]);
});

test('a stranger gets the same replies and limits as a patient, and a mail without a code', async () => {
  const server = await invitedServer();
  const repliesTo = async (email) => {
    const replies = [];
    while (replies.length < 11) {
      const { status, body } = await server.call('POST', '/auth/code', { email });
      replies.push([status, body]);
    }
    return replies;
  };
  const replies = await repliesTo('other@example.com');
  expect(replies).toEqual(await repliesTo('pat@example.com'));
  expect(replies.map(([status]) => status)).toEqual([...Array(10).fill(200), 429]);
  const mails = server.mails.filter(({ to }) => to === 'other@example.com');
  expect(mails).toHaveLength(10);
  expect(mails[0].text).toContain('use the address that your clinic has');
  expect(JSON.stringify(mails)).not.toMatch(/\d{6}/);
});

test('a code from when sign-up was open makes no account', async () => {
  const server = await invitedServer();
  const email = 'other@example.com';
  server.services.settings.signUp = 'open';
  await server.call('POST', '/auth/code', { email });
  server.services.settings.signUp = 'invited';
  expect((await server.call('POST', '/auth/verify', { email, code: server.codeFor(email) })).status).toBe(401);
});
