import { describe, expect, test } from 'vitest';
import { datesIn, toDayNumber } from '../calendar';
import { absenceSchema, taskSchema } from '../records';
import {
  absenceOn,
  adherenceIn,
  asItem,
  asNeededOn,
  awayDaysIn,
  buildMarks,
  buildPlan,
  countActiveTasks,
  countDayTasks,
  createItem,
  createTask,
  dayTasksOn,
  editTask,
  groupItems,
  isSilencedOn,
  mayBeSeveralDoses,
  namerOf,
  nextDueDates,
  reviseItem,
  scheduleInEnglish,
  splitReminders,
  standingOf,
  tasksDueOn,
} from '.';

const DAILY = [0, 1, 2, 3, 4, 5, 6];
const STAMP = '2027-01-01T00:00:00Z';
const jan = (day) => `2027-01-${String(day).padStart(2, '0')}`;
const LITHIUM = {
  kind: 'supplement',
  title: 'Lithium',
  dose: '10 mg',
  slot: 'morning',
  repeatDays: DAILY,
  reminderTimes: [],
};
const version = (from, changes = {}) => ({ ...createTask('a', LITHIUM, from), ...changes });
const tick = (date, changes = {}) => ({
  id: `a:${date}`,
  taskId: 'a',
  date,
  status: 'done',
  completedAt: `${date}T08:00:00-05:00`,
  ...changes,
});
const cycle = (onDays, offDays, anchor = jan(4)) => ({ type: 'cycle', onDays, offDays, anchor });
const dueDates = (tasks, from, to, ticks = []) =>
  datesIn({ from, to }).filter((date) => tasksDueOn(buildPlan(tasks), date, buildMarks(ticks)).length > 0);

describe('doses', () => {
  const doses = [
    { slot: 'morning', reminderTimes: ['08:00'] },
    { slot: 'evening', reminderTimes: ['20:00'] },
  ];
  const tasks = createItem('a', { ...LITHIUM, doses }, jan(4));

  test('the morning tick leaves the evening open', () => {
    const items = dayTasksOn(buildPlan(tasks), [tick(jan(4))], jan(4));
    expect(countDayTasks(items)).toMatchObject({ due: 2, done: 1, open: 1 });
    expect(groupItems(items)).toEqual([items]);
  });

  test('namesakes are told apart by routine, and then by number', () => {
    const all = [
      ...createItem('a', { ...LITHIUM, doses: [...doses, { slot: 'evening', reminderTimes: ['17:00'] }] }, jan(4)),
      version(jan(4), { taskId: 'z', title: 'Zinc' }),
    ];
    expect(all.map(namerOf(all))).toEqual(['Lithium (morning)', 'Lithium (evening 2)', 'Lithium (evening 1)', 'Zinc']);
  });

  test.each([
    [['08:00', '11:59'], false],
    [['08:00', '12:00'], true],
    [['23:30', '00:30'], false],
  ])('reminders at %j may be several doses: %s', (reminderTimes, expected) => {
    expect(mayBeSeveralDoses({ reminderTimes })).toBe(expected);
    expect(mayBeSeveralDoses({ reminderTimes, isOneDose: true })).toBe(false);
  });

  test('reminders split into doses, with a repeated nudge kept together', () => {
    expect(splitReminders(['00:30', '08:00', '08:30', '13:00'])).toEqual([
      { slot: 'morning', reminderTimes: ['08:00', '08:30'] },
      { slot: 'midday', reminderTimes: ['13:00'] },
      { slot: 'evening', reminderTimes: ['00:30'] },
    ]);
  });

  test.each([
    ['08:05', jan(6)],
    ['20:05', jan(7)],
  ])('split after a tick at %s, the evening dose starts on %s', (time, from) => {
    const stored = version(jan(4), { reminderTimes: ['08:00', '20:00'] });
    const ticks = [tick(jan(6), { completedAt: `${jan(6)}T${time}:00-05:00` })];
    const before = asItem('a', stored);
    const after = { ...before, doses: [{ ...before.doses[0], ...doses[0] }, doses[1]] };
    expect(reviseItem([[stored]], before, after, { today: jan(6), marks: buildMarks(ticks), ticks })).toMatchObject({
      added: [{ itemId: 'a', title: 'Lithium', slot: 'evening', from }],
      edits: [{ id: `a:${jan(6)}`, fields: { reminderTimes: ['08:00'] } }],
    });
  });
});

describe('schedules', () => {
  test('a course is due on its last day, and finished from the next', () => {
    const tasks = [version(jan(4), { until: jan(13) })];
    expect(dueDates(tasks, jan(12), jan(20))).toEqual([jan(12), jan(13)]);
    expect([13, 14].map((day) => standingOf(tasks, jan(day)))).toMatchObject([
      { standing: 'active' },
      { standing: 'finished', date: jan(13) },
    ]);
    expect(countActiveTasks(buildPlan(tasks), jan(14))).toBe(0);
  });

  test('every other day keeps its rhythm over a new dose', () => {
    const first = version(jan(30), { schedule: cycle(1, 1, jan(30)) });
    const [edit] = editTask(first, first, { ...first, dose: '20 mg' }, { from: '2027-02-02', doseFrom: '2027-02-02' });
    expect(dueDates([first, { ...first, ...edit.fields, from: '2027-02-02' }], jan(29), '2027-02-06')).toEqual([
      jan(30),
      '2027-02-01',
      '2027-02-03',
      '2027-02-05',
    ]);
  });

  test('5 on and 2 off holds over the clock change', () => {
    const task = version('2027-03-10', { schedule: cycle(5, 2, '2027-03-10') });
    const expected = [10, 11, 12, 13, 14, 17, 18].map((day) => `2027-03-${day}`);
    expect(dueDates([task], '2027-03-09', '2027-03-18')).toEqual(expected);
    expect(nextDueDates(task, '2027-03-10', 7)).toEqual(expected);
  });

  test.each([
    [4, [4, 5, 7, 9], [4, 5, 7], 3],
    [4, [4], [4, 9, 10], 1],
    [4, [], [8, 9, 10], 0],
    [9, [], [], 0],
  ])('3 a week from %i Jan and done on %j is due on %j', (from, doneOn, dueOn, done) => {
    const [tasks, ticks] = [
      [version(jan(from), { schedule: { type: 'weekly', times: 3 } })],
      doneOn.map((day) => tick(jan(day))),
    ];
    expect(dueDates(tasks, jan(4), jan(10), ticks)).toEqual(dueOn.map(jan));
    const { weeks } = adherenceIn(buildPlan(tasks), buildMarks(ticks), { from: jan(10), to: jan(10) }, jan(10));
    expect(weeks).toMatchObject([{ due: dueOn.length, done }]);
    expect(dayTasksOn(buildPlan(tasks), ticks, jan(9))).toMatchObject([
      { week: { done, times: 3, isExtra: doneOn.includes(9) } },
    ]);
  });

  test('as needed is never due, and shows its last taking', () => {
    const plan = buildPlan([version(jan(4), { schedule: { type: 'as-needed' } })]);
    const takings = ['05T15:00', '05T09:00', '08T09:00'].map((at) => ({
      id: at,
      taskId: 'a',
      takenAt: `2027-01-${at}:00-05:00`,
    }));
    expect(dayTasksOn(plan, [], jan(5))).toEqual([]);
    expect(asNeededOn(plan, takings, jan(5))).toMatchObject([{ takings: [takings[1], takings[0]], last: takings[0] }]);
    expect(asNeededOn(plan, takings, jan(7))).toMatchObject([{ canBeTaken: true, takings: [], last: takings[0] }]);
  });

  test('each has words', () => {
    const schedules = [
      undefined,
      cycle(1, 1),
      cycle(1, 2),
      cycle(5, 2),
      { type: 'weekly', times: 3 },
      { type: 'as-needed' },
    ];
    expect(schedules.map((schedule) => scheduleInEnglish({ repeatDays: DAILY, schedule }))).toEqual([
      'daily',
      'every other day',
      'every 3 days',
      '5 days on, 2 off',
      '3 times a week',
      'as needed',
    ]);
  });

  test.each([
    [{ schedule: cycle(1, 1), repeatDays: [1] }, 'repeatDays'],
    [{ schedule: cycle(0, 1) }, 'schedule.onDays'],
    [{ schedule: { type: 'weekly', times: 8 } }, 'schedule.times'],
    [{ schedule: { type: 'monthly' } }, 'schedule.type'],
    [{ instructions: 'x'.repeat(501) }, 'instructions'],
  ])('a bad one is refused by name (%#)', (changes, path) => {
    expect(taskSchema.safeParse(version(jan(4), { updatedAt: STAMP, ...changes })).error.issues[0].path.join('.')).toBe(
      path,
    );
  });
});

describe('the record stays true', () => {
  test('a tick keeps the dose that was seen', () => {
    const plan = buildPlan([version(jan(4)), version(jan(6), { dose: '20 mg' })]);
    const ticks = [tick(jan(6), { title: 'Lithium', dose: '10 mg' })];
    expect([6, 7].flatMap((day) => dayTasksOn(plan, ticks, jan(day)))).toMatchObject([
      { status: 'done', task: { dose: '10 mg' } },
      { status: 'open', task: { dose: '20 mg' } },
    ]);
  });

  test('a skip outlives a pause that day, and counts nowhere', () => {
    const plan = buildPlan([version(jan(4)), version(jan(6), { active: false })]);
    const items = dayTasksOn(plan, [tick(jan(6), { status: 'skipped', reason: 'Nausea' })], jan(6));
    expect(items).toMatchObject([{ status: 'notScheduled', outcome: 'skipped', completion: { reason: 'Nausea' } }]);
    expect(countDayTasks(items).due).toBe(0);
  });

  test.each([
    [{}, { standing: 'paused', date: jan(6) }],
    [{ source: 'assigned' }, { standing: 'stopped', date: jan(6) }],
    [{ until: jan(5) }, { standing: 'finished', date: jan(5) }],
  ])('halted with %j, it stands as %j', (changes, expected) => {
    const versions = [
      version(jan(4), changes),
      ...[6, 8].map((day) => version(jan(day), { ...changes, active: false })),
    ];
    expect(standingOf(versions, jan(9))).toMatchObject(expected);
  });
});

describe('days away', () => {
  const trip = { id: 'trip', updatedAt: STAMP, reason: 'travel', from: jan(4), to: jan(8), silenceReminders: true };
  const unwell = { id: 'unwell', updatedAt: STAMP, reason: 'unwell', from: jan(7) };

  test('the entry that began last gives the reason, and an open one goes on', () => {
    const days = awayDaysIn([unwell, trip], { from: jan(1), to: jan(20) });
    for (const [day, expected] of [
      [3, undefined],
      [6, trip],
      [7, unwell],
      [20, unwell],
    ]) {
      expect([absenceOn([unwell, trip], jan(day)), days.get(toDayNumber(jan(day)))]).toEqual([expected, expected]);
    }
    expect([8, 9].map((day) => isSilencedOn([unwell, trip], jan(day)))).toEqual([true, false]);
  });

  test('silence needs a last day, and that cannot come before the first', () => {
    const entries = [trip, unwell, { ...trip, to: null }, { ...trip, to: jan(3) }];
    expect(entries.map((entry) => absenceSchema.safeParse(entry).success)).toEqual([true, true, false, false]);
  });
});
