import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildMarks, buildPlan, percentOf, tasksDueOn } from '../adherence';
import { datesIn, fromDayNumber, shiftDate, weekdayOf } from '../calendar';
import {
  compareWeeks,
  daysWithTicks,
  firstDayOf,
  planChangesIn,
  slipsIn,
  streaksOf,
  taskHistoryCsv,
  weeksEndingAt,
} from '.';

const START = '2026-12-14';
const day = (offset) => shiftDate(START, offset);
const version = (taskId, from, fields = {}) => ({
  id: `${taskId}:${from}`,
  taskId,
  from,
  title: taskId,
  kind: 'routine',
  slot: 'morning',
  active: true,
  repeatDays: [0, 1, 2, 3, 4, 5, 6],
  reminderTimes: [],
  ...fields,
});
const tick = (taskId, date, fields = {}) => ({
  id: `${taskId}:${date}`,
  taskId,
  date,
  status: 'done',
  completedAt: `${date}T08:00:00-05:00`,
  ...fields,
});

const anyTask = fc.constantFrom('a', 'b', 'c');
const anyDate = fc.integer({ min: 0, max: 30 }).map(day);
const anyLook = fc.record({
  active: fc.constantFrom(true, true, false),
  slot: fc.constantFrom('morning', 'evening'),
  kind: fc.constantFrom('routine', 'supplement'),
  repeatDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
});
const byId = { selector: ({ id }) => id };
const anyLife = fc.record({
  plan: fc
    .uniqueArray(
      fc.tuple(anyTask, anyDate, anyLook).map((parts) => version(...parts)),
      byId,
    )
    .map(buildPlan),
  ticks: fc.uniqueArray(
    fc
      .tuple(anyTask, anyDate, fc.record({ status: fc.constantFrom('done', 'done', 'done', 'skipped') }))
      .map((parts) => tick(...parts)),
    { ...byId, minLength: 50, maxLength: 80 },
  ),
  today: anyDate,
});

const naiveDue = ({ plan, ticks, today }) =>
  datesIn({ from: START, to: today }).flatMap((date) =>
    tasksDueOn(plan, date).map((task) => ({
      date,
      task,
      status: ticks.find(({ id }) => id === `${task.taskId}:${date}`)?.status,
    })),
  );
const tallyOf = (items) => {
  const [done, skipped] = ['done', 'skipped'].map((wanted) => items.filter(({ status }) => status === wanted).length);
  return { due: items.length, done, skipped, percent: percentOf(done, items.length) };
};

test('what slips agrees with a day-by-day count, lowest first', () => {
  fc.assert(
    fc.property(anyLife, (life) => {
      const due = naiveDue(life);
      const slips = slipsIn(life.plan, buildMarks(life.ticks), { from: START, to: life.today });
      for (const [list, subjectOf] of [
        [slips.byTask, ({ task }) => task.taskId],
        [slips.bySlot, ({ task }) => task.slot],
        [slips.byKind, ({ task }) => task.kind],
        [slips.byWeekday, ({ date }) => weekdayOf(date)],
      ]) {
        expect(list).toHaveLength(new Set(due.map(subjectOf)).size);
        for (const { subject, ...tally } of list) {
          expect(tally).toEqual(tallyOf(due.filter((item) => subjectOf(item) === (subject.taskId ?? subject))));
        }
        const percents = list.map(({ percent }) => percent);
        expect(percents).toEqual([...percents].sort((a, b) => a - b));
      }
    }),
  );
});

test('streaks and days with ticks agree with a day-by-day count', () => {
  fc.assert(
    fc.property(anyLife, (life) => {
      const due = naiveDue(life);
      const marks = buildMarks(life.ticks);
      const runs = [...new Set(due.map(({ date }) => date))]
        .map((date) =>
          tallyOf(due.filter((item) => item.date === date)).percent >= 80 ? 'x' : date === life.today ? '' : ' ',
        )
        .join('')
        .split(' ')
        .map((run) => run.length);
      expect(streaksOf(life.plan, marks, life.today)).toEqual({ current: runs.at(-1), best: Math.max(...runs) });
      expect(daysWithTicks(life.plan, marks, { from: START, to: life.today }).map(fromDayNumber)).toEqual(
        [...new Set(due.filter(({ status }) => status).map(({ date }) => date))].reverse(),
      );
    }),
  );
});

test('blank days and an unfinished today keep a streak; a missed day ends it', () => {
  const plan = buildPlan([version('a', START, { repeatDays: [1, 3, 5] })]);
  const marks = buildMarks([tick('a', day(0)), tick('a', day(2))]);
  expect(streaksOf(plan, marks, day(4))).toEqual({ current: 2, best: 2 });
  expect(streaksOf(plan, marks, day(5))).toEqual({ current: 0, best: 2 });
});

test('plan changes name what changed, and leave out reminder times', () => {
  const plan = buildPlan([
    version('a', day(0), { dose: '1' }),
    version('a', day(1), { dose: '1', reminderTimes: ['08:00'] }),
    version('a', day(2), { dose: '2' }),
    version('a', day(3), { dose: '2', active: false }),
    version('a', day(4), { dose: '2' }),
    version('a', day(5), { dose: '2', active: false, deleted: true }),
  ]);
  const changes = planChangesIn(plan, { from: START, to: day(9) });
  expect(changes.map(({ type, fields }) => [type, ...fields].join(' '))).toEqual([
    'started',
    'changed dose',
    'paused',
    'resumed',
    'stopped',
  ]);
  expect(planChangesIn(plan, { from: day(2), to: day(2) })).toMatchObject([{ before: { dose: '1' } }]);
});

test('the export has the title of the time, keeps text as text, and is nothing for an empty range', () => {
  const plan = buildPlan([version('a', day(0), { title: '=Walk' }), version('a', day(1), { title: 'Run, slowly' })]);
  const ticks = [
    tick('a', day(0), { completedAt: `${day(2)}T09:00:00-05:00` }),
    tick('a', day(1), { status: 'skipped', reason: 'Rain' }),
  ];
  expect(
    taskHistoryCsv(plan, ticks, { from: START, to: day(2) })
      .trim()
      .split('\r\n')
      .slice(1),
  ).toEqual([
    `2026-12-14,"'=Walk",,routine,morning,done,2026-12-16T09:00:00-05:00,yes,`,
    '2026-12-15,"Run, slowly",,routine,morning,skipped,2026-12-15T08:00:00-05:00,no,Rain',
    '2026-12-16,"Run, slowly",,routine,morning,not recorded,,,',
  ]);
  expect(taskHistoryCsv(plan, [], { from: day(-9), to: day(-1) })).toBeUndefined();
});

const share = (done, due, toDo = 0) => ({ done, due, toDo, percent: done === null ? null : percentOf(done, due) });

test('a week is not called lower while today’s open tasks could catch up', () => {
  expect(compareWeeks(share(0, 7, 7), share(45, 49))).toBe('withinReach');
  expect(compareWeeks(share(4, 6, 1), share(14, 14))).toBe('below');
});

test('weeks run Monday to Sunday, and a blank week is not compared', () => {
  expect(weeksEndingAt('2027-01-10', 2)).toEqual({ from: '2026-12-28', to: '2027-01-10' });
  expect([83, 82, 78, 77, null].map((percent) => compareWeeks(share(percent, 100), share(80, 100)))).toEqual([
    'above',
    'same',
    'same',
    'below',
    undefined,
  ]);
});

test('history starts at the first task or record', () => {
  const plan = buildPlan([version('a', day(3))]);
  expect(firstDayOf(plan, [new Map([[day(1), 1]]), new Map()], day(9))).toBe(day(1));
  expect(firstDayOf(plan, [], day(2))).toBe(day(2));
});
