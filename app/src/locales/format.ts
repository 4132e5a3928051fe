// Dates and times here are wall-clock values. Each is placed in UTC and formatted in UTC, so no zone can shift it.

const lazily = <Value>(create: () => Value): (() => Value) => {
  let value: Value | undefined;
  return () => (value ??= create());
};

const dateFormat = (options: Intl.DateTimeFormatOptions): ((date: string) => string) => {
  const formatter = lazily(() => new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' }));
  return (date) => formatter().format(new Date(`${date.slice(0, 10)}T12:00:00Z`));
};

// Each takes "YYYY-MM-DD", or a lived time, of which it shows the date as lived.
/** Wednesday, January 6 */
export const formatLongDate = dateFormat({ weekday: 'long', month: 'long', day: 'numeric' });
/** January 6, 2027 */
export const formatFullDate = dateFormat({ year: 'numeric', month: 'long', day: 'numeric' });
/** Jan 6, 2027 */
export const formatMediumDate = dateFormat({ year: 'numeric', month: 'short', day: 'numeric' });
/** Jan 6 */
export const formatShortDate = dateFormat({ month: 'short', day: 'numeric' });
/** January 2027 */
export const formatMonth = dateFormat({ year: 'numeric', month: 'long' });

const weekdayFormats = {
  long: dateFormat({ weekday: 'long' }),
  short: dateFormat({ weekday: 'short' }),
  narrow: dateFormat({ weekday: 'narrow' }),
};

type WeekdayWidth = keyof typeof weekdayFormats;

export const formatWeekday = (date: string, width: WeekdayWidth = 'long'): string => weekdayFormats[width](date);

/** Names a weekday by its number, where 0 is Sunday, as 1 January 2023 was. */
export const formatWeekdayNumber = (weekday: number, width: WeekdayWidth = 'long'): string =>
  formatWeekday(`2023-01-0${weekday + 1}`, width);

const timeFormatter = lazily(() => new Intl.DateTimeFormat(undefined, { timeStyle: 'short', timeZone: 'UTC' }));

/** Shows "HH:mm" on the locale's 12- or 24-hour clock. Its spaces do not break, so "PM" never stands alone on a line. */
export const formatTime = (time: string): string =>
  timeFormatter()
    .format(new Date(`2001-01-01T${time}:00Z`))
    .replaceAll(' ', '\u00a0');

/** Shows 2027-01-06T07:00:00-05:00 as 7:00, wherever the phone is now. */
export const formatLivedTime = (livedTime: string): string => formatTime(livedTime.slice(11, 16));

/** Jan 6, 2027, 7:00 */
export const formatLivedMoment = (livedTime: string): string =>
  `${formatMediumDate(livedTime)}, ${formatLivedTime(livedTime)}`;

const numberFormatters = new Map<number | undefined, Intl.NumberFormat>();

/** With `decimals`, shows exactly that many. */
export const formatNumber = (value: number, decimals?: number): string => {
  const formatter =
    numberFormatters.get(decimals) ??
    new Intl.NumberFormat(undefined, { minimumFractionDigits: decimals, maximumFractionDigits: decimals });
  numberFormatters.set(decimals, formatter);
  return formatter.format(value);
};

/** "75 %", or a dash when nothing was due. */
export const formatPercent = (percent: number | null): string =>
  percent === null ? '–' : `${formatNumber(percent, 0)} %`;

/** The length of a recording, or a place in one: 0:42, 12:05, 1:02:30. */
export const formatDuration = (seconds: number): string => {
  const clock = new Date(Math.floor(seconds) * 1000).toISOString().slice(11, 19);
  return clock.replace(/^(00:)?0?/, '');
};
