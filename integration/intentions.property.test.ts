import { asItem, buildPlan, versionOn } from '@protocol/core/adherence';
import { dateAt, shiftDate } from '@protocol/core/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addItem, changeTask, switchTask } from '../app/src/plan/editing';
import { queries } from '../app/src/store/queries';
import { journalEntry, reading } from '../server/test/support/records';
import { householdsForFile, pass } from './support/household';

// The model knows what each person meant and when, by the test's own clock. It never looks at a write or a stamp.

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const ZONE = 'America/New_York';
const JANUARY = { from: '2026-01-01', to: '2026-01-31' };
const TASK = {
  kind: 'supplement',
  title: 'D3',
  dose: 'first',
  slot: 'morning',
  repeatDays: [0, 1, 2, 3, 4, 5, 6],
  reminderTimes: [],
};

const newHousehold = householdsForFile();

const skew = fc.constantFrom(0, 2 * MINUTE, -3 * MINUTE, 30 * MINUTE, -365 * DAY, 26 * 60 * MINUTE);
const EDITS = ['task title', 'task dose', 'reading note', 'reading value', 'entry body', 'entry mood'];
const step = fc.record({
  device: fc.nat(2),
  action: fc.constantFrom(...EDITS, ...EDITS, 'pause', 'sync', 'sync', 'sync', 'sync', 'sync', 'restart', 'open forms'),
  deletes: fc.option(fc.constantFrom('task', 'reading', 'entry'), { freq: 2, nil: undefined }),
  network: fc.constantFrom('up', 'up', 'down', 'replyLost'),
  wait: fc.constantFrom(10_000, 10 * MINUTE, DAY),
});
const life = fc.tuple(fc.array(step, { minLength: 10, maxLength: 40 }), fc.nat(30));

const latestTask = async ({ replica }) => (await replica.read(queries.plan)).get('d3').at(-1);
const openForms = async (phone) => ({
  task: await latestTask(phone),
  reading: await phone.replica.find('readings', 'r'),
  entry: await phone.replica.find('journal-entries', 'e'),
});

test('three devices with wrong clocks and stale forms end with what each person last meant', async () => {
  await fc.assert(
    fc.asyncProperty(fc.tuple(skew, skew, skew), life, async (skews, [steps, deletesAt]) => {
      const { records, phones, syncAll } = await newHousehold({ skews });
      const firstDay = dateAt(Date.now(), ZONE);
      await addItem(phones[0].replica, 'd3', asItem('d3', TASK));
      await phones[0].replica.save('readings', reading({ id: 'r' }));
      await phones[0].replica.save('journal-entries', journalEntry({ id: 'e' }));
      await syncAll();
      const forms = await Promise.all(phones.map(openForms));
      const meant = { task: { ...TASK, active: true }, reading: { value: 90 }, entry: { body: 'It went well.' } };
      const [deleted, written, replacedKnowingly] = [new Set(), [], new Set()];
      let changedFrom;

      for (const [serial, { device, action, deletes, network, wait }] of steps.entries()) {
        pass(wait);
        const phone = phones[device];
        const { replica } = phone;
        phone.link.network = network;
        const held = await openForms(phone);
        const isLive = (subject) => held[subject] && !held[subject].deleted;
        const [subject, field] = action.split(' ');
        const today = dateAt(Date.now(), ZONE);

        if (serial === deletesAt && deletes && isLive(deletes)) {
          await {
            task: () => switchTask(replica, 'd3', 'deleted'),
            reading: () => replica.remove('readings', 'r'),
            entry: () => replica.remove('journal-entries', 'e'),
          }[deletes]();
          deleted.add(deletes);
          replacedKnowingly.add(deletes === 'entry' && held.entry.body);
          changedFrom ??= deletes === 'task' ? today : undefined;
        } else if (EDITS.includes(action) && isLive(subject) && forms[device][subject]) {
          const before = forms[device][subject];
          const value = { value: 100 + serial, mood: ((before.mood ?? 0) % 5) + 1 }[field] ?? `text ${serial}`;
          const after = { ...before, [field]: value };
          await (subject === 'task'
            ? changeTask(replica, 'd3', before, after)
            : replica.edit(subject === 'entry' ? 'journal-entries' : 'readings', before, after));
          forms[device][subject] = after;
          meant[subject][field] = value;
          changedFrom ??= subject === 'task' ? today : undefined;
          if (field === 'body') {
            written.push(value);
            replacedKnowingly.add(before.body);
          }
        } else if (action === 'pause' && isLive('task')) {
          meant.task.active = !held.task.active;
          await switchTask(replica, 'd3', meant.task.active ? 'active' : 'paused');
          changedFrom ??= today;
        } else if (action === 'open forms') {
          forms[device] = held;
        } else if (action === 'sync' || action === 'restart') {
          await (action === 'restart' && phone.restart());
          await phone.syncLoop.syncNow();
        }
      }
      await syncAll();

      const versions = buildPlan(await records.all('tasks')).get('d3');
      expect(versions.at(-1)).toMatchObject(deleted.has('task') ? { deleted: true, active: false } : meant.task);
      const dayBefore = shiftDate(changedFrom ?? '2100-01-01', -1);
      expect(dayBefore < firstDay ? TASK : versionOn(versions, dayBefore)).toMatchObject(TASK);
      expect(await records.all('readings')).toMatchObject(deleted.has('reading') ? [] : [meant.reading]);
      const entries = await records.all('journal-entries');
      expect(entries.filter(({ isCopy }) => !isCopy)).toMatchObject(deleted.has('entry') ? [] : [meant.entry]);
      const kept = entries.map(({ body }) => body);
      expect(written.filter((text) => !replacedKnowingly.has(text) && !kept.includes(text))).toEqual([]);
      expect(new Set(kept).size).toBe(kept.length);

      for (const phone of phones) {
        expect((await phone.replica.read(queries.plan)).get('d3')).toEqual(versions);
        expect(await phone.replica.range('readings', JANUARY)).toEqual(await records.all('readings'));
        expect(await phone.replica.find('journal-entries', 'e')).toEqual(
          (await records.get('journal-entries', 'e')) ?? null,
        );
        expect(await phone.replica.read(queries.refusals)).toEqual([]);
        await phone.syncLoop.stop();
      }
    }),
    { numRuns: 80 },
  );
});
