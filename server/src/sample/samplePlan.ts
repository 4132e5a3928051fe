import { shiftDate, type LocalDate } from '@protocol/core/calendar';
import { datedId, EVERY_DAY, type Task } from '@protocol/core/records';

type Version = Partial<Task> & { afterDays: number };

interface SampleTask
  extends
    Pick<Task, 'taskId' | 'title' | 'slot'>,
    Partial<Pick<Task, 'dose' | 'repeatDays' | 'source' | 'reminderTimes'>> {
  /** The share of days on which the sample patient does it. */
  habit: number;
  /** Changes to it, by days after the start. The first is when it began. */
  versions?: Version[];
}

export const SAMPLE_TASKS: SampleTask[] = [
  {
    taskId: 'vitamin-d3',
    title: 'Vitamin D3',
    slot: 'morning',
    dose: '1000 IU',
    reminderTimes: ['08:00'],
    habit: 0.97,
    versions: [{ afterDays: 0 }, { afterDays: 75, dose: '2000 IU' }],
  },
  { taskId: 'omega-3', title: 'Omega-3', slot: 'morning', dose: '1 capsule', reminderTimes: ['08:00'], habit: 0.95 },
  { taskId: 'morning-walk', title: 'Walk outside for 30 minutes', slot: 'morning', habit: 0.86 },
  { taskId: 'brain-training', title: 'Brain training, 15 minutes', slot: 'midday', habit: 0.8 },
  { taskId: 'strength', title: 'Strength exercises', slot: 'midday', repeatDays: [1, 3, 5], habit: 0.66 },
  {
    taskId: 'call-a-friend',
    title: 'Call a friend',
    slot: 'midday',
    source: 'custom',
    repeatDays: [0, 4],
    habit: 0.85,
    versions: [{ afterDays: 40 }],
  },
  { taskId: 'magnesium', title: 'Magnesium', slot: 'evening', dose: '200 mg', reminderTimes: ['20:30'], habit: 0.9 },
  {
    taskId: 'breathing',
    title: 'Slow breathing, 10 minutes',
    slot: 'evening',
    source: 'custom',
    habit: 0.7,
    versions: [{ afterDays: 14 }, { afterDays: 100, active: false }, { afterDays: 112, active: true }],
  },
];

export const samplePlan = (start: LocalDate): Omit<Task, 'updatedAt'>[] =>
  SAMPLE_TASKS.flatMap(({ habit: _habit, versions = [{ afterDays: 0 }], ...task }) =>
    versions.map(({ afterDays, ...change }) => {
      const from = shiftDate(start, afterDays);
      return {
        id: datedId(task.taskId, from),
        from,
        source: 'assigned' as const,
        kind: task.dose ? ('supplement' as const) : ('routine' as const),
        repeatDays: [...EVERY_DAY],
        reminderTimes: [],
        active: true,
        ...task,
        ...change,
      };
    }),
  );
