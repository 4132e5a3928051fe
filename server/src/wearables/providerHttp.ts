import { MINUTE_MS } from '@protocol/core/calendar';
import { ProviderFailure } from './provider';

const CALL_TIMEOUT_MS = 30_000;
const LONGEST_PAUSE_MS = 24 * 60 * MINUTE_MS;

/** Any call to a provider. No answer, a limit and a fault on its side are all an `unavailable` failure. */
export const sendToProvider = async (url: string, init: RequestInit, timeout = CALL_TIMEOUT_MS): Promise<Response> => {
  // Oura may refuse a call that has no User-Agent of the app's own.
  const headers = { ...init.headers, 'user-agent': 'PatientProtocol/1' };
  const signal = AbortSignal.timeout(timeout);
  const response = await fetch(url, { ...init, headers, redirect: 'error', signal }).catch(() => {
    throw new ProviderFailure('unavailable');
  });
  if (response.status === 429 || response.status >= 500) {
    await response.body?.cancel();
    const pause = Number(response.headers.get('retry-after')) * 1000 || 0;
    throw new ProviderFailure('unavailable', response.status, Math.round(Math.min(pause, LONGEST_PAUSE_MS)));
  }
  return response;
};
