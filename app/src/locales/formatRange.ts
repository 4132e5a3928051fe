import { yearOf, type DateRange, type LocalDate } from '@protocol/core/calendar';
import { i18n } from '.';
import { formatMediumDate, formatShortDate } from './format';

// A range that is too long for its line then breaks at the dash.
const unbroken = (date: string): string => date.replace(/ /g, '\u00A0');

/** Leaves out the year if it is today's. */
export const formatNearDate = (date: LocalDate, today: LocalDate): string =>
  (yearOf(date) === yearOf(today) ? formatShortDate : formatMediumDate)(date);

/** "Jan 4 – Jan 10, 2027". Given `today`, its year is left out. */
export const formatRange = ({ from, to }: DateRange, today?: LocalDate): string => {
  const end = today ? formatNearDate(to, today) : formatMediumDate(to);
  return from === to ? end : i18n.t('progress.range', { from: unbroken(formatNearDate(from, to)), to: unbroken(end) });
};
