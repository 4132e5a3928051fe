import type { DateRange } from '@protocol/core/calendar';
import { CSV_MIME_TYPE } from '@protocol/core/csv';
import { readingsToCsv } from '@protocol/core/meter-files';
import { useState } from 'react';
import { ApiError, UNREACHABLE } from '../api/apiError';
import { shareFile } from '../device/share';
import type { SharedFile } from '../device/share.types';
import { api, replica, syncLoop } from '../store';

const SUMMARY_TIMEOUT_MS = 60_000;

export const readingsFile = async (range: DateRange): Promise<SharedFile> => ({
  name: `readings-${range.from}-to-${range.to}.csv`,
  mimeType: CSV_MIME_TYPE,
  data: readingsToCsv(await replica.between('readings', range)),
});

/** The server makes it, so it must first have all that this device holds. */
export const summaryFile = async ({ from, to }: DateRange): Promise<SharedFile> => {
  if (!(await syncLoop.syncNow())) {
    throw new ApiError(UNREACHABLE, 'The sync did not get through');
  }
  const path = `/summary.pdf?from=${from}&to=${to}`;
  const data = await api.request<Uint8Array>('GET', path, { reply: 'bytes', timeoutMs: SUMMARY_TIMEOUT_MS });
  return { name: `visit-summary-${from}-to-${to}.pdf`, mimeType: 'application/pdf', data };
};

interface FileSharing {
  isBusy: boolean;
  failure: 'offline' | 'server' | 'device' | undefined;
  share: (range: DateRange) => Promise<void>;
}

export const useFileSharing = (makeFile: (range: DateRange) => Promise<SharedFile>): FileSharing => {
  const [state, setState] = useState<Omit<FileSharing, 'share'>>({ isBusy: false, failure: undefined });
  const share = async (range: DateRange): Promise<void> => {
    setState({ isBusy: true, failure: undefined });
    try {
      await shareFile(await makeFile(range));
      setState({ isBusy: false, failure: undefined });
    } catch (error) {
      const cause = error instanceof ApiError && error.status === UNREACHABLE ? 'offline' : 'server';
      setState({ isBusy: false, failure: error instanceof ApiError ? cause : 'device' });
    }
  };
  return { ...state, share };
};
