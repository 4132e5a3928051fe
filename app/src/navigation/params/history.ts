import type { LocalDate } from '@protocol/core/calendar';

export type HistoryParams = {
  History: undefined;
  Day: { date: LocalDate };
  ExportTasks: undefined;
};
