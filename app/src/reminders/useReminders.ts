import type { LocalDate } from '@protocol/core/calendar';
import { PROFILE_ID } from '@protocol/core/records';
import { remindingPlan } from '@protocol/core/reminders';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { notifications } from '../device/notifications';
import type { NotificationAccess } from '../device/notifications.types';
import { useQuery } from '../hooks/useRecords';
import { useToday } from '../hooks/useToday';
import { navigationRef } from '../navigation/navigationRef';
import { marksFrom } from '../plan/editing';
import { usePlan } from '../plan/usePlan';
import { clock, onWakeUp, queries, replica, type Query } from '../store';
import { checkReminders, remindersOff, reminderStatus, reportReminderFailure, rescheduleReminders } from './schedule';

/** Lets a tick be drawn first, and makes one job of a run of ticks. */
const SETTLE_MS = 200;

const openDay = (date: LocalDate): void => {
  if (!navigationRef.isReady()) return;
  const page = { screen: 'Today', params: { date }, pop: true } as const;
  navigationRef.navigate('Tabs', { screen: 'TodayTab', params: page }, { pop: true });
};

const rescheduleOnChange = (today: LocalDate): (() => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const soon = (): void => {
    clearTimeout(timer);
    timer = setTimeout(rescheduleReminders, SETTLE_MS);
  };
  const inputs: Query<unknown>[] = [queries.plan, queries.find('profile', PROFILE_ID), marksFrom(today), remindersOff];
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

/** Keeps the reminders up to date while the app is open, and opens the day of one that is tapped. */
export const useReminderSchedule = (): void => {
  const today = useToday();
  useEffect(() => notifications.onTap(openDay), []);
  useEffect(() => rescheduleOnChange(today), [today]);
};

/** Undefined while it is being read. */
export const useRemindersOn = (): boolean | undefined => {
  const isOff = useQuery(remindersOff);
  return isOff === undefined ? undefined : !isOff;
};

type ReminderProblem = Exclude<NotificationAccess, 'granted'> | 'failed';

/** What stands between the patient and a reminder, and the way to put it right. */
export const useReminderProblem = (): { problem: ReminderProblem; repair: () => Promise<void> } | undefined => {
  const [plan, today] = [usePlan(), useToday()];
  const hasReminders = useMemo(() => remindingPlan(plan, today).size > 0, [plan, today]);
  const isNeeded = useRemindersOn() !== false && hasReminders;
  const problem = useStore(reminderStatus, ({ access, hasFailed }) =>
    access && access !== 'granted' ? access : hasFailed ? 'failed' : undefined,
  );
  if (!isNeeded || !problem) return undefined;
  const repair = (): Promise<void> =>
    problem === 'failed'
      ? checkReminders()
      : notifications.repairAccess(problem).then(checkReminders, reportReminderFailure);
  return { problem, repair };
};
