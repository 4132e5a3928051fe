import { DAY_MS } from '@protocol/core/calendar';
import type { Reminder, Reminders } from '@protocol/core/reminders';
import type { NamedDose, DoseNotice, WantedNotifications } from '../device/notifications.types';
import { i18n } from '../locales';
import { formatTime, formatWeekday } from '../locales/format';

/** A notification shows only so many lines, so more doses than this run on in one paragraph. */
const MOST_LINES = 6;

/** The titles of the last run. A tick changes few of them, and each costs calls to Intl. */
let knownTitles = new Map<string, string>();

const titleOf = ({ date, time, isAfterMidnight, isRepeat }: Reminder): string => {
  const parts = { weekday: formatWeekday(date), time: formatTime(time) };
  const when = i18n.t(isAfterMidnight ? 'reminders.whenAtNight' : 'reminders.when', parts);
  return i18n.t(isRepeat ? 'reminders.repeatTitle' : 'reminders.title', { when });
};

const bodyOf = (doses: readonly NamedDose[]): string => {
  const names = doses.map(({ title, dose }) => (dose ? `${title}, ${dose}` : title));
  return names.join(names.length > MOST_LINES ? ' · ' : '\n');
};

/** `shift` is how far the app's clock is ahead of the device's, by which the system fires them. */
export const toNotifications = ({ pending, standing, requests }: Reminders, shift: number): WantedNotifications => {
  const titles = new Map([...pending, ...standing].map((each) => [each.id, knownTitles.get(each.id) ?? titleOf(each)]));
  knownTitles = titles;
  const ofReminder = ({ id, key, date, instant, expiresAt, tasks }: Reminder): DoseNotice => {
    const doses = tasks.map(({ taskId, title, dose }) => ({ taskId, title, dose }));
    const times = { instant: instant - shift, expiresAt: expiresAt - shift };
    return { id, key, date, ...times, title: titles.get(id) as string, body: bodyOf(doses), doses };
  };
  const ofRequest = ({ date, instant }: Reminders['requests'][number], index: number): DoseNotice => ({
    id: `open-app/${index}`,
    key: 'open-app',
    date,
    instant: instant - shift,
    expiresAt: instant - shift + 7 * DAY_MS,
    title: i18n.t('reminders.request.title'),
    body: i18n.t('reminders.request.body'),
    doses: [],
  });
  return { pending: [...pending.map(ofReminder), ...requests.map(ofRequest)], standing: standing.map(ofReminder) };
};
