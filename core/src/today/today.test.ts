import { describe, expect, it } from 'vitest';
import { buildPlan } from '../adherence';
import { acknowledgementSchema } from '../records';
import { acknowledgementOf, inOrderOfTime, openingOf, periodAt, timingOf, unreadClinicChanges } from '.';

const TODAY = '2027-01-06';

const task = (taskId, from, fields = {}) => ({
  id: `${taskId}:${from}`,
  updatedAt: `${from}T12:00:00.000Z`,
  taskId,
  from,
  title: taskId,
  kind: 'supplement',
  source: 'assigned',
  slot: 'morning',
  active: true,
  repeatDays: [0, 1, 2, 3, 4, 5, 6],
  reminderTimes: [],
  ...fields,
});

describe('the routines', () => {
  it('begin at 04:00, 11:00 and 17:00', () => {
    expect(['03:59', '04:00', '10:59', '11:00', '16:59', '17:00', '23:59'].map(periodAt).join(' ')).toBe(
      'night morning morning midday midday evening evening',
    );
  });

  it.each([
    ['morning', ['09:00', '06:30'], {}, 7],
    ['morning', [], {}, 11],
    ['morning', [], { morningReminder: '07:30' }, 8],
    ['morning', ['10:45'], {}, 11],
    ['morning', ['11:30'], {}, 12],
    ['evening', ['00:30', '22:30'], {}, 23],
    ['evening', [], {}, 28],
  ])('a %s dose reminded at %j with %j is late from hour %d', (slot, reminderTimes, routineTimes, hour) => {
    expect(timingOf(task('a', TODAY, { slot, reminderTimes }), routineTimes).lateFrom).toBe(hour * 60);
  });

  it('go by time, with the small hours and then the untimed last', () => {
    const items = [[], ['00:30'], ['21:00'], ['18:00']].map((reminderTimes, index) => ({
      task: task(`t${index}`, TODAY, { slot: 'evening', reminderTimes }),
    }));
    expect(inOrderOfTime(items, {}).map((item) => item.task.taskId)).toEqual(['t3', 't2', 't1', 't0']);
  });

  it('fold when finished or over, and the current one opens on its first open dose', () => {
    const rows = (...outcomes) =>
      outcomes.map((outcome, index) => ({ task: { taskId: `t${index}` }, outcome, status: outcome }));
    expect(openingOf(rows('done', 'skipped'), 'later', false).isFolded).toBe(true);
    expect(openingOf(rows('done', 'open'), 'earlier', true).isFolded).toBe(true);
    expect(openingOf(rows('done', 'open'), 'earlier', false)).toMatchObject({ canFold: true, isFolded: false });
    expect(openingOf(rows('done', 'skipped', 'open', 'done'), 'current', true)).toEqual({
      canFold: false,
      isFolded: false,
      tuckedIds: new Set(['t0', 't1']),
      firstOpenId: 't2',
    });
  });
});

describe('the clinic’s changes', () => {
  const first = [task('d3', '2027-01-01', { dose: '5000 IU' }), task('melatonin', '2027-01-01')];
  const unread = (tasks, read = []) => unreadClinicChanges(buildPlan([...first, ...tasks]), read, TODAY);
  const reading = (changes) =>
    changes.map((change) =>
      acknowledgementSchema.parse({ ...acknowledgementOf(change), updatedAt: `${TODAY}T13:00:00Z` }),
    );

  it('are a new dose, a stop and an addition, but not the first plan or the patient’s own', () => {
    const tasks = [
      task('d3', TODAY, { dose: '2000 IU' }),
      task('melatonin', TODAY, { active: false, deleted: true }),
      task('zinc', TODAY),
      task('own', TODAY, { source: 'custom' }),
    ];
    expect(unread(tasks)).toMatchObject([
      { type: 'changed', aspects: ['dose'], before: { dose: '5000 IU' }, task: { dose: '2000 IU' } },
      { type: 'stopped', task: { taskId: 'melatonin' } },
      { type: 'added', task: { taskId: 'zinc' } },
    ]);
    expect(unread(tasks, reading(unread(tasks)))).toEqual([]);
  });

  it('return, against what was read, when the clinic rewrites the same day', () => {
    const read = reading(unread([task('d3', TODAY, { dose: '2000 IU' })]));
    expect(unread([task('d3', TODAY, { dose: '5000 IU' })], read)).toMatchObject([{ before: { dose: '2000 IU' } }]);
  });

  it('are told a week ahead, and not when nothing differs', () => {
    const steps = [task('d3', '2027-01-13', { dose: '2000 IU' }), task('d3', '2027-01-14', { dose: '1000 IU' })];
    expect(unread([...steps, task('melatonin', TODAY)])).toMatchObject([{ task: { from: '2027-01-13' } }]);
  });
});
