import { outcomeOn, versionOn } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { createStore } from 'zustand/vanilla';
import { notifications } from '../device/notifications';
import type { ReminderButton, DoseNotice } from '../device/notifications.types';
import { i18n } from '../locales';
import { tick } from '../plan/ticking';
import { queries, replica, session, syncLoop, type SessionState } from '../store';
import { takeTurns } from '../utils/takeTurns';
import { checkReminders, putOffReminder, reportReminderFailure, rescheduleReminders } from './schedule';

// All of this may run with no screen mounted, or while the app starts.

/** The day of a tapped reminder, until there is a screen to show it on. */
export const tappedDay = createStore<{ date?: LocalDate }>(() => ({}));

/** Opens the store unless the app has begun to, and waits for the outcome. */
const openedSession = (): Promise<SessionState> =>
  new Promise((resolve) => {
    const before = session.state.getState();
    if (before === session.state.getInitialState() || before.status === 'unreadable') void session.open();
    const look = (state: SessionState): void => {
      if (state.status === 'opening') return;
      stop();
      resolve(state);
    };
    const stop = session.state.subscribe(look);
    look(session.state.getState());
  });

const tickOpenDoses = async ({ date, doses }: DoseNotice): Promise<void> => {
  const plan = await replica.read(queries.plan);
  const marks = await replica.read(queries.marks({ from: date, to: date }));
  const open = doses.flatMap(({ taskId, title, dose }) => {
    const task = versionOn(plan.get(taskId) ?? [], date);
    // With the title and dose that the notification showed.
    return task && outcomeOn(marks, taskId, date) === 'open' ? { ...task, title, dose } : [];
  });
  if (open.length > 0) await tick(replica, date, open);
};

/** What the device knows comes first, since the server may take ten seconds to fail. */
const catchUp = async (): Promise<void> => {
  await checkReminders();
  if (await syncLoop.syncNow()) await rescheduleReminders();
};

/** So that the second of two presses finds the first one's ticks. */
const inTurn = takeTurns();

const onButton = async (button: ReminderButton, pressed: DoseNotice): Promise<void> => {
  const { status, account } = await openedSession();
  if (status === 'open-elsewhere') return;
  if (status === 'signed-out') return notifications.cancelAll();
  try {
    if (!account) throw new Error('The store did not open');
    await inTurn(() => (button === 'done' ? tickOpenDoses(pressed) : putOffReminder(pressed.key)));
  } catch {
    // iOS has removed it at the press.
    return notifications.show({ ...pressed, title: i18n.t('reminders.notSaved') });
  }
  return catchUp();
};

const onDelivery = async (): Promise<void> => {
  if ((await openedSession()).account) await catchUp();
};

/** Call it once, before the first component. */
export const answerReminders = (): void =>
  notifications.listen({
    onTap: (date) => tappedDay.setState({ date }),
    onButton: (button, pressed) => onButton(button, pressed).catch(reportReminderFailure),
    onDelivery,
  });
