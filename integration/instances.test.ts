import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { isOnPostgres } from '../server/test/support/testDatabase';
import { startTestServer } from '../server/test/support/testServer';
import { Crowd } from './faults/crowd';
import { newInstallation } from './support/builtServer';

describe.runIf(isOnPostgres)('two instances on one PostgreSQL', () => {
  let first, second;
  beforeAll(async () => {
    first = await startTestServer();
    second = await startTestServer({ beside: first });
  });
  afterAll(() => second.stop().finally(first.stop));

  const inTurns = (count, call) =>
    Promise.all(Array.from({ length: count }, (_, index) => call(index % 2 ? first : second)));
  const successesIn = (replies) => replies.filter(({ status }) => status === 200).length;

  test('a code from one works on either, once', async () => {
    const email = 'once@example.com';
    await first.call('POST', '/auth/code', { email });
    const replies = await inTurns(4, ({ call }) => call('POST', '/auth/verify', { email, code: first.codeFor(email) }));
    expect(successesIn(replies)).toBe(1);
    const { token } = replies.find(({ status }) => status === 200).body;
    expect(successesIn(await inTurns(2, ({ call }) => call('GET', '/me', undefined, token)))).toBe(2);
  });

  test('wrong tries at a code are counted together', async () => {
    const email = 'tries@example.com';
    await first.call('POST', '/auth/code', { email });
    await inTurns(5, ({ call }) => call('POST', '/auth/verify', { email, code: 'wrong' }));
    expect((await second.call('POST', '/auth/verify', { email, code: first.codeFor(email) })).status).toBe(401);
  });

  test('the limit on codes holds for both together', async () => {
    expect(successesIn(await inTurns(16, ({ call }) => call('POST', '/auth/code', { email: 'a@example.com' })))).toBe(
      10,
    );
  });

  test('phones that write through both at once converge and skip no row', async () => {
    const clinic = await newInstallation();
    const servers = [clinic.server, await clinic.addInstance()];
    const crowd = new Crowd(servers);
    onTestFinished(() => crowd.stop().finally(clinic.remove));
    await Promise.all(servers.map((server) => server.start()));
    await crowd.addPatient(6);
    await crowd.addPatient(2);
    await crowd.writeDuring(() => crowd.untilMore('answered', 400));
    expect(await crowd.check()).toBeGreaterThan(400);
    expect(crowd.counts).toMatchObject({ serverErrors: 0, resent: 0 });
  });
});
