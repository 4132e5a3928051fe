import type { SharedFile } from './share.types';

const DOWNLOAD_START_MS = 60_000;

/** A browser saves the file to its downloads. */
export async function shareFile({ name, mimeType, data }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([data as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
