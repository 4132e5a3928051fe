import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildMarks, buildPlan } from '../adherence';
import { dateAt, DAY_MS, HOUR_MS, weekdayOf } from '../calendar';
import { remindersAt } from '.';

const ZONE = 'America/New_York';

const task = (taskId, reminderTimes, { from = '2027-01-01', ...fields }: Record<string, unknown> = {}) => ({
  id: `${taskId}:${from}`,
  taskId,
  from,
  title: taskId,
  source: 'custom',
  slot: 'morning',
  active: true,
  repeatDays: [0, 1, 2, 3, 4, 5, 6],
  reminderTimes,
  ...fields,
});
const all = (tasks, now, { ticks = [], absences = [], putOff = {}, ...settings } = {}) =>
  remindersAt(
    { plan: buildPlan(tasks), marks: buildMarks(ticks), settings: { timezone: ZONE, ...settings }, absences, putOff },
    new Date(now).getTime(),
  );
const pending = (tasks, now, ticks = [], timezone = ZONE) =>
  all(tasks, now, { ticks, timezone, remindOnce: true }).pending;
const done = (taskId, date = '2027-01-06') => ({ taskId, date, status: 'done' });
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

it('lets earlier reminders stand with the tasks that are still open, until 04:00', () => {
  const tasks = [task('a', ['07:00', '08:00']), task('b', ['08:00'])];
  const standing = (now) => all(tasks, now, { ticks: [done('a')] }).standing;
  expect(standing('2027-01-06T08:00-05:00')).toMatchObject([
    { time: '08:00', isRepeat: false, tasks: [{ taskId: 'b' }] },
  ]);
  expect(standing('2027-01-07T03:59-05:00')).toMatchObject([{ date: '2027-01-06', isRepeat: true }]);
  expect(standing('2027-01-07T04:00-05:00')).toEqual([]);
});

it('follows up only within 24 h, and not where the dose has a reminder by then', () => {
  const { pending: found } = all([task('a', ['08:00', '08:20'])], '2027-01-06T07:00-05:00');
  expect(instants(found).slice(0, 6)).toEqual(
    ['06T13:00', '06T13:20', '06T13:50', '07T13:00', '07T13:20', '08T13:00'].map((end) => `2027-01-${end}`),
  );
});

it('put off at 08:00 comes at 08:15 and 08:30, and not at all once ticked', () => {
  const putOff = { '2027-01-06T08:00': Date.parse('2027-01-06T08:15-05:00') };
  const left = (ticks) => all([task('a', ['08:00'])], '2027-01-06T08:10-05:00', { putOff, ticks });
  expect(instants(on('2027-01-06', left([]).pending))).toEqual(['2027-01-06T13:15', '2027-01-06T13:30']);
  expect(left([]).standing).toEqual([]);
  expect(on('2027-01-06', left([done('a')]).pending)).toEqual([]);
});

it('gives an evening dose’s 00:30 reminder to the evening before', () => {
  const tasks = [task('a', ['00:30'], { slot: 'evening' })];
  const [first] = pending(tasks, '2027-01-07T00:10-05:00');
  expect([first.date, ...instants([first])]).toEqual(['2027-01-06', '2027-01-07T05:30']);
  expect(instants(pending(tasks, '2027-01-07T00:10-05:00', [done('a')]))[0]).toBe('2027-01-08T05:30');
});

it('uses a routine’s time for tasks with none of their own, but never for one taken as needed', () => {
  const tasks = [task('a', []), task('b', ['09:00']), task('c', [], { schedule: { type: 'as-needed' } })];
  const day = on('2027-01-08', all(tasks, '2027-01-06T06:00-05:00', { morningReminder: '07:00' }).pending);
  expect(day).toMatchObject([
    { time: '07:00', tasks: [{ taskId: 'a' }] },
    { time: '09:00', tasks: [{ taskId: 'b' }] },
  ]);
});

it('reminds of a times-a-week task only when it is due, and is silent on silenced days away', () => {
  const weekly = [task('a', ['09:00'], { schedule: { type: 'weekly', times: 3 } })];
  expect(pending(weekly, '2027-01-05T06:00-05:00', [done('a', '2027-01-04')])[0].date).toBe('2027-01-09');
  const absences = [{ from: '2027-01-06', to: '2027-01-08', silenceReminders: true }];
  expect(all([task('a', ['09:00'])], '2027-01-06T06:00-05:00', { absences }).pending[0].date).toBe('2027-01-09');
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
  expect(all(tasks, '2027-01-06T07:00-05:00', { remindOnce: true })).toMatchObject({ pending: [{}, {}], requests: [] });
});

it('stays under 64, in order and on due days, and ends with a week of requests to open the app', () => {
  const anyTask = fc.tuple(
    fc.subarray(['00:00', '01:30', '02:30', '03:00', '08:00', '23:59'], { minLength: 1 }),
    fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  );
  fc.assert(
    fc.property(fc.array(anyTask, { minLength: 1, maxLength: 5 }), fc.nat(365 * 24), (shapes, hours) => {
      const now = Date.parse('2027-01-02T00:00Z') + hours * HOUR_MS;
      const tasks = shapes.map(([times, repeatDays], index) => task(`t${index}`, times, { repeatDays }));
      const { pending: reminders, requests } = all(tasks, now, { remindOnce: true });
      const everything = [...reminders, ...requests];
      expect(everything.length).toBeLessThan(64);
      expect(requests.at(-1).instant - requests[0].instant).toBeGreaterThan(5 * DAY_MS);
      expect(instants(everything)).toEqual(instants(everything).sort());
      for (const { instant, date, tasks: named } of reminders) {
        expect(instant > now && dateAt(instant, ZONE) === date).toBe(true);
        expect(named.every(({ repeatDays }) => repeatDays.includes(weekdayOf(date)))).toBe(true);
      }
    }),
    { numRuns: 30, seed: 1 },
  );
});
