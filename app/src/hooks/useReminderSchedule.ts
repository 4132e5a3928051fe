import { dateAt, shiftDate, type LocalDate } from '@protocol/core/calendar';
import { pendingReminders, type Reminder } from '@protocol/core/reminders';
import { useEffect, useEffectEvent } from 'react';
import { notifications } from '../device/notifications';
import type { PendingNotification } from '../device/notifications.types';
import { i18n } from '../locales';
import { formatTime } from '../locales/format';
import { navigationRef } from '../navigation/navigationRef';
import { replica, session } from '../store';
import { onWakeUp } from '../store/wakeUps';
import { useMarks } from './useMarks';
import { usePlan } from './usePlan';
import {
  checkReminderAccess,
  reportReminderFailure,
  useNeedsReminders,
  useRemindersOn,
  useReminderStatus,
} from './useReminderStatus';
import { useToday } from './useToday';
import { useUser } from './useUser';

const HAS_ASKED = 'reminders-asked';

/** Lets a tick be drawn first, and makes one job of a run of ticks. */
const SETTLE_MS = 200;

session.onWipe(notifications.cancelAll);

const toNotification = ({ date, time, instant, tasks, isLastThatFits }: Reminder): PendingNotification => ({
  id: `${date}T${time}`,
  instant,
  date,
  title: i18n.t('reminders.title', { time: formatTime(time) }),
  body: [
    ...(isLastThatFits ? [i18n.t('reminders.lastOne')] : []),
    ...tasks.map(({ title, dose }) => (dose ? `${title}, ${dose}` : title)),
  ].join('\n'),
});

/** Android cannot tell "never asked" from "refused", so the device remembers that it has asked. */
const askOnce = async (): Promise<void> => {
  if (await replica.getLocal(HAS_ASKED)) return;
  await replica.setLocal(HAS_ASKED, true);
  await notifications.requestAccess();
  await checkReminderAccess();
};

const useOpenTappedDay = (zone: string): void => {
  const open = useEffectEvent((date: LocalDate): void => {
    const params = { date: date === dateAt(Date.now(), zone) ? undefined : date };
    if (navigationRef.isReady()) {
      navigationRef.navigate(
        'Tabs',
        { screen: 'TodayTab', params: { screen: 'Today', params, pop: true } },
        { pop: true },
      );
    }
  });
  useEffect(() => notifications.onTap((date) => open(date)), []);
};

/** Keeps the device's pending notifications equal to what the plan, the ticks and the settings call for. */
export const useReminderSchedule = (): void => {
  const plan = usePlan();
  const today = useToday();
  const { timezone } = useUser();
  // A phone in a zone further east may already have ticked tomorrow.
  const marks = useMarks({ from: today, to: shiftDate(today, 1) });
  const isOn = useRemindersOn();
  const isNeeded = useNeedsReminders();
  const access = useReminderStatus((status) => status.access);
  const checks = useReminderStatus((status) => status.checks);

  useOpenTappedDay(timezone);

  useEffect(() => {
    void checkReminderAccess();
    return onWakeUp(() => void checkReminderAccess());
  }, []);

  useEffect(() => {
    if (isNeeded && access === 'denied') askOnce().catch(reportReminderFailure);
  }, [isNeeded, access]);

  useEffect(() => {
    if (isOn === false) notifications.cancelAll().catch(reportReminderFailure);
  }, [isOn]);

  useEffect(() => {
    if (!isOn || !marks || !access) return;
    const timer = setTimeout(() => {
      // A sign-out has cancelled everything a moment before this hook is unmounted.
      if (!session.state.getState().account) return;
      const wanted = pendingReminders(plan, marks, timezone, Date.now()).map(toNotification);
      notifications.schedule(wanted, access).catch(reportReminderFailure);
    }, SETTLE_MS);
    return (): void => clearTimeout(timer);
  }, [isOn, plan, marks, timezone, today, access, checks]);
};
