import { MINUTE_MS, type ClockTime } from '../calendar';

export interface SpelledTime {
  /** As `HH:mm:ss`. */
  time: ClockTime;
  /** From UTC, in milliseconds, if the text gives it. */
  offset?: number;
  /** Marked `Z` or `UTC` alone, which says when it was but not what the clock showed. */
  isUtc?: true;
}

const TIME =
  /^(\d{1,2})(?:[:.h](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m\.?|uhr|h)? ?(z|utc|gmt)? ?(?:([+-])(\d\d?):?([0-5]\d)?)?$/;
const LONGEST_OFFSET_MINUTES = 14 * 60;

export const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

/** Lower case with plain spaces, which also covers the narrow one that may precede AM and PM. */
export const tidySpelling = (text: string): string => text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

/** Reads `7:05`, `07.05`, `7:05:09 PM`, `7pm` and `07:05:00.000-05:00`. A bare number is not a time. */
export const readTimeSpelling = (text: string): SpelledTime | undefined => {
  const [, hourText, minutes, seconds = '00', half, utc, sign, offsetHours = 0, offsetMinutes = 0] =
    TIME.exec(tidySpelling(text)) ?? [];
  const hour = Number(hourText);
  const offset = Number(offsetHours) * 60 + Number(offsetMinutes);
  const isClockTime = hour <= (half ? 12 : 23) && Number(minutes ?? 0) < 60 && Number(seconds) < 60;
  if (!(minutes ?? half) || !isClockTime || offset > LONGEST_OFFSET_MINUTES) {
    return undefined;
  }
  const time = `${twoDigits(half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour)}:${minutes ?? '00'}:${seconds}`;
  if (sign) {
    return { time, offset: (sign === '-' ? 0 - offset : offset) * MINUTE_MS };
  }
  return utc ? { time, offset: 0, isUtc: true } : { time };
};
