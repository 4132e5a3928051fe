import type { DayTask } from '../adherence';
import {
  clockTimeOf,
  dateOf,
  daysBetween,
  instantOf,
  minutesOfDay,
  NIGHT_ENDS,
  type ClockTime,
  type LivedTime,
  type LocalDate,
} from '../calendar';
import { SLOTS, type Slot, type Task } from '../records';
import { DAY_MINUTES, firstReminderOf, FOLLOW_UP_MINUTES, minutesIntoDay, type RoutineTimes } from '../reminders';

const ROUTINE_ENDS: Record<Slot, ClockTime> = { morning: '11:00', midday: '17:00', evening: NIGHT_ENDS };

/** A day with no more rows than this is seen at a glance, so nothing in it folds. */
const MOST_ROWS_OF_SHORT_DAY = 8;

/** In the night, from midnight to 04:00, the current routine is the evening of the day before. */
export type Period = Slot | 'night';

export const periodAt = (time: ClockTime): Period =>
  time < NIGHT_ENDS ? 'night' : (SLOTS.find((slot) => time < ROUTINE_ENDS[slot]) ?? 'evening');

/** As `minutesIntoDay`. A dose that is reminded only after its routine is over is not late before that. */
const minuteOfLateness = (slot: Slot, time: ClockTime | undefined): number => {
  const end = minutesOfDay(ROUTINE_ENDS[slot]) + (slot === 'evening' ? DAY_MINUTES : 0);
  if (!time) return end;
  const reminded = minutesIntoDay(slot, time);
  return reminded < end ? Math.min(end, reminded + FOLLOW_UP_MINUTES) : reminded + FOLLOW_UP_MINUTES;
};

/** By the wall clock, from the midnight at which `date` began. */
export const minutesSince = (date: LocalDate, now: LivedTime): number =>
  daysBetween(date, dateOf(now)) * DAY_MINUTES + minutesOfDay(clockTimeOf(now));

/** `time` is the dose's first reminder. */
export const timingOf = (task: Task, routineTimes: RoutineTimes): { time?: ClockTime; lateFrom: number } => {
  const time = firstReminderOf(task, routineTimes);
  return { time, lateFrom: minuteOfLateness(task.slot, time) };
};

/** Doses with no time come last, and those with the same time keep their order. */
export const inOrderOfTime = (items: readonly DayTask[], routineTimes: RoutineTimes): DayTask[] =>
  items
    .map((item) => {
      const time = firstReminderOf(item.task, routineTimes);
      return { item, minute: time ? minutesIntoDay(item.task.slot, time) : 2 * DAY_MINUTES };
    })
    .sort((a, b) => a.minute - b.minute)
    .map(({ item }) => item);

/** A times-a-week task is listed in its routine also when it is not due. */
export const isInRoutine = ({ status, week }: DayTask): boolean => status !== 'notScheduled' || week !== undefined;

/** When the last of them was ticked, leaving out ticks that were entered on a later day. */
export const lastTickOf = (items: readonly DayTask[]): LivedTime | undefined =>
  items
    .flatMap(({ status, completion, isEnteredLater }) =>
      status === 'done' && completion && !isEnteredLater ? completion.completedAt : [],
    )
    .sort((a, b) => instantOf(a) - instantOf(b))
    .at(-1);

export const isLongDay = (items: readonly DayTask[]): boolean => items.length > MOST_ROWS_OF_SHORT_DAY;

export type RoutinePlace = 'earlier' | 'current' | 'later';

/** `current` is undefined before 04:00, when all of the day's routines are still to come. */
export const placeOf = (slot: Slot, current: Slot | undefined): RoutinePlace => {
  if (slot === current) return 'current';
  return current && SLOTS.indexOf(slot) < SLOTS.indexOf(current) ? 'earlier' : 'later';
};

/** How a routine of a long day first looks, so that the dose to take now is near the top. */
export interface RoutineOpening {
  /** It is headed by a line that sums it up, and folds it. */
  canFold: boolean;
  isFolded: boolean;
  /** The recorded doses ahead of the current routine's first open one. */
  tuckedIds: ReadonlySet<string>;
  firstOpenId?: string;
}

/** An earlier routine with open doses folds only to make room for those of the current one. */
export const openingOf = (items: readonly DayTask[], place: RoutinePlace, hasCurrentDoses: boolean): RoutineOpening => {
  const firstOpen = items.findIndex(({ status }) => status === 'open');
  const isFinished = firstOpen < 0 && items.some(({ status }) => status !== 'notScheduled');
  const ahead = place === 'current' && firstOpen > 1 ? items.slice(0, firstOpen) : [];
  return {
    canFold: isFinished || place === 'earlier',
    isFolded: isFinished || (place === 'earlier' && hasCurrentDoses),
    tuckedIds: new Set(ahead.filter(({ outcome }) => outcome !== 'open').map(({ task }) => task.taskId)),
    firstOpenId: place === 'current' ? items[firstOpen]?.task.taskId : undefined,
  };
};
