import { remindingPlan } from '@protocol/core/reminders';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { PAGE_KEYS } from '../constants/pageKeys';
import { notifications } from '../device/notifications';
import type { NotificationAccess } from '../device/notifications.types';
import { database, replica } from '../store';
import type { Page } from '../store/pageFiles';
import { cellValue } from '../store/transaction';
import { useOpenPage } from './usePages';
import { usePlan } from './usePlan';
import { useToday } from './useToday';

const REMINDERS_OFF = 'reminders-off';

interface SchedulerHealth {
  access?: NotificationAccess;
  hasFailed: boolean;
  /** Raised by each look at the permissions, after which the reminders are worked out again. */
  checks: number;
}

export const useReminderStatus = create<SchedulerHealth>(() => ({ hasFailed: false, checks: 0 }));

export const reportReminderFailure = (): void => useReminderStatus.setState({ hasFailed: true });

export const checkReminderAccess = (): Promise<void> =>
  notifications
    .readAccess()
    .then(
      (access) => useReminderStatus.setState(({ checks }) => ({ access, hasFailed: false, checks: checks + 1 })),
      reportReminderFailure,
    );

/** For work outside any screen's error boundary: a failed read shows as a notice instead of throwing. */
export const useReminderPage = (key: string): Page | undefined => {
  const page = useOpenPage(key);
  const checks = useReminderStatus((status) => status.checks);
  useEffect(() => {
    if (!page) database.read([key]).catch(reportReminderFailure);
  }, [page, key, checks]);
  return page;
};

/** This phone's own switch. Undefined while it is being read. */
export const useRemindersOn = (): boolean | undefined => {
  const page = useReminderPage(PAGE_KEYS.local(REMINDERS_OFF));
  return page && !cellValue<boolean>(page);
};

export const setRemindersOn = (isOn: boolean): Promise<void> => replica.setLocal(REMINDERS_OFF, !isOn);

/** True when reminders are not switched off and some task has one, today or later. */
export const useNeedsReminders = (): boolean => {
  const plan = usePlan();
  const today = useToday();
  const hasReminders = useMemo(() => remindingPlan(plan, today).size > 0, [plan, today]);
  return useRemindersOn() !== false && hasReminders;
};

type ReminderProblem = Exclude<NotificationAccess, 'granted'> | 'failed';

/** What stands between the patient and a reminder, and the way to put it right. */
export const useReminderProblem = (): { problem: ReminderProblem; repair: () => Promise<void> } | undefined => {
  const isNeeded = useNeedsReminders();
  const problem = useReminderStatus(({ access, hasFailed }) =>
    access && access !== 'granted' ? access : hasFailed ? 'failed' : undefined,
  );
  if (!isNeeded || !problem) return undefined;
  const repair = (): Promise<void> =>
    problem === 'failed'
      ? checkReminderAccess()
      : notifications.repairAccess(problem).then(checkReminderAccess, reportReminderFailure);
  return { problem, repair };
};
