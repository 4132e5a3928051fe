import { attachmentId, ATTACHED_COLLECTIONS, type AttachedCollection } from '@protocol/core/media';
import type { RowKey } from '@protocol/core/sync';
import { HttpError } from '../http/httpError';
import { removing, saving, type RecordStore } from '../records/recordStore';
import type { FileStore, StoredFile } from './fileStore';

export const requireRecord = async (
  records: RecordStore,
  collection: AttachedCollection,
  id: string,
): Promise<void> => {
  const record = await records.get(collection, id);
  if (!record || ('kind' in record && record.kind !== 'video')) {
    throw new HttpError(404, 'id: There is no meal or video entry with this id');
  }
};

/** Makes a stored file the record's own in place of any earlier one. The file goes if the record has gone. */
export const attach = async (
  records: RecordStore,
  files: FileStore,
  { collection, id: recordId }: { collection: AttachedCollection; id: string },
  file: StoredFile,
): Promise<void> => {
  const id = attachmentId(collection, recordId);
  const earlier = await records
    .transaction(async (locked) => {
      await requireRecord(locked, collection, recordId);
      const standing = await locked.get('attachments', id);
      await locked.writeAll('server', [saving('attachments', { id, ...file })]);
      return standing;
    })
    .catch(async (error: unknown) => {
      await files.remove(file.fileId);
      throw error;
    });
  if (earlier) {
    await files.remove(earlier.fileId);
  }
};

export const detach = async (records: RecordStore, files: FileStore, id: string): Promise<void> => {
  const attachment = await records.transaction(async (locked) => {
    const standing = await locked.get('attachments', id);
    if (standing) {
      await locked.writeAll('server', [removing('attachments', id)]);
    }
    return standing;
  });
  if (attachment) {
    await files.remove(attachment.fileId);
  }
};

export const canHaveFile = (key: RowKey): key is RowKey & { collection: AttachedCollection } =>
  ATTACHED_COLLECTIONS.some((collection) => collection === key.collection);
