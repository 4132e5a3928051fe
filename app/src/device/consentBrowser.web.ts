import { CONSENT_CHANNEL } from '@protocol/core/records';
import type { AskConsent } from './consentBrowser.types';

let abandonEarlier: (() => void) | undefined;

/**
 * A provider's page can cut the window off from this one, which then looks closed while it is open.
 * So the wait ends only with an answer or with the next attempt.
 */
export const askConsent: AskConsent = async (fetchPageUrl) => {
  abandonEarlier?.();
  // Opened before any wait, or the browser would not count it as the patient's own tap.
  const popup = window.open('', '_blank', 'popup,width=480,height=720');
  if (!popup) return 'blocked';
  const pageUrl = await fetchPageUrl('web').catch((error: unknown) => {
    popup.close();
    throw error;
  });
  popup.opener = null;
  popup.location.href = pageUrl;
  const stateOf = (url: string): string | null => new URL(url).searchParams.get('state');
  const channel = new BroadcastChannel(CONSENT_CHANNEL);
  return new Promise<Awaited<ReturnType<AskConsent>>>((resolve) => {
    abandonEarlier = () => resolve('closed');
    channel.onmessage = ({ data }: MessageEvent<string>) => {
      if (stateOf(data) === stateOf(pageUrl)) resolve({ returnedUrl: data });
    };
  }).finally(() => channel.close());
};
