import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildMarks, outcomeOn } from '@protocol/core/adherence';
import { queries } from '../app/src/store/queries';
import { completion, reading } from '../server/test/support/records';
import { householdsForFile, pass } from './support/household';

const MINUTE = 60_000;
const RANGE = { from: '2025-12-01', to: '2026-03-31' };
const DATES = ['2025-12-31', '2026-01-01', '2026-02-15'];

const newHousehold = householdsForFile();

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

const byId = (records) => records.sort((a, b) => a.id.localeCompare(b.id));

test('three devices with skewed clocks converge and lose no write', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(skew, skew, skew),
      fc.array(step, { minLength: 10, maxLength: 50 }),
      async (skews, steps) => {
        const [model, arrivedNotes, notes] = [ruleModel(), new Set(), []];
        const onArrival = (write) => {
          model.arrive(write);
          arrivedNotes.add(write.fields?.note ?? write.fields?.reason);
        };
        const { records, phones, syncAll } = await newHousehold({ skews, onArrival });

        for (const { device: index, action, network, target, date, skew: newSkew, wait } of steps) {
          pass(wait);
          const phone = phones[index];
          phone.link.network = network;
          const { replica, syncLoop } = phone;
          const note = () => notes[notes.push(`write ${notes.length}`) - 1];
          const save = () =>
            phone.replica.save(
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
            editInFlight: () => Object.assign(phone.link, { whileInFlight: save }) && syncLoop.syncNow(),
            restart: () => phone.restart().then(() => phone.syncLoop.syncNow()),
            setClock: () => (phone.link.skew = newSkew),
          }[action]();
        }
        await syncAll();

        expect(notes.filter((note) => !arrivedNotes.has(note))).toEqual([]);
        const [readings, ticks] = [byId(await records.all('readings')), byId(await records.all('completions'))];
        const winners = [...model.standing.values()].flatMap(({ fields }) => fields?.note ?? fields?.reason ?? []);
        expect([...readings.map(({ note }) => note), ...ticks.map(({ reason }) => reason)].sort()).toEqual(
          winners.sort(),
        );
        for (const device of phones) {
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
