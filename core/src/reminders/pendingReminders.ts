import { isSilencedOn, type Marks, type Plan } from '../adherence';
import { dateAt, DAY_MS, MINUTE_MS, shiftDate, type LocalDate } from '../calendar';
import type { Absence, Profile } from '../records';
import { FOLLOW_UP_MINUTES, type RoutineTimes } from './doseTimes';
import { rememberedInstant, remindersOn, remindingPlan, type DueReminder } from './dueReminders';

export const PUT_OFF_MS = 15 * MINUTE_MS;

/** iOS keeps 64 pending notifications and drops the rest without a word. */
const MOST_PENDING = 60;
/** Some Android phones drop new ones once 24 are on show. This leaves room for those that are about to come. */
const MOST_STANDING = 16;
/** Far enough for a single weekly reminder to fill the list. */
const DAYS_AHEAD = (MOST_PENDING + 2) * 7;
const FOLLOW_UP_MS = FOLLOW_UP_MINUTES * MINUTE_MS;

/** The first request to open the app takes the place of the first reminder that does not fit. These follow it. */
const LATER_REQUESTS = { afterDays: [1, 3, 6], time: '10:00' };

export interface ReminderSources {
  plan: Plan;
  /** From the Monday of yesterday's week. */
  marks: Marks;
  settings: RoutineTimes & Pick<Profile, 'timezone' | 'remindOnce'>;
  absences: readonly Absence[];
  /** Until when each reminder was put off, by its key. */
  putOff: Readonly<Record<string, number>>;
}

/** One sounding of a reminder. */
export interface Reminder extends DueReminder {
  id: string;
  isRepeat: boolean;
}

export interface Reminders {
  /** Soonest first. */
  pending: Reminder[];
  /** The latest sounding of each reminder whose time has come, with the doses that are still open. */
  standing: Reminder[];
  /** When to ask the patient to open the app, because more are due than fit. */
  requests: { date: LocalDate; instant: number }[];
}

/** A follow-up adds nothing if each of its doses has another reminder by then. */
const isOvertaken = ({ instant, tasks }: DueReminder, ofDay: readonly DueReminder[]): boolean => {
  const next = ofDay.filter((other) => other.instant > instant && other.instant <= instant + FOLLOW_UP_MS);
  return tasks.every((task) => next.some((other) => other.tasks.includes(task)));
};

/** In order of time. */
const soundingsOf = (
  due: DueReminder,
  ofDay: readonly DueReminder[],
  { settings, putOff }: ReminderSources,
  now: number,
): Reminder[] => {
  const repeatAt = (instant: number): Reminder => ({ ...due, id: `${due.key}/${instant}`, instant, isRepeat: true });
  const until = putOff[due.key];
  const first = until ? repeatAt(until) : { ...due, id: due.key, isRepeat: false };
  const followUpAt = due.instant + FOLLOW_UP_MS;
  const hasFollowUp =
    !settings.remindOnce && followUpAt > first.instant && followUpAt <= now + DAY_MS && !isOvertaken(due, ofDay);
  return [first, ...(hasFollowUp ? [repeatAt(followUpAt)] : [])].filter(({ instant }) => instant < due.expiresAt);
};

const requestsFrom = ({ date, instant, isAfterMidnight }: Reminder, zone: string): Reminders['requests'] => [
  { date, instant },
  ...LATER_REQUESTS.afterDays.map((days) => {
    const later = shiftDate(date, days + Number(isAfterMidnight));
    return { date: later, instant: rememberedInstant(later, LATER_REQUESTS.time, zone) };
  }),
];

const byTime = (a: Reminder, b: Reminder): number => a.instant - b.instant;

/** Every notification that a device should hold at this moment. */
export const remindersAt = (sources: ReminderSources, now: number): Reminders => {
  const { marks, settings, absences } = sources;
  const yesterday = shiftDate(dateAt(now, settings.timezone), -1);
  const plan = remindingPlan(sources.plan, settings, yesterday);
  const [pending, standing]: [Reminder[], Reminder[]] = [[], []];
  // One day more than fills the list, since a day's last reminder can come after the next day's first.
  for (let day = 0, spareDays = 1; plan.size > 0 && day < DAYS_AHEAD && spareDays >= 0; day++) {
    const date = shiftDate(yesterday, day);
    const ofDay = isSilencedOn(absences, date) ? [] : remindersOn(plan, marks, settings, date);
    for (const due of ofDay.filter(({ expiresAt }) => expiresAt > now)) {
      const soundings = soundingsOf(due, ofDay, sources, now);
      pending.push(...soundings.filter(({ instant }) => instant > now));
      standing.push(...soundings.filter(({ instant }) => instant <= now).slice(-1));
    }
    if (pending.length > MOST_PENDING) spareDays--;
  }
  pending.sort(byTime);
  const room = pending.length > MOST_PENDING ? MOST_PENDING - 1 - LATER_REQUESTS.afterDays.length : MOST_PENDING;
  const firstLeftOut = pending[room];
  return {
    pending: pending.slice(0, room),
    standing: standing.sort(byTime).slice(-MOST_STANDING),
    requests: firstLeftOut ? requestsFrom(firstLeftOut, settings.timezone) : [],
  };
};
