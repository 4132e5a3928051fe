import { minutesOfDay, type LocalDate } from '../calendar';
import type { SpelledTime } from '../csv';
import type { Entry } from './entries';
import type { MeterFileAnswers } from './types';
import type { ValueColumn } from './valueColumns';

// "9:30" is as likely to be evening as morning, unless the sheet shows a clock of 24 hours.

/** Glucose and ketones of one sitting stand in either order. */
const SITTING_MINUTES = 15;
const MOST_EXAMPLES = 6;

const clocksIn = (entries: readonly Entry[]): Set<Entry['when']['clock']> =>
  new Set(entries.map(({ when }) => when.clock));

/** The entries whose time only a person can place. In a sheet that passes noon unsaid, a leading zero proves nothing. */
export const inEitherHalf = (entries: readonly Entry[], passesNoon: boolean): Set<Entry> => {
  const clocks = clocksIn(entries);
  const isOpen = !clocks.has('24') && (passesNoon || clocks.has('one-digit') || !clocks.has('padded'));
  const isUnclear = ({ when: { clock } }: Entry): boolean =>
    clock === 'one-digit' || clock === 'two-digits' || (passesNoon && clock === 'padded');
  return new Set(isOpen ? entries.filter(isUnclear) : []);
};

/** One time for each of the first few hours, since a diary's first row is nearly always a morning's. */
export const examplesOf = (entries: Iterable<Entry>): string[] => {
  const byHour = new Map<number, string>();
  for (const { when } of entries) {
    const [hour, minute] = (when.time as SpelledTime).time.split(':');
    if (!byHour.has(Number(hour))) byHour.set(Number(hour), `${Number(hour)}:${minute}`);
  }
  return [...byHour.values()].slice(0, MOST_EXAMPLES);
};

const afterNoon = ({ time }: SpelledTime): SpelledTime => ({
  time: `${(Number(time.slice(0, 2)) % 12) + 12}${time.slice(2)}`,
});

export const inHalf = (time: SpelledTime, half: MeterFileAnswers['halfOfDay']): SpelledTime | undefined =>
  half === 'am' ? time : half === 'pm' ? afterNoon(time) : undefined;

interface DaySoFar extends Pick<Entry, 'measure'> {
  date: LocalDate | undefined;
  minute: number;
  runsForward: boolean;
}

/**
 * A day that runs forward, as in 7:00, 12:30, 6:15, has passed noon without saying so. Where the clock has 24 hours,
 * only a time with no leading zero is in doubt. A sensor's hour repeats when the clocks go back.
 */
export const pastNoon = (entries: readonly Entry[], dates: readonly (LocalDate | undefined)[]): Set<Entry> => {
  const known = dates.filter((date) => date !== undefined);
  const isOldestFirst = (known[0] ?? '') < (known.at(-1) ?? '');
  const has24Hours = clocksIn(entries).has('24');
  const above = new Map<ValueColumn['time'], DaySoFar>();
  const unclear = new Set<Entry>();
  entries.forEach((entry, place) => {
    const { source, measure, when } = entry;
    if (!when.time || measure === 'sensor') {
      return;
    }
    const date = dates[place];
    const [written, later] = [minutesOfDay(when.time.time), minutesOfDay(afterNoon(when.time).time)];
    const last = above.get(source.time);
    const day = last && last.date === date ? last : { measure, minute: written, runsForward: isOldestFirst };
    const slack = day.measure === measure ? 0 : SITTING_MINUTES;
    const mayBeLater = has24Hours ? when.clock === 'one-digit' && later >= day.minute - slack : when.clock;
    const isUnclear = day.runsForward && written < day.minute - slack && mayBeLater;
    const runsForward = day.runsForward || written > day.minute + slack;
    above.set(source.time, { measure, date, minute: isUnclear ? later : written, runsForward });
    if (isUnclear) unclear.add(entry);
  });
  return unclear;
};
