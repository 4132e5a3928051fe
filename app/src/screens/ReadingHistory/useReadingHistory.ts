import { laterDate, shiftDate, type DateRange, type LocalDate } from '@protocol/core/calendar';
import { newestFirst } from '@protocol/core/readings';
import type { Reading, ReadingContext, ReadingType } from '@protocol/core/records';
import { useMemo, useState } from 'react';
import { useDayCounts, useRecentRecords, useRecordsBetween } from '../../hooks/useRecords';
import { useLatestDay } from '../../hooks/useToday';

export const PERIOD_DAYS = { week: 7, month: 30, quarter: 90, year: 365, all: Infinity };
export type Period = keyof typeof PERIOD_DAYS;

export interface HistoryFilter {
  /** Without it, both types. */
  type?: ReadingType;
  context: ReadingContext | 'any';
  source: 'fingerStick' | 'manual' | 'import';
  period: Period;
  periodsBack: number;
}

interface History {
  range: DateRange;
  firstDate: LocalDate;
  /** Those that pass the filter, newest first. Undefined while they are being read. */
  readings: Reading[] | undefined;
  /** Every reading of the period, in no set order. */
  unfiltered: Reading[] | undefined;
}

/** Reads only the pages of the period. */
export const useReadingHistory = ({ type, context, source, period, periodsBack }: HistoryFilter): History => {
  const lastDay = useLatestDay();
  const firstDate = useDayCounts('readings')?.keys().next().value ?? lastDay;
  const days = PERIOD_DAYS[period];
  const range =
    period === 'all'
      ? { from: firstDate, to: laterDate(firstDate, lastDay) }
      : { from: shiftDate(lastDay, 1 - days * (periodsBack + 1)), to: shiftDate(lastDay, -days * periodsBack) };
  const stored = useRecordsBetween('readings', range);
  const readings = useMemo(() => {
    const isWanted = (reading: Reading): boolean =>
      (!type || reading.type === type) &&
      (context === 'any' || reading.context === context) &&
      (source === 'fingerStick' || reading.source === source);
    return stored && newestFirst(stored.filter(isWanted));
  }, [stored, type, context, source]);
  return { range, firstDate, readings, unfiltered: stored };
};

const FIRST_LOOK = 16;

/** Looks back only as far as it must. Null if there is no reading of the type. */
export const useLatestOfType = (type: ReadingType | undefined): Reading | null | undefined => {
  const [count, setCount] = useState(FIRST_LOOK);
  const recent = useRecentRecords('readings', count);
  const latest = useMemo(() => recent && newestFirst(recent).find((reading) => reading.type === type), [recent, type]);
  if (!type || !recent || latest) return latest;
  if (recent.length < count) return null;
  setCount(count * 4);
  return undefined;
};
