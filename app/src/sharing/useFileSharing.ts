import { buildPlan } from '@protocol/core/adherence';
import type { DateRange } from '@protocol/core/calendar';
import { CSV_MIME_TYPE } from '@protocol/core/csv';
import { readingsToCsv } from '@protocol/core/meter-files';
import { taskHistoryCsv } from '@protocol/core/progress';
import { useState } from 'react';
import { ApiError, isUnreachable } from '../api/apiError';
import { shareFile } from '../device/share';
import type { SharedFile } from '../device/share.types';
import { api, replica, syncLoop } from '../store';

const SUMMARY_TIMEOUT_MS = 60_000;

export const readingsFile = async (range: DateRange): Promise<SharedFile> => ({
  name: `readings-${range.from}-to-${range.to}.csv`,
  mimeType: CSV_MIME_TYPE,
  data: readingsToCsv(await replica.range('readings', range)),
});

/** Undefined if no task was due. */
export const tasksFile = async (range: DateRange): Promise<SharedFile | undefined> => {
  const [tasks, completions] = await Promise.all([replica.range('tasks'), replica.range('completions', range)]);
  const data = taskHistoryCsv(buildPlan(tasks), completions, range);
  return data ? { name: `tasks-${range.from}-to-${range.to}.csv`, mimeType: CSV_MIME_TYPE, data } : undefined;
};

/** The server makes it, so it must first have all that this device holds. */
export const summaryFile = async ({ from, to }: DateRange): Promise<SharedFile> => {
  if (!(await syncLoop.syncNow())) {
    throw new ApiError('unreachable', 'The sync did not get through');
  }
  const path = `/summary.pdf?from=${from}&to=${to}`;
  const data = await api.request<Uint8Array>('GET', path, { reply: 'bytes', timeoutMs: SUMMARY_TIMEOUT_MS });
  return { name: `visit-summary-${from}-to-${to}.pdf`, mimeType: 'application/pdf', data };
};

type Failure = 'empty' | 'offline' | 'server' | 'device';

interface FileSharing {
  isBusy: boolean;
  /** Of the last try, for as long as the range stays the same. */
  failure?: Failure;
  share: () => Promise<void>;
}

const causeOf = (error: unknown): Failure => {
  if (!(error instanceof ApiError)) return 'device';
  return isUnreachable(error) ? 'offline' : 'server';
};

export const useFileSharing = (
  makeFile: (range: DateRange) => Promise<SharedFile | undefined>,
  range: DateRange,
): FileSharing => {
  const [last, setLast] = useState<DateRange & { outcome: Failure | 'busy' }>();
  const share = async (): Promise<void> => {
    setLast({ ...range, outcome: 'busy' });
    try {
      const file = await makeFile(range);
      if (file) await shareFile(file);
      setLast(file ? undefined : { ...range, outcome: 'empty' });
    } catch (error) {
      setLast({ ...range, outcome: causeOf(error) });
    }
  };
  if (last?.outcome === 'busy') return { isBusy: true, share };
  return {
    isBusy: false,
    failure: last?.from === range.from && last.to === range.to ? last.outcome : undefined,
    share,
  };
};
