import { attachmentId, type AttachedCollection } from '@protocol/core/media';
import { useStore } from 'zustand';
import { keptFileUri } from '../device/keptFiles';
import { PENDING_UPLOADS, uploads, type PendingUploads, type UploadActivity } from '../store/uploads';
import { signedUrl } from './useClinicFiles';
import { useFetched, type Fetched } from './useFetched';
import { useLocalValue } from './useLocalValue';
import { useRecord } from './useRecords';

export type AttachedFile = { name: string; isLocal: boolean } & (UploadActivity | { state: 'waiting' | 'uploaded' });

/** A meal's photo or an entry's video: undefined while it is being read, and null if there is none. */
export const useAttachment = (
  collection: AttachedCollection,
  recordId: string | undefined,
): AttachedFile | null | undefined => {
  const key = recordId && attachmentId(collection, recordId);
  const stored = useRecord('attachments', key);
  const pending = useLocalValue<PendingUploads>(PENDING_UPLOADS);
  const activity = useStore(uploads.activity, (all) => all[key ?? '']);
  const upload = pending?.[key ?? ''];
  if (pending === undefined) {
    return undefined;
  }
  if (upload) {
    return upload.file === null ? null : { name: upload.file, isLocal: true, ...(activity ?? { state: 'waiting' }) };
  }
  return stored && { name: stored.fileId, isLocal: false, state: 'uploaded' };
};

export const useFileUri = ({ name, isLocal }: AttachedFile): Fetched<string> =>
  useFetched(isLocal ? keptFileUri : signedUrl, name);
