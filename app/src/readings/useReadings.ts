import { MOST_DAYS_LIVED_AHEAD } from '@protocol/core/adherence';
import {
  clockTimeOf,
  dateOf,
  instantAt,
  instantOf,
  livedTimeAt,
  shiftDate,
  type WallTime,
} from '@protocol/core/calendar';
import { likelyContext, newestFirst } from '@protocol/core/readings';
import { DEFAULT_TARGETS, TARGETS_ID, type Reading, type ReadingContext, type Targets } from '@protocol/core/records';
import { useMemo } from 'react';
import { useRecentRecords, useRecord, useRecordsBetween } from '../hooks/useRecords';
import { useFromClock } from '../hooks/useToday';
import { useUser } from '../hooks/useUser';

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
  const meals =
    useRecordsBetween('meals', { from: shiftDate(date, -1), to: shiftDate(date, MOST_DAYS_LIVED_AHEAD) }) ?? [];
  const gaps = meals.map(({ eatenAt }) => at - instantOf(eatenAt)).filter((gap) => gap >= 0);
  return likelyContext(time, Math.min(...gaps));
};

/** The clinic's targets for this patient, or else the defaults. Undefined while they are being read. */
export const useTargets = (): Targets | undefined => {
  const stored = useRecord('targets', TARGETS_ID);
  return stored === null ? DEFAULT_TARGETS : stored;
};
