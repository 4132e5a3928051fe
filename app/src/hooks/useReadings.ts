import {
  clockTimeOf,
  dateOf,
  instantAt,
  instantOf,
  livedTimeAt,
  shiftDate,
  type LivedTime,
} from '@protocol/core/calendar';
import { likelyContext, newestFirst, type WallTime } from '@protocol/core/readings';
import { DEFAULT_TARGETS, TARGETS_ID, type Reading, type ReadingContext, type Targets } from '@protocol/core/records';
import { useMemo } from 'react';
import { replica } from '../store';
import { useRecentRecords, useRecordsBetween } from './useRecords';
import { useFromClock } from './useToday';
import { useUser } from './useUser';

/** Finger-stick readings, newest first. Undefined while they are being read. */
export const useLatestReadings = (count: number): Reading[] | undefined => {
  const recent = useRecentRecords('readings', count);
  return useMemo(() => recent && newestFirst(recent).slice(0, count), [recent, count]);
};

/** This minute in the account's zone. */
export const useWallTime = (): WallTime => {
  const { timezone } = useUser();
  const now = useFromClock((instant) => livedTimeAt(instant, timezone));
  return { date: dateOf(now), time: clockTimeOf(now) };
};

export const useLikelyContext = ({ date, time }: WallTime): ReadingContext => {
  const at = instantAt(date, time, useUser().timezone);
  const meals = useRecordsBetween('meals', { from: shiftDate(date, -1), to: date }) ?? [];
  const gaps = meals.map(({ eatenAt }) => at - instantOf(eatenAt)).filter((gap) => gap >= 0);
  return likelyContext(time, Math.min(...gaps));
};

/** What the repeat question and the advice look at: every reading near that time, a wearable's too. */
export const readSurroundings = async (at: LivedTime): Promise<{ nearby: Reading[]; targets: Targets }> => {
  const range = { from: shiftDate(dateOf(at), -1), to: shiftDate(dateOf(at), 1) };
  const [fingerSticks, sensor, targets] = await Promise.all([
    replica.between('readings', range),
    replica.between('sensor-readings', range),
    replica.find('targets', TARGETS_ID),
  ]);
  return { nearby: [...fingerSticks, ...sensor], targets: targets ?? DEFAULT_TARGETS };
};

export const saveReadings = (readings: readonly Reading[]): Promise<void> =>
  replica.commit(readings.map((save) => ({ collection: 'readings', save })));

export const deleteReading = ({ id }: Reading): Promise<void> => replica.remove('readings', id);
