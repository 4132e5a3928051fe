import { buildPlan } from '@protocol/core/adherence';
import { mondayOf, type DateRange, type LocalDate } from '@protocol/core/calendar';
import { CSV_MIME_TYPE } from '@protocol/core/csv';
import { taskHistoryCsv } from '@protocol/core/progress';
import { useEffect, useState } from 'react';
import { ApiError, isUnreachable } from '../api/apiError';
import { shareFile } from '../device/share';
import type { SharedFile } from '../device/share.types';
import { useSession } from '../hooks/useSession';
import { useIsOffline } from '../hooks/useSyncStatus';
import { takingsIn } from '../plan/takings';
import { api, replica, syncLoop } from '../store';

const SUMMARY_TIMEOUT_MS = 60_000;

/** Undefined if no task was due. */
export const tasksFile = async (range: DateRange, today: LocalDate): Promise<SharedFile | undefined> => {
  const [tasks, completions, takings, absences] = await Promise.all([
    replica.range('tasks'),
    replica.range('completions', { ...range, from: mondayOf(range.from) }),
    replica.read(takingsIn(range)),
    replica.range('absences'),
  ]);
  const data = taskHistoryCsv({ plan: buildPlan(tasks), completions, takings, absences, today }, range);
  return data ? { name: `tasks-${range.from}-to-${range.to}.csv`, mimeType: CSV_MIME_TYPE, data } : undefined;
};

/** A sync keeps no cause of its failure. So a small call finds out whether it is the connection or the session. */
const failedSync = async (): Promise<Error> => {
  const { problem } = syncLoop.activity.getState();
  if (problem === 'storage') return new Error('What the server sent could not be stored');
  if (problem === 'update-required') return new ApiError(problem, 'The server needs a newer app');
  await api.request('GET', '/me');
  return new ApiError('server-fault', 'The sync did not get through');
};

/** The server makes it, so it must first have all that this device holds. */
export const summaryFile = async ({ from, to }: DateRange): Promise<SharedFile> => {
  if (!(await syncLoop.syncNow())) {
    throw await failedSync();
  }
  const path = `/summary.pdf?from=${from}&to=${to}`;
  const data = await api.request<Uint8Array>('GET', path, { reply: 'bytes', timeoutMs: SUMMARY_TIMEOUT_MS });
  return { name: `visit-summary-${from}-to-${to}.pdf`, mimeType: 'application/pdf', data };
};

export type Failure = 'empty' | 'offline' | 'expired' | 'slow' | 'busy' | 'update' | 'server' | 'device';

interface FileSharing {
  isBusy: boolean;
  /** Of the last try, for as long as the range stays the same. */
  failure?: Failure;
  share: () => Promise<void>;
}

const CAUSES: Partial<Record<ApiError['code'], Failure>> = {
  'session-expired': 'expired',
  'update-required': 'update',
  'rate-limited': 'busy',
  busy: 'busy',
  timeout: 'slow',
};

const causeOf = (error: unknown): Failure => {
  if (!(error instanceof ApiError)) return 'device';
  const cause = CAUSES[error.code];
  // A proxy's error page says that the internet works, and that the server does not.
  return cause ?? (isUnreachable(error) && error.status < 500 ? 'offline' : 'server');
};

export const useFileSharing = (
  makeFile: (range: DateRange) => Promise<SharedFile | undefined>,
  range: DateRange,
): FileSharing => {
  const [last, setLast] = useState<DateRange & { outcome: Failure | 'busy' }>();
  const isOffline = useIsOffline();
  const isSignedOff = useSession().status === 'expired';
  // A failure is no longer true once the connection or the session is back.
  useEffect(() => {
    if (!isOffline && !isSignedOff) setLast((was) => (was?.outcome === 'busy' ? was : undefined));
  }, [isOffline, isSignedOff]);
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
