import { DAY_MS, instantAt, livedTimeAt, wallInstantOf, type LivedTime, type LocalDate } from '../calendar';
import type { SpelledTime } from '../csv';
import { remembering } from './vocabulary';

export interface PlacedTime {
  at: number;
  measuredAt: LivedTime;
}

/** `near` chooses between the two times that a clock shows twice when it goes back. Without it, the first is meant. */
export type PlaceTime = (date: LocalDate, time: SpelledTime, near?: number) => PlacedTime;

const offsetText = (offset: number): string =>
  (offset < 0 ? '-' : '+') + new Date(Math.abs(offset)).toISOString().slice(11, 16);

/** Places a file's times in the zone. Zone look-ups are slow, so a day far from a clock change needs only two. */
export const timePlacer = (zone: string): PlaceTime => {
  const offsetAt = (instant: number): number => wallInstantOf(livedTimeAt(instant, zone)) - instant;
  const offsetsAround = remembering((date) => {
    const [before, after] = [offsetAt(Date.parse(date) - DAY_MS), offsetAt(Date.parse(date) + 2 * DAY_MS)];
    return { before, after, text: offsetText(before) };
  });
  return (date, { time, offset, isUtc }, near) => {
    const wall = Date.parse(`${date}T${time}Z`);
    if (offset !== undefined && !isUtc) {
      return { at: wall - offset, measuredAt: `${date}T${time}${offsetText(offset)}` };
    }
    const { before, after, text } = offsetsAround(date);
    if (before === after) {
      return isUtc
        ? { at: wall, measuredAt: new Date(wall + before).toISOString().slice(0, 19) + text }
        : { at: wall - before, measuredAt: `${date}T${time}${text}` };
    }
    const [first, second] = [isUtc ? wall : instantAt(date, time, zone), wall - after];
    const isSecond =
      !isUtc && near !== undefined && Math.abs(second - near) < Math.abs(first - near) && offsetAt(second) === after;
    const at = isSecond ? second : first;
    return { at, measuredAt: livedTimeAt(at, zone) };
  };
};
