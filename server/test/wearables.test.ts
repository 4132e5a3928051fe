import { datesIn, DAY_MS, MINUTE_MS } from '@protocol/core/calendar';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { buildApp } from '../src/app';
import { startTestServer } from './support/testServer';
import { connect, consent, startStandIns } from './support/wearables';
import { civilDate, glucosePoint, googleRefusal } from './support/wearables/googleStandIn';

vi.setConfig({ testTimeout: 60_000, hookTimeout: 60_000 });

const TODAY = '2027-01-06';
let standIns, fitbit, oura, server, patient;

beforeEach(async () => {
  standIns = await startStandIns();
  ({ fitbit, oura } = standIns);
  server = await startTestServer({ environment: standIns.environment });
  server.setClock(`${TODAY}T15:00:10Z`);
  patient = await server.signIn();
});
afterEach(async () => {
  await server.stop();
  await standIns.stop();
});

const askSync = async () => (await patient.call('POST', '/devices/sync')).body;
const sync = () => vi.waitUntil(async () => askSync().then((reply) => reply.state !== 'running' && reply), 50_000);
const wait = async (ms = 16 * MINUTE_MS) => {
  server.advanceClock(ms);
  patient = await server.signIn(patient.email);
};
const days = () => patient.records.all('wearable-days');
const dayOf = (id) => patient.records.get('wearable-days', id);
const walk = (from, to, steps) => datesIn({ from, to }).map((day) => ({ day, steps }));

describe('linking', () => {
  test('a consent works once, and only for the patient who began it', async () => {
    const other = await server.signIn();
    const answer = await consent(patient, 'oura');
    expect((await other.call('POST', '/devices/oura/complete', answer)).status).toBe(404);
    expect(await other.records.all('devices')).toEqual([]);
    expect(await patient.records.all('devices')).toEqual([]);
    expect((await patient.call('POST', '/devices/oura/complete', answer)).status).toBe(204);
    expect((await patient.call('POST', '/devices/oura/complete', answer)).status).toBe(404);
  });

  test('an old consent, one with nothing ticked, or an account with no health profile connects nothing', async () => {
    const answer = await consent(patient, 'oura');
    await wait(31 * MINUTE_MS);
    expect((await patient.call('POST', '/devices/oura/complete', answer)).status).toBe(404);
    oura.untickedScopes = ['daily'];
    expect((await connect(patient, 'oura')).body.message).toContain('allow access');
    fitbit.intercept = () => googleRefusal(400, 'ACCOUNT_NOT_LINKED');
    expect((await connect(patient, 'fitbit')).body.message).toContain('no health profile');
    expect(await patient.records.all('devices')).toEqual([]);
  });

  test('no token is readable in the database, a reply or the log', async () => {
    await connect(patient, 'oura');
    oura.intercept = () => ({ status: 500 });
    const rows = await server.services.db.selectFrom('device_links').selectAll().execute();
    const decoded = Buffer.from(rows[0].sealed_tokens, 'base64url').toString();
    const seen = JSON.stringify([await sync(), rows, decoded, server.logLines]);
    expect(oura.issued.map((token) => seen.includes(token))).toEqual([false, false]);
  });

  test('disconnecting and deleting the account revoke the tokens', async () => {
    oura.data.daily_activity = walk(TODAY, TODAY, 10);
    await connect(patient, 'oura');
    await connect(patient, 'fitbit');
    await sync();
    expect((await patient.call('DELETE', '/devices/oura')).status).toBe(204);
    expect([oura.revocations, fitbit.revocations]).toEqual([1, 0]);
    expect(await days()).toHaveLength(1);
    await patient.call('DELETE', '/me');
    expect(fitbit.revocations).toBe(1);
    expect(await server.services.db.selectFrom('device_links').selectAll().execute()).toEqual([]);
  });

  test('a link made after the last run is unread until the next', async () => {
    const unread = async () => (await sync()).devices.filter(({ isUnread }) => isUnread).map(({ id }) => id);
    await connect(patient, 'fitbit');
    expect(await unread()).toEqual([]);
    await connect(patient, 'oura');
    expect(await unread()).toEqual(['oura']);
    await wait();
    expect(await unread()).toEqual([]);
  });

  test('disconnecting can remove all that one provider sent and nothing else, and a new link brings it again', async () => {
    oura.data.daily_activity = walk(TODAY, TODAY, 10);
    fitbit.data.steps = { [TODAY]: 20 };
    fitbit.data['blood-glucose'] = [glucosePoint('a', `${TODAY}T12:00:00Z`, 95)];
    const stick = { type: 'glucose', unit: 'mg/dL', value: 123, measuredAt: `${TODAY}T08:00:00-05:00` };
    await patient.call('PUT', '/readings/stick', stick);
    const sources = async () => (await patient.call('GET', '/readings')).body.items.map(({ source }) => source).sort();
    await connect(patient, 'oura');
    await connect(patient, 'fitbit');
    await sync();
    expect(await sources()).toEqual(['fitbit', 'manual']);
    expect((await patient.call('DELETE', '/devices/fitbit?figures=remove')).status).toBe(204);
    expect(await sources()).toEqual(['manual']);
    expect(await days()).toMatchObject([{ provider: 'oura' }]);

    await connect(patient, 'fitbit');
    await wait();
    await sync();
    expect(await sources()).toEqual(['fitbit', 'manual']);
    expect(await days()).toHaveLength(2);
  });

  test('a provider without credentials is not on offer', async () => {
    const other = await startTestServer({ environment: oura.environment });
    expect((await other.call('GET', '/config')).body).toEqual({ forumUrl: null, wearables: ['oura'] });
    expect((await (await other.signIn()).call('POST', '/devices/fitbit/connect')).status).toBe(409);
    await other.stop();
  });
});

describe('figures', () => {
  test('Oura: real sleep is added up, the night gives the heart rate, and a missing score is null', async () => {
    const period = (type, minutes, lowest_heart_rate) => ({
      day: TODAY,
      bedtime_start: '2027-01-05T22:30:00-05:00',
      type,
      total_sleep_duration: minutes * 60,
      lowest_heart_rate,
    });
    oura.data.daily_activity = walk('2026-09-01', TODAY, 5000);
    oura.data.daily_readiness = [
      { day: TODAY, score: null },
      { day: '2027-01-05', score: 81 },
    ];
    oura.data.sleep = [
      period('long_sleep', 400, 52),
      period('sleep', 30, 48),
      period('late_nap', 20, 60),
      period('rest', 15, 40),
      period('deleted', 300, 41),
    ];
    await connect(patient, 'oura');
    await sync();
    expect(await days()).toHaveLength(90);
    expect(await dayOf(`oura:${TODAY}`)).toMatchObject({
      steps: 5000,
      sleepMinutes: 450,
      restingHr: 52,
      readinessScore: null,
    });
    expect(await dayOf('oura:2027-01-05')).toMatchObject({ sleepMinutes: null, readinessScore: 81 });
  });

  test('Fitbit: a real zero stays, sleep goes by its local end over pages, and a bad glucose value is skipped', async () => {
    const interval = { endTime: '2027-01-06T03:00:00Z', endUtcOffset: '-18000s' };
    fitbit.data.steps = { [TODAY]: 0 };
    fitbit.data.sleep = Array(30).fill({ sleep: { interval, summary: { minutesAsleep: '10' } } });
    fitbit.data['daily-resting-heart-rate'] = [
      { dailyRestingHeartRate: { date: civilDate(TODAY), beatsPerMinute: '61' } },
    ];
    fitbit.data['blood-glucose'] = [
      glucosePoint('a', `${TODAY}T12:00:00Z`, 92, 'FASTING'),
      glucosePoint('b', `${TODAY}T13:00:00Z`, 700),
    ];
    await connect(patient, 'fitbit');
    expect((await sync()).devices).toMatchObject([{ status: 'connected', problem: null }]);
    expect(await dayOf(`fitbit:${TODAY}`)).toMatchObject({
      steps: 0,
      sleepMinutes: null,
      restingHr: 61,
      readinessScore: null,
    });
    expect(await dayOf('fitbit:2027-01-05')).toMatchObject({ steps: null, sleepMinutes: 300 });
    expect((await patient.call('GET', '/readings')).body.items).toMatchObject([
      { value: 92, source: 'fitbit', context: 'fasting', externalId: 'a', measuredAt: `${TODAY}T07:00:00-05:00` },
    ]);
  });

  test('a glucose value whose time was corrected is kept once, with or without an id', async () => {
    const points = (time) => [glucosePoint('a', time, 92), glucosePoint(undefined, time, 93)];
    fitbit.data['blood-glucose'] = points(`${TODAY}T12:00:00Z`);
    await connect(patient, 'fitbit');
    await sync();
    fitbit.data['blood-glucose'] = points('2027-01-04T12:00:00Z');
    await wait(61 * MINUTE_MS);
    await sync();
    expect((await patient.call('GET', '/readings')).body.items.map(({ measuredAt }) => measuredAt)).toEqual(
      Array(2).fill('2027-01-04T07:00:00-05:00'),
    );
    expect(fitbit.refreshes).toBe(1);
  });

  test('a kind of data that is not shared is skipped, and the rest arrives', async () => {
    fitbit.untickedScopes = ['sleep', 'health_metrics'];
    fitbit.data.steps = { [TODAY]: 1200 };
    await connect(patient, 'fitbit');
    expect((await sync()).devices).toMatchObject([{ status: 'connected' }]);
    expect(await days()).toMatchObject([{ steps: 1200, sleepMinutes: null }]);
  });

  test('recent days are updated, and an absence of 200 days leaves no gap', async () => {
    oura.data.daily_activity = walk(TODAY, TODAY, 100);
    await connect(patient, 'oura');
    await sync();
    oura.data.daily_activity = walk(TODAY, '2027-07-25', 200);
    await wait(200 * DAY_MS);
    await sync();
    expect((await days()).map(({ steps }) => steps)).toEqual(Array(201).fill(200));
  });
});

describe('runs', () => {
  beforeEach(async () => {
    oura.data.daily_activity = walk('2026-10-09', TODAY, 100);
    await connect(patient, 'oura');
  });

  test('a second sync within 15 minutes calls nobody and says when the next is possible', async () => {
    await sync();
    oura.dataCalls = [];
    expect(await sync()).toMatchObject({ state: 'throttled', nextSyncAt: `${TODAY}T10:16:00-05:00` });
    expect(oura.dataCalls).toEqual([]);
  });

  test('ten simultaneous syncs over two instances make one run and one refresh', async () => {
    await sync();
    await wait(61 * MINUTE_MS);
    oura.dataCalls = [];
    const second = await buildApp({ ...server.services, erasureListeners: [], removalListeners: [] });
    const headers = { authorization: `Bearer ${patient.token}` };
    await Promise.all(
      [server.app, second].flatMap((app) =>
        Array.from({ length: 5 }, () => app.inject({ method: 'POST', url: '/devices/sync', headers })),
      ),
    );
    expect((await sync()).devices).toMatchObject([{ status: 'connected' }]);
    await second.close();
    expect(oura.refreshes).toBe(1);
    expect(oura.dataCalls.filter((url) => url.includes('/sleep'))).toHaveLength(1);
  });

  test('a slow import answers that it is running, and goes on', async () => {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    oura.intercept = () => held;
    expect((await askSync()).state).toBe('running');
    release();
    await sync();
    expect(await days()).toHaveLength(90);
  });

  test('a failure halfway leaves stored days intact, and the next run goes on from there', async () => {
    oura.intercept = ({ url, query }) => url.includes('/sleep') && query.start_date > '2026-11-15' && { status: 503 };
    await sync();
    const stored = await days();
    expect(stored).toHaveLength(45);
    await wait();
    expect((await sync()).devices).toMatchObject([{ status: 'connected', problem: 'unavailable', lastSyncAt: null }]);
    expect(await days()).toEqual(stored);
    oura.intercept = undefined;
    await wait();
    await sync();
    expect(await days()).toHaveLength(90);
  });

  test('acceptance check 11: a dead grant expires the link, also in a throttled reply, with no duplicates', async () => {
    await sync();
    const stored = await days();
    await connect(patient, 'fitbit');
    oura.killGrants();
    await wait();
    await sync();
    const throttled = await sync();
    expect(throttled.state).toBe('throttled');
    expect(throttled.devices).toContainEqual(expect.objectContaining({ provider: 'oura', status: 'expired' }));
    await connect(patient, 'oura');
    await wait();
    await sync();
    expect(await days()).toEqual(stored);
  });

  test('a missing scope expires the link without a refresh', async () => {
    oura.accessTokens.forEach((scopes) => scopes.pop());
    expect((await sync()).devices).toMatchObject([{ status: 'expired' }]);
    expect(oura.refreshes).toBe(0);
  });

  test.each([
    ['unavailable', () => (oura.intercept = () => ({ status: 429 }))],
    ['membership', () => (oura.intercept = () => ({ status: 403 }))],
    ['setup', () => (oura.clientSecret = 'changed')],
  ])('a problem of the kind "%s" does not expire the link', async (problem, cause) => {
    cause();
    await wait(61 * MINUTE_MS);
    expect((await sync()).devices).toMatchObject([{ status: 'connected', problem }]);
  });

  test('Retry-After is honoured', async () => {
    oura.intercept = () => ({ status: 429, headers: { 'retry-after': '3600' } });
    await sync();
    await wait();
    await sync();
    expect(oura.dataCalls).toHaveLength(1);
  });

  test('a disconnect during a run stands', async () => {
    oura.intercept = async () => void (await patient.call('DELETE', '/devices/oura'));
    expect((await sync()).devices).toMatchObject([{ status: 'disconnected' }]);
    expect(await days()).toEqual([]);
  });
});
