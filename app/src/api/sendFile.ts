import { SERVER_HEADER } from '@protocol/core/sync';
import { Upload, type DetailedError, type HttpResponse } from 'tus-js-client';
import { serverUrl } from '../device/buildSettings';
import type { OpenFile } from '../device/media.types';
import { ApiError, errorOfReply } from './apiError';

const CHUNK_BYTES = 2 * 1024 * 1024;
const STALLED_MS = 30_000;
const PHOTO_MS = 120_000;

interface Sending {
  recordId: string;
  file: OpenFile;
  token: string;
  signal: AbortSignal;
}

interface VideoSending extends Sending {
  /** Where an earlier try stopped. */
  uploadUrl: string | undefined;
  onUploadUrl: (url: string) => void;
  onProgress: (share: number) => void;
}

const unreachable = (): ApiError => new ApiError('unreachable', 'The upload was interrupted');

const errorOfTus = (response: HttpResponse): ApiError =>
  errorOfReply(response.getStatus(), Boolean(response.getHeader(SERVER_HEADER)), response.getBody());

export const sendVideo = ({
  recordId,
  file,
  token,
  signal,
  uploadUrl,
  onUploadUrl,
  onProgress,
}: VideoSending): Promise<void> => {
  let watchdog: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    const stop = (): void => {
      reject(unreachable());
      upload.abort().catch(reject);
    };
    // A dead connection often reports nothing at all.
    const expectProgress = (): void => {
      clearTimeout(watchdog);
      watchdog = setTimeout(stop, STALLED_MS);
    };
    // tus only hands its first argument to the file reader.
    const upload = new Upload(file as unknown as Blob, {
      endpoint: `${serverUrl}/media/video`,
      uploadUrl,
      metadata: { entryId: recordId },
      headers: { authorization: `Bearer ${token}` },
      chunkSize: CHUNK_BYTES,
      retryDelays: null,
      storeFingerprintForResuming: false,
      fingerprint: async () => recordId,
      fileReader: {
        openFile: async () => ({
          size: file.size,
          // With `done`, tus checks the chunk's `size`, which a byte array lacks. It ends by the offset anyway.
          slice: async (start, end) => ({ value: file.read(start, end), done: false }),
          close: () => undefined,
        }),
      },
      onUploadUrlAvailable: () => onUploadUrl(upload.url as string),
      onProgress: (sent, total) => {
        expectProgress();
        onProgress(sent / total);
      },
      // tus would take a proxy's 404 to mean that the upload is gone, and its 204 to mean that a chunk has arrived.
      onAfterResponse: (_request, response) => {
        if (!response.getHeader(SERVER_HEADER)) stop();
      },
      onSuccess: () => resolve(),
      onError: (error) => {
        const response = (error as DetailedError).originalResponse;
        reject(response ? errorOfTus(response) : unreachable());
      },
    });
    signal.addEventListener('abort', stop);
    expectProgress();
    upload.start();
  }).finally(() => clearTimeout(watchdog));
};

export const sendPhoto = ({ recordId, file, token, signal }: Sending): Promise<void> =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', `${serverUrl}/media/meals/${encodeURIComponent(recordId)}/photo`);
    request.setRequestHeader('authorization', `Bearer ${token}`);
    request.setRequestHeader('content-type', 'image/jpeg');
    request.timeout = PHOTO_MS;
    request.onloadend = (): void => {
      const isOurs = Boolean(request.getResponseHeader(SERVER_HEADER));
      if (isOurs && request.status === 200) resolve();
      else reject(errorOfReply(request.status, isOurs, request.responseText));
    };
    signal.addEventListener('abort', () => request.abort());
    request.send(file.read(0, file.size));
  });
