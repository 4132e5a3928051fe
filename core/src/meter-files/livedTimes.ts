import {
  DAY_MS,
  instantAt,
  livedTimeAt,
  livedTimeWithOffset,
  type ClockTime,
  type LivedTime,
  type LocalDate,
} from '../calendar';

/** Gives a function that places wall-clock times in the zone. Zone look-ups are slow, so a plain day needs only one. */
export const livedTimesIn = (zone: string): ((date: LocalDate, time: ClockTime) => LivedTime) => {
  const steadyOffsets = new Map<LocalDate, number | null>();
  const steadyOffset = (date: LocalDate): number | null => {
    const midnight = instantAt(date, '00:00', zone);
    const isSteady = livedTimeAt(midnight + DAY_MS, zone).slice(11, 16) === '00:00';
    return isSteady ? Date.parse(date) - midnight : null;
  };
  return (date, time) => {
    if (!steadyOffsets.has(date)) {
      steadyOffsets.set(date, steadyOffset(date));
    }
    const offset = steadyOffsets.get(date) ?? null;
    return offset === null
      ? livedTimeAt(instantAt(date, time, zone), zone)
      : livedTimeWithOffset(Date.parse(`${date}T${time}Z`) - offset, offset);
  };
};
