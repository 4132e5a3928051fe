import { dateAt } from '@protocol/core/calendar';
import { PROFILE_ID } from '@protocol/core/records';
import { pendingReminders, remindingPlan, standingReminders, type Reminder } from '@protocol/core/reminders';
import { createStore } from 'zustand/vanilla';
import { notifications } from '../device/notifications';
import type { NotificationAccess, PendingNotification } from '../device/notifications.types';
import { i18n } from '../locales';
import { formatTime } from '../locales/format';
import { marksFrom } from '../plan/editing';
import { clock, queries, replica, session } from '../store';
import { takeTurns } from '../utils/takeTurns';

const REMINDERS_OFF = 'reminders-off';
const HAS_ASKED = 'reminders-asked';

/** This phone's own switch. */
export const remindersOff = queries.local<boolean>(REMINDERS_OFF);

export const setRemindersOn = (isOn: boolean): Promise<void> => replica.setLocal(REMINDERS_OFF, !isOn);

export const reminderStatus = createStore<{ access?: NotificationAccess; hasFailed: boolean }>(() => ({
  hasFailed: false,
}));

export const reportReminderFailure = (): void => reminderStatus.setState({ hasFailed: true });

const toNotification = ({ date, time, instant, tasks, isLastThatFits }: Reminder): PendingNotification => ({
  id: `${date}T${time}`,
  // The device fires it by its own clock.
  instant: instant - clock.shift(),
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
  await checkReminders();
};

const schedule = async (): Promise<void> => {
  const access = reminderStatus.getState().access ?? (await notifications.readAccess());
  const profile = await replica.find('profile', PROFILE_ID);
  if (!profile || (await replica.read(remindersOff))) return notifications.cancelAll();
  const [now, zone] = [clock.now(), profile.timezone];
  const today = dateAt(now, zone);
  const [plan, marks] = [await replica.read(queries.plan), await replica.read(marksFrom(today))];
  // A sign-out may have cancelled everything while these were read.
  if (!session.state.getState().account) return undefined;
  // The question stays open for as long as the patient likes, and must hold up nothing.
  if (access === 'denied' && remindingPlan(plan, today).size > 0) askOnce().catch(reportReminderFailure);
  const wanted = [...standingReminders(plan, marks, zone, now), ...pendingReminders(plan, marks, zone, now)];
  return notifications.schedule(wanted.map(toNotification), access);
};

const inTurn = takeTurns();

/** Makes the device's notifications what the plan, the ticks and the settings call for. A failure shows as a notice. */
export const rescheduleReminders = (): Promise<void> => inTurn(schedule).catch(reportReminderFailure);

/** Looks at the permissions again, then reschedules. */
export const checkReminders = (): Promise<void> =>
  notifications.readAccess().then((access) => {
    reminderStatus.setState({ access, hasFailed: false });
    return rescheduleReminders();
  }, reportReminderFailure);

session.onWipe(notifications.cancelAll);
