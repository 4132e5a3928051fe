import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_MS, HOUR_MS, MINUTE_MS, type LocalDate } from './dates';

/** A moment as a person lived it: ISO 8601 with the UTC offset of where they were. */
export type LivedTime = string;

/** A time of day, as `HH:mm` or `HH:mm:ss`. */
export type ClockTime = string;

/** Until this time, the evening of the day before is still going on. */
export const NIGHT_ENDS: ClockTime = '04:00';

const EARLIEST_ZONE_OFFSET_MS = 14 * HOUR_MS;

const offsetMs = (zone: string, instant: number): number => tzOffset(zone, new Date(instant)) * MINUTE_MS;

const wallClock = (instant: number, offset: number): string => new Date(instant + offset).toISOString();

export const isTimeZone = (zone: string): boolean => {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: zone }));
  } catch {
    return false;
  }
};

export const livedTimeWithOffset = (instant: number, offset: number): LivedTime =>
  wallClock(instant, offset).slice(0, 19) + (offset < 0 ? '-' : '+') + wallClock(0, Math.abs(offset)).slice(11, 16);

export const livedTimeAt = (instant: number, zone: string): LivedTime =>
  livedTimeWithOffset(instant, offsetMs(zone, instant));

export const dateAt = (instant: number, zone: string): LocalDate =>
  wallClock(instant, offsetMs(zone, instant)).slice(0, 10);

export const hasBegunOnEarth = (date: LocalDate, now: number): boolean =>
  Date.parse(date) <= now + EARLIEST_ZONE_OFFSET_MS;

export const dateOf = (lived: LivedTime): LocalDate => lived.slice(0, 10);

export const clockTimeOf = (lived: LivedTime): ClockTime => lived.slice(11, 16);

export const instantOf = (lived: LivedTime): number => Date.parse(lived);

/** What the clock on the wall said, as if it were in UTC. */
export const wallInstantOf = (lived: LivedTime): number => Date.parse(lived.replace(/[+-]\d\d:\d\d$/, 'Z'));

export const minutesOfDay = (time: ClockTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** A time that a clock change repeats means the first of the two; one that it skips moves on by the gap. */
export const instantAt = (date: LocalDate, time: ClockTime, zone: string): number => {
  const wall = Date.parse(`${date}T${time}Z`);
  const before = offsetMs(zone, wall - DAY_MS);
  const after = offsetMs(zone, wall + DAY_MS);
  const isAfterChange =
    before !== after && offsetMs(zone, wall - before) !== before && offsetMs(zone, wall - after) === after;
  return wall - (isAfterChange ? after : before);
};

export interface WallTime {
  date: LocalDate;
  time: ClockTime;
}

/** A typed date and time. If unchanged it stays exactly as stored, and one lived in another zone keeps that offset. */
export const livedTimeOf = ({ date, time }: WallTime, zone: string, stored?: LivedTime): LivedTime => {
  if (stored && dateOf(stored) === date && clockTimeOf(stored) === time) {
    return stored;
  }
  const offset = stored && /(Z|[+-]\d\d:\d\d)$/.exec(stored)?.[0];
  return offset && !livedTimeAt(instantOf(stored), zone).endsWith(offset)
    ? `${date}T${time}:00${offset}`
    : livedTimeAt(instantAt(date, time, zone), zone);
};

/** Whatever the zones are called. */
export const clocksAgree = (a: string, b: string, now: number): boolean => offsetMs(a, now) === offsetMs(b, now);
