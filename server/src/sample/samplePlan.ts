import { shiftDate, type LocalDate } from '@protocol/core/calendar';
import { datedId, EVERY_DAY, type Schedule, type Slot, type Task } from '@protocol/core/records';

// A made-up regimen that shows every kind of schedule. It is no advice on what to take.

type Version = Partial<Task> & { afterDays: number };

interface SampleItem
  extends
    Pick<Task, 'taskId' | 'title'>,
    Partial<Pick<Task, 'dose' | 'repeatDays' | 'source' | 'instructions' | 'schedule'>> {
  /** A dose in each. */
  slots: Slot[];
  /** The share of days on which the sample patient does it. */
  habit: number;
  /** Days on and days off. */
  cycle?: [number, number];
  /** Its last day, by days after the start. */
  lastDay?: number;
  /** Changes to it, by days after the start. The first is when it began. */
  versions?: Version[];
}

const [MORNING, MIDDAY, EVENING]: [Slot[], Slot[], Slot[]] = [['morning'], ['midday'], ['evening']];
const TWICE: Slot[] = ['morning', 'evening'];
const REMINDERS: Record<Slot, string> = { morning: '08:00', midday: '12:30', evening: '20:30' };

const ITEMS: SampleItem[] = [
  {
    taskId: 'vitamin-d3',
    title: 'Vitamin D3',
    slots: MORNING,
    dose: '1000 IU',
    habit: 0.97,
    versions: [{ afterDays: 0 }, { afterDays: 75, dose: '2000 IU' }],
  },
  { taskId: 'omega-3', title: 'Omega-3', slots: TWICE, dose: '1 capsule', instructions: 'With food', habit: 0.95 },
  {
    taskId: 'b12',
    title: 'Vitamin B12',
    slots: MORNING,
    dose: '1 lozenge',
    instructions: 'Let it dissolve under the tongue',
    habit: 0.96,
  },
  { taskId: 'folate', title: 'Folate', slots: MORNING, dose: '400 mcg', habit: 0.96 },
  { taskId: 'vitamin-k2', title: 'Vitamin K2', slots: MORNING, dose: '100 mcg', habit: 0.96 },
  { taskId: 'citicoline', title: 'Citicoline', slots: TWICE, dose: '250 mg', habit: 0.94 },
  {
    taskId: 'curcumin',
    title: 'Curcumin',
    slots: TWICE,
    dose: '1 capsule',
    instructions: 'Stop 7 days before surgery',
    habit: 0.93,
  },
  {
    taskId: 'mct-oil',
    title: 'MCT oil',
    slots: ['morning', 'midday', 'evening'],
    dose: '1 teaspoon',
    instructions: 'With a meal',
    habit: 0.9,
  },
  {
    taskId: 'iron',
    title: 'Iron',
    slots: MIDDAY,
    dose: '1 tablet',
    instructions: 'Not with tea or coffee',
    cycle: [1, 1],
    habit: 0.88,
  },
  { taskId: 'rhodiola', title: 'Rhodiola', slots: MORNING, dose: '1 capsule', cycle: [5, 2], habit: 0.93 },
  {
    taskId: 'zinc',
    title: 'Zinc',
    slots: MIDDAY,
    dose: '15 mg',
    habit: 0.9,
    versions: [{ afterDays: 0 }, { afterDays: 130, active: false }],
  },
  {
    taskId: 'vitamin-c',
    title: 'Vitamin C',
    slots: MIDDAY,
    dose: '500 mg',
    lastDay: 69,
    habit: 0.92,
    versions: [{ afterDays: 60 }],
  },
  {
    taskId: 'probiotic',
    title: 'Probiotic',
    slots: MORNING,
    dose: '1 capsule',
    instructions: 'Keep in the fridge',
    lastDay: 199,
    habit: 0.94,
    versions: [{ afterDays: 170 }],
  },
  { taskId: 'magnesium', title: 'Magnesium', slots: EVENING, dose: '200 mg', habit: 0.9 },
  {
    taskId: 'melatonin',
    title: 'Melatonin',
    slots: EVENING,
    dose: '2 mg',
    instructions: 'An hour before bed',
    habit: 0.92,
    versions: [{ afterDays: 0 }, { afterDays: 190, dose: '1 mg' }, { afterDays: 204, dose: '0.5 mg' }],
  },
  {
    taskId: 'acetaminophen',
    title: 'Acetaminophen',
    slots: MORNING,
    dose: '500 mg',
    instructions: 'For a headache. Follow the label',
    schedule: { type: 'as-needed' },
    habit: 0,
  },
  { taskId: 'morning-walk', title: 'Walk outside for 30 minutes', slots: MORNING, habit: 0.86 },
  { taskId: 'brain-training', title: 'Brain training, 15 minutes', slots: MIDDAY, habit: 0.8 },
  { taskId: 'strength', title: 'Strength exercises', slots: MIDDAY, repeatDays: [1, 3, 5], habit: 0.66 },
  { taskId: 'swim', title: 'Swim or cycle', slots: MIDDAY, schedule: { type: 'weekly', times: 3 }, habit: 0.8 },
  { taskId: 'blood-pressure', title: 'Check blood pressure', slots: MORNING, cycle: [1, 2], habit: 0.88 },
  { taskId: 'floss', title: 'Floss', slots: EVENING, habit: 0.88 },
  { taskId: 'screens-off', title: 'Screens off an hour before bed', slots: EVENING, habit: 0.8 },
  {
    taskId: 'call-a-friend',
    title: 'Call a friend',
    slots: MIDDAY,
    source: 'custom',
    repeatDays: [0, 4],
    habit: 0.85,
    versions: [{ afterDays: 40 }],
  },
  {
    taskId: 'breathing',
    title: 'Slow breathing, 10 minutes',
    slots: EVENING,
    source: 'custom',
    habit: 0.7,
    versions: [{ afterDays: 14 }, { afterDays: 100, active: false }, { afterDays: 112, active: true }],
  },
];

const dosesOf = ({ taskId, slots }: SampleItem): Pick<Task, 'taskId' | 'itemId' | 'slot'>[] =>
  slots.map((slot, index) => ({
    taskId: index === 0 ? taskId : `${taskId}.${slot}`,
    slot,
    ...(slots.length > 1 && { itemId: taskId }),
  }));

/** By `taskId`. */
export const SAMPLE_HABITS = new Map(ITEMS.flatMap((item) => dosesOf(item).map(({ taskId }) => [taskId, item.habit])));

export const samplePlan = (start: LocalDate): Omit<Task, 'updatedAt'>[] =>
  ITEMS.flatMap((item) => {
    const { title, dose, instructions, source = 'assigned', cycle, lastDay, versions = [{ afterDays: 0 }] } = item;
    const schedule: Schedule | null | undefined = cycle
      ? { type: 'cycle', onDays: cycle[0], offDays: cycle[1], anchor: start }
      : item.schedule;
    return dosesOf(item).flatMap((own) =>
      versions.map(({ afterDays, ...change }) => {
        const from = shiftDate(start, afterDays);
        return {
          ...own,
          id: datedId(own.taskId, from),
          from,
          source,
          kind: dose ? ('supplement' as const) : ('routine' as const),
          title,
          dose,
          instructions,
          repeatDays: item.repeatDays ?? [...EVERY_DAY],
          schedule,
          until: lastDay === undefined ? undefined : shiftDate(start, lastDay),
          reminderTimes: dose && schedule?.type !== 'as-needed' ? [REMINDERS[own.slot]] : [],
          active: true,
          ...change,
        };
      }),
    );
  });
