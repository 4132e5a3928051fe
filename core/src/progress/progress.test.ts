import fc from 'fast-check';
import { expect, test } from 'vitest';
import { adherenceIn, buildMarks, buildPlan, percentOf, tasksDueOn } from '../adherence';
import { datesIn, fromDayNumber, shiftDate, weekdayOf } from '../calendar';
import {
  compareWeeks,
  currentPlanOn,
  daysWithTicks,
  fastingNightsIn,
  findingsOf,
  firstDayOf,
  lastDayOfTask,
  planChangesIn,
  rate,
  slipsIn,
  streaksOf,
  taskHistoryCsv,
  totalWithoutDaysAway,
  weeksEndingAt,
} from '.';

const START = '2026-12-14';
const day = (offset) => shiftDate(START, offset);
const version = (taskId, from, fields = {}) => ({
  id: `${taskId}:${from}`,
  taskId,
  from,
  title: taskId,
  source: 'custom',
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
  schedule: fc.constantFrom(undefined, undefined, { type: 'weekly', times: 3 }, { type: 'as-needed' }),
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
  absences: fc.array(
    anyDate.map((from) => ({ id: from, from, to: shiftDate(from, 2), reason: 'travel' })),
    { maxLength: 2 },
  ),
});

const naiveDue = ({ plan, ticks, today, absences }) =>
  datesIn({ from: START, to: today })
    .filter((date) => !absences.some(({ from, to }) => from <= date && date <= to))
    .flatMap((date) =>
      tasksDueOn(plan, date, buildMarks(ticks)).map((task) => ({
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
      const due = naiveDue(life).filter(({ date, status }) => status || date < life.today);
      const slips = slipsIn({ ...life, marks: buildMarks(life.ticks) }, { from: START, to: life.today });
      for (const [list, subjectOf] of [
        [slips.byItem, ({ task }) => task.taskId],
        [slips.bySlot, ({ task }) => task.slot],
        [slips.byKind, ({ task }) => task.kind],
        [slips.byWeekday, ({ date }) => weekdayOf(date)],
      ]) {
        expect(list).toHaveLength(new Set(due.map(subjectOf)).size);
        for (const { subject, due: count, done, skipped, percent } of list) {
          expect({ due: count, done, skipped, percent }).toEqual(
            tallyOf(due.filter((item) => subjectOf(item) === (subject.task?.taskId ?? subject))),
          );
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
      expect(streaksOf(life.plan, marks, life.today, life.absences)).toEqual({
        current: runs.at(-1),
        best: Math.max(...runs),
      });
      expect(daysWithTicks(marks, [], { from: START, to: life.today }).map(fromDayNumber)).toEqual(
        [...new Set(life.ticks.map(({ date }) => date))]
          .filter((date) => date <= life.today)
          .sort()
          .reverse(),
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
    taskHistoryCsv({ plan, completions: ticks, takings: [], absences: [], today: day(3) }, { from: START, to: day(2) })
      .trim()
      .split('\r\n')
      .slice(1),
  ).toEqual([
    `2026-12-14,"'=Walk",,routine,morning,done,2026-12-16T09:00:00-05:00,yes,,`,
    '2026-12-15,"Run, slowly",,routine,morning,skipped,2026-12-15T08:00:00-05:00,no,Rain,',
    '2026-12-16,"Run, slowly",,routine,morning,not recorded,,,,',
  ]);
  expect(
    taskHistoryCsv({ plan, completions: [], takings: [], absences: [], today: START }, { from: day(-9), to: day(-1) }),
  ).toBeUndefined();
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

const days = (first, last) => datesIn({ from: day(first), to: day(last) });
const hospital = [{ id: 'h', from: day(2), to: day(3), reason: 'hospital' }];

test('the export tells to do from not recorded, and has days away, takings, the dose seen and a skip before a pause', () => {
  const plan = buildPlan([
    version('a', day(2), { kind: 'supplement', dose: '20 mg' }),
    version('b', day(3)),
    version('b', day(4), { active: false }),
    version('p', day(2), { schedule: { type: 'as-needed' } }),
    version('w', day(2), { schedule: { type: 'weekly', times: 1 } }),
  ]);
  const history = {
    plan,
    completions: [
      tick('a', day(2), { title: 'a', dose: '10 mg' }),
      tick('b', day(4), { status: 'skipped', reason: 'Nausea' }),
    ],
    takings: [{ taskId: 'p', takenAt: `${day(4)}T09:00:00-05:00`, title: 'Aspirin', dose: '1' }],
    absences: hospital,
    today: day(4),
  };
  expect(
    taskHistoryCsv(history, { from: START, to: day(4) })
      .trim()
      .split('\r\n')
      .slice(1),
  ).toEqual([
    '2026-12-16,a,10 mg,supplement,morning,done,2026-12-16T08:00:00-05:00,no,,in hospital',
    '2026-12-17,a,20 mg,supplement,morning,not recorded,,,,in hospital',
    '2026-12-17,b,,routine,morning,not recorded,,,,in hospital',
    '2026-12-18,a,20 mg,supplement,morning,to do,,,,',
    '2026-12-18,b,,routine,morning,"skipped, not scheduled",2026-12-18T08:00:00-05:00,no,Nausea,',
    '2026-12-18,Aspirin,1,routine,morning,taken as needed,2026-12-18T09:00:00-05:00,,,',
  ]);
});

test('days away keep their percentage, lose their grade, and stay out of streaks and comparisons', () => {
  const plan = buildPlan([version('a', START)]);
  const marks = buildMarks([0, 1, 4, 5, 6].map((offset) => tick('a', day(offset))));
  const { days: week, weeks } = adherenceIn(plan, marks, { from: START, to: day(6) }, day(6));
  expect(rate(week[2], [week[2]], day(6), hospital)).toMatchObject({ percent: 0, away: 'hospital' });
  expect(rate(weeks[0], week, day(6), hospital)).toMatchObject({ percent: 71, away: 'hospital', daysAway: 2 });
  expect(rate(weeks[0], week, day(6), [{ from: START, to: START, reason: 'travel' }]).away).toBeUndefined();
  expect(totalWithoutDaysAway(week, day(6), hospital).percent).toBe(100);
  expect(streaksOf(plan, marks, day(6), hospital).current).toBe(5);
});

test('paused, stopped and finished are told apart, and a step that carries on is no finish', () => {
  const typesOf = (...versions) =>
    planChangesIn(buildPlan(versions), { from: day(1), to: day(20) }).map(({ type, date }) => [type, date]);
  const course = version('a', START, { until: day(4) });
  expect(typesOf(version('a', START), version('a', day(2), { active: false }))).toEqual([['paused', day(2)]]);
  expect(typesOf(course, version('a', day(2), { active: false, source: 'assigned' }))).toEqual([['stopped', day(2)]]);
  expect(typesOf(course)).toEqual([['finished', day(4)]]);
  for (const later of [5, 9]) {
    expect(typesOf(course, { ...course, from: day(later), active: false, deleted: true })).toEqual([
      ['finished', day(4)],
    ]);
  }
  expect(typesOf(course, version('a', day(5)))).toEqual([['changed', day(5)]]);
  expect(typesOf(course, version('a', day(9)))).toEqual([
    ['finished', day(4)],
    ['resumed', day(9)],
  ]);
});

const findingsWhen = (isMissed) => {
  const tasks = Array.from({ length: 12 }, (_, index) =>
    version(`t${index}`, START, { slot: index < 8 ? 'morning' : 'evening' }),
  );
  const ticks = days(0, 27).flatMap((date, offset) =>
    tasks.filter((task, index) => !isMissed({ ...task, date, offset, index })).map(({ taskId }) => tick(taskId, date)),
  );
  const record = { plan: buildPlan(tasks), marks: buildMarks(ticks), absences: [], today: day(28) };
  return findingsOf(slipsIn(record, { from: START, to: day(28) })).map(
    (found) => found.slot ?? found.weekday ?? found.task.title,
  );
};

test('a finding needs counts that support it', () => {
  expect(findingsWhen(() => false)).toEqual([]);
  expect(findingsWhen(({ offset, index }) => (offset + index) % 5 === 0)).toEqual([]);
  expect(findingsWhen(({ offset }) => offset === 5)).toEqual([]);
  expect(findingsWhen(({ offset, slot }) => offset === 5 && slot === 'evening')).toEqual([]);
  expect(findingsWhen(({ date, index }) => weekdayOf(date) === 6 && index % 2 === 0)).toEqual([6]);
  expect(findingsWhen(({ slot, offset, index }) => slot === 'evening' && (offset + index) % 4 === 0)).toEqual([
    'evening',
  ]);
  expect(findingsWhen(({ index, offset }) => index === 0 && offset % 2 === 0)).toEqual(['t0']);
  expect(findingsWhen(({ index }) => index > 7)).toHaveLength(3);
});

test('the doses of an item are one row, which leads to the dose that slips', () => {
  const plan = buildPlan([
    version('am', START, { itemId: 'mg' }),
    version('pm', START, { itemId: 'mg', slot: 'evening' }),
  ]);
  const record = { plan, marks: buildMarks(days(0, 3).map((date) => tick('am', date))), absences: [], today: day(3) };
  expect(slipsIn(record, { from: START, to: day(3) }).byItem).toMatchObject([
    { done: 4, due: 7, subject: { task: { taskId: 'pm' } }, doses: [{ done: 4 }, { due: 3 }] },
  ]);
  expect(currentPlanOn(plan, START).map(({ place, places }) => `${place}/${places}`)).toEqual(['1/2', '2/2']);
});

test('a task’s last day with data may be a tick that was not due', () => {
  const versions = [version('a', START, { until: day(3) })];
  const range = { from: START, to: day(90) };
  expect(lastDayOfTask(versions, buildMarks([]), [], range)).toBe(day(3));
  expect(lastDayOfTask(versions, buildMarks([tick('a', day(30))]), [], range)).toBe(day(30));
});

test('the current plan has coming steps and a cycle’s next day, and nothing that has ended', () => {
  const plan = buildPlan([
    version('cycle', START, { schedule: { type: 'cycle', onDays: 1, offDays: 2, anchor: START } }),
    version('ended', START, { until: day(1) }),
    version('taper', START, { dose: '2' }),
    version('taper', day(9), { dose: '1' }),
  ]);
  expect(currentPlanOn(plan, day(4))).toMatchObject([
    { nextDue: day(6), steps: [] },
    { startedOn: START, task: { dose: '2' }, steps: [{ date: day(9), task: { dose: '1' } }] },
  ]);
});

test('the current plan says since when a changed amount is taken', () => {
  const plan = buildPlan([
    version('a', START, { dose: '2' }),
    version('a', day(3), { dose: '1' }),
    version('a', day(5), { dose: '1', instructions: 'With food' }),
    version('a', day(9), { dose: '2' }),
  ]);
  const since = (offset) => currentPlanOn(plan, day(offset))[0].doseSince;
  expect([2, 3, 6, 9].map(since)).toEqual([undefined, day(3), day(3), day(9)]);
});

test('12/3 counts only the nights that are known', () => {
  const meals = [
    [0, '18:30'],
    [1, '07:00'], // kept
    [1, '20:30'],
    [2, '10:00'], // too near bed
    [2, '19:00'],
    [3, '06:30'], // too short
    [5, '08:00'], // nothing the day before
    [5, '18:00'],
    [6, '02:00'],
    [6, '15:00'], // broken at night
  ].map(([offset, time], id) => ({
    id: `${id}`,
    eatenAt: `${day(offset)}T${time}:00-05:00`,
    bedtime: '22:00',
    tags: [],
  }));
  expect(fastingNightsIn(meals, { from: START, to: day(7) })).toEqual({ known: 4, kept: 1 });
});
