import { attachmentId, type AttachedCollection } from '@protocol/core/media';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { signedUrl } from '../clinic/useClinicFiles';
import { discardFile, keptFileUri } from '../device/keptFiles';
import { useFetched, type Fetched } from '../hooks/useFetched';
import { useLocalValue, useRecord } from '../hooks/useRecords';
import { PENDING_UPLOADS, uploads, type PendingUploads, type UploadActivity } from './uploads';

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
    const idle = upload.isRefused ? ({ state: 'failed', cause: 'refused' } as const) : ({ state: 'waiting' } as const);
    return upload.file === null ? null : { name: upload.file, isLocal: true, ...(activity ?? idle) };
  }
  return stored && { name: stored.fileId, isLocal: false, state: 'uploaded' };
};

export const useFileUri = ({ name, isLocal }: AttachedFile): Fetched<string> =>
  useFetched(isLocal ? keptFileUri : signedUrl, name);

/** Removes a file from the camera or picker once the form no longer shows it. */
export const useDiscardLater = (uri: string | null | undefined): void =>
  useEffect(() => (): void => void (uri && discardFile(uri).catch(() => undefined)), [uri]);
