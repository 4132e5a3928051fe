import type { ListPage } from '@protocol/core/office';
import type { ErrorReply } from '@protocol/core/sync';
import { create } from 'zustand';

interface Session {
  /** In memory only. Even session storage would come back with a tab that is reopened. */
  key?: string;
  keyName?: string;
  /** Rises when what is on the page may be out of date. */
  changeCount: number;
  /** What the last change did. */
  report?: string;
}

export const useSession = create<Session>(() => ({ changeCount: 0 }));

export const lock = (): void => useSession.setState({ key: undefined, keyName: undefined, report: undefined });

export const reload = (report?: string): void =>
  useSession.setState(({ changeCount }) => ({ changeCount: changeCount + 1, report }));

const UNREACHABLE = 'The server cannot be reached. Check the connection, and try again';

const replyOf = <T>(status: number, text: string): T => {
  if (status < 300) {
    return (text ? JSON.parse(text) : undefined) as T;
  }
  const refusal = text.startsWith('{') ? (JSON.parse(text) as Partial<ErrorReply>) : {};
  if (refusal.code === 'not-accepted') {
    lock();
  } else if (refusal.code === 'conflict') {
    // The reload may take away the row whose form is open, and its message with it.
    reload(/^\w+: /.test(refusal.message ?? '') ? undefined : refusal.message);
  }
  throw new Error(refusal.message ?? UNREACHABLE);
};

export const call = async <T>(
  method: string,
  path: string,
  body?: object,
  key = useSession.getState().key,
): Promise<T> => {
  const headers = { authorization: `Bearer ${key}`, ...(body && { 'content-type': 'application/json' }) };
  const reply = await fetch(`/clinic${path}`, { method, headers, body: body && JSON.stringify(body) }).catch(() => {
    throw new Error(UNREACHABLE);
  });
  return replyOf(reply.status, await reply.text());
};

export const read = <T>(path: string): Promise<T> => call('GET', path);

export const readAll = async <T>(path: string, cursor?: string): Promise<T[]> => {
  const { items, next } = await read<ListPage<T>>(cursor ? `${path}?cursor=${cursor}` : path);
  return next ? [...items, ...(await readAll<T>(path, next))] : items;
};

export const unlock = async (typed: string): Promise<void> => {
  const key = typed.replace(/[^\w-]/g, '');
  const { name } = await call<{ name: string }>('GET', '/key', undefined, key);
  useSession.setState({ key, keyName: name });
};

export interface Transfer {
  signal: AbortSignal;
  onProgress: (name: string, share: number) => void;
}

/** A form that is refused for another field does not send its file again. */
const fileIds = new WeakMap<File, string>();

/** Gives the file's id. It is not done with `fetch`, which reports no progress. */
export const upload = async (file: File, { signal, onProgress }: Transfer, patientId?: string): Promise<string> => {
  const send = (): Promise<XMLHttpRequest> =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', patientId ? `/clinic/media?patientId=${patientId}` : '/clinic/media');
      request.setRequestHeader('authorization', `Bearer ${useSession.getState().key}`);
      request.upload.onprogress = ({ loaded, total }): void => onProgress(file.name, loaded / total);
      request.onload = (): void => resolve(request);
      request.onerror = request.onabort = (): void => reject(new Error(UNREACHABLE));
      signal.addEventListener('abort', () => request.abort());
      onProgress(file.name, 0);
      request.send(file);
    });
  const sentBefore = fileIds.get(file);
  if (sentBefore) {
    return sentBefore;
  }
  const { status, responseText } = await send();
  const { fileId } = replyOf<{ fileId: string }>(status, responseText);
  fileIds.set(file, fileId);
  return fileId;
};
