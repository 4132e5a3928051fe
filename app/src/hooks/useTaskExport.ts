import type { DateRange } from '@protocol/core/calendar';
import { CSV_MIME_TYPE } from '@protocol/core/csv';
import { taskHistoryCsv } from '@protocol/core/progress';
import { shareFile } from '../device/share';
import { replica } from '../store';
import { usePlan } from './usePlan';

/** Gives a function that shares a range's task history, and resolves to false if the range holds none. */
export const useTaskExport = (): ((range: DateRange) => Promise<boolean>) => {
  const plan = usePlan();
  return async (range) => {
    const data = taskHistoryCsv(plan, await replica.between('completions', range), range);
    if (data) await shareFile({ name: `tasks-${range.from}-to-${range.to}.csv`, mimeType: CSV_MIME_TYPE, data });
    return !!data;
  };
};
