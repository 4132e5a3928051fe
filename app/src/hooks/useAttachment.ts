import { attachmentId, type AttachedCollection } from '@protocol/core/media';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { fileUrl } from '../api/files';
import { keptFileUri } from '../device/keptFiles';
import { api } from '../store';
import { PENDING_UPLOADS, uploads, type PendingUploads, type UploadActivity } from '../store/uploads';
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

interface FileUri {
  /** Undefined while it is being fetched, and null if it could not be. */
  uri: string | null | undefined;
  fail: () => void;
  retry: () => void;
}

export const useFileUri = ({ name, isLocal }: AttachedFile): FileUri => {
  const [tries, setTries] = useState(0);
  const [found, setFound] = useState<{ asked: string; uri: string | null }>();
  const asked = `${name} ${tries}`;
  useEffect(() => {
    let isCurrent = true;
    void (isLocal ? keptFileUri(name) : fileUrl(api, name))
      .catch(() => null)
      .then((uri) => isCurrent && setFound({ asked, uri }));
    return (): void => {
      isCurrent = false;
    };
  }, [name, isLocal, asked]);
  return {
    uri: found?.asked === asked ? found.uri : undefined,
    fail: () => setFound({ asked, uri: null }),
    retry: () => setTries(tries + 1),
  };
};
