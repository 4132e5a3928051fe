import { asItem, buildPlan, dayTasksOn, versionOn } from '@protocol/core/adherence';
import { dateAt, livedTimeAt, shiftDate } from '@protocol/core/calendar';
import { describe, expect, test, vi } from 'vitest';
import { changeProfile, readToday } from '../app/src/account/profile';
import { addItem, changeItem, changeTask, switchTask } from '../app/src/plan/editing';
import { reopen, skip, tick } from '../app/src/plan/ticking';
import { queries } from '../app/src/store/queries';
import { journalEntry, reading } from '../server/test/support/records';
import { householdsForFile, pass } from './support/household';

const HOUR = 60 * 60_000;
const DAY = 24 * HOUR;
const ZONE = 'America/New_York';
const ZINC = {
  kind: 'supplement',
  title: 'Zinc',
  dose: '50 mg',
  slot: 'morning',
  repeatDays: [0, 1, 2, 3, 4, 5, 6],
  reminderTimes: [],
};
const TASKS = [{ taskId: 'zinc' }];

const newHousehold = householdsForFile();
const today = () => dateAt(Date.now(), ZONE);
const change = (phone, changes) => changeTask(phone.replica, 'zinc', ZINC, { ...ZINC, ...changes });

/** At noon. Both phones know a task that began the day before, a reading and an entry. */
const begin = async (isReversed = false, options = {}) => {
  vi.setSystemTime(Date.parse(`${shiftDate(today(), 1)}T17:00:00Z`));
  const { phones, syncAll, ...home } = await newHousehold(options);
  const [a, b] = phones;
  await addItem(a.replica, 'zinc', asItem('zinc', ZINC));
  await a.replica.save('readings', reading({ id: 'r', value: 109 }));
  await a.replica.save('journal-entries', journalEntry({ id: 'e' }));
  pass(DAY);
  await syncAll();
  const zincOn = async (date) => versionOn(buildPlan(await home.records.all('tasks')).get('zinc'), date);
  const [opened, entry] = [await b.replica.find('readings', 'r'), await b.replica.find('journal-entries', 'e')];
  return { ...home, a, b, opened, entry, zincOn, sync: () => syncAll(isReversed ? [b, a] : [a, b]) };
};

describe.each([false, true])('with B syncing first: %s', (isReversed) => {
  test.each([HOUR, DAY])('a cut dose holds with a reminder that was added %i ms later', async (later) => {
    const { a, b, sync, zincOn } = await begin(isReversed);
    const yesterday = shiftDate(today(), -1);
    await change(a, { dose: '15 mg' });
    pass(later);
    await change(b, { reminderTimes: ['08:00'] });
    await sync();
    expect(await zincOn(today())).toMatchObject({ dose: '15 mg', reminderTimes: ['08:00'] });
    expect(await zincOn(yesterday)).toMatchObject(ZINC);
    expect([await a.told(), await b.told()]).toEqual([[], []]);
  });

  test.each([
    ['paused', HOUR, 'active'],
    ['paused', DAY, 'active'],
    ['deleted', HOUR, 'deleted'],
    ['deleted', DAY, 'deleted'],
  ])('a task that is %s stays so after an edit %i ms later, and the editor is told', async (state, later, field) => {
    const { a, b, sync } = await begin(isReversed);
    await switchTask(a.replica, 'zinc', state);
    pass(later);
    await change(b, { reminderTimes: ['08:00'] });
    await sync();
    for (const { replica } of [a, b]) {
      const { active, deleted = false } = (await replica.read(queries.plan)).get('zinc').at(-1);
      expect({ active, deleted }).toEqual({ active: false, deleted: state === 'deleted' });
    }
    expect([await a.told(), await b.told()]).toMatchObject([[], [{ overruled: [field] }]]);
  });

  test('a deleted task does not become a paused one', async () => {
    const { a, b, sync, zincOn } = await begin(isReversed);
    await switchTask(b.replica, 'zinc', 'deleted');
    pass(DAY);
    await switchTask(a.replica, 'zinc', 'paused');
    await sync();
    expect(await zincOn(today())).toMatchObject({ deleted: true });
  });

  test('of two doses the later stands, and the other device is told until it has read that', async () => {
    const { a, b, sync, zincOn } = await begin(isReversed);
    await change(a, { dose: '15 mg' });
    pass(HOUR);
    await change(b, { dose: '25 mg' });
    await sync();
    expect(await zincOn(today())).toMatchObject({ dose: '25 mg' });
    expect([await a.told(), await b.told()]).toMatchObject([[{ overruled: ['dose'] }], []]);
    await a.replica.dismissOverruled((await a.told())[0]);
    expect(await a.told()).toEqual([]);
  });

  test('a dose that was cut from tomorrow holds with a new reminder', async () => {
    const { a, b, sync, zincOn } = await begin(isReversed);
    await tick(a.replica, today(), TASKS);
    await change(a, { dose: '15 mg' });
    pass(HOUR);
    await change(b, { reminderTimes: ['08:00'] });
    await sync();
    expect([await zincOn(today()), await zincOn(shiftDate(today(), 1))]).toMatchObject([
      { dose: '50 mg', reminderTimes: ['08:00'] },
      { dose: '15 mg', reminderTimes: ['08:00'] },
    ]);
  });

  test('a moved first day keeps a dose that was changed elsewhere', async () => {
    const { a, b, sync, records } = await begin(isReversed);
    const coming = { ...ZINC, firstDay: shiftDate(today(), 5) };
    await addItem(a.replica, 'later', asItem('later', coming));
    await sync();
    await changeTask(a.replica, 'later', coming, { ...coming, dose: '15 mg' });
    pass(HOUR);
    await changeTask(b.replica, 'later', coming, { ...coming, firstDay: shiftDate(today(), 9) });
    await sync();
    expect(buildPlan(await records.all('tasks')).get('later')).toMatchObject([
      { from: shiftDate(today(), 9), dose: '15 mg' },
    ]);
  });

  describe('an item of several doses', () => {
    const ONE = asItem('zinc', ZINC);
    const EVENING = { slot: 'evening', dose: '25 mg', reminderTimes: [] };
    const addEvening = (phone) => changeItem(phone.replica, 'zinc', ONE, { ...ONE, doses: [...ONE.doses, EVENING] });
    const dueToday = async ({ replica }) =>
      dayTasksOn(await replica.read(queries.plan), [], today()).map(({ task }) => task);
    const inEitherOrder = (name, cases, run) =>
      test.each(cases.flatMap((each) => [false, true].map((isAddedFirst) => [each, isAddedFirst])))(
        `${name} (added first: %s)`,
        run,
      );
    const meet = async (a, b, isAddedFirst, act) => {
      await (isAddedFirst ? addEvening(b) : act(a));
      pass(DAY);
      await (isAddedFirst ? act(a) : addEvening(b));
    };

    inEitherOrder('a new %s reaches a dose that was added elsewhere', ['title'], async (_field, isAddedFirst) => {
      const { a, b, sync } = await begin(isReversed);
      const shared = { title: 'Zinc citrate', instructions: 'With food', until: shiftDate(today(), 9) };
      await meet(a, b, isAddedFirst, (phone) => change(phone, { ...shared, dose: '15 mg' }));
      await sync();
      for (const phone of [a, b]) {
        expect(await dueToday(phone)).toMatchObject([
          { ...shared, dose: '15 mg' },
          { ...shared, ...EVENING },
        ]);
      }
    });

    inEitherOrder(
      'one that is %s stays so, with a dose that was added elsewhere',
      ['paused', 'deleted'],
      async (state, isAddedFirst) => {
        const { a, b, sync } = await begin(isReversed);
        await meet(a, b, isAddedFirst, (phone) => switchTask(phone.replica, 'zinc', state));
        await sync();
        expect([await dueToday(a), await dueToday(b)]).toEqual([[], []]);
        if (state === 'paused') {
          await switchTask(b.replica, 'zinc', 'active');
          await sync();
          expect(await dueToday(a)).toHaveLength(2);
        }
      },
    );

    test('the same dose added on both devices is one dose', async () => {
      const { a, b, sync } = await begin(isReversed);
      await addEvening(a);
      pass(HOUR);
      await addEvening(b);
      await sync();
      expect(await dueToday(a)).toMatchObject([{ dose: '50 mg' }, EVENING]);
    });

    test('a removed dose leaves the other, with the amount that it was given elsewhere', async () => {
      const { a, b, sync } = await begin(isReversed);
      await addEvening(a);
      await sync();
      const [morning, evening] = [ONE.doses[0], { ...EVENING, taskId: 'zinc.evening' }];
      const both = { ...ONE, doses: [morning, evening] };
      await changeItem(a.replica, 'zinc', both, { ...both, doses: [evening] });
      pass(HOUR);
      await changeItem(b.replica, 'zinc', both, { ...both, doses: [morning, { ...evening, dose: '10 mg' }] });
      await sync();
      expect(await dueToday(a)).toMatchObject([{ slot: 'evening', dose: '10 mg' }]);
    });

    test('of a schedule and chosen days the later stands whole, and the other device is told', async () => {
      const { a, b, sync, zincOn } = await begin(isReversed);
      await change(a, { repeatDays: [1, 3] });
      pass(HOUR);
      await change(b, { schedule: { type: 'weekly', times: 3 } });
      await sync();
      expect(await zincOn(today())).toMatchObject({ repeatDays: ZINC.repeatDays, schedule: { times: 3 } });
      expect(await a.told()).toMatchObject([{ overruled: ['repeatDays', 'schedule'] }]);
    });

    test('an offline tick keeps the dose that was taken', async () => {
      const { a, b, sync } = await begin(isReversed);
      await tick(a.replica, today(), await dueToday(a));
      await change(b, { dose: '15 mg' });
      await sync();
      const ticks = await b.replica.range('completions', { from: today(), to: today() });
      const plan = await b.replica.read(queries.plan);
      expect(dayTasksOn(plan, ticks, today())).toMatchObject([{ status: 'done', task: { dose: '50 mg' } }]);
      expect(dayTasksOn(plan, ticks, shiftDate(today(), 1))).toMatchObject([{ task: { dose: '15 mg' } }]);
    });
  });

  test('a bedtime and a unit both hold, as do a corrected value and a note', async () => {
    const { a, b, sync, records, opened } = await begin(isReversed);
    await changeProfile(a.replica, { bedtime: '21:00' });
    await a.replica.edit('readings', opened, { ...opened, value: 99 });
    pass(HOUR);
    await changeProfile(b.replica, { glucoseUnit: 'mmol/L' });
    await b.replica.edit('readings', opened, { ...opened, note: 'Cold hands' });
    await sync();
    expect(await records.profile()).toMatchObject({ bedtime: '21:00', glucoseUnit: 'mmol/L' });
    expect(await b.replica.find('readings', 'r')).toMatchObject({ value: 99, note: 'Cold hands' });
  });

  test('a value never takes the unit of another change', async () => {
    const { a, b, sync, records, opened } = await begin(isReversed);
    await a.replica.edit('readings', opened, { value: 5.5, unit: 'mmol/L' });
    pass(HOUR);
    await b.replica.edit('readings', opened, { value: 25 });
    await sync();
    expect(await records.get('readings', 'r')).toMatchObject({ value: 25, unit: 'mg/dL' });
  });

  test('of two texts the later stands, and the other is kept once, though a reply is lost', async () => {
    const { a, b, sync, records, entry } = await begin(isReversed);
    await a.replica.edit('journal-entries', entry, { body: 'From A' });
    pass(HOUR);
    await b.replica.edit('journal-entries', entry, { body: 'From B' });
    for (const phone of isReversed ? [b, a] : [a, b]) {
      phone.link.network = 'replyLost';
      await phone.syncLoop.syncNow();
    }
    await sync();
    const kept = (await records.all('journal-entries')).map(({ body, isCopy }) => `${body} ${Boolean(isCopy)}`);
    expect(kept.sort()).toEqual(['From A true', 'From B false']);
  });

  test('a deleted entry stays deleted, and what was typed elsewhere is kept as a copy', async () => {
    const { a, b, sync, records, entry } = await begin(isReversed);
    await a.replica.remove('journal-entries', 'e');
    pass(HOUR);
    await b.replica.edit('journal-entries', entry, { body: 'From B' });
    await sync();
    expect(await records.all('journal-entries')).toMatchObject([{ body: 'From B', isCopy: true }]);
    expect(await b.replica.find('journal-entries', 'e')).toBeNull();
  });

  test.each([false, true])('Undo withdraws only its own tick, which was sent already: %s', async (wasSent) => {
    const { a, b, sync } = await begin(isReversed);
    await tick(a.replica, today(), TASKS);
    const completedAt = livedTimeAt(Date.now(), ZONE);
    pass(HOUR);
    const undo = await tick(b.replica, today(), [...TASKS, { taskId: 'other' }]);
    await (wasSent && sync());
    await undo();
    await sync();
    for (const { replica } of [a, b]) {
      expect(await replica.range('completions', { from: today(), to: today() })).toMatchObject([
        { taskId: 'zinc', completedAt },
      ]);
    }
  });

  test('unticking deletes a tick of any device', async () => {
    const { a, b, sync, records } = await begin(isReversed);
    await tick(a.replica, today(), TASKS);
    pass(HOUR);
    await tick(b.replica, today(), TASKS);
    await reopen(b.replica, today(), TASKS);
    await sync();
    expect(await records.all('completions')).toEqual([]);
  });
});

test('Undo brings back a skip and its reason', async () => {
  const { a, sync, records } = await begin();
  await skip(a.replica, today(), TASKS[0], 'Nausea');
  const undo = await tick(a.replica, today(), TASKS);
  await sync();
  await undo();
  expect(await a.replica.find('completions', `zinc:${today()}`)).toMatchObject({ reason: 'Nausea' });
  await sync();
  expect(await records.all('completions')).toMatchObject([{ status: 'skipped', reason: 'Nausea' }]);
});

test('after a restore, an unsent edit undoes nothing that the backup holds, and one to a lost record arrives', async () => {
  const { a, b, sync, server, records, opened, entry, zincOn } = await begin();
  await change(a, { dose: '15 mg' });
  await a.replica.edit('readings', opened, { value: 99 });
  await a.syncLoop.syncNow();
  pass(DAY);
  await change(b, { reminderTimes: ['08:00'] });
  await b.replica.edit('readings', opened, { note: 'Cold hands' });
  await b.replica.edit('journal-entries', entry, { mood: 4 });
  const { db } = server.services;
  await db.deleteFrom('records').where('owner', '=', records.owner).where('id', '=', 'e').execute();
  await db.updateTable('feeds').set({ epoch: 'restored' }).where('owner', '=', records.owner).execute();
  await b.syncLoop.syncNow();
  await sync();
  expect(await zincOn(today())).toMatchObject({ dose: '15 mg', reminderTimes: ['08:00'] });
  expect(await records.all('readings')).toMatchObject([{ value: 99, note: 'Cold hands' }]);
  expect(await records.all('journal-entries')).toMatchObject([{ body: entry.body, mood: 4 }]);
});

test('a refused record that is then corrected arrives whole, and a retry stays listed until it is answered', async () => {
  const { a, sync, records } = await begin();
  const early = reading({ measuredAt: '2099-01-01T07:00:00Z' });
  await a.replica.save('readings', early);
  await sync();
  await a.replica.retryRefused((await a.replica.read(queries.refusals))[0]);
  expect(await a.replica.read(queries.refusals)).toMatchObject([{ isRetrying: true }]);
  await sync();
  expect((await a.replica.read(queries.refusals)).map(({ isRetrying }) => isRetrying)).toEqual([undefined]);
  await a.replica.edit('readings', early, { measuredAt: '2026-01-07T07:00:00Z' });
  await sync();
  expect(await records.get('readings', early.id)).toMatchObject({ value: 90, measuredAt: '2026-01-07T07:00:00Z' });
  expect(await a.replica.read(queries.refusals)).toEqual([]);
});

describe('a wrong clock', () => {
  test.each([
    ['is set a year back while offline', -365 * DAY, false],
    ['is a year behind', -365 * DAY, true],
    ['is two days ahead', 2 * DAY, true],
  ])('that %s changes no earlier version, across a restart too', async (_name, skew, hasSynced) => {
    const { a, sync, records } = await begin();
    await change(a, { dose: '15 mg' });
    pass(DAY);
    await sync();
    const before = await records.all('tasks');
    a.link.skew = skew;
    await (hasSynced && sync());
    a.link.network = 'down';
    await a.restart();
    await change(a, { reminderTimes: ['08:00'] });
    await switchTask(a.replica, 'zinc', 'paused');
    await sync();
    expect(await records.all('tasks')).toEqual([
      ...before,
      expect.objectContaining({ from: today(), dose: '15 mg', active: false }),
    ]);
  });

  describe.each([DAY, 3 * DAY, 365 * DAY])('that is set %i ms ahead while offline', (skew) => {
    const misdate = async (phone, work) => {
      Object.assign(phone.link, { network: 'down', skew });
      await work();
    };

    test('still pauses a task from today, on the device too', async () => {
      const { a, sync, zincOn, records } = await begin();
      await misdate(a, () => switchTask(a.replica, 'zinc', 'paused'));
      await sync();
      expect(await zincOn(today())).toMatchObject({ from: today(), active: false });
      expect((await a.replica.read(queries.plan)).get('zinc')).toEqual(
        buildPlan(await records.all('tasks')).get('zinc'),
      );
      expect(await a.told()).toEqual([]);
    });

    test('starts a new dose tomorrow if today is ticked', async () => {
      const { a, sync, zincOn } = await begin();
      await tick(a.replica, today(), TASKS);
      await sync();
      await misdate(a, () => change(a, { dose: '15 mg' }));
      await sync();
      for (const find of [zincOn, async (date) => versionOn((await a.replica.read(queries.plan)).get('zinc'), date)]) {
        expect([await find(today()), await find(shiftDate(today(), 1))]).toMatchObject([
          { dose: '50 mg' },
          { dose: '15 mg' },
        ]);
      }
    });

    test('starts a new task today, unless its first day was chosen', async () => {
      const { a, sync } = await begin();
      const firstDay = shiftDate(today(), 400);
      await misdate(a, async () => {
        await addItem(a.replica, 'iron', asItem('iron', ZINC));
        await addItem(a.replica, 'swim', { ...asItem('swim', ZINC), firstDay });
      });
      await sync();
      const plan = await a.replica.read(queries.plan);
      expect([plan.get('iron'), plan.get('swim')]).toMatchObject([[{ from: today() }], [{ from: firstDay }]]);
    });
  });

  test('that goes back an hour after a tick still starts a new dose tomorrow', async () => {
    const { a, sync, zincOn } = await begin();
    await tick(a.replica, today(), TASKS);
    a.link.skew = -HOUR;
    await change(a, { dose: '15 mg' });
    await sync();
    expect([await zincOn(today()), await zincOn(shiftDate(today(), 1))]).toMatchObject([
      { dose: '50 mg' },
      { dose: '15 mg' },
    ]);
  });

  test.each([365 * DAY, -365 * DAY, 3 * HOUR, -3 * HOUR])(
    'that was %i ms off and is put right offline is trusted again',
    async (skew) => {
      const { a } = await begin(false, { skews: [skew, 0] });
      pass(5 * HOUR);
      expect([a.replica.clock.now(), a.replica.clock.shift()]).toEqual([Date.now(), -skew]);
      a.link.skew = 0;
      expect([a.replica.clock.now(), a.replica.clock.shift()]).toEqual([Date.now(), 0]);
      expect(await readToday(a.replica)).toBe(today());
    },
  );

  test('that is under an hour fast is left as the patient set it', async () => {
    const { a } = await begin(false, { skews: [HOUR / 6, 0] });
    expect([a.replica.clock.now(), a.replica.clock.stamp()]).toEqual([Date.now() + HOUR / 6, Date.now()]);
  });
});
