import { APP_RETURN_URL } from '@protocol/core/records';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { AskConsent } from './consentBrowser.types';

/** In the system browser: Google refuses to sign in inside a web view. */
export const askConsent: AskConsent = async (fetchPageUrl) => {
  const result = await openAuthSessionAsync(await fetchPageUrl('app'), APP_RETURN_URL);
  return result.type === 'success' ? { returnedUrl: result.url } : 'closed';
};
