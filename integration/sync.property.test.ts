import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { buildMarks, outcomeOn } from '@protocol/core/adherence';
import { queries } from '../app/src/store/queries';
import { completion, reading } from '../server/test/support/records';
import { startTestServer } from '../server/test/support/testServer';
import { testDevice } from './support/testDevice';

const MINUTE = 60_000;
const RANGE = { from: '2025-12-01', to: '2026-03-31' };
const DATES = ['2025-12-31', '2026-01-01', '2026-02-15'];

let server;
beforeAll(async () => {
  server = await startTestServer();
  // With timers held still, only the steps below decide when a device syncs.
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
});
afterAll(async () => {
  vi.useRealTimers();
  await server.stop();
});

const skew = fc.constantFrom(0, 2 * MINUTE, -3 * MINUTE, 30 * MINUTE, -26 * 60 * MINUTE, 26 * 60 * MINUTE);
const step = fc.record({
  device: fc.nat(2),
  action: fc.constantFrom(
    'tick',
    'untick',
    'save',
    'save',
    'remove',
    'sync',
    'sync',
    'editInFlight',
    'restart',
    'setClock',
  ),
  network: fc.constantFrom('up', 'up', 'down', 'replyLost'),
  target: fc.nat(2),
  date: fc.constantFrom(...DATES),
  skew,
  wait: fc.constantFrom(0, 1, 1000, 10 * MINUTE, 61 * MINUTE),
});

/** The conflict rule, written again from its description: each write counts once, when it first arrives. */
const ruleModel = () => {
  const standing = new Map();
  const seen = new Set();
  return {
    standing,
    arrive: ({ collection, id, stamp, fields }) => {
      const key = `${collection}/${id}`;
      const stored = standing.get(key)?.stamp ?? 0;
      if (!seen.has(`${key}@${stamp}`) && stamp > stored) {
        standing.set(key, {
          fields,
          stamp: stamp > Date.now() + 5 * MINUTE ? Math.max(Date.now(), stored + 1) : stamp,
        });
        seen.add(`${key}@${stamp}`);
      }
    },
  };
};

const startPhone = async (email, model, arrivedNotes, startingSkew) => {
  const phone = { network: 'down', skew: startingSkew, whileInFlight: undefined, device: undefined };
  const send = async (url, { method, headers, body }) => {
    if (phone.network === 'down') {
      throw new TypeError('The request was dropped');
    }
    const reply = await server.app.inject({ method, url, headers, body });
    if (url === '/sync' && reply.statusCode === 200) {
      JSON.parse(body).writes.forEach((write) => {
        model.arrive(write);
        arrivedNotes.add(write.fields?.note ?? write.fields?.reason);
      });
    }
    const during = phone.whileInFlight;
    phone.whileInFlight = undefined;
    await during?.();
    if (phone.network === 'replyLost' && reply.statusCode === 200) {
      throw new TypeError('The reply was lost');
    }
    return new Response(reply.body, { status: reply.statusCode });
  };
  phone.device = testDevice({ serverUrl: '', send, clock: () => Date.now() + phone.skew });
  await phone.device.session.signIn((await server.signIn(email)).grant);
  await phone.device.syncLoop.syncNow();
  return phone;
};

const byId = (records) => records.sort((a, b) => a.id.localeCompare(b.id));

test('three devices with skewed clocks converge and lose no write', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(skew, skew, skew),
      fc.array(step, { minLength: 10, maxLength: 50 }),
      async (skews, steps) => {
        vi.setSystemTime(Date.now() + 11 * MINUTE);
        const { email, records } = await server.signIn();
        const [model, arrivedNotes, notes, phones] = [ruleModel(), new Set(), [], []];
        for (const startingSkew of skews) {
          phones.push(await startPhone(email, model, arrivedNotes, startingSkew));
        }

        for (const { device: index, action, network, target, date, skew: newSkew, wait } of steps) {
          vi.setSystemTime(Date.now() + wait);
          const phone = Object.assign(phones[index], { network });
          const { replica, syncLoop } = phone.device;
          const note = () => notes[notes.push(`write ${notes.length}`) - 1];
          const save = () =>
            phone.device.replica.save(
              'readings',
              reading({ id: `r${target}`, measuredAt: `${date}T07:00:00-05:00`, note: note() }),
            );
          await {
            save,
            remove: () => replica.remove('readings', `r${target}`),
            tick: () =>
              replica.save(
                'completions',
                completion('t', date, { status: target ? 'done' : 'skipped', reason: note() }),
              ),
            untick: () => replica.remove('completions', `t:${date}`),
            sync: () => syncLoop.syncNow(),
            editInFlight: () => Object.assign(phone, { whileInFlight: save }).device.syncLoop.syncNow(),
            restart: () => phone.device.restart().then(() => phone.device.syncLoop.syncNow()),
            setClock: () => (phone.skew = newSkew),
          }[action]();
        }
        for (const phone of [...phones, ...phones]) {
          Object.assign(phone, { network: 'up', whileInFlight: undefined });
          expect(await phone.device.syncLoop.syncNow()).toBe(true);
        }

        expect(notes.filter((note) => !arrivedNotes.has(note))).toEqual([]);
        const [readings, ticks] = [byId(await records.all('readings')), byId(await records.all('completions'))];
        const winners = [...model.standing.values()].flatMap(({ fields }) => fields?.note ?? fields?.reason ?? []);
        expect([...readings.map(({ note }) => note), ...ticks.map(({ reason }) => reason)].sort()).toEqual(
          winners.sort(),
        );
        for (const { device } of phones) {
          await device.restart();
          expect(byId(await device.replica.range('readings', RANGE))).toEqual(readings);
          expect(byId(await device.replica.range('completions', RANGE))).toEqual(ticks);
          const counts = await device.replica.read(queries.counts('readings'));
          const marks = await device.replica.read(queries.marks(RANGE));
          for (const date of DATES) {
            expect(outcomeOn(marks, 't', date)).toBe(outcomeOn(buildMarks(ticks), 't', date));
            expect(counts.get(date) ?? 0).toBe(readings.filter(({ measuredAt }) => measuredAt.startsWith(date)).length);
          }
          await device.syncLoop.stop();
        }
      },
    ),
    { numRuns: 60 },
  );
});
