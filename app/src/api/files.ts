import { serverUrl } from '../device/buildSettings';
import type { ApiClient } from './client';

const DOWNLOAD_TIMEOUT_MS = 120_000;

const signedPath = async (api: ApiClient, fileId: string): Promise<string> =>
  (await api.request<{ url: string }>('GET', `/media/files/${encodeURIComponent(fileId)}/url`)).url;

/** A source is either the id of a file on our server or an address elsewhere. */
export const fileUrl = async (api: ApiClient, source: string): Promise<string> =>
  source.startsWith('https://') ? source : serverUrl + (await signedPath(api, source));

export const downloadFile = async (api: ApiClient, fileId: string): Promise<Uint8Array> =>
  api.anonymous('GET', await signedPath(api, fileId), { reply: 'bytes', timeoutMs: DOWNLOAD_TIMEOUT_MS });
