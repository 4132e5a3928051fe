import type { Marks } from '@protocol/core/adherence';
import { shiftDate, yearOf, type LocalDate } from '@protocol/core/calendar';
import { pendingReminders, standingReminders, type Reminder } from '@protocol/core/reminders';
import { useEffect, useMemo } from 'react';
import { PAGE_KEYS } from '../constants/pageKeys';
import { notifications } from '../device/notifications';
import type { PendingNotification } from '../device/notifications.types';
import { i18n } from '../locales';
import { formatTime } from '../locales/format';
import { navigationRef } from '../navigation/navigationRef';
import { replica, session } from '../store';
import { onWakeUp } from '../store/wakeUps';
import { usePlan } from './usePlan';
import {
  checkReminderAccess,
  reportReminderFailure,
  useNeedsReminders,
  useReminderPage,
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

const openDay = (date: LocalDate): void => {
  if (!navigationRef.isReady()) return;
  const page = { screen: 'Today', params: { date }, pop: true } as const;
  navigationRef.navigate('Tabs', { screen: 'TodayTab', params: page }, { pop: true });
};

/** Today's and tomorrow's, which a phone in a zone further east may already have ticked. */
const useCurrentMarks = (today: LocalDate): Marks | undefined => {
  const [year, tomorrowsYear] = [yearOf(today), yearOf(shiftDate(today, 1))];
  const page = useReminderPage(PAGE_KEYS.marks(year));
  const tomorrowsPage = useReminderPage(PAGE_KEYS.marks(tomorrowsYear));
  return useMemo(
    () => page && tomorrowsPage && (new Map().set(year, page).set(tomorrowsYear, tomorrowsPage) as Marks),
    [year, page, tomorrowsYear, tomorrowsPage],
  );
};

/** Keeps the device's notifications equal to what the plan, the ticks and the settings call for. */
export const useReminderSchedule = (): void => {
  const plan = usePlan();
  const today = useToday();
  const { timezone } = useUser();
  const marks = useCurrentMarks(today);
  const isOn = useRemindersOn();
  const isNeeded = useNeedsReminders();
  const access = useReminderStatus((status) => status.access);
  const checks = useReminderStatus((status) => status.checks);

  useEffect(() => notifications.onTap(openDay), []);

  useEffect(() => {
    void checkReminderAccess();
    return onWakeUp(() => void checkReminderAccess());
  }, []);

  useEffect(() => {
    if (isOn && isNeeded && access === 'denied') askOnce().catch(reportReminderFailure);
  }, [isOn, isNeeded, access]);

  useEffect(() => {
    if (isOn === false) notifications.cancelAll().catch(reportReminderFailure);
  }, [isOn]);

  useEffect(() => {
    if (!isOn || !marks || !access) return;
    const timer = setTimeout(() => {
      // A sign-out has cancelled everything a moment before this hook is unmounted.
      if (!session.state.getState().account) return;
      const now = Date.now();
      const wanted = [
        ...standingReminders(plan, marks, timezone, now),
        ...pendingReminders(plan, marks, timezone, now),
      ];
      notifications.schedule(wanted.map(toNotification), access).catch(reportReminderFailure);
    }, SETTLE_MS);
    return (): void => clearTimeout(timer);
  }, [isOn, plan, marks, timezone, today, access, checks]);
};
