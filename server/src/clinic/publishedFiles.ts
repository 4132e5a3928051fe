import { HttpError } from '../http/httpError';
import type { FileStore } from '../media/fileStore';
import type { Write } from '../records/checkWrite';
import { LIBRARY } from '../records/feeds';

const FILE_FIELDS = { filePath: 'pdf', mediaUrl: 'recording', audioUrl: 'recording' };

const fileFieldsOf = (record: object): { field: string; kind: string; fileId: string }[] =>
  Object.entries(FILE_FIELDS).flatMap(([field, kind]) => {
    const fileId = (record as Record<string, unknown>)[field];
    return typeof fileId === 'string' ? [{ field, kind, fileId: fileId.trim() }] : [];
  });

export const collectionWithFiles = (owner: string): 'content' | 'reports' =>
  owner === LIBRARY ? 'content' : 'reports';

export const fileIdsOf = (records: readonly object[]): string[] =>
  records.flatMap(fileFieldsOf).map(({ fileId }) => fileId);

/** A report names a PDF in its own patient's store. A recording is in the library's, or has an https address. */
export const checkFiles = async (files: FileStore, writes: readonly Write[]): Promise<void> => {
  for (const { field, kind, fileId } of writes.flatMap(({ record }) => fileFieldsOf(record ?? {}))) {
    const isAddress = kind === 'recording' && fileId.startsWith('https://');
    if (!isAddress && !(fileId.startsWith(`${kind}-`) && (await files.has(fileId)))) {
      const what = kind === 'pdf' ? 'a PDF uploaded for this patient' : 'a recording uploaded to the library';
      throw new HttpError(400, `${field}: Use the fileId of ${what}`);
    }
  }
};
