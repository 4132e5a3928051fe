import { afterAll, beforeAll, expect, test } from 'vitest';
import { reading } from '../server/test/support/records';
import { startTestServer } from '../server/test/support/testServer';
import { testDevice } from './support/testDevice';

const JANUARY = { from: '2026-01-01', to: '2026-01-31' };

let server;
const phones = [];
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(async () => {
  await Promise.all(phones.map((phone) => phone.syncLoop.stop()));
  await server.stop();
});

const phoneOf = async (patient, link, clock = () => Date.now()) => {
  const send = async (url, request) => {
    const reply = link.sends && (await fetch(url, request));
    if (!reply || !link.hears) throw new TypeError('offline');
    return reply;
  };
  const phone = testDevice({ serverUrl: server.url, send, clock });
  phones.push(phone);
  await phone.session.signIn(patient.grant);
  await phone.syncLoop.syncNow();
  return phone;
};

test('a save whose reply is lost is one reading after the retry', async () => {
  const [patient, link] = [await server.signIn(), { sends: true, hears: true }];
  const phone = await phoneOf(patient, link);
  link.hears = false;
  await phone.replica.save('readings', reading());
  await phone.syncLoop.syncNow();
  expect(await patient.records.all('readings')).toHaveLength(1);

  link.hears = true;
  await phone.syncLoop.syncNow();
  expect(await patient.records.all('readings')).toHaveLength(1);
  expect(await phone.replica.range('readings', JANUARY)).toHaveLength(1);
});

test('an older copy from another phone does not bring a deleted reading back', async () => {
  let elapsed = 0;
  const clock = () => Date.now() + elapsed;
  const passAnHour = () => server.setClock(Date.now() + (elapsed += 3_600_000));
  const [patient, linkOfB, shared] = [await server.signIn(), { sends: true, hears: true }, reading()];
  await patient.call('PUT', `/readings/${shared.id}`, { ...shared, updatedAt: shared.measuredAt });
  const a = await phoneOf(patient, { sends: true, hears: true }, clock);
  const b = await phoneOf(await server.signIn(patient.email), linkOfB, clock);
  expect(await a.replica.range('readings', JANUARY)).toHaveLength(1);

  linkOfB.sends = false;
  await b.replica.save('readings', { ...shared, note: 'Edited offline' });
  passAnHour();
  await a.replica.remove('readings', shared.id);
  await a.syncLoop.syncNow();
  passAnHour();
  linkOfB.sends = true;
  await b.syncLoop.syncNow();
  await a.syncLoop.syncNow();

  expect(await a.replica.range('readings', JANUARY)).toEqual([]);
  expect(await b.replica.range('readings', JANUARY)).toEqual([]);
});
