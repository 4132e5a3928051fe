import { lastNightAt } from '@protocol/core/adherence';
import { livedTimeAt, type LocalDate } from '@protocol/core/calendar';
import { PROFILE_ID } from '@protocol/core/records';
import { remindingPlan } from '@protocol/core/reminders';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { notifications } from '../device/notifications';
import type { NotificationAccess } from '../device/notifications.types';
import { useQuery } from '../hooks/useRecords';
import { useFromClock, useToday } from '../hooks/useToday';
import { useUser } from '../hooks/useUser';
import { navigationRef } from '../navigation/navigationRef';
import { openToday } from '../navigation/openToday';
import { usePlan } from '../plan/usePlan';
import { clock, onWakeUp, queries, replica, type Query } from '../store';
import { tappedDay } from './answering';
import {
  checkReminders,
  marksAround,
  remindersOff,
  reminderStatus,
  reportReminderFailure,
  rescheduleReminders,
  setRemindersOn,
} from './schedule';

/** Lets a tick be drawn first, and makes one job of a run of ticks. */
const SETTLE_MS = 200;

const rescheduleOnChange = (today: LocalDate): (() => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const soon = (): void => {
    clearTimeout(timer);
    timer = setTimeout(rescheduleReminders, SETTLE_MS);
  };
  const inputs: Query<unknown>[] = [
    queries.plan,
    queries.find('profile', PROFILE_ID),
    queries.range('absences'),
    marksAround(today),
    remindersOff,
  ];
  const stops = [
    ...inputs.map((query) => replica.watch(query).subscribe(soon)),
    clock.subscribe(soon),
    onWakeUp(checkReminders),
  ];
  void checkReminders();
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
};

const followTaps = (): (() => void) => {
  const open = (): void => {
    const { date } = tappedDay.getState();
    if (!date || !navigationRef.isReady()) return;
    tappedDay.setState({ date: undefined });
    openToday(date);
  };
  void notifications.readOpeningTap().then((date) => (date ? tappedDay.setState({ date }) : open()));
  return tappedDay.subscribe(open);
};

/** Keeps the reminders up to date while the app is open, and opens the day of one that is tapped. */
export const useReminderSchedule = (): void => {
  const [today, { timezone }] = [useToday(), useUser()];
  // Yesterday's reminders go at 04:00.
  const isNight = useFromClock((now) => lastNightAt(livedTimeAt(now, timezone)) !== undefined);
  useEffect(followTaps, []);
  useEffect(() => rescheduleOnChange(today), [today, isNight]);
};

/** Undefined while it is being read. */
export const useRemindersOn = (): boolean | undefined => {
  const isOff = useQuery(remindersOff);
  return isOff === undefined ? undefined : !isOff;
};

interface ReminderProblem {
  problem: Exclude<NotificationAccess, 'granted'> | 'off' | 'failed';
  repair: () => Promise<void>;
}

const repairOf = (problem: ReminderProblem['problem']): Promise<void> => {
  if (problem === 'off') return setRemindersOn(true).catch(reportReminderFailure);
  if (problem === 'failed') return checkReminders();
  return notifications.repairAccess(problem).then(checkReminders, reportReminderFailure);
};

/** What stands between the patient and a reminder, if the plan has one or `isWanted`, and the way to put it right. */
export const useReminderProblem = (isWanted = false): ReminderProblem | undefined => {
  const [plan, user, today] = [usePlan(), useUser(), useToday()];
  const hasReminders = useMemo(() => remindingPlan(plan, user, today).size > 0, [plan, user, today]);
  const ofDevice = useStore(reminderStatus, ({ access, hasFailed }) =>
    access && access !== 'granted' ? access : hasFailed ? 'failed' : undefined,
  );
  const problem = useRemindersOn() === false ? 'off' : ofDevice;
  return problem && (hasReminders || isWanted) ? { problem, repair: () => repairOf(problem) } : undefined;
};
