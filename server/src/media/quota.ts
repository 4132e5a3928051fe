import { LIMITS } from '@protocol/core/records';
import { HttpError } from '../http/httpError';
import type { RecordStore } from '../records/recordStore';
import type { FileStore } from './fileStore';
import { promisedBytes } from './unfinishedUploads';

/**
 * Throws unless the patient's photos and videos leave room for this attachment, in place of any earlier one.
 * Unfinished uploads count in full. The clinic's reports do not count, so a full account still gets them.
 */
export const checkQuota = async (records: RecordStore, files: FileStore, id: string, bytes: number): Promise<void> => {
  const total = (await records.attachedBytesBesides(id)) + (await promisedBytes(files)) + bytes;
  if (total > LIMITS.mediaBytesPerPatient) {
    throw new HttpError(413, 'file: This account has used its 50 GB. Delete some videos first', { code: 'no-room' });
  }
};
