import { remindingPlan } from '@protocol/core/reminders';
import { useMemo } from 'react';
import { create } from 'zustand';
import { notifications } from '../device/notifications';
import type { NotificationAccess } from '../device/notifications.types';
import { replica } from '../store';
import { useLocalValue } from './useLocalValue';
import { usePlan } from './usePlan';
import { useToday } from './useToday';

const REMINDERS_OFF = 'reminders-off';

interface ReminderStatus {
  access?: NotificationAccess;
  hasFailed: boolean;
  /** Raised by each look at the permissions, after which the reminders are worked out again. */
  checks: number;
}

export const useReminderStatus = create<ReminderStatus>(() => ({ hasFailed: false, checks: 0 }));

export const reportReminderFailure = (): void => useReminderStatus.setState({ hasFailed: true });

export const checkReminderAccess = (): Promise<void> =>
  notifications
    .readAccess()
    .then(
      (access) => useReminderStatus.setState(({ checks }) => ({ access, hasFailed: false, checks: checks + 1 })),
      reportReminderFailure,
    );

/** This phone's own switch. Undefined while it is being read. */
export const useRemindersOn = (): boolean | undefined => {
  const isOff = useLocalValue<boolean>(REMINDERS_OFF);
  return isOff === undefined ? undefined : !isOff;
};

export const setRemindersOn = (isOn: boolean): Promise<void> => replica.setLocal(REMINDERS_OFF, !isOn);

/** True when reminders are on and some task has one, today or later. */
export const useNeedsReminders = (): boolean => {
  const plan = usePlan();
  const today = useToday();
  const hasReminders = useMemo(() => remindingPlan(plan, today).size > 0, [plan, today]);
  return Boolean(useRemindersOn()) && hasReminders;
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
