import { dateAt, dateOf, instantAt, livedTimeAt, type LivedTime, type LocalDate } from '@protocol/core/calendar';

export const DESK_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

const DATE = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeZone: 'UTC' });
const MOMENT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const formatDate = (date: LocalDate): string => DATE.format(new Date(date));

export const formatMoment = (time: string): string => MOMENT.format(new Date(time));

export const todayIn = (zone: string | null): LocalDate => dateAt(Date.now(), zone ?? DESK_ZONE);

/** The time of publishing for a chosen date. A date that was not changed keeps its time, and today means now. */
export const publishedOn = (date: LocalDate, zone: string | null, stored?: LivedTime): LivedTime => {
  if (stored && dateOf(stored) === date) {
    return stored;
  }
  const instant = date === todayIn(zone) ? Date.now() : instantAt(date, '12:00', zone ?? DESK_ZONE);
  return livedTimeAt(instant, zone ?? DESK_ZONE);
};
