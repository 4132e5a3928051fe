import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { queries } from '../../app/src/store/queries';
import { startTestServer } from '../../server/test/support/testServer';
import { testDevice } from './testDevice';

/** One patient's phones, on a clock that only the test moves. With timers held still, a phone syncs only when told. */
export const householdsForFile = () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
    vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  });
  afterAll(async () => {
    vi.useRealTimers();
    await server.stop();
  });

  /** `network` is `up`, `down` or `replyLost`. `whileInFlight` runs once, before the next reply arrives. */
  const startPhone = async (email, skew, onArrival) => {
    const link = { network: 'up', skew, whileInFlight: undefined };
    const send = async (url, { method, headers, body }) => {
      if (link.network === 'down') {
        throw new TypeError('The request was dropped');
      }
      const reply = await server.app.inject({ method, url, headers, body });
      const isSync = url === '/sync' && reply.statusCode === 200;
      if (isSync) {
        JSON.parse(body).writes.forEach(onArrival);
      }
      const during = link.whileInFlight;
      link.whileInFlight = undefined;
      await during?.();
      if (link.network === 'replyLost' && isSync) {
        throw new TypeError('The reply was lost');
      }
      return new Response(reply.body, { status: reply.statusCode, headers: reply.headers });
    };
    const phone = testDevice({ serverUrl: '', send, clock: () => Date.now() + link.skew });
    await phone.session.signIn((await server.signIn(email)).grant);
    await phone.syncLoop.syncNow();
    onTestFinished(() => phone.syncLoop.stop());
    return Object.assign(phone, { link, told: () => phone.replica.read(queries.overruled) });
  };

  return async ({ skews = [0, 0], zone = undefined, onArrival = () => {} } = {}) => {
    await server.services.db.deleteFrom('rate_limits').execute();
    const patient = await server.signIn(undefined, zone);
    const phones = [];
    for (const skew of skews) {
      phones.push(await startPhone(patient.email, skew, onArrival));
    }
    /** Twice round, so that the first hears what the last sent. */
    const syncAll = async (order = phones) => {
      for (const phone of [...order, ...order]) {
        Object.assign(phone.link, { network: 'up', whileInFlight: undefined });
        expect(await phone.syncLoop.syncNow()).toBe(true);
      }
    };
    return { server, records: patient.records, phones, syncAll };
  };
};

export const pass = (ms) => vi.setSystemTime(Date.now() + ms);
