import { laterDate, shiftDate, type DateRange, type LocalDate } from '@protocol/core/calendar';
import { newestFirst } from '@protocol/core/readings';
import type { Reading, ReadingContext, ReadingType } from '@protocol/core/records';
import { useMemo } from 'react';
import { useDayCounts, useRecordsBetween } from '../../hooks/useRecords';
import { useLatestDay } from '../../hooks/useToday';

export const PERIOD_DAYS = { day: 1, week: 7, month: 30, quarter: 90, year: 365, all: Infinity };
export type Period = keyof typeof PERIOD_DAYS;

export interface HistoryFilter {
  /** Without it, both types. */
  type?: ReadingType;
  context: ReadingContext | 'any';
  source: 'fingerStick' | 'manual' | 'import' | 'wearable';
  period: Period;
  periodsBack: number;
}

/** Newest first, and undefined while being read. Reads only the pages of the period. */
export const useReadingHistory = ({
  type,
  context,
  source,
  period,
  periodsBack,
}: HistoryFilter): { range: DateRange; firstDate: LocalDate; readings: Reading[] | undefined } => {
  const lastDay = useLatestDay();
  const series = source === 'wearable' ? 'sensor-readings' : 'readings';
  const firstDate = useDayCounts(series)?.keys().next().value ?? lastDay;
  const days = PERIOD_DAYS[period];
  const range =
    period === 'all'
      ? { from: firstDate, to: laterDate(firstDate, lastDay) }
      : { from: shiftDate(lastDay, 1 - days * (periodsBack + 1)), to: shiftDate(lastDay, -days * periodsBack) };
  const stored = useRecordsBetween(series, range);
  const readings = useMemo(() => {
    const isWanted = (reading: Reading): boolean =>
      (!type || reading.type === type) &&
      (context === 'any' || reading.context === context) &&
      (source === 'fingerStick' || source === 'wearable' || reading.source === source);
    return stored && newestFirst(stored.filter(isWanted));
  }, [stored, type, context, source]);
  return { range, firstDate, readings };
};
