import type { Report } from '@protocol/core/records';
import { downloadFile, fileUrl } from '../api/files';
import { keepReport, readKeptReport, removeReportsBesides } from '../device/keptFiles';
import { useFetched, type Fetched } from '../hooks/useFetched';
import { api, replica } from '../store';

const keptName = (fileId: string): string => `${fileId.replace(/[^\w-]/g, '_')}.pdf`;

const readReport = async (fileId: string): Promise<Uint8Array> => {
  const kept = await readKeptReport(keptName(fileId)).catch(() => undefined);
  if (kept) return kept;
  const bytes = await downloadFile(api, fileId);
  // The patient may have signed out during the download.
  if ((await replica.range('reports')).some(({ filePath }) => filePath === fileId)) {
    // A full phone can still show the report now.
    await keepReport(keptName(fileId), bytes).catch(() => undefined);
  }
  return bytes;
};

/** Removes the files of reports that the clinic has removed or replaced. */
export const keepOnlyReports = (reports: readonly Report[]): Promise<void> =>
  removeReportsBesides(reports.map(({ filePath }) => keptName(filePath)));

export const signedUrl = (source: string): Promise<string> => fileUrl(api, source);

/** A report's PDF. Once opened it is kept, so that it opens offline too. */
export const useReportFile = (fileId: string): Fetched<Uint8Array> => useFetched(readReport, fileId);

export const useRecordingUrl = (source: string): Fetched<string> => useFetched(signedUrl, source);
