import type { LocalDate } from '@protocol/core/calendar';
import { daysWithRecords, daysWithTicks, everyDayIn, firstDayOf } from '@protocol/core/progress';
import { useMemo } from 'react';
import { useDayCounts, useQuery } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { takingsIn } from '../../plan/takings';
import { usePlan } from '../../plan/usePlan';
import { LOG_KINDS, useLogCounts, useMarks, type LogCounts } from '../../progress/useProgress';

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
  const sensors = useDayCounts('sensor-days');
  const recorded = logs && wearables && sensors ? [...Object.values(logs), wearables, sensors] : [];
  const firstDay = firstDayOf(usePlan(), recorded, useToday());
  const from = filter === 'tasks' ? firstDay : until;
  const marks = useMarks({ from, to: until });
  const takings = useQuery(takingsIn({ from, to: until }));
  const ticked = useMemo(
    () => marks && takings && daysWithTicks(marks, takings, { from, to: until }),
    [marks, takings, from, until],
  );
  const logged = useMemo(() => {
    if (!logs || filter === 'tasks') return undefined;
    return filter === 'all' ? everyDayIn({ from: firstDay, to: until }) : daysWithRecords(logs[filter], until);
  }, [logs, filter, firstDay, until]);
  return { days: filter === 'tasks' ? ticked : logged, firstDay, logs };
};
