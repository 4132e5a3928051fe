import { fromByteArray } from 'base64-js';
import { downloadFile, fileUrl } from '../api/files';
import { useFetched, type Fetched } from '../hooks/useFetched';
import { api, replica } from '../store';

const readReport = async (fileId: string): Promise<string> => {
  const name = `report/${fileId}`;
  const kept = await replica.getLocal<string>(name);
  if (kept) return kept;
  const base64 = fromByteArray(await downloadFile(api, fileId));
  // A full phone can still show the report now.
  await replica.setLocal(name, base64).catch(() => undefined);
  return base64;
};

export const signedUrl = (source: string): Promise<string> => fileUrl(api, source);

/** A report's PDF as base64. Once opened it is kept, so that it opens offline too. */
export const useReportFile = (fileId: string): Fetched<string> => useFetched(readReport, fileId);

export const useRecordingUrl = (source: string): Fetched<string> => useFetched(signedUrl, source);
