import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dateAt, datesIn, livedTimeAt, shiftDate, weekOf } from '../calendar';
import { splitDatedId } from '../records';
import { reachOfEdit } from '../sync';
import {
  adherenceIn,
  buildMarks,
  buildPlan,
  countDayTasks,
  createTask,
  dayTasksOn,
  editTask,
  gradeOf,
  lastNightAt,
  dueInEvening,
  openDaysOf,
  percentOf,
  setTaskState,
  standingsOn,
} from '.';

const NEW_YORK = 'America/New_York';
const DAILY = [0, 1, 2, 3, 4, 5, 6];
const jan = (day) => `2027-01-${String(day).padStart(2, '0')}`;
const details = (changes = {}) => ({
  kind: 'routine',
  title: 'Walk',
  slot: 'morning',
  repeatDays: DAILY,
  reminderTimes: [],
  ...changes,
});
const revised = (tasks, edits) =>
  edits.reduce((before, edit) => {
    const { taskId } = splitDatedId(edit.id);
    const copies = buildPlan(before)
      .get(taskId)
      .map((fields) => ({ id: fields.id, fields }));
    const { targets, removed } = reachOfEdit(edit, copies, '2000-01-01');
    const replaced = [...targets, ...removed].map(({ id }) => id);
    const edited = targets.map(({ id, source }) => ({
      ...source.fields,
      ...edit.fields,
      id,
      from: splitDatedId(id).date,
    }));
    return [...before.filter(({ id }) => !replaced.includes(id)), ...edited];
  }, tasks);
const openOn = (today, ticks = [], taskId = 'a') => openDaysOf(taskId, buildMarks(ticks), today);
const edited = (tasks, changes, days) =>
  revised(tasks, editTask(tasks[0], tasks.at(-1), { ...tasks.at(-1), ...changes }, days));
const created = (taskId, from, changes) => [createTask(taskId, details(changes), from)];
const several = (count, from, changes) =>
  Array.from({ length: count }, (_, index) => created(`t${index}`, from, changes)).flat();
const tick = (taskId, date, changes = {}) => ({
  id: `${taskId}:${date}`,
  taskId,
  date,
  status: 'done',
  completedAt: `${date}T08:00:00-05:00`,
  ...changes,
});
const figures = (tasks, ticks, from, to, today = to) =>
  adherenceIn(buildPlan(tasks), buildMarks(ticks), { from, to }, today);
const listed = (tasks, ticks, date) => dayTasksOn(buildPlan(tasks), ticks, date);
const firstThreeDays = [4, 5, 6].map((day) => tick('a', jan(day)));

describe('figures', () => {
  test('a first day all done is 100 % so far and 14 % of the full week, and the day before is blank', () => {
    const tasks = several(20, jan(4));
    const { days, weeks } = figures(
      tasks,
      tasks.map(({ taskId }) => tick(taskId, jan(4))),
      jan(3),
      jan(4),
    );
    expect(days.map(({ percent }) => percent)).toEqual([null, 100]);
    expect(weeks[1]).toEqual({ monday: jan(4), due: 20, done: 20, percent: 100, fullWeekDue: 140 });
    expect(percentOf(weeks[1].done, weeks[1].fullWeekDue)).toBe(14);
  });

  test('a week is total done over total due, not a mean of days', () => {
    const tasks = [...created('a', jan(4), { repeatDays: [1] }), ...several(9, jan(4), { repeatDays: [2] })];
    expect(figures(tasks, [tick('a', jan(4))], jan(4), jan(10)).weeks[0].percent).toBe(10);
  });

  test.each([
    [2, 3, 67],
    [5, 8, 63],
    [23, 40, 58],
    [209, 210, 99],
    [1, 210, 1],
  ])('%i of %i is %i', (done, due, percent) => {
    expect(percentOf(done, due)).toBe(percent);
  });

  test('the scale steps at 60 and 80', () => {
    expect([59, 60, 79, 80].map(gradeOf)).toEqual(['low', 'fair', 'fair', 'good']);
  });

  test('a skip counts as not done', () => {
    const tasks = several(8, jan(4));
    const ticks = [...[0, 1, 2, 3, 4].map((n) => tick(`t${n}`, jan(4))), tick('t5', jan(4), { status: 'skipped' })];
    expect(figures(tasks, ticks, jan(4), jan(4)).days[0].percent).toBe(63);
    expect(countDayTasks(listed(tasks, ticks, jan(4)))).toEqual({ due: 8, done: 5, skipped: 1, open: 2 });
  });

  test('a Sunday tick belongs to the week that it ends, and a week with nothing due is a gap', () => {
    const { weeks } = figures(created('a', jan(4)), [tick('a', jan(10))], jan(3), jan(11));
    expect(weeks.map(({ done, percent }) => [done, percent])).toEqual([
      [0, null],
      [1, 14],
      [0, 0],
    ]);
  });

  test('a tick that was not due is listed and counts nowhere', () => {
    const [tasks, ticks] = [created('a', jan(4), { repeatDays: [1] }), [tick('a', jan(5))]];
    expect(listed(tasks, ticks, jan(5))).toMatchObject([{ status: 'notScheduled' }]);
    expect(figures(tasks, ticks, jan(4), jan(10)).weeks[0]).toMatchObject({ due: 1, done: 0 });
  });
});

describe('changes to the plan', () => {
  const supplement = { kind: 'supplement', title: 'D3', dose: '1000 IU' };
  const tasks = created('a', jan(4), supplement);

  test('going daily leaves a full Mon/Wed/Fri week at 100 %', () => {
    const before = created('a', jan(4), { repeatDays: [1, 3, 5] });
    const after = edited(before, { repeatDays: DAILY }, openOn(jan(11)));
    expect(
      figures(
        after,
        [4, 6, 8].map((day) => tick('a', jan(day))),
        jan(4),
        jan(11),
      ).weeks[0].percent,
    ).toBe(100);
  });

  test('a delete keeps earlier days, with their title and dose', () => {
    const after = revised(tasks, [setTaskState(tasks[0], 'deleted', openOn(jan(7)))]);
    expect(figures(after, firstThreeDays, jan(4), jan(7)).days.map(({ percent }) => percent)).toEqual([
      100,
      100,
      100,
      null,
    ]);
    expect(listed(after, firstThreeDays, jan(6))).toMatchObject([{ status: 'done', task: supplement }]);
    expect(standingsOn(buildPlan(after), jan(7))).toEqual([]);
  });

  test('moving a ticked task to the evening keeps its ticks and lists it once', () => {
    const after = edited(tasks, { slot: 'evening' }, openOn(jan(6), firstThreeDays));
    expect(figures(after, firstThreeDays, jan(4), jan(6)).weeks[0].done).toBe(3);
    expect(listed(after, firstThreeDays, jan(6))).toMatchObject([{ status: 'done', task: { slot: 'evening' } }]);
  });

  test.each([
    [true, '1000 IU'],
    [false, '2000 IU'],
  ])('a new dose, with today ticked %s, leaves today at %s', (isDoneToday, dose) => {
    const after = edited(tasks, { dose: '2000 IU' }, openOn(jan(6), isDoneToday ? firstThreeDays : []));
    expect([6, 7].map((day) => listed(after, [], jan(day))[0].task.dose)).toEqual([dose, '2000 IU']);
  });
});

describe('days and zones', () => {
  test('after a flight west, a change leaves the next day alone if it was ticked already', () => {
    const tasks = created('a', jan(4), { kind: 'supplement', dose: '1' });
    const after = edited(tasks, { dose: '2', title: 'New' }, openOn(jan(5), firstThreeDays));
    expect([5, 6, 7].map((day) => listed(after, [], jan(day))[0].task)).toMatchObject([
      { dose: '1', title: 'Walk' },
      { dose: '1', title: 'Walk' },
      { dose: '2', title: 'New' },
    ]);
  });

  test('21:00 in Los Angeles is still 10 January', () => {
    expect(dateAt(Date.parse('2027-01-10T21:00:00-08:00'), 'America/Los_Angeles')).toBe(jan(10));
  });

  test('just after the clock change, last night is 14 March and its week has seven dates', () => {
    expect(lastNightAt(livedTimeAt(Date.parse('2027-03-15T00:30:00-04:00'), NEW_YORK))).toBe('2027-03-14');
    expect(datesIn(weekOf('2027-03-14'))).toHaveLength(7);
    expect(lastNightAt('2027-03-15T04:00:00-04:00')).toBeUndefined();
  });

  test('an evening dose ticked at 00:30 is on time for its own day, and the next day stays open', () => {
    const tasks = [...created('a', jan(4), { slot: 'evening' }), ...created('b', jan(4), { slot: 'evening' })];
    const ticks = [tick('a', jan(12), { completedAt: '2027-01-13T00:30:00-05:00' }), tick('b', jan(12))];
    expect(dueInEvening(listed(tasks, ticks, jan(12)))).toMatchObject([
      { task: { taskId: 'a' }, status: 'done', isEnteredLater: false },
      { task: { taskId: 'b' }, status: 'done' },
    ]);
    expect(countDayTasks(listed(tasks, ticks, jan(13))).open).toBe(2);
    expect(
      listed(tasks, [tick('a', jan(11), { completedAt: '2027-01-12T09:00:00-05:00' })], jan(11))[0].isEnteredLater,
    ).toBe(true);
  });
});

describe('any life', () => {
  const steps = fc.array(
    fc.record({
      hours: fc.integer({ min: 0, max: 60 }),
      taskId: fc.constantFrom('a', 'b', 'c'),
      action: fc.constantFrom('done', 'done', 'done', 'skipped', 'edit', 'edit', 'paused', 'active', 'deleted'),
      repeatDays: fc.subarray(DAILY, { minLength: 1 }),
      dose: fc.constantFrom('1', '2'),
      schedule: fc.oneof(
        fc.constantFrom(undefined, undefined, { type: 'as-needed' }),
        fc.record({ type: fc.constant('weekly'), times: fc.integer({ min: 1, max: 7 }) }),
        fc.record({
          type: fc.constant('cycle'),
          onDays: fc.integer({ min: 1, max: 5 }),
          offDays: fc.integer({ min: 1, max: 4 }),
          anchor: fc.constantFrom('2026-12-22', '2027-03-10', '2029-01-01'),
        }),
      ),
      lasts: fc.option(fc.integer({ min: 0, max: 20 }), { freq: 2 }),
      startsIn: fc.integer({ min: 0, max: 3 }),
    }),
    { minLength: 5, maxLength: 40, size: 'max' },
  );
  // Each start is shortly before a new year, a leap day or a clock change.
  const starts = fc.constantFrom('2026-12-20', '2028-02-20', '2027-03-07', '2027-10-24');
  const zones = fc.constantFrom(
    NEW_YORK,
    'Europe/London',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Australia/Lord_Howe',
  );

  const live = (life, start, zone, onRevision = () => {}) => {
    const ticks = new Map();
    let [now, tasks] = [Date.parse(start), []];
    for (const { hours, taskId, action, startsIn, lasts, ...chosen } of life) {
      now += hours * 3_600_000;
      const today = dateAt(now, zone);
      const versions = buildPlan(tasks).get(taskId);
      const wanted = details({
        kind: 'supplement',
        until: lasts === null ? undefined : shiftDate(today, lasts),
        ...chosen,
      });
      if (versions && ['done', 'skipped'].includes(action)) {
        ticks.set(`${taskId}:${today}`, tick(taskId, today, { status: action, completedAt: livedTimeAt(now, zone) }));
        continue;
      }
      const days = openOn(today, [...ticks.values()], taskId);
      const change = () =>
        action === 'edit'
          ? editTask(versions[0], versions.at(-1), wanted, days)
          : [setTaskState(versions[0], action, days)];
      const after = versions
        ? revised(tasks, change())
        : [...tasks, createTask(taskId, wanted, shiftDate(today, startsIn))];
      onRevision(tasks, after, [...ticks.values()], today);
      tasks = after;
    }
    return { tasks, ticks: [...ticks.values()], today: dateAt(now, zone) };
  };

  const countNaively = (tasks, ticks, date) => {
    const statusOf = (taskId, day) => ticks.find(({ id }) => id === `${taskId}:${day}`)?.status;
    const runningOn = (taskId, day) => {
      const [task] = tasks
        .filter((each) => each.taskId === taskId && each.from <= day)
        .sort((a, b) => (a.from < b.from ? 1 : -1));
      return task?.active && !(task.until && day > task.until) ? task : undefined;
    };
    const dueDaysThisWeek = (taskId) => {
      const [week, due] = [datesIn(weekOf(date)), []];
      for (const [index, day] of week.entries()) {
        const task = runningOn(taskId, day);
        const { type, onDays, offDays, anchor, times } = task?.schedule ?? {};
        const owed = times - due.length;
        const isWholeWeek = week.slice(0, index).every((each) => runningOn(taskId, each)?.schedule?.type === 'weekly');
        const isDue = {
          undefined: () => task?.repeatDays.includes(new Date(day).getUTCDay()),
          cycle: () =>
            ((Date.parse(day) - Date.parse(anchor)) / 86_400_000 + 1000 * (onDays + offDays)) % (onDays + offDays) <
            onDays,
          weekly: () =>
            owed > 0 && (statusOf(taskId, day) === 'done' || (isWholeWeek && owed >= week.slice(index).length)),
          'as-needed': () => false,
        }[type]();
        if (isDue) due.push(day);
      }
      return due;
    };
    const due = ['a', 'b', 'c'].filter((taskId) => dueDaysThisWeek(taskId).includes(date));
    const count = (status) => due.filter((taskId) => statusOf(taskId, date) === status).length;
    return { due: due.length, done: count('done'), skipped: count('skipped') };
  };

  test('the engine and the day list agree with a naive count', () => {
    fc.assert(
      fc.property(steps, starts, zones, (life, start, zone) => {
        const { tasks, ticks, today } = live(life, start, zone);
        const { days, weeks } = figures(tasks, ticks, shiftDate(start, -1), today);
        for (const day of days) {
          const naive = countNaively(tasks, ticks, day.date);
          expect(day).toMatchObject(naive);
          expect(countDayTasks(listed(tasks, ticks, day.date))).toMatchObject(naive);
        }
        for (const week of weeks) {
          const sum = (key, until) =>
            datesIn(weekOf(week.monday))
              .filter((date) => date <= until)
              .reduce((total, date) => total + countNaively(tasks, ticks, date)[key], 0);
          expect(week).toMatchObject({
            due: sum('due', today),
            done: sum('done', today),
            fullWeekDue: sum('due', '2100-12-31'),
          });
        }
      }),
      { numRuns: 50 },
    );
  }, 30_000);

  test('no edit, pause or delete changes an earlier day', () => {
    fc.assert(
      fc.property(steps, starts, zones, (life, start, zone) => {
        live(life, start, zone, (before, after, ticks, today) => {
          const past = datesIn({ from: shiftDate(start, -2), to: shiftDate(today, -1) });
          const counted = (tasks) =>
            JSON.stringify(
              past.map((date) => listed(tasks, ticks, date).filter(({ status }) => status !== 'notScheduled')),
            );
          expect(counted(after)).toBe(counted(before));
        });
      }),
      { numRuns: 50 },
    );
  }, 30_000);
});
