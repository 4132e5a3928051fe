import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildMarks, buildPlan } from '../adherence';
import { dateAt, HOUR_MS, weekdayOf } from '../calendar';
import { MOST_PENDING, pendingReminders, standingReminders } from '.';

const ZONE = 'America/New_York';

const task = (taskId, reminderTimes, { from = '2027-01-01', ...fields }: Record<string, unknown> = {}) => ({
  id: `${taskId}:${from}`,
  taskId,
  from,
  title: taskId,
  source: 'custom',
  active: true,
  repeatDays: [0, 1, 2, 3, 4, 5, 6],
  reminderTimes,
  ...fields,
});
const pending = (tasks, now, ticks = [], zone = ZONE) =>
  pendingReminders(buildPlan(tasks), buildMarks(ticks), zone, new Date(now).getTime());
const on = (date, reminders) => reminders.filter((reminder) => reminder.date === date);
const instants = (reminders) => reminders.map(({ instant }) => new Date(instant).toISOString().slice(0, 16));

it('makes 3 notifications a day of 30 tasks over 3 times', () => {
  const tasks = Array.from({ length: 30 }, (_, index) => task(`t${index}`, [['08:00', '12:30', '19:00'][index % 3]]));
  const day = on('2027-01-07', pending(tasks, '2027-01-06T10:00-05:00'));
  expect(day.map(({ time, tasks: named }) => `${time} ${named.length}`)).toEqual(['08:00 10', '12:30 10', '19:00 10']);
});

it('keeps 08:00 across a clock change, and follows the zone', () => {
  const tasks = [task('a', ['08:00'])];
  expect(instants(pending(tasks, '2027-03-13T06:00Z')).slice(0, 2)).toEqual(['2027-03-13T13:00', '2027-03-14T12:00']);
  expect(instants(pending(tasks, '2027-03-13T06:00Z', [], 'Europe/London'))[0]).toBe('2027-03-13T08:00');
});

it('reminds once at a time that is skipped or repeated', () => {
  const spring = pending([task('a', ['02:30'])], '2027-03-13T00:00Z');
  const autumn = pending([task('a', ['01:30'])], '2027-11-06T00:00Z');
  expect(instants(on('2027-03-14', spring))).toEqual(['2027-03-14T07:30']);
  expect(instants(on('2027-11-07', autumn))).toEqual(['2027-11-07T05:30']);
});

it("lets only today's earlier reminders stand, with the tasks that are still open", () => {
  const plan = buildPlan([task('a', ['07:00', '08:00']), task('b', ['08:00', '19:00'])]);
  const marks = buildMarks([{ taskId: 'a', date: '2027-01-06', status: 'done' }]);
  expect(standingReminders(plan, marks, ZONE, Date.parse('2027-01-06T08:00-05:00'))).toMatchObject([
    { date: '2027-01-06', time: '08:00', tasks: [{ taskId: 'b' }] },
  ]);
});

it('is silent today about a task that starts tomorrow', () => {
  expect(pending([task('a', ['17:00'], { from: '2027-01-07' })], '2027-01-06T10:00-05:00')[0].date).toBe('2027-01-07');
});

it('names open tasks only, assigned ones included', () => {
  const stopped = { from: '2027-01-06', active: false };
  const tasks = [
    ...['done', 'skipped', 'paused', 'deleted'].map((name) => task(name, ['08:00'])),
    task('paused', ['08:00'], stopped),
    task('deleted', ['08:00'], { ...stopped, deleted: true }),
    task('assigned', ['08:00', '08:00'], { source: 'assigned' }),
  ];
  const ticks = ['done', 'skipped'].map((status) => ({ taskId: status, date: '2027-01-06', status }));
  const [today, tomorrow] = pending(tasks, '2027-01-06T07:00-05:00', ticks);
  expect(today.tasks.map(({ title }) => title)).toEqual(['assigned']);
  expect(tomorrow.tasks.map(({ title }) => title)).toEqual(['assigned', 'done', 'skipped']);
});

it('still reminds of tonight’s dose after last night’s was ticked at 00:30', () => {
  const ticks = [{ taskId: 'a', date: '2027-01-12', status: 'done' }];
  expect(pending([task('a', ['21:00'])], '2027-01-13T00:30-05:00', ticks)[0].date).toBe('2027-01-13');
});

it('asks for nothing when a plan simply ends', () => {
  const tasks = [task('a', ['08:00']), task('a', ['08:00'], { from: '2027-01-08', active: false })];
  expect(pending(tasks, '2027-01-06T07:00-05:00').map(({ isLastThatFits }) => isLastThatFits)).toEqual([false, false]);
});

it('stays under 64, in order and on due days, and the last one always says that it is the last', () => {
  const anyTask = fc.tuple(
    fc.subarray(['00:00', '01:30', '02:30', '03:00', '08:00', '23:59'], { minLength: 1 }),
    fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  );
  fc.assert(
    fc.property(fc.array(anyTask, { minLength: 1, maxLength: 5 }), fc.nat(365 * 24), (shapes, hours) => {
      const now = Date.parse('2027-01-02T00:00Z') + hours * HOUR_MS;
      const tasks = shapes.map(([times, repeatDays], index) => task(`t${index}`, times, { repeatDays }));
      const reminders = pending(tasks, now);
      expect(reminders.length).toBeLessThan(64);
      expect(reminders.findIndex(({ isLastThatFits }) => isLastThatFits)).toBe(MOST_PENDING - 1);
      expect(instants(reminders)).toEqual(instants(reminders).sort());
      for (const { instant, date, tasks: named } of reminders) {
        expect(instant > now && dateAt(instant, ZONE) === date).toBe(true);
        expect(named.every(({ repeatDays }) => repeatDays.includes(weekdayOf(date)))).toBe(true);
      }
    }),
    { numRuns: 30 },
  );
});
