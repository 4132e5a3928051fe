import { SERVER_HEADER } from '@protocol/core/sync';
import { ApiError, errorOfReply } from './apiError';

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface CallOptions {
  /** Sent as JSON. */
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
  reply?: 'json' | 'bytes';
}

export type Transport = <T>(method: Method, path: string, options?: CallOptions, token?: string) => Promise<T>;

const TIMEOUT_MS = 10_000;

const readBytes = async (response: Response): Promise<Uint8Array> => {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const { headers } = response;
  // When a download breaks off or is aborted, Expo's fetch on Android resolves with the part that came.
  if (!headers.has('content-encoding') && bytes.length < Number(headers.get('content-length'))) {
    throw new Error('The reply was cut short');
  }
  return bytes;
};

const readReply = async (response: Response, kind: CallOptions['reply']): Promise<unknown> => {
  const isOurs = response.headers.has(SERVER_HEADER);
  if (!response.ok || !isOurs) {
    throw errorOfReply(response.status, isOurs, await response.text());
  }
  if (kind === 'bytes') {
    return readBytes(response);
  }
  return response.status === 204 ? undefined : response.json();
};

/** One HTTP call with a time limit that covers the whole reply. Every failure is an `ApiError`. */
export const createTransport =
  (serverUrl: string, send: typeof fetch): Transport =>
  async <T>(method: Method, path: string, options: CallOptions = {}, token?: string): Promise<T> => {
    const { body, signal, timeoutMs = TIMEOUT_MS, reply } = options;
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) {
      abort();
    }
    try {
      const response = await send(serverUrl + path, {
        method,
        signal: controller.signal,
        body: body === undefined ? undefined : JSON.stringify(body),
        headers: {
          ...(body !== undefined && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
      });
      return (await readReply(response, reply)) as T;
    } catch (error) {
      const isTimeout = controller.signal.aborted && !signal?.aborted;
      throw error instanceof ApiError
        ? error
        : new ApiError(isTimeout ? 'timeout' : 'unreachable', 'The server could not be reached');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  };
