import { MOST_DAYS_LIVED_AHEAD, type Marks } from '@protocol/core/adherence';
import { dateAt, DAY_MS, mondayOf, shiftDate, type LocalDate } from '@protocol/core/calendar';
import { PROFILE_ID } from '@protocol/core/records';
import { PUT_OFF_MS, remindersAt, type ReminderSources } from '@protocol/core/reminders';
import { createStore } from 'zustand/vanilla';
import { notifications } from '../device/notifications';
import type { NotificationAccess } from '../device/notifications.types';
import { clock, queries, replica, session, type Query } from '../store';
import { takeTurns } from '../utils/takeTurns';
import { toNotifications } from './wording';

const REMINDERS_OFF = 'reminders-off';
const HAS_ASKED = 'reminders-asked';
const PUT_OFF = 'reminders-put-off';

/** This phone's own switch. */
export const remindersOff = queries.local<boolean>(REMINDERS_OFF);

export const setRemindersOn = (isOn: boolean): Promise<void> => replica.setLocal(REMINDERS_OFF, !isOn);

export const reminderStatus = createStore<{ access?: NotificationAccess; hasFailed: boolean }>(() => ({
  hasFailed: false,
}));

export const reportReminderFailure = (): void => reminderStatus.setState({ hasFailed: true });

export const marksAround = (today: LocalDate): Query<Marks> =>
  queries.marks({ from: mondayOf(shiftDate(today, -1)), to: shiftDate(today, MOST_DAYS_LIVED_AHEAD) });

const readPutOff = async (): Promise<ReminderSources['putOff']> =>
  (await replica.getLocal<ReminderSources['putOff']>(PUT_OFF)) ?? {};

export const putOffReminder = async (key: string): Promise<void> => {
  const now = clock.now();
  const recent = Object.entries(await readPutOff()).filter(([, until]) => until > now - 2 * DAY_MS);
  await replica.setLocal(PUT_OFF, { ...Object.fromEntries(recent), [key]: now + PUT_OFF_MS });
};

/** Android cannot tell "never asked" from "refused", so the device remembers that it has asked. */
const askOnce = async (): Promise<void> => {
  if (await replica.getLocal(HAS_ASKED)) return;
  await replica.setLocal(HAS_ASKED, true);
  await notifications.requestAccess();
  await checkReminders();
};

const schedule = async (): Promise<void> => {
  const access = reminderStatus.getState().access ?? (await notifications.readAccess());
  const settings = await replica.find('profile', PROFILE_ID);
  if (!settings || (await replica.read(remindersOff))) return notifications.cancelAll();
  const sources = {
    settings,
    plan: await replica.read(queries.plan),
    marks: await replica.read(marksAround(dateAt(clock.now(), settings.timezone))),
    absences: await replica.range('absences'),
    putOff: await readPutOff(),
  };
  // A sign-out may have cancelled everything while these were read.
  if (!session.state.getState().account) return undefined;
  const reminders = remindersAt(sources, clock.now());
  // The question stays open for as long as the patient likes, and must hold up nothing.
  if (access === 'denied' && reminders.pending.length > 0) askOnce().catch(reportReminderFailure);
  return notifications.schedule(toNotifications(reminders, clock.shift()), access);
};

const inTurn = takeTurns();
let waiting: Promise<void> | undefined;

/**
 * Makes the device's notifications what the plan, the ticks and the settings call for. A failure shows as a notice.
 * Calls that wait for their turn share it, as when every missed alarm goes off at a restart.
 */
export const rescheduleReminders = (): Promise<void> =>
  (waiting ??= inTurn(() => {
    waiting = undefined;
    return schedule();
  }).catch(reportReminderFailure));

/** Looks at the permissions again, then reschedules. */
export const checkReminders = (): Promise<void> =>
  notifications.readAccess().then((access) => {
    reminderStatus.setState({ access, hasFailed: false });
    return rescheduleReminders();
  }, reportReminderFailure);

session.onWipe(notifications.cancelAll);
