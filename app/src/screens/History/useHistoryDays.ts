import type { LocalDate } from '@protocol/core/calendar';
import { daysWithRecords, daysWithTicks, everyDayIn, firstDayOf } from '@protocol/core/progress';
import { useMemo } from 'react';
import { useDayCounts } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { usePlan } from '../../plan/usePlan';
import { LOG_KINDS, useFigure, useLogCounts, type LogCounts } from '../../progress/useProgress';

export const HISTORY_FILTERS = ['all', 'tasks', ...LOG_KINDS] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

interface HistoryDays {
  /** Day numbers, newest first. Undefined while they are being read. */
  days?: number[];
  firstDay: LocalDate;
  logs?: LogCounts;
}

export const useHistoryDays = (filter: HistoryFilter, until: LocalDate): HistoryDays => {
  const logs = useLogCounts();
  const wearables = useDayCounts('wearable-days');
  const firstDay = firstDayOf(usePlan(), logs && wearables ? [...Object.values(logs), wearables] : [], useToday());
  const ticked = useFigure({ from: filter === 'tasks' ? firstDay : until, to: until }, daysWithTicks);
  const logged = useMemo(() => {
    if (!logs || filter === 'tasks') return undefined;
    return filter === 'all' ? everyDayIn({ from: firstDay, to: until }) : daysWithRecords(logs[filter], until);
  }, [logs, filter, firstDay, until]);
  return { days: filter === 'tasks' ? ticked : logged, firstDay, logs };
};
